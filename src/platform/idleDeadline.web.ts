const LONGEST_WAIT_MS = 100;

/**
 * react-native-web's list draws its next rows when the browser is idle, however long that takes. After a fast scroll
 * Chromium may never say so, and the list would seem to end there.
 */
export function setIdleDeadline(): void {
  const whenIdle = window.requestIdleCallback?.bind(window);
  if (whenIdle)
    window.requestIdleCallback = (work, options) => whenIdle(work, { timeout: LONGEST_WAIT_MS, ...options });
}
