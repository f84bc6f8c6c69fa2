import type { Trade } from '../../../models/trade';
import { INDIA_OFFSET_MINUTES, MINUTE_MS, shiftInstant } from '../../calendar';
import { decimal, quotient } from '../../money';
import { dedupeHash, UNNAMED_EXCHANGE } from '../../trades';
import type { Entry } from '../entries';
import type { Fill } from '../reading/types';
import { minuteOf, secondOf, type SaidRow } from './said';

// Version 1 kept only a hash of each row, and typed trades have no row at all.

/** The zones that version 1 offered. */
export const VERSION_1_OFFSETS = [
  INDIA_OFFSET_MINUTES,
  ...Array.from({ length: 25 }, (_, index) => (index - 12) * 60),
];

/** The row as it is read now, and as version 1 read it where that differs. */
export const readingsOf = ({ time, base, quote, price, version1 }: Fill) => [
  { at: time.at, base, quote, price: price ?? '0' },
  ...(version1 ? [version1, { ...version1, at: time.at }] : []),
];

/** Every hash that version 1 could have given the row in one of these zones. */
export function hashesOf(
  { row, source, exported }: Entry,
  offsets: readonly number[],
): string[] {
  if (source.legacyHash || row.status !== 'fill') {
    return source.legacyHash ? [source.legacyHash] : [];
  }
  const { fill } = row;
  const { time, type, quantity } = fill;
  const exchanges = [fill.exchange || UNNAMED_EXCHANGE];
  if (source.isExchangeTyped && fill.exchange) {
    exchanges.push(UNNAMED_EXCHANGE);
  }
  // An export spells its trade, and not the row that made it.
  const hashes = exported ? [exported.dedupeHash] : [];
  for (const offset of new Set([time.offset, ...offsets])) {
    for (const { at, base: symbol, quote, price } of readingsOf(fill)) {
      const executedAt = shiftInstant(at, (time.offset - offset) * MINUTE_MS);
      const fields = { executedAt, symbol, type, quantity, price, quote };
      exchanges.forEach(exchange =>
        hashes.push(dedupeHash({ ...fields, exchange })),
      );
    }
  }
  return hashes;
}

/** What a row would have said, worked back from trades. */
export interface Inferred extends SaidRow {
  /** The quantity before a fee that may have been paid in the coin. */
  gross?: string;
  /** Those of its import, one of which was its own. */
  layouts?: readonly string[];
}

/** One trade as a row in rupees. */
export function asItStands(trade: Trade): Inferred {
  const minute = minuteOf(trade.executedAt);
  const second = secondOf(trade.executedAt);
  return {
    id: trade.id,
    eventId: trade.eventId,
    layout: '',
    exchange: trade.exchange,
    minute,
    clockMinute: minute + INDIA_OFFSET_MINUTES,
    // The form takes no seconds.
    second: second === 0 && trade.source === 'manual' ? undefined : second,
    type: trade.type,
    label: trade.label,
    base: trade.symbol.toUpperCase(),
    quote: 'INR',
    quantity: trade.quantity,
    price: trade.priceInr,
    lacksFee: trade.source === 'import',
    lacksTds: trade.source === 'import',
  };
}

const PLACES = 20;

/** The row that version 1 made these trades from. */
export function asItWasRead(
  event: readonly Trade[],
  layouts: readonly string[],
): Inferred {
  const main = event.find(({ role }) => role === 'main') ?? event[0]!;
  const other = event.find(({ role }) => role === 'other');
  const row = { ...asItStands(main), layouts };
  if (main.priceInr === '0') {
    return row;
  }
  const price = decimal(main.priceInr);
  if (main.feeInr !== '0' && !event.some(({ role }) => role === 'fee')) {
    const fee = quotient(decimal(main.feeInr), price, PLACES);
    const paid = main.type === 'buy' ? fee : fee.negated();
    row.gross = paid.plus(main.quantity).toFixed();
  }
  return other && other.priceInr !== '0'
    ? {
        ...row,
        quote: other.symbol.toUpperCase(),
        quantity: row.gross ?? row.quantity,
        price: quotient(price, decimal(other.priceInr), PLACES).toFixed(),
      }
    : row;
}
