import { fieldOf, type Stamped } from '../../facts/kinds';
import { eachInSteps, type Steps, stretch } from '../../steps';
import type { Entry } from '../entry';
import { type DefaultFill, type Fill, type Question, questionId } from '../rows/findings';
import type { GoodRow, Rows } from '../rows/readRows';
import type { RowReader } from '../rows/rowReader';
import { type Aspect, differences, keysOf } from './differences';
import { identify, keepOrder } from './identity';
import type { Buried } from './owners';

/** What the app has that a file's rows may stand for. */
export type Holdings = {
  stored: Stamped<Entry>[];
  buried: Buried;
  karts: readonly { id: string }[];
  hasReference: boolean;
  /** The stamps of earlier imports, and the fuels whose own figures were edited. Any other change was made in the app. */
  imports: readonly string[];
  editedFuels: readonly string[];
};

/** `assumed` are the values that its row lacked. */
export type NewEntry = { line: number; entry: Entry; isTimed: boolean; assumed: DefaultFill[] };

/** One thing that a row says differently. Where the app's value is `newer` than the file's, it stays unless the user says otherwise. */
export type Correction = { line: number; aspect: Aspect; old: Entry; read: Entry; newer: boolean };

/** Everything that an import could do. Nothing has been written. */
export type Plan = {
  added: NewEntry[];
  /** Rows whose records were deleted in the app. */
  deleted: NewEntry[];
  corrections: Correction[];
  /** The setup that the user has agreed to make their reference. */
  referenceId?: string;
  /** Answered ones too, so that an answer can be changed. */
  questions: Question[];
  fills: { fill: Fill; rows: number }[];
  badRows: Pick<RowReader, 'line' | 'problems'>[];
  /** How many rows wait for an answer, and how many the app has just as they are. */
  waiting: number;
  known: number;
  /** By column, the units that its header or values leave possible, and how many cells went to the notes in spite of its field. */
  units: RowReader['sheet']['units'];
  noted: number[];
};

function isNewerHere(
  good: GoodRow,
  aspect: Aspect,
  { fact, stamps }: Stamped<Entry>,
  holdings: Holdings,
): boolean {
  const { whole, changed = '' } = good.row.exported ?? {};
  if (whole) return !differences(good, whole).includes(aspect);
  const stamp = stamps.edited?.[fieldOf(fact.kind, keysOf(aspect)[0] ?? '')] ?? '';
  return (
    (stamp > changed && !holdings.imports.includes(stamp)) ||
    (aspect === 'fuel' && holdings.editedFuels.includes(fact.fuelId))
  );
}

function questionsOf(rows: RowReader[]): Question[] {
  const questions = new Map<string, Question>();
  for (const row of rows.filter((each) => each.questions.length > 0)) {
    for (const question of row.questions) {
      const id = questionId(question);
      // A bad row asks nothing new, but keeps in view the answer that may have made it bad.
      if (!questions.has(id) && (row.problems.length === 0 || row.sheet.answers[id] !== undefined))
        questions.set(id, question);
    }
  }
  return [...questions.values()];
}

export function* planImport({ all, good }: Rows, holdings: Holdings): Steps<Plan> {
  const matches = yield* stretch(0, 0.7, identify(good, holdings.stored, holdings.buried, holdings.karts));
  keepOrder(good, matches);
  const units = all[0]?.sheet.units ?? [];
  const badRows = all
    .filter(({ problems }) => problems.length > 0)
    .map(({ line, problems }) => ({ line, problems }));
  const plan: Plan = {
    added: [],
    deleted: [],
    corrections: [],
    questions: [],
    fills: [],
    badRows,
    waiting: 0,
    known: 0,
    units,
    noted: [],
  };
  const tallies = new Map<string, Plan['fills'][0]>();

  /** Returns the first fill that was like it, so that rows share one object. */
  function count(fill: Fill): Fill {
    const key = `${fill.from}${fill.field}${fill.value}`;
    const tally = tallies.get(key) ?? { fill, rows: 0 };
    if (tally.rows++ === 0) tallies.set(key, tally);
    return tally.fill;
  }

  const sorting = eachInSteps(good, (each) => {
    const { row, entry, when } = each;
    const { line } = row;
    const match = matches.get(each);
    const stored = match?.stored;
    if (stored) {
      const aspects = differences(each, stored.fact);
      if (aspects.length === 0) plan.known++;
      for (const aspect of aspects) {
        plan.corrections.push({
          line,
          aspect,
          old: stored.fact,
          read: entry,
          newer: isNewerHere(each, aspect, stored, holdings),
        });
      }
      return;
    }
    const assumed = (match ? row.fills : row.fills.map(count)).filter((fill) => fill.from === 'default');
    plan[match ? 'deleted' : 'added'].push({ line, entry, isTimed: when.seconds !== null, assumed });
    for (const index of row.noted) plan.noted[index] = (plan.noted[index] ?? 0) + 1;
    if (!row.exported?.rest.isReference || holdings.hasReference || match) return;
    const question = {
      kind: 'reference',
      subject: entry.id,
      example: entry.name,
      options: ['yes', 'no'],
    } as const;
    if (row.ask(question) === 'yes') plan.referenceId = entry.id;
  });
  yield* stretch(0.7, 1, sorting);
  const waiting = all.filter((row) => row.waiting && row.problems.length === 0).length;
  return { ...plan, waiting, questions: questionsOf(all), fills: [...tallies.values()] };
}
