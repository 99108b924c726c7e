import type { TFunction } from 'i18next';
import type { Entry } from '../../core/logbook/entry';
import type { Aspect } from '../../core/logbook/facts/differences';
import type { Owners } from '../../core/logbook/facts/owners';
import { instantOf } from '../../core/text/dates';
import { DAY_MS } from '../../core/time';
import { localMsOf } from '../../core/weekend/localTime';
import type { Format } from '../../i18n/format';
import { airSummary } from '../../widgets/air/airText';
import { engineName, fuelText } from '../../widgets/tune/names';
import { excerpt, fieldName } from './wording';

/** As the clock at the track showed it. A run without a time stands in the first minute of its day. */
export function whenText(entry: Entry, format: Format): string {
  const localMs = localMsOf(entry);
  const seconds = Math.floor((localMs % DAY_MS) / 1000);
  const shown = new Date(instantOf(Math.floor(localMs / DAY_MS), seconds)).toISOString();
  return entry.kind === 'runs' && seconds >= 60 ? format.dateTime(shown) : format.date(shown);
}

export const aspectName = (aspect: Aspect, t: TFunction) =>
  aspect === 'air' ? t('logbook.field.air') : fieldName(aspect, t);

/** Empty where the entry has no such value. */
export function aspectText(
  aspect: Aspect,
  entry: Entry,
  { byId }: Owners,
  format: Format,
  t: TFunction,
): string {
  const list = (...parts: unknown[]) => parts.filter(Boolean).join(', ');
  switch (aspect) {
    case 'date':
      return whenText(entry, format);
    case 'kart':
      return list(byId.karts.get(entry.kartId)?.name);
    case 'track':
      return list(byId.tracks.get(entry.trackId)?.name);
    case 'engineName':
      return list(byId.engines.get(entry.engineId)?.name);
    case 'engine':
      return list(engineName(entry, t), entry.restrictor && t(`terms.restrictor.${entry.restrictor}`));
    case 'fuel':
      return list(byId.fuels.get(entry.fuelId)?.name, fuelText(entry, format, t));
    case 'air':
      return list(entry.weather && airSummary(entry.weather, t, format, true));
    case 'verdict':
      return list(entry.verdict && t(`terms.verdict.${entry.verdict}`));
    case 'wet':
      return t(entry.wet ? 'logbook.answer.wet' : 'logbook.answer.dry');
    case 'plugColour':
      return list(entry.plugColour && t(`run.plug.${entry.plugColour}`));
    case 'outing':
      return list(entry.outing && t(`run.outing.${entry.outing}`));
    case 'durationS':
      return list(entry.durationS && format.withUnit(format.number(entry.durationS / 60, 1, 0), 'min'));
    case 'name':
    case 'note':
    case 'needle':
    case 'atomizer':
    case 'gearing':
    case 'tyres':
      return excerpt(entry[aspect], 200);
    default: {
      const value = entry[aspect];
      return value == null ? '' : format.quantity(aspect, value);
    }
  }
}
