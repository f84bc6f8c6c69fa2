import type {
  Check,
  CheckList,
  CheckScope,
  OutsideCheck,
  TradeCheck,
} from '../../models/checks';
import type { CoinCheck, Summaries, TaxYear } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { compareText } from '../collections';
import { sumOf, ZERO, type Decimal } from '../money';
import { placeIn } from '../sort';
import { outsideChecks } from './outside';
import { Stakes, WeighedCheck } from './stake';

export interface CheckedLedger {
  coins: Summaries;
  tables: SmallTables;
}

export const isTradeCheck = (check: Check): check is TradeCheck =>
  'tradeId' in check;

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
export const markIdOf = (check: CoinCheck | OutsideCheck): string =>
  'quantity' in check ? `${check.id}:${check.quantity}` : check.id;

const coinsIn = ({ coins }: CheckedLedger, coinId?: string) =>
  Array.from(coins.values()).filter(coin => !coinId || coin.coinId === coinId);

const byStake = (a: WeighedCheck, b: WeighedCheck) =>
  b.rank - a.rank || compareText(a.executedAt, b.executedAt);

/** What bears on a year, a coin or everything. Every count that is shown comes from here. */
export function thingsToCheck(
  ledger: CheckedLedger,
  { year, coinId }: CheckScope = {},
): CheckList {
  const { tables } = ledger;
  const coins = coinsIn(ledger, coinId);
  const stakes = new Stakes(tables.yearChoices, year);
  const marks = new Set(tables.checkMarks.map(({ id }) => id));
  const isMarked = (check: CoinCheck | OutsideCheck) =>
    marks.size > 0 && canBeMarked(check) && marks.has(markIdOf(check));
  const outside = outsideChecks(ledger, year).filter(
    check =>
      !coinId ||
      ('symbols' in check &&
        coins.some(({ symbol }) => check.symbols.includes(symbol))),
  );

  function those(areMarked: boolean) {
    const fits = (check: CoinCheck | OutsideCheck) =>
      isMarked(check) === areMarked;
    const byCoin = coins.map(coin =>
      coin.checks.filter(
        check => (year === undefined || year in check.gains) && fits(check),
      ),
    );
    const others = outside.filter(fits);
    let list: Check[] | undefined;
    const ordered = (): Check[] => {
      const weighed = coins
        .flatMap((coin, index) =>
          byCoin[index]!.map(check => new WeighedCheck(check, coin, stakes)),
        )
        .sort(byStake);
      // An unknown stake comes before none.
      const staked = placeIn(weighed, ({ rank }) => rank > 0);
      return ([] as Check[]).concat(
        weighed.slice(0, staked),
        others.map(check => ({ ...check, atStake: null })),
        weighed.slice(staked),
      );
    };
    return {
      count: byCoin.reduce((sum, { length }) => sum + length, others.length),
      list: () => (list ??= ordered()),
    };
  }

  const open = those(false);
  const checked = those(true);
  return {
    count: open.count,
    checkedCount: checked.count,
    // What can be marked has no gain in doubt.
    atStake: stakes.ofCoins(coins),
    get open() {
      return open.list();
    },
    get checked() {
      return checked.list();
    },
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
  const coins = coinsIn(ledger, coinId);
  const years = new Set(coins.flatMap(coin => coin.tradedYears));
  return Array.from(years)
    .filter(
      year =>
        coins.some(coin => coin.checks.some(check => year in check.gains)) ||
        (!coinId && thingsOutside(ledger, year).length > 0),
    )
    .sort((a, b) => b - a);
}
