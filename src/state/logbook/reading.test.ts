import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { localPressureOf } from '../../core/air/pressure';
import { SEEDED } from '../../core/fixtures/tunes';
import { selectRecords } from '../../db/records';
import { WriteCancelled } from '../actions/job';
import { services } from '../services';
import { startDevice, storedRows } from '../testing/device';
import { openLogbook } from './open';
import { bringIn, clockOf, confirm, plan } from './testing/files';

beforeEach(async () => {
  await startDevice();
  services().now = () => new Date('2026-09-01T12:00:00Z');
});

test.each([
  [
    'Datum;Fahrer;Klasse;HD;Kerbe (von oben);Luftschraube;Gemisch;Spritdichte;Außentemp. °C;rel. Feuchte %;Luftdruck auf Meereshöhe [hPa];Höhe (m ü. NN);Wetter;Befund',
    'Sa., 7. März 2026 14.30 Uhr;Blau;Senioren ohne Evo;165;3.;1½ Umdr.;1:40;0,745;18,5;55;1.009,5;420;Regen;zu fett',
  ],
  [
    'Data;Pilota;Categoria;Massimo;Tacca;Vite aria;% olio;Peso specifico;T aria °C;% Umidità;Pressione s.l.m.;Quota (m s.l.m.);Pista;Carburazione',
    'sab 7 marzo 2026 14.30;Blu;Rotax Max Senior senza Evo;165;3ª tacca;1 e 1/2 giri;2,5;745;18,5;55;1009,5;420;bagnata;troppo grassa',
  ],
  [
    'Date;Pilote;Moteur;Gicleur;Cran;Vis d’air;Mélange (%);Densité essence;T° ext. (°C);Hygro;Pression au niveau de la mer;Altitude (mètres);Piste;Verdict',
    'samedi 7 mars 2026 à 14h30;Bleu;Max Sénior pré-Evo;165;3ème;1,5 tour;2,5;0,745;18,5;55 %;1 009,5;420;mouillée;trop riche',
  ],
  [
    'Fecha;Piloto;Motor;Chiclé de alta;Ranura;Tornillo de aire;Mezcla;Densidad gasolina;Tª ambiente (ºC);Humedad;Presión a nivel del mar;Altitud (msnm);Clima;Carburación',
    '7 de marzo de 2026, 2:30 p. m.;Azul;Senior sin Evo;165;3a;1 y 1/2 vueltas;2,5%;0,745;18,5;55;1009,5;420;lluvia;gordo',
  ],
  [
    'Data;Piloto;Motor;Giglê de alta;Trava;Parafuso do ar;Óleo;Densidade da gasolina;Temp. ambiente ºC;Umidade do ar;Pressão ao nível do mar;Altitude (m);Tempo;Mistura',
    '07/mar/2026 14h30;Azul;Sênior sem Evo;165;3º;1,5 voltas;40:1;0,745;18,5;55;1009,5;420;chuva;rica',
  ],
])('a logbook is read in its own language: %s', async (header, row) => {
  const { entries, badRows, questions } = await plan([header, row]);
  expect({ badRows, questions }).toEqual({ badRows: [], questions: [] });
  const weather = {
    temperatureC: 18.5,
    humidityPct: 55,
    pressureHpa: 1009.5,
    pressureKind: 'seaLevel',
    altitudeM: 420,
  };
  const parts = { mainJet: 165, clip: 3, airScrewTurns: 1.5, oilPercent: 2.5, fuelDensity: 0.745 };
  expect(entries).toMatchObject([
    { verdict: 'rich', wet: true, note: '', presetId: 'rotax-senior', evo: false, ...parts, weather },
  ]);
  expect(entries.map(clockOf)).toEqual(['2026-03-07 14:30']);
});

const HEADER = 'Date,Engine,Main jet,Temp (°F),Humidity,Baro inHg,Altitude (m)';
const ROW = '2026-05-23,Senior Evo,128,68,50,29.92,0';

/** Runs that differ only in the columns given. */
const runs = (header: string, ...rows: string[]) => [
  `Kart;Engine;Main jet;RAD (%);Verdict;${header}`,
  ...rows.map((row) => `Blue;Senior Evo;128;98;rich;${row}`),
];
const problemsOf = ({ badRows }) =>
  badRows.map(({ line, problems }) => `${line} ${problems.map(({ code }) => code)}`);

