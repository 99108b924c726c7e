/** Whether the app's scripts still come over the network. On a phone they never do. */
export const isFirstVisit = (): boolean => false;
