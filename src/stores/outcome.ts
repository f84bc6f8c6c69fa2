import type { Blocked, Done, Failed } from '../models/outcome';
import type { PlanLimit } from '../models/plan';
import { faultOf } from '../services/database/sql';

export const done = <Value>(value: Value): Done<Value> => ({
  status: 'done',
  value,
});

export const DONE: Done = done(undefined);

export const LEDGER_FULL: Failed = { status: 'failed', fault: 'ledgerFull' };

export const blocked = (limit: PlanLimit): Blocked => ({
  status: 'blocked',
  limit,
});

export const failed = (error: unknown): Failed => ({
  status: 'failed',
  fault: faultOf(error),
});
