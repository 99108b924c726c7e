import type { Rules } from '../core/records/parts';

/** Unverified, and the Rotax Max Challenge varies by year and country, so users can edit these lists. */
export const DEFAULT_RULES: Rules = {
  evo: { needle: ['K57'], atomizer: ['DP267'], idleJet: [60], floatWeight: [4] },
  nonEvo: { needle: ['K27', 'K98'], atomizer: ['FN266'], idleJet: [30, 60], floatWeight: [5.2, 3.6] },
};
