import { PRESSURE_KINDS } from '../records/reading';
import { VERDICTS } from '../records/run';
import { PRESET_IDS, RESTRICTORS } from '../records/tune';
import { DATE_ORDERS } from '../text/dates';
import type { UnitId } from '../units/units';
import { GENERATIONS, WETNESS } from './cells/meanings';

/** The answers that each kind of question takes. Units and karts depend on the file, and an altitude is typed. */
const OPTIONS = {
  wet: WETNESS,
  stillWet: WETNESS,
  wetNote: WETNESS,
  verdict: [...VERDICTS, 'none'],
  verdictNote: [...VERDICTS, 'ignore'],
  sameEngine: ['yes', 'no'],
  reference: ['yes', 'no'],
  dateOrder: DATE_ORDERS,
  half: ['am', 'pm'],
  rowOrder: ['oldestFirst', 'newestFirst'],
  unit: [] as UnitId[],
  mark: ['thousands', 'decimal'],
  kart: [] as string[],
  engine: [...PRESET_IDS, 'skip'],
  evo: GENERATIONS,
  restrictor: RESTRICTORS,
  altitude: [],
  pressureKind: PRESSURE_KINDS,
} as const;
export type QuestionKind = keyof typeof OPTIONS;
type Option<Kind extends QuestionKind> = (typeof OPTIONS)[Kind][number];

/** `subject` is the column, word, kart or track that it is about, or empty for the whole file. `example` is a cell that raises it. */
type Asked<Kind extends QuestionKind> = {
  kind: Kind;
  subject: string;
  example?: string;
  options: readonly Option<Kind>[];
};
export type Question = { [Kind in QuestionKind]: Asked<Kind> }[QuestionKind] & { answer?: string | number };
export type Details<Kind extends QuestionKind> = Partial<Pick<Asked<Kind>, 'example' | 'options'>>;

export const questionId = ({ kind, subject }: Pick<Question, 'kind' | 'subject'>) => `${kind}:${subject}`;

/** Keyed by `questionId` or `fillId`. Numbers are in storage units. */
export type Answers = Readonly<Record<string, string | number | undefined>>;

/** Adds a question to `asked`, and returns its answer if the user has given one. */
export function ask<Kind extends QuestionKind>(
  asked: Question[],
  answers: Answers,
  about: Details<Kind> & { kind: Kind; subject: string },
) {
  const options: readonly Option<Kind>[] = about.options ?? OPTIONS[about.kind];
  const answer = options.find((option) => option === answers[questionId(about)]);
  asked.push({ ...about, options, answer } as Question);
  return answer;
}
