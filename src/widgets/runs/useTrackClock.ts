import { remembering } from '../../core/text/remembering';
import { DAY_MS } from '../../core/time';
import { localMsOf, type When } from '../../core/weekend/localTime';
import { useTranslation } from '../../i18n/useTranslation';

const clockIn = remembering((language: string) => {
  const formatter = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
  const times = formatter({ hour: 'numeric', minute: '2-digit' });
  const weekdays = formatter({ weekday: 'short' });
  const days = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const starts = formatter({ day: 'numeric', month: 'short' });
  const dates = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const date = (number: number) => dates.format(number * DAY_MS);
  const time = (when: When) => times.format(localMsOf(when));
  return {
    time,
    day: (number: number) => days.format(number * DAY_MS),
    weekday: (number: number) => weekdays.format(number * DAY_MS),
    days: (first: number, last: number) =>
      first === last ? date(last) : `${starts.format(first * DAY_MS)} – ${date(last)}`,
    dateTime: (when: When) => `${dates.format(localMsOf(when))}, ${time(when)}`,
  };
});
export type TrackClock = ReturnType<typeof clockIn>;

/** Days and times as they were at the track, wherever the phone is now. */
export const useTrackClock = () => clockIn(useTranslation().language);
