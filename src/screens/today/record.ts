import type { TFunction } from 'i18next';
import type { Verdict } from '../../core/records/run';
import type { Jetting } from '../../core/records/tune';
import { recordFitted } from '../../state/fittings/fittings';
import { runConditions } from '../../state/here/runConditions';
import { logRuns } from '../../state/runs/runs';
import type { NamedEntry } from './useEntries';

// Each of these takes entries as they were drawn, so what is recorded is what was on screen.

function except(done: string, leftOut: readonly NamedEntry[], t: TFunction): string {
  return leftOut.length === 0
    ? done
    : t('today.except', { done, names: leftOut.map(({ name }) => name).join(', ') });
}

export function fit({ facts, name }: NamedEntry, parts: Jetting, t: TFunction) {
  const { weather } = runConditions();
  return recordFitted([{ facts, name, parts, weather }], {
    text: t('today.jetNoted', { name, jet: parts.mainJet }),
  });
}

/** All fitted leaves out a jet that the box lacks, and a baseline's, whose own button names the carburetor. */
const needsItsOwnTap = ({ answer, short }: NamedEntry) => short || !answer?.toRun || answer.confirmCarburetor;

export const canFitAll = (entries: readonly NamedEntry[]) =>
  entries.some((entry) => entry.toFit && !needsItsOwnTap(entry));

export function fitAll(entries: readonly NamedEntry[], t: TFunction) {
  const { weather } = runConditions();
  const fits = entries
    .filter((entry) => !needsItsOwnTap(entry))
    .flatMap(({ facts, name, toFit }) => (toFit ? { facts, name, parts: toFit, weather } : []));
  return recordFitted(fits, { text: except(t('today.fittedNoted'), entries.filter(needsItsOwnTap), t) });
}

function log(entries: readonly NamedEntry[], verdict: Verdict | null, done: string, t: TFunction) {
  const details = { ...runConditions(), verdict };
  const runs = entries.flatMap(({ facts, name, ranOn }) =>
    ranOn ? { facts, name, parts: ranOn, details } : [],
  );
  return logRuns(runs, { text: details.weather ? done : t('today.withoutAir', { done }) });
}

export async function logVerdict(entry: NamedEntry, verdict: Verdict, t: TFunction) {
  if (!entry.ranOn) return false;
  const words = { name: entry.name, verdict: t(`terms.verdict.${verdict}`), jet: entry.ranOn.mainJet };
  return log([entry], verdict, t('today.logged', words), t);
}

export function logOuting(entries: readonly NamedEntry[], t: TFunction) {
  const leftOut = entries.filter(({ ranOn }) => !ranOn);
  return log(entries, null, except(t('today.outingLogged'), leftOut, t), t);
}
