import type { Network } from '../core/ports/device';

export const network: Network = {
  watch(listener) {
    const report = () => listener(navigator.onLine);
    const watching = new AbortController();
    addEventListener('online', report, { signal: watching.signal });
    addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
