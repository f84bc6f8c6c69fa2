import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Info } from '../../components/Info';
import { UnlockButton } from '../../components/Locked';
import { NoSchedule } from '../../components/reports/NoSchedule';
import { Screen, Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { yearLabel } from '../../core/calendar';
import { returnSheet } from '../../core/reports/returnSheet';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useReportWork } from '../../hooks/useReportWork';
import { useYearTax } from '../../hooks/useYearTax';
import type { RootParams } from '../../models/routes';
import { Export } from './Export';
import { AllRows, FirstRows } from './Rows';

export default function ScheduleVda() {
  const { t } = useTranslation();
  const { year } = useRoute<RouteProp<RootParams, 'ScheduleVda'>>().params;
  const isLocked = useIsLocked('scheduleVda');
  const { rules, sales } = useYearTax(year);
  const sheet = useReportWork(returnSheet, year);
  const label = { year: yearLabel(year) };

  function content() {
    if (!rules) {
      return <NoSchedule year={year} />;
    }
    if (!sheet) {
      return (
        <Stack>
          <SkeletonRows />
        </Stack>
      );
    }
    if (sales === 0) {
      return (
        <EmptyState
          icon='calendar-blank-outline'
          title={t('reports.noSales', label)}
          text={t('reports.vda.noRowsHint')}
        />
      );
    }
    return isLocked ? <FirstRows sheet={sheet} /> : <AllRows sheet={sheet} />;
  }

  const footer = isLocked ? (
    <UnlockButton feature='scheduleVda' />
  ) : (
    <Export year={year} sheet={sheet} />
  );
  return (
    <Screen
      title={t('reports.vda.title', label)}
      actions={
        <Info
          title={t('reports.vda.name')}
          text={t('reports.vda.about', { returnObjects: true })}
        />
      }
      footer={rules && sales > 0 ? footer : undefined}>
      {content()}
    </Screen>
  );
}
