import type { StoredRun, Verdict } from '../records/run';

/** `jet` is the known-good one, and the rest is what the logger shows on an ordinary dry run. */
export const KARTS = [
  {
    name: 'Mini 7',
    type: { presetId: 'rotax-mini', evo: true, restrictor: 'exhaust22' },
    jet: 117,
    speedKmh: 96,
    rpm: 12_400,
    gearing: '13/78',
  },
  {
    name: 'Junior 14',
    type: { presetId: 'rotax-junior', evo: true, restrictor: null },
    jet: 129,
    speedKmh: 109,
    rpm: 13_100,
    gearing: '12/76',
  },
  {
    name: 'Senior 21',
    type: { presetId: 'rotax-senior', evo: true, restrictor: null },
    jet: 128,
    speedKmh: 118,
    rpm: 13_900,
    gearing: '12/78',
  },
] as const;
export type ExampleKart = (typeof KARTS)[number];

type Result = readonly [mainJet: number, verdict: Verdict | null, lapTimeS: number, exhaustTempC: number];

export type Session = {
  when: { daysAgo: number; hour: number } | { minutesAgo: number };
  air: readonly [temperatureC: number, humidityPct: number, pressureHpa: number];
  outing?: StoredRun['outing'];
  wet?: true;
  /** In the order of `KARTS`. */
  results: readonly Result[];
};

export const PRACTICE: Session = {
  when: { daysAgo: 1, hour: 9.5 },
  air: [17, 70, 1004],
  outing: 'practice',
  results: [
    [117, 'right', 61.92, 560],
    [129, 'right', 56.84, 588],
    [128, 'right', 54.31, 610],
  ],
};

export const RAIN: Session = {
  when: { daysAgo: 1, hour: 16.5 },
  air: [15, 97, 999],
  outing: 'heat',
  wet: true,
  results: [
    [119, 'right', 72.4, 505],
    [131, 'right', 67.18, 530],
    [132, 'rich', 65.05, 524],
  ],
};

export const MORNING: Session = {
  when: { minutesAgo: 190 },
  air: [9, 82, 1008],
  outing: 'practice',
  results: [
    [118, 'right', 61.7, 566],
    [128, 'lean', 56.95, 632],
    [128, 'right', 54.12, 628],
  ],
};

export const NOW: Session = { when: { minutesAgo: 10 }, air: [27, 42, 1001], results: [] };

/** An earlier visit, then two days. The Senior's first three practices are a jet test that ends too hot. */
export const SESSIONS: readonly Session[] = [
  {
    when: { daysAgo: 64, hour: 10 },
    air: [8, 75, 1009],
    outing: 'qualifying',
    results: [
      [119, 'rich', 62.6, 548],
      [130, 'right', 57.12, 590],
      [131, 'rich', 54.78, 602],
    ],
  },
  {
    when: { daysAgo: 64, hour: 15 },
    air: [13, 60, 1008],
    outing: 'final',
    results: [
      [117, 'right', 62.05, 565],
      [130, 'right', 56.9, 586],
      [128, 'right', 54.36, 622],
    ],
  },
  PRACTICE,
  {
    when: { daysAgo: 1, hour: 11 },
    air: [19, 58, 1004],
    outing: 'practice',
    results: [
      [117, null, 61.66, 562],
      [129, null, 56.61, 590],
      [126, 'right', 54.02, 640],
    ],
  },
  {
    when: { daysAgo: 1, hour: 12.5 },
    air: [21, 52, 1003],
    outing: 'practice',
    results: [
      [116, 'right', 61.48, 571],
      [129, null, 56.7, 584],
      [124, 'right', 54.4, 705],
    ],
  },
  {
    when: { daysAgo: 1, hour: 14.5 },
    air: [22, 50, 1002],
    outing: 'qualifying',
    results: [
      [116, 'right', 61.21, 570],
      [128, 'right', 56.33, 596],
      [126, 'right', 53.88, 636],
    ],
  },
  RAIN,
  MORNING,
  {
    when: { minutesAgo: 135 },
    air: [15, 66, 1007],
    outing: 'heat',
    results: [
      [118, 'right', 61.52, 558],
      [130, 'right', 56.48, 587],
      [127, 'right', 53.97, 631],
    ],
  },
  {
    // Too long ago to take a verdict, which has to make a run of the user's own.
    when: { minutesAgo: 75 },
    air: [21, 52, 1004],
    outing: 'heat',
    results: [
      [118, null, 61.74, 549],
      [130, null, 56.69, 578],
      [127, null, 54.06, 624],
    ],
  },
  NOW,
];
