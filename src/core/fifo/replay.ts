import type { CoinBook, Lot } from '../../models/book';
import type { DayHolding } from '../../models/summary';
import type { Trade } from '../../models/trade';
import { shiftInstant } from '../calendar';
import { add, decimal, ZERO, type Decimal } from '../money';
import { placeIn } from '../sort';
import { kindOf, type KindRules } from '../trades';
import { eachOf, repeat, stage, type Work } from '../work';
import { Account, type Checkpoint } from './account';
import { coinChecks } from './coinChecks';
import { holdingAt } from './journal';
import { PAIRING_REACH_MS, pairTransfers } from './pairing';
import { OpenSale } from './queue';
import { isActive, recordedTds } from './totals';
import { arrive, depart } from './transfers';

const DUST_COST_INR = decimal('100');
const DUST_PART = decimal('0.01');
const TRADES_PER_CHECKPOINT = 64;

/** A book with what a later replay needs to resume from the middle of it. */
export interface ReplayedBook extends CoinBook {
  readonly checkpoints: readonly Checkpoint[];
  readonly everyLot: readonly Lot[];
  /** Where this replay began. All before it is as the earlier book had it. */
  readonly resumedAt?: Checkpoint;
}

/** A coin's book before a change, and the time of the earliest trade that changed. */
export interface EarlierBook {
  book: ReplayedBook;
  changedAt: string;
}

function checkpointsBefore({ book, changedAt }: EarlierBook) {
  const settled = shiftInstant(changedAt, -PAIRING_REACH_MS);
  const { checkpoints, trades } = book;
  return checkpoints.slice(
    0,
    // The trade after a checkpoint must be settled too, so that one is left to apply.
    placeIn(
      checkpoints,
      ({ applied }) => trades[applied]!.executedAt < settled,
    ),
  );
}

function receive(account: Account, trade: Trade, kind: KindRules) {
  const quantity = decimal(trade.quantity);
  const value = kind.price === 'unused' ? ZERO : quantity.times(trade.priceInr);
  const isUnpriced = kind.price === 'expected' && value.isZero();
  account.balances.give(account.exchangeOf(trade), quantity);
  const incomeInr = account.openLot(trade, quantity, value, isUnpriced);
  if (isUnpriced) {
    account.flag(trade, 'receipt_without_price', quantity);
  }
  if (kind.isIncome) {
    const { totals } = account.tally;
    totals.receivedIncome = add(totals.receivedIncome, incomeInr);
    account.journal.receipts.push({ trade, incomeInr });
  }
}

function* isDustOf(
  { queue }: Account,
  { quantity, cost }: DayHolding,
): Work<boolean> {
  if (quantity.isZero() || cost.gte(DUST_COST_INR)) {
    return false;
  }
  let acquired = ZERO;
  yield* eachOf(queue.all, lot => (acquired = add(acquired, lot.quantity)));
  return quantity.lt(acquired.times(DUST_PART));
}

/** The book of one coin, from its trades in FIFO order (one at least). */
export function* replayCoin(
  trades: readonly Trade[],
  earlier?: EarlierBook,
): Work<ReplayedBook> {
  const checkpoints = earlier ? checkpointsBefore(earlier) : [];
  const resumedAt = checkpoints[checkpoints.length - 1];
  const from = resumedAt && earlier?.book;
  const account = new Account(
    from && { checkpoint: resumedAt, journal: from, everyLot: from.everyLot },
  );
  const { balances, journal, tally } = account;
  const start = resumedAt?.applied ?? 0;
  const { moves, byHalf } = yield* stage(
    pairTransfers(trades, start, from?.moves ?? []),
    0,
    0,
  );
  let applied = start;
  let selling: OpenSale | undefined;

  const noteBorrowed = (takenFrom: string, quantity: Decimal) =>
    journal.problems.push({
      trade: selling!.trade,
      kind: 'took_other_exchange',
      quantity,
      takenFrom,
    });

  function apply(trade: Trade, exchange: string): void {
    const kind = kindOf(trade);
    switch (kind.effect) {
      case 'buys': {
        const quantity = decimal(trade.quantity);
        // Text operands: decimal.js would copy a parsed one.
        const value = quantity.times(trade.priceInr);
        const total = trade.feeInr === '0' ? value : value.plus(trade.feeInr);
        balances.give(exchange, quantity);
        account.openLot(trade, quantity, total);
        return;
      }
      case 'sells': {
        selling = new OpenSale(trade, decimal(trade.quantity));
        const excess = balances.take(exchange, selling.quantity, noteBorrowed);
        return account.flag(trade, 'missing_buy_history', excess);
      }
      case 'writesOff': {
        const quantity = decimal(trade.quantity);
        const excess = balances.take(exchange, quantity);
        account.writeOff(trade, trade.executedAt, quantity);
        return account.flag(trade, 'missing_buy_history', excess);
      }
      case 'receives':
        return receive(account, trade, kind);
      case 'departs':
        return depart(account, trade, byHalf.get(trade));
      case 'arrives':
        return arrive(account, trades, applied, byHalf.get(trade));
      default:
        return kind.effect satisfies never;
    }
  }

  function applyNext() {
    if (applied > start && applied % TRADES_PER_CHECKPOINT === 0) {
      checkpoints.push(account.checkpoint(applied));
    }
    const trade = trades[applied]!;
    const exchange = account.reach(trade);
    apply(trade, exchange);
    if (!selling && trade.tdsInr !== '0') {
      tally.report(exchange, ZERO, recordedTds(trade));
    }
    applied++;
  }

  function matchNext(sale: OpenSale) {
    account.sellNextLot(sale);
    if (sale.isMatched) {
      tally.reportSale(
        account.exchangeOf(sale.trade),
        sale,
        recordedTds(sale.trade),
      );
      selling = undefined;
    }
  }

  // A turn is one trade or one lot of a sale, since a sale can span thousands.
  function turn() {
    if (selling) {
      matchNext(selling);
    } else {
      applyNext();
    }
    return selling !== undefined || applied < trades.length;
  }

  yield* repeat(turn, () => (applied - start) / (trades.length - start));
  account.endDay();

  const { coinId, symbol } = trades[trades.length - 1]!;
  const held = holdingAt(journal.days[journal.days.length - 1]!);
  const { years } = tally;
  return {
    ...journal,
    coinId,
    symbol,
    tradeCount: trades.length,
    tradedYears: years.map(([year]) => year),
    quantity: held.quantity,
    cost: held.cost,
    isDust: yield* stage(isDustOf(account, held), 1, 1),
    balances: balances.held,
    firstTrades: account.firstTrades,
    years: new Map(years.filter(([, { totals }]) => isActive(totals))),
    ...(yield* stage(coinChecks(journal), 1, 1)),
    trades,
    lots: account.queue.open,
    moves,
    checkpoints,
    everyLot: account.queue.all,
    resumedAt,
  };
}
