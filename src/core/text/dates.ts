import { DAY_MS } from '../time';
import { remembering } from './remembering';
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

/** What stands before a time: "ore 11", "a las 11", "às 11h". */
const AT = 'at|ore|alle(?: ore)?|h|um|gegen|a las?|[àa]s?|vers';
const MORNING = 'a\\.? ?m\\.?|a|de la mañana|del mattino|di mattina|morgens|vormittags|du matin|da manhã';
const AFTERNOON =
  "p\\.? ?m\\.?|p|de la (?:tarde|noche)|del pomeriggio|di sera|nachmittags|abends|de l['’]après-midi|du soir|da (?:tarde|noite)";
const ENDING = `\\s*(?:uhr|h(?:rs?|s|oras?|eures?)?\\.?|o['’]clock)?\\s*(?:(${MORNING})|(${AFTERNOON}))?`;
const SECONDS = '(?::(\\d\\d)(?:[.,]\\d+)?)?';
const ZONE = '\\s*(z|utc|[+-]\\d\\d:?\\d\\d)?';
/** After a date, an hour by itself needs a word that marks it as one. */
const AFTER_DATE = new RegExp(
  `(?:^|[\\sT,])(?:(?:${AT}) |(?=\\d{1,2}(?:[:.]\\d| ?(?:[ap]\\.? ?m|uhr|h))))(\\d{1,2})(?:[:h.](\\d\\d)${SECONDS})?${ENDING}${ZONE}$`,
  'i',
);
/** A spreadsheet that takes "9.30" for a number drops its last zero. */
const ALONE = new RegExp(
  `^(?:(?:${AT})\\.? ?)?(\\d{1,2}?)(?:(?: ?[:h.,] ?|(?=\\d\\d\\b))(\\d\\d?)${SECONDS})?${ENDING}(z|utc|\\+\\d\\d:?\\d\\d)?$`,
  'i',
);

const NOON = 43_200;
/** Spreadsheets count days from 30 December 1899. */
const SERIAL_OF_1970 = 25_569;
const YEARS = { min: 1980, max: 2099 };
const LONGEST_DATE = 60;

export type TimeOfDay = {
  seconds: number;
  utcOffsetMin: number | null;
  /** Whether a word such as "PM" says which half of the day it is in. */
  namesHalf: boolean;
};

function timeIn(text: string, pattern: RegExp): TimeOfDay | null {
  const match = text.length > LONGEST_DATE ? null : pattern.exec(text);
  if (!match) return null;
  const [, hours, written = '0', seconds = 0, morning, afternoon, zone] = match;
  const namesHalf = Boolean(morning ?? afternoon) && Number(hours) <= 12;
  const hour = namesHalf ? (Number(hours) % 12) + (afternoon ? 12 : 0) : Number(hours);
  const minutes = Number(text.includes(':') ? written : written.padEnd(2, '0'));
  if (hour > (morning ? 12 : 23) || minutes > 59 || Number(seconds) > 59) return null;
  const offset = Number(zone?.replace(':', '')) || 0;
  return {
    seconds: hour * 3600 + minutes * 60 + Number(seconds),
    utcOffsetMin: zone ? Math.trunc(offset / 100) * 60 + (offset % 100) : null,
    namesHalf,
  };
}

/** Whether the text ends in what can only be a time of day. */
export const isTimeOfDay = (text: string) => timeIn(text, AFTER_DATE) !== null;

/** A text that is known to hold a time of day: "14:30", "9,30", "10 AM", "ore 11", or a spreadsheet's share of a day. */
export const readTime = remembering((text: string): TimeOfDay | null => {
  const plain = text.normalize('NFKC');
  if (/^0[.,](?:5|\d{3,})$/.test(plain)) return shareOfDay(Number(plain.replace(',', '.')));
  // Of "9:30-9:45", the start.
  return timeIn(plain.replace(/ ?[-–] ?\d[\d:.h]*$/, ''), ALONE) ?? timeIn(plain, AFTER_DATE);
});

const shareOfDay = (share: number): TimeOfDay | null =>
  share ? { seconds: Math.round(share * 86_400), utcOffsetMin: null, namesHalf: false } : null;

function dayOf(yearText = '', monthText = '', dayText = ''): number | null {
  const written = Number(yearText);
  const year = yearText.length === 2 ? written + (written < YEARS.min % 100 ? 2000 : 1900) : written;
  const [month, day] = [Number(monthText), Number(dayText)];
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= YEARS.min && year <= YEARS.max ? date.getTime() / DAY_MS : null;
}

