import i18next from 'i18next';
import { blankAirDraft } from '../../core/airDraft/draft';
import { withMode } from '../../core/airDraft/edit';
import { resolveAir } from '../../core/airDraft/resolve';
import { track, typeIn } from '../../core/airDraft/testing/forms';
import { createFormat } from '../../i18n/format';
import { startI18n } from '../../i18n/language';
import { airBlocker, airSummary } from './airText';

beforeAll(startI18n);

const inEnglish = (words, subject) =>
  words(subject, i18next.t, createFormat('en-GB', 'metric', i18next.t))?.replace(/\u00a0/g, ' ');

const MILD = { temperatureC: 20, humidityPct: 50 };

test.each([
  [{}, null, 'Enter the temperature.'],
  [{ humidityPct: 120 }, null, 'Humidity: Must be from 0 to 100%.'],
  [{ ...MILD, pressureHpa: 1013 }, null, 'Is the pressure from a weather app, or from a meter here?'],
  [
    { ...MILD, pressureHpa: 835 },
    'seaLevel',
    '835 hPa looks like a meter here, not a weather app. Say which it is.',
  ],
  [{ ...MILD, pressureHpa: 835 }, 'local', undefined],
])('%j at a high track that remembers %s is blocked by: %s', (figures, kind, words) => {
  expect(inEnglish(airBlocker, resolveAir(typeIn(figures), track('Denver', 1600, kind)))).toBe(words);
});

test.each([
  ['humidityPct', { temperatureC: 24 }, '24 °C · 0 m · humidity and pressure assumed'],
  [
    'dewPointC',
    { temperatureC: 24, dewPointC: 9, pressureHpa: 1010 },
    '24 °C · dew point 9 °C · 1010 hPa local',
  ],
  ['densityAltitudeM', { densityAltitudeM: 1250 }, '1250 m density altitude'],
])('air given as %s is summed up as it was entered', (mode, figures, words) => {
  const draft = typeIn(figures, withMode(blankAirDraft({ altitudeM: 0, assumes: true }), mode));
  expect(inEnglish(airSummary, resolveAir(draft, null).weather)).toBe(words);
});
