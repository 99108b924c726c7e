import type { PressureKind } from '../records/reading';
import type { Verdict } from '../records/run';
import type { PresetId, Restrictor } from '../records/tune';
import type { DateOrder } from '../text/dates';
import type { UnitId } from '../units/units';
import type { Mark } from './cells';
import type { Field } from './fields';
import type { Generation, WETNESS } from './meanings';

// What reading a logbook has to put to the user: questions, values that were filled in, and rows left out.

/** The answers that each kind of question takes. An altitude is typed, so it has no options. */
type AnswerTo = {
  dateOrder: DateOrder;
  unit: UnitId;
  mark: Mark;
  engine: PresetId | 'skip';
  evo: Generation;
  restrictor: Restrictor;
  altitude: never;
  pressureKind: PressureKind;
  verdict: Verdict | 'none';
  wet: (typeof WETNESS)[number];
};
type QuestionKind = keyof AnswerTo;

export type Question = {
  [Kind in QuestionKind]: {
    kind: Kind;
    /** The column, word, kart or track that it is about. Empty for the whole file. */
    subject: string;
    /** A cell that raises it. */
    example?: string;
    options: readonly AnswerTo[Kind][];
  };
}[QuestionKind];

export const questionId = ({ kind, subject }: { kind: QuestionKind; subject: string }) =>
  `${kind}:${subject}`;

/** Keyed by `questionId` or `fillId`. Numbers are in storage units. */
export type Answers = Readonly<Record<string, string | number | undefined>>;

export type FilledNumber =
  | 'clip'
  | 'idleJet'
  | 'airScrewTurns'
  | 'floatWeight'
  | 'fuelDensity'
  | 'oilPercent'
  | 'humidityPct'
  | 'seaLevelPressureHpa';

export type DefaultFill =
  | { from: 'default'; field: FilledNumber; value: number }
  | { from: 'default'; field: 'needle' | 'atomizer'; value: string };

/** A value that the file lacks. The user can replace a `default`; the others come from what `from` names. */
export type Fill = DefaultFill | { from: 'kart' | 'track'; value: string } | { from: 'rowAbove' | 'today' };

export const fillId = (field: string) => `fill:${field}`;

export type Problem =
  | { code: 'missing' | 'tooLong'; field: Field }
  | { code: 'notANumber' | 'notWhole' | 'outOfRange' | 'notADate'; field: Field; cell: string }
  | { code: 'otherPressureKind' | 'impossiblePressure' | 'dewPointAboveAir' | 'noSuchGroove'; cell: string }
  | { code: 'tyrePressure' | 'kartHasOtherEngine' | 'skippedEngine'; cell: string }
  | { code: 'extraCells' | 'summary' };