const partsOf = remembering((text: string) => {
  const numbers: string[] = text.normalize('NFKC').match(/\d+/g) ?? [];
  return { numbers, words: numbers.length === 2 ? fold(text).split(/[^a-z]+/) : [] };
});

function readDay(text: string, order: DateOrder): number | null {
  const { words, numbers } = partsOf(text);
  const [first = '', second, third] = numbers;
  if (numbers.length === 1) {
    if (first.length !== 8) return null;
    return dayOf(first.slice(0, 4), first.slice(4, 6), first.slice(6));
  }
  if (numbers.length === 2) {
    // The last month name, since a weekday may stand before it and look like one: "mar, 7 may 2024".
    const month = words.flatMap((word) => monthOf(word) ?? []).pop();
    return first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first);
  }
  if (numbers.length !== 3) return null;
  if (first.length === 4) return dayOf(first, second, third);
  // Only "24-05-04" is ever written year first.
  if (order === 'yearFirst') return /^\d\d-\d\d-\d\d$/.test(text) ? dayOf(first, second, third) : null;
  return order === 'dayFirst' ? dayOf(third, second, first) : dayOf(third, first, second);
}

/** A date as the calendar and the clock showed it. `day` counts from 1970. */
export type LocalDate = { day: number; time: TimeOfDay | null };

const DAYS = {
  dayFirst: remembering((text: string) => readDay(text, 'dayFirst')),
  monthFirst: remembering((text: string) => readDay(text, 'monthFirst')),
  yearFirst: remembering((text: string) => readDay(text, 'yearFirst')),
};
const timeAfterDate = remembering((text: string) => timeIn(text, AFTER_DATE));

/** A date's text without its time, and that time. */
export const splitDate = remembering((text: string) => {
  const start = text.length > LONGEST_DATE ? -1 : text.search(AFTER_DATE);
  const time = start < 0 ? null : timeAfterDate(text.slice(start));
  return { date: time ? text.slice(0, start).trim() : text, time };
});

export function readLocalDate(text: string, order: DateOrder): LocalDate | null {
  if (text.length > LONGEST_DATE) return null;
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    const serial = Number(text.replace(',', '.'));
    const day = readDay(writeLocal((Math.floor(serial) - SERIAL_OF_1970) * DAY_MS).slice(0, 10), order);
    return day === null ? null : { day, time: shareOfDay(serial % 1) };
  }
  const { date, time } = splitDate(text);
  const day = DAYS[order](date);
  return day === null ? null : { day, time };
}

const midnightOf = remembering((day: number) => new Date(1970, 0, 1 + day).getTime());

/** In ms. With no offset, the time is the device's. */
export function instantOf(day: number, seconds: number, utcOffsetMin: number | null = null): number {
  if (utcOffsetMin !== null) return day * DAY_MS + seconds * 1000 - utcOffsetMin * 60_000;
  // Asking for a local time is slow, and needed only on a day when the clocks change.
  if (midnightOf(day + 1) - midnightOf(day) === DAY_MS) return midnightOf(day) + seconds * 1000;
  return new Date(1970, 0, 1 + day, Math.floor(seconds / 3600), 0, seconds % 3600).getTime();
}

/**
 * The instant, in ms, of a date as people and spreadsheets write it. With no zone it is the device's time;
 * with no time it is noon, which keeps the day when the device travels.
 */
export function readDate(text: string, order: DateOrder, timeOfDay = ''): number | null {
  const date = readLocalDate(text, order);
  if (!date) return null;
  const time = timeAfterDate(timeOfDay) ?? date.time;
  return instantOf(date.day, time?.seconds ?? NOON, time?.utcOffsetMin);
}

/** "2024-05-04 14:30", which spreadsheets of every locale read as a date. `localMs` has its UTC offset added. */
export const writeLocal = (localMs: number) => new Date(localMs).toISOString().slice(0, 16).replace('T', ' ');

/** On the device's clock. */
export const writeDate = (instant: number) =>
  writeLocal(instant - new Date(instant).getTimezoneOffset() * 60_000);

/** The user's own day, which is not the day in UTC late at night. */
export const writeDay = (date: Date) => writeDate(date.getTime()).slice(0, 10);
