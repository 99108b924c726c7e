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

/** The same in a word or a name, for a graph's legend. */
export function sourceLabel({ kind, name, tune }: Pick<Snapshot, 'kind' | 'name' | 'tune'>, t: TFunction) {
  if (kind === 'reference') return t('terms.reference');
  return kind === 'baseline' || kind === 'target' ? t(`advice.${kind}`) : name || engineName(tune, t);
}
