import type { TFunction } from 'i18next';
import type { Basis } from '../../core/records/basis';
import { engineName } from '../tune/names';

type Named = Pick<Basis, 'kind' | 'name' | 'tune'>;

/** What an answer or a warning rests on, as a label: "reference “Saturday”". */
export const basisName = ({ kind, name, tune }: Named, t: TFunction): string =>
  kind === 'knownGood' && !name
    ? t('advice.ranWell')
    : t(`advice.basis.${kind}`, { name: name || engineName(tune, t) });

/** The same in a word or a name, for a graph's legend. */
export function basisLabel({ kind, name, tune }: Named, t: TFunction): string {
  if (kind === 'reference') return t('terms.reference');
  return kind === 'baseline' || kind === 'estimate' ? t(`advice.${kind}`) : name || engineName(tune, t);
}
