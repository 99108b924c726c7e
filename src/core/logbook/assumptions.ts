import { TEXT_LIMITS } from '../records/ranges';
import type { NewRecords } from './collect';
import type { DefaultFill } from './findings';
import type { Plan } from './plan';

/** The plan's records, each noting the values that the file lacked, so that none passes for a measured one. */
export function withAssumptionsNoted(
  { records, assumed }: Plan,
  describe: (fills: DefaultFill[]) => string,
): NewRecords {
  const notes = records.setups.flatMap(({ id, createdAt }) => {
    const fills = assumed.get(id);
    return fills ? { id: `${id}-assumed`, setupId: id, text: describe(fills), createdAt } : [];
  });
  const runs = records.runs.map((run) => {
    const fills = assumed.get(run.id);
    // The tuner's own words come first, so that only the app's are cut from a full note.
    return fills
      ? { ...run, note: `${run.note}\n${describe(fills)}`.trim().slice(0, TEXT_LIMITS.note) }
      : run;
  });
  return { ...records, notes: [...records.notes, ...notes], runs };
}
