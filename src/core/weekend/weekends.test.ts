import { DAY_MS } from '../time';
import { outingsOf } from './outings';
import { latestWeekends, weekendOn } from './weekends';

const dayOf = (date) => Date.parse(date) / DAY_MS;
const dateOf = (day) => new Date(day * DAY_MS).toISOString().slice(5, 10);
const tracks = [{ id: 'genk' }, { id: 'lonato' }];

/** Each run is "date track kart". */
function logOf(...lines) {
  const runs = new Map();
  for (const [at, line] of [...lines].sort().entries()) {
    const [date, trackId, kartId = 'a'] = line.split(' ');
    const run = {
      id: `r${at}`,
      atMs: Date.parse(`${date}T10:00Z`),
      day: dayOf(date),
      entered: '',
      trackId,
      kartId,
    };
    if (!runs.has(kartId)) runs.set(kartId, []);
    runs.get(kartId).push(run);
  }
  return { runs, tracks };
}

const listed = (log, filter = {}, count = 20) =>
  latestWeekends(log, filter, count).map(
    ({ trackId, firstDay, lastDay, runs }) =>
      `${trackId} ${dateOf(firstDay)} ${dateOf(lastDay)} ${runs.length}`,
  );

const daily = (from, days, track = 'genk') =>
  Array.from(
    { length: days },
    (_, at) => `${new Date((dayOf(from) + at) * DAY_MS).toISOString().slice(0, 10)} ${track}`,
  );

describe('weekends', () => {
  const season = logOf(
    '2026-05-01 genk a',
    '2026-05-02 genk b',
    '2026-05-03 genk a',
    '2026-05-02 lonato c',
    '2026-05-09 genk a',
  );

  test('are days in a row at one track, newest first', () => {
    expect(listed(season)).toEqual(['genk 05-09 05-09 1', 'genk 05-01 05-03 3', 'lonato 05-02 05-02 1']);
  });

  test('stay whole under a filter', () => {
    expect(listed(season, { kartId: 'b' })).toEqual(['genk 05-01 05-03 3']);
    expect(listed(season, { trackId: 'lonato' })).toEqual(['lonato 05-02 05-02 1']);
    expect(listed(season, { trackId: 'lonato', kartId: 'a' })).toEqual([]);
  });

  test('take a deleted track as none', () => {
    expect(listed(logOf('2026-05-01 gone', '2026-05-02 lost'))).toEqual(['null 05-01 05-02 2']);
  });

  test('hold a race week of eight days, and cut daily riding into calendar weeks', () => {
    expect(listed(logOf(...daily('2026-05-02', 8)))).toEqual(['genk 05-02 05-09 8']);
    // 4 and 11 May 2026 are Mondays.
    expect(listed(logOf(...daily('2026-05-02', 12)))).toEqual([
      'genk 05-11 05-13 3',
      'genk 05-04 05-10 7',
      'genk 05-02 05-03 2',
    ]);
  });

  test('are found among 20,000 runs by looking at a few hundred', () => {
    const log = logOf(...daily('1971-01-01', 20_000));
    let looks = 0;
    const counted = new Proxy(log.runs.get('a'), {
      get(runs, key) {
        looks += 1;
        return runs[key];
      },
    });
    const watched = { tracks, runs: new Map([['a', counted]]) };
    expect(latestWeekends(watched, {}, 8)).toHaveLength(8);
    expect(weekendOn(watched, 'genk', dayOf('1990-06-06')).runs).toHaveLength(7);
    expect(looks).toBeLessThan(1000);
  });
});

describe('outings', () => {
  /** Each run is "time kart label". */
  const grouped = (...lines) =>
    outingsOf(
      lines.map((line) => {
        const [time, kartId, outing = null] = line.split(' ');
        return { at: `2026-05-02T${time}:00.000Z`, utcOffsetMin: 120, kartId, engineId: kartId, outing };
      }),
    ).map(({ runs }) => runs.map(({ kartId }) => kartId).join(''));

  test('gather classes that go out in turn, and leave a gap for a kart that missed one', () => {
    expect(grouped('09:00 a', '09:20 b', '10:30 c', '10:45 a', '11:05 b')).toEqual(['ab', 'cab']);
  });

  test('keep together what one tap logged, after a kart has been out by itself', () => {
    expect(grouped('09:00 b', '09:20 a', '09:20 b', '09:20 c')).toEqual(['b', 'abc']);
  });

  test('part where labels differ, and at midnight at the track', () => {
    expect(grouped('09:00 a heat', '09:20 b final', '09:30 c')).toEqual(['a', 'bc']);
    expect(grouped('21:50 a', '22:10 b')).toEqual(['a', 'b']);
  });

  test('pair the runs of a logbook that has no times', () => {
    expect(grouped('12:00 a', '12:00 a', '12:00 b', '12:00 b')).toEqual(['ab', 'ab']);
  });
});
