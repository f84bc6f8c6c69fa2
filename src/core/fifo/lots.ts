import type { Disposal, Lot } from '../../models/book';
import type { CoinSummary } from '../../models/summary';
import { quotient, subtract, type Decimal } from '../money';

export const hasOpenLots = (coin: CoinSummary): boolean =>
  !coin.quantity.isZero();

/** Dust included. */
export const openBooks = <Coin extends CoinSummary>(
  coins: ReadonlyMap<string, Coin>,
): Coin[] => Array.from(coins.values()).filter(hasOpenLots);

const UNIT_COST_PLACES = 18;

export const unitCost = (cost: Decimal, quantity: Decimal): Decimal =>
  quotient(cost, quantity, UNIT_COST_PLACES);

export const remainingQty = (lot: Lot): Decimal =>
  subtract(lot.quantity, lot.soldQty);

export const remainingCost = (lot: Lot): Decimal =>
  subtract(lot.costInr, lot.spentInr);

/** With no buy history, a coin counts as acquired on the day it was sold. */
export const acquiredAt = (disposal: Disposal): string =>
  disposal.lot?.acquiredAt ?? disposal.sale.executedAt;

export const hasUnknownCost = ({ lot }: Disposal): boolean =>
  !lot || lot.isCostUnknown;
