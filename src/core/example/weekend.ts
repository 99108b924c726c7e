import { answer } from '../answer/answer';
import { checked, type Kind, type Records, recordsFrom, type Stamped, type Stored } from '../facts/kinds';
import { bareFacts } from '../facts/paddock';
import { stampAt } from '../facts/stamps';
import { baselineTune, type Model } from '../model';
import { NO_ENGINE_DETAILS, NO_EQUIPMENT } from '../records/engine';
import { type Here, NOWHERE } from '../records/here';
import { manualSetup } from '../records/manualSetup';
import { allFrom, type Reading } from '../records/reading';
import { localTime, NO_RUN_DETAILS } from '../records/run';
import { DEFAULT_TEAM } from '../records/team';
import type { Tune } from '../records/tune';
import { type ExampleKart, KARTS, MORNING, NOW, PRACTICE, RAIN, SESSIONS, type Session } from './script';

/** The example's text, in the user's language. */
export type ExampleWords = Record<'track' | 'morning' | 'rain' | 'note' | 'slicks' | 'wets', string> & {
  practice(kart: string): string;
};

const MAKER = 'example';
export const isOfExample = ({ stamps }: Stamped) => stamps.made.endsWith(MAKER);

const PLACE = { altitudeM: 110, pressureKind: 'local' } as const;
const FUEL = { name: '', fuelDensity: 0.75, oilPercent: 2, ethanolPercent: null };

/** Seconds off the best lap, as tyres warm and traffic comes and goes. */
const LAP_GAPS_S = [0.62, 0.27, 0.11, 0.16, 0, 0.06, 0.21, 0.09, 0.14, 0.19];

function timeOf({ when }: Session, now: Date): string {
  const time = new Date(now);
  if ('minutesAgo' in when) time.setUTCMinutes(now.getUTCMinutes() - when.minutesAgo, 0, 0);
  else time.setHours(-24 * when.daysAgo, 60 * when.hour, 0, 0);
  return time.toISOString();
}

function airOf(session: Session, now: Date): Reading {
  const [temperatureC, humidityPct, pressureHpa] = session.air;
  return {
    kind: 'measured',
    temperatureC,
    humidityPct,
    pressureHpa,
    ...PLACE,
    origins: allFrom('typed'),
    stationName: null,
    stationDistanceKm: null,
    observedAt: timeOf(session, now),
    caveats: [],
  };
}

function loggerFigures({ speedKmh, rpm }: ExampleKart, { air }: Session, lapTimeS: number, pace: number) {
  const lapTimesS = LAP_GAPS_S.map((gap) => Math.round(100 * (lapTimeS + gap)) / 100);
  return {
    lapTimeS,
    lapTimesS,
    durationS: Math.round(lapTimeS * (lapTimesS.length + 2)),
    maxSpeedKmh: Math.round(10 * speedKmh * pace) / 10,
    peakRpm: 10 * Math.round((rpm * pace) / 10),
    waterTempC: Math.round(46 + air[0] / 2),
  };
}

/** A made-up race weekend that ends at `now`. `airTimes` tells its readings from any that are entered later. */
export function exampleWeekend(now: Date, words: ExampleWords, model: Model, newId: () => string) {
  const records: Records = recordsFrom(() => []);
  const stampOf = (session: Session) => stampAt(Date.parse(timeOf(session, now)), MAKER);
  function add<Each extends Kind>(kind: Each, session: Session, fact: Stored[Each]) {
    const list: Stamped[] = records[kind];
    list.push({ fact: checked(kind, fact), stamps: { made: stampOf(session) } });
    return fact;
  }

  const trackId = add('tracks', PRACTICE, { id: newId(), name: words.track, lengthM: 1200, ...PLACE }).id;
  const fuelId = add('fuels', PRACTICE, { id: newId(), ...FUEL }).id;
  for (const session of SESSIONS)
    add('readings', session, {
      id: newId(),
      trackId,
      at: timeOf(session, now),
      weather: airOf(session, now),
    });

  for (const [place, kart] of KARTS.entries()) {
    const [engineId, kartId] = [newId(), newId()];
    const createdAt = new Date(Date.parse(timeOf(PRACTICE, now)) + place).toISOString();
    add('engines', PRACTICE, { ...NO_ENGINE_DETAILS, ...kart.type, id: engineId, createdAt });
    add('karts', PRACTICE, { id: kartId, name: kart.name, engineId, fuelId, createdAt });
    const tuneIn = (session: Session, mainJet: number) => ({
      ...baselineTune(kart.type, model),
      fuelId,
      mainJet,
      weather: airOf(session, now),
    });

    let fitted: Stored['fittings'] | undefined;
    const usualLapS = PRACTICE.results[place]?.[2] ?? null;
    for (const session of SESSIONS) {
      const result = session.results[place];
      if (!result) continue;
      const [mainJet, verdict, lapTimeS, exhaustTempC] = result;
      const ran = { ...tuneIn(session, mainJet), ...localTime(timeOf(session, now)), engineId };
      if (fitted?.mainJet !== mainJet)
        fitted = add('fittings', session, { ...ran, id: newId(), replaces: fitted ? [fitted.id] : [] });
      add('runs', session, {
        ...NO_RUN_DETAILS,
        ...ran,
        ...loggerFigures(kart, session, lapTimeS, Math.sqrt((usualLapS ?? lapTimeS) / lapTimeS)),
        id: newId(),
        kartId,
        trackId,
        entered: stampOf(session),
        verdict,
        exhaustTempC,
        outing: session.outing ?? null,
        wet: session.wet ?? false,
        gearing: kart.gearing,
        tyres: session.wet ? words.wets : words.slicks,
      });
    }

    const addSetup = (name: string, session: Session, tune: Tune, more?: Partial<Stored['setups']>) =>
      add('setups', session, {
        ...manualSetup(newId(), timeOf(session, now)),
        ...tune,
        ...{ name, fuelId, trackId, kartId, lapTimeS: null, maxSpeedKmh: null },
        ...more,
      }).id;

    const proven = tuneIn(PRACTICE, kart.jet);
    const figures = { lapTimeS: usualLapS, maxSpeedKmh: kart.speedKmh };
    const proof = {
      ...proven,
      setupId: addSetup(words.practice(kart.name), PRACTICE, proven, figures),
      equipment: NO_EQUIPMENT,
      at: timeOf(PRACTICE, now),
      entered: stampOf(PRACTICE),
    };
    add('proofs', PRACTICE, { ...proof, id: newId(), kind: 'knownGood', engineId });
    if (kart !== KARTS.at(-1)) continue;

    const reference = { ...proof, id: newId(), kind: 'reference', engineId: null } as const;
    add('proofs', PRACTICE, reference);
    add('team', PRACTICE, { ...DEFAULT_TEAM, referenceProofId: reference.id, wetJets: 2 });
    const facts = bareFacts(kart.type, { ...reference, name: words.practice(kart.name) });
    const { advice } = answer(facts, { weather: airOf(MORNING, now) }, model);
    if (advice) addSetup(words.morning, MORNING, advice.tune, { advised: advice.advised });
    const setupId = addSetup(words.rain, RAIN, tuneIn(RAIN, kart.jet + 4));
    add('notes', RAIN, { id: newId(), setupId, text: words.note, createdAt: timeOf(RAIN, now) });
  }

  const here: Here = { ...NOWHERE, trackId, confirmedAt: now.toISOString(), weather: airOf(NOW, now) };
  return { records, here, airTimes: SESSIONS.map((session) => timeOf(session, now)) };
}
