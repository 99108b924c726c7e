import { standingOf } from '../../core/answer/standing';
import { air } from '../../core/fixtures/tunes';
import { movedTo } from '../../core/weekend/logging';
import { resolveRun, runDraftOf } from '../../core/weekend/runDraft';
import { selectRecords } from '../../db/records';
import { act } from '../actions/act';
import { write } from '../actions/write';
import { fillTank } from '../fuels/chooseFuel';
import { withAir } from '../here/air';
import { hereAt } from '../here/here';
import { runConditions } from '../here/runConditions';
import { showHere } from '../here/save';
import { services, timestamp } from '../services';
import { useStore } from '../store';
import { lastNotice, undo } from '../testing/device';
import { answersIn, startPhone, storedFacts, twoPhones } from '../testing/phones';
import { AIR, accept, drive, entrant, fit, logRuns, provenKart, SAID, TUNE } from '../testing/season';
import { addTrack } from '../tracks/tracks';
import { pastRun } from './afterwards';
import { saveCorrection } from './form';
import { judgeRun, logOuting, runOf, updateRun } from './runs';

const clock = { ms: 0 };
const instant = (time) => `2026-05-02T${time}:00.000Z`;
const at = (time) => {
  clock.ms = Date.parse(instant(time));
};
const ran = (name, details = {}, mainJet = 125) => ({
  ...entrant(name),
  parts: { ...TUNE, mainJet },
  details: { trackId: null, weather: AIR, ...details },
});
const outing = (details) => logOuting([ran('Red', details), ran('Blue', details)], SAID);
const runsOf = (name) =>
  selectRecords(services().db, 'runs', 'WHERE kartId = ? ORDER BY at', [entrant(name).facts.kart.id]);
const verdictsOf = async (name) => (await runsOf(name)).map(({ verdict }) => verdict);

beforeEach(async () => {
  at('07:00');
  await startPhone('a', clock);
  await provenKart('Red');
  await provenKart('Blue');
  at('09:00');
});

describe('an outing', () => {
  test('takes a verdict that follows it, which Undo takes off again', async () => {
    await outing();
    at('09:20');
    await judgeRun(ran('Red', { verdict: 'lean' }), SAID);
    expect([await verdictsOf('Red'), await verdictsOf('Blue')]).toEqual([['lean'], [null]]);
    expect(answersIn()).toEqual(['Fit 126', 'Leave 125']);
    await undo();
    expect(await verdictsOf('Red')).toEqual([null]);
  });

  test('does not take a verdict on another jet, or one given much later', async () => {
    await outing();
    await judgeRun(ran('Red', { verdict: 'right' }, 127), SAID);
    at('10:15');
    await judgeRun(ran('Blue', { verdict: 'right' }), SAID);
    expect([await verdictsOf('Red'), await verdictsOf('Blue')]).toEqual([
      [null, 'right'],
      [null, 'right'],
    ]);
  });

  test('gets the air and the rain that were entered before its verdict', async () => {
    await outing({ weather: null });
    await judgeRun(ran('Red', { verdict: 'rich', wet: true }), SAID);
    expect(await runsOf('Red')).toMatchObject([{ verdict: 'rich', wet: true, weather: AIR }]);
  });

  test('follows a corrected reading, but not a new and denser one', async () => {
    await outing({ weather: { ...AIR, temperatureC: 32 } });
    await judgeRun(ran('Red', { verdict: 'right' }), SAID);
    await judgeRun(
      ran('Blue', { verdict: 'right', weather: { ...AIR, observedAt: instant('09:00') } }),
      SAID,
    );
    const runs = [...(await runsOf('Red')), ...(await runsOf('Blue'))];
    expect(runs.map(({ weather }) => weather.temperatureC)).toEqual([20, 32]);
  });

  test('does not double a kart whose verdict came first, and the next one has every kart', async () => {
    await judgeRun(ran('Red', { verdict: 'right' }), SAID);
    await outing();
    expect([await verdictsOf('Red'), await verdictsOf('Blue')]).toEqual([['right'], [null]]);
    await judgeRun(ran('Blue', { verdict: 'rich' }), SAID);
    await outing();
    expect([await verdictsOf('Red'), await verdictsOf('Blue')]).toEqual([
      ['right', null],
      ['rich', null],
    ]);
  });

  test('does not double a run that a logger’s file has just made', async () => {
    await logRuns([ran('Red', { at: instant('08:35'), durationS: 600, loggerFile: 'file' })], SAID);
    await outing();
    expect([await verdictsOf('Red'), await verdictsOf('Blue')]).toEqual([[null], [null]]);
    at('09:40');
    await outing();
    expect([(await runsOf('Red')).length, (await runsOf('Blue')).length]).toEqual([2, 2]);
  });

  test('is not doubled by a second tap a minute later', async () => {
    await outing();
    at('09:01');
    await outing();
    expect([await verdictsOf('Red'), await verdictsOf('Blue')]).toEqual([[null], [null]]);
  });

  test('has a slip corrected by the next verdict, until the kart can have been out again', async () => {
    await outing();
    for (const [time, verdict, verdicts] of [
      ['09:20', 'right', ['right']],
      ['09:21', 'lean', ['lean']],
      ['09:40', 'lean', ['lean', 'lean']],
    ]) {
      at(time);
      await judgeRun(ran('Red', { verdict }), SAID);
      expect(await verdictsOf('Red')).toEqual(verdicts);
    }
  });

  test('whose figures look lean is questioned before its verdict, and after one that comes hours late', async () => {
    const peaks = () =>
      [...standingOf(entrant('Red').facts, useStore.getState().model).doubts.values()].map(
        ({ peakC }) => peakC,
      );
    for (const [hour, jet, exhaustTempC, doubted] of [
      [10, 128, 610, []],
      [13, 126, 640, []],
      [16, 124, 705, [705]],
    ]) {
      at(`${hour}:00`);
      await logOuting([ran('Red', { exhaustTempC, utcOffsetMin: 0 }, jet)], SAID);
      expect(peaks()).toEqual(doubted);
      at(`${hour + 2}:00`);
      await judgeRun(ran('Red', { verdict: 'right', utcOffsetMin: 0 }, jet), SAID);
      expect(peaks()).toEqual(doubted);
    }
    await accept('Red');
    expect(answersIn()[0]).toMatch(/Fit 12[678]/);
  });

  test('carries gearing over, and tyres from the last run in like weather', async () => {
    await drive('Red', 125, null, { gearing: '12/78', tyres: 'Slicks' });
    await updateRun(await drive('Red', 125, null, { wet: true }), { gearing: '12/82' }, SAID);
    at('10:00');
    await outing();
    expect((await runsOf('Red')).map(({ gearing, tyres }) => `${gearing} ${tyres}`)).toEqual([
      '12/78 Slicks',
      '12/82 ',
      '12/82 Slicks',
    ]);
    expect(await runsOf('Blue')).toMatchObject([{ gearing: '', tyres: '' }]);
  });
});

