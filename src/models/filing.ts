import type { TaxYear } from './book';

/** Whether a sale's fee lowers its gain. */
export type FeeReading = 'feesDeducted' | 'feesNotDeducted';

/** Percent of the tax, by total income. */
export type Surcharge = '0' | '10' | '15' | '25' | '37';

export type ReturnForm = 'itr2' | 'itr3' | 'itr3Audit';

export interface YearChoices {
  form: ReturnForm;
  reading: FeeReading;
  surcharge: Surcharge;
  /** Resident, 60 or older, with no business income. */
  isExemptSenior: boolean;
}

/** The choices that the user has made for a year. Its id is the year. */
export interface ChosenYear extends Partial<YearChoices> {
  id: string;
  /** The user has said that this year's return is not filed yet. */
  isUnfiled?: boolean;
}

export interface Payment {
  id: string;
  taxYear: TaxYear;
  /** YYYY-MM-DD, in India. */
  paidOn: string;
  amountInr: string;
  bsrCode?: string;
  serialNumber?: string;
}

/** Sales and their TDS as Form 26AS has them. A reversal can make either negative. */
export interface ReportedSales {
  valueInr: string;
  tdsInr: string;
}

/** One deductor's TDS on crypto. */
export interface Deductor {
  /** P2P buyers are private people, so they are summed as one, with no TAN. */
  name: string;
  tan?: string;
  /** The exchange that the user says it is. */
  exchange?: string;
  /** Four quarters from April, or the year as one when totals were typed. */
  periods: ReportedSales[];
}

/** All that is kept of a year's Form 26AS. Its id is the year. */
export interface TdsStatement {
  id: string;
  deductors: Deductor[];
}

export interface FiledFigures {
  taxableInr: string;
  /** With surcharge and cess. */
  taxInr: string;
  tdsInr: string;
  vdaIncomeInr: string;
}

/** A year's figures when it was marked as filed. Its id is the year. */
export interface FiledReturn extends FiledFigures {
  id: string;
  /** YYYY-MM-DD, in India. */
  filedOn: string;
}
