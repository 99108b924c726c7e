import { richnessDelta } from '../../core/mixture/richness';
import { isSameType } from '../../core/records/pick';
import type { Tune } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { useStore } from '../../state/store';
import { Text, type TextVariant } from '../../ui/Text';
import { Delta } from '../mixture/Delta';

/** Full throttle against the reference. Jet sizes mean nothing across engines, so there it is a labelled percentage. */
export function ReferenceDelta({ tune, variant }: { tune: Tune; variant?: TextVariant }) {
  const { t } = useTranslation();
  const model = useModel();
  const reference = useStore(({ paddock }) => paddock.reference);
  const foreign = reference !== null && !isSameType(reference, tune);
  return (
    <Text variant="small" tone="quiet" testID="setup-delta">
      <Delta
        pct={reference && richnessDelta(tune, reference, model)}
        mainJet={foreign ? undefined : tune.mainJet}
        variant={variant}
      />
      {foreign && ` · ${t('mixture.otherEngine')}`}
    </Text>
  );
}
