import { adapting, air, MODEL, tune } from '../fixtures/tunes';
import { richnessIndex } from '../mixture/richness';
import { leanWarnings } from '../mixture/warnings';
import { recommend } from './recommend';
import { adaptSource, chooseSource, confirmedOrigin, warningSource } from './source';

const THIN = air({ temperatureC: 30, pressureHpa: 900 });
const setup = (name, values) => ({ ...tune(), id: name, name, origin: null, ...values });
const reference = setup('Reference');
const knownGood = setup('Known good', { mainJet: 128 });
const lastRun = tune({ mainJet: 118, weather: THIN });
const target = { richness: richnessIndex(lastRun, MODEL), law: 'venturi', lastRun };
const kart = { id: 'kart', name: 'Kart 7', target };

const answer = (source, weather, model = MODEL) => recommend({ ...adapting(tune(), weather), source }, model);
const adapt = (from, weather) => {
  const { advice } = recommend(adapting(from, weather), MODEL);
  return { ...from, ...advice.tune, id: 'adapted', origin: advice.origin };
};

describe('the order of sources', () => {
  test.each([
    [{ reference, knownGood, kart }, 'target', 'Kart 7'],
    [{ reference, knownGood, kart: { ...kart, target: null } }, 'knownGood', 'Known good'],
    [{ reference }, 'reference', 'Reference'],
  ])('%#: names the first that exists', (trusted, kind, name) => {
    expect(chooseSource(tune(), trusted, MODEL)).toMatchObject({ kind, name, passedOver: null });
  });

  test.each([
    [null, 'noReference'],
    [setup('A', { presetId: 'rotax-micro' }), 'otherEngine'],
    [setup('B', { presetId: 'rotax-mini', restrictor: 'exhaust20', evo: false }), 'otherCarburetor'],
    [setup('C', { presetId: 'rotax-mini', restrictor: 'exhaust22' }), 'otherRestrictor'],
  ])('%#: falls back to the baseline and says why', (other, passedOver) => {
    const source = chooseSource(
      tune({ presetId: 'rotax-mini', restrictor: 'exhaust20' }),
      { reference: other },
      MODEL,
    );
    expect(source).toMatchObject({ kind: 'baseline', passedOver, tune: { mainJet: 118 } });
  });

  test('a Rotax baseline has to be accepted by carburetor: Evo 129, older 169', () => {
    const from = (engine) => answer(chooseSource(tune(engine), { reference: null }, MODEL), air());
    expect(from({})).toMatchObject({
      confirmCarburetor: true,
      presetStatus: 'estimate',
      mainJet: { chosen: { jet: 129 } },
    });
    expect(from({ evo: false }).mainJet.chosen.jet).toBe(169);
    expect(from({ presetId: 'aprilia-rs125', evo: false })).toMatchObject({
      confirmCarburetor: false,
      presetStatus: 'weak',
    });
  });

  test.each(['venturi', 'classic'])(
    'a target gives the learned jet in the air where it was learned, under %s',
    (law) => {
      const model = { ...MODEL, law };
      expect(
        answer(chooseSource(tune(), { reference, knownGood, kart }, model), THIN, model).mainJet.ideal,
      ).toBeCloseTo(118, 8);
    },
  );
});

describe('an edit after a recommendation', () => {
  const edited = { ...adapt(reference, THIN), mainJet: 123 };

  test('is carried on from the edit, while the other parts return to the snapshot', () => {
    expect(edited).toMatchObject({ clip: 1, airScrewTurns: 2.5 });
    // 123 in thin air is 123 × 125 / 120.21 = 127.9 back home.
    expect(adapt(edited, air())).toMatchObject({ mainJet: 128, clip: 3, airScrewTurns: 2 });
  });

  test('outlives later edits of other parts', () => {
    const twice = { ...adapt(edited, air()), clip: 4 };
    expect(adapt(adapt(twice, air({ temperatureC: 3 })), THIN)).toMatchObject({ mainJet: 123, clip: 2 });
  });

  test('is forgotten with the rest of the origin once the setup is the reference', () => {
    const source = adaptSource(edited, { reference: edited });
    expect(source.snapshot).toMatchObject({ edits: [], tune: { mainJet: 123, clip: 1, weather: THIN } });
  });

  test('to another carburetor voids the origin', () => {
    const older = { ...edited, evo: false, mainJet: 165 };
    expect(adaptSource(older, { reference }).snapshot.tune).toMatchObject({ evo: false, mainJet: 165 });
  });
});

