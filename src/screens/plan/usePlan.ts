import { useDeferredValue, useMemo, useState } from 'react';
import type { EngineFacts } from '../../core/facts/paddock';
import { type Forecast, firstForecast, outlookOf, placeOf } from '../../core/plan/forecast';
import { planFor } from '../../core/plan/plan';
import { useModel } from '../../state/answers/model';
import { currentToday } from '../../state/here/current';
import { keepForecast } from '../../state/plan/forecast';
import { timestamp } from '../../state/services';
import { useStore } from '../../state/store';
import { fleetOf, vehicleOf } from '../../widgets/karts/names';
import { useFormat } from '../../widgets/useFormat';
import type { Planned } from './wording';

/** The forecast as it is typed, and its plan or what that still needs. Only bikes go on a ride. */
export function usePlan(entrants: readonly EngineFacts[], kept: Forecast | null) {
  const { units } = useFormat();
  const model = useModel();
  const tracks = useStore((store) => store.tracks);
  const fleet = fleetOf(entrants);
  const [typed, setTyped] = useState(
    () => kept ?? firstForecast(fleet === 'bike' ? 'ride' : 'day', currentToday(), units, timestamp()),
  );
  const offers = { ride: fleet !== 'kart', wet: model.wetJets > 0 };
  const forecast = useMemo(
    (): Forecast => ({ ...typed, kind: offers.ride ? typed.kind : 'day', wet: offers.wet && typed.wet }),
    [typed, offers.ride, offers.wet],
  );

  function update(values: Partial<Forecast>) {
    const next = { ...typed, ...values, editedAt: timestamp() };
    setTyped(next);
    keepForecast(next);
  }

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

  return { forecast, offers, update, ...result };
}
