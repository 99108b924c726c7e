import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;

/** How far a finger may stray on one spot: under half the smallest control, so the middle of the next is another spot. */
export const REACH = 20;

/** A phone's touch has `timestamp`. A browser's click has `timeStamp`, and a `detail` of 0 if a key made it. */
export type TapEvent = {
  nativeEvent: { pageX?: number; pageY?: number; timestamp?: number; timeStamp?: number; detail?: number };
};

type Touch = { x: number; y: number; atMs: number };

/** Null for a press by keyboard or screen reader, which has no spot. */
function touchOf(event: TapEvent | undefined): Touch | null {
  const { pageX: x, pageY: y, timeStamp, timestamp: atMs = timeStamp, detail } = event?.nativeEvent ?? {};
  return x === undefined || y === undefined || atMs === undefined || detail === 0 ? null : { x, y, atMs };
}

let last: Touch | null = null;
let lifting: ReturnType<typeof setTimeout> | undefined;

/** The spot on which a tap would be a second one now. */
export const useTappedSpot = create<Touch | null>(() => null);

/** Goes by when the finger touched, since a slow frame can hand the event over much later. */
export function isSecondTap(event: TapEvent): boolean {
  const touch = touchOf(event);
  if (!touch || !last) return false;
  const strayed = Math.max(Math.abs(touch.x - last.x), Math.abs(touch.y - last.y));
  return strayed < REACH && Math.abs(touch.atMs - last.atMs) < DOUBLE_TAP_MS;
}

export function noteFirstTap(event: TapEvent): void {
  const touch = touchOf(event);
  if (!touch) return;
  last = touch;
  useTappedSpot.setState(touch, true);
  clearTimeout(lifting);
  lifting = setTimeout(() => useTappedSpot.setState(null, true), DOUBLE_TAP_MS);
}
