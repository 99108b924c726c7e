import type { EngineFacts } from '../facts/paddock';
import type { RunBrief } from '../facts/runBrief';
import { mixtureIn } from '../mixture/richness';
import { fuelNamed } from '../records/fuel';
import { isSameType } from '../records/pick';
import type { Law } from '../records/tune';
import { type Doubt, doubtsAbout } from './doubts';
import { type Estimate, estimateMixture, RUNS_COUNTED } from './estimate';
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

const richer = <Item extends { mixture: number }>(a: Item | null = null, b: Item | null = null) =>
  a && b && b.mixture > a.mixture ? b : a;

function learnFrom({ type, engine, fuels, runs: all }: EngineFacts, law: Law): Lessons {
  const runs = all.filter((run) => isSameType(run, type));
  const doubts = doubtsAbout(runs, engine?.exhaustLimitC ?? null);
  function mixtureOf(run: RunBrief): number {
    const { fuelDensity, oilPercent, ethanolPercent } = fuelNamed(run.fuelId, fuels);
    const airDensity = run.airDensity ?? run.oldAirDensity ?? Number.NaN;
    return mixtureIn({ airDensity, fuelDensity, oilPercent, ethanolPercent }, run.mainJet, law);
  }
  const lessonsIn = (some: RunBrief[]) =>
    some
      .slice(-RUNS_COUNTED)
      .flatMap((run) => (run.verdict ? { run, verdict: run.verdict, mixture: mixtureOf(run) } : []));

  // Rain changes what feels right, so a wet run can show only that a mixture is lean.
  const dry = runs.filter(({ verdict, airDensity, wet }) => verdict && airDensity && !wet);
  const sure = doubts.size > 0 ? dry.filter(({ id }) => !doubts.has(id)) : dry;
  const good = sure.filter(({ verdict }) => verdict !== 'lean');
  const lean = runs.filter(({ verdict }) => verdict === 'lean');
  const markAmong = (marked: RunBrief[], levelOf: (run: RunBrief) => number) =>
    gravestMark(
      marked.map((run) => ({ run, level: levelOf(run) })),
      good,
      levelOf,
    );
  const [lessons, withDoubted] = [lessonsIn(sure), lessonsIn(sure.length < dry.length ? dry : [])];
  return {
    // A run in doubt counts only where that is the richer guess.
    estimate: richer(estimateMixture(lessons), estimateMixture(withDoubted)),
    lastDryRun: richer(lessons.at(-1), withDoubted.at(-1)),
    // Old air is too rough to learn from, but a mark can only err rich.
    leanMark: markAmong(
      lean.filter((run) => run.airDensity ?? run.oldAirDensity),
      mixtureOf,
    ),
    leanWithoutAir: markAmong(
      lean.filter(({ airDensity }) => airDensity === null),
      ({ mainJet }) => mainJet,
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
