import { mayStandBy, placeInDoubt } from '../../core/sensors/place';
import { useTranslation } from '../../i18n/useTranslation';
import { shownHere, useShown } from '../../state/here/shown';
import { believePressure, standByPlace } from '../../state/sensor/sensor';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { placeText } from '../here/placeText';
import { useFormat } from '../useFormat';

/** The answers do not wait for this. Runs and readings have no track until it is answered. */
export function WhereAreYou({ onElsewhere }: { onElsewhere: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tracks } = useStore();
  useShown();
  const { here } = shownHere();
  const place = placeInDoubt(here, tracks);
  if (!place) return null;
  const misfitHpa = here.inDoubt?.misfitHpa ?? null;
  const words = { place: placeText(place, format) };

  function leave() {
    believePressure();
    onElsewhere();
  }

  const replies = (
    <Columns>
      {(misfitHpa === null || mayStandBy(place, misfitHpa)) && (
        <Button
          compact
          label={t('today.samePlace', words)}
          onPress={() => standByPlace(place, misfitHpa)}
          testID="same-place"
        />
      )}
      <Button compact label={t('today.elsewhere')} onPress={leave} testID="other-place" />
    </Columns>
  );
  if (misfitHpa === null) return replies;
  return (
    <Banner
      tone="caution"
      title={t('sensor.where')}
      text={t('sensor.misfit', { ...words, pressure: format.quantity('pressureHpa', misfitHpa) })}
      testID="sensor-misfit"
    >
      {replies}
    </Banner>
  );
}
