import { checked, fieldsThatDiffer, type Kind, type Stamped, valuesOf } from '../facts/kinds';
import { everyStamp, type Stamp, stampsOf } from '../facts/stamps';

const later = (a: Stamp, b = a) => (a > b ? a : b);

/** Two phones can make the same record, by importing the same row. Making it again undoes no edit. */
const rankOf = ({ stamps }: Stamped, field: string) =>
  stamps.edited?.[field] ? `1${stamps.edited[field]}` : `0${stamps.made}`;

/** Two copies of a record as one, whichever way round they are given: each field takes its later value. */
export function mergeFields(kind: Kind, a: Stamped, b: Stamped): Stamped {
  const textOf = ({ fact }: Stamped, field: string) => JSON.stringify(valuesOf(kind, fact, [field]));
  const taken = fieldsThatDiffer(kind, a.fact, b.fact).filter((field) => {
    const [ofA, ofB] = [rankOf(a, field), rankOf(b, field)];
    // A tie goes to the first in the alphabet, which for a verdict is Lean.
    return ofA === ofB ? textOf(b, field) < textOf(a, field) : ofB > ofA;
  });
  const edited = { ...a.stamps.edited };
  for (const [field, stamp] of Object.entries(b.stamps.edited ?? {}))
    edited[field] = later(stamp, edited[field]);
  return {
    fact: taken.length > 0 ? checked(kind, { ...a.fact, ...valuesOf(kind, b.fact, taken) }) : a.fact,
    stamps: stampsOf(later(a.stamps.made, b.stamps.made), edited, [
      ...everyStamp(a.stamps),
      ...everyStamp(b.stamps),
    ]),
  };
}
