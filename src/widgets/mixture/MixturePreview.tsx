import { bandDeltas } from '../../core/mixture/curve';
import { isSameType } from '../../core/records/pick';
import type { Tune } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { BandDeltas } from './Delta';
import { type Curve, Legend, MixtureGraph } from './MixtureGraph';

type Named = { name: string; tune: Tune };

type Props = {
  /** Null while its values are incomplete. */
  subject: Named | null;
  against: Named | null;
  /** Small enough to stay above a form on a phone. */
  compact?: boolean;
};

/** One mixture against another: both curves, and the difference in each band. */
export function MixturePreview({ subject, against, compact }: Props) {
  const { t } = useTranslation();
  const model = useModel();
  const wide = useWide();
  const small = compact && !wide;
  const curves: Curve[] = [];
  if (against) curves.push({ ...against, key: 'against', pen: 'bold' });
  if (subject) curves.push({ ...subject, key: 'subject', pen: 0 });
  return (
    <Stack gap={small ? 'xs' : 'm'} testID="mixture-preview">
      <Legend curves={curves} />
      <MixtureGraph curves={curves} bare={small} height={small ? 104 : wide ? 300 : 180} />
      <BandDeltas deltas={subject && against && bandDeltas(subject.tune, against.tune, model)} />
      {!small && subject && against && !isSameType(subject.tune, against.tune) && (
        <Text variant="small" tone="quiet" centred testID="other-engines">
          {t('mixture.otherEngines')}
        </Text>
      )}
    </Stack>
  );
}
