import type { ChosenYear, Payment } from '../../models/filing';
import {
  amount,
  count,
  date,
  flag,
  id,
  oneOf,
  optional,
  text,
  type Table,
} from './columns';

export const yearChoices: Table<ChosenYear> = {
  columns: {
    id,
    form: optional(oneOf({ itr2: true, itr3: true, itr3Audit: true })),
    reading: optional(oneOf({ feesDeducted: true, feesNotDeducted: true })),
    surcharge: optional(
      oneOf({ '0': true, '10': true, '15': true, '25': true, '37': true }),
    ),
    isExemptSenior: optional(flag),
  },
};

export const payments: Table<Payment> = {
  columns: {
    id,
    taxYear: count,
    paidOn: date,
    amountInr: amount,
    bsrCode: optional(text),
    serialNumber: optional(text),
  },
};
