import type {
  CoinSummary,
  Taxable,
  TradeResult,
  YearSummary,
  YearTotals,
} from '../../models/summary';
import { DAY_MS, shiftInstant } from '../calendar';
import { add, decimal, ZERO, type Decimal } from '../money';
import { placeIn } from '../sort';
import { kindOf } from '../trades';
import { eachOf, mapEach, type Work } from '../work';
import { holdingAt } from './journal';
import type { ReplayedBook } from './replay';

/** Raise it with any change to the engine's figures or to what is stored of them. */
export const ENGINE_VERSION = 1;

/** What is stored of a replay. The days and results are those that it may have changed. */
export interface StoredReplay {
  summary: string;
  /** Days from this one on are replaced. */
  fromDay: number;
  days: [day: number, quantity: string, cost: string][];
  results: TradeResult[];
}

type Text<Value> = Value extends Decimal
  ? string
  : Value extends ReadonlyMap<infer Key, infer Item>
  ? [Key, Text<Item>][]
  : { [Field in keyof Value]: Text<Value[Field]> };

/** The summary alone, so that holding it does not hold the book. */
export const summaryOf = (book: CoinSummary): CoinSummary => ({
  coinId: book.coinId,
  symbol: book.symbol,
  tradeCount: book.tradeCount,
  tradedYears: book.tradedYears,
  quantity: book.quantity,
  cost: book.cost,
  isDust: book.isDust,
  balances: book.balances,
  firstTrades: new Map(
    Array.from(
      book.firstTrades,
      ([key, { id, exchange, executedAt, createdAt }]) => [
        key,
        { id, exchange, executedAt, createdAt },
      ],
    ),
  ),
  years: book.years,
  checks: book.checks,
  doubtfulGains: book.doubtfulGains,
});

export function writeSummary(book: CoinSummary): string {
  const summary = summaryOf(book);
  // decimal.js writes an amount as text.
  return JSON.stringify({
    ...summary,
    balances: Array.from(summary.balances),
    firstTrades: Array.from(summary.firstTrades),
    years: Array.from(summary.years),
  });
}

function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

const readAmounts = <Figures extends object>(texts: Text<Figures>) =>
  Object.fromEntries(
    Object.entries(texts).map(([name, value]) => [
      name,
      typeof value === 'string' ? decimal(value) : value,
    ]),
  ) as Figures;

// A launch shows one year of many, so amounts are parsed when first read.
function readYear(stored: Text<YearSummary>): YearSummary {
  const totals = once(() => readAmounts<YearTotals>(stored.totals));
  const taxableBy = once(() => stored.taxableBy.map(readAmounts<Taxable>));
  const quarters = once(() =>
    stored.quarters.map(sales => ({
      ...sales,
      value: decimal(sales.value),
      tds: decimal(sales.tds),
    })),
  );
  return {
    get totals() {
      return totals();
    },
    get taxableBy() {
      return taxableBy();
    },
    get quarters() {
      return quarters();
    },
  };
}

export function readSummary(text: string): CoinSummary {
  const stored: Text<CoinSummary> = JSON.parse(text);
  return {
    ...stored,
    quantity: decimal(stored.quantity),
    cost: decimal(stored.cost),
    balances: new Map(
      stored.balances.map(([key, held]) => [key, decimal(held)]),
    ),
    firstTrades: new Map(stored.firstTrades),
    years: new Map(stored.years.map(([year, of]) => [year, readYear(of)])),
  };
}

export function* storedReplay(book: ReplayedBook): Work<StoredReplay> {
  const { resumedAt, disposals, moves } = book;
  const trades = book.trades.slice(resumedAt?.applied);
  const partners = new Map<string, string>();
  const since = shiftInstant(trades[0]!.executedAt, -DAY_MS);
  const firstMove = placeIn(moves, ({ arrived }) => arrived.executedAt < since);
  moves.slice(firstMove).forEach(({ sent, arrived }) => {
    partners.set(sent.id, arrived.id).set(arrived.id, sent.id);
  });

  const results: TradeResult[] = [];
  let next = resumedAt?.lengths.disposals ?? 0;
  yield* eachOf(trades, trade => {
    const { effect } = kindOf(trade);
    if (effect === 'sells') {
      let gain = ZERO;
      while (disposals[next]?.sale === trade) {
        gain = add(gain, disposals[next++]!.gainInr);
      }
      results.push({ id: trade.id, gainInr: gain.toFixed() });
    } else if (effect === 'arrives' || effect === 'departs') {
      results.push({ id: trade.id, partnerId: partners.get(trade.id) });
    }
  });
  return {
    summary: writeSummary(book),
    fromDay: resumedAt?.day ?? 0,
    days: yield* mapEach(book.days.slice(resumedAt?.lengths.days), end => {
      const { day, quantity, cost } = holdingAt(end);
      return [day, quantity.toFixed(), cost.toFixed()];
    }),
    results,
  };
}
