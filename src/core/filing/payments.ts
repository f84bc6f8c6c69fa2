import type { Payment } from '../../models/filing';
import { decimal, readAmount, type AmountError } from '../money';
import { firstDateOf, pastDateError, type DateError } from './dates';

export type RupeesError = AmountError | 'belowAPaisa';

/** A sum of money as typed from a challan or a form, which knows no part of a paisa. */
export function readRupees(
  text: string,
): { amount: string; error?: undefined } | { error: RupeesError } {
  const reading = readAmount(text);
  return !reading.error && decimal(reading.amount).decimalPlaces() > 2
    ? { error: 'belowAPaisa' }
    : reading;
}

export type PaymentFields = Omit<Payment, 'id'>;

export interface PaymentErrors {
  amountInr?: RupeesError | 'zero';
  paidOn?: DateError;
  bsrCode?: 'notBsrCode';
  serialNumber?: 'notSerialNumber';
}

const unspaced = (text = '') => text.replace(/\s/g, '') || undefined;

export function validatePayment(
  typed: PaymentFields,
  today: string,
): { fields: PaymentFields; errors?: undefined } | { errors: PaymentErrors } {
  const { taxYear, paidOn } = typed;
  const rupees = readRupees(typed.amountInr);
  const bsrCode = unspaced(typed.bsrCode);
  const serialNumber = unspaced(typed.serialNumber);
  const errors: PaymentErrors = {
    amountInr: rupees.error ?? (rupees.amount === '0' ? 'zero' : undefined),
    paidOn: pastDateError(paidOn, firstDateOf(taxYear), today),
    bsrCode: bsrCode && !/^\d{7}$/.test(bsrCode) ? 'notBsrCode' : undefined,
    serialNumber:
      serialNumber && !/^\d{1,5}$/.test(serialNumber)
        ? 'notSerialNumber'
        : undefined,
  };
  if (rupees.error || Object.values(errors).some(Boolean)) {
    return { errors };
  }
  const amountInr = rupees.amount;
  return { fields: { taxYear, paidOn, amountInr, bsrCode, serialNumber } };
}
