import type { Jetting } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { Facts } from '../../ui/Facts';
import { useFormat } from '../useFormat';
import { partText } from './names';

export const BESIDE_MAIN_JET = [
  'needle',
  'clip',
  'airScrewTurns',
  'atomizer',
  'idleJet',
  'floatWeight',
] as const;

/** Every part but the main jet, which has its plate. */
export function JettingFacts({ jetting }: { jetting: Jetting }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Facts
      columns={3}
      facts={BESIDE_MAIN_JET.map((part) => ({
        label: t(`terms.field.${part}`),
        value: partText(part, jetting[part], format, t),
        testID: `fact-${part}`,
      }))}
    />
  );
}
