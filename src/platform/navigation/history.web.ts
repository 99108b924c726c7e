import { flushSync } from 'react-dom';
import { PRESENTATION } from '../../core/routes';
import { countKept, type Entry, pathOf, setStack, stack, topOf, withPath } from './stack';

// Each entry of the browser's history holds the whole stack up to it, so Back, Forward and reload only read it.
const recorded = (): readonly Entry[] | null => history.state?.stack ?? null;

/** What the current entry holds, kept because `popstate` does not say where the browser came from. */
let shown: readonly Entry[] = [];

/** The open dialogs, oldest first. Each is offered Back, and says whether it took it. */
const dialogs = new Set<() => boolean>();

/**
 * A page hears nothing of a Back that leaves it, so a dialog on the opening tab gets a second entry for that tab.
 * The entry outlasts the dialog until a screen is written over it, so that closing a dialog never moves the history.
 */
const SPARE = 'spare';
const isSpare = ({ id }: Entry) => id === SPARE;
const withoutSpare = (entries: readonly Entry[]) => entries.filter((entry) => !isSpare(entry));

function wantedEntries(): readonly Entry[] {
  const entries = stack.getState();
  const spared = entries.length === 1 && (dialogs.size > 0 || shown.some(isSpare));
  return spared ? [...entries, { ...topOf(entries), id: SPARE }] : entries;
}

const linkedPath = () => location.hash.replace(/^#\/?/, '');

function record(method: 'pushState' | 'replaceState', entries: readonly Entry[]): void {
  const path = withoutSpare(entries).length > 1 ? pathOf(topOf(entries)) : '';
  history[method]({ stack: entries }, '', `#/${path}`);
  shown = entries;
}

/** `history.go` answers later, and whatever is pushed meanwhile would be lost. */
let moving = false;

function move(steps: number): void {
  moving = true;
  history.go(steps);
}

function catchUp(): void {
  if (moving) return;
  const wanted = wantedEntries();
  const kept = countKept(shown, wanted);
  // The first entry that differs is written over, so changing tabs never waits for the browser.
  const depthKept = Math.min(kept + 1, Math.max(shown.length, 1), wanted.length);
  if (depthKept < shown.length) {
    move(depthKept - shown.length);
    return;
  }
  if (depthKept === wanted.length || kept < depthKept) record('replaceState', wanted.slice(0, depthKept));
  for (let depth = depthKept + 1; depth <= wanted.length; depth++)
    record('pushState', wanted.slice(0, depth));
}

function settle(): void {
  moving = false;
  catchUp();
}

/** The address was typed or linked to, so the browser has made an entry that holds no stack. */
function adoptAddress(left: readonly Entry[]): void {
  const before = stack.getState();
  const after = linkedPath() ? withPath(before, linkedPath()) : before.slice(0, 1);
  if (after.length > left.length) record('replaceState', after);
  // It leads no deeper: take the entry back, so that history and the stack stay equally deep.
  else move(-1);
  setStack(after);
}

/** The user went Back or Forward. Back goes to the top dialog if there is one, and the screens then stay. */
function followUser(left: readonly Entry[]): void {
  const wentBack = shown.length < left.length;
  if (wentBack && left.some(isSpare) && dialogs.size === 0) {
    // On and out of the app, which no `popstate` answers.
    history.back();
    return;
  }
  moving = true;
  // Drawn at once, to know which dialogs are open afterwards.
  flushSync(() => {
    const taken = wentBack && [...dialogs].reverse().some((takeBack) => takeBack());
    if (!taken) setStack(withoutSpare(shown));
  });
  // Forward, since Chrome's Back button skips a page that has pushed an entry without a tap.
  const stillWanted = Math.min(left.length, wantedEntries().length) - shown.length;
  if (stillWanted > 0) move(stillWanted);
  else settle();
}

/** Offers Back to this dialog until the returned function is called. */
export function addDialog(takeBack: () => boolean): () => void {
  dialogs.add(takeBack);
  if (shown.length === 1) catchUp();
  return () => void dialogs.delete(takeBack);
}

/** Keeps the browser's history and the stack the same, whichever of them moves. */
export function followHistory(): void {
  shown = recorded() ?? [];
  if (shown.length > 0) {
    // A sheet serves the form beneath it, whose request a reload has forgotten.
    const firstSheet = shown.findIndex(({ route }) => PRESENTATION[route.name] === 'sheet');
    setStack(firstSheet === -1 ? withoutSpare(shown) : shown.slice(0, firstSheet));
  } else {
    // The opening tab goes beneath a deep link, for Back to lead to.
    setStack(withPath(stack.getState(), linkedPath()));
  }

  addEventListener('popstate', () => {
    const left = shown;
    shown = recorded() ?? [];
    if (moving) settle();
    else if (shown.length > 0) followUser(left);
    else adoptAddress(left);
  });
  stack.subscribe(catchUp);
  catchUp();
}
