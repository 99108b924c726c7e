/** Every screen and its parameters. Parameters are text, so that each route is also a link. */
export type RouteParams = {
  today: Record<never, string>;
  simulation: Record<never, string>;
  logbook: Record<never, string>;
  garage: Record<never, string>;
  /** Creates a setup, or edits the one named. */
  wizard: { setupId?: string; kartId?: string };
  setup: { setupId: string };
  /** With no setup, gives a starting jet for an engine. */
  adapt: { setupId?: string };
  weather: Record<never, string>;
  /** `setupIds` is comma-separated. */
  compare: { setupIds?: string };
  parts: Record<never, string>;
  rules: Record<never, string>;
  kart: { kartId: string };
  engine: { engineId: string };
  fuels: Record<never, string>;
  run: { runId: string };
  /** `day` is any of its days, as 2026-05-02. With `kartId` it shows that kart alone. */
  weekend: { day: string; trackId?: string; kartId?: string };
  addRun: { day?: string; trackId?: string; kartId?: string };
  share: { setupId: string };
  /** With no code, takes pasted text. */
  receive: { code?: string };
  importCsv: Record<never, string>;
  /** For a `backup` or a file of `stations` that was picked somewhere else. */
  openFile: { kind?: string };
  sensor: Record<never, string>;
  importMeter: Record<never, string>;
  importLogger: Record<never, string>;
  tracks: Record<never, string>;
  preferences: Record<never, string>;
  recent: Record<never, string>;
  help: Record<never, string>;
  helpTopic: { topic: string };
  symptoms: { kartId?: string };
  plan: Record<never, string>;
  /** Of a setup or a kart; with neither, of the reference. */
  jetChart: { setupId?: string; kartId?: string };
};

export type RouteName = keyof RouteParams;
export type Route = { [Name in RouteName]: { name: Name; params: RouteParams[Name] } }[RouteName];

export const TABS = ['today', 'simulation', 'logbook', 'garage'] as const satisfies RouteName[];
export type TabName = (typeof TABS)[number];

/**
 * A tab lies under everything else. A page joins the stack, a modal covers it, and a sheet rises over a screen
 * that stays in view.
 */
export const PRESENTATION: Record<RouteName, 'tab' | 'page' | 'modal' | 'sheet'> = {
  today: 'tab',
  simulation: 'tab',
  logbook: 'tab',
  garage: 'tab',
  wizard: 'modal',
  setup: 'page',
  adapt: 'modal',
  weather: 'sheet',
  compare: 'page',
  parts: 'page',
  rules: 'page',
  kart: 'page',
  engine: 'page',
  fuels: 'page',
  run: 'modal',
  weekend: 'page',
  addRun: 'modal',
  share: 'page',
  receive: 'page',
  importCsv: 'modal',
  openFile: 'modal',
  sensor: 'page',
  importMeter: 'modal',
  importLogger: 'modal',
  tracks: 'page',
  preferences: 'page',
  recent: 'sheet',
  help: 'page',
  helpTopic: 'sheet',
  symptoms: 'page',
  plan: 'page',
  jetChart: 'page',
};

type NeedsParams = { [Name in RouteName]: Record<never, string> extends RouteParams[Name] ? never : Name };

/** What a link must carry to open each screen that cannot do without. */
export const REQUIRED_PARAMS: { [Name in NeedsParams[RouteName]]: readonly (keyof RouteParams[Name])[] } = {
  setup: ['setupId'],
  kart: ['kartId'],
  engine: ['engineId'],
  run: ['runId'],
  weekend: ['day'],
  share: ['setupId'],
  helpTopic: ['topic'],
};
