import type { TFunction } from 'i18next';
import type { Say } from '../state/changeRuns';

/** Says what was done to a run, and what that did to its kart's target. */
export const runNotice =
  (done: string, t: TFunction): Say =>
  (change) => ({
    text: change ? `${done}. ${t(`board.${change}`)}` : done,
  });
