import type { TFunction } from 'i18next';
import { replacesFigures } from '../../core/loggers/matching/runFigures';
import type { LoggerFile } from '../../core/loggers/readLoggerFile';
import type { StoredRun } from '../../core/records/run';
import type { Format } from '../../i18n/format';
import type { FilePlan } from '../../state/loggers/importFiles';
import type { Fact } from '../../ui/Facts';
import { inOneLine } from '../../widgets/karts/names';
import { lapText } from '../../widgets/runs/runText';
import type { TrackClock } from '../../widgets/runs/useTrackClock';

/** Loggers join a name's words with underscores, where a line has to be able to break. */
export const fileTitle = (name: string) => name.replace(/_+/g, '$&\u200b');

/** "2 May 2026, 10:05 · jet 128 · Right" */
export const runLine = (run: Omit<StoredRun, 'id' | 'entered'>, clock: TrackClock, t: TFunction) =>
  inOneLine(
    clock.dateTime(run),
    t('loggers.jet', { jet: run.mainJet }),
    run.verdict && t(`terms.verdict.${run.verdict}`),
  );

export const runningTimeText = ({ runningTimeS }: LoggerFile) => {
  const seconds = Math.round(runningTimeS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}\u00a0min`;
};

export function figureFacts(file: LoggerFile, format: Format, t: TFunction): (Fact | false)[] {
  const { bestLapS, lapCount, maxSpeedKmh, peakRpm } = file;
  const temperatures = (['exhaustTempC', 'waterTempC'] as const).map((probe) => {
    const peak = file[probe];
    return peak !== null && { label: t(`run.column.${probe}`), value: format.quantity(probe, peak) };
  });
  return [
    bestLapS !== null && { label: t('run.bestLap'), value: lapText(bestLapS, format), testID: 'lapTimeS' },
    { label: t('loggers.laps'), value: format.number(lapCount) },
    maxSpeedKmh !== null && {
      label: `${t('run.column.maxSpeedKmh')} ${format.symbol('maxSpeedKmh')}`,
      value: format.bare('maxSpeedKmh', maxSpeedKmh),
    },
    peakRpm !== null && { label: t('run.column.peakRpm'), value: format.bare('peakRpm', peakRpm) },
    ...temperatures,
  ];
}

/** What to check before a file goes into a run. */
export function cautionsOf({ state, file, starts, ranAs, fittedUnknown, outTwice }: FilePlan) {
  if (state === 'leftOut' || state === 'unchanged' || state === 'corrected') return [];
  const all = [
    file.starts.length === 0 && 'noDate',
    file.starts.length > 0 && starts.length === 0 && 'clockAhead',
    starts.length > 0 && !file.hasTimeOfDay && 'noTime',
    fittedUnknown === true && 'fittedUnknown',
    state === 'added' && ranAs !== undefined && replacesFigures(ranAs, file) && 'replaces',
    outTwice && 'outTwice',
  ] as const;
  return all.filter((caution) => caution !== false);
}
