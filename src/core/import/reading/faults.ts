import type { Question, ReadError, Refusal } from './types';

/** Ends the reading of one row. Not an Error: a stack for each bad row is slow. */
export class RowFault {
  constructor(readonly error: ReadError) {}
}

/** Ends the reading of one table, until the user has answered. */
export class Unanswered extends Error {
  constructor(readonly question: Question) {
    super(question);
  }
}

/** Ends the reading of one file. */
export class FileRefused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.reason);
  }
}
