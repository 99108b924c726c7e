import { type Stamp, StampSchema, stampAfter, stampAt } from '../../core/facts/stamps';
import { fingerprint } from '../../core/fingerprint';
import type { Sql } from '../../core/ports/sql';
import { readSetting, writeSetting } from '../settings';

/** This device's last stamp. It is in no backup, so each device has a name of its own. */
const CLOCK = { key: 'clock', schema: StampSchema };
const DEVICE_DIGITS = 8;

/** A stamp later than any that this device has given, and no earlier than `timeMs`. */
export async function tick(sql: Sql, timeMs: number, newId: () => string): Promise<Stamp> {
  const last = (await readSetting(sql, CLOCK)) ?? stampAt(0, fingerprint(newId()).slice(0, DEVICE_DIGITS));
  const stamp = stampAfter(last, timeMs);
  await writeSetting(sql, CLOCK, stamp);
  return stamp;
}
