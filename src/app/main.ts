import { startI18n } from '../i18n/language';
import { driver } from '../platform/navigation/driver';
import { takeUpdate } from '../platform/updates';
import { start } from '../state/start';
import { useDatabaseStatus } from '../state/status';
import { Frame } from './Frame';
import { followLanguage } from './language';
import { loadScreen, prefetchScreens } from './loadScreen';
import { Providers } from './Providers';
import { ports } from './ports';

startI18n();
start(ports);

const alone = new Promise<boolean>((resolve) =>
  useDatabaseStatus.subscribe(({ state }) => state !== 'opening' && resolve(state !== 'waiting')),
);

// The first screen is drawn once, in the user's own language and theme.
const ready = Promise.all([alone.then(followLanguage), takeUpdate(alone), loadScreen('home')]);

driver.start({ Providers, Frame }, ready);
ready.then(prefetchScreens);
