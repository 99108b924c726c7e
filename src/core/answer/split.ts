import { moistAirDensity } from '../air/density';
import { localPressureOf } from '../air/pressure';
import { type Conditions, conditionsOf, idealMainJet } from '../mixture/richness';
import type { Reading } from '../records/reading';
import type { Law, Tune } from '../records/tune';

/** `air` stands for the first three when either reading is a bare density. */
export type Cause = 'temperature' | 'pressure' | 'humidity' | 'air' | 'fuel' | 'oil' | 'ethanol' | 'wet';

/** In jet numbers. The shares sum to `total`, and `fromJet` plus `total` is the ideal jet. */
export type Split = { fromJet: number; total: number; shares: { cause: Cause; jets: number }[] };

function airSteps(from: Reading, to: Reading, airDensity: number): [Cause, Partial<Conditions>][] {
  if (from.kind !== 'measured' || to.kind !== 'measured') return [['air', { airDensity }]];
  const densityAt = (pressureHpa: number) => moistAirDensity(to.temperatureC, from.humidityPct, pressureHpa);
  return [
    ['temperature', { airDensity: densityAt(localPressureOf(from)) }],
    ['pressure', { airDensity: densityAt(localPressureOf(to)) }],
    ['humidity', { airDensity }],
  ];
}

/** Changes one input at a time, so an input that stayed the same gets a share of exactly zero. */
export function splitChange(from: Tune, today: Tune, law: Law, wetJets = 0): Split {
  const start = { ...conditionsOf(from), mainJet: from.mainJet };
  const { airDensity, fuelDensity, oilPercent, ethanolPercent } = conditionsOf(today);
  const steps = airSteps(from.weather, today.weather, airDensity);
  steps.push(['fuel', { fuelDensity }], ['oil', { oilPercent }]);
  if (ethanolPercent || from.ethanolPercent) steps.push(['ethanol', { ethanolPercent }]);

  let conditions: Conditions = start;
  let jet = from.mainJet;
  const shares = steps.map(([cause, change]) => {
    const before = jet;
    conditions = { ...conditions, ...change };
    jet = idealMainJet(start, conditions, law);
    return { cause, jets: jet - before };
  });
  if (wetJets > 0) shares.push({ cause: 'wet', jets: wetJets });
  return { fromJet: from.mainJet, total: jet + wetJets - from.mainJet, shares };
}
