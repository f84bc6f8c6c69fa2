import { indiaDate } from '../core/calendar';
import {
  editedTrade,
  exchangeName,
  filterTrades,
  manualTrade,
  patchTrades,
  repeatedFields,
  validateTrade,
  type TradeErrors,
  type TradeFilter,
  type TradeInput,
} from '../core/trades';
import { writeTradesCsv } from '../core/trades/csv';
import type { Outcome } from '../models/outcome';
import type { Undo } from '../models/tables';
import type { Trade, TradeFields } from '../models/trade';
import { removalOf, wholeEvents } from '../services/database/events';
import { FIFO_ORDER } from '../services/database/rows';
import type { StoreContext } from './context';
import type { Turn } from './ledger';
import { done } from './outcome';
import { shareFile } from './shareFile';

export interface Invalid {
  status: 'invalid';
  errors: TradeErrors;
}

interface SaveOptions {
  /** The trade to replace. */
  editing?: Trade;
}

export function createTradeActions(context: StoreContext) {
  const {
    services: { clock },
    activity,
    ledger,
    pro,
  } = context;

  const remove = (ids: Iterable<string>): Promise<Outcome<Undo>> =>
    ledger.act(async ({ database, commit }) =>
      commit(await removalOf(database, await wholeEvents(database, ids))),
    );

  const patch = (
    choose: (turn: Turn) => Promise<Trade[]>,
    fields: Partial<TradeFields>,
  ): Promise<Outcome<Undo>> =>
    ledger.act(async turn => {
      const patching = patchTrades(await choose(turn), fields, turn.stamp);
      return turn.commit({ put: { trades: await activity.run(patching) } });
    });

  return {
    save: (input: TradeInput, { editing }: SaveOptions = {}) =>
      ledger.act<Outcome<Undo> | Invalid>(async ({ now, stamp, commit }) => {
        const { fields, errors } = validateTrade(input, now);
        if (errors) {
          return { status: 'invalid', errors };
        }
        const trade = editing
          ? editedTrade(editing, fields, stamp)
          : manualTrade(fields, clock.newId(), stamp);
        const isNewSale = !editing && trade.type === 'sell';
        return commit({ put: { trades: [trade] } }, { limitCoins: !isNewSale });
      }),

    remove: (id: string) => remove([id]),

    removeMany: (ids: ReadonlySet<string>) =>
      pro.gate('bulkEdit', () => remove(ids)),

    move: (ids: ReadonlySet<string>, exchange: string) =>
      pro.gate('bulkEdit', () =>
        patch(({ database }) => wholeEvents(database, ids), {
          exchange: exchangeName(exchange),
        }),
      ),

    /** Makes an unlisted coin's trades the listed coin's, under one FIFO. */
    link: (unlistedId: string, listedId: string) =>
      patch(({ database }) => database.find('trades', 'coinId', [unlistedId]), {
        coinId: listedId,
      }),

    /** The fields that a form for the same trade starts with. */
    repeat: (trade: Trade) =>
      pro.gate('repeatTrade', async () => done(repeatedFields(trade))),

    exportCsv: (filter: TradeFilter): Promise<Outcome> =>
      pro.gate('exportTrades', async () => {
        const name = `hisaab-trades-${indiaDate(clock.now())}.csv`;
        return shareFile(
          context,
          { name, mimeType: 'text/csv' },
          async ({ database }) => {
            const trades = await database.all('trades', { order: FIFO_ORDER });
            return activity.run(writeTradesCsv(filterTrades(trades, filter)));
          },
        );
      }),
  };
}
