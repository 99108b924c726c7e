import { readField } from '../../src/core/typing/readField';
import { readMetar } from '../../src/core/weather/metar';
import { nearestAmong } from '../../src/core/weather/nearest';
import { readObservationFile } from '../../src/core/weather/observationFile';

export type WeatherInput = { files: number[][]; metars: string[]; typed: string[] };

/** Everything that reads weather, on input that can pass as JSON. */
export function readWeather({ files, metars, typed }: WeatherInput) {
  const read = files.map((bytes) => readObservationFile(Uint8Array.from(bytes), '2026-05-02T08:00:00Z'));
  return {
    files: read,
    nearest: read.map((file) => file.ok && nearestAmong(file.observations)({ lat: 45, lon: 10 }, 3)),
    metars: metars.map(readMetar),
    typed: typed.map((text) => readField('pressureHpa', text, 'metric')),
  };
}
