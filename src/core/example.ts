import { recommend } from './answer/answer';
import type { Model } from './model';
import { adaptSource, chooseSource, confirmedOrigin, type Source } from './recommend/source';
import { exampleId } from './records/exampleId';
import { NO_RUN_DETAILS, type Run, type Verdict } from './records/kart';
import { tuneOf } from './records/pick';
import type { Reading } from './records/reading';
import type { Setup } from './records/setup';
import type { EngineType, Tune } from './records/tune';

/** The example's text, in the user's language. */
export type ExampleWords = Record<'track' | 'morning' | 'rain' | 'note', string> & {
  practice(kart: string): string;
};

const SENIOR = { name: 'Senior 21', presetId: 'rotax-senior', evo: true, restrictor: null } as const;
const KARTS: (EngineType & { name: string })[] = [
  { name: 'Mini 7', presetId: 'rotax-mini', evo: true, restrictor: 'exhaust22' },
  { name: 'Junior 14', presetId: 'rotax-junior', evo: true, restrictor: null },
  SENIOR,
];

export const EXAMPLE_KART_NAMES = KARTS.map(({ name }) => name);

/** Hours ago, °C, % and hPa. */
type Session = readonly [number, number, number, number];
const PRACTICE: Session = [48, 19, 55, 1004];
const MORNING: Session = [28, 6, 80, 1012];
const RAIN: Session = [22, 13, 98, 997];
const NOW: Session = [0, 27, 45, 1001];

/** The Senior's runs: the jet against its known-good one, the verdict and the best lap in seconds. */
const RUNS: [Session, number, Verdict, number][] = [
  [PRACTICE, 0, 'rich', 51.84],
  [[46, 21, 50, 1004], -2, 'right', 51.42],
  [MORNING, -2, 'lean', 51.66],
  [[26, 11, 70, 1011], 0, 'right', 51.18],
  [RAIN, 4, 'rich', 63.05],
];

const PLACE = { altitudeM: 110, pressureKind: 'local' } as const;
const TRACK_ID = exampleId('track');

/**
 * A made-up race weekend that ends at `now`. Its air is marked as sample data, so whatever is worked out from
 * it says so, and its known-good jets are the baselines', which err on the rich side.
 */
export function exampleWeekend(now: Date, words: ExampleWords, model: Model) {
  const timeOf = ([hoursAgo]: Session) => new Date(now.getTime() - hoursAgo * 3_600_000).toISOString();

  function airOf(session: Session): Reading {
    const [, temperatureC, humidityPct, pressureHpa] = session;
    return {
      kind: 'measured',
      temperatureC,
      humidityPct,
      pressureHpa,
      ...PLACE,
      source: 'manual',
      stationName: null,
      stationDistanceKm: null,
      observedAt: timeOf(session),
      caveats: ['sample'],
    };
  }

  /** With no safe jet in the user's box, the source's own parts still make an example. */
  function advised(source: Source, session: Session) {
    const { fuelDensity, oilPercent } = source.tune;
    const { advice, ifLeft } = recommend({ source, fuelDensity, oilPercent, weather: airOf(session) }, model);
    return advice ?? { tune: ifLeft.tune, origin: null };
  }

  const setupOf = (key: string, name: string, tune: Tune, session: Session): Setup => ({
    ...tuneOf(tune),
    id: exampleId(`setup-${key}`),
    name,
    trackId: TRACK_ID,
    kartId: exampleId(tune.presetId),
    lapTimeS: null,
    maxSpeedKmh: null,
    isReference: false,
    hidden: false,
    source: 'manual',
    origin: null,
    parentId: null,
    createdAt: timeOf(session),
    updatedAt: timeOf(session),
  });

  function knownGoodOf(kart: (typeof KARTS)[number]): Setup {
    const { tune } = advised(chooseSource(kart, { reference: null }, model), PRACTICE);
    const setup = setupOf(kart.presetId, words.practice(kart.name), tune, PRACTICE);
    return { ...setup, origin: confirmedOrigin(setup, model.law) };
  }

  const reference = { ...knownGoodOf(SENIOR), isReference: true, lapTimeS: 51.84, maxSpeedKmh: 118 };
  const cold = advised(adaptSource(reference, { reference }), MORNING);
  const wet = { ...reference, mainJet: reference.mainJet + 4, weather: airOf(RAIN) };
  const rain = setupOf('rain', words.rain, wet, RAIN);
  const setups: Setup[] = [
    ...KARTS.map((kart) => (kart === SENIOR ? reference : knownGoodOf(kart))),
    { ...setupOf('morning', words.morning, cold.tune, MORNING), source: 'recommended', origin: cold.origin },
    rain,
  ];

  return {
    tracks: [{ id: TRACK_ID, name: words.track, lengthM: 1200, ...PLACE, lastWeather: airOf(NOW) }],
    karts: KARTS.map((kart) => ({
      ...kart,
      id: exampleId(kart.presetId),
      knownGoodSetupId: exampleId(`setup-${kart.presetId}`),
      fitted: null,
      target: null,
      createdAt: timeOf(PRACTICE),
    })),
    setups,
    notes: [{ id: exampleId('note'), setupId: rain.id, text: words.note, createdAt: timeOf(RAIN) }],
    changes: [],
    runs: RUNS.map(
      ([session, step, verdict, lapTimeS], index): Run => ({
        ...NO_RUN_DETAILS,
        id: exampleId(`run-${index}`),
        kartId: exampleId(SENIOR.presetId),
        trackId: TRACK_ID,
        at: timeOf(session),
        tune: { ...tuneOf(reference), mainJet: reference.mainJet + step, weather: airOf(session) },
        verdict,
        wet: session === RAIN,
        lapTimeS,
      }),
    ),
    boardAir: { weather: airOf(NOW), trackId: TRACK_ID, at: timeOf(NOW) },
  };
}
