import type { Help, HelpTopic } from '../../i18n/help/load';
import type { Topic } from '../../i18n/help/topic';

export const GROUPS = ['start', 'setups', 'air', 'raceDay', 'app'] as const;
type Group = (typeof GROUPS)[number];

/** In reading order. A topic that is listed nowhere goes at the end of the last group. */
const LISTED: Record<Group, readonly HelpTopic[]> = {
  start: ['startingJet', 'reference', 'graph', 'plug', 'presets', 'law'],
  setups: ['engine', 'carburetor', 'track', 'review', 'setup', 'adapt', 'compare'],
  air: ['weather', 'pressureKinds', 'stations', 'metar', 'sensor', 'meterLog'],
  raceDay: ['today', 'tracks', 'plan', 'jetChart', 'symptoms', 'logbook', 'weekend', 'run', 'loggerFiles'],
  app: ['garage', 'kart', 'fuels', 'parts', 'preferences'],
};

const PLACED = new Set<string>(Object.values(LISTED).flat());

export function topicsIn(group: Group, help: Help): [name: string, topic: Topic][] {
  const unlisted = group === 'app' ? Object.entries(help).filter(([name]) => !PLACED.has(name)) : [];
  return [...LISTED[group].map((name): [string, Topic] => [name, help[name]]), ...unlisted];
}
