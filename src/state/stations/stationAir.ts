import { create } from 'zustand';
import type { Reading } from '../../core/records/reading';
import { services } from '../services';

type Request = { formId: string; altitudeM: number | null };

/** What passes between an air form and the weather sheet. After a page reload the sheet has no request. */
export const useStationAir = create<{ request: Request | null; accepted: Reading | null }>(() => ({
  request: null,
  accepted: null,
}));

export function askForStationAir(request: Request): void {
  useStationAir.setState({ request, accepted: null });
  services().navigator.open('weather', {});
}

export function acceptStationAir(accepted: Reading): void {
  useStationAir.setState({ accepted });
  useStationAir.setState({ request: null, accepted: null });
  services().navigator.back();
}

/** Calls `take` with the air that the user accepts for this form. Returns a function that stops it. */
export const watchStationAir = (formId: string, take: (weather: Reading) => void) =>
  useStationAir.subscribe(({ request, accepted }) => {
    if (accepted && (request?.formId ?? formId) === formId) take(accepted);
  });
