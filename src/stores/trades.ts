import { indiaDate } from '../core/calendar';
import { hasSample } from '../core/import/sample';
import {
  changeToken,
  entryOfEvent,
  exchangeName,
  linkCoin,
  readTokenChange,
  refileEvents,
  type TokenChange,
  type TokenChangeErrors,
  type TradeFilter,
} from '../core/trades';
import { TRADES_CSV_HEADER, tradesCsvRows } from '../core/trades/csv';
import type { Entry } from '../models/entry';
import type { Outcome } from '../models/outcome';
import type { Undo } from '../models/tables';
import type { Trade } from '../models/trade';
import { makersOf, removalOf, wholeEvents } from '../services/database/events';
import { FIFO_ORDER } from '../services/database/rows';
import {
  conditionFor,
  matchingEventIds,
  scanMatches,
} from '../services/database/tradeList';
import type { Destination } from '../services/files/types';
import type { StoreContext } from './context';
import { done, DONE } from './outcome';
import { sendFile, type Sent } from './shareFile';
import { saveEntry, type Saved } from './tradesSave';

type TokenChanged =
  | Outcome<Undo>
  | { status: 'invalid'; errors: TokenChangeErrors };

export function createTradeActions(context: StoreContext) {
  const {
    services: { clock },
    activity,
    ledger,
    pro,
  } = context;

  return {
    /** Adds an event, or replaces that of the trade being edited. */
    save: (
      entry: Partial<Entry>,
      { editing }: { editing?: Pick<Trade, 'id'> } = {},
    ): Promise<Saved> =>
      ledger.act(async turn => {
        const event = editing
          ? await wholeEvents(turn.database, [editing.id])
          : [];
        return saveEntry(turn, entry, event, clock.newId);
      }),

    /** Deletes the trade's whole event. */
    remove: (tradeId: string): Promise<Outcome<Undo>> =>
      ledger.act(async ({ database, commit }) =>
        commit(
          await removalOf(database, await wholeEvents(database, [tradeId])),
        ),
      ),

    /** Pro is asked for before anything is chosen, so no delete waits on a purchase. */
    startSelecting: (): Promise<Outcome> =>
      pro.gate('bulkEdit', async () => DONE),

    eventIds: (filter: TradeFilter): Promise<Outcome<Set<string>>> =>
      ledger.act(async ({ database: { sql }, coins }) =>
        done(
          await matchingEventIds(sql, await conditionFor(sql, filter, coins)),
        ),
      ),

    removeMany: (eventIds: ReadonlySet<string>): Promise<Outcome<Undo>> =>
      pro.gate('bulkEdit', () =>
        ledger.act(async ({ database, commit }) => {
          const trades = await database.find('trades', 'eventId', eventIds);
          return commit(await removalOf(database, trades));
        }),
      ),

    /** Of a move between two exchanges, only the side on `fromKey` changes. */
    move: (
      eventIds: ReadonlySet<string>,
      exchange: string,
      fromKey?: string,
    ): Promise<Outcome<Undo & { count: number }>> =>
      pro.gate('bulkEdit', () =>
        ledger.act(async ({ database, stamp, commit }) => {
          const { trades, count } = await activity.run(
            refileEvents(
              await database.find('trades', 'eventId', eventIds),
              { exchange: exchangeName(exchange), fromKey },
              stamp,
            ),
          );
          const outcome = await commit({ put: { trades } });
          return outcome.status === 'done'
            ? done({ ...outcome.value, count })
            : outcome;
        }),
      ),

    /** Makes an unlisted coin's trades the listed coin's, under one FIFO. */
    link: (unlistedId: string, listedId: string): Promise<Outcome<Undo>> =>
      ledger.act(async ({ database, tables, stamp, commit }) => {
        const trades = await database.find('trades', 'coinId', [unlistedId]);
        const linking = linkCoin(trades, listedId, tables.tickerLinks, stamp);
        return commit(await activity.run(linking));
      }),

    changeToken: (oldCoinId: string, typed: TokenChange) =>
      ledger.act<TokenChanged>(async ({ database, now, stamp, commit }) => {
        const { change, errors = {} } = readTokenChange(oldCoinId, typed, now);
        if (!change) {
          return { status: 'invalid', errors };
        }
        const old = await database.all('trades', {
          where: { coinId: oldCoinId },
          order: FIFO_ORDER,
        });
        const trades = await activity.run(changeToken(old, change, stamp));
        if (!trades) {
          return { status: 'invalid', errors: { ratio: 'tooManyDigits' } };
        }
        return trades.length > 0
          ? commit({ put: { trades } })
          : { status: 'invalid', errors: { oldCoin: 'noTrades' } };
      }),

    /** All of an event but its time, to start another like it. */
    repeat: (event: readonly Trade[]): Promise<Outcome<Partial<Entry>>> =>
      pro.gate('repeatTrade', async () =>
        done({ ...entryOfEvent(event), executedAt: undefined }),
      ),

    startExport: (): Promise<Outcome> =>
      pro.gate('exportTrades', async () => DONE),

    exportCsv: (
      filter: TradeFilter,
      to: Destination = 'share',
    ): Promise<Sent> =>
      pro.gate('exportTrades', () => {
        const mark = hasSample(ledger.getState().tables) ? 'sample-' : '';
        const name = `${mark}hisaab-trades-${indiaDate(clock.now())}.csv`;
        return sendFile(
          context,
          to,
          { name, mimeType: 'text/csv' },
          async ({ database, coins }, append) => {
            const condition = await conditionFor(database.sql, filter, coins);
            await append(TRADES_CSV_HEADER);
            await scanMatches(database.sql, condition, async page => {
              if (page.length > 0) {
                await append(
                  tradesCsvRows(page, await makersOf(database, page)),
                );
              }
            });
          },
        );
      }),
  };
}
