import type { ComponentType, ReactNode } from 'react';
import { createStore } from 'zustand';
import type { Navigator } from '../../core/ports/navigator';
import { readRoutePath, routePath } from '../../core/routePath';
import { PRESENTATION, type Route, type TabName } from '../../core/routes';
import { newId } from '../ids';

export type Entry = { id: string; route: Route };

/** A screen under a sheet is still `inSight`. */
export type FrameProps = { route: Route; isTop: boolean; inSight: boolean };

export type Views = {
  /** Goes around each React root: one in a browser, one a screen on a phone. */
  Providers: ComponentType<{ children: ReactNode }>;
  Frame: ComponentType<FrameProps>;
};

/** What the system draws around the app: its bars, and the ground behind a moving screen. */
export type Surround = { language: string; dark: boolean; ground: string; bars: string };

/** Shows the stack on one platform, and feeds that platform's Back and links into it. */
export type NavigationDriver = {
  /** Called as the app loads. Nothing is drawn until `ready` settles, and `openingTab` is asked only then. */
  start(views: Views, ready: Promise<unknown>, openingTab: () => TabName): void;
  setSurround(surround: Surround): void;
};

/** The id of the first entry, and of the one screen in which every tab is drawn. */
export const ROOT = 'root';

const rootOn = (name: TabName): Entry => ({ id: ROOT, route: { name, params: {} } });
const FRESH = rootOn('simulation');

/**
 * What Back leads through: the opening tab, then another tab if one is chosen, then the screens above that. It
 * changes at once, and the driver catches up in its own time, so calls may follow each other faster than a
 * transition or the browser's history can.
 */
export const stack = createStore<readonly Entry[]>(() => [FRESH]);

export function setStack(entries: readonly Entry[]): void {
  stack.setState(entries, true);
}

export const topOf = (entries: readonly Entry[]): Entry => entries.at(-1) ?? FRESH;

export const pathOf = ({ route }: Entry): string => routePath(route.name, route.params);

/** Makes this the opening tab, unless the user has gone somewhere already. */
export function openOn(tab: TabName): void {
  if (stack.getState().length === 1) setStack([rootOn(tab)]);
}

const isTab = ({ route }: Pick<Entry, 'route'>) => PRESENTATION[route.name] === 'tab';

/** The screens to draw: the root, showing the current tab, and those above it. */
export const screensOf = (entries: readonly Entry[]): readonly Entry[] => [
  { id: ROOT, route: tabOf(entries) },
  ...entries.filter((entry) => !isTab(entry)),
];

export const tabOf = (entries: readonly Entry[]): Route => topOf(entries.filter(isTab)).route;

/** How many of the entries that a driver shows are still wanted. */
export function countKept(shown: readonly Entry[], wanted: readonly Entry[]): number {
  const firstGone = shown.findIndex((entry, index) => entry.id !== wanted[index]?.id);
  return firstGone === -1 ? shown.length : firstGone;
}

/** The stack after following a link. One that leads nowhere, or to the top screen, leaves it as it is. */
export function withPath(entries: readonly Entry[], path: string): readonly Entry[] {
  const route = readRoutePath(path);
  if (!route || path === pathOf(topOf(entries))) return entries;
  if (!isTab({ route })) return [...entries, { id: newId(), route }];
  const place = entries.findIndex((entry) => entry.route.name === route.name);
  return place === -1 ? [...entries.slice(0, 1), { id: newId(), route }] : entries.slice(0, place + 1);
}

export function openPath(path: string): void {
  setStack(withPath(stack.getState(), path));
}

export const navigator: Navigator = {
  open: (name, params) => openPath(routePath(name, params)),
  back: () => setStack(stack.getState().slice(0, Math.max(1, stack.getState().length - 1))),
  home: () => setStack(stack.getState().filter(isTab)),
};
