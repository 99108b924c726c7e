import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as v from 'valibot';
import { answer } from '../../core/answer/answer';
import { judge } from '../../core/answer/judge';
import { factsFor } from '../../core/facts/paddock';
import { air, tune } from '../../core/fixtures/tunes';
import { withFuel } from '../../core/records/fuel';
import { selectRecords } from '../../db/records';
import { listChanges } from '../../db/setups';
import { write } from '../actions/write';
import { currentToday } from '../here/current';
import { addKart } from '../karts/newKart';
import { saveParts } from '../parts/parts';
import { setReference } from '../proofs/proofs';
import { services, timestamp } from '../services';
import { useStore } from '../store';
import { inFolder, lastNotice, startDevice, undo } from '../testing/device';
import { logRuns } from '../testing/season';
import { updateTrack } from '../tracks/tracks';
import { discardDraft, flushDraft, loadDraft, saveDraft, surelyNoDraft, useLookForDraft } from './draft';
import { fitInNewKart } from './firstKart';
import { adaptationDraft, newSetupDraft } from './newSetup';
import { addNote } from './notes';
import { loadSetup } from './queries';
import {
  createSetup,
  deleteSetup,
  duplicateSetup,
  previewSetupEdit,
  proveAgain,
  updateSetup,
} from './setups';
import { saveSharedSetup } from './shared';

const SAID = { text: 'Done' };
const store = () => useStore.getState();
const all = (kind) => selectRecords(services().db, kind, 'ORDER BY id');
const answerFor = (setup, question = {}) =>
  answer(factsFor(store().paddock, setup), { weather: air(), ...question }, store().model);
const jetInMildAir = () => answerFor(tune()).advice.jetting.mainJet;

async function levelOf(id) {
  const setup = await loadSetup(id);
  return judge(setup, factsFor(store().paddock, setup), store().model).warnings[0]?.level;
}

async function kartWithKnownGood(fuel = tune()) {
  await write((edit) => addKart(edit, 'Senior 21', tune(), fuel));
  return createSetup({ ...tune(), kartId: store().karts[0].id }, { asKnownGood: true });
}

beforeEach(() => startDevice());

describe('a lean setup keeps its warning', () => {
  test('when it is adapted and saved', async () => {
    await createSetup(tune(), { asReference: true });
    const lean = await loadSetup(await createSetup(tune({ mainJet: 115 })));
    const { advice } = answerFor(lean, { from: lean });
    expect([advice.jetting.mainJet, advice.warnings[0].level]).toEqual([115, 'danger']);
    expect(await levelOf(await createSetup({ ...advice.tune, advised: advice.advised }))).toBe('danger');
  });

  test('when it was once the reference, is duplicated or is received', async () => {
    const former = await createSetup(tune({ mainJet: 118 }), { asReference: true });
    await createSetup(tune({ mainJet: 128 }), { asReference: true });
    await saveSharedSetup('shared', {
      ...tune({ mainJet: 118 }),
      name: '',
      trackName: '',
      lapTimeS: null,
      maxSpeedKmh: null,
    });
    for (const id of [former, await duplicateSetup(former, 'Copy'), 'shared'])
      expect(await levelOf(id)).toBe('danger');
  });
});

