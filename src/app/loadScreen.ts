import type { ComponentType } from 'react';
import type { RouteName, RouteParams } from '../core/routes';
import { dismissMissingScript } from './missingScript';
import { SCREENS } from './screens';

type Screens<Names extends RouteName> = { [Name in Names]?: ComponentType<RouteParams[Name]> };

// React.lazy would suspend even on a screen that has been fetched, and hold it back for some frames.
export const loadedScreens: Screens<RouteName> = {};

export async function loadScreen<Name extends RouteName>(name: Name): Promise<void> {
  const screens: Screens<Name> = loadedScreens;
  screens[name] = await SCREENS[name]().catch((error) => {
    // It is explained in the screen's place, if that is ever opened.
    dismissMissingScript(error);
    throw error;
  });
}

/** Leaves the first screen time to run its queries and draw. */
const FIRST_PAUSE_MS = 1000;
const PAUSE_MS = 50;

/** Most users have neither instrument. */
const ON_DEMAND: readonly string[] = ['sensor', 'importMeter'] satisfies RouteName[];

const pause = (ms: number) => new Promise((resume) => setTimeout(resume, ms));

/** Loads screens ahead of their first tap, one at a time, so that no tap waits long behind them. */
export async function prefetchScreens(): Promise<void> {
  await pause(FIRST_PAUSE_MS);
  for (const name of Object.keys(SCREENS).filter((key): key is RouteName => !ON_DEMAND.includes(key))) {
    await loadScreen(name).catch(() => {});
    await pause(PAUSE_MS);
  }
}
