import { conditionsOf, mixtureIn } from '../mixture/richness';
import type { Law, PresetId } from '../records/tune';
import { upgradeTune } from './records';
import type { Engine1, Kart1, Run1, Settings1, Tune1 } from './schemas';

/* How release 0.1 reckoned. Its stored targets mean nothing without these numbers, so they never change. */

const ROTAX_JETS: { [Preset in PresetId]?: [evo: number, nonEvo: number] } = {
  'rotax-senior': [130, 170],
  'rotax-junior': [130, 170],
  'rotax-mini': [118, 168],
  'rotax-micro': [115, 165],
  'rotax-dd2': [138, 180],
  'rotax-supermax': [138, 180],
};
const APRILIA_JET = 165;
/** Dry air at 15 °C and 1013.25 hPa, in kg/m³. */
const STANDARD_AIR = 1.2250122659906946;

export function baselineOf({ engineId, evo }: Engine1) {
  const rotax = ROTAX_JETS[engineId];
  const mainJet = rotax?.[evo ? 0 : 1] ?? APRILIA_JET;
  return { mainJet, airDensity: STANDARD_AIR, fuelDensity: 0.75, oilPercent: rotax ? 2 : 0 };
}

export function baselineMixture(engine: Engine1, law: Law): number {
  const baseline = baselineOf(engine);
  return mixtureIn(baseline, baseline.mainJet, law);
}

export const mixtureOf1 = (tune: Tune1, law: Law) =>
  mixtureIn(conditionsOf(upgradeTune(tune)), tune.mainJet, law);

/** An index meant something only under its own law. Its last run's air carried it to the other. */
export const targetMixture = ({ richness, lastRun, law: then }: NonNullable<Kart1['target']>, law: Law) =>
  (mixtureOf1(lastRun, law) * richness * baselineMixture(lastRun, then)) / mixtureOf1(lastRun, then);

/** A target was approached in steps: the jet to fit was always above this. `dryRuns` is newest first. */
export const stepLimit = ({ target }: Kart1, [last]: readonly Run1[], law: Law) =>
  target && last ? mixtureOf1(last.tune, law) * 0.965 : 0;

/** How much richer than a limit the ideal must be for its nearest jet to lie above it: half the box's widest gap. */
export function roundingUp({ parts }: Settings1): number {
  const struck = new Set(
    parts.flatMap(({ kind, available, value }) => (kind === 'mainJet' && !available ? Number(value) : [])),
  );
  const widestGap = [...struck].some((jet) => struck.has(jet + 1)) ? 3 : struck.size > 0 ? 2 : 1;
  // At a 100, half a size is 1% of mixture. No jet is chosen that is over 3% lean, however wide the gap.
  return 1 / (1 - widestGap / 100);
}

/** The jet to fit was above this too. `dryRuns` is newest first. */
export function leanMarkOf(dryRuns: readonly Run1[], law: Law): number {
  let mark = 0;
  let cleared = Number.POSITIVE_INFINITY;
  for (const { tune, verdict } of dryRuns.filter((run, place) => place < 30 || run.verdict === 'lean')) {
    const mixture = mixtureOf1(tune, law);
    if (verdict !== 'lean') cleared = Math.min(cleared, verdict === 'rich' ? mixture * 0.96 : mixture);
    else if (mixture < cleared) mark = Math.max(mark, mixture * 1.003);
  }
  return mark;
}
