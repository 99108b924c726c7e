/**
 * The stations that ship with the app. `npm run weather:refresh` writes `snapshot.refreshed.json` beside this
 * file, and Metro and Vite then resolve to that. Until then it is this sample, whose readings are made up.
 */
const station = (
  siteName: string,
  [lat, lon, elevationM]: number[],
  [temperatureC, humidityPct, pressureHpa]: number[],
) => ({
  siteName,
  lat,
  lon,
  elevationM,
  time: '2024-05-04T10:00Z',
  temperatureC,
  humidityPct,
  pressureHpa,
  sample: true,
});

const sample: unknown = [
  station('Sample Airfield', [52.1, -1.2, 95], [16.4, 71, 1012.6]),
  station('Sample Fenland', [53.0, -0.5, 60], [14.8, 78, 1011.2]),
  station('Sample Lakeside', [45.4, 10.3, 105], [23.5, 52, 1016.0]),
  station('Sample Plateau', [41.7, -1.0, 260], [25.1, 34, 1014.4]),
  station('Sample Foothills', [39.8, -104.7, 1650], [18.2, 28, 1019.3]),
  station('Sample Coast', [28.4, -81.3, 30], [29.0, 74, 1017.1]),
  station('Sample Highland', [-23.6, -46.7, 800], [21.7, 63, 1018.5]),
  station('Sample Desert', [26.2, 50.6, 5], [35.3, 38, 1007.8]),
  station('Sample Harbour', [-33.9, 151.1, 10], [17.6, 66, 1021.9]),
];

export default sample;
