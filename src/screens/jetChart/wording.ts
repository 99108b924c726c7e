import type { TFunction } from 'i18next';
import type { Answer, Question } from '../../core/answer/answer';
import type { ChartCell, JetChart, Ruler } from '../../core/chart/jetChart';
import type { EngineFacts } from '../../core/facts/paddock';
import type { Model } from '../../core/model';
import type { Reading } from '../../core/records/reading';
import type { Format } from '../../i18n/format';
import { basisName } from '../../widgets/advice/basisName';
import { airMarks } from '../../widgets/air/airText';
import { cautionsOf } from '../../widgets/plan/cautions';
import { fuelText, partText } from '../../widgets/tune/names';

export type CellText = {
  jet: string;
  note: string;
  /** The note with the air screw, which only the pit card has room for. */
  printedNote: string;
  spoken: string;
  today: boolean;
  leave: boolean;
  warns: boolean;
};

/** A chart in the user's words and units. The screen and the pit card both draw this. */
export type ChartText = {
  title: string;
  headings: string[];
  rows: { label: string; cells: CellText[] }[];
  /** Says what the boxed cells are. Null where there are none. */
  boxed: string | null;
};

const noteOf = ({ jetToGet, lean, parts }: ChartCell, t: TFunction, airScrew?: string | null) =>
  [
    parts && t('chart.clip', { clip: parts.clip }),
    airScrew,
    lean && t('chart.lean'),
    jetToGet !== null && t('chart.get', { jet: jetToGet }),
  ]
    .filter(Boolean)
    .join('\n');

function titleOf({ scale }: Ruler, weather: Reading | undefined, format: Format, t: TFunction): string {
  const name =
    scale === 'pressureHpa' && weather?.kind === 'measured'
      ? t(`chart.pressure.${weather.pressureKind}`)
      : t(`terms.field.${scale}`);
  return `${name}, ${format.symbol(scale)}`;
}

/** `marked`: the air that the chart was drawn around is today's. */
export function chartText(
  { rows, columns, cells }: JetChart,
  marked: boolean,
  format: Format,
  t: TFunction,
): ChartText {
  const labelsOf = (ruler: Ruler | null, show: Format['bare']) =>
    ruler?.values.map((value) => show(ruler.scale, value)) ?? [];
  const [spokenRows, spokenColumns] = [labelsOf(rows, format.quantity), labelsOf(columns, format.quantity)];

  function cellText(cell: ChartCell, row: number, column: number): CellText {
    const { parts, leave } = cell;
    const today = marked && cell.own;
    const jet = String(parts?.mainJet ?? '—');
    const note = noteOf(cell, t);
    const spoken = [
      today && t('tabs.today'),
      spokenRows[row],
      spokenColumns[column],
      leave && t('today.leave'),
      jet,
      note,
    ];
    return {
      jet,
      note,
      printedNote: noteOf(cell, t, parts && partText('airScrewTurns', parts.airScrewTurns, format, t)),
      spoken: spoken.filter(Boolean).join(', '),
      today,
      leave,
      warns: cell.lean || !parts,
    };
  }

  const staying = cells.flat().find(({ leave }) => leave)?.parts;
  return {
    title: titleOf(columns ?? rows, cells[0]?.[0]?.weather, format, t),
    headings: [
      format.symbol(rows.scale),
      ...(columns ? labelsOf(columns, format.bare) : [t('terms.field.mainJet')]),
    ],
    rows: labelsOf(rows, format.bare).map((label, row) => ({
      label,
      cells: cells[row]?.map((cell, column) => cellText(cell, row, column)) ?? [],
    })),
    boxed: staying ? t('chart.boxed', { jet: staying.mainJet }) : null,
  };
}

/** What the figures rest on. */
export function noteTexts(
  facts: EngineFacts,
  { weather, wet, from }: Question,
  { basis }: Answer,
  { law, wetJets }: Model,
  format: Format,
  t: TFunction,
): string[] {
  return [
    t('chart.between'),
    weather.kind === 'measured' &&
      t('chart.humidity', { humidity: format.quantity('humidityPct', weather.humidityPct) }),
    wet && wetJets > 0 && t('plan.forWet'),
    t('chart.assumes', {
      fuel: fuelText(facts.fuel ?? from ?? basis.tune, format, t),
      law: t(`terms.law.${law}`),
    }),
    t('advice.from', { basis: basisName(basis, t) }),
  ].flatMap((text) => text || []);
}

/** What must be known before any cell is followed. Every cell holds for its own air, so only the marked one can be in doubt. */
export function warningTexts(
  { cells }: JetChart,
  today: Reading | null,
  middle: Answer,
  t: TFunction,
): string[] {
  return [
    ...cautionsOf(middle, t),
    today && today.caveats.length > 0 && t('chart.doubtfulAir', { marks: airMarks(today, t).join(', ') }),
    cells.flat().some(({ lean }) => lean) && t('chart.leanCells'),
  ].flatMap((text) => text || []);
}
