import {
  editsByCoin,
  ENGINE_VERSION,
  replayCoin,
  reviseTrades,
  storedReplay,
  summaryOf,
  type Outgoing,
  type ReplayedBook,
  type StoredReplay,
} from '../../core/fifo';
import { stage } from '../../core/work';
import type { CoinSummary, Summaries } from '../../models/summary';
import type { LedgerChange } from '../../models/tables';
import { placesOf } from '../../services/database/places';
import { FIFO_ORDER, type TableReader } from '../../services/database/rows';
import { inTransaction } from '../../services/database/sql';
import { writeStanding } from '../../services/database/standing';
import { clearSummaries, writeReplay } from '../../services/database/summaries';
import type { ActivityStore } from '../activity';
import type { LoadedBooks } from './types';

/** The books of a larger change are let go one by one, to spare memory. */
const LARGEST_KEPT_CHANGE = 20_000;

export interface Replayed {
  coins: Summaries;
  /** The loaded books after the change. */
  books: LoadedBooks;
  touched: string[];
  replays: Map<string, StoredReplay | null>;
}

/** Runs the engine over stored trades, a coin at a time. */
export function createReplays(database: TableReader, { run }: ActivityStore) {
  const tradesOf = (coinId: string) =>
    database.all('trades', { where: { coinId }, order: FIFO_ORDER });

  /** Gives each coin its stretch of the progress bar, by its count of trades. */
  function stretches(counts: number[]) {
    const total = counts.reduce((sum, count) => sum + count, 0);
    let done = 0;
    return counts.map(
      count => [done / total, (done += count) / total] as const,
    );
  }

  return {
    async load(coins: readonly CoinSummary[]): Promise<ReplayedBook[]> {
      const bounds = stretches(coins.map(coin => coin.tradeCount));
      const books: ReplayedBook[] = [];
      for (const [index, { coinId }] of coins.entries()) {
        const work = replayCoin(await tradesOf(coinId));
        books.push(await run(stage(work, ...bounds[index]!)));
      }
      return books;
    },

    /** The stored trades that a change replaces or removes. */
    outgoingOf: ({ clear, put, remove }: LedgerChange) =>
      placesOf(
        database.sql,
        clear
          ? []
          : (put?.trades ?? [])
              .map(({ id }) => id)
              .concat(remove?.trades ?? []),
      ),

    /** What a change does to the coins that it touches. */
    async apply(
      { clear, put }: LedgerChange,
      outgoing: readonly Outgoing[],
      before: { coins: Summaries; loadedBooks: LoadedBooks },
      isForStoring: boolean,
    ): Promise<Replayed> {
      const incoming = put?.trades ?? [];
      const edits = await run(editsByCoin(outgoing, incoming));
      const isLarge =
        Math.max(incoming.length, outgoing.length) > LARGEST_KEPT_CHANGE;
      const coins = new Map(clear ? [] : before.coins);
      const books = new Map(clear || isLarge ? [] : before.loadedBooks);
      const replays: Replayed['replays'] = new Map();
      const bounds = stretches(
        Array.from(
          edits,
          ([coinId, edit]) =>
            (coins.get(coinId)?.tradeCount ?? 0) + edit.incoming.length,
        ),
      );

      for (const [index, [coinId, edit]] of Array.from(edits).entries()) {
        const [from, to] = bounds[index]!;
        const earlier = books.get(coinId);
        const stored =
          earlier?.trades ?? (coins.has(coinId) ? await tradesOf(coinId) : []);
        const { trades, changedAt } = await run(
          stage(reviseTrades(stored, edit), from, from),
        );
        if (trades.length === 0) {
          coins.delete(coinId);
          books.delete(coinId);
          replays.set(coinId, null);
          continue;
        }
        const work = replayCoin(
          trades,
          earlier && { book: earlier, changedAt },
        );
        const book = await run(stage(work, from, to));
        coins.set(coinId, summaryOf(book));
        if (!isLarge) {
          books.set(coinId, book);
        }
        if (isForStoring) {
          replays.set(coinId, await run(stage(storedReplay(book), to, to)));
        }
      }
      return { coins, books, replays, touched: Array.from(edits.keys()) };
    },

    /** Writes every summary afresh, as a new version of the engine must. */
    rebuild: () =>
      inTransaction(database.sql, async () => {
        const { sql } = database;
        const { rows } = await sql.execute(
          'SELECT coinId, count(*) AS trades FROM trades GROUP BY coinId',
        );
        const bounds = stretches(rows.map(row => row.trades as number));
        await clearSummaries(sql);
        for (const [index, row] of rows.entries()) {
          const [from, to] = bounds[index]!;
          const coinId = row.coinId as string;
          const work = replayCoin(await tradesOf(coinId));
          const book = await run(stage(work, from, to));
          await writeReplay(
            sql,
            coinId,
            await run(stage(storedReplay(book), to, to)),
          );
        }
        await writeStanding(sql, { engineVersion: ENGINE_VERSION });
      }),
  };
}
