import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { DAY_MS } from '../../time';
import { addRow, type GridRow, HEADER_SEARCH_ROWS, LOGBOOK_LIMITS, Refusal } from './grid';

// The library gives each cell's value. It does not tell which are merged or shown as percentages, so those tags are read here.

const tagsIn = (xml: string, name: string) =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];
const attribute = (tag = '', name = '') => tag.split(`${name}="`, 2)[1]?.split('"', 1)[0] ?? '';

function placeOf(address = '') {
  const [, letters = '', digits] = /([A-Z]*)(\d+)/.exec(address) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(digits) - 1, column: column - 1 };
}

/** Only the XML, whose sizes the archive's directory states: nothing is unpacked before they are added up, or past them. */
function unpack(bytes: Uint8Array) {
  const isXml = (name: string) => /\.(?:xml|rels)$/.test(name);
  let total = 0;
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (isXml(name)) total += Math.max(size, originalSize);
      return false;
    },
  });
  if (total > LOGBOOK_LIMITS.bytes) throw new Refusal('tooLarge');
  return unzipSync(bytes, { filter: ({ name }) => isXml(name) });
}

/** Whether each cell style shows a percentage. Formats 9 and 10 are the built-in ones, and a quoted % is only text. */
function percentStyles(xml: string): boolean[] {
  const isPercent = (tag: string) =>
    attribute(tag, 'formatCode')
      .replace(/&quot;.*?&quot;|\\./g, '')
      .includes('%');
  const ids = [
    '9',
    '10',
    ...tagsIn(xml, 'numFmt')
      .filter(isPercent)
      .map((tag) => attribute(tag, 'numFmtId')),
  ];
  return tagsIn(xml.split('cellXfs')[1] ?? '', 'xf').map((tag) => ids.includes(attribute(tag, 'numFmtId')));
}

/** The library fills every gap with empty cells, so one far-off cell must be refused before it runs. */
function layoutOf(xml: string, isPercent: boolean[]) {
  if (/ r="[A-Z]*\d{8}/.test(xml)) throw new Refusal('tooManyRows');
  const percents = tagsIn(xml, 'c').flatMap((tag) => {
    if (tag.endsWith('/>')) return [];
    const place = placeOf(attribute(tag, ' r'));
    if (place.column >= LOGBOOK_LIMITS.columns) throw new Refusal('tooManyColumns');
    if (place.row > LOGBOOK_LIMITS.rows + HEADER_SEARCH_ROWS) throw new Refusal('tooManyRows');
    return isPercent[Number(attribute(tag, ' s'))] ? place : [];
  });
  return { percents, merges: tagsIn(xml, 'mergeCell').map((tag) => attribute(tag, 'ref').split(':')) };
}

function textOf(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(14)));
  if (!(value instanceof Date)) return String(value ?? '');
  // The library rounds down, to the millisecond before a whole second as often as not.
  const ms = value.getTime() + ((value.getTime() + 1) % 10 === 0 ? 1 : 0);
  const [day = '', time = ''] = new Date(ms).toISOString().split(/T|(?:\.000)?Z/);
  // A time of day, or a lap time, is a date at the very start of the spreadsheet's calendar.
  if (day < '1905') return time;
  return ms % DAY_MS === 0 ? day : `${day} ${time}`;
}

function gridOf(values: unknown[][], { percents, merges }: ReturnType<typeof layoutOf>): GridRow[] {
  const texts = values.map((row) => row.map(textOf));
  for (const { row, column } of percents) {
    const value = values[row]?.[column];
    if (typeof value === 'number') texts[row]?.splice(column, 1, `${textOf(value * 100)}%`);
  }
  // A merged cell holds for each of its rows. Across columns it is a title, and stays in the first.
  for (const [from, to] of merges) {
    const { row, column } = placeOf(from);
    const text = texts[row]?.[column];
    for (let below = row + 1; text && below <= placeOf(to).row && texts[below]?.[column] === ''; below++) {
      texts[below]?.splice(column, 1, text);
    }
  }
  const rows: GridRow[] = [];
  for (const [index, cells] of texts.entries()) addRow(rows, cells, index + 1);
  return rows;
}

/** The cells of each sheet of an .xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<{ name: string; rows: GridRow[] }[]> {
  try {
    const files = unpack(bytes);
    const xmlAt = (path: string) => strFromU8(files[`xl/${path.replace(/^\/xl\//, '')}`] ?? new Uint8Array());
    const isPercent = percentStyles(xmlAt('styles.xml'));
    const links = tagsIn(xmlAt('_rels/workbook.xml.rels'), 'Relationship');
    const layouts = tagsIn(xmlAt('workbook.xml'), 'sheet').map((sheet) => {
      const link = links.find((tag) => attribute(tag, ' Id') === attribute(sheet, ':id'));
      return layoutOf(xmlAt(attribute(link, 'Target')), isPercent);
    });
    // Packed again without compression, since the library would unpack a large file in a Worker, which phones lack.
    const sheets = await readXlsxFile(zipSync(files, { level: 0 }));
    return layouts.map((layout, at) => ({
      name: sheets[at]?.sheet ?? '',
      rows: gridOf(sheets[at]?.data ?? [], layout),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('workbook');
  }
}
