import type { TradeCheck } from '../../models/checks';
import type { ChosenYear } from '../../models/filing';
import type { CoinCheck, TaxYear } from '../../models/summary';
import { entryOf } from '../collections';
import { add, decimal, roundToPaise, ZERO, type Decimal } from '../money';
import { choicesFor, rulesFor, surchargeRateOf } from '../tax';

export const SMALL_TAX_INR = decimal('150');

// An earlier year is reckoned at the flat rate too, or its largest gap would look small.
const FIRST_FLAT_YEAR = 2022;

function ratesOf(chosen: readonly ChosenYear[], year: TaxYear) {
  const { taxRate, cessRate } = rulesFor(Math.max(year, FIRST_FLAT_YEAR))!;
  const surcharge = surchargeRateOf(choicesFor(chosen, year));
  return {
    tax: taxRate,
    levy: taxRate.times(surcharge.plus(1)).times(cessRate.plus(1)),
  };
}

/** Weighs a check's doubtful gains of one year, or of all. */
export function stakesUnder(chosen: readonly ChosenYear[], only?: TaxYear) {
  const rates = new Map<TaxYear, { tax: Decimal; levy: Decimal }>();
  return (check: CoinCheck): Pick<TradeCheck, 'atStake' | 'isSmall'> => {
    const years =
      only === undefined ? Object.keys(check.gains).map(Number) : [only];
    let atStake = ZERO;
    let isSmall =
      check.kind === 'missing_buy_history' && check.tradeType === 'sell';
    for (const year of years) {
      const gain = decimal(check.gains[year]!);
      const rate = entryOf(rates, year, () => ratesOf(chosen, year));
      atStake = add(atStake, roundToPaise(gain.times(rate.levy)));
      isSmall &&= gain.times(rate.tax).lt(SMALL_TAX_INR);
    }
    return { atStake, isSmall };
  };
}
