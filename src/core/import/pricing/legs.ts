import type { UsedRate } from '../../../models/imports';
import type {
  RateSource,
  TradeLabel,
  TradeRole,
  TradeType,
} from '../../../models/trade';
import { decimal, sumOf, type Decimal } from '../../money';
import { isTransfer, priceFor } from '../../trades';
import { INR, isMoney } from '../reading';
import type { CoinAmount, Fill } from '../reading/types';

/** One of the trades that a row makes, in rupees. */
export interface Leg {
  role: TradeRole;
  type: TradeType;
  label?: TradeLabel;
  ticker: string;
  quantity: string;
  priceInr: string;
  feeInr: string;
  tdsInr: string;
  rateSource?: RateSource;
}

const MAX_PLACES = 40;

/** A product of long inputs may pass the limit on a stored amount's digits. */
const storable = (amount: Decimal): string => {
  const text = amount.toFixed();
  return text.length > MAX_PLACES
    ? amount.toDecimalPlaces(MAX_PLACES).toFixed()
    : text;
};

const times = (a: string, b: string) =>
  b === '1' ? a : storable(decimal(a).times(b));
const plus = (a: string, b: string) =>
  a === '0' ? b : storable(decimal(a).plus(b));

const leg = (
  role: TradeRole,
  type: TradeType,
  ticker: string,
  quantity: string,
  rate?: UsedRate,
  label?: TradeLabel,
): Leg => ({
  role,
  type,
  label,
  ticker,
  quantity,
  priceInr: rate?.priceInr ?? '0',
  feeInr: '0',
  tdsInr: '0',
  rateSource: rate?.source,
});

type RateOf = (ticker: string) => UsedRate | undefined;

/** The row's own trade and the other side of a swap, at one value. */
function sidesOf(fill: Fill, rateOf: RateOf) {
  const { type, label, base, quote, quantity, price, total } = fill;
  const main = leg('main', type, base, quantity, undefined, label);
  if (quote === INR && price !== undefined) {
    main.priceInr = price;
    return { legs: [main] };
  }
  if (price === '0') {
    return { legs: [main] };
  }
  let quoteRate = price === undefined ? undefined : rateOf(quote);
  const baseRate = quoteRate ? undefined : rateOf(base);
  const quoted = price === undefined ? '0' : total ?? times(quantity, price);
  main.rateSource = (quoteRate ?? baseRate)?.source;
  if (quoteRate) {
    main.priceInr = total
      ? priceFor(times(total, quoteRate.priceInr), quantity)
      : times(price!, quoteRate.priceInr);
  } else if (baseRate) {
    main.priceInr = baseRate.priceInr;
    quoteRate =
      quoted === '0'
        ? undefined
        : {
            ...baseRate,
            priceInr: priceFor(times(quantity, baseRate.priceInr), quoted),
          };
  }
  if (isTransfer(type) || isMoney(quote)) {
    return { legs: [main], quoteRate };
  }
  const opposite = type === 'buy' ? 'sell' : 'buy';
  const others = [leg('other', opposite, quote, quoted, quoteRate)];
  if (fill.alsoGiven?.length) {
    fill.alsoGiven.forEach(({ ticker, amount }) =>
      others.push(leg('other', opposite, ticker, amount, rateOf(ticker))),
    );
    const value = sumOf(others, each =>
      decimal(each.quantity).times(each.priceInr),
    );
    main.priceInr = priceFor(value.toFixed(), quantity);
  }
  return { legs: [main, ...others], quoteRate };
}

export type Charges = Pick<Fill, 'fees' | 'tds' | 'tdsInr'>;

/** Puts each charge on the trade of the coin it was paid in, or on a trade of its own. */
export function applyCharges(
  legs: Leg[],
  { fees, tds, tdsInr }: Charges,
  rateOf: RateOf,
): void {
  const main = legs[0]!;
  const sale =
    legs.find(({ type, role }) => type === 'sell' && role !== 'fee') ?? main;
  const tradedIn = (ticker: string) =>
    legs.find(each => each.ticker === ticker && each.role !== 'fee');

  /** Gives the rupees for one of what it was paid in. */
  function pay({ ticker, amount }: CoinAmount): string {
    if (ticker === INR) {
      return '1';
    }
    const payer = tradedIn(ticker);
    if (payer && !isTransfer(payer.type)) {
      const change = payer.type === 'buy' ? `-${amount}` : amount;
      payer.quantity = storable(decimal(payer.quantity).plus(change));
      return payer.priceInr;
    }
    const rate = payer ? undefined : rateOf(ticker);
    if (!isMoney(ticker)) {
      legs.push(
        rate
          ? leg('fee', 'sell', ticker, amount, rate)
          : leg('fee', 'transfer_out', ticker, amount, undefined, 'fee'),
      );
    }
    return rate?.priceInr ?? '0';
  }

  for (const fee of fees) {
    const bearer = tradedIn(fee.ticker) ?? sale;
    bearer.feeInr = plus(bearer.feeInr, times(fee.amount, pay(fee)));
  }
  const tdsRate = tds && tds.amount !== '0' ? pay(tds) : undefined;
  const withheld = tdsInr ?? (tdsRate && times(tds!.amount, tdsRate));
  sale.tdsInr = withheld ? plus(sale.tdsInr, withheld) : sale.tdsInr;
}

/** A row as trades: its own, the other side of a swap, and what its fees took. */
export function legsOf(fill: Fill, rates: readonly UsedRate[]): Leg[] {
  const used = (ticker: string) => rates.find(rate => rate.ticker === ticker);
  const rateOf: RateOf = ticker => {
    const own = fill.rate?.ticker === ticker ? fill.rate : undefined;
    const money = own && used(own.currency);
    return money
      ? { ...money, ticker, priceInr: times(own.price, money.priceInr) }
      : used(ticker);
  };
  const { legs, quoteRate } = sidesOf(fill, rateOf);
  applyCharges(legs, fill, ticker =>
    ticker === fill.quote && quoteRate ? quoteRate : rateOf(ticker),
  );
  return legs;
}