test.each([
  ['as it is', `${HEADER}\n${ROW}`],
  ['with a title, empty rows and capitals', `Our season\r\n\r\n${HEADER.toUpperCase()}\r\n\r\n${ROW}\r\n`],
  ['with an old Mac’s line ends', `${HEADER}\r${ROW}`],
  ['with semicolons and decimal commas', `${HEADER}\n${ROW}`.replaceAll(',', ';').replace('29.92', '29,92')],
])('a logbook is read by its names and units: %s', async (_, text) => {
  const { entries } = await plan(text);
  expect(entries).toMatchObject([{ kind: 'setups', presetId: 'rotax-senior', evo: true, mainJet: 128 }]);
  expect(entries[0].weather.temperatureC).toBeCloseTo(20);
  expect(entries[0].weather.pressureHpa).toBeCloseTo(1013.2, 1);
});

test.each([
  ['dateOrder', [HEADER, ROW.replace('2026-05-23', '03/04/2026')]],
  ['engine', [HEADER, ROW.replace('Senior Evo', 'Number 2')]],
  ['evo', [HEADER, ROW.replace('Senior Evo', 'Senior')]],
  ['pressureKind', [HEADER, ROW.replace(/,0$/, ',200')]],
  ['kart', [`${HEADER},Verdict`, `${ROW},lean`]],
  ['verdict', [`${HEADER},Kart,Verdict`, `${ROW},Blue,not lean`]],
  ['verdict', [`${HEADER},Kart,Verdict`, `${ROW},Blue,trop peu riche`]],
  ['verdict', [`${HEADER},Kart,Verdict`, `${ROW},Blue,poco grassa`]],
  ['verdictNote', [`${HEADER},Kart,Notes`, `${ROW},Blue,seized on lap 3`]],
  ['wet', runs('Weather', 'drying')],
  ['wet', runs('Weather', 'sun and showers')],
  ['wet', runs('Conditions;Wet', 'cloudy;yes')],
  ['wet', runs('Weather;Track', 'cloudy;wet')],
  ['wet', runs('Wet;Forecast', 'no;rain')],
  ['wetNote', runs('Bemerkung', 'ab Runde 4 Regen')],
  ['wetNote', runs('Tyres', 'wets')],
  ['wetNote', runs('Session', 'Heat 2 (rain)')],
  ['verdictNote', [`${HEADER},Kart,Best lap`, `${ROW},Blue,DNF seized`]],
  ['half', runs('Date;Time', '2026-05-23;02:30:00 AM')],
])('%s is asked, not guessed: %j', async (kind, lines) => {
  expect(await plan(lines)).toMatchObject({ questions: [{ kind }], entries: [], waiting: 1 });
});

test('a seizure in a note is asked about, whatever else the note says', async () => {
  const lines = [`${HEADER},Kart,Notes`, `${ROW},Blue,rich low down then seized`];
  expect(await plan(lines, { 'verdictNote:rich': 'rich' })).toMatchObject({
    questions: [{ subject: 'seized' }],
    entries: [],
  });
});

test('a seizure in a note is asked about beside a good verdict too', async () => {
  const lines = [`${HEADER},Kart,Verdict,Notes`, `${ROW},Blue,ok,seized on the in-lap`];
  expect(await plan(lines)).toMatchObject({ questions: [{ kind: 'verdictNote' }], entries: [] });
  for (const [answer, verdict] of [
    ['lean', 'lean'],
    ['ignore', 'right'],
  ])
    expect((await plan(lines, { 'verdictNote:seized': answer })).entries).toMatchObject([{ verdict }]);
});

