import type { Entry, EventParts } from '../../models/entry';
import type { Trade, TradeFields } from '../../models/trade';
import { decimal, readAmount, roundToPaise } from '../money';
import { moveLegs, priceFor, swapLegs, type EventLeg } from './events';
import { exchangeKey } from './exchange';
import { findKind, isTransfer } from './kinds';
import { eventValue, partsOf, sentQuantity } from './parts';
import {
  exchangeName,
  validateTrade,
  type FieldError,
  type TradeInput,
} from './validate';

export type EntryError =
  | FieldError
  | 'sameCoin'
  | 'sameExchange'
  | 'aboveSent'
  | 'twoFees';
export type EntryErrors = Partial<Record<keyof Entry, EntryError>>;

const BLANK: Entry = {
  type: 'buy',
  label: '',
  coinId: '',
  symbol: '',
  exchange: '',
  executedAt: '',
  quantity: '',
  priceInr: '',
  feeInr: '',
  tdsInr: '',
  note: '',
  otherCoinId: '',
  otherSymbol: '',
  otherQuantity: '',
  otherExchange: '',
  valueInr: '',
  feeCoinId: '',
  feeSymbol: '',
  feeQuantity: '',
};

const FIELDS = Object.keys(BLANK) as (keyof Entry)[];

export const wholeEntry = (some: Partial<Entry>): Entry =>
  Object.fromEntries(
    FIELDS.map(field => [field, some[field] ?? BLANK[field]]),
  ) as Record<keyof Entry, string>;

export const isSameEntry = (a: Entry, b: Entry): boolean =>
  FIELDS.every(field => a[field] === b[field]);

/** An import puts a swap's fee on the side whose coin paid it. */
export const feeBearer = ({ first, second }: EventParts): 'first' | 'second' =>
  first.feeInr === '0' && second && second.feeInr !== '0' ? 'second' : 'first';

const blankIfZero = (amount: string) => (amount === '0' ? '' : amount);

function shownValue(parts: EventParts) {
  const value = eventValue(parts);
  const paise = roundToPaise(value);
  return (paise.isZero() ? value.toSignificantDigits(4) : paise).toFixed();
}

/** A stored event, as the form shows it. */
export function entryOfEvent(event: readonly Trade[]): Entry {
  const parts = partsOf(event);
  const { shape, first, second, fee } = parts;
  const { feeInr } = parts[feeBearer(parts)]!;
  const isMoveFee = shape === 'move' && fee?.coinId === first.coinId;
  return wholeEntry({
    ...first,
    priceInr: isTransfer(first.type)
      ? blankIfZero(first.priceInr)
      : first.priceInr,
    feeInr: blankIfZero(feeInr),
    tdsInr: blankIfZero(first.tdsInr),
    ...(fee &&
      !isMoveFee && {
        feeCoinId: fee.coinId,
        feeSymbol: fee.symbol,
        feeQuantity: fee.quantity,
      }),
    ...(shape === 'swap' && {
      type: shape,
      priceInr: '',
      valueInr: shownValue(parts),
      otherCoinId: second!.coinId,
      otherSymbol: second!.symbol,
      otherQuantity: second!.quantity,
    }),
    ...(shape === 'move' && {
      type: shape,
      quantity: sentQuantity(parts).toFixed(),
      otherQuantity: isMoveFee ? second!.quantity : '',
      otherExchange: second!.exchange,
    }),
  });
}

/** Whether the form asks for a price per unit. */
export const takesPrice = ({ type, label }: Entry): boolean =>
  (findKind(type, label || undefined)?.price ?? 'unused') !== 'unused';

export const hasCoinFee = (entry: Entry): boolean =>
  Boolean(entry.feeCoinId || entry.feeQuantity.trim());

export type EntryReading =
  | { parts: EventParts<TradeFields>; errors?: undefined }
  | { parts?: undefined; errors: EntryErrors };

/** Gathers every error of an entry, so that the form can show them together. */
function createChecker(entry: Entry, now: string | null) {
  const errors: EntryErrors = {};
  return {
    errors,
    trade(changes: Partial<TradeInput>) {
      const checked = validateTrade({ ...entry, ...changes }, now);
      Object.assign(errors, checked.errors);
      return checked.fields;
    },
    aboveZero(field: keyof Entry) {
      const reading = readAmount(entry[field]);
      if (!reading.error && reading.amount !== '0') {
        return reading.amount;
      }
      errors[field] = reading.error ?? 'zero';
    },
  };
}

