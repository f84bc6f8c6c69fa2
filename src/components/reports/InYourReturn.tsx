import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { returnSheet, type ReturnSheet } from '../../core/reports/returnSheet';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useReportWork } from '../../hooks/useReportWork';
import { counted } from '../../i18n/counted';
import type { TaxYear } from '../../models/book';
import { Icon, Text, Touch } from '../../styles';
import { RowGroup } from '../Card';
import { LockedRows } from '../Locked';
import { Amount } from '../Money';
import { Line } from '../Row';
import { SkeletonRows } from '../Skeleton';

function IncomeLines({ sheet }: { sheet: ReturnSheet }) {
  const { t } = useTranslation();
  const { schedule, tableF, totals } = sheet;
  return (
    <>
      <Line
        testID='returnVda'
        label={t('reports.card.vda', counted(schedule.rows.length))}>
        <Amount amount={schedule.income} precision='rupees' />
      </Line>
      <Line label={t('reports.sheet.tableF')}>
        <Text tone='muted'>
          {t('reports.card.periods', counted(tableF.length))}
        </Text>
      </Line>
      <Line label={t('reports.card.otherSources')}>
        <Amount amount={totals.receivedIncome} precision='trim' />
      </Line>
    </>
  );
}

/** The first places of the return, and what Pro adds. */
export function LockedSheet({ sheet }: { sheet: ReturnSheet }) {
  const { t } = useTranslation();
  return (
    <LockedRows
      feature='returnSheet'
      rest={t('reports.card.rest')}
      detail={t('reports.card.restDetail')}>
      <View className='px-4 py-2.5'>
        <IncomeLines sheet={sheet} />
      </View>
    </LockedRows>
  );
}

/** The return sheet's totals as a card, which opens the sheet. */
export function InYourReturn({ year }: { year: TaxYear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useIsLocked('returnSheet');
  const sheet = useReportWork(returnSheet, year);
  if (!sheet) {
    return <SkeletonRows count={3} />;
  }
  if (isLocked) {
    return <LockedSheet sheet={sheet} />;
  }
  const { credits, credited, payments, paid } = sheet;
  return (
    <RowGroup>
      <View className='px-4 py-2.5'>
        <IncomeLines sheet={sheet} />
        <Line label={t('reports.card.credits', counted(credits.length))}>
          <Amount amount={credited} precision='trim' />
        </Line>
        <Line label={t('reports.card.payments', counted(payments.length))}>
          <Amount amount={paid} precision='trim' />
        </Line>
      </View>
      <Touch
        onPress={() => navigation.navigate('ReturnSheet', { year })}
        className='flex-row items-center justify-between gap-3 px-4'>
        <Text font='bold' tone='wash-ink' className='shrink'>
          {t('reports.card.open')}
        </Text>
        <Icon name='chevron-right' size={20} tone='wash-ink' />
      </Touch>
    </RowGroup>
  );
}
