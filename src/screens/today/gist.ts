import type { Answer, PartChange } from '../../core/answer/answer';
import { alarmOf } from '../../core/answer/judge';
import { verdictGiven } from '../../core/here/entry';
import type { NamedEntry } from './entries';

const TRIMS = ['clip', 'airScrewTurns'] as const;

const isOtherPart = ({ part }: PartChange) => part !== 'mainJet';

/** The weightiest reason to open the card. */
function noteOf({ restsOnSample, toRun, standing, basis }: Answer, isKart: boolean) {
  if (restsOnSample) return 'sample';
  if (toRun?.replacements.some(({ missing }) => missing)) return 'missingPart';
  if (standing.changedSinceProof.length > 0) return 'changed';
  // Where the answer comes from gives up its line to the parts that have to change.
  if (toRun?.changes.some(isOtherPart)) return null;
  if (basis.kind === 'baseline') return 'baseline';
  return isKart && basis.kind === 'reference' ? 'reference' : null;
}

/** All that a row shows beside its plate. It is small and plain, so that a row whose gist is the same is not drawn again. */
export function gistOf(entry: NamedEntry, now: string) {
  const { id, name, facts, answer, fitted, toFit, ranOn, lacks, doubted } = entry;
  return {
    id,
    name,
    answered: answer !== null,
    leave: answer?.leave ?? false,
    fittedJet: fitted?.mainJet ?? null,
    jetToGet: answer?.leave ? null : (answer?.mainJet.jetToGet ?? null),
    lacks,
    changes: answer?.toRun?.changes.filter(isOtherPart) ?? [],
    /** Where what is in it is unknown, Fitted records these too. */
    settings: !fitted && toFit ? TRIMS.map((part) => ({ part, to: toFit[part] })) : [],
    warning: alarmOf(answer?.toRun),
    warningIfLeft: answer?.toRun && !toFit ? null : alarmOf(answer?.ifLeft),
    note: answer && noteOf(answer, facts.kart !== null),
    doubted,
    verdict: verdictGiven(entry, now),
    canFit: toFit !== null,
    canJudge: ranOn !== null,
    /** The carburetor that Fitted has to name. */
    evo: answer?.confirmCarburetor ? facts.type.evo : null,
  } as const;
}
export type Gist = ReturnType<typeof gistOf>;
