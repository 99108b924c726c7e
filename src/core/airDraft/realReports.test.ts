import { airDensityOf } from '../air/density';
import { localFromSeaLevel } from '../air/pressure';
import { air } from '../fixtures/tunes';
import { readObservationFile } from '../weather/observationFile';
import { publishedFile, publishedTest } from '../weather/testing/published';
import { blankAirDraft } from './draft';
import { assumedExtremes } from './extremes';
import { doubtPressure } from './pressureCheck';
import { resolveAir } from './resolve';
import { NOW, typeIn } from './testing/forms';

const reports = () =>
  ['2025-01-27', '2026-03-24']
    .flatMap((day) => readObservationFile(publishedFile(`${day}/metars.cache.csv.gz`), NOW).observations)
    .map(({ temperatureC, humidityPct, pressureHpa, elevationM }) =>
      air({ temperatureC, humidityPct, pressureHpa, pressureKind: 'seaLevel', altitudeM: elevationM }),
    );

const share = (items, holds) => items.filter(holds).length / items.length;

publishedTest(
  'a barometer taken for a weather app is nearly always asked about, and a true figure seldom',
  () => {
    const high = reports().filter(({ altitudeM }) => altitudeM > 50);
    const barometer = (real) => ({
      ...real,
      pressureHpa: localFromSeaLevel(real.pressureHpa, real.altitudeM),
    });
    const lean = high.filter((real) => Math.sqrt(airDensityOf(barometer(real)) / airDensityOf(real)) < 0.985);
    expect(lean.length).toBeGreaterThan(2000);
    expect(share(lean.map(barometer), doubtPressure)).toBeGreaterThan(0.99);
    expect(share(high, doubtPressure)).toBeLessThan(0.025);
    expect(share(high, (real) => doubtPressure({ ...barometer(real), pressureKind: 'local' }))).toBeLessThan(
      0.001,
    );
  },
);

publishedTest(
  'temperature and altitude give a 130 within one number, and the extremes hold the real air',
  () => {
    const pairs = reports().map((real) => {
      const { temperatureC, altitudeM } = real;
      const { weather } = resolveAir(
        typeIn({ temperatureC, altitudeM }, blankAirDraft({ assumes: true })),
        null,
      );
      return { real: airDensityOf(real), weather, ...assumedExtremes(weather) };
    });
    const withinOne = ({ real, weather }) =>
      Math.abs(130 * (airDensityOf(weather) / real) ** 0.25 - 130) <= 1;
    const held = ({ real, thinnest, densest }) =>
      real >= airDensityOf(thinnest) && real <= airDensityOf(densest);
    expect(share(pairs, withinOne)).toBeGreaterThan(0.98);
    expect(share(pairs, held)).toBeGreaterThan(0.95);
  },
);
