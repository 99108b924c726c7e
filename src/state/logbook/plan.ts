import * as v from 'valibot';
import type { Sheet } from '../../core/logbook/columns/sheet';
import { type Buried, heirOf, Owners } from '../../core/logbook/facts/owners';
import { type Holdings, type Plan, planImport } from '../../core/logbook/facts/plan';
import { type GoodRow, readRows } from '../../core/logbook/rows/readRows';
import { DAY_MS } from '../../core/time';
import { type Among, ENTRY_KINDS, eachEntryBatch, readBuried } from '../../db/logbook';
import { selectStamped } from '../../db/records';
import { readSetting } from '../../db/settings';
import { type Pace, runSteps, stage } from '../actions/job';
import { services, timestamp } from '../services';
import { useStore } from '../store';
import type { Choices } from './layouts';

/** The stamps of the imports that corrected something, which tell their changes from those made in the app. */
export const IMPORTS = { key: 'logbookImports', schema: v.array(v.string()) };

/** A plan, with what it was made from. */
export type Planned = Plan & { sheet: Sheet; choices: Choices; owners: Owners };

function amongOf(rows: GoodRow[], buried: Buried): Among {
  const ids = rows.flatMap(({ row }) => (row.exported ? heirOf(row.exported.id, buried) : []));
  const firstDay = rows.reduce((first, { when }) => Math.min(first, when.day ?? 0), 99_000);
  const lastDay = rows.reduce(
    (last, { when }) => Math.max(last, when.day ?? Math.ceil(when.atMs / DAY_MS)),
    0,
  );
  return { ids, firstDay, lastDay };
}

/** Reads a sheet's rows and sets them against what the app has. It writes nothing. */
export async function planLogbook(sheet: Sheet, choices: Choices, pace: Pace): Promise<Planned> {
  const { db, now } = services();
  const store = useStore.getState();
  const buried = await readBuried(db);
  const owners = new Owners(store, buried, timestamp());
  const reading = readRows(
    { ...sheet, columns: choices.columns },
    choices.answers,
    owners,
    store.model,
    now().getTime(),
  );
  const rows = await runSteps(reading, stage(pace, 0, 0.6));

  const holdings: Holdings = {
    stored: [],
    buried,
    karts: store.karts,
    hasReference: store.reference !== null,
    imports: (await readSetting(db, IMPORTS)) ?? [],
    editedFuels: (await selectStamped(db, 'fuels')).flatMap(({ fact, stamps }) =>
      stamps.edited ? fact.id : [],
    ),
  };
  const among = amongOf(rows.good, buried);
  const gather = (entries: Holdings['stored']) => {
    holdings.stored.push(...entries);
    return pace(0.7);
  };
  for (const kind of ENTRY_KINDS) await eachEntryBatch(db, kind, gather, among);
  return { ...(await runSteps(planImport(rows, holdings), stage(pace, 0.7, 1))), sheet, choices, owners };
}