describe('editing a proven setup', () => {
  test('to try something moves no answer until it is confirmed, which says so', async () => {
    const id = await kartWithKnownGood();
    await updateSetup(id, tune({ mainJet: 120 }));
    expect([jetInMildAir(), await levelOf(id)]).toEqual([125, 'danger']);
    await proveAgain(id, SAID);
    expect([jetInMildAir(), await levelOf(id)]).toEqual([120, undefined]);
    expect(lastNotice().leaner).toMatchObject([{ name: 'Senior 21', from: 125, to: 120 }]);
  });

  test('to mend a slip moves the answer as its preview said', async () => {
    const id = await kartWithKnownGood();
    const { moves } = await previewSetupEdit(id, tune({ mainJet: 122 }), { proofFollows: true });
    expect([moves, jetInMildAir()]).toMatchObject([[{ from: 125, to: 122 }], 125]);
    await updateSetup(id, tune({ mainJet: 122 }), { proofFollows: true });
    expect(jetInMildAir()).toBe(122);
  });

  test('mends only the proofs that held the slip', async () => {
    const id = await kartWithKnownGood();
    await updateSetup(id, tune({ mainJet: 120 }));
    await setReference(id);
    await updateSetup(id, tune({ mainJet: 121 }), { proofFollows: true });
    expect([store().paddock.reference.mainJet, jetInMildAir()]).toEqual([121, 125]);
  });

  test('with a slip in its oil, and back, leaves the runs on their own oil', async () => {
    const id = await kartWithKnownGood(tune({ oilPercent: 4 }));
    const details = { trackId: null, weather: air(), verdict: 'right' };
    await logRuns([{ facts: store().paddock.karts[0], name: '', parts: tune(), details }], SAID);
    await updateSetup(id, tune({ oilPercent: 4 }), { proofFollows: true });
    await updateSetup(id, tune({ oilPercent: 2 }), { proofFollows: true });
    expect((await all('runs')).map((run) => withFuel(run, store().fuels).oilPercent)).toEqual([4]);
    expect(store().paddock.karts[0]).toMatchObject({ fuel: { oilPercent: 4 }, proofs: [{ oilPercent: 2 }] });
  });
});

describe('a setup’s track', () => {
  const visit = (name, altitudeM = 0, lengthM = null, options = {}) =>
    createSetup(
      {
        ...tune({ weather: air({ altitudeM, pressureKind: 'seaLevel', observedAt: timestamp() }) }),
        track: { name, lengthM },
      },
      options,
    );

  test('is found whatever the case, the spacing or the way an accent is encoded', async () => {
    await visit('Àdria Raceway');
    await visit(' a\u0300DRIA  raceway ');
    expect(store().tracks.map(({ name }) => name)).toEqual(['Àdria Raceway']);
  });

  test('keeps the altitude and length that it has', async () => {
    await visit('Lonato', 120, 1200);
    await visit('Lonato', 210, 900);
    expect(store().tracks).toMatchObject([{ altitudeM: 120, lengthM: 1200 }]);
  });

  test('takes no altitude from a setup that is moved there from another track', async () => {
    const denver = await loadSetup(await visit('Denver', 1600));
    const moved = { ...denver, track: { name: 'Genk' } };
    for (const name of ['Moved', 'Renamed']) await updateSetup(denver.id, { ...moved, name });
    expect(store().tracks[1]).toMatchObject({ name: 'Genk', altitudeM: null });
    await updateSetup(denver.id, { ...moved, weather: air({ altitudeM: 40 }) });
    expect(store().tracks[1].altitudeM).toBe(40);
  });

  test('is not mistaken for another of the same name', async () => {
    await visit('Home', 120);
    const { id, trackId, weather } = await loadSetup(await visit('Away', 1600));
    await updateTrack(trackId, { name: 'Home' });
    await updateSetup(id, { ...tune({ weather }), track: { id: trackId, name: 'Home' } });
    expect((await loadSetup(id)).trackId).toBe(trackId);
  });

  test('becomes today’s place only if asked, and new forms start at today’s place', async () => {
    await visit('Lonato', 120, null, { asTodaysAir: true });
    const denver = await loadSetup(await visit('Denver', 1600));
    const { place, weather } = currentToday();
    expect([place.track.name, weather.altitudeM]).toEqual(['Lonato', 120]);
    for (const draft of [await newSetupDraft(), await adaptationDraft(denver)])
      expect(draft.trackId).toBe(place.track.id);
  });
});

test('an edit logs each changed field, with its effect where it has one', async () => {
  const id = await createSetup(tune());
  await updateSetup(id, {
    ...tune({ mainJet: 128, ethanolPercent: 10 }),
    lapTimeS: 54.3,
    track: { name: 'Genk' },
  });
  const log = await listChanges(services().db, id);
  expect(log.map(({ field, oldValue, newValue }) => [field, oldValue, newValue])).toEqual([
    ['ethanolPercent', '', '10'],
    ['mainJet', '125', '128'],
    ['track', '', 'Genk'],
    ['lapTimeS', '', '54.3'],
  ]);
  expect(log[0].richnessDelta).toBeCloseTo(-4.1, 1);
  expect(log[1].richnessDelta).toBeCloseTo(100 * ((128 / 125) ** 2 - 1), 6);
});

