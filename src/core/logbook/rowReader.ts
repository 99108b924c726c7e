import { canonicalPartName } from '../parts/names';
import { TEXT_LIMITS } from '../records/ranges';
import { dictionary, isBlank } from '../text/words';
import { bareNumbers } from '../typing/numbers';
import { inRange } from '../units/quantities';
import { MARKS, oneLine, readNumber, tidyText, valuesIn, withMark } from './cells';
import type { Column } from './columns';
import { COLUMN_NAMES, type Field, type NumberField } from './fields';
import {
  type Answers,
  type DefaultFill,
  type Fill,
  type FilledNumber,
  fillId,
  type Problem,
  type Question,
  questionId,
} from './findings';
import type { Survey } from './survey';

export type SheetContext = Survey & {
  columns: Column[];
  indexOf: Partial<Record<Field, number>>;
  answers: Answers;
};

const namesNotes = dictionary(['note'], { note: COLUMN_NAMES.note });

/**
 * Reads one row and gathers what it finds on the way. A method returns undefined where it has no value to give.
 * Each cell that nothing takes ends up in `note()`, which is why no data is dropped.
 */
export class RowReader {
  readonly questions: Question[] = [];
  readonly fills: Fill[] = [];
  /** The app's own value for each field that was filled in, whatever the user chose instead. */
  readonly usual: Partial<Record<DefaultFill['field'], number | string>> = {};
  readonly problems: Problem[] = [];
  /** Columns with a field of their own whose cell went to the note all the same. */
  readonly noted: number[] = [];
  /** Whether a question is still unanswered. */
  waiting = false;
  private readonly taken = new Set<Field>(['record']);

  constructor(
    readonly sheet: SheetContext,
    private readonly cells: readonly string[],
  ) {}

  column(field: Field): Column | undefined {
    return this.sheet.columns[this.sheet.indexOf[field] ?? -1];
  }

  /** The cell, or '' where it has no value. */
  peek(field: Field): string {
    const cell = this.raw(field);
    return isBlank(cell) ? '' : cell;
  }

  /** The cells of a field that several columns can hold. Only the first is ever taken from the note. */
  peekAll(field: Field): string[] {
    return this.cells.filter((cell, index) => this.sheet.columns[index]?.field === field && !isBlank(cell));
  }

  take(field: Field): string {
    this.taken.add(field);
    return this.peek(field);
  }

  /** A name, in which "NA" is as good as any other. */
  text(field: Field, limit: number = TEXT_LIMITS.name): string {
    this.taken.add(field);
    const text = oneLine(this.raw(field));
    if (text.length > limit) this.problems.push({ code: 'tooLong', field });
    return /^(?:[-–—]+|n\/a)$/i.test(text) ? '' : text;
  }

  ask<Asked extends Question>(question: Asked): Asked['options'][number] | undefined {
    const options: readonly Asked['options'][number][] = question.options;
    const given = this.sheet.answers[questionId(question)];
    return this.raise(
      question,
      options.find((option) => option === given),
    );
  }

  askAltitude(subject: string): number | undefined {
    const question = { kind: 'altitude', subject, options: [] } as const;
    const given = this.sheet.answers[questionId(question)];
    return this.raise(question, typeof given === 'number' && inRange('altitudeM', given) ? given : undefined);
  }

  /** A number that the mixture depends on: a cell that cannot be read makes the row a bad one. */
  number(field: NumberField): number | undefined {
    const cell = this.take(field);
    const reading = cell ? this.read(field, cell) : undefined;
    if (reading?.ok !== false) return reading?.value;
    const { code } = reading.problem;
    this.problems.push({
      code: code === 'outOfRange' || code === 'notWhole' ? code : 'notANumber',
      field,
      cell,
    });
    return undefined;
  }

  required(field: NumberField): number | undefined {
    if (!this.peek(field)) this.problems.push({ code: 'missing', field });
    return this.number(field);
  }

  /** A number that is only recorded. "DNF" for a lap time goes to the note, and the row stays good. */
  optional(field: NumberField): number | null {
    const cell = this.peek(field);
    const reading = cell ? this.read(field, cell) : undefined;
    if (!reading?.ok) return null;
    this.taken.add(field);
    return reading.value;
  }

  fill(field: FilledNumber, usual: number): number {
    const given = this.sheet.answers[fillId(field)];
    const value = typeof given === 'number' && inRange(field, given) ? given : usual;
    this.usual[field] = usual;
    this.fills.push({ from: 'default', field, value });
    return value;
  }

  part(field: 'needle' | 'atomizer', usual: string): string {
    const written = this.peek(field) && canonicalPartName(this.text(field, TEXT_LIMITS.part));
    if (written) return written;
    const value = canonicalPartName(this.sheet.answers[fillId(field)] ?? '') || usual;
    this.usual[field] = usual;
    this.fills.push({ from: 'default', field, value });
    return value;
  }

  note(): string {
    const lines = this.sheet.columns.flatMap(({ header, field }, index) => {
      const cell = this.cells[index];
      const taken = field === 'ignore' || (this.taken.has(field) && index === this.sheet.indexOf[field]);
      if (!cell || taken || (field !== 'note' && isBlank(cell))) return [];
      if (field !== 'note') this.noted.push(index);
      return tidyText(header && !namesNotes(header) ? `${header}: ${cell}` : cell);
    });
    const note = lines.join('\n');
    if (note.length > TEXT_LIMITS.note) this.problems.push({ code: 'tooLong', field: 'note' });
    return note;
  }

  private raw(field: Field): string {
    return this.cells[this.sheet.indexOf[field] ?? -1] ?? '';
  }

  private raise<Answer>(question: Question, answer: Answer | undefined): Answer | undefined {
    this.questions.push(question);
    if (answer === undefined) this.waiting = true;
    return answer;
  }

  private read(field: NumberField, cell: string) {
    const index = this.sheet.indexOf[field] ?? -1;
    const options = this.sheet.units[index] ?? [];
    const subject = this.sheet.columns[index]?.header ?? '';
    const numbers = options.length > 1 ? bareNumbers(cell) : [];
    // No question where the units agree: 0 m is 0 ft, and 1.013 is the same pressure in bar and in hPa.
    const disagree = new Set(options.map((id) => valuesIn(field, numbers, id).join())).size > 1;
    const unit = disagree ? this.ask({ kind: 'unit', subject, example: cell, options }) : options[0];
    if (!unit) return undefined;
    const reading = readNumber(field, cell, unit);
    if (reading.ok || reading.problem.code !== 'ambiguous') return reading;
    const mark = this.ask({ kind: 'mark', subject, example: cell, options: MARKS });
    return mark && readNumber(field, withMark(cell, mark), unit);
  }
}
