import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProGate } from '../../components/ProGate';
import { Screen } from '../../components/Screen';
import { yearLabel } from '../../core/calendar';
import type { ReportOptions } from '../../core/reports/advancedReport';
import { useIsPro } from '../../hooks/useStores';
import type { RootParams } from '../../models/routes';
import { Report } from './Report';
import { ShareButtons } from './ShareButtons';
import { WithBooks } from '../../components/WithBooks';

export default function AdvancedReport() {
  const { t } = useTranslation();
  const { year } = useRoute<RouteProp<RootParams, 'AdvancedReport'>>().params;
  const isPro = useIsPro();
  const [options, setOptions] = useState<ReportOptions>({
    year,
    surcharge: '0',
    reading: 'feesDeducted',
  });
  return (
    <Screen
      title={t('reports.advanced.title', { year: yearLabel(year) })}
      footer={isPro ? <ShareButtons options={options} /> : undefined}>
      <ProGate feature='advancedReport'>
        <WithBooks>
          {books => (
            <Report books={books} options={options} onChange={setOptions} />
          )}
        </WithBooks>
      </ProGate>
    </Screen>
  );
}
