import { answerJet, type Question } from '../answer/answer';
import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
import { RANGES } from '../records/ranges';
import type { Reading } from '../records/reading';

/** Halvings of the range: enough to place a change-over within 0.001 °C. */
const HALVINGS = 17;

export type Edge = {
  /** The last value at which the jet is still the one to go out with. */
  value: number;
  /** The jet beyond it. Null when none at hand is safe there, or when the range of readings ends first. */
  nextJet: number | null;
};

export type ChangeOver = {
  jet: number;
  /** Temperature at today's pressure and humidity or, for a bare density, the density itself. */
  along: 'temperatureC' | 'airDensity';
  from: Edge;
  to: Edge;
};

/** How far the air can move before today's main jet gives way to another. Null when none is safe today. */
export function changeOver(facts: EngineFacts, question: Question, model: Model): ChangeOver | null {
  const { weather } = question;
  const along = weather.kind === 'measured' ? 'temperatureC' : 'airDensity';
  const today = weather.kind === 'measured' ? weather.temperatureC : weather.airDensity;
  const jetAt = (value: number) => {
    const moved: Reading = { ...weather, [along]: value };
    return answerJet(facts, { ...question, weather: moved }, model).jet;
  };
  const jet = jetAt(today);
  if (jet === null) return null;

  // Denser air never gets a smaller jet, so the jet changes only once on the way to each limit.
  const edgeToward = (limit: number): Edge => {
    if (jetAt(limit) === jet) return { value: limit, nextJet: null };
    let [inside, outside] = [today, limit];
    for (let step = 0; step < HALVINGS; step += 1) {
      const middle = (inside + outside) / 2;
      if (jetAt(middle) === jet) inside = middle;
      else outside = middle;
    }
    return { value: inside, nextJet: jetAt(outside) };
  };
  return { jet, along, from: edgeToward(RANGES[along].min), to: edgeToward(RANGES[along].max) };
}
