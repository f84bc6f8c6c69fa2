import type { TradeCheck } from '../../models/checks';
import type { ChosenYear } from '../../models/filing';
import type {
  CoinCheck,
  CoinSummary,
  GainsByYear,
  TaxYear,
} from '../../models/summary';
import { entryOf } from '../collections';
import { decimal, roundToPaise, sumOf, type Decimal } from '../money';
import { choicesFor, rulesFor, surchargeRateOf } from '../tax';

export const SMALL_TAX_INR = decimal('150');

// An earlier year is reckoned at the flat rate too, or its largest gap would look small.
const FIRST_FLAT_YEAR = 2022;

function ratesOf(chosen: readonly ChosenYear[], year: TaxYear) {
  const { taxRate, cessRate } = rulesFor(Math.max(year, FIRST_FLAT_YEAR))!;
  const surcharge = surchargeRateOf(choicesFor(chosen, year));
  const levy = taxRate.times(surcharge.plus(1)).times(cessRate.plus(1));
  return { tax: taxRate, levy, weight: levy.toNumber() };
}

/** Weighs doubtful gains of one year, or of all, under each year's choices. */
export class Stakes {
  private readonly rates = new Map<TaxYear, ReturnType<typeof ratesOf>>();

  constructor(
    private readonly chosen: readonly ChosenYear[],
    private readonly only?: TaxYear,
  ) {}

  private in(year: TaxYear) {
    return entryOf(this.rates, year, () => ratesOf(this.chosen, year));
  }

  private yearsOf(gains: GainsByYear): TaxYear[] {
    return this.only === undefined
      ? Object.keys(gains).map(Number)
      : this.only in gains
      ? [this.only]
      : [];
  }

  /** The tax and cess on them. */
  of(gains: GainsByYear): Decimal {
    return sumOf(this.yearsOf(gains), year =>
      roundToPaise(this.in(year).levy.times(gains[year]!)),
    );
  }

  ofCoins(coins: readonly CoinSummary[]): Decimal {
    return sumOf(coins, coin => this.of(coin.doubtfulGains));
  }

  /** A float that only orders the list, and is never shown. */
  rankOf(gains: GainsByYear): number {
    let rank = 0;
    for (const year of this.yearsOf(gains)) {
      rank += Number(gains[year]) * this.in(year).weight;
    }
    return rank;
  }

  isSmall({ kind, tradeType, gains }: CoinCheck): boolean {
    return (
      kind === 'missing_buy_history' &&
      tradeType === 'sell' &&
      this.yearsOf(gains).every(year =>
        this.in(year).tax.times(gains[year]!).lt(SMALL_TAX_INR),
      )
    );
  }
}

/** A list can hold thousands, so the exact stake waits until something shows it. */
export interface WeighedCheck extends CoinCheck {}
export class WeighedCheck implements TradeCheck {
  readonly coinId: string;
  readonly symbol: string;
  readonly rank: number;

  constructor(
    check: CoinCheck,
    coin: CoinSummary,
    private readonly stakes: Stakes,
  ) {
    Object.assign(this, check);
    this.coinId = coin.coinId;
    this.symbol = coin.symbol;
    this.rank = stakes.rankOf(check.gains);
  }

  get atStake(): Decimal {
    return this.stakes.of(this.gains);
  }

  get isSmall(): boolean {
    return this.stakes.isSmall(this);
  }
}
