/** How many jet sizes a difference at full throttle comes to, for the jet that has it. Both are richer positive. */
export const sizesOff = (mainJet: number, deltaPct: number) =>
  mainJet - mainJet / Math.sqrt(1 + deltaPct / 100);
