import { type ColumnUnit, toMetric } from '../instrumentCsv/columns';
import { RANGES } from '../records/ranges';
import { inRange, roundTo } from '../units/quantities';
import type { Channel, ChannelKind } from './channels';
import { type ProbeFigures, probeFigures, roleOf } from './probes';
import { medianOf, peakOf, type Tally } from './tally';

export type LoggerUnits = 'metric' | 'imperial';
export type TalliedChannel = Channel & { tally: Tally };

export type ChannelFigures = ProbeFigures & {
  peakRpm: number | null;
  maxSpeedKmh: number | null;
  /** The GPS's median. */
  altitudeM: number | null;
  /** The units taken for channels that name none, as in every Alfano file. Null if all name theirs. */
  assumedUnits: LoggerUnits | null;
};

const ASSUMED: Record<LoggerUnits, Record<ChannelKind, ColumnUnit>> = {
  metric: { rpm: 'rpm', speed: 'kmh', temperature: 'celsius', altitude: 'metre' },
  imperial: { rpm: 'rpm', speed: 'mph', temperature: 'fahrenheit', altitude: 'foot' },
};

const HIGHEST: Record<ChannelKind, number> = {
  rpm: RANGES.peakRpm.max,
  speed: RANGES.maxSpeedKmh.max,
  temperature: RANGES.exhaustTempC.max,
  altitude: RANGES.altitudeM.max,
};

/** No two-stroke's exhaust stays above this many °C for half a run. In °F nearly all do. */
const ONLY_FAHRENHEIT = 780;

/** A probe with a broken wire reads high too, but stays there. */
function showsFahrenheit({ kind, tally }: TalliedChannel): boolean {
  if (kind !== 'temperature') return false;
  const median = medianOf(tally);
  return median > ONLY_FAHRENHEIT && median < tally.top;
}

/** The figures of a run, from its channels. */
export function channelFigures(all: TalliedChannel[], chosenUnits?: LoggerUnits): ChannelFigures {
  const channels = all.filter(({ tally }) => tally.count > 0);
  const unitless = channels.filter(({ kind, unit }) => !unit && kind !== 'rpm');
  const units = chosenUnits ?? (unitless.some(showsFahrenheit) ? 'imperial' : 'metric');

  const measured = channels.flatMap(({ tally, unit, ...channel }) => {
    const metric = (value: number) => toMetric(value, unit ?? ASSUMED[units][channel.kind]);
    const isPossible = (value: number) => metric(value) <= HIGHEST[channel.kind];
    const median = medianOf(tally);
    // A channel that is mostly off the scale has a faulty sensor.
    return isPossible(median)
      ? { ...channel, median: metric(median), peak: metric(peakOf(tally, isPossible)) }
      : [];
  });
  const ofKind = (kind: ChannelKind) => measured.filter((channel) => channel.kind === kind);
  const firstPeak = (kind: ChannelKind, field: 'peakRpm' | 'maxSpeedKmh', decimals: number) =>
    ofKind(kind)
      .map(({ peak }) => roundTo(peak, decimals))
      .find((peak) => inRange(field, peak)) ?? null;

  return {
    peakRpm: firstPeak('rpm', 'peakRpm', 0),
    maxSpeedKmh: firstPeak('speed', 'maxSpeedKmh', 2),
    altitudeM: ofKind('altitude').map(({ median }) => Math.floor(median))[0] ?? null,
    assumedUnits: unitless.length > 0 ? units : null,
    ...probeFigures(
      ofKind('temperature').map(({ name, words, peak }) => ({
        channel: name,
        peakC: roundTo(peak, 1),
        role: roleOf(words, peak),
      })),
    ),
  };
}
