import type { TFunction } from 'i18next';
import type { Answer } from '../../core/answer/answer';
import { carburetorName } from '../tune/names';

/** What must be known before any jet of a chart or a plan is fitted, whatever the air. */
export function cautionsOf(answer: Answer, t: TFunction): string[] {
  const { restsOnSample, confirmCarburetor, presetStatus, basis, standing, toRun } = answer;
  const pieces = standing.changedSinceProof.map((piece) => t(`advice.piece.${piece}`)).join(', ');
  const parts = toRun?.replacements.map(({ part, to }) => `${t(`terms.field.${part}`)} ${to}`).join(', ');
  return [
    restsOnSample && t('advice.restsOnSample'),
    confirmCarburetor && t('today.whichCarburetor', { carburetor: carburetorName(basis.tune.evo, t) }),
    presetStatus && t('advice.startingPoint'),
    pieces && t('advice.changedSinceProof', { pieces }),
    parts && t('chart.swapped', { parts }),
  ].flatMap((text) => text || []);
}
