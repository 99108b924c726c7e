import type * as v from 'valibot';
import type { Kind } from '../../core/facts/kinds';

export type BackupRefusal =
  | { code: 'tooLarge' | 'empty' | 'notBackup' | 'notUtf8' | 'cutShort' | 'newer' }
  | { code: 'tooMany'; list: Kind }
  | { code: 'badSection'; field: string }
  /** `position` counts from 1 within the list. */
  | {
      code: 'badValue' | 'missingValue' | 'duplicate' | 'brokenLink';
      list: Kind;
      position: number;
      field: string;
    };

/** Ends the reading of a file. `readBackup` catches it. */
export class Refused extends Error {
  constructor(readonly refusal: BackupRefusal) {
    super(refusal.code);
  }
}

export const pathOf = (issue: v.BaseIssue<unknown>) => issue.path?.map(({ key }) => key).join('.') ?? '';
