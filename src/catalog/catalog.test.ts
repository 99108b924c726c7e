import { existsSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import * as v from 'valibot';
import { illegalParts, MODEL, tune } from '../core/fixtures/tunes';
import { unknownParts } from '../core/mixture/needle';
import { baselineTune } from '../core/model';
import { availableMainJets, offeredParts } from '../core/parts/choices';
import { PRESET_IDS, TuneSchema } from '../core/records/tune';
import { buildModel } from './model';
import { NEEDLES } from './needles';

test.each(PRESET_IDS)('the baselines of %s are valid, legal and of known dimensions', (presetId) => {
  for (const evo of MODEL.presets[presetId].evo ? [true, false] : [false]) {
    const baseline = baselineTune({ presetId, evo, restrictor: null }, MODEL);
    expect(v.is(TuneSchema, baseline)).toBe(true);
    expect([...illegalParts(baseline, MODEL), ...unknownParts(baseline, MODEL)]).toEqual([]);
  }
});

test('the rules bind Rotax engines only, each carburetor by its own lists', () => {
  expect(illegalParts(tune({ needle: 'K98', floatWeight: 5.2 }), MODEL)).toEqual(['needle', 'floatWeight']);
  expect(illegalParts(tune({ needle: 'k 57' }), MODEL)).toEqual([]);
  expect(illegalParts(tune({ evo: false }), MODEL)).toEqual(['needle', 'atomizer', 'floatWeight']);
  expect(illegalParts(tune({ presetId: 'aprilia-rs125', evo: false, needle: 'K21' }), MODEL)).toEqual([]);
});

test("the user's toggles and own parts count for their family only", () => {
  const parts = [
    { family: 'rotax', kind: 'mainJet', value: '130', available: false },
    { family: 'rotax', kind: 'needle', value: 'K27', available: false },
    { family: 'aprilia', kind: 'needle', value: 'u 16', available: true },
  ];
  const model = buildModel({ law: 'venturi', parts });
  const aprilia = tune({ presetId: 'aprilia-rs125', evo: false });
  expect(availableMainJets(tune(), model)).not.toContain(130);
  expect(availableMainJets(aprilia, model)).toHaveLength(101);
  expect(offeredParts(tune({ evo: false }), model).needle).toEqual(['K98']);
  expect(offeredParts(aprilia, model).needle).toEqual([...NEEDLES.keys(), 'U16']);
});

const TABLE = '../shared/reference/needles.csv';

(existsSync(TABLE) ? test : test.skip)(`the needles match the published table (needs ${TABLE})`, () => {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  const published = Papa.parse(readFileSync(TABLE, 'utf8'), options).data.map((row) => {
    const outline = [
      { fromTipMm: 0, diameterMm: row.tip_mm },
      { fromTipMm: row.knee_from_tip_mm, diameterMm: row.knee_mm },
      { fromTipMm: row.taper_start_from_tip_mm, diameterMm: row.shank_mm },
    ].filter(({ diameterMm }) => diameterMm !== null);
    return [row.needle, { outline, grooves: row.grooves, groovePitchMm: row.groove_pitch_mm }];
  });
  expect(NEEDLES).toEqual(new Map(published));
});
