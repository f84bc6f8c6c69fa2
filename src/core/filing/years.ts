import type { ChosenYear, YearChoices } from '../../models/filing';
import type { Summaries, TaxYear } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { startOfYear } from '../calendar';
import { decimal } from '../money';
import { choicesFor, rowOfYear, yearsSince, type YearTax } from '../tax';

const SURCHARGE_ABOVE = decimal('5000000');

/** Crypto income alone calls for a surcharge, and the user has not said that it does not. */
export const shouldAskSurcharge = (
  { year, liability, receivedIncome, choices }: YearTax,
  chosen: readonly ChosenYear[],
): boolean =>
  choices.surcharge === '0' &&
  !rowOfYear(chosen, year)?.surcharge &&
  Boolean(liability?.taxable.plus(receivedIncome).gt(SURCHARGE_ABOVE));

export const withChoices = (
  chosen: readonly ChosenYear[],
  year: TaxYear,
  choices: Omit<ChosenYear, 'id'>,
): ChosenYear => ({ ...rowOfYear(chosen, year), ...choices, id: String(year) });

/** The rows to store. Later years follow a choice, but a filed one keeps what it had. */
export function rowsForChoices(
  { yearChoices, filedReturns }: SmallTables,
  year: TaxYear,
  choices: Partial<YearChoices>,
): ChosenYear[] {
  const names = Object.keys(choices) as (keyof YearChoices)[];
  const kept = filedReturns
    .map(({ id }) => Number(id))
    .filter(filedYear => filedYear > year)
    .map(filedYear => {
      const before = choicesFor(yearChoices, filedYear);
      const entries = names.map(name => [name, before[name]]);
      return withChoices(yearChoices, filedYear, Object.fromEntries(entries));
    });
  return [withChoices(yearChoices, year, choices), ...kept];
}

/** Every year since the first trade, and any other with an entry, newest first. */
export function yearsToShow(
  coins: Summaries,
  { payments, tdsStatements, filedReturns }: SmallTables,
  current: TaxYear,
): TaxYear[] {
  const years = [
    ...yearsSince(coins, startOfYear(current)),
    ...payments.map(({ taxYear }) => taxYear),
    ...[...tdsStatements, ...filedReturns].map(({ id }) => Number(id)),
  ];
  return Array.from(new Set(years)).sort((a, b) => b - a);
}
