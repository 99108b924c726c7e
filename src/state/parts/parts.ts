import { CATALOGUE } from '../../catalog/parts';
import { canonicalPartName } from '../../core/parts/names';
import { type Part, partId, type StoredPart } from '../../core/records/parts';
import { remove } from '../../db/edit/remove';
import { act } from '../actions/act';
import type { Edit } from '../actions/write';

type Changed = Part & Partial<Pick<StoredPart, 'count'>>;

function setParts(edit: Edit, parts: readonly Changed[]): Promise<void> {
  const distinct = new Map(parts.map((part) => [partId(part), part]));
  const changes = [...distinct].map(([id, { family, kind, value: typed, available, count }]) => {
    const value = canonicalPartName(typed);
    return {
      blank: { id, family, kind, value, available: CATALOGUE[kind].includes(value), count: null },
      values: { available, ...(count !== undefined && { count }) },
    };
  });
  return edit.set('parts', changes);
}

/** Switches or counts any number of parts. One that the catalogue lacks is added as the user's own. */
export const saveParts = (parts: readonly Changed[]) =>
  act(
    { code: 'partsChanged', name: parts.length === 1 ? parts[0]?.value : undefined },
    (edit) => setParts(edit, parts),
    { quiet: true },
  );

/** Leaves only the parts that pass at hand. */
export const keepOnlyParts = (parts: readonly Part[], passes: (value: string) => boolean) =>
  act({ code: 'partsChanged' }, (edit) =>
    setParts(
      edit,
      parts.map((part) => ({ ...part, available: passes(part.value) })),
    ),
  );

/** Removes a part that the user added. */
export const deletePart = (part: Omit<Part, 'available'>) =>
  act({ code: 'partDeleted', name: part.value }, (edit) => remove(edit, 'parts', [partId(part)]));
