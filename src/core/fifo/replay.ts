import type {
  CoinBook,
  CoinYear,
  Lot,
  Problem,
  TaxYear,
} from '../../models/book';
import type { Trade } from '../../models/trade';
import { startOfYear, taxYearOf } from '../calendar';
import { entryOf } from '../collections';
import { add, decimal, ZERO, type Decimal } from '../money';
import { exchangeKey } from '../trades';
import { eachOf, repeat, stage, type Work } from '../work';
import { Balances } from './balances';
import { remainingCost } from './lots';
import { LotQueue, OpenSale } from './queue';
import { sellNextLot } from './sell';
import { emptyYear, recordedTds } from './totals';
import { Transfers } from './transfers';

const DUST_COST_INR = decimal('100');
const DUST_PART = decimal('0.01');

function* totalOf(
  lots: readonly Lot[],
  amountOf: (lot: Lot) => Decimal,
): Work<Decimal> {
  let total = ZERO;
  yield* stage(
    eachOf(lots, lot => (total = add(total, amountOf(lot)))),
    1,
    1,
  );
  return total;
}

/** The book of one coin, from its trades in FIFO order (one at least). */
export function* replayCoin(trades: readonly Trade[]): Work<CoinBook> {
  const queue = new LotQueue();
  const balances = new Balances();
  const transfers = new Transfers(trades, balances);
  const years = new Map<TaxYear, CoinYear>();
  const problems: Problem[] = [];
  const firstTrades = new Map<string, Trade>();
  const keysBySpelling = new Map<string, string>();

  let year = emptyYear();
  let yearEnd = '';
  let applied = 0;
  let selling: OpenSale | undefined;

  function enterYearOf({ executedAt }: Trade) {
    if (executedAt >= yearEnd) {
      const start = taxYearOf(executedAt);
      year = entryOf(years, start, emptyYear);
      yearEnd = startOfYear(start + 1);
    }
  }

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
        queue.acquire(trade, quantity, trade.feeInr);
        break;
      }
      case 'sell': {
        const quantity = decimal(trade.quantity);
        enterYearOf(trade);
        selling = new OpenSale(trade, quantity);
        flag(trade, 'missing_buy_history', balances.take(exchange, quantity));
        break;
      }
      case 'transfer_out':
        flag(trade, 'missing_buy_history', transfers.sendOut(trade, exchange));
        break;
      case 'transfer_in': {
        const excess = transfers.bringIn(trade, exchange);
        if (!excess.isZero()) {
          queue.acquire(trade, excess, '0');
        }
        flag(trade, 'unmatched_transfer_in', excess);
      }
    }
    const tds = recordedTds(trade);
    if (!tds.isZero()) {
      enterYearOf(trade);
      year.tds = add(year.tds, tds);
    }
  }

  // A turn is one trade or one lot of a sale, since a sale can span thousands.
  function turn() {
    if (!selling) {
      apply(trades[applied++]!);
    } else if (!sellNextLot(queue, selling, year)) {
      selling = undefined;
    }
    return selling !== undefined || applied < trades.length;
  }

  yield* repeat(turn, () => applied / trades.length);

  const { coinId, symbol } = trades[trades.length - 1]!;
  const lots = queue.open;
  const quantity = Array.from(balances.held.values()).reduce(add, ZERO);
  const cost = yield* totalOf(lots, remainingCost);
  const isDust =
    lots.length > 0 &&
    cost.lt(DUST_COST_INR) &&
    quantity.lt(
      (yield* totalOf(queue.all, lot => lot.quantity)).times(DUST_PART),
    );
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
