const RUN = {
  vehicle: '12',
  driver: 'Driver 1',
  track: 'Test track',
  date: 'Saturday, May 4, 2024',
  time: '2:05 PM',
  lapTimesS: [55.312, 54.021, 54.4],
  peakRpm: 13_800,
  maxSpeedKmh: 112.5,
  /** 0 for no probe. */
  exhaustTempC: 640,
  waterTempC: 58.5,
};

export type MadeUpRun = Partial<typeof RUN>;

const AIM_RATE = 20;
const WAY_OUT_S = 31.5;
const WAY_IN_S = 12;
/** Channels that no figure comes from, to make a row as long as a real one: name, unit and value. */
const OTHER_CHANNELS = [
  ['GPS Nsat', ' ', '11'],
  ['GPS SpdAccuracy', 'm/s', '60.5000'],
  ['GPS Altitude', 'm', '120.2500'],
  ['GPS Latitude', 'deg', '45.00000000'],
  ['GPS Longitude', 'deg', '10.00000000'],
  ['GPS Radius', 'm', '10000.0000'],
  ['Logger Temperature', '°C', '26.4'],
  ['Int Batt Voltage', 'V', '3.9'],
  ...['LatAcc', 'LonAcc'].map((name) => [`GPS ${name}`, 'g', '-0.4312']),
  ...['Slope', 'Heading', 'Gyro'].map((name) => [`GPS ${name}`, 'deg', '-34.8480']),
  ...['X', 'Y', 'Z'].flatMap((axis) => [
    [`Accelerometer${axis}`, 'g', '-0.33'],
    [`Gyro${axis}`, 'deg/s', '13.7'],
  ]),
];

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Speed, rpm, water and exhaust, which swing between 60% of their peak and the peak. */
function sample(run: typeof RUN, index: number): string[] {
  const share = 0.8 + 0.2 * Math.cos((index * Math.PI) / 10);
  return [
    (run.maxSpeedKmh * share).toFixed(4),
    (run.peakRpm * share).toFixed(0),
    (run.waterTempC * share).toFixed(1),
    (run.exhaustTempC * share).toFixed(1),
  ];
}

const minutesAndSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${(seconds % 60).toFixed(3).padStart(6, '0')}`;

/** A Race Studio export of a run with these figures. `rate` is in samples a second. */
export function madeUpAimFile({ rate = AIM_RATE, ...figures }: MadeUpRun & { rate?: number } = {}): string {
  const run = { ...RUN, ...figures };
  const segments = [WAY_OUT_S, ...run.lapTimesS, WAY_IN_S];
  const durationS = Math.round(sum(segments));
  const crossings = segments.slice(1).map((_, index) => Number(sum(segments.slice(0, index + 1)).toFixed(3)));
  const [names, units, values] = [0, 1, 2].map((part) =>
    OTHER_CHANNELS.map((channel) => channel[part]).join(),
  );
  return [
    'Format,AiM CSV File',
    `Session,"${run.track}"`,
    `Vehicle,"${run.vehicle}"`,
    `Racer,"${run.driver}"`,
    `Date,"${run.date}"`,
    `Time,${run.time}`,
    `Sample Rate,${rate}`,
    `Duration,${durationS}`,
    'Segment,Session',
    `Beacon Markers,${crossings},${durationS}`,
    `Segment Times,${segments.map(minutesAndSeconds)}`,
    '',
    `Time,${names},GPS Speed,RPM,Water Temp,Exhaust Temp`,
    `s,${units},km/h,rpm,°C,°C`,
    '',
    ...Array.from(
      { length: durationS * rate },
      (_, index) => `${(index / rate).toFixed(3)},${values},${sample(run, index)}`,
    ),
    '',
  ].join('\r\n');
}

/** A Race Studio export of about this many characters. */
export function madeUpAimFileOfSize(characters: number): string {
  const perSecond = madeUpAimFile({ lapTimesS: [] }).length / (WAY_OUT_S + WAY_IN_S);
  const laps = Math.round((characters / perSecond - WAY_OUT_S - WAY_IN_S) / 55);
  return madeUpAimFile({ lapTimesS: Array.from({ length: laps }, (_, lap) => 54.7 + (lap % 7) / 10) });
}

/** An Alfano export of a run with these figures: the water on T1 and the exhaust on T2. */
export function madeUpAlfanoFile(figures: MadeUpRun = {}): string {
  const run = { ...RUN, ...figures };
  const rows = run.lapTimesS.flatMap((lapS, lap) => {
    const startS = sum(run.lapTimesS.slice(0, lap));
    return Array.from({ length: Math.ceil(lapS * 10) }, (_, index) => [
      ...(index === 0 ? [lap + 1, lapS] : ['', '']),
      (startS + index / 10).toFixed(2),
      index / 10,
      ...sample(run, index),
    ]);
  });
  const names = 'Lap;Time Lap;Absolute Time;Time;Speed GPS;RPM;T1;T2';
  return [names, ...rows.map((row) => row.join(';')), ''].join('\n');
}
