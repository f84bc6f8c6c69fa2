import type { Refusal, RowReason } from './types';

/** Ends the reading of one row. Not an Error: a stack for each bad row is slow. */
export class RowFault {
  constructor(readonly reason: RowReason) {}
}

export function reasonOf(thrown: unknown): RowReason {
  if (thrown instanceof RowFault) {
    return thrown.reason;
  }
  throw thrown;
}

/** Ends the whole import. */
export class FileRefused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.reason);
  }
}
