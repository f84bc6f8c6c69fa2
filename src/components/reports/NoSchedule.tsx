import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { yearLabel } from '../../core/calendar';
import type { TaxYear } from '../../models/book';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** For a year before the flat rate, which has only its report. */
export function NoSchedule({ year }: { year: TaxYear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon='calendar-blank-outline'
      title={t('reports.vda.none', { year: yearLabel(year) })}
      text={t('reports.beforeFlatRate')}>
      <Button
        label={t('reports.advanced.name')}
        onPress={() => navigation.navigate('AdvancedReport', { year })}
      />
    </EmptyState>
  );
}
