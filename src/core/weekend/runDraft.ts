import * as v from 'valibot';
import { type AirDraft, blankAirDraft, givenEntries, hasNoReading } from '../airDraft/draft';
import { airDraftFrom } from '../airDraft/fromReading';
import { type ResolvedAir, resolveAir } from '../airDraft/resolve';
import { isPossibleLap } from '../lap';
import type { Model } from '../model';
import { type Run, RunSchema } from '../records/run';
import type { Track } from '../records/track';
import { writeLocal } from '../text/dates';
import { type FuelDraft, type JettingDraft, resolveFuel, resolveJetting } from '../tuneDraft';
import { aged } from '../weather/age';
import { localMsOf, type When } from './localTime';

export const FIGURES = ['lapTimeS', 'maxSpeedKmh', 'peakRpm', 'exhaustTempC', 'waterTempC'] as const;
export type Figure = (typeof FIGURES)[number];

export const isUsableFigure = (figure: Figure, value: number | null, track: Track | null) =>
  v.is(RunSchema.entries[figure], value) &&
  (figure !== 'lapTimeS' || value === null || isPossibleLap(value, track?.lengthM ?? null));

const RunValuesSchema = v.omit(RunSchema, ['id', 'entered']);

/** A run, saved or not. */
export type RunValues = Omit<Run, 'id' | 'entered'>;

export type RunDraft = Omit<RunValues, keyof JettingDraft | keyof FuelDraft> &
  JettingDraft &
  FuelDraft & { when: string; air: AirDraft };

export const noAirDraft = (at: string) => blankAirDraft({ observedAt: at, assumes: true });

export const runDraftOf = (run: RunValues): RunDraft => ({
  ...run,
  when: writeLocal(localMsOf(run)),
  air: run.weather ? airDraftFrom(run.weather, run.trackId) : noAirDraft(run.at),
});

/** Null for a form with no air. A station or a meter gives the air of its own hour, which may not be the run's. */
export function resolveRunAir(air: AirDraft, track: Track | null, at: string): ResolvedAir | null {
  if (hasNoReading(air)) return null;
  const resolved = resolveAir(air, track);
  if (!resolved.ok) return resolved;
  const caveats = givenEntries(air)
    .filter((entry) => entry.origin !== 'typed' && entry.at !== air.recorded?.observedAt)
    .reduce(
      (caveats, entry) => aged({ caveats, observedAt: entry.at }, at).caveats,
      resolved.weather.caveats,
    );
  return { ok: true, weather: { ...resolved.weather, caveats } };
}

/** The run that a form describes. Null while any of it is missing or out of range. */
export function resolveRun(draft: RunDraft, when: When, track: Track | null, model: Model): RunValues | null {
  const air = resolveRunAir(draft.air, track, when.at);
  const [jetting, fuel] = [resolveJetting(draft, model), resolveFuel(draft)];
  if (!jetting || !fuel || air?.ok === false || !isUsableFigure('lapTimeS', draft.lapTimeS, track))
    return null;
  const { at, utcOffsetMin } = when;
  const run = v.safeParse(RunValuesSchema, {
    ...draft,
    ...jetting,
    at,
    utcOffsetMin,
    weather: air?.weather ?? null,
  });
  return run.success ? { ...fuel, ...run.output } : null;
}
