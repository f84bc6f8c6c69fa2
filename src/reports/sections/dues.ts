import type { Dues } from '../../core/filing/dues';
import { formatDate } from '../../core/format';
import type { TaxRules } from '../../core/tax';
import { i18n } from '../../i18n';
import { date, money, tableOf, tableOfRows, type Section } from '../document';
import { columns, step, stepIfAny, sum } from './parts';

const { t } = i18n;

function instalmentsSection({
  instalments,
  exemption,
  mayBeFiled,
}: Dues): Section {
  // No interest is shown until the user says whether the year was filed.
  const shown = mayBeFiled ? -1 : undefined;
  return {
    title: t('reports.dues.title'),
    warnings: exemption && [t(`reports.dues.${exemption}`)],
    notes: [t('reports.dues.note'), t('reports.dues.cryptoOnly')],
    table: tableOf(
      columns('by', 'share', 'net', 'due', 'paid', 'interest').slice(0, shown),
      instalments,
      instalment =>
        [
          date(instalment.date),
          `${instalment.percent}%`,
          money(instalment.net),
          money(instalment.due),
          money(instalment.paid),
          money(instalment.interest),
        ].slice(0, shown),
    ),
  };
}

function balanceSection(dues: Dues, rules: TaxRules, now: string): Section {
  const title = t('reports.dues.balanceTitle');
  if (dues.mayBeFiled) {
    return { title, notes: [t('reports.dues.mayBeFiled')] };
  }
  const interest = (section: string) => t('reports.dues.interest', { section });
  return {
    title,
    notes: [
      t(`reports.dues.${dues.filed ? 'filed' : 'unfiled'}`, {
        date: formatDate(dues.filed?.filedOn ?? now),
      }),
    ],
    table: tableOfRows(columns('step', 'amount'), [
      step(t('reports.dues.net'), dues.net),
      ...stepIfAny(interest(rules.defermentSection), dues.interest234C),
      ...stepIfAny(interest(rules.shortfallSection), dues.interest234B),
      step(t('reports.dues.paid'), dues.paid.negated()),
      sum(t('reports.dues.balance'), dues.balance),
      ...stepIfAny(t('reports.dues.paidInExcess'), dues.paidInExcess),
    ]),
  };
}

export const duesSections = (
  dues: Dues,
  rules: TaxRules,
  now: string,
): Section[] => [instalmentsSection(dues), balanceSection(dues, rules, now)];
