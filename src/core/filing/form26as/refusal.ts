import type { TaxYear } from '../../../models/summary';

export const MAX_STATEMENT_MB = 20;
export const MAX_STATEMENT_BYTES = MAX_STATEMENT_MB * 1024 * 1024;

/** It quotes nothing from the file, which is private. */
export type StatementRefusal =
  | {
      reason:
        | 'tooLarge'
        | 'unreadable'
        | 'pdf'
        | 'notTheText'
        | 'notInZip'
        | 'damagedZip'
        | 'needsPassword'
        | 'wrongPassword'
        | 'noYear';
    }
  | { reason: 'otherYear'; year: TaxYear }
  | {
      reason: 'badDate' | 'badAmount' | 'badRow' | 'outsideYear' | 'incomplete';
      line: number;
    };

export class StatementRefused extends Error {
  constructor(readonly refusal: StatementRefusal) {
    super(refusal.reason);
  }
}
