import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { yearLabel } from '../../core/calendar';
import { belatedReturnDate } from '../../core/filing';
import { useDues } from '../../hooks/useDues';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useToday } from '../../hooks/useToday';
import { useYearTax } from '../../hooks/useYearTax';
import { dateText } from '../../i18n/filingText';
import type { TaxYear } from '../../models/summary';

/** The tab opens on the current year, while the return to file is the last one's. */
export function LastReturn({ year }: { year: TaxYear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rupeesOf } = useHideableAmounts();
  const { coins } = useYearTax(year);
  const dues = useDues(year);
  const today = useToday();
  const canStillFile = today <= belatedReturnDate(year);
  if (!dues || dues.filed || coins.length === 0 || !canStillFile) {
    return null;
  }
  const label = yearLabel(year);
  const due = t(
    `tax.lastReturn.${today <= dues.returnDue ? 'due' : 'wasDue'}`,
    {
      year: label,
      date: dateText(dues.returnDue),
    },
  );
  return (
    <Notice
      kind='info'
      icon='calendar-clock'
      text={
        dues.mayBeFiled || dues.balance.isZero()
          ? due
          : `${due} ${t('tax.lastReturn.balance', {
              amount: rupeesOf(dues.balance),
            })}`
      }
      action={{
        label: t('filing.year.title', { year: label }),
        onPress: () => navigation.navigate('FileYear', { year }),
      }}
    />
  );
}