test('advice is no longer advice once its setup is given another engine', async () => {
  const { advice } = answerFor(tune());
  const id = await createSetup({ ...advice.tune, advised: advice.advised });
  await updateSetup(id, { ...advice.tune, evo: false });
  expect((await loadSetup(id)).advised).toBeNull();
});

test('a value out of range is never stored', async () => {
  expect(await createSetup({ ...tune({ mainJet: 12 }), track: { name: 'Genk' } })).toBeNull();
  expect([store().tracks, store().fuels]).toEqual([[], []]);
});

test('a new setup never starts on a jet that is struck out', async () => {
  await saveParts(
    ['125', '130'].map((value) => ({ family: 'rotax', kind: 'mainJet', value, available: false })),
  );
  expect((await newSetupDraft()).mainJet).toBe(131);
  await createSetup(tune());
  expect((await newSetupDraft()).mainJet).toBe(126);
});

test('a starting jet goes into a new kart unproven, and last week’s air does not become today’s', async () => {
  const id = await createSetup(
    tune({ mainJet: 129, weather: air({ observedAt: '2026-04-25T08:00:00.000Z' }) }),
  );
  await fitInNewKart(await loadSetup(id), 'Mine', SAID);
  expect(store().paddock.karts).toMatchObject([{ fittings: [{ mainJet: 129 }], proofs: [] }]);
  expect(currentToday().weather).toBeNull();
});

test('a starting jet’s kart gets a name of its own, and air of no known time does not become today’s', async () => {
  const setup = await loadSetup(await createSetup(tune({ weather: air({ observedAt: null }) })));
  await fitInNewKart(setup, 'Mine', SAID);
  await fitInNewKart(setup, 'Mine', SAID);
  expect(store().karts.map(({ name }) => name)).toEqual(['Mine', 'Mine 2']);
  expect(currentToday().weather).toBeNull();
});

test('deleting a setup takes its notes and log, leaves its kart’s proof, and is undone whole', async () => {
  const id = await kartWithKnownGood();
  await setReference(id);
  await addNote(id, 'Plug tan');
  await updateSetup(id, { ...tune(), lapTimeS: 54 });
  const records = () => Promise.all(['setups', 'notes', 'changes'].map(all));
  const before = await records();
  await deleteSetup(id);
  expect([await records(), store().reference, jetInMildAir()]).toEqual([[[], [], []], null, 125]);
  await undo();
  expect([await records(), store().reference.id]).toEqual([before, id]);
});

test('a draft is never taken to be absent, whether it is waiting, being stored or stored', async () => {
  await startDevice();
  expect(surelyNoDraft()).toBe(false);
  renderHook(useLookForDraft);
  await waitFor(() => expect(surelyNoDraft()).toBe(true));

  saveDraft({ step: 1 });
  expect(surelyNoDraft()).toBe(false);
  await act(async () => {
    const stored = flushDraft();
    expect(surelyNoDraft()).toBe(false);
    await stored;
  });
  expect(surelyNoDraft()).toBe(false);

  await act(discardDraft);
  expect(surelyNoDraft()).toBe(true);
});

test('the draft outlasts a restart, and goes with the save', () =>
  inFolder(async (folder) => {
    const Draft = v.object({ step: v.number() });
    const device = await startDevice(folder);
    const stored = new Promise((resolve) => {
      device.intercept = (statement) => statement === 'COMMIT' && resolve();
    });
    saveDraft({ step: 1 });
    saveDraft({ step: 2 });
    await stored;
    await device.restart();
    expect(await loadDraft(Draft)).toEqual({ step: 2 });

    saveDraft({ step: 3 });
    await createSetup(tune(), { fromDraft: true });
    expect(await loadDraft(Draft)).toBeNull();
  }));
