import { replaceEqualDeep } from '@tanstack/react-query';
import * as v from 'valibot';
import { create } from 'zustand';
import { buildModel } from '../catalog/model';
import { buildRules } from '../catalog/rules';
import type { Revision } from '../core/facts/kinds';
import { type EngineFacts, type Facts, type Paddock, paddockOf, setupOf } from '../core/facts/paddock';
import type { Model } from '../core/model';
import type { Sql } from '../core/ports/sql';
import { type Settings, SettingsSchema } from '../core/records/settings';
import type { Setup } from '../core/records/setup';
import { factsAfter, NO_FACTS, readFacts } from '../db/facts';
import { readSettings } from '../db/settings';

/** Everything that is wanted at once: a copy of part of the database, which only a write changes, and what follows from it. */
export type Store = Settings & Facts & { paddock: Paddock; model: Model; reference: Setup | null };

function withPaddock(facts: Facts) {
  const paddock = paddockOf(facts);
  const stored = facts.provenSetups.find(({ id }) => id === paddock.reference?.setupId);
  return { ...facts, paddock, reference: stored ? setupOf(stored, facts.fuels, paddock.reference) : null };
}

/** Comparing lists of runs that are known to differ would copy them, and each copy would be learned from anew. */
function withoutChangedRuns(last: Store, { runs }: Facts) {
  if (runs === last.runs) return last;
  const strip = (engines: EngineFacts[]) =>
    engines.map((each) => {
      const id = each.engine?.id ?? '';
      return runs.get(id) === last.runs.get(id) ? each : { ...each, runs: null };
    });
  const { karts, spares, entrants } = last.paddock;
  return {
    ...last,
    paddock: { ...last.paddock, karts: strip(karts), spares: strip(spares), entrants: strip(entrants) },
  };
}

/** What has not changed since `last` keeps its identity, so only what shows a change is worked out and drawn again. */
function storeOf(settings: Settings, facts: Facts, last?: Store): Store {
  const next = replaceEqualDeep(last && withoutChangedRuns(last, facts), {
    ...(facts === last ? last : withPaddock(facts)),
    ...settings,
  });
  const {
    team: { law, wetJets },
    parts,
    rules,
  } = next;
  const sameModel =
    last?.model.law === law && last.model.wetJets === wetJets && last.parts === parts && last.rules === rules;
  return {
    ...next,
    model: sameModel ? last.model : buildModel({ law, wetJets, parts, rules: buildRules(rules) }),
  };
}

export const useStore = create<Store>(() => storeOf(v.parse(SettingsSchema, {}), NO_FACTS));

export async function readStore(sql: Sql): Promise<Store> {
  const [settings, facts] = await Promise.all([readSettings(sql), readFacts(sql)]);
  return storeOf(settings, facts);
}

export async function storeAfter(sql: Sql, last: Store, revisions: readonly Revision[]): Promise<Store> {
  const [settings, facts] = await Promise.all([readSettings(sql), factsAfter(sql, last, revisions)]);
  return storeOf(settings, facts, last);
}

export function showStore(next: Store): void {
  useStore.setState(next, true);
}
