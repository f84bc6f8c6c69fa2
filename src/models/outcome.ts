import type { PlanLimit } from './plan';

export type StorageFault = 'diskFull' | 'damaged' | 'newerVersion' | 'unknown';

/** Why nothing was changed. */
export type Fault = StorageFault | 'ledgerFull';

export interface Blocked {
  status: 'blocked';
  limit: PlanLimit;
  /** The count of held coins that the change would reach. */
  reaching?: number;
}

export interface Failed {
  status: 'failed';
  fault: Fault;
}

export interface Done<Value = void> {
  status: 'done';
  value: Value;
}

/** How an action ended. Unless it is done, nothing was changed. */
export type Outcome<Value = void> = Done<Value> | Blocked | Failed;
