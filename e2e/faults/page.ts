/** The app's own database, start-up and save with no screens, so that nearly every moment is inside a save. */
import { ports } from '../../src/app/ports';
import { tune } from '../../src/core/fixtures/tunes';
import { start } from '../../src/state/database/start';
import { useDatabaseStatus } from '../../src/state/database/status';
import { services } from '../../src/state/services';
import { createSetup } from '../../src/state/setups/setups';
import { useStore } from '../../src/state/store';

const count = async (from: string) => (await services().db.run(`SELECT count(*) AS n FROM ${from}`))[0]?.n;

let waited = false;
useDatabaseStatus.subscribe(({ state }) => {
  waited ||= state === 'waiting';
});
const started = start(ports);

const probe = {
  async inspect() {
    await started;
    const status = useDatabaseStatus.getState();
    if (status.state !== 'ready') throw new Error(JSON.stringify(status));
    const { db } = services();
    const rows = await db.run<{ id: string }>('SELECT id FROM setups ORDER BY rowid');
    return {
      waited,
      ids: rows.map(({ id }) => id),
      integrity: (await db.run('SELECT * FROM pragma_integrity_check')).map((row) => row.integrity_check),
      orphans: await count(
        'setups WHERE trackId NOT IN (SELECT id FROM tracks) OR fuelId NOT IN (SELECT id FROM fuels)',
      ),
      indexed: await count('setupSearch'),
      // Each save also moves the reference, so half a save would show here.
      newestIsReference: rows.at(-1)?.id === useStore.getState().reference?.id,
    };
  },

  async saveForever() {
    for (;;) {
      const id = await createSetup(
        { ...tune(), name: 'Heat', track: { name: 'Genk' } },
        { asReference: true },
      );
      console.log(id ? `saved ${id}` : 'failed');
    }
  },
};

export type Probe = typeof probe;
Object.assign(window, { probe });
