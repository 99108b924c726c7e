import {
  type Column,
  type ColumnUnit,
  HEIGHT_UNITS,
  SPEED_UNITS,
  TEMPERATURE_UNITS,
  unitAmong,
} from '../instrumentCsv/columns';
import { roleNamed } from './probes';

export type ChannelKind = 'rpm' | 'speed' | 'temperature' | 'altitude';

/** A column that a figure comes from. */
export type Channel = Omit<Column, 'unit'> & { kind: ChannelKind; unit: ColumnUnit | null };

type Rule = { kind: ChannelKind; units: readonly ColumnUnit[]; name: RegExp; unless: RegExp };

const RULES: Rule[] = [
  {
    kind: 'rpm',
    units: ['rpm'],
    name: /\b(?:rpm|giri|regime|regimen|revoluciones|rotacao|rotacoes)\b|drehzahl|^engine(?: speed)?$|^motore?$/,
    unless: /wheel|axle|shaft|clutch|limit|pump|fan/,
  },
  {
    kind: 'speed',
    units: SPEED_UNITS,
    name: /speed|\b(?:spd|vel|velocita|velocidade?|vitesse)\b|geschw/,
    unless: /acc|vert|\bwind|diff|limit/,
  },
  { kind: 'altitude', units: HEIGHT_UNITS, name: /\b(?:altitud|elevation|quota|hohe|hoehe)/, unless: /acc/ },
  {
    kind: 'temperature',
    units: TEMPERATURE_UNITS,
    name: /temp(?:\b|erat)|^t[ck]? \d$/,
    unless: /alarm|limit/,
  },
];

const isNamedFor = ({ kind, name }: Rule, words: string) =>
  name.test(words) || (kind === 'temperature' && (roleNamed(words) ?? 'other') !== 'other');

export const isChannelName = (words: string) => RULES.some((rule) => isNamedFor(rule, words));

function follows(column: Column, rule: Rule): boolean {
  if (rule.unless.test(column.words)) return false;
  if (column.unit === null) return isNamedFor(rule, column.words);
  // Users name their probes as they please.
  return !!unitAmong(column, rule.units) && (rule.kind === 'temperature' || isNamedFor(rule, column.words));
}

/** The columns worth reading. Those of the GPS come first, since a wheel spins and locks. */
export function findChannels(columns: Column[]): Channel[] {
  const channels = columns.flatMap((column) => {
    const rule = RULES.find((candidate) => follows(column, candidate));
    if (!rule || (rule.kind === 'temperature' && roleNamed(column.words) === 'other')) return [];
    return { ...column, kind: rule.kind, unit: unitAmong(column, rule.units) ?? null };
  });
  const isGps = ({ words }: Channel) => words.includes('gps');
  return [...channels.filter(isGps), ...channels.filter((channel) => !isGps(channel))];
}
