import { checked, recordsFrom } from '../../src/core/facts/kinds';
import { stampAt } from '../../src/core/facts/stamps';
import { air, tune } from '../../src/core/fixtures/tunes';
import { NO_ENGINE_DETAILS } from '../../src/core/records/engine';
import { NO_RUN_DETAILS } from '../../src/core/records/run';
import { backupText } from '../../src/db/backup/format';
import type { App } from '../driver/app';

export const TEAM = ['Micro 3', 'Mini 7', 'Junior 14', 'Senior 21', 'DD2 405'];
const OUTINGS = ['practice', 'practice', null, 'qualifying', 'heat', 'heat', 'heat', 'final'];
const VERDICTS = ['right', null, 'rich', 'right', 'right', null, 'lean'];

/** Five karts and eight outings at Genk on 2 and 3 May 2026, as another phone would send them. */
function teamWeekend(): string {
  const at = '2026-05-01T08:00:00.000Z';
  const made = stampAt(Date.parse(at), 'other');
  const perKart = (record) => TEAM.flatMap((name, kart) => record(kart, name));
  const lists = {
    tracks: [{ id: 'genk', name: 'Genk', lengthM: 1360, altitudeM: 0, pressureKind: null }],
    fuels: [{ ...tune(), id: 'fuel', name: '' }],
    engines: perKart((kart) => ({ ...NO_ENGINE_DETAILS, ...tune(), id: `e${kart}`, createdAt: at })),
    karts: perKart((kart, name) => ({
      id: `k${kart}`,
      name,
      engineId: `e${kart}`,
      fuelId: 'fuel',
      createdAt: at,
    })),
    runs: perKart((kart) =>
      OUTINGS.map((outing, turn) => ({
        ...NO_RUN_DETAILS,
        ...tune({
          mainJet: 118 + 4 * kart - (((turn + kart) % 4) >> 1),
          weather: air({ temperatureC: 12 + 4 * (turn % 4) }),
        }),
        ...{
          id: `r${kart}-${turn}`,
          engineId: `e${kart}`,
          kartId: `k${kart}`,
          trackId: 'genk',
          fuelId: 'fuel',
        },
        at: new Date(Date.UTC(2026, 4, 2 + (turn >> 2), 8 + 2 * (turn % 4), 12 * kart)).toISOString(),
        utcOffsetMin: 120,
        entered: made,
        outing,
        verdict: VERDICTS[(turn + 2 * kart) % VERDICTS.length],
        lapTimeS: Number((66.987 - 3.1 * kart - 0.113 * turn).toFixed(3)),
      })),
    ),
  };
  const records = recordsFrom((kind) =>
    (lists[kind] ?? []).map((fact) => ({ fact: checked(kind, fact), stamps: { made } })),
  );
  return backupText({ exportedAt: at, settings: null, records });
}

/** From any tab to the Logbook. */
export async function receiveWeekend(app: App, content = teamWeekend()) {
  await app.tap('open-logbook');
  await app.setPickedFile({ name: 'weekend.json', content });
  await app.tap('receive-weekend');
  await app.tap('confirm');
  await app.count('confirm', 0);
  await app.sees('Genk', 'weekend-row');
}
