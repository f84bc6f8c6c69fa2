import type { EventParts } from '../../models/entry';
import type { Trade, TradeFields, TradeKind } from '../../models/trade';
import { compareText } from '../collections';
import { add, decimal, sumOf, ZERO, type Decimal } from '../money';
import { kindOf } from './kinds';
import { tradeValue } from './value';

/** Tells what one event's trades are. An imported swap may lead with either side. */
export function partsOf<Part extends Trade>(
  trades: readonly Part[],
): EventParts<Part> {
  const event = [...trades].sort((a, b) => compareText(a.id, b.id));
  const fee = event.find(({ role }) => role === 'fee');
  const sides = (kind: TradeKind) =>
    event.filter(trade => trade.role !== 'fee' && kindOf(trade).kind === kind);

  const [given, ...alsoGiven] = sides('sell');
  const [received] = sides('buy');
  if (given && received) {
    return { shape: 'swap', first: given, second: received, alsoGiven, fee };
  }
  const [out] = sides('transfer_out');
  const [arrival] = sides('transfer_in');
  if (out && arrival) {
    return { shape: 'move', first: out, second: arrival, fee };
  }
  const main = event.find(({ role }) => role === 'main');
  return { shape: 'single', first: main ?? event[0]!, fee };
}

/** The one trade, or all that a swap gave. */
export const leadingTrades = <Part>({
  first,
  alsoGiven = [],
}: EventParts<Part>): Part[] => [first, ...alsoGiven];

export const eventValue = (parts: EventParts<TradeFields>): Decimal =>
  sumOf(leadingTrades(parts), tradeValue);

/** All that left a move's exchange, its fee included. */
export const sentQuantity = ({ first, fee }: EventParts): Decimal =>
  add(
    decimal(first.quantity),
    fee?.coinId === first.coinId ? decimal(fee.quantity) : ZERO,
  );
