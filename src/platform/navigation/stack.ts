import type { ComponentType, ReactNode } from 'react';
import { createStore } from 'zustand';
import type { Navigator } from '../../core/ports/navigator';
import { readRoutePath, routePath } from '../../core/routePath';
import type { Route } from '../../core/routes';
import { newId } from '../ids';

export type Entry = { id: string; route: Route };

export type Views = {
  /** Goes around each React root: one in a browser, one a screen on a phone. */
  Providers: ComponentType<{ children: ReactNode }>;
  Frame: ComponentType<{ route: Route; isTop: boolean }>;
};

/** What the system draws around the app: its bars, and the ground behind a moving screen. */
export type Surround = { language: string; dark: boolean; ground: string; bars: string };

/** Shows the stack on one platform, and feeds that platform's Back and links into it. */
export type NavigationDriver = {
  /** Called as the app loads. Nothing is drawn until `ready` settles. */
  start(views: Views, ready: Promise<unknown>): void;
  setSurround(surround: Surround): void;
};

export const HOME: Entry = { id: 'home', route: { name: 'home', params: {} } };

/**
 * The open screens, home first. It changes at once, and the driver catches up in its own time, so calls
 * may follow each other faster than a transition or the browser's history can.
 */
export const stack = createStore<readonly Entry[]>(() => [HOME]);

export function setStack(entries: readonly Entry[]): void {
  stack.setState(entries, true);
}

export const topOf = (entries: readonly Entry[]): Entry => entries.at(-1) ?? HOME;

export const pathOf = ({ route }: Entry): string => routePath(route.name, route.params);

/** How many of the screens that a driver shows are still wanted. */
export function countKept(shown: readonly Entry[]): number {
  const firstGone = shown.findIndex((entry, index) => entry.id !== stack.getState()[index]?.id);
  return firstGone === -1 ? shown.length : firstGone;
}

/** The stack after following a link. One that leads nowhere leaves it as it is, and so does a double tap. */
export function withPath(entries: readonly Entry[], path: string): readonly Entry[] {
  const route = readRoutePath(path);
  if (!route || path === pathOf(topOf(entries))) return entries;
  return route.name === 'home' ? [HOME] : [...entries, { id: newId(), route }];
}

export function openPath(path: string): void {
  setStack(withPath(stack.getState(), path));
}

export const navigator: Navigator = {
  open: (name, params) => openPath(routePath(name, params)),
  back: () => setStack([HOME, ...stack.getState().slice(1, -1)]),
  home: () => setStack([HOME]),
};
