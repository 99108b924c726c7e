import type { Rule, RuleLists, Rules } from '../core/records/parts';

/** Unverified, and the Rotax Max Challenge varies by year and country, so users can edit these lists. */
export const DEFAULT_RULES: Rules = {
  evo: { needle: ['K57'], atomizer: ['DP267'], idleJet: [60], floatWeight: [4] },
  nonEvo: { needle: ['K27', 'K98'], atomizer: ['FN266'], idleJet: [30, 60], floatWeight: [5.2, 3.6] },
};

function listsOf(carburetor: Rule['carburetor'], edits: readonly Rule[]): RuleLists {
  function list<Value>(part: Rule['part'], read: (value: string | number) => Value): Value[] {
    const own = edits.filter((rule) => rule.carburetor === carburetor && rule.part === part);
    const legal = new Map([
      ...DEFAULT_RULES[carburetor][part].map((value) => [read(value), true] as const),
      ...own.map((rule) => [read(rule.value), rule.legal] as const).sort(([a], [b]) => (a < b ? -1 : 1)),
    ]);
    return [...legal.keys()].filter((value) => legal.get(value));
  }
  return {
    needle: list('needle', String),
    atomizer: list('atomizer', String),
    idleJet: list('idleJet', Number),
    floatWeight: list('floatWeight', Number),
  };
}

/** The bundled lists with the user's additions and removals. */
export const buildRules = (edits: readonly Rule[]): Rules => ({
  evo: listsOf('evo', edits),
  nonEvo: listsOf('nonEvo', edits),
});
