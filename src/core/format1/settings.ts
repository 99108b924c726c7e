import { type Here, NOWHERE } from '../records/here';
import { partId, type Rule, RuleSchema, type Rules, ruleId, type StoredPart } from '../records/parts';
import type { PlacedReading } from '../records/track';
import { isExampleAir } from './example';
import { idFrom, upgradeWeather } from './records';
import type { Data1, Settings1, Weather1 } from './schemas';

/** The lists that release 0.1 came with. What a user's own lists differ in are their edits. */
const BUNDLED_RULES: Rules = {
  evo: { needle: ['K57'], atomizer: ['DP267'], idleJet: [60], floatWeight: [4] },
  nonEvo: { needle: ['K27', 'K98'], atomizer: ['FN266'], idleJet: [30, 60], floatWeight: [5.2, 3.6] },
};

export function rulesOf({ rules }: Settings1): Rule[] {
  if (!rules) return [];
  return RuleSchema.entries.carburetor.options.flatMap((carburetor) =>
    RuleSchema.entries.part.options.flatMap((part) => {
      const bundled = new Set<Rule['value']>(BUNDLED_RULES[carburetor][part]);
      const own = new Set<Rule['value']>(rules[carburetor][part]);
      return [...bundled, ...own]
        .filter((value) => bundled.has(value) !== own.has(value))
        .map((value) => ({
          id: ruleId({ carburetor, part, value }),
          carburetor,
          part,
          value,
          legal: own.has(value),
        }));
    }),
  );
}

export const partsOf = ({ parts }: Settings1): StoredPart[] =>
  parts.map((part) => ({ ...part, id: partId(part), count: null }));

function readingOf(old: Weather1 | null, trackId: string | null, typedAt?: string): PlacedReading | null {
  const at = old?.observedAt ?? typedAt;
  if (!old || !at || isExampleAir(old)) return null;
  return { id: idFrom('reading', trackId, old), trackId, at, weather: upgradeWeather(old) };
}

/** The board's air could outlive its track. */
function boardReading({ settings: { boardAir }, tracks }: Data1): PlacedReading | null {
  const trackId = tracks.find(({ id }) => id === boardAir?.trackId)?.id ?? null;
  return boardAir && readingOf(boardAir.weather, trackId, boardAir.at);
}

export const readingsOf = (data: Data1): PlacedReading[] =>
  [...data.tracks.map(({ id, lastWeather }) => readingOf(lastWeather, id)), boardReading(data)].filter(
    (reading) => reading !== null,
  );

/** Air from another altitude than its track now has is kept at that altitude, and at no track. */
export function hereOf(data: Data1): Here {
  const { boardAir, wetSince } = data.settings;
  const reading = boardReading(data);
  if (!boardAir || !reading) return { ...NOWHERE, confirmedAt: wetSince, wetSince };
  const { id: readingId, weather } = reading;
  const altitudeM = weather.kind === 'measured' ? weather.altitudeM : null;
  const track = data.tracks.find(
    (at) => at.id === reading.trackId && (altitudeM ?? at.altitudeM) === at.altitudeM,
  );
  const place = track ? { trackId: track.id } : { altitudeM };
  return { ...NOWHERE, ...place, confirmedAt: boardAir.at, weather, readingId, wetSince };
}
