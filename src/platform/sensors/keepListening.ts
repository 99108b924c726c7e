import type { OnTrouble, SensorTrouble } from '../../core/ports/sensor';

/** Neither a scan nor iOS's connect ever gives up, so silence is the only sign that a sensor has gone. */
const SILENCE_MS = 20_000;
const RETRY_MS = 3000;

/** One try at listening. Once it is over, whatever it still reports is ignored. */
export type Attempt<Value> = {
  isOver(): boolean;
  /** Runs at once if it is already over. */
  onEnd(tidy: () => void): void;
  heard(value: Value): void;
  fail(trouble: SensorTrouble): void;
};

export function keepListening<Value>(
  begin: (attempt: Attempt<Value>) => Promise<void>,
  onValue: (value: Value) => void,
  onTrouble: OnTrouble,
) {
  let reported: SensorTrouble | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let current: Attempt<Value> | null = null;
  let stopped = false;
  const tidying: (() => void)[] = [];

  function report(trouble: SensorTrouble | null) {
    if (trouble === reported) return;
    reported = trouble;
    onTrouble(trouble);
  }

  function after(delayMs: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function end() {
    current = null;
    clearTimeout(timer);
    for (const tidy of tidying.splice(0).reverse()) tidy();
  }

  function restart() {
    if (stopped) return;
    end();
    let worked = false;
    const lost = () => attempt.fail('outOfRange');
    const attempt: Attempt<Value> = {
      isOver: () => current !== attempt,
      onEnd: (tidy) => (attempt.isOver() ? tidy() : void tidying.push(tidy)),
      heard(value) {
        if (attempt.isOver()) return;
        worked = true;
        after(SILENCE_MS, lost);
        report(null);
        onValue(value);
      },
      fail(trouble) {
        if (attempt.isOver()) return;
        end();
        after(RETRY_MS, restart);
        // Links drop and Android ends long scans, so one that worked gets another try before the user is told.
        if (!worked || trouble !== 'outOfRange') report(trouble);
      },
    };
    current = attempt;
    after(SILENCE_MS, lost);
    begin(attempt).catch(lost);
  }

  restart();
  return {
    restart,
    stop() {
      stopped = true;
      end();
    },
  };
}
