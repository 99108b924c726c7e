import { airDensityOf } from '../air/density';
import { isRealAir, isSample } from '../records/reading';
import type { StoredRun } from '../records/run';
import { DAY_MS } from '../time';

/** What answers and lists need of a run, packed small enough to read every run at start-up. */
export function packBrief(run: StoredRun) {
  const { weather } = run;
  return [
    run.id,
    Date.parse(run.at),
    run.utcOffsetMin,
    run.entered,
    run.kartId,
    run.trackId,
    run.presetId,
    run.evo,
    run.restrictor,
    run.fuelId,
    run.mainJet,
    weather && isRealAir(weather) ? airDensityOf(weather) : null,
    run.verdict,
    run.notLean,
    run.wet,
    run.exhaustTempC,
    run.durationS,
    weather && !isRealAir(weather) && !isSample(weather) ? airDensityOf(weather) : null,
  ] as const;
}
export type PackedBrief = ReturnType<typeof packBrief>;

export const unpackBrief = (packed: PackedBrief) => ({
  id: packed[0],
  atMs: packed[1],
  /** The local date, in days since 1970. */
  day: Math.floor((packed[1] + packed[2] * 60_000) / DAY_MS),
  entered: packed[3],
  kartId: packed[4],
  trackId: packed[5],
  presetId: packed[6],
  evo: packed[7],
  restrictor: packed[8],
  fuelId: packed[9],
  mainJet: packed[10],
  /** Null for a run without real air. */
  airDensity: packed[11],
  verdict: packed[12],
  notLean: packed[13],
  wet: packed[14],
  exhaustTempC: packed[15],
  durationS: packed[16],
  /** Of a reading that was already old. */
  oldAirDensity: packed[17],
});
export type RunBrief = ReturnType<typeof unpackBrief>;

export const briefOf = (run: StoredRun): RunBrief => unpackBrief(packBrief(run));

export const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Oldest first, and the same on every device. */
export const inRunOrder = (a: RunBrief, b: RunBrief) =>
  a.atMs - b.atMs || compareText(a.entered, b.entered) || compareText(a.id, b.id);
