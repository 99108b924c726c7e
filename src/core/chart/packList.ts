import { answerJet } from '../answer/answer';
import { percentOf } from '../mixture/richness';
import type { Model } from '../model';
import type { MeasuredRequest } from './jetChart';

/** Finer than any jet's span of temperature, which is over 1 °C even for the largest under `classic`. */
const STEP_C = 0.5;

/** A jet further than this from the ideal mixture leaves a gap that is worth filling. */
const CLOSE_ENOUGH_PCT = 3;

/** Both smallest first. `missing` are sizes to get, as nothing at hand is close over part of the range. */
export type PackList = { pack: number[]; missing: number[] };

/** The main jets that a range of temperature calls for, at today's pressure and humidity. */
export function packList(request: MeasuredRequest, range: readonly [number, number], model: Model): PackList {
  const [coldest, hottest] = [Math.min(...range), Math.max(...range)];
  const pack = new Set<number>();
  const missing = new Set<number>();
  for (let step = 0; step <= Math.ceil((hottest - coldest) / STEP_C); step += 1) {
    const temperatureC = Math.max(coldest, hottest - step * STEP_C);
    const choice = answerJet(
      request.facts,
      { ...request, weather: { ...request.weather, temperatureC } },
      model,
    );
    const { chosen, ideal, jetToGet, heldRicher } = choice.mainJet;
    if (chosen) pack.add(chosen.jet);
    const isClose = (jet: number) => Math.abs(percentOf((jet / ideal) ** 2)) <= CLOSE_ENOUGH_PCT;
    const served = chosen !== null && jetToGet === null && (heldRicher || isClose(chosen.jet));
    if (!served && ![...missing].some(isClose)) missing.add(jetToGet ?? Math.round(ideal));
  }
  return { pack: [...pack], missing: [...missing] };
}
