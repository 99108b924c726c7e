export const isFirstVisit: typeof import('./firstVisit').isFirstVisit = () =>
  !navigator.serviceWorker?.controller;
