import { useDeferredValue, useMemo, useState } from 'react';
import type { EngineFacts } from '../../core/facts/paddock';
import { isSamePlace } from '../../core/here/changes';
import { isKnown } from '../../core/here/today';
import {
  type Forecast,
  type Forecasts,
  firstForecast,
  forecastsOnOpening,
  outlookOf,
  placeOf,
} from '../../core/plan/forecast';
import { planFor } from '../../core/plan/plan';
import { useModel } from '../../state/answers/model';
import { currentToday } from '../../state/here/current';
import { shownHere } from '../../state/here/shown';
import { keepForecasts } from '../../state/plan/forecast';
import { timestamp } from '../../state/services';
import { useStore } from '../../state/store';
import { fleetOf, vehicleOf } from '../../widgets/karts/names';
import { useFormat } from '../../widgets/useFormat';
import type { Planned } from './wording';

/** The forecast as it is typed, and its plan or what that still needs. Only bikes go on a ride. */
export function usePlan(entrants: readonly EngineFacts[], kept: Forecasts | null) {
  const { units } = useFormat();
  const model = useModel();
  const tracks = useStore((store) => store.tracks);
  const fleet = fleetOf(entrants);
  const offers = { ride: fleet !== 'kart', wet: model.wetJets > 0 };
  const [{ shown: typed, aside }, setForecasts] = useState(() => {
    const today = currentToday();
    return forecastsOnOpening(
      kept && !offers.ride ? { ...kept, shown: { ...kept.shown, kind: 'day' } } : kept,
      firstForecast(fleet === 'bike' ? 'ride' : 'day', today, units, timestamp()),
      { ...today, confirmedAt: shownHere().here.confirmedAt },
      tracks,
    );
  });
  const forecast = useMemo(
    (): Forecast => ({ ...typed, kind: offers.ride ? typed.kind : 'day', wet: offers.wet && typed.wet }),
    [typed, offers.ride, offers.wet],
  );

  function keep(shown: Forecast, other: Forecast | null) {
    const next = { shown: { ...shown, editedAt: timestamp() }, aside: other };
    setForecasts(next);
    keepForecasts(next);
  }

  const update = (values: Partial<Forecast>) => keep({ ...typed, ...values }, aside);
  const place = aside && placeOf(aside, tracks);
  const other =
    aside && place && isKnown(place) && !isSamePlace(place, placeOf(typed, tracks))
      ? { place, open: () => keep(aside, typed) }
      : null;

  const settled = useDeferredValue(forecast);
  const result = useMemo(() => {
    const outlook = outlookOf(settled, tracks);
    if (typeof outlook === 'string') return { needs: outlook, planned: null };
    const { kind, wet } = settled;
    const going = entrants.filter(({ type }) => kind === 'day' || vehicleOf(type) === 'bike');
    const plan = planFor(going, outlook, { wet, units }, model);
    const planned: Planned = { ...plan, kind, wet, outlook, place: placeOf(settled, tracks) };
    return { needs: null, planned };
  }, [settled, tracks, entrants, units, model]);

  return { forecast, offers, update, other, ...result };
}
