import { type Revision, revisionsOf, type Stamped } from '../core/facts/kinds';
import { compareText } from '../core/facts/runBrief';
import { stampOfField, timeOf } from '../core/facts/stamps';
import type { LoggedRun } from '../core/loggers/matching/pairing';
import { isOnlyItsFile } from '../core/loggers/matching/runFigures';
import type { LoggerFile } from '../core/loggers/readLoggerFile';
import type { Sql } from '../core/ports/sql';
import type { Fitting } from '../core/records/fitting';
import { isSameJetting } from '../core/records/pick';
import type { StoredRun } from '../core/records/run';
import { DAY_MS } from '../core/time';
import type { Edit } from './edit/edit';
import { remove } from './edit/remove';
import { IN_LIST, selectRecords, selectStamped } from './records';

const runsWithFiles = (sql: Sql, contentIds: readonly string[]) =>
  selectStamped(sql, 'runs', `WHERE data ->> 'loggerFile' ${IN_LIST}`, [JSON.stringify(contentIds)]);

function loggedRun({ fact: run, stamps }: Stamped<StoredRun>, fittings: readonly Fitting[]): LoggedRun {
  const changes = fittings
    .filter(
      (fitting) => fitting.engineId === run.engineId && fitting.at > run.at && !isSameJetting(fitting, run),
    )
    .map(({ at }) => Date.parse(at));
  const judged = run.verdict ? [timeOf(stampOfField(stamps, 'verdict'))] : [];
  return { ...run, openForMs: Math.max(0, Math.min(...changes, ...judged) - Date.parse(run.at)) };
}

/** The runs that these files may belong to, newest first: those that have one, those around their dates, and each kart's `latest`. */
export async function runsForFiles(
  sql: Sql,
  files: readonly LoggerFile[],
  kartIds: readonly string[],
  latest: number,
): Promise<LoggedRun[]> {
  const runs = await runsWithFiles(
    sql,
    files.map(({ contentId }) => contentId),
  );
  const fittings: Fitting[] = [];
  for (const day of new Set(files.flatMap(({ starts }) => starts.map(({ at }) => at.slice(0, 10))))) {
    const span = [-1, 2].map((days) => new Date(Date.parse(day) + days * DAY_MS).toISOString());
    const around = (key: string, ids: readonly string[]) =>
      [`WHERE ${key} ${IN_LIST} AND at BETWEEN ? AND ?`, [JSON.stringify(ids), ...span]] as const;
    const found = await selectStamped(sql, 'runs', ...around('kartId', kartIds));
    const engineIds = found.map(({ fact }) => fact.engineId);
    runs.push(...found);
    fittings.push(...(await selectRecords(sql, 'fittings', ...around('engineId', engineIds))));
  }
  for (const kartId of kartIds)
    runs.push(
      ...(await selectStamped(sql, 'runs', 'WHERE kartId = ? ORDER BY at DESC LIMIT ?', [kartId, latest])),
    );
  return [...new Map(runs.map((run) => [run.fact.id, run])).values()]
    .map((run) => loggedRun(run, fittings))
    .sort((a, b) => compareText(b.at, a.at) || compareText(a.id, b.id));
}

/**
 * A step of a merge. One phone may have made a run of a file that the other gave to a run logged there. The made one
 * goes, unless someone has added to it, and both phones choose alike.
 */
export async function dropDoubledRuns(edit: Edit, merged: readonly Revision[]): Promise<void> {
  const arrived = revisionsOf('runs', merged).flatMap(({ after }) => after?.fact.loggerFile ?? []);
  if (arrived.length === 0) return;
  const runs = (await runsWithFiles(edit.sql, arrived)).sort((a, b) => compareText(a.fact.id, b.fact.id));
  const made = runs.filter(isOnlyItsFile);
  const logged = runs.filter((run) => !isOnlyItsFile(run));
  const kept = new Map([...made, ...logged].map((run) => [run.fact.loggerFile, run]));
  const doubled = made.filter((run) => kept.get(run.fact.loggerFile) !== run);
  await remove(
    edit,
    'runs',
    doubled.map(({ fact }) => fact.id),
  );
}
