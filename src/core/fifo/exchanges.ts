import type { Books, CoinBook } from '../../models/book';
import type { Trade } from '../../models/trade';
import { compareText } from '../collections';
import {
  add,
  quotient,
  roundToPaise,
  share,
  subtract,
  type Decimal,
} from '../money';
import {
  compareTrades,
  exchangeKey,
  OFF_EXCHANGE,
  OFF_EXCHANGE_KEY,
} from '../trades';
import { Balances } from './balances';
import { remainingQty } from './lots';

/** Each exchange key's name: its earliest spelling in the whole ledger. */
export function exchangeNames(books: Books): Map<string, string> {
  const earliest = new Map<string, Trade>();
  books.forEach(book =>
    book.firstTrades.forEach((trade, key) => {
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
  trade: Trade;
  exchangeKey: string;
  remainingQty: Decimal;
  costInr: Decimal;
  unitCostInr: Decimal;
}

const UNIT_COST_PLACES = 18;

/**
 * The open lots, oldest first, where they are now: each stays where it was
 * bought while that balance lasts, and the rest fill the other balances.
 */
export function placeLots(book: CoinBook): PlacedLot[] {
  const room = new Balances();
  book.balances.forEach((quantity, key) => room.give(key, quantity));
  const exchanges = Array.from(book.balances.keys()).sort(compareText);
  const homeless = book.lots.map(lot =>
    room.takeFrom(exchangeKey(lot.trade.exchange), remainingQty(lot)),
  );

  return book.lots.flatMap((lot, index) => {
    const { trade, quantity, totalInr } = lot;
    const unitCostInr = quotient(totalInr, quantity, UNIT_COST_PLACES);
    const parts: PlacedLot[] = [];
    let { soldQty: placed, spentInr: costSoFar } = lot;
    const place = (key: string, qty: Decimal) => {
      if (qty.isZero()) {
        return;
      }
      placed = add(placed, qty);
      const cost = placed.eq(quantity)
        ? roundToPaise(totalInr)
        : share(totalInr, placed, quantity);
      parts.push({
        trade,
        exchangeKey: key,
        remainingQty: qty,
        costInr: subtract(cost, costSoFar),
        unitCostInr,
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
    return parts;
  });
}
