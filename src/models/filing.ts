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
