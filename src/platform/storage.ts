/** A phone clears an app's own files only when the user asks. */
export const keepStorage = async (): Promise<boolean> => true;
