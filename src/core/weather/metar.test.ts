import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { metarTime, readMetar } from './metar';
import { csvRows, publishedFile, publishedTest } from './testing/published';

const REPORT = 'METAR XAAA 221450Z AUTO 15004KT 9999 NCD 29/13 Q1013';
const OTHER = 'METAR XBBB 221425Z 33012KT 9999 FEW030 19/09 Q1021 NOSIG';
const FORECAST = 'TAF XAAA 221100Z 2212/2312 15005KT CAVOK TX31/2214Z QNH2970INS';

const airIn = (text) => {
  const { temperatureC, dewPointC, seaLevelPressureHpa } = readMetar(text);
  return [temperatureC, dewPointC, seaLevelPressureHpa];
};

test.each([
  REPORT,
  REPORT.toLowerCase(),
  `${REPORT}=`,
  `"${REPORT}"`,
  `2026/08/22 14:50\n${REPORT.slice(6)}`,
  `Here you go: ${REPORT.replace(' 9999', '\r\n     9999')}`,
  REPORT.replace(/ /g, '\u00a0'),
  `${REPORT}\n${FORECAST}`,
  `${FORECAST}\n${REPORT}`,
  `${REPORT} RMK LAST OBS NEXT 231200Z`,
  REPORT.replace('NCD', '/// /////'),
])('reads %j', (text) => {
  expect(readMetar(text)).toMatchObject({ ok: true, station: 'XAAA', missing: [] });
  expect(airIn(text)).toEqual([29, 13, 1013]);
});

test.each([
  ['M00/M00 Q0999', [0, 0, 999]],
  ['M01/M03 A3005 RMK T10061028', [-0.6, -2.8, 1017.6]],
  ['31/M10 A2997 RMK T03121191', [31, -10, 1014.9]],
  ['31/ A3006', [31, null, 1017.9]],
  ['03/10 A3017', [3, null, 1021.7]],
  ['///// Q1013', [null, null, 1013]],
  ['16/10 QFE 775.8 RMK SLP089 A2963', [16, 10, null]],
  ['16/10 Q0013', [16, 10, null]],
  ['30/21 Q101512KT 9000 30/25 Q1013', [30, 21, null]],
])('reads %s as %j', (groups, expected) => {
  expect(airIn(`XAAA 221450Z 00000KT ${groups}`)).toEqual(expected);
});

test.each([
  ['', 'notAReport'],
  ['see you at the track 12/10 Q1013', 'notAReport'],
  ['XAAA 321450Z 00000KT 20/10 Q1013', 'notAReport'],
  [FORECAST, 'forecast'],
  [`${REPORT}\n${OTHER}`, 'severalReports'],
  [`XAAA 221450Z 00000KT 20/ ${OTHER.slice(6)}`, 'severalReports'],
  ['METAR XAAA 221450Z NIL', 'noValues'],
  [REPORT.repeat(100), 'tooLong'],
])('refuses case %#', (text, reason) => {
  expect(readMetar(text)).toEqual({ ok: false, reason });
});

test.each([
  [REPORT, '2026-08-22T15:00:00Z', '2026-08-22T14:50:00.000Z'],
  [REPORT, '2026-08-22T14:45:00Z', '2026-08-22T14:50:00.000Z'],
  [REPORT, '2027-01-03T00:00:00Z', '2026-12-22T14:50:00.000Z'],
  [REPORT.replace('2214', '3114'), '2026-03-01T00:00:00Z', '2026-01-31T14:50:00.000Z'],
  [`2026/06/22 14:50\n${REPORT}`, '2026-08-22T15:00:00Z', '2026-06-22T14:50:00.000Z'],
])('dates case %#', (text, now, expected) => {
  expect(metarTime(readMetar(text).issued, now)).toBe(expected);
});

test.each(['#.', '#...', '#!', '#;', '(#)', 'Here you go: #. See you at 9.', '`#`', '*#*', "'#'", '«#»'])(
  'a report written as %s keeps its pressure',
  (message) => {
    expect(readMetar(message.replace('#', REPORT))).toMatchObject({
      temperatureC: 29,
      seaLevelPressureHpa: 1013,
    });
  },
);

test('no damaged report crashes the reader or gives an impossible value', () => {
  const edit = fc.tuple(
    fc.nat(80),
    fc.nat(3),
    fc.string({ unit: fc.constantFrom(...'0123456789MQAT/ =\n'), maxLength: 5 }),
  );
  const damaged = fc
    .array(edit, { maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut),
        `${REPORT} RMK T02900130`,
      ),
    );
  const within = (value, min, max) => value === null || (value >= min && value <= max);
  fc.assert(
    fc.property(fc.oneof(damaged, fc.string({ unit: 'binary' })), (text) => {
      const read = readMetar(text);
      return (
        !read.ok ||
        (within(read.temperatureC, -90, 60) &&
          within(read.dewPointC, -90, (read.temperatureC ?? 60) + 1.001) &&
          within(read.humidityPct, 0, 100) &&
          within(read.seaLevelPressureHpa, 850, 1085) &&
          metarTime(read.issued, '2026-03-01T00:00:00Z') < '2026-03-02')
      );
    }),
    { seed: 4, numRuns: 10_000 },
  );
});

publishedTest('reads the model-labelled awkward reports', () => {
  // The label gives what each report says; these are the parts that must not be believed.
  const DISBELIEVED = {
    KDMA: { remarkTempC: null, remarkDewpointC: null },
    KCWF: { dewpointC: null },
    DXNG: { qnhHpa: null },
  };
  const cases = JSON.parse(String(publishedFile('metar-cases.json')));
  expect(cases).toHaveLength(29);
  for (const { raw, station, modelLabelled, expect: verdict } of cases) {
    const label = { ...modelLabelled, ...DISBELIEVED[station] };
    const air = [label.remarkTempC ?? label.tempC, label.remarkDewpointC ?? label.dewpointC, label.qnhHpa];
    if (verdict === 'empty') expect(readMetar(raw)).toEqual({ ok: false, reason: 'noValues' });
    else
      expect([raw, airIn(raw), readMetar(raw).missing.length]).toEqual([
        raw,
        air,
        air.filter((x) => x === null).length,
      ]);
  }
});

publishedTest("reads every complete report within 1 °C and 1.1 hPa of NOAA's decoding", () => {
  const rows = csvRows(String(gunzipSync(publishedFile('2026-03-24/metars.cache.csv.gz'))));
  const complete = rows.filter((row) => row.temp_c && row.dewpoint_c && row.altim_in_hg);
  const exceptions = complete.filter((row) => {
    const decoded = [row.temp_c, row.dewpoint_c, row.altim_in_hg * 33.8639];
    return !airIn(row.raw_text).every(
      (value, i) => value != null && Math.abs(value - decoded[i]) <= [1, 1, 1.1][i],
    );
  });
  expect(complete).toHaveLength(4550);
  // Its temperatures are fused to a cloud group, `BKN02017/16`, so they are reported as missing.
  expect(exceptions.map((row) => row.station_id)).toEqual(['GMML']);
});