type Checker = ReturnType<typeof createChecker>;
type ReadParts = (
  entry: Entry,
  check: Checker,
) => EventParts<TradeFields> | undefined;

const fieldsOf = (legs: EventLeg[]) => legs.map(({ fields }) => fields);

const readSingle: ReadParts = (entry, check) => {
  const first = check.trade(takesPrice(entry) ? {} : { priceInr: '0' });
  return first && { shape: 'single', first };
};

const readSwap: ReadParts = (entry, check) => {
  const { otherCoinId: coinId, otherSymbol: symbol } = entry;
  const givenQuantity = check.aboveZero('quantity');
  const quantity = check.aboveZero('otherQuantity');
  const valueInr = check.aboveZero('valueInr');
  if (!coinId || coinId === entry.coinId) {
    check.errors.otherCoinId = coinId ? 'sameCoin' : 'required';
  }
  const [priceInr, otherPrice] = [givenQuantity, quantity].map(
    each => valueInr && each && priceFor(valueInr, each),
  );
  const fits = [priceInr, otherPrice].every(
    price => !price || !readAmount(price).error,
  );
  if (!fits) {
    check.errors.valueInr = 'tooManyDigits';
  }
  // As a sale only once it has a value, which its charges are held against.
  const given = check.trade(
    priceInr && fits
      ? { type: 'sell', label: '', priceInr }
      : { type: 'buy', label: '', priceInr: '0' },
  );
  if (!given || !quantity || !valueInr) {
    return undefined;
  }
  const received = { coinId, symbol, quantity };
  const [first, second] = fieldsOf(
    swapLegs({ ...given, given, received, valueInr }),
  );
  return { shape: 'swap', first: first!, second };
};

const readMove: ReadParts = (entry, check) => {
  const sent = check.trade({ type: 'transfer_out', label: '', priceInr: '0' });
  const to = exchangeName(entry.otherExchange);
  if (exchangeKey(to) === exchangeKey(exchangeName(entry.exchange))) {
    check.errors.otherExchange = 'sameExchange';
  }
  const arrived = entry.otherQuantity.trim()
    ? check.aboveZero('otherQuantity')
    : sent?.quantity;
  if (!sent || !arrived) {
    return undefined;
  }
  if (decimal(arrived).gt(decimal(sent.quantity))) {
    check.errors.otherQuantity = 'aboveSent';
  }
  const [out, second, fee] = fieldsOf(moveLegs({ ...sent, to, arrived }));
  const first = { ...out!, feeInr: sent.feeInr, tdsInr: sent.tdsInr };
  return { shape: 'move', first, second, fee };
};

/** A trade's fee sells the coins that paid it. A transfer's, or one of no value, writes them off. */
function coinFee(first: TradeFields, entry: Entry, quantity: string) {
  const { feeCoinId: coinId, feeSymbol: symbol } = entry;
  const paid = { ...first, coinId, symbol, quantity, feeInr: '0', tdsInr: '0' };
  return isTransfer(first.type) || first.feeInr === '0'
    ? ({ ...paid, type: 'transfer_out', label: 'fee', priceInr: '0' } as const)
    : ({
        ...paid,
        type: 'sell',
        priceInr: priceFor(first.feeInr, quantity),
      } as const);
}

function readCoinFee(
  entry: Entry,
  check: Checker,
  parts?: EventParts<TradeFields>,
) {
  const quantity = check.aboveZero('feeQuantity');
  if (!entry.feeCoinId) {
    check.errors.feeCoinId = 'required';
  }
  if (parts?.fee) {
    check.errors.feeQuantity = 'twoFees';
  }
  const fee =
    parts && quantity ? coinFee(parts.first, entry, quantity) : undefined;
  if (fee && readAmount(fee.priceInr).error) {
    check.errors.feeQuantity = 'tooManyDigits';
  }
  return fee;
}

const READERS = new Map([
  ['swap', readSwap],
  ['move', readMove],
]);

/** The trades that an entry makes. It takes `now` as `validateTrade` does. */
export function readEntry(entry: Entry, now: string | null): EntryReading {
  const check = createChecker(entry, now);
  const parts = (READERS.get(entry.type) ?? readSingle)(entry, check);
  const fee = hasCoinFee(entry) ? readCoinFee(entry, check, parts) : parts?.fee;
  return parts && Object.keys(check.errors).length === 0
    ? { parts: { ...parts, fee } }
    : { errors: check.errors };
}
