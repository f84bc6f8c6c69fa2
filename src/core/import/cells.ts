import { decimal, readAmount, ZERO, type Decimal } from '../money';
import type { DateReader } from './dates';
import { RowFault } from './faults';
import type { CellError, CoinAmount } from './types';

export const INR = 'INR';

export interface Pair {
  base: string;
  quote: string;
}

const SEPARATED_PAIR = /^([^/_\s-]+)\s*[/_-]\s*([^/_\s-]+)$/;
const PLAIN_TICKER = /^[A-Z\d]+$/;
const FOREIGN_MONEY = /^(?:USD|EUR|GBP|AED|AUD|CAD|SGD|TRY|BRL)$/;

/** One row's cells by field. A cell that cannot be read throws a RowFault. */
export class Cells<Field extends string = string> {
  row: string[] = [];

  constructor(
    private readonly header: string[],
    private readonly positions: ReadonlyMap<string, number>,
    private readonly dates: DateReader,
  ) {}

  reject(field: Field, code: CellError): never {
    const column = this.header[this.positions.get(field) ?? -1] ?? field;
    throw new RowFault({ code, column });
  }

  text(field: Field): string {
    const position = this.positions.get(field);
    return position === undefined ? '' : (this.row[position] ?? '').trim();
  }

  /** Lower case, with underscores between words. */
  word(field: Field): string {
    return this.text(field)
      .toLowerCase()
      .replace(/[\s-]+/g, '_');
  }

  ticker(field: Field): string {
    return this.text(field).toUpperCase() || this.reject(field, 'required');
  }

  /** `ticker` may be glued to the number. */
  amount(field: Field, ticker = INR): Decimal {
    const text = this.text(field);
    const reading = readAmount(
      text.toUpperCase().endsWith(ticker)
        ? text.slice(0, -ticker.length)
        : text,
    );
    return reading.error
      ? this.reject(field, reading.error)
      : decimal(reading.amount);
  }

  amountOrZero(field: Field, ticker = INR): Decimal {
    const text = this.text(field);
    return text === '' || text === '-' ? ZERO : this.amount(field, ticker);
  }

  /** A fee or TDS, in the coin that another column names or else in the quote. */
  charge(field: Field, coinField: Field, { base, quote }: Pair): CoinAmount {
    const ticker = this.text(coinField).toUpperCase() || quote;
    const amount = this.amountOrZero(field, ticker);
    // `USDT.` would pass for a third coin, and be sold as one.
    const isCoin =
      ticker === base || ticker === quote || PLAIN_TICKER.test(ticker);
    return isCoin || amount.isZero()
      ? { ticker, amount }
      : this.reject(coinField, 'notATicker');
  }

  time(field: Field): string {
    const time = this.dates.read(
      this.text(field) || this.reject(field, 'required'),
    );
    return time === 'notADate' || time === 'monthFirst'
      ? this.reject(field, time)
      : time;
  }

  side(field: Field): 'buy' | 'sell' {
    const side = this.text(field).toLowerCase();
    return side === 'buy' || side === 'sell'
      ? side
      : this.reject(field, 'unknownSide');
  }

  /** Splits at a separator, or else before the first of `quotes` that ends it. */
  pair(
    field: Field,
    quotes: readonly string[],
    text = this.ticker(field),
  ): Pair {
    const match = SEPARATED_PAIR.exec(text);
    const quote =
      match?.[2] ??
      quotes.find(
        ticker => text.length > ticker.length && text.endsWith(ticker),
      ) ??
      this.reject(field, 'unknownPair');
    return {
      base: match?.[1] ?? text.slice(0, -quote.length),
      quote: this.quote(field, quote),
    };
  }

  quote(field: Field, ticker: string): string {
    return FOREIGN_MONEY.test(ticker)
      ? this.reject(field, 'foreignCurrency')
      : ticker;
  }
}
