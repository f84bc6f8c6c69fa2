import type { Trade } from '../../models/trade';
import { fromWallTime, taxYearOf } from '../calendar';
import { compareText, entryOf } from '../collections';
import { recordedTds } from '../fifo';
import {
  add,
  atLeastZero,
  decimal,
  roundToPaise,
  subtract,
  sumOf,
  ZERO,
  type Decimal,
} from '../money';
import { rulesFor } from '../tax';
import { exchangeKey, tradeValue } from '../trades';
import { eachOf, type Work } from '../work';

export interface Charges {
  fees: Decimal;
  tds: Decimal;
  expectedTds: Decimal;
  /** Recorded less expected. */
  tdsDifference: Decimal;
}

export interface ChargesByExchange {
  exchanges: (Charges & { name: string })[];
  total: Charges;
}

const TDS_BEGAN = fromWallTime({ year: 2022, month: 7, day: 1 })!;

/** Exchanges deduct it from the sale's value net of their fee. */
function expectedTds(trade: Trade, fee: Decimal): Decimal {
  if (trade.type !== 'sell' || trade.executedAt < TDS_BEGAN) {
    return ZERO;
  }
  const value = tradeValue(trade);
  const { tdsRate } = rulesFor(taxYearOf(trade.executedAt))!;
  return roundToPaise(atLeastZero(subtract(value, fee)).times(tdsRate));
}

/** Fees and TDS on trades of every type. `names` is by exchange key. */
export function* chargesByExchange(
  trades: readonly Trade[],
  names: ReadonlyMap<string, string>,
): Work<ChargesByExchange> {
  const keys = new Map<string, string>();
  const sums = new Map<string, Omit<Charges, 'tdsDifference'>>();
  const nothing = () => ({ fees: ZERO, tds: ZERO, expectedTds: ZERO });
  yield* eachOf(trades, trade => {
    const key = entryOf(keys, trade.exchange, exchangeKey);
    const sum = entryOf(sums, key, nothing);
    const fee = decimal(trade.feeInr);
    sum.fees = add(sum.fees, roundToPaise(fee));
    sum.tds = add(sum.tds, recordedTds(trade));
    sum.expectedTds = add(sum.expectedTds, expectedTds(trade, fee));
  });

  const exchanges = Array.from(sums)
    .sort(([a], [b]) => compareText(a, b))
    .map(([key, sum]) => ({
      ...sum,
      name: names.get(key) ?? key,
      tdsDifference: sum.tds.minus(sum.expectedTds),
    }));
  const totalOf = (charge: keyof Charges) =>
    sumOf(exchanges, exchange => exchange[charge]);
  return {
    exchanges,
    total: {
      fees: totalOf('fees'),
      tds: totalOf('tds'),
      expectedTds: totalOf('expectedTds'),
      tdsDifference: totalOf('tdsDifference'),
    },
  };
}
