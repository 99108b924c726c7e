import { EXAMPLE_KART_NAMES, type ExampleWords, exampleWeekend } from '../../core/example';
import type { Sql } from '../../core/ports/sql';
import { EXAMPLE_PREFIX } from '../../core/records/exampleId';
import { isSample } from '../../core/records/reading';
import { IN_LIST } from '../../db/records';
import { insertMissing, removeRecords, type Undo } from '../../db/remove';
import { readSettings, writeSettings } from '../../db/settings';
import { KARTS, SETUPS, TABLES, type Table, TRACKS } from '../../db/tables';
import type { NoticeMessage } from '../actions/notices';
import { write, writeUndoable } from '../actions/write';
import { currentModel } from '../answers/model';
import { services } from '../services';

export const loadExample = (words: ExampleWords) =>
  write(async (sql) => {
    const weekend = exampleWeekend(services().now(), words, currentModel());
    for (const table of TABLES) await insertMissing(sql, table, weekend[table.name]);
    if (!(await readSettings(sql)).boardAir) await writeSettings(sql, { boardAir: weekend.boardAir });
  });

const EXAMPLE = `GLOB '${EXAMPLE_PREFIX}*'`;

/** Whether removing the example would take something that the user has typed or logged. */
export async function exampleHoldsOwnWork(): Promise<boolean> {
  const found = await services().db.run(
    `SELECT id FROM setups WHERE id ${EXAMPLE} AND data ->> 'updatedAt' <> createdAt
     UNION ALL SELECT id FROM notes WHERE setupId ${EXAMPLE} AND id NOT ${EXAMPLE}
     UNION ALL SELECT id FROM runs WHERE kartId ${EXAMPLE} AND (id NOT ${EXAMPLE} OR data ->> 'note' <> '')
     UNION ALL SELECT id FROM karts WHERE id ${EXAMPLE}
       AND (knownGoodSetupId NOT ${EXAMPLE} OR data ->> 'name' NOT ${IN_LIST}) LIMIT 1`,
    [JSON.stringify(EXAMPLE_KART_NAMES)],
  );
  return found.length > 0;
}

async function removeFrom(sql: Sql, table: Table): Promise<Undo> {
  const rows = await sql.run<{ id: string }>(`SELECT id FROM ${table.name} WHERE id ${EXAMPLE}`);
  return removeRecords(
    sql,
    table,
    rows.map(({ id }) => id),
  );
}

/** Its runs and notes go with it, the user's among them. The user's own setups and karts stay. */
export const removeExample = (message: NoticeMessage) =>
  writeUndoable(message, async (sql) => {
    const { boardAir } = await readSettings(sql);
    const madeUp = boardAir && isSample(boardAir.weather);
    if (madeUp) await writeSettings(sql, { boardAir: null });
    const undos: Undo[] = [];
    for (const table of [SETUPS, KARTS, TRACKS]) undos.unshift(await removeFrom(sql, table));
    return async (later) => {
      for (const undo of undos) await undo(later);
      if (madeUp && !(await readSettings(later)).boardAir) await writeSettings(later, { boardAir });
    };
  });
