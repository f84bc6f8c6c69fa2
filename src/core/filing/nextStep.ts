import { atLeastZero, type Decimal } from '../money';
import { belatedReturnDate } from './dates';
import type { Dues } from './dues';

export type NextStep =
  | { kind: 'filed'; date: string }
  | { kind: 'ask' }
  | { kind: 'exempt'; exemption: NonNullable<Dues['exemption']> }
  | { kind: 'instalment'; date: string; more: Decimal }
  /** It has no date once even a belated return is too late. */
  | { kind: 'return'; date?: string; more: Decimal };

/** The year's next date, and what more to pay by it. */
export function nextStep(dues: Dues, today: string): NextStep {
  const { filed, exemption, year } = dues;
  if (filed) {
    return { kind: 'filed', date: filed.filedOn };
  }
  if (dues.mayBeFiled) {
    return { kind: 'ask' };
  }
  const instalment = dues.instalments.find(({ date }) => date >= today);
  if (!instalment) {
    const dates = [dues.returnDue, belatedReturnDate(year)];
    const date = dates.find(each => each >= today);
    return { kind: 'return', date, more: dues.balance };
  }
  return exemption
    ? { kind: 'exempt', exemption }
    : {
        kind: 'instalment',
        date: instalment.date,
        more: atLeastZero(instalment.due.minus(dues.paid)),
      };
}
