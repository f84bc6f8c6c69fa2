import type { CoinBook, Lot } from '../../models/book';
import type { Summaries } from '../../models/summary';
import type { TradePlace } from '../../models/trade';
import { compareText } from '../collections';
import { add, share, subtract, type Decimal } from '../money';
import {
  compareTrades,
  exchangeKey,
  OFF_EXCHANGE,
  OFF_EXCHANGE_KEY,
} from '../trades';
import { eachOf, stage, type Work } from '../work';
import { Balances } from './balances';
import { remainingQty } from './lots';

/** Each exchange key's name: its earliest spelling in the whole ledger. */
export function exchangeNames(coins: Summaries): Map<string, string> {
  const earliest = new Map<string, TradePlace & { exchange: string }>();
  coins.forEach(coin =>
    coin.firstTrades.forEach((trade, key) => {
      const rival = earliest.get(key);
      if (!rival || compareTrades(trade, rival) < 0) {
        earliest.set(key, trade);
      }
    }),
  );
  const names = new Map<string, string>();
  earliest.forEach((trade, key) => names.set(key, trade.exchange));
  return names.set(OFF_EXCHANGE_KEY, OFF_EXCHANGE);
}

/** An open lot, or the part of one that is on one exchange. */
export interface PlacedLot {
  lot: Lot;
  exchangeKey: string;
  remainingQty: Decimal;
  costInr: Decimal;
}

/**
 * The open lots, oldest first, where they are now: each stays where it was
 * bought while that balance lasts, and the rest fill the other balances.
 */
export function* placeLots(book: CoinBook): Work<PlacedLot[]> {
  const room = new Balances(book.balances);
  const exchanges = Array.from(book.balances.keys()).sort(compareText);
  const homeless: Decimal[] = [];
  const keepHome = (lot: Lot) =>
    homeless.push(
      room.takeFrom(exchangeKey(lot.trade.exchange), remainingQty(lot)),
    );
  yield* stage(eachOf(book.lots, keepHome), 0, 0.3);

  const parts: PlacedLot[] = [];
  const placeLot = (lot: Lot, index: number) => {
    const { trade, quantity, totalInr } = lot;
    let { soldQty: placed, spentInr: costSoFar } = lot;
    const place = (key: string, qty: Decimal) => {
      if (qty.isZero()) {
        return;
      }
      placed = add(placed, qty);
      const cost = placed.eq(quantity)
        ? lot.costInr
        : share(totalInr, placed, quantity);
      parts.push({
        lot,
        exchangeKey: key,
        remainingQty: qty,
        costInr: subtract(cost, costSoFar),
      });
      costSoFar = cost;
    };

    let rest = homeless[index]!;
    place(exchangeKey(trade.exchange), subtract(remainingQty(lot), rest));
    for (const key of rest.isZero() ? [] : exchanges) {
      const left = room.takeFrom(key, rest);
      place(key, subtract(rest, left));
      rest = left;
    }
  };
  yield* stage(eachOf(book.lots, placeLot), 0.3, 1);
  return parts;
}
