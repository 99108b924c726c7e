import { KINDS, type Kind } from '../core/facts/kinds';
import { linksFrom } from '../core/facts/links';
import { SETUP_SEARCH } from './setupSearch';

/** What is searched besides the links. */
const SEARCHED: { [Each in Kind]?: readonly string[] } = {
  setups: ['presetId', 'hidden', 'createdAt'],
  notes: ['createdAt'],
  changes: ['at'],
  readings: ['at'],
  fittings: ['at'],
  runs: ['at'],
  deletions: ['recordId'],
};

const OWN_COLUMNS: { [Each in Kind]?: string } = {
  setups: 'position INTEGER UNIQUE',
  runs: 'brief TEXT NOT NULL',
};

/** A record is JSON in `data`, whose escapes carry any text through every driver, NUL and lone surrogates included. */
function tableOf(kind: Kind): string {
  const keys = [...linksFrom(kind).map(({ key }) => key), ...(SEARCHED[kind] ?? [])];
  const columns = [
    'id TEXT PRIMARY KEY NOT NULL',
    ...keys.map((key) => `${key} AS (data ->> '${key}') STORED`),
    OWN_COLUMNS[kind] ?? [],
    'stamps TEXT NOT NULL',
    'data TEXT NOT NULL',
  ];
  return `CREATE TABLE ${kind} (${columns.flat().join(', ')})`;
}

/** The statements that make an empty database of the present format. */
export const SCHEMA = [
  'CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL)',
  ...KINDS.map(tableOf),
  'CREATE TABLE wayBack (data TEXT NOT NULL)',
  'CREATE INDEX setupsByTrack ON setups (trackId, position)',
  'CREATE INDEX setupsByKart ON setups (kartId, position)',
  'CREATE INDEX setupsByPreset ON setups (presetId, position)',
  'CREATE INDEX visibleSetups ON setups (position) WHERE hidden = 0',
  'CREATE INDEX notesBySetup ON notes (setupId, createdAt)',
  'CREATE INDEX changesBySetup ON changes (setupId, at)',
  'CREATE INDEX readingsByTrack ON readings (trackId, at)',
  // These two hold all that start-up reads, so it never touches the wide rows themselves.
  'CREATE INDEX fittingsByEngine ON fittings (engineId, at, id, replaces)',
  'CREATE INDEX runsByEngine ON runs (engineId, at, brief)',
  'CREATE INDEX runsByKart ON runs (kartId, at)',
  'CREATE INDEX runsByTrack ON runs (trackId, at)',
  'CREATE INDEX runsByFuel ON runs (fuelId)',
  "CREATE INDEX runsByLoggerFile ON runs (data ->> 'loggerFile') WHERE data ->> 'loggerFile' IS NOT NULL",
  'CREATE INDEX setupsByFuel ON setups (fuelId)',
  'CREATE INDEX deletionsByRecord ON deletions (recordId)',
  ...SETUP_SEARCH,
];
