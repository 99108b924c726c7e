import escapeHtml from 'escape-html';
import { COLOURS } from '../../ui/theme';
import { CHART_WIDTH, type Chart, chartHtml } from './chart';

export type Cell = {
  /** Printed large, above the text. */
  figure?: string;
  /** May hold line breaks. */
  text?: string;
  marks?: readonly ('marked' | 'boxed' | 'warns' | false)[];
};

/** The first cell of a row heads it. `widths` are each column's share, and equal unless given. */
export type Table = {
  caption?: string;
  headings: readonly string[];
  widths?: readonly number[];
  rows: readonly Cell[][];
};

export type Block = Table | { text: string; kind?: 'warns' | 'strong' };

/** The charts come last, and keep their size. */
export type PrintedPage = { title: string; blocks: readonly Block[]; charts?: readonly Chart[] };

const { ink, accent, outline, lean } = COLOURS.light;

/** What A4 and US Letter both have inside the margins. */
const ROOM_PT = { width: 500, height: 700 };
const SIZES_PT = [11, 10.5, 10, 9.5, 9, 8.5, 8, 7.5, 7, 6.5];
const SMALLEST_PT = 6;

/** In em. A letter is taken to be as wide as a broad bold typeface has it. */
const EM = { letter: 0.62, line: 1.25, large: 1.8, around: 0.55 };

/** Marked cells have heavy borders too, as printers leave out backgrounds. */
const styleOf = (sizePt: number) => `
@page { margin: 12mm }
body { max-width: ${ROOM_PT.width}pt; margin: 0 auto; padding: 8pt; font: ${sizePt}pt/${EM.line} system-ui, sans-serif; color: ${ink} }
@media screen { body { font-size: 11pt } }
h1 { margin: 0; font-size: ${EM.large}em }
h1, p, th, td { overflow-wrap: anywhere; white-space: pre-line }
p, table { margin: 0.5em 0 }
table { width: 100%; border-collapse: collapse; table-layout: fixed; text-align: center }
svg { display: block; width: 100% }
tr { break-inside: avoid }
th, td { padding: 0.15em; border: 1px solid ${outline} }
b { display: block; font-size: ${EM.large}em; line-height: 1 }
caption, .strong, .warns { font-weight: bold }
.boxed { border: 2px dashed ${ink} }
.marked { background: ${accent}; border: 3px solid ${ink} }
.warns { color: ${lean} }`;

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

const sharesOf = ({ headings, widths = headings.map(() => 1) }: Table) =>
  widths.map((width) => width / sum(widths));

const textHeight = (text: string | undefined, width: number) =>
  text ? EM.line * sum(text.split('\n').map((line) => Math.ceil((line.length * EM.letter) / width))) : 0;

function blockHeight(block: Block, width: number): number {
  if ('text' in block) return textHeight(block.text, width);
  const shares = sharesOf(block);
  const rowHeight = (cells: readonly Cell[]) =>
    EM.around +
    Math.max(
      ...cells.map(
        ({ figure, text }, at) => (figure ? EM.large : 0) + textHeight(text, width * (shares[at] ?? 1)),
      ),
    );
  const rows = [block.headings.map((text) => ({ text })), ...block.rows];
  return textHeight(block.caption, width) + sum(rows.map(rowHeight));
}

/** The page has no script to measure itself, so its height is reckoned from its text. */
function sizeToFit({ title, blocks, charts = [] }: PrintedPage): number {
  const room = ROOM_PT.height - sum(charts.map(({ height }) => (height / CHART_WIDTH) * ROOM_PT.width));
  const fits = (sizePt: number) => {
    const width = ROOM_PT.width / sizePt;
    const body = sum(blocks.map((block) => EM.around + blockHeight(block, width)));
    return (EM.large * textHeight(title, width / EM.large) + body) * sizePt <= room;
  };
  return SIZES_PT.find(fits) ?? SMALLEST_PT;
}

/** Every piece of text on the page goes through here, so a user's own is never markup. */
const element = (tag: string, text = '', attributes = '') =>
  `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`;

function cellHtml({ figure, text, marks = [] }: Cell, column: number): string {
  if (column === 0) return element('th', text, ' scope="row"');
  const classes = marks.filter(Boolean).join(' ');
  return `<td class="${classes}">${figure ? element('b', figure) : ''}${element('span', text)}</td>`;
}

function blockHtml(block: Block): string {
  if ('text' in block) return element('p', block.text, block.kind && ` class="${block.kind}"`);
  return [
    `<table>${block.caption ? element('caption', block.caption) : ''}`,
    ...sharesOf(block).map((share) => `<col style="width: ${(share * 100).toFixed(1)}%">`),
    `<tr>${block.headings.map((text) => element('th', text, ' scope="col"')).join('')}</tr>`,
    ...block.rows.map((cells) => `<tr>${cells.map(cellHtml).join('')}</tr>`),
    '</table>',
  ].join('\n');
}

/** A page that stands alone, with no script and nothing to fetch. Its type shrinks until it fits one sheet. */
export function pageHtml(page: PrintedPage, language: string): string {
  return [
    `<!doctype html><html lang="${escapeHtml(language)}"><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    element('title', page.title),
    `<style>${styleOf(sizeToFit(page))}</style>`,
    element('h1', page.title),
    ...page.blocks.map(blockHtml),
    ...(page.charts ?? []).map(chartHtml),
    '</html>',
  ].join('\n');
}
