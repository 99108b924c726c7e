import escapeHtml from 'escape-html';
import { COLOURS } from '../../ui/theme';
import type { CellText, ChartText } from './wording';

export type PitCard = {
  language: string;
  title: string;
  subtitle: string;
  chart: ChartText;
  warnings: readonly string[];
  notes: readonly string[];
};

const { ink, accent, outline, lean } = COLOURS.light;

/** The marked cell has a heavy border too, as printers leave out backgrounds. */
const STYLE = `
@page { margin: 12mm }
body { max-width: 180mm; margin: 0 auto; padding: 4mm; font: 11pt/1.3 system-ui, sans-serif; color: ${ink} }
h1 { margin: 0; font-size: 20pt; line-height: 1.1 }
h1, p { overflow-wrap: anywhere }
p { margin: 1.5mm 0 }
table { width: 100%; margin: 3mm 0; border-collapse: collapse; table-layout: fixed; text-align: center }
caption { padding: 1mm; font-weight: bold }
th, td { padding: 1mm 0; border: 1px solid ${outline} }
td b { display: block; font-size: 20pt; line-height: 1.1 }
td small { white-space: pre-line }
.today { background: ${accent}; border: 3px solid ${ink} }
.warns { color: ${lean}; font-weight: bold }`;

/** Every piece of text on the card goes through here, so a user's own is never markup. */
const element = (tag: string, text: string, attributes = '') =>
  `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`;

function cellHtml({ jet, note, today, warns }: CellText): string {
  const classes = [today && 'today', warns && 'warns'].filter(Boolean).join(' ');
  return `<td class="${classes}">${element('b', jet)}${element('small', note)}</td>`;
}

/** One page that stands alone: no script, and nothing to fetch. */
export function pitCardHtml({ language, title, subtitle, chart, warnings, notes }: PitCard): string {
  const headings = [chart.rowsUnit, ...chart.columns].map((text) => element('th', text, ' scope="col"'));
  return [
    `<!doctype html><html lang="${escapeHtml(language)}"><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    element('title', title),
    `<style>${STYLE}</style>`,
    element('h1', title),
    element('p', subtitle),
    ...warnings.map((text) => element('p', text, ' class="warns"')),
    `<table>${element('caption', chart.columnsTitle)}<tr>${headings.join('')}</tr>`,
    ...chart.rows.map(
      ({ label, cells }) => `<tr>${element('th', label, ' scope="row"')}${cells.map(cellHtml).join('')}</tr>`,
    ),
    '</table>',
    ...notes.map((text) => element('p', text)),
    '</html>',
  ].join('\n');
}
