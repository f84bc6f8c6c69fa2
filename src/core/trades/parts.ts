import type { EventParts } from '../../models/entry';
import type { Trade, TradeKind } from '../../models/trade';
import { entryOf } from '../collections';
import { add, decimal, ZERO, type Decimal } from '../money';
import { kindOf } from './kinds';

/** Tells what one event's trades are. An imported swap may lead with either side. */
export function partsOf<Part extends Trade>(
  event: readonly Part[],
): EventParts<Part> {
  const fee = event.find(({ role }) => role === 'fee');
  const side = (kind: TradeKind) =>
    event.find(trade => trade.role !== 'fee' && kindOf(trade).kind === kind);
  const twoSided = (shape: EventParts['shape'], first?: Part, second?: Part) =>
    first && second && { shape, first, second, fee };
  return (
    twoSided('swap', side('sell'), side('buy')) ??
    twoSided('move', side('transfer_out'), side('transfer_in')) ?? {
      shape: 'single',
      first: event.find(({ role }) => role === 'main') ?? event[0]!,
      fee,
    }
  );
}

/** All that left a move's exchange, its fee included. */
export const sentQuantity = ({ first, fee }: EventParts): Decimal =>
  add(
    decimal(first.quantity),
    fee?.coinId === first.coinId ? decimal(fee.quantity) : ZERO,
  );

export function byEvent<Part extends Trade>(
  trades: readonly Part[],
): Map<string, Part[]> {
  const events = new Map<string, Part[]>();
  trades.forEach(trade => entryOf(events, trade.eventId, () => []).push(trade));
  return events;
}
