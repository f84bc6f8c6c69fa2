import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProGate } from '../../components/ProGate';
import { Body, Screen } from '../../components/Screen';
import { yearLabel } from '../../core/calendar';
import type { RootParams } from '../../models/routes';
import { Export } from './Export';

export default function ScheduleVda() {
  const { t } = useTranslation();
  const { year } = useRoute<RouteProp<RootParams, 'ScheduleVda'>>().params;
  return (
    <Screen title={t('tax.vda.title', { year: yearLabel(year) })}>
      <Body>
        <ProGate feature='scheduleVda'>
          <Export year={year} />
        </ProGate>
      </Body>
    </Screen>
  );
}
