/**
 * Rows are added as they come near, and then stay. react-native-web's window leaves a tall header out of its sums, and
 * so stops short of the last rows.
 */
export const listWindow: typeof import('./listWindow').listWindow = { disableVirtualization: true };
