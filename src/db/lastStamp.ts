import { KINDS, type Records, type Stamped } from '../core/facts/kinds';
import { everyStamp, type Stamp } from '../core/facts/stamps';
import { eachInSteps, type Steps } from '../core/steps';

export function* lastStampIn(records: Records): Steps<Stamp> {
  let last = '';
  for (const kind of KINDS) {
    yield* eachInSteps<Stamped>(records[kind], ({ stamps }) => {
      for (const stamp of everyStamp(stamps)) if (stamp > last) last = stamp;
    });
  }
  return last;
}
