import {
  changeFor,
  effectsOf,
  freeBuy,
  gapOf,
  gapOver,
  isSmall,
  raisedBy,
  refusalOf,
  thingsToCheck,
  type FixErrors,
  type Gap,
  type Made,
} from '../../core/checks';
import { checkIdOf } from '../../core/fifo';
import { mapEach } from '../../core/work';
import type { CheckScope, TradeCheck } from '../../models/checks';
import type { Fix, FixEffects, LeadingFix, Refusal } from '../../models/fixes';
import type { LedgerChange } from '../../models/tables';
import type { StoreContext } from '../context';
import { createHistoryActions } from '../imports/history';
import type { Turn } from '../ledger';

export type CheckRef = Pick<TradeCheck, 'id' | 'coinId'>;

export interface Cleared {
  status: 'clears';
  change: LedgerChange;
  effects: FixEffects;
}

export type Rejected =
  | { status: 'invalid'; errors: FixErrors }
  | { status: 'refused'; refusal: Refusal };

export const GONE: Rejected = { status: 'refused', refusal: 'gone' };

export async function findGap(turn: Turn, { id, coinId }: CheckRef) {
  const book = (await turn.books([coinId])).get(coinId);
  return book && gapOf(book, id);
}

/** Tries fixes on a draft. Nothing here is stored. */
export function createTrials(context: StoreContext) {
  const {
    services: { clock },
    activity,
  } = context;
  const { zoneChange } = createHistoryActions(context);
  const newId = () => clock.newId();

  async function make(turn: Turn, gap: Gap, fix: Fix): Promise<Made> {
    if (fix.cause === 'zone') {
      return { change: await zoneChange(turn, fix.file, fix.offset) };
    }
    const other = 'coinId' in fix ? [fix.coinId] : [];
    const books = await turn.books([gap.book.coinId, ...other]);
    const { tables, now, stamp } = turn;
    return activity.run(
      changeFor(fix, { gap, books, tables, now, stamp, newId }),
    );
  }

  async function draftFix(turn: Turn, gap: Gap, fix: Fix) {
    const { change, errors } = await make(turn, gap, fix);
    if (errors) {
      return { status: 'invalid', errors } as const;
    }
    const trial = { before: turn, after: await turn.draft(change) };
    const refusal = refusalOf(fix, gap, trial);
    return refusal
      ? ({ status: 'refused', refusal } as const)
      : ({ status: 'clears', change, trial } as const);
  }

  return {
    async tryFix(turn: Turn, gap: Gap, fix: Fix): Promise<Cleared | Rejected> {
      const drafted = await draftFix(turn, gap, fix);
      if (drafted.status !== 'clears') {
        return drafted;
      }
      const { status, change, trial } = drafted;
      return { status, change, effects: effectsOf(trial, gap.book.coinId) };
    },

    /** A guess is offered only when it clears the problem and raises no other. */
    async firstThatClears(turn: Turn, gap: Gap, guesses: LeadingFix[]) {
      for (const fix of guesses) {
        const drafted = await draftFix(turn, gap, fix);
        if (drafted.status === 'clears' && raisedBy(drafted.trial) === 0) {
          return { fix, effects: effectsOf(drafted.trial, gap.book.coinId) };
        }
      }
      return undefined;
    },

    /** A buy at ₹0 for each small one, but for those whose buy a larger sale would take. */
    async trySmall(
      turn: Turn,
      scope: CheckScope,
    ): Promise<(Cleared & { count: number }) | Rejected> {
      const small = thingsToCheck(turn, scope).open.filter(isSmall);
      const ids = new Set(small.map(({ id }) => id));
      const books = await turn.books(small.map(({ coinId }) => coinId));
      const gaps = Array.from(books.values()).flatMap(book =>
        book.problems
          .filter(problem => ids.has(checkIdOf(problem)))
          .map(problem => gapOver(book, [problem])),
      );
      let buys = await activity.run(
        mapEach(gaps, gap => ({
          checkId: gap.checkId,
          trades: freeBuy(gap, { newId, stamp: turn.stamp }),
        })),
      );
      while (buys.length > 0) {
        const change = { put: { trades: buys.flatMap(buy => buy.trades) } };
        const after = await turn.draft(change);
        const open = new Set(
          Array.from(books.keys()).flatMap(coinId =>
            after.coins.get(coinId)!.checks.map(({ id }) => id),
          ),
        );
        const cleared = buys.filter(({ checkId }) => !open.has(checkId));
        if (cleared.length === buys.length) {
          const effects = effectsOf({ before: turn, after });
          return { status: 'clears', change, effects, count: buys.length };
        }
        buys = cleared;
      }
      return small.length > 0
        ? { status: 'refused', refusal: 'usedEarlier' }
        : GONE;
    },
  };
}

export type Trials = ReturnType<typeof createTrials>;
