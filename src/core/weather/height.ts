/** Over this height the air cools by more than a degree, and mistaking one altitude for the other is over 1% of mixture. */
const SAME_HEIGHT_M = 200;

/** Whether a station lies so far above or below a place that the user may not be at that place at all. */
export const isOtherHeight = (elevationM: number, altitudeM: number) =>
  Math.abs(elevationM - altitudeM) > SAME_HEIGHT_M;
