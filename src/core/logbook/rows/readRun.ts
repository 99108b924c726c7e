import { conditionOf, hintsIn, outingOf, plugColourOf, verdictOf, wetnessOf } from '../cells/meanings';
import { oneLine, readDuration } from '../cells/values';
import type { RowReader } from './rowReader';

const hasWords = (cell: string) => /[a-z]/i.test(cell);

/** An export's notes were written beside its verdict and weather, and add nothing to them. */
function hintOf(row: RowReader, about: 'wet' | 'verdict') {
  return row.exported ? undefined : hintsIn(row.peekAll('remarks').filter(hasWords).join('\n'))[about];
}

/** A remark such as "seized" is asked about even beside a good verdict. */
export function readVerdict(row: RowReader) {
  const understood = row.word('verdict', verdictOf);
  const hint = hintOf(row, 'verdict') ?? '';
  if (understood === 'lean' || (understood && verdictOf(hint) !== 'lean')) return understood;
  const written = understood ? '' : oneLine(row.peek('verdict')).toLowerCase();
  const subject = written || hint;
  const verdict = subject && row.ask(written ? 'verdict' : 'verdictNote', subject);
  return verdict && verdict !== 'none' && verdict !== 'ignore' ? verdict : understood;
}

/** A wet run must not teach, and a dry one must, so any doubt is asked about. `rain` is the day's last word for it. */
function readWet(row: RowReader, rain: string): boolean {
  const cells = row.peekAll('wet');
  row.word('wet', wetnessOf);
  const ask = (kind: 'wet' | 'stillWet' | 'wetNote', words: string) =>
    row.ask(kind, oneLine(words).toLowerCase()) === 'wet';
  if (cells.some((cell) => wetnessOf(cell) !== 'dry'))
    return cells.every((cell) => wetnessOf(cell) === 'wet') || ask('wet', cells.join(' · '));
  const hint = hintOf(row, 'wet');
  if (hint) return ask('wetNote', hint);
  return cells.length === 0 && rain !== '' && ask('stillWet', rain);
}

/** The word for rain that still stands after this row. A mere "yes" speaks only for its own. */
export function rainAfter(row: RowReader, rain: string): string {
  const cells = row.peekAll('wet');
  return cells.length > 0 ? (cells.find((cell) => conditionOf(cell) === 'wet') ?? '') : rain;
}

/** What only a run records, besides its verdict. */
export const readRun = (row: RowReader, rain: string) => ({
  wet: readWet(row, rain),
  // "Heat 2" is a heat, and stays in the note for its number.
  outing:
    row.word('outing', outingOf) ??
    row.word('name', outingOf) ??
    outingOf(row.peek('name').replace(/\d/g, '')) ??
    null,
  durationS: /\b(?:s|sec|h|hrs?|hours)\b/i.test(row.column('durationS')?.header ?? '')
    ? null
    : row.word('durationS', readDuration),
  peakRpm: row.optional('peakRpm'),
  exhaustTempC: row.optional('exhaustTempC'),
  waterTempC: row.optional('waterTempC'),
  plugColour: row.word('plugColour', plugColourOf),
  gearing: row.text('gearing'),
  tyres: row.text('tyres'),
  notLean: row.exported?.rest.notLean ?? false,
  lapTimesS: row.exported?.rest.lapTimesS ?? [],
  loggerFile: row.exported?.rest.loggerFile ?? null,
});
