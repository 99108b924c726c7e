import type { Table } from '../../widgets/print/page';
import type { ChartText } from './wording';

/** The chart as the pit card prints it. */
export const printedChart = ({ title, headings, rows }: ChartText): Table => ({
  caption: title,
  headings,
  widths: headings.map((_, column) => (column === 0 ? 1 : 2)),
  rows: rows.map(({ label, cells }) => [
    { text: label },
    ...cells.map(({ jet, printedNote, today, leave, warns }) => ({
      figure: jet,
      text: printedNote,
      marks: [leave && 'boxed', today && 'marked', warns && 'warns'] as const,
    })),
  ]),
});
