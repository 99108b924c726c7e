import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { airDensityOf } from '../air/density';
import type { Facts } from '../facts/paddock';
import { everyStamp, type Stamps } from '../facts/stamps';
import type { UnitSystem } from '../records/preferences';
import { writeLocal } from '../text/dates';
import { remembering } from '../text/remembering';
import { roundTo, unitOf } from '../units/quantities';
import { localMsOf } from '../weekend/localTime';
import { LOGBOOK_LIMITS } from './cells/grid';
import { tidyText } from './cells/values';
import { FIELDS, type Field, isNumberField } from './columns/fields';
import type { Entry } from './entry';
import { writeRecord } from './record';
import engines from './vocabulary/engines.json';
import headings from './vocabulary/headings.json';

/** Where `decimalMark` is a comma, Excel expects semicolons between cells. */
export type ExportOptions = { table: Entry['kind']; units: UnitSystem; decimalMark: '.' | ',' };
export type Names = Pick<Facts, 'karts' | 'tracks' | 'engines' | 'fuels'> & {
  reference: { id: string } | null;
};

const ONLY_READ: Field[] = ['time', 'dewPointC', 'relativeAirDensityPct', 'densityAltitudeM'];
const LEFT_OUT: Record<Entry['kind'], Field[]> = {
  runs: [...ONLY_READ, 'name'],
  setups: [
    ...ONLY_READ,
    'verdict',
    'wet',
    ...FIELDS.slice(FIELDS.indexOf('peakRpm'), FIELDS.indexOf('fuel')),
  ],
};

type Values = Partial<Record<Field, string | number | boolean | null>>;

const yesOrNo = (flag?: boolean) => (flag ? 'yes' : 'no');

/** What an entry shows in each column, with numbers still in storage units. */
function valuesOf({ fact, stamps }: { fact: Entry; stamps: Stamps }, names: Names) {
  const { weather } = fact;
  const kart = names.karts.find(({ id }) => id === fact.kartId);
  const track = names.tracks.find(({ id }) => id === fact.trackId);
  const own: Values = {
    date: writeLocal(localMsOf(fact)),
    kart: kart?.name,
    track: track?.name,
    lengthM: track?.lengthM,
    engine: engines.presets[fact.presetId].name,
    evo: yesOrNo(fact.evo),
    restrictor: fact.restrictor && engines.restrictors[fact.restrictor],
    engineName: names.engines.find(({ id }) => id === fact.engineId)?.name,
    fuel: names.fuels.find(({ id }) => id === fact.fuelId)?.name,
    wet: yesOrNo(fact.wet),
    durationS: fact.durationS && fact.durationS / 60,
  };
  const values: Values = Object.assign({}, fact, weather, own);
  const changed = everyStamp(stamps).sort().pop() ?? '';
  const isReference = fact.id === names.reference?.id;
  values.record = writeRecord(fact, { kart, track, changed, isReference }, values);
  values.airDensity = weather && airDensityOf(weather);
  if (values.pressureKind === 'seaLevel') values.pressureKind = 'sea level';
  return values;
}

const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;

/** Writes an export: its header, then its rows a batch at a time. */
export function csvWriter({ table, units, decimalMark }: ExportOptions, names: Names) {
  function cellOf(field: Field, value: Values[Field]): string {
    if (field === 'date') return String(value);
    if (typeof value === 'number') {
      const shown = isNumberField(field)
        ? roundTo(unitOf(field, units).fromMetric(value), 4)
        : roundTo(value, 6);
      return String(shown).replace('.', decimalMark);
    }
    // An apostrophe keeps a spreadsheet from running the text. Text that has one already gets another, to read back whole.
    const text = tidyText(String(value ?? '')).replace(/^(?='*\s*[=+\-@])/, "'");
    // Quoting every kind of separator keeps text in one cell in a spreadsheet that expects another kind.
    return /[;,"\n]/.test(text) ? quoted(text) : text;
  }
  const lineOf = (cells: string[]) => `${cells.join(decimalMark === ',' ? ';' : ',')}\r\n`;
  const columns = FIELDS.flatMap((field) => {
    if (field === 'ignore' || LEFT_OUT[table].includes(field)) return [];
    const [name = ''] = headings.fields[field].split(',');
    const symbol = isNumberField(field) ? unitOf(field, units).symbol : field === 'durationS' && 'min';
    const write = remembering((value: Values[Field]) => cellOf(field, value));
    return { field, header: symbol ? `${name} (${symbol})` : name, write };
  });
  function rowOf(entry: Parameters<typeof valuesOf>[0]): string {
    const values = valuesOf(entry, names);
    return lineOf(
      columns.map(({ field, write }) =>
        field === 'record' ? quoted(`${values.record}`) : write(values[field]),
      ),
    );
  }
  // Without the byte-order mark, Excel would misread every accent.
  return { header: `\ufeff${lineOf(columns.map(({ header }) => header))}`, rowOf };
}

/** Gathers batches of rows into as few files as the import's limits allow, so that every export can come back. */
export function csvFiles(header: string) {
  const sizeOf = (text: string) => utf8fromStringLoose(text).length;
  const files: { parts: string[]; bytes: number; rows: number }[] = [];
  return {
    add(text: string, rows: number): void {
      const bytes = sizeOf(text);
      let file = files.at(-1);
      if (!file || file.bytes + bytes > LOGBOOK_LIMITS.bytes || file.rows + rows > LOGBOOK_LIMITS.rows) {
        file = { parts: [header], bytes: sizeOf(header), rows: 0 };
        files.push(file);
      }
      file.parts.push(text);
      file.bytes += bytes;
      file.rows += rows;
    },
    texts: () => files.map(({ parts }) => parts),
  };
}
