import type { TabName } from '../core/routes';
import { unitsOfRegion } from '../core/units/region';
import { startI18n } from '../i18n/language';
import { deviceLanguages } from '../platform/deviceLanguages';
import { isFirstVisit } from '../platform/firstVisit';
import { driver } from '../platform/navigation/driver';
import { openOn } from '../platform/navigation/stack';
import { takeUpdate } from '../platform/updates';
import { start } from '../state/database/start';
import { useDatabaseStatus } from '../state/database/status';
import { startInUnits } from '../state/preferences/firstUnits';
import { useStore } from '../state/store';
import { Frame } from './Frame';
import { followLanguage } from './language';
import { loadScreen, prefetchScreens } from './loadScreen';
import { Providers } from './Providers';
import { ports } from './ports';
import { followChosenSensor } from './sensor';

startI18n();
start(ports);
followChosenSensor();

const alone = new Promise<boolean>((resolve) =>
  useDatabaseStatus.subscribe(({ state }) => state !== 'opening' && resolve(state !== 'waiting')),
);

const openingTab = () => (useStore.getState().karts.length > 0 ? 'today' : 'simulation');

// The database may also open long after the start: once another window lets it go, or from a backup.
useDatabaseStatus.subscribe(({ state }) => state === 'ready' && openOn(openingTab()));

// A screen that fails to load says so when it is shown.
const load = (tab: TabName) => loadScreen(tab).catch(() => {});

// The likelier tab loads while the database opens. A first visit has no kart yet.
load(isFirstVisit() ? 'simulation' : 'today');

const regionsUnits = unitsOfRegion(
  deviceLanguages()[0] ?? '',
  new Intl.DateTimeFormat().resolvedOptions().timeZone,
);

// A database that did not open has a screen of its own.
const takeRegionsUnits = () => startInUnits(regionsUnits).catch(() => {});

// The first screen is drawn once, in the user's own language, units and theme.
const ready = Promise.all([
  alone.then(followLanguage),
  alone.then(takeRegionsUnits),
  takeUpdate(alone),
  alone.then(() => load(openingTab())),
]);

driver.start({ Providers, Frame }, ready, openingTab);
ready.then(prefetchScreens);