describe('weather', () => {
  test.each([
    ['Weather', 'Partly cloudy;Clear;Light rain;Wet'],
    ['Tiempo', 'parcialmente nublado;despejado;lluvia ligera;pista mojada'],
    ['Meteo', 'poco nuvoloso;sereno;pioggia leggera;bagnato'],
    ['Wetter', 'leicht bewölkt;klar;leichter Regen;nass'],
    ['Temps', 'peu nuageux;ensoleillé;pluie fine;averses'],
    ['Tempo', 'céu limpo;sol;chuva fraca;garoa'],
    ['Outside', 'sunny and hot;overcast;heavy showers;damp'],
  ])('under “%s” is read from its words', async (header, words) => {
    const { entries } = await plan(runs(header, ...words.split(';')));
    expect(entries.map(({ wet, note }) => note || wet)).toEqual([false, false, true, true]);
  });

  test('is asked about once for each word', async () => {
    const lines = runs('Weather', 'Greasy', 'greasy', 'Fog');
    expect((await plan(lines)).questions.map(({ subject }) => subject)).toEqual(['greasy', 'fog']);
    const { entries } = await plan(lines, { 'wet:greasy': 'wet', 'wet:fog': 'dry' });
    expect(entries.map(({ wet }) => wet)).toEqual([true, true, false]);
  });

  test('left empty below rain is asked about, but only that day', async () => {
    const lines = runs('Date;Weather;Notes', '2026-05-23;Rain;', ';;', '2026-05-24;;no rain');
    expect(await plan(lines)).toMatchObject({
      questions: [{ kind: 'stillWet' }],
      entries: [{ wet: true }, { wet: false }],
    });
  });

  test.each([
    ['Wet;Weather', 'yes;drizzle', { wet: true, note: 'Weather: drizzle' }],
    ['Wet;Weather', ';rain', { wet: true, note: 'Weather: rain' }],
    ['Weather;Track', 'cloudy;dry', { wet: false, note: 'Track: dry', trackId: null }],
    ['Day;Date', 'Sun;2026-05-03', { wet: false, note: 'Day: Sun' }],
  ])('under %s, “%s” is read as %j', async (header, cells, run) => {
    expect((await plan(runs(header, cells))).entries).toMatchObject([run]);
  });
});

describe('times', () => {
  test.each([
    ['09:30', '9:30|9,30|9.30|9.3|9h30|0930|9:30 a. m.|9.30 Uhr|9:30-9:45|0,395833333'],
    ['11:00', '11 AM|ore 11|11h|11 Uhr|a las 11|às 11h|à 11 h|um 11|11'],
    ['14:30', '2:30|02:30:00|14:30|2:30pm|2:30 de la tarde|2.30 del pomeriggio|2h30 da tarde|14 h 30'],
    ['12:15', '12:15|12:15 PM'],
  ])('%s may be written %s', async (time, spellings) => {
    for (const cell of spellings.split('|')) {
      const { entries } = await plan(runs('Date;Time', `2026-05-23;${cell}`));
      expect([cell, ...entries.map(clockOf)]).toEqual([cell, `2026-05-23 ${time}`]);
    }
  });

  test('an hour may stand in the date’s cell', async () => {
    const { entries } = await plan(runs('Date', '23/5/26 ore 11', '24/5/26 3pm'));
    expect(entries.map(clockOf)).toEqual(['2026-05-23 11:00', '2026-05-24 15:00']);
  });

  test('7:30 after an afternoon run is asked about', async () => {
    const lines = runs('Date;Time', '2026-05-23;4:00', ';7:30');
    expect((await plan(lines)).waiting).toBe(1);
    expect((await plan(lines, { 'half:07:30': 'pm' })).entries.map(clockOf)).toEqual([
      '2026-05-23 16:00',
      '2026-05-23 19:30',
    ]);
  });

  test('7:30 below a later morning run is asked about', async () => {
    const { questions } = await plan(runs('Date;Time', '2026-05-23;11:30', ';7:30'));
    expect(questions).toMatchObject([{ kind: 'half', subject: '07:30' }]);
  });

  test('rows without one, or with the same, keep the file’s order', async () => {
    const { entries } = await plan(
      runs('Date;Time', '2026-05-23;', ';', ';9:30', ';9:30', ';after lunch', ';15:00', ';'),
    );
    const times = entries.map(({ at }) => at);
    expect([...new Set(times)].sort()).toEqual(times);
    expect(times).toHaveLength(7);
  });

  test('where the days run backwards, the order within one is asked', async () => {
    const lines = runs('Date;Notes', '2026-05-24;c', '2026-05-23;b', '2026-05-23;a');
    expect((await plan(lines)).waiting).toBeGreaterThan(0);
    const { entries } = await plan(lines, { 'rowOrder:': 'newestFirst' });
    expect(entries.sort((a, b) => (a.at < b.at ? -1 : 1)).map(({ note }) => note)).toEqual(['a', 'b', 'c']);
  });

  test('a date in the future, or a time that is none, makes a bad row', async () => {
    const rows = ['5/23/26;9:00', '6/17/62;9:00', '5/20/27;9:00', '5/24/26;25:70'];
    expect(problemsOf(await plan(runs('Date;Time', ...rows)))).toEqual([
      '3 future',
      '4 future',
      '5 notATime',
    ]);
  });

  test('one odd date is named, and turns no other', async () => {
    const settled = await plan(runs('Date', '5/16/26', '5/17/26', '6/7/26', '16/6/26'));
    expect([problemsOf(settled), clockOf(settled.entries[2])]).toEqual([['5 oddDate'], '2026-06-07 00:00']);
    const open = runs('Date', '5/2/26', '6/7/26', '16/6/26');
    expect(await plan(open)).toMatchObject({ questions: [{ kind: 'dateOrder' }], entries: [] });
    expect(problemsOf(await plan(open, { 'dateOrder:': 'monthFirst' }))).toEqual(['4 oddDate']);
  });
});

