import * as v from 'valibot';
import { engineOf, upgradeRun, upgradeSetup } from './records';
import { Engine1, LISTS_1 } from './schemas';

const { tracks, karts, setups, notes, runs } = LISTS_1;

const track = v.nullable(v.omit(tracks, ['lastWeather']));
const kart = v.pipe(
  v.object({ ...v.pick(karts, ['id', 'name', 'createdAt']).entries, ...Engine1.entries }),
  v.transform((old) => ({ id: old.id, name: old.name, createdAt: old.createdAt, engine: engineOf(old) })),
);

/** Reads the parsed last column of a spreadsheet that release 0.1 exported. The ids are those that `upgrade` gives. */
export const ExportedRow1 = v.object({
  version: v.literal(1),
  date: v.string(),
  entry: v.union([
    v.object({
      setup: v.pipe(
        setups,
        v.transform((setup) => ({ ...upgradeSetup(setup), isReference: setup.isReference })),
      ),
      notes: v.array(notes),
      track,
      kart: v.nullable(kart),
    }),
    v.object({ run: v.pipe(runs, v.transform(upgradeRun)), track, kart }),
  ]),
});
