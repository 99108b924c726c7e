/** A field may be left selected, with the phone put down. */
const LONGEST_MS = 20_000;

/** Long enough for a hand to reach the next control. */
const LINGERS_MS = 1000;

function createHold() {
  let untilMs = 0;
  return {
    begin() {
      untilMs = performance.now() + LONGEST_MS;
    },
    end() {
      untilMs = performance.now() + LINGERS_MS;
    },
    isOn: () => performance.now() < untilMs,
  };
}

/** A finger on a control. */
export const finger = createHold();

/** A number that is selected, to be typed over. */
export const caret = createHold();

/** While this is so, whatever changes by itself has to wait. */
export const handsAreBusy = () => finger.isOn() || caret.isOn();
