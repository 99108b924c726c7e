import { lazy, Suspense, useEffect, useState } from 'react';
import { airPlaceOf, NO_PLACE, placeAt } from '../../core/here/changes';
import { isOld } from '../../core/here/today';
import { useTranslation } from '../../i18n/useTranslation';
import { endNumber, enterAir } from '../../state/here/air';
import { choosePlace, forgetWhatIsAhead } from '../../state/here/here';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { CompactAirForm } from '../air/CompactAirForm';
import { TrackPicker } from '../tracks/TrackPicker';
import { useFormat } from '../useFormat';
import { AskAltitude } from './AskAltitude';
import { OldAir } from './OldAir';
import { PlaceLine } from './PlaceLine';
import { placeText } from './placeText';
import { useFields } from './useFields';

const SensorKey = lazy(async () => ({ default: (await import('../sensor/SensorKey')).SensorKey }));
const SensorQuestions = lazy(async () => ({
  default: (await import('../sensor/SensorQuestions')).SensorQuestions,
}));

/** The current place and reading, for the top of every screen that advises for today. `autoFocus` starts in the temperature. */
export function HereAndNow({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { place, toConfirm, weather, wet, draft, altitudeM } = useFields();
  const sensor = useStore((store) => store.sensor);
  const { track } = place;
  const airPlace = airPlaceOf({ track, altitudeM });
  const [picking, setPicking] = useState(false);
  // On arrival the temperature is all that is left to give, so the form starts again, in that field.
  const [arrivals, setArrivals] = useState(0);

  useEffect(() => {
    if (!weather) forgetWhatIsAhead();
  }, [weather]);

  function arriveAt(next: typeof place) {
    choosePlace(next);
    setArrivals(arrivals + 1);
  }

  return (
    <Stack gap="xs" onBlur={endNumber} testID="here">
      {toConfirm ? (
        <Stack gap="s">
          <Button
            kind="primary"
            icon="track"
            label={t('today.samePlace', { place: placeText(place, format) })}
            onPress={() => arriveAt(place)}
            testID="same-place"
          />
          <Button label={t('today.elsewhere')} onPress={() => setPicking(true)} testID="pick-track" />
        </Stack>
      ) : (
        <>
          <PlaceLine
            track={track}
            altitudeM={altitudeM}
            observedAt={weather?.observedAt ?? null}
            wet={wet}
            onPress={() => setPicking(true)}
          />
          {track && altitudeM === null && !weather && <AskAltitude key={track.id} track={track} />}
          <CompactAirForm
            key={arrivals}
            draft={draft}
            place={airPlace}
            onChange={enterAir}
            onElsewhere={(elsewhereM, moved) => enterAir(moved, { track: null, altitudeM: elsewhereM })}
            autoFocus={!sensor && (autoFocus || arrivals > 0)}
            lead={
              sensor && (
                <Suspense key="sensor">
                  <SensorKey name={sensor.name} />
                </Suspense>
              )
            }
          />
          {weather && isOld(weather) && <OldAir draft={draft} place={airPlace} />}
        </>
      )}
      {sensor && (
        <Suspense>
          <SensorQuestions onElsewhere={() => setPicking(true)} />
        </Suspense>
      )}
      {picking && (
        <TrackPicker
          trackId={track?.id ?? null}
          onPick={(picked) => arriveAt(placeAt(picked))}
          onNone={() => arriveAt(track || toConfirm ? NO_PLACE : place)}
          onClose={() => setPicking(false)}
        />
      )}
    </Stack>
  );
}