describe('lean warnings never judge a setup by its own edits', () => {
  const level = (judged, trusted) =>
    leanWarnings(judged, warningSource(judged, trusted, MODEL), MODEL)[0]?.level;
  const confirmed = { ...reference, origin: confirmedOrigin(reference, 'venturi') };

  test('a manual setup is judged by the reference, or else the baseline', () => {
    expect(level(setup('Manual', { mainJet: 122 }), { reference })).toBe('caution');
    expect(level(setup('Manual', { mainJet: 122 }), { reference: null })).toBeUndefined();
    expect(level(setup('Evo jet, older carburetor', { evo: false }), { reference })).toBe('danger');
  });

  test('a recommended setup is judged by its snapshot, and so is one adapted from it', () => {
    const leaned = { ...adapt(reference, THIN), mainJet: 115 };
    expect(level(leaned, { reference: null })).toBe('danger');
    expect(level(adapt(leaned, air()), { reference: null })).toBe('danger');
  });

  test('the reference is its own source, however far from the baseline or its old origin', () => {
    const lean = { ...adapt(reference, air()), mainJet: 110 };
    expect(level(lean, { reference: lean })).toBeUndefined();
  });

  test('an edit of the reference is judged by what was confirmed, before and after saving', () => {
    const leaned = { ...confirmed, mainJet: 120 };
    expect(level({ ...reference, mainJet: 120 }, { reference })).toBe('danger');
    expect(level(leaned, { reference: leaned })).toBe('danger');
  });

  test('a duplicate of the reference is judged by the original', () => {
    expect(level({ ...confirmed, id: 'copy', mainJet: 120 }, { reference: null })).toBe('danger');
  });

  test('advice from a slip in the reference keeps its warning when it is saved, and adapted again', () => {
    const slipped = { ...confirmed, mainJet: 112 };
    const { advice } = answer(chooseSource(slipped, { reference: slipped }, MODEL), air());
    const saved = setup('Saved', { ...advice.tune, origin: advice.origin });
    expect(saved.mainJet).toBe(112);
    expect(level(saved, { reference: slipped })).toBe('danger');
    const again = answer(adaptSource(saved, { reference: slipped }), air()).advice;
    expect(again).toMatchObject({
      tune: { mainJet: 112 },
      warnings: [{ band: 'high', level: 'danger' }, { band: 'mid' }],
    });
  });

  test('a danger against the target outranks a larger caution against the baseline', () => {
    const { advice } = answer(chooseSource(tune(), { reference: null }, MODEL), air());
    // (121 / 129)² is 12% lean, and (121 / 125)² is 6.3%.
    const edited = setup('Edited', { mainJet: 121, origin: advice.origin });
    const at125 = { ...kart, target: { ...target, richness: richnessIndex(tune(), MODEL), lastRun: tune() } };
    expect(level(edited, { reference: null })).toBe('caution');
    expect(level(edited, { reference: null, kart: at125 })).toBe('danger');
  });

  test('a target excuses its own leaner jet, but no slip in another part', () => {
    const bike = setup('Bike', { presetId: 'aprilia-rs125', evo: false, mainJet: 160, atomizer: 'DP266' });
    const lastRun = { ...bike, mainJet: 154 };
    const learned = { ...kart, target: { ...target, richness: richnessIndex(lastRun, MODEL), lastRun } };
    const warningsAfter = (edit) => {
      const knownGood = { ...bike, origin: confirmedOrigin(bike, 'venturi'), ...edit };
      return answer(chooseSource(bike, { reference: null, kart: learned, knownGood }, MODEL), air()).advice
        .warnings;
    };
    expect(warningsAfter({ mainJet: 161 })).toEqual([]);
    expect(warningsAfter({ atomizer: 'DP258', clip: 1 })[0]).toMatchObject({ band: 'mid', level: 'caution' });
  });

  test("a kart's setup is judged by its accepted target", () => {
    const run = setup('Run', { mainJet: 118, weather: THIN });
    expect(level(run, { reference, knownGood })).toBe('danger');
    expect(level(run, { reference, knownGood, kart })).toBeUndefined();
  });
});
