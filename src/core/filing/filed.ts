import type { FiledFigures } from '../../models/filing';
import { ZERO, type Decimal } from '../money';
import type { YearTax } from '../tax';

export const FILED_FIGURES = [
  'taxableInr',
  'taxInr',
  'tdsInr',
  'vdaIncomeInr',
] as const;

/** The figures that summaries give. Schedule VDA's total needs every disposal. */
export const summedFigures = ({ liability, tds }: YearTax) => ({
  taxableInr: (liability?.taxable ?? ZERO).toFixed(),
  taxInr: (liability?.levy ?? ZERO).toFixed(),
  tdsInr: tds.toFixed(),
});

export const figuresToFile = (
  tax: YearTax,
  vdaIncome: Decimal,
): FiledFigures => ({
  ...summedFigures(tax),
  vdaIncomeInr: vdaIncome.toFixed(),
});

/** Of the figures that are known now, those that differ from what was filed. */
export const changedFigures = (
  filed: FiledFigures,
  now: Partial<FiledFigures>,
): (keyof FiledFigures)[] =>
  FILED_FIGURES.filter(name => (now[name] ?? filed[name]) !== filed[name]);
