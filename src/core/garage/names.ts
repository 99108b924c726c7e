import { TEXT_LIMITS } from '../records/ranges';
import { nameKey } from '../records/track';

type Named = { id: string; name: string };

/** Whether another than `ownId` has this name. Any number may have none. */
export const isNameTaken = (name: string, records: readonly Named[], ownId?: string) =>
  nameKey(name) !== '' &&
  records.some((other) => other.id !== ownId && nameKey(other.name) === nameKey(name));

/** The name itself, or with the first number that makes it unlike the others: "DD2 Evo 2". */
export function freeName(name: string, records: readonly Named[]): string {
  let free = name;
  for (let number = 2; isNameTaken(free, records); number++)
    free = `${name.slice(0, TEXT_LIMITS.name - ` ${number}`.length)} ${number}`;
  return free;
}
