import type { Trade, TradeFields, TradeRole } from '../../models/trade';
import { decimal, isAboveZero, quotient } from '../money';
import { manualTrade } from './create';

/** One trade of an event that is yet to be stored. */
export interface EventLeg {
  role: TradeRole;
  fields: TradeFields;
}

/** The trades of one typed event. They keep the order of their legs. */
export function manualEvent(
  legs: readonly EventLeg[],
  newId: () => string,
  stamp: string,
): Trade[] {
  const trades = legs.map(({ fields }) => manualTrade(fields, newId(), stamp));
  return trades.map((trade, index) => ({
    ...trade,
    eventId: trades[0]!.id,
    role: legs[index]!.role,
  }));
}

// Enough that price × quantity gives the value back to the paisa.
const PRICE_PLACES = 24;

export const priceFor = (valueInr: string, quantity: string): string =>
  quotient(decimal(valueInr), decimal(quantity), PRICE_PLACES).toFixed();

type Side = Pick<TradeFields, 'coinId' | 'symbol' | 'quantity'>;
type Setting = Pick<TradeFields, 'exchange' | 'executedAt' | 'note'>;
type Charges = Partial<Pick<TradeFields, 'feeInr' | 'tdsInr'>>;

const NO_CHARGES = { feeInr: '0', tdsInr: '0' };

/** A sale of what was given and a buy of what was received, at one value. */
export function swapLegs({
  given,
  received,
  valueInr,
  feeInr = '0',
  tdsInr = '0',
  ...setting
}: Setting &
  Charges & { given: Side; received: Side; valueInr: string }): EventLeg[] {
  const side = ({ coinId, symbol, quantity }: Side) => ({
    ...setting,
    coinId,
    symbol,
    quantity,
    priceInr: priceFor(valueInr, quantity),
  });
  return [
    { role: 'main', fields: { ...side(given), type: 'sell', feeInr, tdsInr } },
    {
      role: 'other',
      fields: { ...side(received), type: 'buy', ...NO_CHARGES },
    },
  ];
}

/** An out and an in of what arrived, at one instant, and a fee for the rest. */
export function moveLegs({
  to,
  arrived,
  ...sent
}: Setting & Side & { to: string; arrived: string }): EventLeg[] {
  const out: TradeFields = {
    ...sent,
    ...NO_CHARGES,
    type: 'transfer_out',
    quantity: arrived,
    priceInr: '0',
  };
  const rest = decimal(sent.quantity).minus(decimal(arrived));
  const legs: EventLeg[] = [
    { role: 'main', fields: out },
    { role: 'other', fields: { ...out, type: 'transfer_in', exchange: to } },
  ];
  return isAboveZero(rest)
    ? legs.concat({
        role: 'fee',
        fields: { ...out, label: 'fee', quantity: rest.toFixed() },
      })
    : legs;
}
