import type { Field, NumberField } from '../columns/fields';

export const fillId = (field: string) => `fill:${field}`;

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
