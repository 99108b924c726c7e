import type { TFunction } from 'i18next';
import { PRESETS } from '../../catalog/presets';
import type { EngineFacts } from '../../core/facts/paddock';
import { runningTime } from '../../core/garage/runningTime';
import type { EngineType } from '../../core/records/tune';
import type { JettingDraft } from '../../core/tuneDraft';
import type { Format } from '../../i18n/format';
import { engineName, needleText, partText } from '../tune/names';

export const vehicleOf = ({ presetId }: Pick<EngineType, 'presetId'>) =>
  PRESETS[presetId].family === 'aprilia' ? 'bike' : 'kart';

/** What a team runs. It is `either` with both, and with nothing yet. */
export function fleetOf(karts: readonly EngineFacts[]) {
  const [first, second] = new Set(karts.map(({ type }) => vehicleOf(type)));
  return first && !second ? first : 'either';
}

export const inOneLine = (...pieces: (string | false | null | undefined)[]) =>
  pieces.filter(Boolean).join(' · ');

/** "Mini Max Evo · Exhaust 22 mm" */
export const typeText = (type: EngineType, t: TFunction) =>
  inOneLine(engineName(type, t), type.restrictor && t(`terms.restrictor.${type.restrictor}`));

/** Its own name, or else its model's. */
export const engineTitle = ({ engine, type }: EngineFacts, t: TFunction) =>
  engine?.name || engineName(type, t);

/** "4 h 20 min since the rebuild of 2 May 2026". Empty with neither a rebuild nor a timed run. */
export function runningTimeText(facts: EngineFacts, format: Format, t: TFunction): string {
  const { seconds, untimed } = runningTime(facts);
  const rebuiltAt = facts.engine?.rebuiltAt;
  if (!rebuiltAt && seconds === 0) return '';
  const minutes = Math.round(seconds / 60);
  const time = t('garage.engine.time', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  const timed = rebuiltAt
    ? t('garage.engine.sinceRebuild', { time, date: format.date(rebuiltAt) })
    : t('garage.engine.inAll', { time });
  return untimed > 0 ? `${timed}, ${t('garage.engine.untimed', { count: untimed })}` : timed;
}

/** "K57 clip 3 · 2 turns · DP267" */
export const otherPartsText = (parts: JettingDraft, format: Format, t: TFunction) =>
  inOneLine(
    needleText(parts, t),
    parts.airScrewTurns !== null && partText('airScrewTurns', parts.airScrewTurns, format, t),
    parts.atomizer,
  );
