import type { Deductor, TdsStatement } from '../../models/filing';
import type { Summaries } from '../../models/summary';
import { exchangeNames } from '../fifo';
import { decimal } from '../money';
import { exchangeKey } from '../trades';
import { readRupees, type RupeesError } from './payments';

/** Exchanges deduct under their companies' names. */
const EXCHANGE_OF_COMPANY = {
  bitcipher: 'CoinSwitch',
  neblio: 'CoinDCX',
  zanmai: 'WazirX',
  awlencan: 'ZebPay',
  rpfas: 'Mudrex',
  excelium: 'Delta',
};

const SHORTEST_TELLING_NAME = 4;

/** What the user said of this deductor before, or else a guess from its name. */
export function suggestExchange(
  { name, tan }: Deductor,
  coins: Summaries,
  statements: readonly TdsStatement[],
): string | undefined {
  const confirmed = statements
    .flatMap(({ deductors }) => deductors)
    .filter(each => (tan ? each.tan === tan : each.name === name))
    .pop()?.exchange;
  const company = exchangeKey(name);
  const known = Object.entries(EXCHANGE_OF_COMPANY).find(([word]) =>
    company.includes(word),
  )?.[1];
  // The ledger's own spelling may be longer, as "Delta Exchange" is.
  const own = Array.from(exchangeNames(coins))
    .sort(([a], [b]) => a.length - b.length)
    .find(([key]) =>
      known
        ? key.startsWith(exchangeKey(known))
        : key.length >= SHORTEST_TELLING_NAME && company.includes(key),
    )?.[1];
  return confirmed ?? own ?? known;
}

export const atExchange = (deductor: Deductor, exchange: string): Deductor => ({
  ...deductor,
  exchange: exchange.trim() || undefined,
});

export interface TypedDeductor {
  exchange: string;
  valueInr: string;
  tdsInr: string;
  name: string;
  tan: string;
}

export interface DeductorErrors {
  exchange?: 'required';
  valueInr?: RupeesError;
  tdsInr?: RupeesError | 'aboveAmountPaid';
  tan?: 'notTan';
}

export const TAN = /^[A-Z]{4}\d{5}[A-Z]$/;

export function validateDeductor(
  typed: TypedDeductor,
): { deductor: Deductor; errors?: undefined } | { errors: DeductorErrors } {
  const exchange = typed.exchange.trim();
  const tan = typed.tan.replace(/\s/g, '').toUpperCase() || undefined;
  const value = readRupees(typed.valueInr);
  const tds = readRupees(typed.tdsInr);
  const errors: DeductorErrors = {
    exchange: exchange ? undefined : 'required',
    valueInr: value.error,
    tdsInr: tds.error,
    tan: tan && !TAN.test(tan) ? 'notTan' : undefined,
  };
  if (value.error || tds.error || errors.exchange || errors.tan) {
    return { errors };
  }
  if (decimal(tds.amount).gt(value.amount)) {
    return { errors: { tdsInr: 'aboveAmountPaid' } };
  }
  const periods = [{ valueInr: value.amount, tdsInr: tds.amount }];
  const name = typed.name.trim() || exchange;
  return { deductor: { name, tan, exchange, periods } };
}
