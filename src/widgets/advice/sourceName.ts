import type { TFunction } from 'i18next';
import type { Snapshot } from '../../core/records/origin';
import { engineName } from '../tune/names';

/** What advice or a warning rests on, as a label: "reference “Saturday”". */
export function sourceName(
  { kind, name, tune }: Pick<Snapshot, 'kind' | 'name' | 'tune'>,
  t: TFunction,
): string {
  return t(`advice.source.${kind}`, { name: name || engineName(tune, t) });
}