describe('a run that is tapped before the air is entered', () => {
  const SEA = { track: null, altitudeM: 0 };
  const type = (temperatureC, place = SEA) =>
    showHere(withAir(hereAt(place, timestamp()), { ...AIR, temperatureC, observedAt: timestamp() }), null);
  const tap = (verdict) => judgeRun(ran('Red', { ...runConditions(verdict), verdict }), SAID);
  async function temperatures() {
    await write(async () => {});
    return (await runsOf('Red')).map(({ weather }) => weather?.temperatureC);
  }

  test('keeps a jet that ran lean barred once the temperature is corrected, and can still be undone', async () => {
    await type(2);
    await tap('lean');
    await type(20);
    expect([await temperatures(), answersIn()[0]]).toEqual([[20], 'Fit 126']);
    await undo();
    expect(await temperatures()).toEqual([]);
  });

  test('never gets denser air, and gives back what was only being tried', async () => {
    await type(20);
    await tap('right');
    await type(35);
    await type(5);
    expect(await temperatures()).toEqual([20]);
  });

  test('keeps its air after half an hour, at another place, and once corrected by hand', async () => {
    await type(20);
    await tap('lean');
    await type(30, { track: null, altitudeM: 900 });
    at('09:31');
    await type(30);
    expect(await temperatures()).toEqual([20]);
    at('11:00');
    await tap('lean');
    await updateRun((await runsOf('Red'))[1].id, { weather: { ...AIR, temperatureC: 25 } }, SAID);
    await type(40);
    expect(await temperatures()).toEqual([20, 25]);
  });

  test('gets the track and the air of the day, if it had neither', async () => {
    await addTrack({ name: 'Genk', altitudeM: 0 });
    const [track] = useStore.getState().tracks;
    await tap('lean');
    await type(20, { track, altitudeM: 0 });
    expect([await temperatures(), answersIn()[0]]).toEqual([[20], 'Fit 126']);
    expect(await runsOf('Red')).toMatchObject([{ trackId: track.id }]);
  });
});

test('one mechanic’s Right does not clear another’s Lean for the same heat, but the next heat’s does', async () => {
  const phones = await twoPhones(() => provenKart('Red'));
  await judgeRun(ran('Red', { verdict: 'lean' }), SAID);
  for (const [minutes, expected] of [
    [12, 'Fit 126'],
    [60, 'Leave 125'],
  ]) {
    phones.clock.ms += minutes * 60_000;
    phones.b.take();
    await judgeRun(ran('Red', { verdict: 'right' }), SAID);
    await phones.exchange();
    expect(await phones.onBoth(() => answersIn()[0])).toEqual([expected, expected]);
  }
});

