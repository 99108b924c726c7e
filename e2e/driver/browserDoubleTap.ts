import { setTimeout as sleep } from 'node:timers/promises';
import type { CDPSession } from '@playwright/test';

type Spot = { x: number; y: number };

/** Each event carries the time at which it was meant, as a finger's does, so a busy machine cannot widen the gap. */
export async function tapTwice(devtools: CDPSession, spot: Spot, gapMs: number, byTouch: boolean) {
  const tapAt = (timestamp: number) =>
    byTouch
      ? [
          devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [spot], timestamp }),
          devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp }),
        ]
      : (['mousePressed', 'mouseReleased'] as const).map((type) =>
          devtools.send('Input.dispatchMouseEvent', {
            type,
            ...spot,
            button: 'left',
            clickCount: 1,
            timestamp,
          }),
        );
  const startMs = Date.now();
  await Promise.all([...tapAt(startMs / 1000), sleep(gapMs)]);
  await Promise.all(tapAt((startMs + gapMs) / 1000));
}