describe('cells that are carried down', () => {
  const TOP = [
    'Date;Track;Kart;Engine;Main jet;Needle;RAD (%);Verdict',
    '2026-05-23;Genk;Blue;Junior Evo;128;K98;98;ok',
  ];

  test.each(['""""', '〃', '”', "''", 'ditto', 'Same', 'ídem', 'idem', 'dito', 's. o.', 'pareil', 'igual'])(
    'by %s',
    async (mark) => {
      const { entries } = await plan([...TOP, Array(8).fill(mark).join(';')]);
      const { kartId, trackId } = entries[0];
      expect(entries[1]).toMatchObject({
        kartId,
        trackId,
        presetId: 'rotax-junior',
        mainJet: 128,
        needle: 'K98',
        verdict: 'right',
      });
    },
  );

  test('by being empty reach to the end of the day, and are listed', async () => {
    const { entries, fills, questions } = await plan([
      ...TOP,
      ';;;;126;K98;98;lean',
      '2026-05-24;;;Junior Evo;126;K98;98;lean',
    ]);
    expect(entries).toMatchObject([{}, { kartId: entries[0].kartId, trackId: entries[0].trackId }]);
    expect(fills).toContainEqual({ fill: { from: 'rowAbove', field: 'kart' }, rows: 1 });
    expect(questions).toMatchObject([{ kind: 'kart', options: expect.arrayContaining(['Blue']) }]);
  });

  test.each(['idem', ''])('as “%s” do not skip over a row with too many cells', async (kart) => {
    const planned = await plan([
      ...TOP,
      '2026-05-23;Genk;Red;Junior Evo;126;K98;98;ok;quick',
      `2026-05-23;Genk;${kart};Junior Evo;124;K98;98;lean`,
      `2026-05-23;Genk;${kart};Junior Evo;125;K98;98;lean`,
      '2026-05-23;Genk;Red;Junior Evo;127;K98;98;ok',
    ]);
    expect(problemsOf(planned)).toEqual(['3 extraCells', '4 nothingAbove', '5 nothingAbove']);
    expect(planned.entries.map(({ mainJet }) => mainJet)).toEqual([128, 127]);
  });

  test('need something above them', async () => {
    expect(problemsOf(await plan([TOP[0], TOP[1].replace('Genk', 'idem')]))).toEqual(['2 nothingAbove']);
  });
});

