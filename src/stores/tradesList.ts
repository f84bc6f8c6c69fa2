import { rowKey, rowsFor, type TradeFilter } from '../core/trades';
import type { TradeListRow } from '../models/entry';
import {
  conditionFor,
  readMatches,
  readRelated,
  type Condition,
  type Match,
} from '../services/database/tradeList';
import type { Turn } from './ledger';

export const ROWS_PER_PAGE = 50;
const MOST_AT_ONCE = 500;

export interface TradeList {
  filter: TradeFilter;
  /** Newest first. */
  rows: readonly TradeListRow[];
  hasMore: boolean;
}

interface Progress {
  commitId: number;
  condition: Condition;
  rows: Map<string, TradeListRow>;
  last?: Match;
  hasMore: boolean;
}

/**
 * Reads a filter's rows until it has `count`. It carries on from its last read
 * while the ledger stays the same.
 */
export function createTradeLister(filter: TradeFilter) {
  let kept: Progress | undefined;

  return async (
    { database: { sql }, coins, standing }: Turn,
    count: number,
  ): Promise<TradeList> => {
    if (kept?.commitId !== standing.lastCommitId) {
      kept = {
        commitId: standing.lastCommitId,
        condition: await conditionFor(sql, filter, coins),
        rows: new Map(),
        hasMore: true,
      };
    }
    const { condition, rows } = kept;
    while (kept.hasMore && rows.size < count) {
      const limit = Math.min(MOST_AT_ONCE, count - rows.size + ROWS_PER_PAGE);
      const matches = await readMatches(sql, condition, kept.last, limit);
      const related = await readRelated(
        sql,
        matches.map(({ eventId }) => eventId),
      );
      for (const row of rowsFor(matches, related)) {
        if (!rows.has(rowKey(row))) {
          rows.set(rowKey(row), row);
        }
      }
      kept.last = matches[limit - 1];
      kept.hasMore = matches.length === limit;
    }
    return { filter, rows: Array.from(rows.values()), hasMore: kept.hasMore };
  };
}
