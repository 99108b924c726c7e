/** The first of 2^17 positions that each millisecond has. The bounds keep the shift within 64 bits. */
const FIRST_POSITION = `(CAST(round(
  max(0, min(7e10, coalesce(unixepoch(new.createdAt, 'subsec'), 0))) * 1000) AS INTEGER) << 17)`;

const indexWords = (where: string) =>
  `INSERT INTO setupSearch (rowid, words) SELECT position, words FROM setupWords WHERE ${where};`;

const indexAgain = (where: string) =>
  `DELETE FROM setupSearch WHERE rowid IN (SELECT position FROM setups WHERE ${where}); ${indexWords(where)}`;

/**
 * A setup's `position` is its creation time as a unique integer. The search index is keyed by it too, so a
 * search yields its newest matches first without sorting all of them.
 */
export const SETUP_SEARCH = [
  `CREATE VIRTUAL TABLE setupSearch USING fts5(
    words, content = '', contentless_delete = 1, prefix = '1 2 3', tokenize = 'unicode61 remove_diacritics 2')`,
  // An engine's id is spelt out as people say it: "rs 125", "rotax max evo".
  `CREATE VIEW setupWords AS
    SELECT s.position, s.id, s.trackId, s.kartId, concat_ws(' ',
      s.data ->> 'name', tracks.data ->> 'name', karts.data ->> 'name', s.data ->> 'mainJet',
      s.presetId, replace(s.presetId, '12', ' 12'), iif(s.presetId LIKE 'rotax%', 'max', NULL),
      iif(s.data ->> 'evo', 'evo', iif(s.presetId LIKE 'rotax%', 'nonevo', NULL)),
      s.data ->> 'needle', s.data ->> 'atomizer') AS words
    FROM setups s LEFT JOIN tracks ON tracks.id = s.trackId LEFT JOIN karts ON karts.id = s.kartId`,
  `CREATE TRIGGER setupAdded AFTER INSERT ON setups BEGIN
    UPDATE setups SET position = (
      SELECT coalesce(max(position) + 1, ${FIRST_POSITION}) FROM setups
      WHERE position BETWEEN ${FIRST_POSITION} AND ${FIRST_POSITION} + (1 << 17) - 1
    ) WHERE id = new.id;
    ${indexWords('id = new.id')}
  END`,
  `CREATE TRIGGER setupEdited AFTER UPDATE OF data ON setups BEGIN ${indexAgain('id = new.id')} END`,
  'CREATE TRIGGER setupDeleted AFTER DELETE ON setups BEGIN DELETE FROM setupSearch WHERE rowid = old.position; END',
  ...['track', 'kart'].flatMap((named) => [
    `CREATE TRIGGER ${named}Added AFTER INSERT ON ${named}s BEGIN ${indexAgain(`${named}Id = new.id`)} END`,
    `CREATE TRIGGER ${named}Deleted AFTER DELETE ON ${named}s BEGIN ${indexAgain(`${named}Id = old.id`)} END`,
    `CREATE TRIGGER ${named}Renamed AFTER UPDATE OF data ON ${named}s
      WHEN old.data -> 'name' <> new.data -> 'name' BEGIN ${indexAgain(`${named}Id = new.id`)} END`,
  ]),
];
