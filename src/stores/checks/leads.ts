import { DAY_MS } from '../../core/calendar';
import {
  CONVERSION_TOLERANCE,
  conversionFrom,
  isWorthAbout,
  namesakes,
  neverSold,
  otherZones,
  possibleSources,
  unfinishedImport,
  widened,
  type Gap,
} from '../../core/checks';
import { fromQuote } from '../../core/money';
import { exchangeKey, kindOf } from '../../core/trades';
import type { Lead, LeadingFix } from '../../models/fixes';
import type { ProblemKind } from '../../models/summary';
import {
  nearestPrices,
  roughRiseSince,
} from '../../services/database/evidence';
import type { StoreContext } from '../context';
import type { Turn } from '../ledger';
import type { Trials } from './trials';

/** Gives the fixes that one kind of evidence points to, the likeliest first. */
type Clue = (turn: Turn, gap: Gap) => Promise<LeadingFix[]> | LeadingFix[];

const NEARBY_MS = 7 * DAY_MS;
const ROUGH_TOLERANCE = CONVERSION_TOLERANCE.times(2);

/** Finds a problem's likeliest cause in the user's own ledger. */
export function createLeads(
  { activity }: StoreContext,
  { firstThatClears }: Trials,
) {
  const converted: Clue = async (turn, gap) => {
    const { sql } = turn.database;
    const { coinId, exchange } = gap.first.trade;
    const { executedAt } = gap.neededBy;
    const key = exchangeKey(exchange);
    const others = Array.from(turn.coins.values()).filter(
      coin => coin.coinId !== coinId && coin.balances.has(key),
    );
    const ids = [coinId, ...others.map(coin => coin.coinId)];
    const prices = await nearestPrices(sql, ids, executedAt);
    const own = prices.get(coinId);
    if (!own || others.length === 0) {
      return [];
    }
    const worth = gap.quantity.times(own.priceInr);
    const rises = await roughRiseSince(sql, key, executedAt);
    const found = [];
    for (const coin of others) {
      const rise = fromQuote(rises.get(coin.coinId) ?? 0);
      const roughly = coin.balances.get(key)!.minus(rise);
      const price = prices.get(coin.coinId)?.priceInr ?? '0';
      if (isWorthAbout(roughly.times(price), worth, ROUGH_TOLERANCE)) {
        const book = (await turn.books([coin.coinId])).get(coin.coinId)!;
        const kept = await activity.run(neverSold(book, exchange, executedAt));
        if (isWorthAbout(kept.times(price), worth)) {
          const miss = kept.times(price).minus(worth).abs();
          found.push({ miss, fix: conversionFrom(coin, kept, worth, gap) });
        }
      }
    }
    return found
      .sort((a, b) => a.miss.comparedTo(b.miss))
      .map(({ fix }) => fix);
  };

  const convertedForAll: Clue = (turn, gap) => {
    const all = widened(gap);
    return all ? converted(turn, all) : [];
  };

  const moved: Clue = async (turn, gap) => {
    const { coinId } = gap.book;
    const book = (await turn.books([coinId])).get(coinId)!;
    return activity.run(possibleSources(book, gap));
  };

  const zone: Clue = (turn, gap) => otherZones(turn.tables, gap);

  const sameCoin: Clue = (turn, gap) => namesakes(turn.coins, gap);

  const nearbyPrice: Clue = async ({ database }, { first: { trade } }) => {
    const { coinId, executedAt } = trade;
    const prices = await nearestPrices(database.sql, [coinId], executedAt);
    const near = prices.get(coinId);
    return near && near.awayMs <= NEARBY_MS && kindOf(trade).isIncome
      ? [{ cause: 'priced', priceInr: near.priceInr, rateSource: 'nearby' }]
      : [];
  };

  const CLUES: Record<ProblemKind, (Clue | 'unfinished')[]> = {
    missing_buy_history: [
      converted,
      convertedForAll,
      zone,
      sameCoin,
      'unfinished',
    ],
    unmatched_transfer_in: [moved, sameCoin, 'unfinished'],
    took_other_exchange: [
      converted,
      zone,
      'unfinished',
      () => [{ cause: 'movedThem' }],
    ],
    receipt_without_price: [nearbyPrice],
    move_shortfall: [() => [{ cause: 'fee' }]],
  };

  async function leadFor(turn: Turn, gap: Gap): Promise<Lead | undefined> {
    for (const clue of CLUES[gap.first.kind]) {
      const unfinished = clue === 'unfinished' && unfinishedImport(turn, gap);
      const lead =
        clue === 'unfinished'
          ? unfinished && { unfinished }
          : await firstThatClears(turn, gap, await clue(turn, gap));
      if (lead) {
        return lead;
      }
    }
    return undefined;
  }

  return { leadFor };
}
