import { PRESENTATION } from '../../core/routes';
import { countKept, type Entry, HOME, pathOf, setStack, stack, topOf, withPath } from './stack';

// Each entry of the browser's history holds the whole stack up to it, so Back, Forward and reload only read it.
const recorded = (): readonly Entry[] | null => history.state?.entries ?? null;

const linkedPath = () => location.hash.replace(/^#\/?/, '') || pathOf(HOME);

function record(method: 'pushState' | 'replaceState', entries: readonly Entry[]): void {
  history[method]({ entries }, '', entries.length > 1 ? `#/${pathOf(topOf(entries))}` : '#/');
}

/** `history.go` answers later, and whatever is pushed meanwhile would be lost. */
let rewinding = false;

function catchUp(): void {
  if (rewinding) return;
  const shown = recorded() ?? [HOME];
  const kept = countKept(shown);
  if (kept < shown.length) {
    rewinding = true;
    history.go(kept - shown.length);
    return;
  }
  const wanted = stack.getState();
  for (let depth = kept + 1; depth <= wanted.length; depth++) record('pushState', wanted.slice(0, depth));
}

/** The address was typed or linked to, so the browser has made an entry that holds no stack. */
function adoptAddress(): void {
  const before = stack.getState();
  const after = withPath(before, linkedPath());
  if (after === before) {
    // It leads nowhere new: take the entry back, so that history and the stack stay equally deep.
    rewinding = true;
    history.back();
    return;
  }
  record('replaceState', after);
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
    // Home goes beneath a deep link, for Back to lead to.
    setStack(withPath([HOME], linkedPath()));
    record('replaceState', [HOME]);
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
