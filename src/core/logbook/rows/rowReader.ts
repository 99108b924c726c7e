import { canonicalPartName } from '../../parts/names';
import { TEXT_LIMITS } from '../../records/ranges';
import { remembering } from '../../text/remembering';
import { dictionary, isBlank } from '../../text/words';
import { inRange } from '../../units/quantities';
import { oneLine, startsWithDigit, tidyText } from '../cells/values';
import type { Field, NumberField } from '../columns/fields';
import type { Column } from '../columns/headings';
import type { Survey } from '../columns/survey';
import { ask, type Details, type Question, type QuestionKind, questionId } from '../questions';
import { EXACT, type Exported } from '../record';
import headings from '../vocabulary/headings.json';
import { type Fill, type FilledNumber, fillId, type Problem } from './findings';

const namesNotes = dictionary(['note'], headings.fields);
const unlessBlank = remembering((cell: string) => (isBlank(cell) ? '' : cell));
const filledIn = (cell = '') => (!cell || startsWithDigit(cell) ? cell : unlessBlank(cell));
const nameIn = remembering((cell: string) => oneLine(cell).replace(/^(?:[-–—]+|n\/a)$/i, ''));

const PLACES = Object.fromEntries(EXACT.map((field, place) => [field, place]));

/**
 * Reads one row and gathers what it finds on the way. A method returns undefined where it has no value to give.
 * Each cell that nothing takes ends up in `note()`, which is why no data is dropped.
 */
export class RowReader {
  readonly questions: Question[] = [];
  readonly fills: Fill[] = [];
  readonly problems: Problem[] = [];
  /** Columns with a field of their own whose cell went to the note all the same. */
  readonly noted: number[] = [];
  private readonly left: string[];

  constructor(
    readonly sheet: Survey,
    readonly line: number,
    readonly cells: string[],
    readonly exported: Exported | undefined,
  ) {
    this.left = cells.slice();
  }

  get waiting(): boolean {
    return this.questions.some(({ answer }) => answer === undefined);
  }

  column(field: Field): Column | undefined {
    return this.sheet.columns[this.sheet.indexOf[field] ?? this.sheet.columns.length];
  }

  /** The cell as it is written. */
  raw(field: Field): string {
    const index = this.sheet.indexOf[field];
    return (index !== undefined && this.cells[index]) || '';
  }

  /** The cell, or '' where it has no value. */
  peek(field: Field): string {
    return filledIn(this.raw(field));
  }

  /** The cells of several columns that tell of one thing. */
  peekAll(group: keyof Survey['shared']): string[] {
    return this.sheet.shared[group].map((index) => filledIn(this.cells[index])).filter(Boolean);
  }

  take(field: Field): string {
    const index = this.sheet.indexOf[field];
    if (index === undefined) return '';
    this.left[index] = '';
    return this.cells[index] ?? '';
  }

  /** A word that is only recorded. One that is not understood goes to the note. */
  word<Meaning>(field: Field, meaningOf: (cell: string) => Meaning | undefined): Meaning | null {
    const cell = this.peek(field);
    const meaning = cell ? (meaningOf(cell) ?? null) : null;
    if (meaning !== null) this.take(field);
    return meaning;
  }

  /** A name, in which "NA" is as good as any other. */
  text(field: Field, limit: number = TEXT_LIMITS.name): string {
    const cell = this.take(field);
    const text = cell && nameIn(cell);
    if (text.length > limit) this.problems.push({ code: 'tooLong', field });
    return text;
  }

  ask<Kind extends QuestionKind>(kind: Kind, subject: string, details?: Details<Kind>) {
    return ask(this.questions, this.sheet.answers, { kind, subject, ...details });
  }

  askAltitude(subject: string): number | undefined {
    const answer = this.typed(questionId({ kind: 'altitude', subject }), 'altitudeM');
    this.questions.push({ kind: 'altitude', subject, options: [], answer });
    return answer;
  }

  /** A number that the mixture depends on: a cell that cannot be read makes the row a bad one. */
  number(field: NumberField): number | undefined {
    const value = this.optional(field);
    const problem = value === null && this.read(field)?.problem;
    if (!problem) return value ?? undefined;
    const code = problem === 'outOfRange' || problem === 'notWhole' ? problem : 'notANumber';
    this.problems.push({ code, field, cell: this.take(field) });
    return undefined;
  }

  required(field: NumberField): number | undefined {
    if (!this.peek(field)) this.problems.push({ code: 'missing', field });
    return this.number(field);
  }

  /** A number that is only recorded. "DNF" for a lap time goes to the note, and the row stays good. */
  optional(field: NumberField): number | null {
    const cell = this.read(field);
    if (!cell) return null;
    if (cell.questions.length > 0) this.questions.push(...cell.questions);
    if (cell.value === undefined) return null;
    this.take(field);
    return (this.exported && this.exact(field)) ?? cell.value;
  }

  /** Whether the cell is this value, as far as its digits go. */
  shows(field: NumberField, value: number): boolean {
    const cell = this.read(field);
    return cell?.value !== undefined && Math.abs(cell.value - value) <= cell.slack + 1e-9;
  }

  /** The value that was exported, while the cell still shows it. */
  exact(field: NumberField): number | undefined {
    const place = PLACES[field];
    const value = place === undefined ? undefined : this.exported?.exact[place];
    return typeof value === 'number' && inRange(field, value) && this.shows(field, value) ? value : undefined;
  }

  /** The cell's number, else the user's for all such rows, else the usual one. */
  filled(field: NumberField, usual: number, as: FilledNumber = field): number {
    const written = this.raw(field) ? this.number(field) : undefined;
    if (written !== undefined) return written;
    const value = this.typed(fillId(as), as) ?? usual;
    this.fills.push({ from: 'default', field: as, value });
    return value;
  }

  part(field: 'needle' | 'atomizer', usual: string): string {
    const written = this.peek(field) && canonicalPartName(this.text(field, TEXT_LIMITS.part));
    if (written) return written;
    const value = canonicalPartName(this.sheet.answers[fillId(field)] ?? '') || usual;
    this.fills.push({ from: 'default', field, value });
    return value;
  }

  /** The cells that nothing has taken. `own` leaves out those of columns that are not named as notes. */
  note(own = false): string {
    const lines: string[] = [];
    this.left.forEach((left, index) => {
      if (!left) return;
      const column = this.sheet.columns[index];
      const cell = this.cells[index] ?? '';
      if (!column || column.field === 'ignore' || column.field === 'record') return;
      const isNamed = !column.header || namesNotes(column.header);
      if ((column.field !== 'note' && isBlank(cell)) || (own && !isNamed)) return;
      if (column.field !== 'note') this.noted.push(index);
      lines.push(tidyText(isNamed ? cell : `${column.header}: ${cell}`));
    });
    return lines.join('\n');
  }

  private read(field: NumberField) {
    const cell = this.raw(field);
    return cell ? this.sheet.numbers[this.sheet.indexOf[field] ?? 0]?.(cell) : undefined;
  }

  private typed(answerId: string, field: FilledNumber): number | undefined {
    const given = this.sheet.answers[answerId];
    return typeof given === 'number' && inRange(field, given) ? given : undefined;
  }
}
