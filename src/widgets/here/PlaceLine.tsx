import { StyleSheet } from 'react-native';
import type { Place } from '../../core/here/today';
import { useTranslation } from '../../i18n/useTranslation';
import { enterAltitude } from '../../state/here/air';
import { useNow } from '../../state/here/clock';
import { setWet } from '../../state/here/here';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Layout';
import { memoControl } from '../../ui/memoControl';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { COMPACT_CONTROL, SPACE } from '../../ui/theme';
import { useFormat } from '../useFormat';
import { useQuantityInput } from '../useQuantityInput';
import { AltitudeCell } from './AltitudeCell';
import { placeText } from './placeText';

type Props = Place & { observedAt: string | null; wet: boolean; onPress: () => void };

const NAME_WIDTH = 96;

/** Where the user is, how old the air is, and whether it is wet. A place that is no track has its altitude typed here. */
export const PlaceLine = memoControl(function PlaceLine({
  track,
  altitudeM,
  observedAt,
  wet,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const flexBasis = NAME_WIDTH * useTextScale();
  const { control, error, offer } = useQuantityInput({
    field: 'altitudeM',
    value: altitudeM,
    onChange: enterAltitude,
  });
  return (
    <>
      <Inline wrap>
        {!track && <AltitudeCell {...control} invalid={Boolean(error)} />}
        <Tap onPress={onPress} testID="pick-track" style={[styles.place, { flexBasis }]}>
          <Icon name="track" size={20} />
          <Stack gap="none" style={styles.words}>
            <Text variant={track ? 'heading' : 'smallStrong'} testID="place">
              {track ? placeText({ track, altitudeM }, format) : t('terms.field.track')}
            </Text>
            {observedAt && (
              <Text variant="small" tone="quiet" testID="air-age">
                {t('today.airAge', { age: format.age(observedAt, now) })}
              </Text>
            )}
          </Stack>
          <Icon name="expand" size={20} />
        </Tap>
        <Chip compact label={t('today.wet')} selected={wet} onPress={() => setWet(!wet)} testID="wet" />
      </Inline>
      {error && (
        <Text variant="smallStrong" tone="lean" role="alert" testID="altitudeM-error">
          {t('air.blocked.field', { label: control.label, reason: error })}
        </Text>
      )}
      {offer && <Button compact {...offer} testID="altitudeM-offer" />}
    </>
  );
});

const styles = StyleSheet.create({
  place: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: COMPACT_CONTROL,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  words: { flexShrink: 1 },
});