test.each([
  [
    'Vite aria',
    '1 giro e mezzo|one and a half|una vuelta y media|anderthalb|un tour et demi|1 volta e meia',
    { airScrewTurns: 1.5 },
  ],
  ['Tempo', '"48""35"|48,35|0:48.35', { lapTimeS: 48.35 }],
  ['Time', '1:02.35|62.35', { lapTimeS: 62.35 }],
  ['Ethanol', 'E10|10%|10', { ethanolPercent: 10 }],
  ['Session', 'Quali|Zeittraining', { outing: 'qualifying' }],
  ['Running time', '12,5|12:30|00:12:30|12.5 min', { durationS: 750 }],
  ['Gearing;Tires', '12/80;Mojo D5', { gearing: '12/80', tyres: 'Mojo D5' }],
])('under %s, %s read as %j', async (header, cells, values) => {
  const rows = cells.split('|');
  expect((await plan(runs(header, ...rows))).entries).toMatchObject(
    rows.map(() => ({ ...values, note: '' })),
  );
});

test.each(['Jetting', 'How it felt'])(
  'verdicts are found under “%s”, and a run may lack one, or its air',
  async (header) => {
    const words = ['a little rich', "un po' grassa", 'etwas zu mager', 'un peu pauvre', 'fat', ''];
    const { entries } = await plan([
      `Kart,Engine,Main,${header}`,
      ...words.map((word) => `Blue,Senior Evo,128,${word}`),
    ]);
    expect(entries).toMatchObject(
      ['rich', 'rich', 'lean', 'lean', 'rich', null].map((verdict) => ({
        kind: 'runs',
        verdict,
        weather: null,
      })),
    );
  },
);

test.each(['2 from bottom', '2ª dal basso', '2 von unten', '2-3'])(
  'clip “%s” is not taken for 2',
  async (cell) => {
    expect(problemsOf(await plan(runs('Clip', cell)))).toEqual(['2 notANumber']);
  },
);

test('a pressure in bar that suits a tyre makes a bad row', async () => {
  const rows = ['0,9', '1,009'].map((bar) => `Senior Evo;128;20;${bar};0`);
  const planned = await plan(['Motor;HD;Temp °C;Luftdruck (bar);Höhe (m)', ...rows]);
  expect([problemsOf(planned), planned.entries.length]).toEqual([['2 tyrePressure'], 1]);
});

test('assumed air suits the altitude, and each record says what was assumed', async () => {
  await bringIn([
    'Engine,Main jet,Temp (°C),Humidity,Altitude (m),Kart,Verdict,Notes',
    'Senior Evo,120,20,30,1500,,,',
    'Senior Evo,120,20,,1500,Blue,rich,Smoky',
  ]);
  const [[setup], [note], [run]] = await Promise.all(
    ['setups', 'notes', 'runs'].map((kind) => selectRecords(services().db, kind)),
  );
  // The ICAO standard atmosphere at 1,500 m.
  expect(localPressureOf(setup.weather)).toBeCloseTo(845.6, 1);
  expect(setup.weather.origins).toEqual({
    temperatureC: 'typed',
    humidityPct: 'typed',
    pressureHpa: 'assumed',
  });
  expect(run.weather.origins.humidityPct).toBe('assumed');
  expect(note.text).toMatch(/^seaLevelPressureHpa,needle,clip/);
  expect(run.note).toMatch(/^Smoky\nhumidityPct,seaLevelPressureHpa/);
});

test('a full stop or wide letters make no second kart', async () => {
  const rows = ['Blue', 'blue.', 'Ｂｌｕｅ', 'Blue 2'].map((kart) => `${kart},Senior Evo,128,98,rich`);
  const { owners, entries } = await plan(['Kart,Engine,Main jet,RAD (%),Verdict', ...rows]);
  expect([entries.length, ...owners.neededBy(entries).karts.map(({ name }) => name)]).toEqual([
    4,
    'Blue',
    'Blue 2',
  ]);
});

test('a kart takes no run with another restrictor', async () => {
  const rows = [20, 22].map((mm) => `Blue,Mini Evo,118,98,rich,exhaust ${mm} mm`);
  expect(problemsOf(await plan(['Kart,Engine,Main jet,RAD (%),Verdict,Restrictor', ...rows]))).toEqual([
    '3 kartHasOtherEngine',
  ]);
});

test('a cancelled import writes nothing', async () => {
  const before = await storedRows();
  expect(await confirm(await plan([HEADER, ROW]), {}, () => Promise.reject(new WriteCancelled()))).toBe(
    false,
  );
  expect(await storedRows()).toEqual(before);
});

