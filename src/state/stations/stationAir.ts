import { create } from 'zustand';
import type { StationAir } from '../../core/airDraft/report';
import type { Observation } from '../../core/ports/stations';
import type { FormPlace } from '../../core/weather/stationWeather';
import { services } from '../services';

type Request = FormPlace & { formId: string };

/** What passes between an air form and the weather sheet. After a page reload the sheet has no request. */
export const useStationAir = create<{ request: Request | null; accepted: StationAir | null }>(() => ({
  request: null,
  accepted: null,
}));

export function askForStationAir(request: Request): void {
  useStationAir.setState({ request, accepted: null });
  services().navigator.open('weather', {});
}

export function acceptStationAir(accepted: StationAir): void {
  useStationAir.setState({ accepted });
  useStationAir.setState({ request: null, accepted: null });
  services().navigator.back();
}

/** Calls `take` with the air that the user accepts for this form. Returns a function that stops it. */
export const watchStationAir = (formId: string, take: (air: StationAir) => void) =>
  useStationAir.subscribe(({ request, accepted }) => {
    if (accepted && request?.formId === formId) take(accepted);
  });

/** Null for a station that the app has no report of. */
export const stationByCode = async (id: string): Promise<Observation | null> =>
  (await services()
    .stations.byCode?.(id)
    .catch(() => null)) ?? null;
