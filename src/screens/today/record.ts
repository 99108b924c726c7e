import type { TFunction } from 'i18next';
import type { RunBrief } from '../../core/facts/runBrief';
import type { Reading } from '../../core/records/reading';
import type { Verdict } from '../../core/records/run';
import type { Jetting } from '../../core/records/tune';
import { recordFitted } from '../../state/fittings/fittings';
import { runConditions } from '../../state/here/runConditions';
import { judgeLoggedRun, judgeRun, logOuting } from '../../state/runs/runs';
import type { NamedEntry } from './entries';

// Each of these takes the entries whose plates were drawn, so what is recorded is what was on screen.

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
const needsItsOwnTap = ({ answer }: NamedEntry) => !answer?.toRun || answer.confirmCarburetor;

export const canFitAll = (entries: readonly NamedEntry[]) =>
  entries.some((entry) => entry.toFit && !needsItsOwnTap(entry));

export function fitAll(entries: readonly NamedEntry[], t: TFunction) {
  const { weather } = runConditions();
  const fits = entries
    .filter((entry) => !needsItsOwnTap(entry))
    .flatMap(({ facts, name, toFit }) => (toFit ? { facts, name, parts: toFit, weather } : []));
  return recordFitted(fits, { text: except(t('today.fittedNoted'), entries.filter(needsItsOwnTap), t) });
}

const noticeOf = (done: string, weather: Reading | null, t: TFunction) => ({
  text: weather ? done : t('today.withoutAir', { done }),
});

function verdictOn(jet: number, name: string, verdict: Verdict, t: TFunction) {
  const details = { ...runConditions(verdict), verdict };
  const done = t('today.logged', { name, verdict: t(`terms.verdict.${verdict}`), jet });
  return { details, notice: noticeOf(done, details.weather, t) };
}

export async function logVerdict({ facts, name, ranOn }: NamedEntry, verdict: Verdict, t: TFunction) {
  if (!ranOn) return false;
  const { details, notice } = verdictOn(ranOn.mainJet, name, verdict, t);
  return judgeRun({ facts, name, parts: ranOn, details }, notice);
}

export function logVerdictOn(
  { id, mainJet }: RunBrief,
  { name }: NamedEntry,
  verdict: Verdict,
  t: TFunction,
) {
  const { details, notice } = verdictOn(mainJet, name, verdict, t);
  return judgeLoggedRun(id, details, notice);
}

export function logForAll(entries: readonly NamedEntry[], t: TFunction) {
  const details = runConditions();
  const runs = entries.flatMap(({ facts, name, ranOn }) =>
    ranOn ? { facts, name, parts: ranOn, details } : [],
  );
  const leftOut = entries.filter(({ ranOn }) => !ranOn);
  return logOuting(runs, noticeOf(except(t('today.outingLogged'), leftOut, t), details.weather, t));
}
