import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { UnlockButton } from '../../components/Locked';
import { Screen, Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { yearLabel } from '../../core/calendar';
import { advancedReport } from '../../core/reports/advancedReport';
import { coinsTradedBy } from '../../core/reports/periods';
import type { ReportLedger } from '../../core/reports/reportLedger';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useReportWork } from '../../hooks/useReportWork';
import { useStores } from '../../hooks/useStores';
import type { RootParams } from '../../models/routes';
import { Export } from './Export';
import { Preview } from './Preview';
import { Report } from './Report';

export default function AdvancedReport() {
  const { t } = useTranslation();
  const { year } = useRoute<RouteProp<RootParams, 'AdvancedReport'>>().params;
  const { clock } = useStores().services;
  const isLocked = useIsLocked('advancedReport');
  const report = useReportWork(
    useCallback(
      (ledger: ReportLedger) => advancedReport(ledger, year, clock.now()),
      [clock, year],
    ),
    year,
    coinsTradedBy,
  );
  const Content = isLocked ? Preview : Report;
  return (
    <Screen
      title={t('reports.advanced.title', { year: yearLabel(year) })}
      footer={
        isLocked ? (
          <UnlockButton feature='advancedReport' />
        ) : (
          <Export year={year} />
        )
      }>
      {report ? (
        <Content report={report} />
      ) : (
        <Stack>
          <SkeletonRows />
        </Stack>
      )}
    </Screen>
  );
}
