import type {
  ChosenYear,
  Deductor,
  FiledReturn,
  Payment,
  ReportedSales,
  TdsStatement,
} from '../../models/filing';
import {
  amount,
  count,
  date,
  flag,
  listOf,
  oneOf,
  optional,
  record,
  text,
  id,
  type Column,
  type Table,
} from './columns';

const year: Column<string> = {
  storage: 'text',
  read: stored =>
    typeof stored === 'string' && /^2\d{3}$/.test(stored) ? stored : null,
};

const signedAmount: Column<string> = {
  storage: 'text',
  read(stored) {
    const size = text.read(stored)?.replace(/^-/, '');
    return amount.read(size) === size ? (stored as string) : null;
  },
};

export const yearChoices: Table<ChosenYear> = {
  columns: {
    id: year,
    form: optional(oneOf({ itr2: true, itr3: true, itr3Audit: true })),
    reading: optional(oneOf({ feesDeducted: true, feesNotDeducted: true })),
    surcharge: optional(
      oneOf({ '0': true, '10': true, '15': true, '25': true, '37': true }),
    ),
    isExemptSenior: optional(flag),
    isUnfiled: optional(flag),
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

const deductor = record<Deductor>({
  name: text,
  tan: optional(text),
  exchange: optional(text),
  periods: listOf(
    record<ReportedSales>({ valueInr: signedAmount, tdsInr: signedAmount }),
  ),
});

export const tdsStatements: Table<TdsStatement> = {
  columns: { id: year, deductors: listOf(deductor) },
};

export const filedReturns: Table<FiledReturn> = {
  columns: {
    id: year,
    filedOn: date,
    taxableInr: amount,
    taxInr: amount,
    tdsInr: amount,
    vdaIncomeInr: amount,
  },
};
