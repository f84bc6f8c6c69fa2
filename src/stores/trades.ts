import { indiaDate } from '../core/calendar';
import {
  editedTrade,
  exchangeName,
  filterTrades,
  manualTrade,
  patchTrades,
  repeatedFields,
  undoneTrades,
  validateTrade,
  type TradeEdit,
  type TradeErrors,
  type TradeFilter,
  type TradeInput,
} from '../core/trades';
import { writeTradesCsv } from '../core/trades/csv';
import type { Outcome } from '../models/outcome';
import type { Trade, TradeFields } from '../models/trade';
import type { StoreContext } from './context';
import { done } from './outcome';
import { shareFile } from './shareFile';

export interface Invalid {
  status: 'invalid';
  errors: TradeErrors;
}

interface SaveOptions {
  /** The trade to replace. */
  editing?: Trade;
  onStored?: () => void;
}

export function createTradeActions(context: StoreContext) {
  const {
    services: { clock },
    activity,
    ledger,
    pro,
  } = context;

  const removeWhere = (
    matches: (trade: Trade) => boolean,
    onStored?: () => void,
  ): Promise<Outcome<TradeEdit>> =>
    ledger.act(async ({ trades }, commit) => {
      const before = trades.filter(matches);
      await commit({ remove: before }, { onStored });
      return done({ before, after: [] });
    });

  const patchWhere = (
    matches: (trade: Trade) => boolean,
    patch: Partial<TradeFields>,
  ): Promise<Outcome<TradeEdit>> =>
    ledger.act(async ({ trades }, commit) => {
      const edit = await activity.run(
        patchTrades(trades.filter(matches), patch, clock.now()),
      );
      await commit({ put: edit.after });
      return done(edit);
    });

  return {
    save: (
      input: TradeInput,
      { editing, onStored }: SaveOptions = {},
    ): Promise<Outcome | Invalid> =>
      ledger.act<Outcome | Invalid>(async (_, commit) => {
        const now = clock.now();
        const { fields, errors } = validateTrade(input, now);
        if (errors) {
          return { status: 'invalid', errors };
        }
        const trade = editing
          ? editedTrade(editing, fields, now)
          : manualTrade(fields, clock.newId(), now);
        const isNewSale = !editing && trade.type === 'sell';
        return commit({ put: [trade] }, { limitCoins: !isNewSale, onStored });
      }),

    remove: (id: string, onStored?: () => void) =>
      removeWhere(trade => trade.id === id, onStored),

    removeMany: (ids: ReadonlySet<string>) =>
      pro.gate('bulkEdit', () => removeWhere(trade => ids.has(trade.id))),

    move: (ids: ReadonlySet<string>, exchange: string) =>
      pro.gate('bulkEdit', () =>
        patchWhere(trade => ids.has(trade.id), {
          exchange: exchangeName(exchange),
        }),
      ),

    /** Makes an unlisted coin's trades the listed coin's, under one FIFO. */
    link: (unlistedId: string, listedId: string) =>
      patchWhere(trade => trade.coinId === unlistedId, { coinId: listedId }),

    /** Never held to the free limits. */
    undo: (edit: TradeEdit): Promise<Outcome> =>
      ledger.act(async ({ trades }, commit) =>
        commit({ put: await activity.run(undoneTrades(trades, edit)) }),
      ),

    /** The fields that a form for the same trade starts with. */
    repeat: (trade: Trade) =>
      pro.gate('repeatTrade', async () => done(repeatedFields(trade))),

    exportCsv: (filter: TradeFilter): Promise<Outcome> =>
      pro.gate('exportTrades', async () => {
        const name = `hisaab-trades-${indiaDate(clock.now())}.csv`;
        return shareFile(
          context,
          { name, mimeType: 'text/csv' },
          ({ trades }) =>
            activity.run(writeTradesCsv(filterTrades(trades, filter))),
        );
      }),
  };
}
