import type { EngineFacts } from '../facts/paddock';
import type { RunBrief } from '../facts/runBrief';
import { mixtureIn } from '../mixture/richness';
import { fuelNamed } from '../records/fuel';
import { isSameType } from '../records/pick';
import type { Verdict } from '../records/run';
import type { Law } from '../records/tune';
import { type Doubt, doubtsAbout } from './doubts';
import { type Estimate, estimateMixture } from './estimate';
import { gravestMark, type Mark } from './leanMarks';

/** What an engine's runs have shown. */
export type Lessons = {
  estimate: Estimate | null;
  /** The latest dry run with a verdict and real air. */
  lastDryRun: { run: RunBrief; mixture: number } | null;
  /** The richest mixture that ran lean and has not been cleared. */
  leanMark: Mark | null;
  /** The largest jet that ran lean in unknown air and has not been cleared. */
  leanWithoutAir: Mark | null;
  /** By run id: runs whose figures look lean, until the user has said whether they were. */
  doubts: ReadonlyMap<string, Doubt>;
};

type Lesson = { run: RunBrief; verdict: Verdict; mixture: number };

const richer = <Item extends { mixture: number }>(a: Item | null = null, b: Item | null = null) =>
  a && b && b.mixture > a.mixture ? b : a;

function learnFrom({ type, engine, fuels, runs: all }: EngineFacts, law: Law): Lessons {
  const runs = all.filter((run) => isSameType(run, type));
  const doubts = doubtsAbout(runs, engine?.exhaustLimitC ?? null);
  const lessons: Lesson[] = [];
  const lean: Mark[] = [];
  for (const run of runs) {
    const { verdict } = run;
    const airDensity = run.airDensity ?? run.oldAirDensity;
    if (!verdict || !airDensity) continue;
    const { fuelDensity, oilPercent, ethanolPercent } = fuelNamed(run.fuelId, fuels);
    const mixture = mixtureIn({ airDensity, fuelDensity, oilPercent, ethanolPercent }, run.mainJet, law);
    // Old air is too rough to learn from, but a mark can only err rich.
    if (verdict === 'lean') lean.push({ run, level: mixture });
    if (run.airDensity !== null) lessons.push({ run, verdict, mixture });
  }
  // Rain changes what feels right, so a wet run can show only that a mixture is lean.
  const dry = lessons.filter(({ run }) => !run.wet);
  const sure = dry.filter(({ run }) => !doubts.has(run.id));
  const good = sure.filter(({ verdict }) => verdict !== 'lean');
  const byJet = (run: RunBrief): Mark => ({ run, level: run.mainJet });
  const doubted = sure.length < dry.length ? dry : [];
  return {
    // A run in doubt counts only where that is the richer guess.
    estimate: richer(estimateMixture(sure), estimateMixture(doubted)),
    lastDryRun: richer(sure.at(-1), doubted.at(-1)),
    leanMark: gravestMark(lean, good, ({ mixture }) => mixture),
    leanWithoutAir: gravestMark(
      runs.filter(({ verdict, airDensity }) => verdict === 'lean' && airDensity === null).map(byJet),
      good,
      ({ run }) => run.mainJet,
    ),
    doubts,
  };
}

const learned = new WeakMap<EngineFacts['runs'], { given: string; lessons: Lessons }>();

/** Kept for as long as the runs are, since fitting a jet or striking one out changes nothing that they show. */
export function lessonsOf(facts: EngineFacts, law: Law): Lessons {
  const given = JSON.stringify([facts.type, facts.engine?.exhaustLimitC, facts.fuels, law]);
  const known = learned.get(facts.runs);
  if (known?.given === given) return known.lessons;
  const lessons = learnFrom(facts, law);
  learned.set(facts.runs, { given, lessons });
  return lessons;
}
