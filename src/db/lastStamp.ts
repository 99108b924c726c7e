import { KINDS, type Records } from '../core/facts/kinds';
import { everyStamp, type Stamp } from '../core/facts/stamps';

export function lastStampIn(records: Records): Stamp {
  let last = '';
  for (const kind of KINDS) {
    for (const { stamps } of records[kind])
      for (const stamp of everyStamp(stamps)) if (stamp > last) last = stamp;
  }
  return last;
}
