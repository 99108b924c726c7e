import { mayBeOneEngine } from '../../core/garage/clashes';
import { join } from '../../db/edit/remove';
import { requireRecord } from '../../db/records';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { type Edit, preview } from '../actions/write';

/** Two records that are one thing. Where their values differ, those of `keptId` stay. */
export type Pair = { kind: 'karts' | 'tracks' | 'fuels'; keptId: string; otherId: string };

/** Two karts that are one have one engine too. An engine that is plainly another stays, as a spare. */
async function joinEngines(edit: Edit, keptId: string, otherId: string): Promise<void> {
  const [kept, other] = [
    await requireRecord(edit.sql, 'engines', keptId),
    await requireRecord(edit.sql, 'engines', otherId),
  ];
  if (mayBeOneEngine(kept, other)) await join(edit, 'engines', keptId, otherId);
}

export async function joinPair(edit: Edit, { kind, keptId, otherId }: Pair): Promise<void> {
  const [kept, other] = [
    await requireRecord(edit.sql, kind, keptId),
    await requireRecord(edit.sql, kind, otherId),
  ];
  if ('engineId' in kept && 'engineId' in other) await joinEngines(edit, kept.engineId, other.engineId);
  await join(edit, kind, keptId, otherId);
}

export const previewJoin = (pair: Pair) => preview((edit) => joinPair(edit, pair));

export const joinRecords = (pair: Pair, message: NoticeMessage) =>
  act(message, (edit) => joinPair(edit, pair));
