import type {
  Check,
  CheckList,
  CheckScope,
  OutsideCheck,
  TradeCheck,
} from '../../models/checks';
import type { CoinSummary, Summaries, TaxYear } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { compareText } from '../collections';
import { sumOf, ZERO, type Decimal } from '../money';
import { outsideChecks } from './outside';
import { stakesUnder } from './stake';

export interface CheckedLedger {
  coins: Summaries;
  tables: SmallTables;
}

export const isTradeCheck = (check: Check): check is TradeCheck =>
  check.atStake !== null;

export const isSmall = (check: Check): check is TradeCheck =>
  isTradeCheck(check) && check.isSmall;

export const stakeOf = (checks: readonly Check[]): Decimal =>
  sumOf(checks, check => check.atStake ?? ZERO);

/** Coins of unknown cost need a fix; anything else can be marked as checked. */
export const canBeMarked = ({ kind }: Pick<Check, 'kind'>): boolean =>
  kind !== 'missing_buy_history' &&
  kind !== 'unmatched_transfer_in' &&
  kind !== 'receipt_without_price';

/** A mark covers the quantity that was seen, so more of the same asks again. */
export const markIdOf = (check: Check): string =>
  isTradeCheck(check) ? `${check.id}:${check.quantity}` : check.id;

const byStake = (a: TradeCheck, b: TradeCheck) =>
  b.atStake.comparedTo(a.atStake) ||
  compareText(a.executedAt, b.executedAt) ||
  compareText(a.id, b.id);

/** What bears on a year, a coin or everything. Every count that is shown comes from here. */
export function thingsToCheck(
  ledger: CheckedLedger,
  { year, coinId }: CheckScope = {},
): CheckList {
  const { coins, tables } = ledger;
  const inScope = Array.from(coins.values()).filter(
    coin => !coinId || coin.coinId === coinId,
  );
  const weigh = stakesUnder(tables.yearChoices, year);
  const checksOf = (coin: CoinSummary): TradeCheck[] =>
    coin.checks
      .filter(check => year === undefined || year in check.gains)
      .map(check => ({
        ...check,
        ...weigh(check),
        coinId: coin.coinId,
        symbol: coin.symbol,
      }));
  const ofTrades = inScope.flatMap(checksOf).sort(byStake);
  const outside = outsideChecks(ledger, year)
    .filter(
      check =>
        !coinId ||
        ('symbols' in check &&
          inScope.some(({ symbol }) => check.symbols.includes(symbol))),
    )
    .map(check => ({ ...check, atStake: null }));

  // An unknown stake comes before none.
  const all: Check[] = [
    ...ofTrades.filter(({ atStake }) => !atStake.isZero()),
    ...outside,
    ...ofTrades.filter(({ atStake }) => atStake.isZero()),
  ];
  const marks = new Set(tables.checkMarks.map(({ id }) => id));
  const isMarked = (check: Check) =>
    canBeMarked(check) && marks.has(markIdOf(check));
  const open = all.filter(check => !isMarked(check));
  return {
    open,
    checked: all.filter(isMarked),
    atStake: stakeOf(open),
  };
}

/** The open things to check that come from imports and Form 26AS. */
export function thingsOutside(
  ledger: CheckedLedger,
  year?: TaxYear,
): OutsideCheck[] {
  const marks = new Set(ledger.tables.checkMarks.map(({ id }) => id));
  return outsideChecks(ledger, year).filter(({ id }) => !marks.has(id));
}

/** The years that something bears on, newest first. */
export function yearsToCheck(
  ledger: CheckedLedger,
  coinId?: string,
): TaxYear[] {
  const coins = Array.from(ledger.coins.values()).filter(
    coin => !coinId || coin.coinId === coinId,
  );
  const years = new Set(coins.flatMap(coin => coin.tradedYears));
  return Array.from(years)
    .filter(
      year =>
        coins.some(coin => coin.checks.some(check => year in check.gains)) ||
        (!coinId && thingsOutside(ledger, year).length > 0),
    )
    .sort((a, b) => b - a);
}
