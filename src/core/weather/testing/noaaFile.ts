const HEADER =
  'raw_text,station_id,observation_time,latitude,longitude,temp_c,dewpoint_c,altim_in_hg,sea_level_pressure_mb,sky_cover,sky_cover,elevation_m';

/** 20 °C with a dew point of 9.3 °C is 50% humidity, and 29.92 inHg is 1013.2 hPa. */
const REPORT = {
  id: 'XAAA',
  time: '2026-05-02T07:30:00.000Z',
  lat: 45.4,
  lon: 10.3,
  temperature: 20,
  dewPoint: 9.3,
  inHg: 29.92,
  elevation: 100,
};

type Report = Partial<Record<keyof typeof REPORT, string | number>>;

/** Made-up reports in the layout of NOAA's `metars.cache.csv`. */
export function noaaCsv(reports: readonly Report[]): string {
  const rows = reports.map((report) => {
    const { id, time, lat, lon, temperature, dewPoint, inHg, elevation } = { ...REPORT, ...report };
    return [
      `"METAR ${id}"`,
      id,
      time,
      lat,
      lon,
      temperature,
      dewPoint,
      inHg,
      999.9,
      'FEW',
      '',
      elevation,
    ].join();
  });
  return `${[HEADER, ...rows].join('\n')}\n`;
}

/** Reports spread evenly over the globe, on a Fibonacci spiral. */
export const worldReports = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    id: `X${index}`,
    lat: (Math.asin((2 * index + 1) / count - 1) * 180) / Math.PI,
    lon: ((index * 137.507764) % 360) - 180,
  }));
