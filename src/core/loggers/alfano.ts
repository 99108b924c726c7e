import { readSeconds } from '../instrumentCsv/numbers';
import { refuse } from '../instrumentCsv/refusal';
import { dateChoices } from '../instrumentCsv/times';
import { TEXT_LIMITS } from '../records/ranges';
import { dictionary } from '../text/words';
import { CLOCK, type LoggerFormat, TIME_WORD } from './format';

const columnNamed = dictionary(['lap', 'lapTime', 'absoluteTime'], {
  lap: 'tour, giro, vuelta, volta, Runde',
  lapTime:
    'time lap, temps tour, temps au tour, tempo giro, tiempo vuelta, tempo volta, Rundenzeit, Zeit Runde',
  absoluteTime: 'temps absolu, tempo assoluto, tiempo absoluto, tempo absoluto, absolute Zeit',
});

/** Samples are a tenth of a second apart. */
const END_SLACK_S = 0.5;

/** The file itself has no date or driver, but the app names it like Excel_SN123_310524_14H05_NAME__TRACK.csv. */
function readFileName(fileName: string) {
  const [, serial = null, day, month, year, hours, minutes, driver] =
    /SN(\d{1,12})_(\d\d)(\d\d)(\d\d)_(\d\d)H(\d\d)(?:_([^_.]+))?/i.exec(fileName) ?? [];
  const starts = serial ? dateChoices(`20${year}-${month}-${day} ${hours}:${minutes}`) : [];
  return {
    serial,
    driver: driver?.slice(0, TEXT_LIMITS.name) ?? null,
    starts,
    hasTimeOfDay: starts.length > 0,
  };
}

/** The Alfano app's "Excel" export: one row a sample, with the lap's number and time on its first. */
export const alfano: LoggerFormat = {
  maker: 'alfano',
  isNames(words) {
    const names = words.map(columnNamed);
    const hasClock = names.includes('absoluteTime') || words.some((name) => TIME_WORD.test(name));
    const hasOwnName = names.includes('absoluteTime') || words.includes('t 1');
    return names.includes('lap') && names.includes('lapTime') && hasClock && hasOwnName;
  },
  open(_table, columns, fileName) {
    const names = columns.map(({ words }) => columnNamed(words));
    const [lapIndex, lapTimeIndex] = [names.indexOf('lap'), names.indexOf('lapTime')];
    const inLapIndex = columns.findIndex(({ words }) => TIME_WORD.test(words));
    const clockIndex = inLapIndex < 0 ? names.indexOf('absoluteTime') : inLapIndex;
    const laps: { seconds: number; line: number }[] = [];
    let lap = '';
    let clock = '';
    return {
      indexes: [lapIndex, lapTimeIndex, clockIndex],
      take(row, line) {
        const time = row[clockIndex] ?? '';
        if (!CLOCK.test(time)) return false;
        clock = time;
        const number = row[lapIndex]?.trim();
        if (number && number !== lap) {
          laps.push({ seconds: readSeconds(row[lapTimeIndex]) || 0, line });
          lap = number;
        }
        return true;
      },
      end() {
        // Only the way in has no time.
        const spoilt = laps.slice(0, -1).find(({ seconds }) => seconds <= 0);
        if (spoilt) return { ...refuse('brokenRow'), line: spoilt.line };
        const lapTimesS = laps.map(({ seconds }) => seconds).filter((seconds) => seconds > 0);
        const runningTimeS = lapTimesS.reduce((sum, seconds) => sum + seconds, 0);
        const endS = inLapIndex < 0 ? runningTimeS : (laps[laps.length - 1]?.seconds ?? 0);
        if (!(readSeconds(clock) + END_SLACK_S >= endS)) return refuse('cut');
        const identity = lapTimesS.map((seconds) => seconds.toFixed(2));
        return { vehicle: null, track: null, ...readFileName(fileName), lapTimesS, runningTimeS, identity };
      },
    };
  },
};
