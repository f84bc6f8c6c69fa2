import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProGate } from '../../components/ProGate';
import { Body, Screen } from '../../components/Screen';
import { yearLabel } from '../../core/calendar';
import type { RootParams } from '../../models/routes';
import { Export } from './Export';
import { WithBooks } from '../../components/WithBooks';

export default function ScheduleVda() {
  const { t } = useTranslation();
  const { year } = useRoute<RouteProp<RootParams, 'ScheduleVda'>>().params;
  return (
    <Screen title={t('reports.vda.title', { year: yearLabel(year) })}>
      <Body>
        <ProGate feature='scheduleVda'>
          <WithBooks>{books => <Export books={books} year={year} />}</WithBooks>
        </ProGate>
      </Body>
    </Screen>
  );
}
