import type { Books, CoinBook, Disposal, Lot } from '../../models/book';
import { quotient, roundToPaise, subtract, type Decimal } from '../money';

export const hasOpenLots = (book: CoinBook): boolean => book.lots.length > 0;

/** Dust included. */
export const openBooks = (books: Books): CoinBook[] =>
  Array.from(books.values()).filter(hasOpenLots);

const UNIT_COST_PLACES = 18;

export const unitCost = (cost: Decimal, quantity: Decimal): Decimal =>
  quotient(cost, quantity, UNIT_COST_PLACES);

export const remainingQty = (lot: Lot): Decimal =>
  subtract(lot.quantity, lot.soldQty);

export const remainingCost = (lot: Lot): Decimal =>
  subtract(roundToPaise(lot.totalInr), lot.spentInr);

/** With no buy history, a coin counts as acquired on the day it was sold. */
export const acquiredAt = (disposal: Disposal): string =>
  (disposal.lot ?? disposal.sale).executedAt;
