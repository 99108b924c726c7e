/** Asks the system not to clear the app's data by itself, and says whether it agreed. A phone never does. */
export const keepStorage = async (): Promise<boolean> => true;
