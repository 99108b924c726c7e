import { create } from 'zustand';
import { watchMissingScripts } from '../platform/updates';

const failures = new Set<unknown>();

/** The failed `import()`s that the user has yet to hear of. With no service worker, a new build causes these. */
export const useMissingScripts = create<Error[]>(() => []);

export const isMissingScript = (error: unknown) => failures.has(error);

export const dismissMissingScript = (error: unknown) =>
  useMissingScripts.setState((errors) => errors.filter((other) => other !== error), true);

watchMissingScripts((error) => {
  failures.add(error);
  useMissingScripts.setState((errors) => [...errors, error], true);
});
