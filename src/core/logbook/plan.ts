import type { Model } from '../model';
import { isSameType } from '../records/pick';
import { nameKey } from '../records/track';
import type { EngineType } from '../records/tune';
import { eachInSteps, type Steps, stretch } from '../steps';
import type { UnitId } from '../units/units';
import { Collector, type Existing, type NewRecords } from './collect';
import { type Entry, idOfEntry } from './entry';
import { uneditedEntry } from './exportedCells';
import {
  type Answers,
  type DefaultFill,
  type Fill,
  type Problem,
  type Question,
  questionId,
} from './findings';
import { namesSummary } from './meanings';
import { type Above, type Known, readEntry } from './readEntry';
import { RowReader, type SheetContext } from './rowReader';
import type { Sheet } from './sheet';
import { firstSpellings } from './spellings';
import { survey } from './survey';

type ImportContext = Existing & { model: Model; now: string };

/** Everything that an import would do. Nothing has been written. */
export type Plan = {
  records: NewRecords;
  /** The first few new entries, to show how the file was read. */
  samples: Entry[];
  /** Answered ones too, so that an answer can be changed. */
  questions: Question[];
  fills: { fill: Fill; rows: number }[];
  /** By the id of each new setup or run that has any. */
  assumed: Map<string, DefaultFill[]>;
  badRows: { line: number; problems: Problem[] }[];
  /** Rows that wait for an answer. */
  waiting: number;
  /** Rows that the app has already. */
  known: number;
  /** For each column, the unit that its header or its values settle. */
  units: (UnitId | null)[];
  /** For each column with a field of its own, how many cells went to the notes all the same. */
  noted: number[];
};

const SAMPLES = 3;

const byName = <Named extends { name: string }>(items: readonly Named[]) =>
  new Map(items.map((item) => [nameKey(item.name), item]));

/** Why a row is not one of the table's, if it is not. */
function misfit(cells: string[], { columns }: Sheet): Problem | undefined {
  if (cells.slice(columns.length).some(Boolean)) return { code: 'extraCells' };
  return namesSummary(cells.find(Boolean) ?? '') ? { code: 'summary' } : undefined;
}

export function* planImport(sheet: Sheet, answers: Answers, context: ImportContext): Steps<Plan> {
  const { columns } = sheet;
  const indexOf = Object.fromEntries(columns.map(({ field }, index) => [field, index]).reverse());
  const found: SheetContext = { ...(yield* stretch(0, 0.1, survey(sheet))), columns, indexOf, answers };
  const known: Known = { ...context, karts: byName(context.karts), tracks: byName(context.tracks) };
  const spell = { kart: firstSpellings(context.karts), track: firstSpellings(context.tracks) };
  const reading: Above = { dateCell: '', seen: new Map(), spell, index: 0 };
  const collector = new Collector(context);
  const questions = new Map<string, Question>();
  const fills = new Map<string, { fill: Fill; rows: number }>();
  /** The engine of each kart that the file brings, which its later rows must agree with. */
  const newKarts = new Map<string, EngineType>();
  const plan: Omit<Plan, 'records' | 'questions' | 'fills'> = {
    samples: [],
    assumed: new Map(),
    badRows: [],
    waiting: 0,
    known: 0,
    units: found.units.map(([unit = null, other]) => (other ? null : unit)),
    noted: columns.map(() => 0),
  };

  function add(entry: Entry): boolean {
    const isNew = collector.add(entry);
    if (!isNew) plan.known++;
    else if (plan.samples.length < SAMPLES) plan.samples.push(entry);
    return isNew;
  }

  /** Returns the first fill that was like it, so that rows share one object. */
  function count(fill: Fill): Fill {
    const key = Object.values(fill).join();
    const tally = fills.get(key) ?? { fill, rows: 0 };
    tally.rows++;
    fills.set(key, tally);
    return tally.fill;
  }

  function checkKart({ kart }: Entry, row: RowReader) {
    if (!kart) return;
    const first = newKarts.get(kart.id) ?? kart;
    newKarts.set(kart.id, first);
    if (!isSameType(first, kart)) row.problems.push({ code: 'kartHasOtherEngine', cell: kart.name });
  }

  function readTeamRow(line: number, cells: string[]) {
    const row = new RowReader(found, cells);
    const problem = misfit(cells, sheet);
    if (problem) row.problems.push(problem);
    const entry = problem ? undefined : readEntry(row, known, reading);
    if (entry) checkKart(entry, row);
    if (!problem) reading.dateCell = row.peek('date') || reading.dateCell;

    const isBad = row.problems.length > 0;
    for (const question of row.questions) {
      const id = questionId(question);
      // A bad row asks nothing new, but keeps in view the answer that may have made it bad.
      if (!questions.has(id) && (!isBad || answers[id] !== undefined)) questions.set(id, question);
    }
    if (isBad) plan.badRows.push({ line, problems: row.problems });
    else if (!entry) plan.waiting++;
    else if (add(entry)) {
      for (const index of row.noted) plan.noted[index] = (plan.noted[index] ?? 0) + 1;
      const defaults = row.fills.map(count).filter((fill) => fill.from === 'default');
      if (defaults.length > 0) plan.assumed.set(idOfEntry(entry), defaults);
    }
  }

  const readRows = eachInSteps(sheet.rows, ({ line, cells }, index) => {
    reading.index = index;
    const exported = indexOf.record === undefined ? undefined : uneditedEntry(cells, columns);
    if (exported) add(exported);
    else readTeamRow(line, cells);
  });
  yield* stretch(0.1, 1, readRows);
  return {
    ...plan,
    records: collector.finish(),
    questions: [...questions.values()],
    fills: [...fills.values()],
  };
}