test('a file past a limit, or in another encoding, is refused', async () => {
  const huge = { name: 'log.csv', sizeBytes: 51 * 2 ** 20, bytes: () => Promise.reject(new Error('read')) };
  await expect(openLogbook(huge)).rejects.toThrow('tooLarge');
  await expect(plan(`${HEADER}${'\n1,2'.repeat(100_100)}`)).rejects.toThrow('tooManyRows');
  await expect(plan(Buffer.from(`${HEADER}\n${ROW}`, 'latin1'))).rejects.toThrow('notUtf8');
}, 60_000);

test('whatever is read from a mangled logbook can be stored', async () => {
  const clean = `${HEADER},Kart,Verdict\n${ROW},,\n${ROW},Blue,rich\n`;
  const put = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('"', ',', '\n', '-', '9', '1e9'),
  );
  let accepted = 0;
  const property = fc.asyncProperty(
    fc.array(fc.tuple(fc.nat(clean.length), fc.nat(4), put), { maxLength: 4 }),
    async (edits) => {
      const mangled = edits.reduce(
        (text, [at, cut, more]) => text.slice(0, at) + more + text.slice(at + cut),
        clean,
      );
      const planned = await plan(mangled).catch((error) => expect(error.code).toBeDefined());
      if (!planned) return;
      expect(await confirm(planned)).toBe(true);
      accepted += planned.entries.length + planned.known;
    },
  );
  await fc.assert(property, SEEDED);
  expect(accepted).toBeGreaterThan(20);
}, 60_000);

const SAMPLES = '../shared/logbooks';

(existsSync(SAMPLES) ? describe : describe.skip)(`the logbooks in ${SAMPLES}, where they are at hand`, () => {
  async function read(name: string, answers = {}) {
    const planned = await plan(readFileSync(`${SAMPLES}/${name}.csv`), answers);
    expect(planned.questions.map(({ kind, subject }) => `${kind}:${subject}`)).toEqual(Object.keys(answers));
    const lines = planned.entries.map(
      (run) => `${clockOf(run).slice(5)} ${run.mainJet} ${run.verdict}${run.wet ? ' wet' : ''}`,
    );
    return { ...planned, lines };
  }

  test('rain and afternoons', async () => {
    const { lines } = await read('rain-and-afternoons');
    expect(lines.slice(1)).toEqual([
      '07-18 11:30 124 right',
      '07-18 14:30 124 lean',
      '07-25 10:00 130 rich wet',
      '07-25 11:00 128 rich wet',
      '07-25 12:00 126 rich wet',
    ]);
  });

  test('ditto marks', async () => {
    const { lines, entries } = await read('ditto-marks', {
      'unit:Altitudine': 'metre',
      'pressureKind:Lonato': 'seaLevel',
    });
    expect(lines.slice(1)).toEqual([
      '03-14 11:15 130 rich',
      '03-14 14:30 130 lean wet',
      '03-15 09:30 132 right',
      '03-15 11:00 130 right',
      '03-15 15:00 126 lean',
    ]);
    const { kartId, trackId } = entries[0];
    expect(entries).toMatchObject(
      [48.35, 47.982, 58.4, 48.1, 47.9, 47.7].map((lapTimeS) => ({
        lapTimeS,
        kartId,
        trackId,
        needle: 'K57',
        airScrewTurns: 1.5,
      })),
    );
  });

  test('as typed', async () => {
    const planned = await read('as-typed', {
      'mark:Elev (ft)': 'thousands',
      'pressureKind:New Castle': 'seaLevel',
      'wetNote:rain': 'wet',
      'pressureKind:Utah Motorsports': 'seaLevel',
    });
    expect(planned.lines.slice(2)).toEqual([
      '05-16 14:30 125 lean',
      '05-17 10:00 132 rich wet',
      '06-06 09:00 118 right',
      '06-06 13:00 116 right',
      '06-07 13:00 117 right',
    ]);
    expect(problemsOf(planned)).toEqual(['8 notANumber', '11 notANumber', '13 future', '14 summary']);
  });
});
