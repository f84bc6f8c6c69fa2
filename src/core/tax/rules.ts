import type { TaxYear } from '../../models/book';
import { decimal, type Decimal } from '../money';

export interface TaxRules {
  from: TaxYear;
  yearTerm: 'financialYear' | 'taxYear';
  act: string;
  taxSection: string;
  tdsSection: string;
  /** The sections of the interest for paying too little in the year, and by each date. */
  shortfallSection: string;
  defermentSection: string;
  tdsStatementForm: string;
  /** Where a buyer reports the TDS that they must deduct. */
  buyersTdsForm: string;
  taxRate: Decimal;
  cessRate: Decimal;
  tdsRate: Decimal;
}

const FLAT_RATES = {
  taxRate: decimal('0.3'),
  cessRate: decimal('0.04'),
  tdsRate: decimal('0.01'),
};

// Newest first.
const RULES: readonly TaxRules[] = [
  {
    from: 2026,
    yearTerm: 'taxYear',
    act: '2025',
    taxSection: '194',
    tdsSection: '393',
    shortfallSection: '424',
    defermentSection: '425',
    tdsStatementForm: '168',
    buyersTdsForm: '141',
    ...FLAT_RATES,
  },
  {
    from: 2022,
    yearTerm: 'financialYear',
    act: '1961',
    taxSection: '115BBH',
    tdsSection: '194S',
    shortfallSection: '234B',
    defermentSection: '234C',
    tdsStatementForm: '26AS',
    buyersTdsForm: '26QE',
    ...FLAT_RATES,
  },
];

/** Null before 1 April 2022, when there was no flat rate. */
export const rulesFor = (year: TaxYear): TaxRules | null =>
  RULES.find(rules => year >= rules.from) ?? null;
