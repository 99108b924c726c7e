import { dictionary, fold } from './words';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12'] as const;
const monthOf = dictionary(MONTHS, {
  1: 'january, jan, enero, ene, gennaio, gen, Januar, Jänner, Jän, janvier, janv, janeiro',
  2: 'february, feb, febrero, febbraio, Februar, Feber, février, févr, fév, fevereiro',
  3: 'march, mar, marzo, März, Mrz, mars, março',
  4: 'april, apr, abril, abr, aprile, avril, avr',
  5: 'may, mayo, maggio, mag, Mai, maio',
  6: 'june, jun, junio, giugno, giu, Juni, juin, junho',
  7: 'july, jul, julio, luglio, lug, Juli, juillet, juil, julho',
  8: 'august, aug, agosto, ago, août',
  9: 'september, sep, sept, septiembre, setiembre, settembre, set, septembre, setembro',
  10: 'october, oct, octubre, ottobre, ott, Oktober, Okt, octobre, outubro, out',
  11: 'november, nov, noviembre, novembre, novembro',
  12: 'december, dec, diciembre, dic, dicembre, Dezember, Dez, décembre, dezembro',
});

const TIME =
  /(?:^|[\sT,])(\d{1,2})[:h.](\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?|uhr|h)?\s*(z|utc|[+-]\d\d:?\d\d)?$/i;
const DAY_MS = 86_400_000;
/** Spreadsheets count days from here. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const YEARS = { min: 1980, max: 2099 };
const LONGEST_DATE = 60;

type Day = [year: number, month: number, day: number];
type Time = { seconds: number; utcOffsetMin: number | null };

function readTime(text: string): Time | null {
  const match = text.length > LONGEST_DATE ? null : TIME.exec(text);
  if (!match) return null;
  const [, hours, minutes, seconds = 0, half, zone] = match;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return null;
  const offset = Number(zone?.replace(':', '')) || 0;
  return {
    seconds: hour * 3600 + Number(minutes) * 60 + Number(seconds),
    utcOffsetMin: zone ? Math.trunc(offset / 100) * 60 + (offset % 100) : null,
  };
}

export const isTimeOfDay = (text: string) => readTime(text) !== null;

function dayOf(yearText = '', monthText = '', dayText = ''): Day | null {
  const written = Number(yearText);
  const year = yearText.length === 2 ? written + (written < YEARS.min % 100 ? 2000 : 1900) : written;
  const [month, day] = [Number(monthText), Number(dayText)];
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= YEARS.min && year <= YEARS.max ? [year, month, day] : null;
}

function readDay(text: string, order: DateOrder): Day | null {
  const words: string[] = fold(text).match(/[a-z]+|\d+/g) ?? [];
  const numbers = words.filter((word) => /\d/.test(word));
  const [first = '', second, third] = numbers;
  if (numbers.length === 1) {
    if (first.length !== 8) return null;
    return dayOf(first.slice(0, 4), first.slice(4, 6), first.slice(6));
  }
  if (numbers.length === 2) {
    // The last month name, since a weekday may stand before it and look like one: "mar, 7 may 2024".
    const month = words.flatMap((word) => (numbers.includes(word) ? [] : (monthOf(word) ?? []))).pop();
    return first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first);
  }
  if (numbers.length !== 3) return null;
  if (first.length === 4) return dayOf(first, second, third);
  // Only "24-05-04" is ever written year first.
  if (order === 'yearFirst') return /^\d\d-\d\d-\d\d$/.test(text) ? dayOf(first, second, third) : null;
  return order === 'dayFirst' ? dayOf(third, second, first) : dayOf(third, first, second);
}

function readDayAndTime(text: string, order: DateOrder): { day: Day | null; time: Time | null } {
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    const serial = Number(text.replace(',', '.'));
    const [year, month, day] = new Date(SERIAL_EPOCH + Math.floor(serial) * DAY_MS)
      .toISOString()
      .split(/[-T]/);
    const seconds = Math.round((serial % 1) * 86_400);
    return { day: dayOf(year, month, day), time: seconds ? { seconds, utcOffsetMin: null } : null };
  }
  const time = readTime(text);
  return { day: readDay(time ? text.replace(TIME, '').trim() : text, order), time };
}

/**
 * The instant, in ms, of a date as people and spreadsheets write it. With no zone it is the device's time;
 * with no time it is noon, which keeps the day when the device travels.
 */
export function readDate(text: string, order: DateOrder, timeOfDay = ''): number | null {
  if (text.length > LONGEST_DATE) return null;
  const { day, time: ownTime } = readDayAndTime(text, order);
  if (!day) return null;
  const [year, month, date] = day;
  const { seconds, utcOffsetMin } = readTime(timeOfDay) ?? ownTime ?? { seconds: 43_200, utcOffsetMin: null };
  if (utcOffsetMin !== null) return Date.UTC(year, month - 1, date, 0, -utcOffsetMin, seconds);
  return new Date(year, month - 1, date, Math.floor(seconds / 3600), 0, seconds % 3600).getTime();
}

/** "2024-05-04 14:30" on the device's clock, which spreadsheets of every locale read as a date. */
export function writeDate(instant: number): string {
  const date = new Date(instant);
  return new Date(instant - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16).replace('T', ' ');
}

/** The user's own day, which is not the day in UTC late at night. */
export const writeDay = (date: Date) => writeDate(date.getTime()).slice(0, 10);
