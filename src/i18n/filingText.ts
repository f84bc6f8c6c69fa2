import { yearLabel } from '../core/calendar';
import {
  instantOn,
  isUnmatched,
  type DateError,
  type DeductorErrors,
  type Dues,
  type ExchangeComparison,
  type NextStep,
  type PaymentErrors,
} from '../core/filing';
import {
  MAX_STATEMENT_MB,
  type StatementRefusal,
} from '../core/filing/form26as';
import { formatDate } from '../core/format';
import type { Decimal } from '../core/money';
import type { TaxYear } from '../models/summary';
import { i18n } from '.';

const { t } = i18n;

/** Words an amount, or hides it. */
type RupeesOf = (amount: Decimal) => string;

export const dateText = (date: string): string => formatDate(instantOn(date));

export const dateErrorText = (error: DateError, earliest: string): string =>
  t(`filing.error.${error}`, { earliest: dateText(earliest) });

type EntryError = Exclude<
  PaymentErrors[keyof PaymentErrors] | DeductorErrors[keyof DeductorErrors],
  DateError
>;

export function entryErrorText(error: EntryError, field = '') {
  switch (error) {
    case undefined:
      return undefined;
    case 'belowAPaisa':
    case 'aboveAmountPaid':
    case 'notBsrCode':
    case 'notSerialNumber':
    case 'notTan':
      return t(`filing.error.${error}`, { field });
    default:
      return t(`common.fieldError.${error}`, { field });
  }
}

export function nextStepText(
  step: NextStep,
  dues: Dues,
  rupeesOf: RupeesOf,
): { title: string; detail: string } {
  const paid = t('filing.next.paid', { amount: rupeesOf(dues.paid) });
  const late = t('filing.next.late', { date: dateText(dues.returnDue) });
  switch (step.kind) {
    case 'filed':
      return {
        title: t('filing.next.filed', { date: dateText(step.date) }),
        detail: t('filing.next.stopped'),
      };
    case 'ask':
      return { title: t('filing.filed.question'), detail: late };
    case 'exempt':
      return {
        title: t(`filing.next.${step.exemption}`),
        detail: dues.paid.isZero() ? t('filing.next.withReturn') : paid,
      };
    case 'instalment':
      return {
        title: t(`filing.next.${step.more.isZero() ? 'paidUp' : 'more'}`, {
          amount: rupeesOf(step.more),
          date: dateText(step.date),
        }),
        detail: paid,
      };
    case 'return': {
      const date = dateText(step.date ?? dues.returnDue);
      if (step.more.isZero()) {
        return {
          title: t('filing.next.settled'),
          detail: step.date ? t('filing.next.fileBy', { date }) : late,
        };
      }
      const isOnTime = step.date === dues.returnDue;
      return {
        title: t(`filing.next.${isOnTime ? 'balanceBy' : 'balance'}`, {
          amount: rupeesOf(step.more),
          date,
        }),
        detail: dues.interest.isZero()
          ? paid
          : t('filing.next.withInterest', { amount: rupeesOf(dues.interest) }),
      };
    }
  }
}

export const verdictText = (
  exchange: ExchangeComparison,
  rupeesOf: RupeesOf,
): string =>
  t(
    `form26as.verdict.${
      isUnmatched(exchange) ? 'unmatched' : exchange.verdict
    }`,
    {
      name: exchange.name,
      amount: rupeesOf(exchange.difference.abs()),
    },
  );

export const statementRefusalText = (
  refusal: StatementRefusal,
  year: TaxYear,
): string =>
  t(`form26as.refusal.${refusal.reason}`, {
    megabytes: MAX_STATEMENT_MB,
    year: yearLabel(year),
    named: 'year' in refusal ? yearLabel(refusal.year) : '',
    line: 'line' in refusal ? refusal.line : '',
  });
