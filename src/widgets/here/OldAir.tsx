import { AIR_MODE_FIELDS, type AirDraft, type AirPlace } from '../../core/airDraft/draft';
import { withLiveValue } from '../../core/airDraft/live';
import { useTranslation } from '../../i18n/useTranslation';
import { enterAir } from '../../state/here/air';
import { timestamp } from '../../state/services';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { Columns } from '../../ui/Layout';
import { useFormat } from '../useFormat';

/** Typing the same number again changes nothing in its field, so air that has not moved gets a button. */
export function OldAir({ draft, place }: { draft: AirDraft; place: AirPlace }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [field] = AIR_MODE_FIELDS[draft.mode];
  const { value, origin } = draft.entries[field];
  return (
    <Columns>
      <Flag tone="lean" text={t('today.oldAir')} testID="old-air" />
      {value !== null && origin === 'typed' && (
        <Button
          compact
          label={t('today.sameAir', { figure: format.quantity(field, value) })}
          onPress={() => enterAir(withLiveValue(draft, place, field, value, timestamp()))}
          testID="same-air"
        />
      )}
    </Columns>
  );
}
