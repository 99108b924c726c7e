import { PRESENTATION } from '../../core/routes';
import { countKept, type Entry, pathOf, setStack, stack, topOf, withPath } from './stack';

// Each entry of the browser's history holds the whole stack up to it, so Back, Forward and reload only read it.
const recorded = (): readonly Entry[] | null => history.state?.stack ?? null;

const linkedPath = () => location.hash.replace(/^#\/?/, '');

function record(method: 'pushState' | 'replaceState', entries: readonly Entry[]): void {
  history[method]({ stack: entries }, '', entries.length > 1 ? `#/${pathOf(topOf(entries))}` : '#/');
}

/** `history.go` answers later, and whatever is pushed meanwhile would be lost. */
let rewinding = false;

function catchUp(): void {
  if (rewinding) return;
  const wanted = stack.getState();
  const shown = recorded() ?? [];
  // The first entry that differs is written over, so changing tabs never waits for the browser.
  const depthKept = Math.min(countKept(shown, wanted) + 1, Math.max(shown.length, 1), wanted.length);
  if (depthKept < shown.length) {
    rewinding = true;
    history.go(depthKept - shown.length);
    return;
  }
  if (depthKept === wanted.length || countKept(shown, wanted) < depthKept)
    record('replaceState', wanted.slice(0, depthKept));
  for (let depth = depthKept + 1; depth <= wanted.length; depth++)
    record('pushState', wanted.slice(0, depth));
}

/** The address was typed or linked to, so the browser has made an entry that holds no stack. */
function adoptAddress(): void {
  const before = stack.getState();
  const after = linkedPath() ? withPath(before, linkedPath()) : before.slice(0, 1);
  if (after.length > before.length) record('replaceState', after);
  else {
    // It leads no deeper: take the entry back, so that history and the stack stay equally deep.
    rewinding = true;
    history.back();
  }
  setStack(after);
}

/** Keeps the browser's history and the stack the same, whichever of them moves. */
export function followHistory(): void {
  const reloaded = recorded();
  if (reloaded) {
    // A sheet serves the form beneath it, whose request a reload has forgotten.
    const firstSheet = reloaded.findIndex(({ route }) => PRESENTATION[route.name] === 'sheet');
    setStack(firstSheet === -1 ? reloaded : reloaded.slice(0, firstSheet));
  } else {
    // The opening tab goes beneath a deep link, for Back to lead to.
    setStack(withPath(stack.getState(), linkedPath()));
  }

  addEventListener('popstate', () => {
    const entries = recorded();
    if (rewinding) {
      rewinding = false;
      catchUp();
    } else if (entries) setStack(entries);
    else adoptAddress();
  });
  stack.subscribe(catchUp);
  catchUp();
}
