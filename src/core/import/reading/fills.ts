import type { TradeKind } from '../../../models/trade';
import { decimal, readAmount } from '../../money';
import { KINDS } from '../../trades/kinds';
import type { Cells } from './cells';
import { INR, isMoney, type Pair } from './coins';
import { PROGRESS } from './statuses';
import { checkTotal, priceFrom, rateFrom } from './totals';
import type {
  CoinAmount,
  Fill,
  RowTime,
  SkipReason,
  TypeMeaning,
} from './types';

// The three shapes of a row, from which every layout is made.

const NO_FEES: readonly CoinAmount[] = [];

export const feesOf = (fee?: CoinAmount): readonly CoinAmount[] =>
  fee ? [fee] : NO_FEES;

export const isOutgoing = (kind: TradeKind): boolean =>
  kind === 'sell' || KINDS[kind].type === 'transfer_out';

/** What every fill has. It gains its other parts only where a row has them. */
export function fillOf<Own extends string>(
  cells: Cells<Own>,
  kind: TradeKind,
  { base, quote }: Pair,
  quantity: string,
  time: RowTime = cells.time(),
): Fill {
  const { type, label } = KINDS[kind];
  const fill: Fill = {
    type,
    time,
    exchange:
      cells.text('exchange') ||
      cells.exchange ||
      (cells.settings.exchange ?? ''),
    base,
    quantity,
    quote,
    price: undefined,
    fees: NO_FEES,
  };
  if (label) {
    fill.label = label;
  }
  if (cells.has('tradeId')) {
    fill.tradeId = cells.id('tradeId');
  }
  if (cells.has('orderId')) {
    fill.orderId = cells.id('orderId');
  }
  return fill;
}

/** What an order filled: `ordered` less what remains. A cancelled one has to say how much that is. */
export function lessRemaining<Own extends string>(
  cells: Cells<Own>,
  ordered: string,
  base: string,
): string {
  const isFinished =
    PROGRESS.get(cells.word('status') || 'done') === 'finished';
  const remaining =
    cells.amount('remaining', base) ??
    (isFinished ? '0' : cells.reject('remaining', 'required'));
  const filled =
    remaining === '0' ? ordered : decimal(ordered).minus(remaining).toFixed();
  return filled.startsWith('-')
    ? cells.reject('remaining', 'totalDisagrees')
    : filled;
}

/** For a row that is a whole order, which its id then names alone. */
export function asOrder<Read extends Fill | SkipReason>(read: Read): Read {
  if (typeof read !== 'string') {
    read.tradeId = read.orderId;
  }
  return read;
}

/** Sets the TDS, and the rate that it gives where it is stated both ways. */
export function setTds(
  fill: Fill,
  withheld?: CoinAmount,
  stated?: string,
): void {
  const inRupees = stated === '0' ? undefined : stated;
  if (withheld && withheld.ticker !== INR) {
    fill.tds = withheld;
    fill.rate = rateFrom(withheld.ticker, withheld.amount, inRupees);
  }
  const tdsInr =
    inRupees ?? (withheld?.ticker === INR ? withheld.amount : undefined);
  if (tdsInr) {
    fill.tdsInr = tdsInr;
  }
}

interface TradeParts {
  type?: 'buy' | 'sell';
  quantity?: string;
  fees?: readonly CoinAmount[];
  time?: RowTime;
}

/** A buy or sale on a market, from the usual fields but for the parts given. */
export function tradeOf<Own extends string>(
  cells: Cells<Own>,
  pair: Pair,
  parts: TradeParts = {},
): Fill {
  const type = parts.type ?? cells.side();
  const quantity =
    parts.quantity ?? cells.quantity('quantity', pair.base, type === 'sell');
  const fill = fillOf(cells, type, pair, quantity, parts.time);
  fill.price = cells.amount('price', pair.quote);
  fill.fees = parts.fees ?? feesOf(cells.charge('fee', 'feeCoin', pair));
  setTds(
    fill,
    cells.charge('tds', 'tdsCoin', pair),
    cells.amount('tdsInr', INR),
  );
  const total = cells.amount('total', pair.quote, true);
  if (total !== undefined) {
    checkTotal(cells, fill, total);
  }
  return fill.price === undefined ? cells.reject('price', 'required') : fill;
}

/** One amount given for another, with no price. */
export function swapOf<Own extends string>(
  cells: Cells<Own>,
  given: CoinAmount,
  received: CoinAmount,
): Fill | SkipReason {
  const isSale = isMoney(received.ticker);
  if (isSale && isMoney(given.ticker)) {
    return 'money';
  }
  const coin = isSale ? given : received;
  const paid = isSale ? received : given;
  const pair = { base: coin.ticker, quote: paid.ticker };
  const fill = fillOf(cells, isSale ? 'sell' : 'buy', pair, coin.amount);
  fill.price = priceFrom(paid.amount, coin.amount);
  fill.total = paid.amount;
  return fill;
}

/** Coins that came or went with nothing in return. */
export function transferOf<Own extends string>(
  cells: Cells<Own>,
  meaning: TypeMeaning,
  { ticker, amount }: CoinAmount,
): Fill | SkipReason {
  if (isMoney(ticker)) {
    return 'money';
  }
  return meaning === 'skip'
    ? 'skippedType'
    : fillOf(cells, meaning, { base: ticker, quote: INR }, amount);
}

/** A cell that holds an amount and its coin, such as `100 USDT`. */
export function coinAmount<Own extends string>(
  cells: Cells<Own>,
  field: Own,
  text = cells.required(field),
): CoinAmount {
  const [, number = '', ticker = ''] =
    /^(\S+)\s+(\S+)$/.exec(text.trim()) ?? [];
  const reading = readAmount(number);
  if (reading.error || reading.amount === '0') {
    return cells.reject(
      field,
      !ticker ? 'notANumber' : reading.error ?? 'zero',
    );
  }
  return { ticker: ticker.toUpperCase(), amount: reading.amount };
}
