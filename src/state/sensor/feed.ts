import { replaceEqualDeep } from '@tanstack/react-query';
import type { SensorTrouble } from '../../core/ports/sensor';
import type { Here } from '../../core/records/here';
import {
  confirmRise,
  hear,
  isReadingDue,
  type LiveAir,
  trendOf,
  usableAir,
} from '../../core/sensors/liveAir';
import type { SensorAir } from '../../core/sensors/sensorType';
import {
  asksAnew,
  isFromMeter,
  isWorthShowing,
  overrideBegun,
  overrideIn,
  withSensor,
} from '../../core/sensors/todaysAir';
import { isStale } from '../../core/weather/age';
import { isTyping, withAir } from '../here/air';
import { currentForm, currentToday } from '../here/current';
import { keepReading, showHere, showUnsaved } from '../here/save';
import { shownHere } from '../here/shown';
import { services, timestamp } from '../services';
import { useStore } from '../store';
import { type SensorStatus, SILENT, useSensorStatus } from './status';

/** Air that was heard longer ago may be another place's, so it stays on screen but is put nowhere anew. */
const FRESH_MS = 20_000;

const NO_FIGURES: SensorAir = { temperatureC: null, humidityPct: null, pressureHpa: null };

const isAt = (a: Here, b: Here) => a.trackId === b.trackId && a.altitudeM === b.altitudeM;

/** Fields that were typed in and make no reading yet. The sensor waits for them. */
function unfinishedForm(now: string) {
  const form = currentForm(now);
  return form?.blocked && !isStale(form.at, now) ? form : null;
}

/** Turns one sensor's samples into today's air. */
export class Feed {
  private heardAtMs = Number.NEGATIVE_INFINITY;
  private trouble: SensorTrouble | null = null;
  private lastKept = useStore.getState().here;
  private handedBack = false;

  constructor(
    public live: LiveAir,
    /** Whether a change on screen could now land under a finger. */
    private readonly handsAreBusy: () => boolean,
  ) {}

  hear(air: Partial<SensorAir>): void {
    this.heardAtMs = services().now().getTime();
    this.live = hear(this.live, { ...air, atMs: this.heardAtMs });
    this.offer();
  }

  report(trouble: SensorTrouble | null): void {
    this.trouble = trouble;
    this.offer();
  }

  confirmRise(): void {
    this.live = confirmRise(this.live);
    this.show();
  }

  /** The sensor takes over from whatever was typed, as soon as it is heard. */
  handBack(): void {
    this.handedBack = true;
    this.show();
  }

  offer(): void {
    if (!this.handsAreBusy()) this.show();
  }

  /** At once, for a change that the user has made themselves. */
  show(): void {
    const now = timestamp();
    const { air, override } = this.status(now);
    const waits = override === 'reading' || isTyping(now) || unfinishedForm(now) !== null;
    if (air && (this.handedBack || !waits)) this.showAir(now);
    this.showStatus();
  }

  showStatus(): void {
    useSensorStatus.setState((last) => replaceEqualDeep(last, this.status(timestamp())), true);
  }

  /** Stores the reading on screen, if it is the sensor's. */
  keep(): void {
    const { here, form } = shownHere();
    if (here === this.lastKept || !isFromMeter(here.weather)) return;
    this.lastKept = here;
    showHere(here, form, (edit) => keepReading(edit, here));
  }

  private status(now: string): SensorStatus {
    const { live, trouble } = this;
    if (trouble || Math.abs(Date.parse(now) - this.heardAtMs) > FRESH_MS) return { ...SILENT, trouble };
    const { temperatureC, humidityPct, pressureHpa } = usableAir(live) ?? NO_FIGURES;
    const air = { temperatureC, humidityPct, pressureHpa };
    const form = unfinishedForm(now);
    const override = form
      ? overrideBegun(form.draft, form.altitudeM)
      : overrideIn(currentToday(now).weather, air);
    return { trouble, air, heldC: live.held?.temperatureC.value ?? null, trend: trendOf(live), override };
  }

  private showAir(now: string): void {
    const { handedBack, lastKept, live } = this;
    this.handedBack = false;
    const last = shownHere().here;
    const next = withSensor(last, live, useStore.getState().tracks, now, handedBack);
    if (!next) return;
    const stayed = isAt(last, next);
    const keptAt =
      stayed && isAt(lastKept, next) && isFromMeter(lastKept.weather) && lastKept.weather.observedAt;
    const due = handedBack || isReadingDue(live, keptAt ? Date.parse(keptAt) : null);
    const changed =
      !stayed || asksAnew(last, next) || isWorthShowing(currentToday(now).weather, next.weather);
    if (!due && !changed) return;
    showUnsaved(withAir(next, next.weather));
    if (due) this.keep();
  }
}
