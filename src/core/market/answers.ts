// Reads a provider's bodies. Each reader gives null for one it cannot use.
import type { ChartPoint, Coin, MarketQuote } from '../../models/market';
import { DAY_MS, readInstant, toEpochMs } from '../calendar';
import { isRecord } from '../collections';
import { onceEach, unpriced } from './quotes';

// Providers go on giving a dead coin's last price for years.
const DEAD_AFTER_MS = 7 * DAY_MS;

const finite = (value: unknown): number | null =>
  typeof value === 'number' && Number.isFinite(value) ? value : null;

function positive(value: unknown): number | null {
  const number = finite(value);
  return number !== null && number > 0 ? number : null;
}

/** Skips bad rows, but a list with nothing else is a bad list. */
function readRows<Item>(
  rows: unknown,
  readRow: (row: unknown) => Item | null,
): Item[] | null {
  if (!Array.isArray(rows)) {
    return null;
  }
  const items = rows.map(readRow).filter(item => item !== null);
  return rows.length > 0 && items.length === 0 ? null : items;
}

const unlessEmpty = <Item>(items: Item[] | null) =>
  items?.length ? items : null;

const readCoin = (row: unknown): Coin | null =>
  isRecord(row) &&
  typeof row.id === 'string' &&
  typeof row.symbol === 'string' &&
  typeof row.name === 'string'
    ? { coinId: row.id, symbol: row.symbol.toUpperCase(), name: row.name }
    : null;

function readQuote(row: unknown, nowMs: number): MarketQuote | null {
  const coin = readCoin(row);
  if (!coin || !isRecord(row) || !('current_price' in row)) {
    return null;
  }
  const updated = readInstant(String(row.last_updated));
  const updatedAt = updated ? toEpochMs(updated) : null;
  if (updatedAt !== null && nowMs - updatedAt > DEAD_AFTER_MS) {
    return unpriced(coin);
  }
  return {
    coinId: coin.coinId,
    symbol: coin.symbol,
    name: coin.name,
    priceInr: positive(row.current_price),
    change1h: finite(row.price_change_percentage_1h_in_currency),
    change24h:
      finite(row.price_change_percentage_24h_in_currency) ??
      finite(row.price_change_percentage_24h),
    change7d: finite(row.price_change_percentage_7d_in_currency),
    change30d: finite(row.price_change_percentage_30d_in_currency),
    marketCapInr: positive(row.market_cap),
    volumeInr: finite(row.total_volume),
    rank: positive(row.market_cap_rank),
    updatedAt,
  };
}

/** May be empty: unknown ids are left out, and pages run out. */
export function readQuotes(body: unknown, now: string): MarketQuote[] | null {
  const nowMs = toEpochMs(now);
  const quotes = readRows(body, row => readQuote(row, nowMs));
  return quotes && onceEach(quotes);
}

export const readCoins = (body: unknown): Coin[] | null =>
  unlessEmpty(readRows(body, readCoin));

export function readTrending(body: unknown): Coin[] | null {
  const coins = readRows(isRecord(body) && body.coins, row =>
    readCoin(isRecord(row) && row.item),
  );
  return unlessEmpty(coins && onceEach(coins));
}

function readPoint(row: unknown): ChartPoint | null {
  const at = positive(Array.isArray(row) && row[0]);
  const priceInr = positive(Array.isArray(row) && row[1]);
  return at && priceInr ? { at, priceInr } : null;
}

export const readChart = (body: unknown): ChartPoint[] | null =>
  readRows(isRecord(body) && body.prices, readPoint)?.sort(
    (a, b) => a.at - b.at,
  ) ?? null;

function readSparkline(row: unknown): [string, number[]] | null {
  if (!isRecord(row) || typeof row.id !== 'string') {
    return null;
  }
  const line = row.sparkline_in_7d;
  return [row.id, readRows(isRecord(line) && line.price, positive) ?? []];
}

/** A week of hourly levels by coin id. They are in dollars, so only their shape is of use. */
export function readSparklines(body: unknown): Map<string, number[]> | null {
  const lines = readRows(body, readSparkline);
  return lines && new Map(lines);
}

/** Some refusals carry their status only in the body. */
export const saysRateLimited = (body: unknown): boolean =>
  isRecord(body) &&
  (isRecord(body.status)
    ? body.status.error_code === 429
    : saysRateLimited(body.error));
