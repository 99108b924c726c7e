import { airDensityOf } from '../air/density';
import { mixtureOnOffer } from '../answer/acceptance';
import { standingOf } from '../answer/standing';
import type { EngineFacts } from '../facts/paddock';
import { jetFor, mixtureIn, mixtureOf } from '../mixture/richness';
import type { Model } from '../model';
import { fuelNamed } from '../records/fuel';
import { isSameType } from '../records/pick';
import type { Reading } from '../records/reading';

/** More marks would overlap on a phone. */
export const RUNS_PLOTTED = 16;

/**
 * What an engine's runs have shown, with each mixture as the jet that gives it on the fuel in the tank: in this
 * air or, with none, in the last run's. Null before the first run that has a verdict and real air.
 */
export function lessonsInJets(facts: EngineFacts, weather: Reading | null, model: Model) {
  const { law } = model;
  const judged = facts.runs.filter(
    (run) => run.verdict && run.airDensity !== null && isSameType(run, facts.type),
  );
  const plotted = judged.slice(-RUNS_PLOTTED).flatMap((run) => {
    const { verdict, airDensity, fuelId } = run;
    return verdict && airDensity
      ? { run, verdict, conditions: { ...fuelNamed(fuelId, facts.fuels), airDensity } }
      : [];
  });
  const last = plotted.at(-1)?.conditions;
  if (!last) return null;
  const shownIn = { ...(facts.fuel ?? last), airDensity: weather ? airDensityOf(weather) : last.airDensity };
  const jetOf = (mixture: number) => jetFor(mixture, shownIn, law);
  const standing = standingOf(facts, model);
  const { estimate } = standing;
  const offer = mixtureOnOffer(standing, law);
  return {
    marks: plotted.map(({ run, verdict, conditions }) => ({
      run,
      verdict,
      jet: jetOf(mixtureIn(conditions, run.mainJet, law)),
    })),
    hasOlder: judged.length > plotted.length,
    estimate: estimate && {
      runs: estimate.runs,
      jet: jetOf(estimate.mixture),
      low: jetOf(estimate.low),
      high: jetOf(estimate.high),
    },
    /** The ideal jet as things stand, and as accepting the estimate would leave it. */
    offer: offer === null ? null : { from: jetOf(mixtureOf(standing.basis.tune, law)), to: jetOf(offer) },
  };
}

export type LessonsInJets = NonNullable<ReturnType<typeof lessonsInJets>>;
