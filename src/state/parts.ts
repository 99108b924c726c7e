import { CATALOGUE } from '../catalog/parts';
import { canonicalPartName } from '../core/parts/names';
import type { Sql } from '../core/ports/sql';
import { type Part, partKey, type Rules } from '../core/records/parts';
import { readSettings, writeSettings } from '../db/settings';
import { write, writeUndoable } from './write';

const isAsCatalogued = (part: Part) => part.available && CATALOGUE[part.kind].includes(part.value);

async function mergeParts(sql: Sql, changed: readonly Part[]): Promise<void> {
  const { parts } = await readSettings(sql);
  const latest = new Map(
    [...parts, ...changed].map((part) => [partKey(part), { ...part, value: canonicalPartName(part.value) }]),
  );
  await writeSettings(sql, { parts: [...latest.values()].filter((part) => !isAsCatalogued(part)) });
}

/** Switches any number of parts on or off. One that the catalogue lacks is added as the user's own. */
export const saveParts = (parts: readonly Part[]) => write((sql) => mergeParts(sql, parts));

/** Leaves only the parts that pass at hand. One tap can empty a whole jet box, so it can be undone. */
export const keepOnlyParts = (parts: readonly Part[], passes: (value: string) => boolean) =>
  writeUndoable({ code: 'partsChanged' }, async (sql) => {
    await mergeParts(
      sql,
      parts.map((part) => ({ ...part, available: passes(part.value) })),
    );
    return (later) => mergeParts(later, parts);
  });

/** Removes a part that the user added. */
export const deletePart = (part: Omit<Part, 'available'>) =>
  writeUndoable({ code: 'partDeleted' }, async (sql) => {
    const { parts } = await readSettings(sql);
    const isIt = (other: Part) => partKey(other) === partKey(part);
    await writeSettings(sql, { parts: parts.filter((other) => !isIt(other)) });
    return (later) => mergeParts(later, parts.filter(isIt));
  });

export const saveRules = (rules: Rules) => write((sql) => writeSettings(sql, { rules }));

export const resetRules = () =>
  writeUndoable({ code: 'rulesReset' }, async (sql) => {
    const { rules } = await readSettings(sql);
    await writeSettings(sql, { rules: null });
    return (later) => writeSettings(later, { rules });
  });