describe('a run added afterwards', () => {
  const past = (time, trackId = 'genk') =>
    pastRun(services().db, {
      kartId: entrant('Red').facts.kart.id,
      trackId,
      at: instant(time),
      utcOffsetMin: 120,
    });

  test('has the jet and fuel of its own time, and says when nothing records them', async () => {
    await drive('Red', 128, null, { gearing: '12/78' });
    const { fuelId } = entrant('Red').facts.kart;
    at('12:00');
    await fit('Red', 124);
    await act(SAID, (edit) => fillTank(edit, entrant('Red').facts.kart.id, { ...TUNE, oilPercent: 4 }));
    expect(await past('11:00')).toMatchObject({
      fittedKnown: true,
      run: { mainJet: 128, fuelId, gearing: '12/78' },
    });
    expect((await past('12:30')).run).toMatchObject({
      mainJet: 124,
      fuelId: entrant('Red').facts.kart.fuelId,
    });
    expect(await past('05:00')).toMatchObject({ fittedKnown: false, run: { gearing: '' } });
  });

  test('takes the nearest reading at its track, within 3 hours', async () => {
    const track = (id) => ({ id, name: id, lengthM: null, altitudeM: 0, pressureKind: null });
    const reading = (time, trackId, temperatureC) => ({
      id: `r${temperatureC}`,
      trackId,
      at: instant(time),
      weather: air({ temperatureC }),
    });
    await act(SAID, async (edit) => {
      await edit.add('tracks', [track('genk'), track('lonato')]);
      await edit.add('readings', [
        reading('08:00', 'genk', 8),
        reading('11:00', 'genk', 11),
        reading('09:45', 'lonato', 30),
      ]);
    });
    const temperatures = [];
    for (const time of ['09:20', '09:40', '14:00', '14:01'])
      temperatures.push((await past(time)).run.weather?.temperatureC);
    expect(temperatures).toEqual([8, 11, 11, undefined]);
  });
});

describe('a run’s form', () => {
  async function correct(changes) {
    const run = runOf((await runsOf('Red')).at(-1));
    const edited = resolveRun({ ...runDraftOf(run), ...changes }, run, null, useStore.getState().model);
    await saveCorrection(run.id, run, edited, SAID);
  }

  test('moves a Lean given on the wrong row to the other kart, with that kart’s jet', async () => {
    await fit('Blue', 127);
    at('09:30');
    await judgeRun(ran('Red', { verdict: 'lean', lapTimeS: 54.3 }), SAID);
    const run = runOf((await runsOf('Red'))[0]);
    const ofBlue = await pastRun(services().db, { ...run, kartId: entrant('Blue').facts.kart.id });
    await saveCorrection(run.id, run, movedTo(run, runOf(ofBlue.run)), SAID);
    expect(await runsOf('Blue')).toMatchObject([{ verdict: 'lean', lapTimeS: 54.3, mainJet: 127 }]);
    expect([answersIn(), lastNotice().leaner.length]).toEqual([['Leave 125', 'Fit 128'], 1]);
    await undo();
    expect([await verdictsOf('Red'), await verdictsOf('Blue')]).toEqual([['lean'], []]);
  });

  test('changes that run alone: other oil chooses another fuel', async () => {
    await drive('Red', 125, 'right');
    const id = await drive('Red', 125, 'right');
    const before = await storedFacts();
    await correct({});
    expect(await storedFacts()).toEqual(before);
    await correct({ oilPercent: 4, mainJet: 127 });
    const after = await storedFacts();
    const { fuelId } = after[`runs ${id}`];
    expect(after).toEqual({
      ...before,
      [`runs ${id}`]: { ...before[`runs ${id}`], mainJet: 127, fuelId },
      [`fuels ${fuelId}`]: expect.objectContaining({ oilPercent: 4 }),
    });
    expect(before[`fuels ${fuelId}`]).toBeUndefined();
  });

  test('asks again whether it was lean once its exhaust peak has changed', async () => {
    const doubts = () => standingOf(entrant('Red').facts, useStore.getState().model).doubts.size;
    await drive('Red', 125, 'right', { exhaustTempC: 610 });
    await drive('Red', 125, 'right', { exhaustTempC: 670, notLean: true });
    await correct({ note: 'Plug fine' });
    expect(doubts()).toBe(0);
    await correct({ exhaustTempC: 760 });
    expect(doubts()).toBe(1);
  });
});
