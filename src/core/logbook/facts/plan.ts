import { fieldOf, type Stamped } from '../../facts/kinds';
import { eachInSteps, type Steps, stretch } from '../../steps';
import { remembering } from '../../text/remembering';
import type { Entry } from '../entry';
import { type Question, questionId } from '../questions';
import type { DefaultFill, Fill } from '../rows/findings';
import type { GoodRow, Rows } from '../rows/readRows';
import type { RowReader } from '../rows/rowReader';
import { type Aspect, differences, keysOf } from './differences';
import { type Existing, identify, keepOrder } from './identity';

export type Holdings = Existing & {
  hasReference: boolean;
  /** The stamps of earlier imports, and the fuels whose own figures were edited. Any other change was made in the app. */
  imports: readonly string[];
  editedFuels: readonly string[];
};

/** `assumed` are the values that its row lacked. */
export type NewEntry = { line: number; entry: Entry; isTimed: boolean; assumed: DefaultFill[] };

/** One thing that a row says differently. Where the app's value is `newer` than the file's, it stays unless the user says otherwise. */
export type Correction = { line: number; aspect: Aspect; old: Entry; read: Entry; newer: boolean };

/** What becomes of the good rows. */
type Outcome = {
  added: NewEntry[];
  /** Rows whose records were deleted in the app. */
  deleted: NewEntry[];
  corrections: Correction[];
  /** The setup that the user has agreed to make their reference. */
  referenceId?: string;
  /** How many the app has just as they are. */
  known: number;
  /** By column, how many cells went to the notes in spite of its field. */
  noted: number[];
};

/** Everything that an import could do. Nothing has been written. */
export type Plan = Outcome & {
  /** Answered ones too, so that an answer can be changed. `waiting` counts the rows that lack an answer. */
  questions: Question[];
  waiting: number;
  fills: { fill: Fill; rows: number }[];
  badRows: Pick<RowReader, 'line' | 'problems'>[];
  /** By column, those that its header or values leave possible. */
  units: RowReader['sheet']['units'];
};

function correctionsOf(good: GoodRow, { fact: old, stamps }: Stamped<Entry>, held: Holdings): Correction[] {
  const { whole, changed = '' } = good.row.exported ?? {};
  return differences(good, old).map((aspect) => {
    const stamp = stamps.edited?.[fieldOf(old.kind, keysOf(aspect)[0] ?? '')] ?? '';
    const wasEdited =
      (stamp > changed && !held.imports.includes(stamp)) ||
      (aspect === 'fuel' && held.editedFuels.includes(old.fuelId));
    const newer = whole ? !differences(good, whole).includes(aspect) : wasEdited;
    return { line: good.row.line, aspect, old, read: good.entry, newer };
  });
}

function questionsOf(rows: RowReader[]): Question[] {
  const byId: Record<string, Question> = {};
  for (const { questions, problems } of rows.filter((row) => row.questions.length > 0)) {
    for (const question of questions) {
      // A bad row asks nothing new, but keeps in view the answer that may have made it bad.
      if (problems.length === 0 || question.answer !== undefined) byId[questionId(question)] ??= question;
    }
  }
  return Object.values(byId);
}

/** Hermes is slow to write a number, and a file's fills have few. */
const textOf = remembering(String);

export function* planImport({ all, good }: Rows, holdings: Holdings): Steps<Plan> {
  const matches = yield* stretch(0, 0.7, identify(good, holdings));
  keepOrder(good, matches);
  const plan: Outcome = { added: [], deleted: [], corrections: [], known: 0, noted: [] };
  const tallies = new Map<string, Plan['fills'][0]>();

  /** Returns the first fill that was like it, so that rows share one object. */
  function count(fill: Fill): Fill {
    const key = fill.from + fill.field + textOf(fill.value);
    const tally = tallies.get(key) ?? { fill, rows: 0 };
    if (tally.rows++ === 0) tallies.set(key, tally);
    return tally.fill;
  }

  const sorting = eachInSteps(good, (each) => {
    const { row, entry, when } = each;
    const match = matches.get(each);
    if (match?.stored) {
      const corrections = correctionsOf(each, match.stored, holdings);
      if (corrections.length === 0) plan.known++;
      plan.corrections.push(...corrections);
      return;
    }
    const assumed = (match ? row.fills : row.fills.map(count)).filter((fill) => fill.from === 'default');
    plan[match ? 'deleted' : 'added'].push({
      line: row.line,
      entry,
      isTimed: when.seconds !== null,
      assumed,
    });
    for (const index of row.noted) plan.noted[index] = (plan.noted[index] ?? 0) + 1;
    if (!row.exported?.rest.isReference || holdings.hasReference || match) return;
    if (row.ask('reference', entry.id, { example: entry.name }) === 'yes') plan.referenceId = entry.id;
  });
  yield* stretch(0.7, 1, sorting);
  return {
    ...plan,
    questions: questionsOf(all),
    fills: [...tallies.values()],
    badRows: all.filter((row) => row.problems.length > 0).map(({ line, problems }) => ({ line, problems })),
    waiting: all.filter((row) => row.waiting && row.problems.length === 0).length,
    units: all[0]?.sheet.units ?? [],
  };
}
