/**
 * A row has a column for whatever the database enforces or searches. The rest of the record is JSON in
 * `data`, whose escapes carry any text through every driver, NUL and lone surrogates included.
 */

// Links are checked at commit, because setups and karts point at each other.
const linkTo = (table: string) => `TEXT REFERENCES ${table} ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED`;
const ownedBy = (table: string) => `TEXT NOT NULL REFERENCES ${table} ON DELETE CASCADE`;
const ID = 'id TEXT PRIMARY KEY NOT NULL';
const DATA = 'data TEXT NOT NULL';
const fromData = (field: string) => `${field} AS (data ->> '${field}') STORED`;

/** The first of 2^17 positions that each millisecond has. The bounds keep the shift within 64 bits. */
const FIRST_POSITION = `(CAST(round(
  max(0, min(7e10, coalesce(unixepoch(new.createdAt, 'subsec'), 0))) * 1000) AS INTEGER) << 17)`;

const indexWords = (where: string) =>
  `INSERT OR REPLACE INTO setupSearch (rowid, words) SELECT position, words FROM setupWords WHERE ${where};`;

export const SCHEMA_1 = [
  'CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL)',

  `CREATE TABLE tracks (${ID}, ${DATA})`,

  `CREATE TABLE karts (${ID}, knownGoodSetupId ${linkTo('setups')}, ${DATA})`,
  'CREATE INDEX kartsByKnownGood ON karts (knownGoodSetupId)',

  // `position` is the creation time as a unique integer. The search index is keyed by it too, so a search
  // yields its newest matches first without sorting all of them.
  `CREATE TABLE setups (
    ${ID}, trackId ${linkTo('tracks')}, kartId ${linkTo('karts')}, parentId ${linkTo('setups')},
    position INTEGER UNIQUE,
    ${['presetId', 'isReference', 'hidden', 'createdAt'].map(fromData).join(', ')}, ${DATA})`,
  'CREATE UNIQUE INDEX oneReference ON setups (isReference) WHERE isReference = 1',
  'CREATE INDEX setupsByTrack ON setups (trackId, position)',
  'CREATE INDEX setupsByKart ON setups (kartId, position)',
  'CREATE INDEX setupsByEngine ON setups (presetId, position)',
  'CREATE INDEX visibleSetups ON setups (position) WHERE hidden = 0',
  'CREATE INDEX setupsByParent ON setups (parentId)',

  `CREATE TABLE notes (${ID}, setupId ${ownedBy('setups')}, ${fromData('createdAt')}, ${DATA})`,
  'CREATE INDEX notesBySetup ON notes (setupId, createdAt)',

  `CREATE TABLE changes (${ID}, setupId ${ownedBy('setups')}, ${fromData('at')}, ${DATA})`,
  'CREATE INDEX changesBySetup ON changes (setupId, at)',

  `CREATE TABLE runs (
    ${ID}, kartId ${ownedBy('karts')}, trackId ${linkTo('tracks')}, ${fromData('at')}, ${DATA})`,
  'CREATE INDEX runsByKart ON runs (kartId, at)',
  'CREATE INDEX runsByTrack ON runs (trackId)',

  `CREATE VIRTUAL TABLE setupSearch USING fts5(
    words, content = '', contentless_delete = 1, prefix = '1 2 3', tokenize = 'unicode61 remove_diacritics 2')`,
  // An engine's id is spelt out as people say it: "rs 125", "rotax max evo".
  `CREATE VIEW setupWords AS
    SELECT s.position, s.id, s.trackId, s.kartId, concat_ws(' ',
      s.data ->> 'name', tracks.data ->> 'name', karts.data ->> 'name', s.data ->> 'mainJet',
      s.presetId, replace(s.presetId, '12', ' 12'),
      iif(s.presetId LIKE 'rotax%', 'max', NULL), iif(s.data ->> 'evo', 'evo', NULL)) AS words
    FROM setups s LEFT JOIN tracks ON tracks.id = s.trackId LEFT JOIN karts ON karts.id = s.kartId`,
  `CREATE TRIGGER setupAdded AFTER INSERT ON setups BEGIN
    UPDATE setups SET position = (
      SELECT coalesce(max(position) + 1, ${FIRST_POSITION}) FROM setups
      WHERE position BETWEEN ${FIRST_POSITION} AND ${FIRST_POSITION} + (1 << 17) - 1
    ) WHERE id = new.id;
    ${indexWords('id = new.id')}
  END`,
  `CREATE TRIGGER setupEdited AFTER UPDATE OF data, trackId, kartId ON setups BEGIN
    DELETE FROM setupSearch WHERE rowid = old.position;
    ${indexWords('id = new.id')}
  END`,
  `CREATE TRIGGER setupDeleted AFTER DELETE ON setups BEGIN
    DELETE FROM setupSearch WHERE rowid = old.position;
  END`,
  ...['track', 'kart'].map(
    (owner) => `CREATE TRIGGER ${owner}Renamed AFTER UPDATE OF data ON ${owner}s
      WHEN old.data -> 'name' <> new.data -> 'name' BEGIN ${indexWords(`${owner}Id = new.id`)} END`,
  ),
];
