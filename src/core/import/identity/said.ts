import type { Said, SourceRow } from '../../../models/imports';
import { MINUTE_MS, toEpochMs, toInstant } from '../../calendar';
import { decimal, sumOf } from '../../money';
import { exchangeKey, UNNAMED_EXCHANGE } from '../../trades';
import type { Fill, RowTime } from '../reading/types';
import { tickerAt } from '../tickers';

export const GENERIC = 'generic';

/** A source row whose file said enough to make a trade. */
export type SaidRow = SourceRow & Said;

export const isSaid = (row: SourceRow): row is SaidRow =>
  row.quantity !== undefined;

export const minuteOf = (instant: string): number =>
  Math.floor(toEpochMs(instant) / MINUTE_MS);

export const instantOf = (minute: number, second = 0): string =>
  toInstant(minute * MINUTE_MS + second * 1000);

export const secondOf = (instant: string): number =>
  Number(instant.slice(17, 19));

// One report lists a withdrawal with its fee, and another without.
function totalOf({ type, base, quantity, fees, total }: Fill) {
  if (type !== 'transfer_out') {
    return total;
  }
  const inCoin = fees.filter(({ ticker }) => ticker === base);
  return sumOf(inCoin, ({ amount }) => decimal(amount))
    .plus(quantity)
    .toFixed();
}

/** What a table says of all its rows. */
export type Setting = Pick<
  SaidRow,
  'layout' | 'isExchangeTyped' | 'lacksFee' | 'lacksTds'
>;

export function saidRow(id: string, fill: Fill, setting: Setting): SaidRow {
  const { time } = fill;
  const minute = minuteOf(time.at);
  return {
    id,
    eventId: id,
    layout: setting.layout,
    exchange: fill.exchange || UNNAMED_EXCHANGE,
    isExchangeTyped: setting.isExchangeTyped,
    minute,
    clockMinute: minute + time.offset,
    second: time.hasSeconds ? secondOf(time.at) : undefined,
    isZoneAssumed: time.isAssumed,
    type: fill.type,
    label: fill.label,
    base: fill.base,
    quote: fill.quote,
    quantity: fill.quantity,
    price: fill.price ?? '0',
    total: totalOf(fill),
    tradeId: fill.tradeId,
    orderId: fill.orderId,
    lacksFee: setting.lacksFee,
    lacksTds: setting.lacksTds,
  };
}

/** All that is known of a row that could not be read. */
export const unreadRow = (
  id: string,
  { time, ticker }: { time?: RowTime; ticker?: string },
  setting: Setting,
): SourceRow => ({
  id,
  ...setting,
  base: ticker,
  ...(time && {
    minute: minuteOf(time.at),
    clockMinute: minuteOf(time.at) + time.offset,
    second: time.hasSeconds ? secondOf(time.at) : undefined,
    isZoneAssumed: time.isAssumed,
  }),
});

const DIGITS_THAT_SURVIVE = 10;

/** Equal, or the longer rounds or cuts to the shorter as a spreadsheet saves it. */
export function sameAmount(a: string, b: string): boolean {
  if (a === b) {
    return true;
  }
  const digitsOf = (amount: string) =>
    amount.replace('.', '').replace(/0+$/, '').length;
  const [shorter, longer] = digitsOf(a) < digitsOf(b) ? [a, b] : [b, a];
  if (digitsOf(shorter) < DIGITS_THAT_SURVIVE) {
    return false;
  }
  const digits = decimal(shorter).precision();
  const exact = decimal(longer);
  const ROUND_DOWN = 1;
  return (
    exact.toSignificantDigits(digits).eq(shorter) ||
    exact.toSignificantDigits(digits, ROUND_DOWN).eq(shorter)
  );
}

/** Equal for rows that `sameFields` may pass, and for few others. */
export const roughKey = (row: Said): string =>
  `${row.type} ${tickerAt(row.base, row.minute)} ${row.quantity.slice(
    0,
    DIGITS_THAT_SURVIVE - 1,
  )} ${Number(row.price).toPrecision(3)}`;

type Timed = Partial<
  Pick<Said, 'minute' | 'clockMinute' | 'second' | 'isZoneAssumed'>
>;

/** The same instant, or the same reading of a clock whose zone is a guess. */
export const sameTime = (a: Timed, b: Timed): boolean =>
  (a.second === undefined || b.second === undefined || a.second === b.second) &&
  (a.minute === b.minute ||
    (a.clockMinute === b.clockMinute &&
      Boolean(a.isZoneAssumed || b.isZoneAssumed)));

// A file that names no exchange is the same file under the default name.
const sameExchange = (a: Said, b: Said) =>
  a.exchange === b.exchange ||
  exchangeKey(a.exchange) === exchangeKey(b.exchange) ||
  (Boolean(a.isExchangeTyped && b.isExchangeTyped) &&
    (a.exchange === UNNAMED_EXCHANGE || b.exchange === UNNAMED_EXCHANGE));

export const sameFields = (a: Said, b: Said): boolean =>
  a.type === b.type &&
  tickerAt(a.base, a.minute) === tickerAt(b.base, b.minute) &&
  sameTime(a, b) &&
  sameAmount(a.quantity, b.quantity) &&
  (sameAmount(a.price, b.price) ||
    (a.type !== 'transfer_out' &&
      a.total !== undefined &&
      b.total !== undefined &&
      sameAmount(a.total, b.total))) &&
  tickerAt(a.quote, a.minute) === tickerAt(b.quote, b.minute) &&
  sameExchange(a, b);

/** Exchanges may number each market's trades from 1. */
export const idKey = (row: Said): string =>
  `${row.layout} ${row.type} ${tickerAt(row.base, row.minute)} ${row.tradeId}`;
