import type { TFunction } from 'i18next';
import type { Answer } from '../../core/answer/answer';
import type { ChartCell, JetChart, MeasuredReading, MeasuredRequest } from '../../core/chart/jetChart';
import type { PackList } from '../../core/chart/packList';
import type { Law } from '../../core/records/tune';
import type { Format } from '../../i18n/format';
import { basisName } from '../../widgets/advice/basisName';
import { airMarks } from '../../widgets/air/airText';

export type CellText = { jet: string; note: string; spoken: string; today: boolean; warns: boolean };

/** A chart in the user's words and units. The screen and the pit card both draw this. */
export type ChartText = {
  columnsTitle: string;
  rowsUnit: string;
  columns: string[];
  rows: { label: string; cells: CellText[] }[];
};

function noteOf({ jetToGet, lean, clip }: ChartCell, t: TFunction): string {
  return [
    clip !== null && t('chart.clip', { clip }),
    lean && t('chart.lean'),
    jetToGet !== null && t('chart.get', { jet: jetToGet }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function chartText(chart: JetChart, today: MeasuredReading, format: Format, t: TFunction): ChartText {
  const { axis } = chart;
  const cellText = (cell: ChartCell): CellText => {
    const shown = { jet: String(cell.jet ?? '—'), note: noteOf(cell, t) };
    const spoken = t('chart.cell', {
      temperature: format.quantity('temperatureC', cell.weather.temperatureC),
      column: format.quantity(axis, cell.weather[axis]),
      ...shown,
    });
    return {
      ...shown,
      spoken: cell.today ? t('chart.markedCell', { cell: spoken }) : spoken,
      today: cell.today,
      warns: cell.lean || cell.jet === null,
    };
  };
  return {
    columnsTitle: t(`chart.columns.${axis === 'altitudeM' ? axis : today.pressureKind}`, {
      unit: format.symbol(axis),
    }),
    rowsUnit: format.symbol('temperatureC'),
    columns: chart.columns.map((value) => format.bare(axis, value)),
    rows: chart.rows.map(({ temperatureC, cells }) => ({
      label: format.bare('temperatureC', temperatureC),
      cells: cells.map(cellText),
    })),
  };
}

export function markedText(weather: MeasuredReading, format: Format, t: TFunction): string {
  const values = {
    temperature: format.quantity('temperatureC', weather.temperatureC),
    pressure: format.quantity('pressureHpa', weather.pressureHpa),
    altitude: format.quantity('altitudeM', weather.altitudeM),
  };
  const { observedAt } = weather;
  return observedAt
    ? t('chart.markedAt', { ...values, time: format.dateTime(observedAt) })
    : t('chart.marked', values);
}

/** Every cell holds for its own air, so only the marked one is in doubt. */
function doubtText(today: MeasuredReading, t: TFunction): string | false {
  return today.caveats.length > 0 && t('chart.doubtfulAir', { marks: airMarks(today, t).join(', ') });
}

/** What the figures rest on. */
export function basisText(
  request: MeasuredRequest,
  { basis, toRun }: Answer,
  law: Law,
  format: Format,
  t: TFunction,
): string[] {
  return [
    t('chart.between'),
    t('chart.assumes', {
      humidity: format.quantity('humidityPct', request.weather.humidityPct),
      fuel: format.quantity('fuelDensity', (toRun ?? basis).tune.fuelDensity),
      oil: format.quantity('oilPercent', (toRun ?? basis).tune.oilPercent),
      law: t(`terms.law.${law}`),
    }),
    t('advice.from', { basis: basisName(basis, t) }),
  ];
}

export type PackText = { pack: string; missing: string | null };

export function packText(
  list: PackList,
  range: readonly [number, number],
  format: Format,
  t: TFunction,
): PackText {
  const ends = {
    from: format.bare('temperatureC', Math.min(...range)),
    to: format.quantity('temperatureC', Math.max(...range)),
  };
  return {
    pack:
      list.pack.length > 0
        ? t('chart.pack', { ...ends, jets: list.pack.join(', ') })
        : t('chart.nothingToPack', ends),
    missing: list.missing.length > 0 ? t('chart.toGet', { jets: list.missing.join(', ') }) : null,
  };
}

/** What must be known before any cell is followed. */
export function warningTexts(chart: JetChart, air: MeasuredReading, today: Answer, t: TFunction): string[] {
  const swaps = today.advice?.replacements ?? [];
  return [
    today.restsOnSample && t('advice.restsOnSample'),
    doubtText(air, t),
    today.presetStatus && t('advice.startingPoint'),
    chart.rows.some(({ cells }) => cells.some((cell) => cell.lean)) && t('chart.leanCells'),
    swaps.length > 0 &&
      t('chart.swapped', {
        parts: swaps.map(({ part, to }) => `${t(`terms.field.${part}`)} ${to}`).join(', '),
      }),
  ].filter((text) => typeof text === 'string');
}
