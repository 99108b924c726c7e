import { localPressureOf } from '../air/pressure';
import { MODEL } from '../fixtures/tunes';
import { finish } from '../steps';
import { writeDate } from '../text/dates';
import { withAssumptionsNoted } from './assumptions';
import { readNumber } from './cells';
import { recognise } from './columns';
import { COLUMN_NAMES } from './fields';
import { planImport } from './plan';
import { readSheet } from './sheet';

const CONTEXT = { ids: new Set(), karts: [], tracks: [], model: MODEL, now: '2026-06-01T00:00:00.000Z' };
const plan = (...lines) =>
  finish(planImport(finish(readSheet(Buffer.from(lines.join('\n')))).sheet, {}, CONTEXT));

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
])('a logbook is read in its own language: %s', (header, row) => {
  const { records, badRows, questions } = plan(header, row);
  expect({ badRows, questions }).toEqual({ badRows: [], questions: [] });
  expect(records.runs).toMatchObject([
    {
      verdict: 'rich',
      wet: true,
      note: '',
      tune: {
        presetId: 'rotax-senior',
        evo: false,
        mainJet: 165,
        clip: 3,
        airScrewTurns: 1.5,
        oilPercent: 2.5,
        fuelDensity: 0.745,
        weather: {
          temperatureC: 18.5,
          humidityPct: 55,
          pressureHpa: 1009.5,
          pressureKind: 'seaLevel',
          altitudeM: 420,
        },
      },
    },
  ]);
  expect(writeDate(Date.parse(records.runs[0].at))).toBe('2026-03-07 14:30');
});

test('no heading is claimed by two fields', () => {
  const claimed = Object.entries(COLUMN_NAMES).flatMap(([field, names]) =>
    names.split(', ').filter((name) => recognise(name)?.field !== field),
  );
  expect(claimed).toEqual([]);
});

test.each(['2 from bottom', '2ª dal basso', '2 von unten', '2-3'])('clip “%s” is not taken for 2', (cell) => {
  expect(readNumber('clip', cell, 'none').ok).toBe(false);
});

test.each([
  ['0,9', [{ code: 'tyrePressure', cell: '0,9' }]],
  ['1,009', undefined],
])('a pressure of %s bar at sea level has the problems %j', (pressure, problems) => {
  const { badRows, records } = plan(
    'Motor;HD;Temp °C;Luftdruck (bar);Höhe (m)',
    `Senior Evo;128;20;${pressure};0`,
  );
  expect(badRows[0]?.problems).toEqual(problems);
  expect(records.setups).toHaveLength(problems ? 0 : 1);
});

test('assumed air suits the altitude, and each record says what was assumed', () => {
  const planned = plan(
    'Engine,Main jet,Temp (°C),Humidity,Altitude (m),Kart,Verdict,Notes',
    'Senior Evo,120,20,30,1500,,,',
    'Senior Evo,120,20,,1500,Blue,rich,Smoky',
  );
  const air = (fills) =>
    fills
      .map(({ field }) => field)
      .filter((field) => /Pressure|humid/.test(field))
      .join();
  const { setups, notes, runs } = withAssumptionsNoted(planned, air);
  // The ICAO standard atmosphere at 1,500 m.
  expect(localPressureOf(setups[0].weather)).toBeCloseTo(845.6, 1);
  expect(notes).toMatchObject([{ setupId: setups[0].id, text: 'seaLevelPressureHpa' }]);
  expect(runs[0].note).toBe('Smoky\nhumidityPct,seaLevelPressureHpa');
});

test.each([
  {},
  { 'fill:humidityPct': 80, 'fill:seaLevelPressureHpa': 1021, 'fill:needle': 'K27', 'fill:clip': 1 },
])('a row keeps the id that the first release gave it, with %j filled in', (answers) => {
  const { sheet } = finish(
    readSheet(Buffer.from('Engine,Main jet,Temp (°C),Altitude (m)\nSenior Evo,120,20,1500')),
  );
  expect(finish(planImport(sheet, answers, CONTEXT)).records.setups[0].id).toBe('csv-22aa6f58bdd6d0a1-1');
});

test('a full stop or wide letters make no second kart', () => {
  const rows = ['Blue', 'blue.', 'Ｂｌｕｅ', 'Blue 2'].map((kart) => `${kart},Senior Evo,128,98,rich`);
  const { karts, runs } = plan('Kart,Engine,Main jet,RAD (%),Verdict', ...rows).records;
  expect(karts.map(({ name }) => name)).toEqual(['Blue', 'Blue 2']);
  expect(runs).toHaveLength(4);
});

const RUN_HEADER = 'Kart,Engine,Main jet,RAD (%),Verdict';
const RUN_ROW = 'Blue,Senior Evo,128,98,rich';

test.each([
  ['Conditions,Wet', 'cloudy,yes'],
  ['Rain,Track condition', 'no,wet'],
  ['Weather,Track', 'cloudy,wet'],
  ['Wet,Forecast', 'no,rain'],
])('under %s, “%s” is asked about', (headers, cells) => {
  const { records, questions } = plan(`${RUN_HEADER},${headers}`, `${RUN_ROW},${cells}`);
  expect(questions).toMatchObject([{ kind: 'wet', subject: cells.replace(',', ' · ') }]);
  expect(records.runs).toEqual([]);
});

test.each([
  ['Wet,Weather', 'yes,drizzle', { wet: true, note: 'Weather: drizzle' }],
  ['Wet,Weather', ',rain', { wet: true, note: 'Weather: rain' }],
  ['Weather,Track', 'cloudy,dry', { wet: false, note: 'Track: dry' }],
])('under %s, “%s” is read as %j', (headers, cells, run) => {
  expect(plan(`${RUN_HEADER},${headers}`, `${RUN_ROW},${cells}`).records).toMatchObject({
    runs: [run],
    tracks: [],
  });
});

test('a day of the week is taken neither for the date beside it nor for the weather', () => {
  const [run] = plan(`Day,Date,${RUN_HEADER}`, `Sun,2026-05-03,${RUN_ROW}`).records.runs;
  expect(writeDate(Date.parse(run.at))).toMatch(/^2026-05-03/);
  expect(run.note).toBe('Day: Sun');
});

test('a kart takes no run with another restrictor', () => {
  const rows = [20, 22].map((mm) => `Blue,Mini Evo,118,98,rich,exhaust ${mm} mm`);
  const { records, badRows } = plan(`${RUN_HEADER},Restrictor`, ...rows);
  expect(records.runs).toMatchObject([{ tune: { restrictor: 'exhaust20' } }]);
  expect(badRows).toEqual([{ line: 3, problems: [{ code: 'kartHasOtherEngine', cell: 'Blue' }] }]);
});
