import type { CoinBook, CoinYear, Problem, TaxYear } from '../../models/book';
import type { Trade } from '../../models/trade';
import { taxYearOf } from '../calendar';
import { entryOf } from '../collections';
import {
  add,
  decimal,
  roundToPaise,
  sumOf,
  ZERO,
  type Decimal,
} from '../money';
import { exchangeKey } from '../trades';
import { eachOf, type Work } from '../work';
import { Balances } from './balances';
import { LotQueue, remainingCost } from './lots';
import { emptyTotals, tallyMatch } from './totals';
import { Transfers } from './transfers';

const DUST_COST_INR = decimal('100');
const DUST_PART = decimal('0.01');

const emptyYear = (): CoinYear =>
  Object.assign(emptyTotals(), { disposals: [] });

/** The book of one coin, from its trades in FIFO order (one at least). */
export function* replayCoin(trades: readonly Trade[]): Work<CoinBook> {
  const queue = new LotQueue();
  const balances = new Balances();
  const transfers = new Transfers(trades, balances);
  const years = new Map<TaxYear, CoinYear>();
  const problems: Problem[] = [];
  const firstTrades = new Map<string, Trade>();
  const keysBySpelling = new Map<string, string>();

  const yearOf = (trade: Trade) =>
    entryOf(years, taxYearOf(trade.executedAt), emptyYear);

  const flag = (trade: Trade, kind: Problem['kind'], quantity: Decimal) => {
    if (!quantity.isZero()) {
      problems.push({ trade, kind, quantity });
    }
  };

  function apply(trade: Trade) {
    const exchange = entryOf(keysBySpelling, trade.exchange, exchangeKey);
    if (!firstTrades.has(exchange)) {
      firstTrades.set(exchange, trade);
    }
    switch (trade.type) {
      case 'buy': {
        const quantity = decimal(trade.quantity);
        balances.give(exchange, quantity);
        queue.acquire(trade, quantity, decimal(trade.feeInr));
        break;
      }
      case 'sell': {
        const quantity = decimal(trade.quantity);
        const match = queue.match(trade, quantity);
        const year = yearOf(trade);
        tallyMatch(year, match);
        match.disposals.forEach(disposal => year.disposals.push(disposal));
        flag(trade, 'missing_buy_history', balances.take(exchange, quantity));
        break;
      }
      case 'transfer_out':
        flag(trade, 'missing_buy_history', transfers.sendOut(trade, exchange));
        break;
      case 'transfer_in': {
        const excess = transfers.bringIn(trade, exchange);
        if (!excess.isZero()) {
          queue.acquire(trade, excess, ZERO);
        }
        flag(trade, 'unmatched_transfer_in', excess);
      }
    }
    const tds = roundToPaise(decimal(trade.tdsInr));
    if (!tds.isZero()) {
      const year = yearOf(trade);
      year.tds = add(year.tds, tds);
    }
  }

  yield* eachOf(trades, apply);

  const { coinId, symbol } = trades[trades.length - 1]!;
  const lots = queue.open;
  const quantity = Array.from(balances.held.values()).reduce(add, ZERO);
  const cost = sumOf(lots, remainingCost);
  const isDust =
    lots.length > 0 &&
    cost.lt(DUST_COST_INR) &&
    quantity.lt(sumOf(queue.all, lot => lot.quantity).times(DUST_PART));
  return {
    coinId,
    symbol,
    trades,
    lots,
    quantity,
    cost,
    isDust,
    balances: balances.held,
    firstTrades,
    years,
    problems,
  };
}
