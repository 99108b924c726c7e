import type { PressureKind } from '../../records/reading';
import type { Verdict } from '../../records/run';
import type { PresetId, Restrictor } from '../../records/tune';
import type { DateOrder } from '../../text/dates';
import type { UnitId } from '../../units/units';
import type { Mark } from '../cells/values';
import type { Field, NumberField } from '../columns/fields';

// What reading a logbook has to put to the user: questions, values that were filled in, and rows left out.

/** The answers that each kind of question takes. An altitude is typed, so it has no options. */
type AnswerTo = Record<'wet' | 'stillWet' | 'wetNote', 'dry' | 'wet'> &
  Record<'verdict' | 'verdictNote', Verdict | 'none'> &
  Record<'sameEngine' | 'reference', 'yes' | 'no'> & {
    dateOrder: DateOrder;
    half: 'am' | 'pm';
    rowOrder: 'oldestFirst' | 'newestFirst';
    unit: UnitId;
    mark: Mark;
    /** A kart's name, or none. */
    kart: string;
    engine: PresetId | 'skip';
    evo: 'evo' | 'nonEvo';
    restrictor: Restrictor;
    altitude: never;
    pressureKind: PressureKind;
  };

/** `subject` is the column, word, kart or track that it is about, or empty for the whole file. `example` is a cell that raises it. */
export type Question = {
  [Kind in keyof AnswerTo]: {
    kind: Kind;
    subject: string;
    example?: string;
    options: readonly AnswerTo[Kind][];
  };
}[keyof AnswerTo];

export const questionId = ({ kind, subject }: Pick<Question, 'kind' | 'subject'>) => `${kind}:${subject}`;
export const fillId = (field: string) => `fill:${field}`;

/** Keyed by `questionId` or `fillId`. Numbers are in storage units. */
export type Answers = Readonly<Record<string, string | number | undefined>>;

export type FilledNumber = NumberField | 'seaLevelPressureHpa';
export type DefaultFill =
  | { from: 'default'; field: FilledNumber; value: number }
  | { from: 'default'; field: 'needle' | 'atomizer'; value: string };

/** A value that the file lacks. The user can replace a `default`; the others come from what `from` names. */
export type Fill =
  | DefaultFill
  | { from: 'rowAbove'; field: Field; value?: undefined }
  | {
      from: 'kart' | 'renamed' | 'track' | 'today' | 'year' | 'afternoon' | 'noAir';
      field?: undefined;
      value?: string;
    };

export type Problem =
  | { code: 'missing' | 'tooLong' | 'nothingAbove'; field: Field }
  | { code: 'notANumber' | 'notWhole' | 'outOfRange'; field: Field; cell: string }
  | { code: 'otherPressureKind' | 'impossiblePressure' | 'dewPointAboveAir' | 'noSuchGroove'; cell: string }
  | { code: 'notADate' | 'oddDate' | 'future' | 'notATime'; cell: string }
  | { code: 'tyrePressure' | 'kartHasOtherEngine' | 'skippedEngine'; cell: string }
  | { code: 'extraCells' | 'summary' | 'cut' };
