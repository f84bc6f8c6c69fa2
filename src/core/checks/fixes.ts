import type { Cause, Fix } from '../../models/fixes';
import type { ProblemKind } from '../../models/summary';
import type { Work } from '../work';
import {
  bought,
  converted,
  freeBuy,
  priced,
  received,
  worthless,
} from './acquisitions';
import { became, sameCoin } from './coinFixes';
import { putting, type Fixing, type Made } from './fixing';
import { movedFrom, movedThem, shortfallAsFee } from './moves';

/** The causes that are only ever found, never picked from a list. */
type Found = 'sameCoin' | 'zone';
export type ListedCause = Exclude<Cause, Found>;

const ORIGINS = ['bought', 'converted', 'received'] as const;

export const CAUSES: Record<ProblemKind, readonly ListedCause[]> = {
  missing_buy_history: [...ORIGINS, 'became', 'free'],
  unmatched_transfer_in: ['movedFrom', ...ORIGINS, 'free'],
  took_other_exchange: ['movedThem', ...ORIGINS],
  receipt_without_price: ['priced', 'worthless'],
  move_shortfall: ['fee'],
};

/** The change that records a fix, or what is wrong with what was typed. */
export function* changeFor(
  fix: Exclude<Fix, { cause: 'zone' }>,
  fixing: Fixing,
): Work<Made> {
  switch (fix.cause) {
    case 'bought':
      return bought(fix, fixing);
    case 'converted':
      return converted(fix, fixing);
    case 'received':
      return received(fix, fixing);
    case 'free':
      return putting(freeBuy(fixing.gap, fixing));
    case 'became':
      return yield* became(fix, fixing);
    case 'sameCoin':
      return yield* sameCoin(fix, fixing);
    case 'movedFrom':
      return movedFrom(fix, fixing);
    case 'movedThem':
      return yield* movedThem(fixing);
    case 'fee':
      return shortfallAsFee(fixing);
    case 'priced':
      return priced(fix, fixing);
    case 'worthless':
      return worthless(fixing);
  }
}
