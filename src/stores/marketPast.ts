import { dayNumber } from '../core/calendar';
import { YEAR_DAYS } from '../core/market/charts';
import type { CoinPast } from '../core/portfolio';
import type { CoinSummary } from '../models/summary';
import { readDays } from '../services/database/summaries';
import type { Turn } from './ledger';

// Twice the longest range, since offline a chart ends where the stored prices do.
const DAYS_READ = 2 * YEAR_DAYS;

// An edit replaces only the summaries that it touches, so the rest are not read again.
const pasts = new WeakMap<CoinSummary, CoinPast>();

/** What was held of each coin by day. It reads no trade. */
export async function readPasts({
  coins,
  database,
  now,
}: Turn): Promise<CoinPast[]> {
  const all = Array.from(coins.values());
  for (const coin of all.filter(each => !pasts.has(each))) {
    const { coinId, symbol } = coin;
    const changes = await readDays(
      database.sql,
      coinId,
      dayNumber(now) - DAYS_READ,
    );
    pasts.set(coin, { coinId, symbol, changes });
  }
  return all.map(coin => pasts.get(coin)!);
}
