import type * as phone from './updates';

/** How long a start may be held up by a new build that is already on its way. */
const WAIT_MS = { download: 3000, takeOver: 10_000 };

/** Whether the worker reaches its next state in time. */
const movesOn = (worker: ServiceWorker, waitMs: number) =>
  new Promise<boolean>((resume) => {
    worker.addEventListener('statechange', () => resume(true));
    setTimeout(resume, waitMs, false);
  });

/**
 * The service worker keeps one whole build. A new one downloads beside it and takes over only here, before
 * anything is drawn and with no other tab open, so nobody is reloaded mid-form or loses a screen's script.
 */
export const takeUpdate: phone.TakeUpdate = async (alone) => {
  if (process.env.NODE_ENV !== 'production' || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  // A browser that forbids site data refuses both calls, and the start-up screen says so.
  const registration = await workers.getRegistration().catch(() => undefined);
  if (!registration?.active || new URL('./', location.href).href !== registration.scope) {
    alone.then(() => workers.register('./sw.js')).then(lookWheneverShown, () => {});
    return;
  }

  look(registration);
  lookWheneverShown(registration);
  if (!(await alone)) return;

  const { installing } = registration;
  if (installing) await movesOn(installing, WAIT_MS.download);
  const { waiting } = registration;
  if (!waiting) return;
  waiting.postMessage({ type: 'SKIP_WAITING' });
  // The browser holds the new worker back for as long as the old one is busy, and a heat will not wait for that.
  if (!(await movesOn(waiting, WAIT_MS.takeOver))) return;
  location.reload();
  await new Promise(() => {});
};

function look(registration: ServiceWorkerRegistration): void {
  // No signal is the usual state of a paddock, not an error.
  if (navigator.onLine) registration.update().catch(() => {});
}

/** An installed app can stay open for weeks without loading a page. */
function lookWheneverShown(registration: ServiceWorkerRegistration): void {
  document.addEventListener('visibilitychange', () => document.hidden || look(registration));
}

export const reload: typeof phone.reload = () => location.reload();

export const watchMissingScripts: typeof phone.watchMissingScripts = (listener) =>
  addEventListener('vite:preloadError', (event) => {
    if ('payload' in event && event.payload instanceof Error) listener(event.payload);
  });
