import type { FixOf } from '../../models/fixes';
import type { Trade, TradeFields } from '../../models/trade';
import { readInstant } from '../calendar';
import { decimal, readAmount } from '../money';
import {
  editedTrade,
  exchangeKey,
  findKind,
  OFF_EXCHANGE,
  swapLegs,
  validateTrade,
  type EventLeg,
  type TradeInput,
} from '../trades';
import {
  atTypedTime,
  isTooLate,
  justBefore,
  missingCoins,
  putting,
  type FixErrors,
  type Fixing,
  type Made,
} from './fixing';
import type { Gap } from './gap';
import { transfersFrom } from './moves';

/** Where the gap draws its coins from. An arrival draws on what is off exchange. */
const homeOf = ({ first }: Gap) =>
  first.kind === 'unmatched_transfer_in' ? OFF_EXCHANGE : first.trade.exchange;

const alone = (fields: TradeFields): EventLeg[] => [{ role: 'main', fields }];

/** An amount that has to be above 0, or what is wrong with it. */
export function readPositive(text: string) {
  const reading = readAmount(text);
  return !reading.error && reading.amount === '0'
    ? ({ error: 'zero' } as const)
    : reading;
}

const problemsOf = (errors: FixErrors) =>
  Object.values(errors).some(Boolean) ? { errors } : undefined;

/** Checks the trade by which the missing coins came. */
function readAcquisition(
  typed: Partial<TradeInput> & Pick<TradeInput, 'type'>,
  { gap, now }: Fixing,
) {
  const input = { ...missingCoins(gap), exchange: homeOf(gap), ...typed };
  const { fields, errors } = validateTrade(input, now);
  const found: FixErrors = { ...errors };
  if (!found.executedAt && isTooLate(gap, readInstant(input.executedAt)!)) {
    found.executedAt = 'tooLate';
  }
  return { fields: fields!, errors: found };
}

/** Adds the event and, when it was somewhere else, the way from there. */
function acquire(legs: EventLeg[], came: TradeFields, fixing: Fixing): Made {
  const { gap } = fixing;
  const event = atTypedTime(legs, fixing);
  const isThere = exchangeKey(came.exchange) === exchangeKey(homeOf(gap));
  // An out takes coins from wherever they are, with no flag.
  if (isThere || gap.first.trade.type === 'transfer_out') {
    return putting(event);
  }
  const moved = gap.quantity.lt(decimal(came.quantity))
    ? gap.quantity.toFixed()
    : came.quantity;
  return putting(event, transfersFrom(came.exchange, moved, fixing));
}

export function bought(fix: FixOf<'bought'>, fixing: Fixing): Made {
  const { quantity, priceInr, feeInr, exchange, executedAt } = fix;
  const { fields, errors } = readAcquisition(
    { type: 'buy', quantity, priceInr, feeInr, exchange, executedAt },
    fixing,
  );
  return problemsOf(errors) ?? acquire(alone(fields), fields, fixing);
}

export function converted(fix: FixOf<'converted'>, fixing: Fixing): Made {
  const { coinId, symbol, quantity, exchange, executedAt } = fix;
  const { fields, errors } = readAcquisition(
    { type: 'buy', quantity, exchange, executedAt },
    fixing,
  );
  const given = readPositive(fix.given);
  const value = readPositive(fix.valueInr);
  const isSame = coinId === fixing.gap.book.coinId;
  const refused = problemsOf({
    ...errors,
    coinId: !coinId ? 'required' : isSame ? 'sameCoin' : undefined,
    given: given.error,
    valueInr: value.error,
  });
  if (refused || given.error || value.error) {
    return refused!;
  }
  const legs = swapLegs({
    given: { coinId, symbol, quantity: given.amount },
    received: fields,
    valueInr: value.amount,
    exchange: fields.exchange,
    executedAt: fields.executedAt,
  });
  return acquire(legs, fields, fixing);
}

/** Whether the arrival is itself the receipt, and only lacks its label. */
export const isWholeArrival = ({
  kind,
  quantity,
  trade,
}: Gap['first']): boolean =>
  kind === 'unmatched_transfer_in' && quantity.eq(trade.quantity);

export function received(fix: FixOf<'received'>, fixing: Fixing): Made {
  const { label, quantity, executedAt } = fix;
  const isPriced = findKind('transfer_in', label)?.price === 'expected';
  const priceInr = isPriced ? fix.priceInr : '0';
  const { fields, errors } = readAcquisition(
    { type: 'transfer_in', label, quantity, priceInr, executedAt },
    fixing,
  );
  const refused = problemsOf({
    ...errors,
    label: label ? errors.label : 'required',
    priceInr: isPriced ? readPositive(priceInr).error : undefined,
  });
  if (refused) {
    return refused;
  }
  const { first } = fixing.gap;
  const labelled = {
    ...first.trade,
    label: fields.label,
    priceInr: fields.priceInr,
  };
  const [receipt] = isWholeArrival(first)
    ? [editedTrade(first.trade, labelled, fixing.stamp)]
    : atTypedTime(alone(fields), fixing);
  return putting([{ ...receipt!, rateSource: fix.rateSource }]);
}

/** A buy at ₹0, just before the coins are needed. */
export const freeBuy = (
  gap: Gap,
  maker: Pick<Fixing, 'stamp' | 'newId'>,
): Trade[] =>
  justBefore(
    gap.neededBy,
    alone({ ...missingCoins(gap), type: 'buy', exchange: homeOf(gap) }),
    maker,
  );

export function priced(fix: FixOf<'priced'>, { gap, stamp }: Fixing): Made {
  const { trade } = gap.first;
  const price = readPositive(fix.priceInr);
  if (price.error) {
    return { errors: { priceInr: price.error } };
  }
  const edited = editedTrade(
    trade,
    { ...trade, priceInr: price.amount },
    stamp,
  );
  return putting([{ ...edited, rateSource: fix.rateSource }]);
}

/** A receipt that had no market value is a buy at ₹0. */
export function worthless({ gap, stamp }: Fixing): Made {
  const { trade } = gap.first;
  return putting([
    editedTrade(
      trade,
      { ...trade, type: 'buy', label: undefined, feeInr: '0' },
      stamp,
    ),
  ]);
}
