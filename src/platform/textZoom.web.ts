const DEFAULT_FONT_PX = 16;

/** The browser's font size setting, which sizes in px would ignore. */
export const textZoom: number =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;
