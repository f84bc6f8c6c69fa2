import type { Fix, FixEffects, Refusal, YearFigure } from '../../models/fixes';
import type { CoinCheck, CoinSummary, TaxYear } from '../../models/summary';
import { decimal, readAmount, ZERO, type Decimal } from '../money';
import { choicesFor, yearTax } from '../tax';
import type { Gap } from './gap';
import { canBeMarked, type CheckedLedger } from './list';

/** The ledger before a fix, and its draft after. */
export interface Trial {
  before: CheckedLedger;
  after: CheckedLedger;
}

function changedCoins({ before, after }: Trial): string[] {
  const ids = new Set([...before.coins.keys(), ...after.coins.keys()]);
  return Array.from(ids).filter(
    id => before.coins.get(id) !== after.coins.get(id),
  );
}

const checksIn = ({ coins }: CheckedLedger, ids: readonly string[]) =>
  ids.flatMap(id => coins.get(id)?.checks ?? []);

/** Those of these coins' things to check that are new, or larger. */
function raisedIn(trial: Trial, coinIds: readonly string[]): CoinCheck[] {
  const earlier = new Map(
    checksIn(trial.before, changedCoins(trial)).map(check => [
      check.id,
      check.quantity,
    ]),
  );
  return checksIn(trial.after, coinIds).filter(({ id, quantity }) => {
    const was = earlier.get(id);
    return !was || (was !== quantity && decimal(quantity).gt(was));
  });
}

function figuresOf(
  { coins, tables }: CheckedLedger,
  year: TaxYear,
): Record<YearFigure, Decimal> {
  const { liability, receivedIncome } = yearTax(
    coins,
    year,
    choicesFor(tables.yearChoices, year),
  );
  return {
    payable: liability?.payable ?? ZERO,
    excessTds: liability?.excessTds ?? ZERO,
    receivedIncome,
  };
}

/** Oldest first. */
function changedYears(trial: Trial): TaxYear[] {
  const years = new Set<TaxYear>();
  for (const coinId of changedCoins(trial)) {
    const sides = [trial.before, trial.after].map(
      ({ coins }) => coins.get(coinId)?.years,
    );
    for (const year of sides.flatMap(side => Array.from(side?.keys() ?? []))) {
      const [was, is] = sides.map(side =>
        JSON.stringify(side?.get(year)?.totals),
      );
      if (was !== is) {
        years.add(year);
      }
    }
  }
  return Array.from(years).sort((a, b) => a - b);
}

function changedFigures(trial: Trial): FixEffects['figures'] {
  const { before, after } = trial;
  return changedYears(trial).flatMap(year => {
    const was = figuresOf(before, year);
    const is = figuresOf(after, year);
    return (Object.keys(was) as YearFigure[])
      .filter(figure => !was[figure].eq(is[figure]))
      .map(figure => ({
        year,
        figure,
        before: was[figure],
        after: is[figure],
      }));
  });
}

export const raisedBy = (trial: Trial): number =>
  raisedIn(trial, changedCoins(trial)).length;

/** The holdings are those that change or, when none does, that of `coinId`. */
export function effectsOf(trial: Trial, coinId?: string): FixEffects {
  const touched = changedCoins(trial);
  const held = (coin?: CoinSummary) => coin?.quantity ?? ZERO;
  const holdings = touched.map(id => {
    const before = trial.before.coins.get(id);
    const after = trial.after.coins.get(id);
    const { symbol } = (after ?? before)!;
    return { coinId: id, symbol, before: held(before), after: held(after) };
  });
  const changed = holdings.filter(({ before, after }) => !before.eq(after));
  return {
    holdings:
      changed.length > 0
        ? changed
        : holdings.filter(holding => holding.coinId === coinId),
    figures: changedFigures(trial),
    raised: raisedBy(trial),
  };
}

function whyStillOpen(fix: Fix, gap: Gap): Refusal {
  if ('quantity' in fix) {
    const typed = readAmount(fix.quantity);
    return !typed.error && gap.quantity.gt(typed.amount)
      ? 'tooFew'
      : 'usedEarlier';
  }
  return fix.cause === 'free' ? 'usedEarlier' : 'staysOpen';
}

/** Why the fix must not be saved; undefined when it clears its problem. */
export function refusalOf(
  fix: Fix,
  gap: Gap,
  trial: Trial,
): Refusal | undefined {
  const { checkId, book } = gap;
  const touched = changedCoins(trial);
  const remaining = checksIn(trial.after, touched.concat(book.coinId));
  if (remaining.some(({ id }) => id === checkId)) {
    return whyStillOpen(fix, gap);
  }
  // A problem that only passes to another of the coin's trades is not cleared.
  if (raisedIn(trial, [book.coinId]).some(check => !canBeMarked(check))) {
    return fix.cause === 'movedFrom' ? 'notHeldThere' : 'staysOpen';
  }
  const changesTax =
    fix.cause === 'movedThem' && changedFigures(trial).length > 0;
  return changesTax ? 'changesTax' : undefined;
}
