const FRACTION_SIGNS: Record<string, string> = { '¼': ' 1/4', '½': ' 1/2', '¾': ' 3/4', '⅛': ' 1/8' };

/** One spelling for the spaces, minus signs, quotes and fractions that keyboards and spreadsheets produce. */
export const plainText = (text: string) =>
  text
    .replace(/[¼½¾⅛]/g, (sign) => FRACTION_SIGNS[sign] ?? sign)
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replace(/[’′]/g, "'")
    .replace(/[”″]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Every number that a plain text can mean, whichever of comma and point its writer takes for the decimal mark.
 * `1,600` gives two, with the thousands reading first.
 */
export function numbersIn(text: string): number[] {
  const digits = text.replace(/^[+-] ?/, '');
  const readings: number[] = [];
  const [, groups, , decimals = ''] = GROUPED.exec(digits) ?? [];
  if (groups) readings.push(Number(`${groups.replace(/\D/g, '')}.${decimals}0`));
  if (DECIMAL.test(digits)) readings.push(Number(digits.replace(',', '.')));
  return readings.map((reading) => (text.startsWith('-') ? 0 - reading : reading));
}

const LONGEST_NUMBER = 40;

/** Each number that a spreadsheet's cell with no unit of its own can mean. */
export function bareNumbers(cell: string): number[] {
  if (cell.length > LONGEST_NUMBER) return [];
  // Most cells are plain numbers, and Hermes is slow at the patterns below.
  const plain = Number(cell);
  if (plain >= 1 && plain < 1e9 && String(plain) === cell) {
    return plain < 1000 && cell.slice(-4)[0] === '.' ? [Math.round(plain * 1000), plain] : [plain];
  }
  const text = plainText(cell).normalize('NFKC').replace(/ ?°$/, '');
  // Only spreadsheets write exponents, so the readers of typed text leave them out.
  return /^-?\d+(?:[.,]\d+)?e[+-]?\d{1,2}$/.test(text) ? [Number(text.replace(',', '.'))] : numbersIn(text);
}

/** `1 1/2` and `3/4`, as turns of a screw are written. */
export function mixedFraction(text: string): number | null {
  const [, whole = 0, above, below] = /^(?:(\d)[ +-])?([1-7])\/([2-8])$/.exec(text) ?? [];
  return Number(above) < Number(below) ? Number(whole) + Number(above) / Number(below) : null;
}

/** `50:1` or `1:50`, as percent of oil. */
export function oilRatio(text: string): number | null {
  const sides = text.split(/ ?[:/] ?| to /);
  if (sides.length !== 2 || !sides.every((side) => DECIMAL.test(side))) return null;
  const parts = sides.map((side) => Number(side.replace(',', '.')));
  const petrol = Math.max(...parts);
  return petrol > 0 ? (100 * Math.min(...parts)) / petrol : null;
}

/** `1:02.35`, `1'02"35`, a spreadsheet's `0:01:02.35`, or `1.02.35` from a pad with no colon, as seconds. */
export function clockSeconds(text: string): number | null {
  const [, minutes, seconds, decimals = ''] =
    /^(?:0?0:(?=\d\d:))?(\d{1,2})[:']([0-5]\d)(?:[.,"](\d*))?$/.exec(text) ??
    /^(\d{1,2})[.,]([0-5]\d)[.,](\d+)$/.exec(text) ??
    [];
  return minutes ? Number(`${Number(minutes) * 60 + Number(seconds)}.${decimals}0`) : null;
}
