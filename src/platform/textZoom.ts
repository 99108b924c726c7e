/** Phones enlarge text by themselves. */
export const textZoom: number = 1;
