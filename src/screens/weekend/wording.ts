import type { TFunction } from 'i18next';
import type { StoredRun } from '../../core/records/run';
import type { JetStep, JetTest } from '../../core/weekend/jetTests';
import type { Outing } from '../../core/weekend/outings';
import type { Format } from '../../i18n/format';
import { inOneLine } from '../../widgets/karts/names';
import { degreesText, lapText } from '../../widgets/runs/runText';

export const outingWords = ({ label, runs }: Outing<StoredRun>, t: TFunction): string[] => [
  ...(label ? [t(`run.outing.${label}`)] : []),
  ...(runs.some(({ wet }) => wet) ? [t('today.wet')] : []),
];

export function cellWords({ verdict, lapTimeS }: StoredRun, doubted: boolean, format: Format, t: TFunction) {
  const said = verdict ? t(`terms.verdict.${verdict}`) : '';
  return {
    verdictText: doubted ? t('run.doubt.short') : said,
    lap: lapTimeS === null ? '' : lapText(lapTimeS, format),
  };
}

/** "128 → 126 → 124" */
export const jetsText = ({ steps }: JetTest) =>
  [steps[0]?.from, ...steps.map(({ to }) => to)].map((run) => run?.mainJet).join(' → ');

/** What a change of jet did, how far the laps bear that out, and what else could have done it. */
export function stepWords(step: JetStep, format: Format, t: TFunction) {
  const { slowerS, hotterC, scatterS, withinScatter, alsoChanged } = step;
  const seconds = (value: number, places: number) =>
    format.withUnit(format.number(Math.abs(value), places, 2), format.symbol('lapTimeS'));
  const lapWords = (by: number) =>
    by === 0
      ? t('weekend.test.sameLap')
      : t(by > 0 ? 'weekend.test.slower' : 'weekend.test.quicker', { by: seconds(by, 3) });
  const scatterWords = () =>
    scatterS === null
      ? t('weekend.test.noScatter')
      : t(withinScatter ? 'weekend.test.withinScatter' : 'weekend.test.beyondScatter', {
          scatter: seconds(scatterS, 2),
        });
  const result = inOneLine(
    slowerS !== null && lapWords(slowerS),
    hotterC
      ? t(hotterC > 0 ? 'weekend.test.hotter' : 'weekend.test.cooler', { by: degreesText(hotterC, format) })
      : null,
  );
  const changes = alsoChanged.map((what) => t(`weekend.test.changed.${what}`)).join(', ');
  return {
    result: result || t('weekend.test.noFigures'),
    scatter: slowerS === null || (changes && !withinScatter) ? '' : scatterWords(),
    also: changes && t('weekend.test.alsoChanged', { changes }),
  };
}
