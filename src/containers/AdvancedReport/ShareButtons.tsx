import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import type { ReportOptions } from '../../core/reports/advancedReport';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';

export function ShareButtons({ options }: { options: ReportOptions }) {
  const { t } = useTranslation();
  const { reports } = useStores();
  const html = useAction();
  const csv = useAction();
  return (
    <View className='flex-row gap-2'>
      <Button
        kind='secondary'
        className='flex-auto'
        label={t('reports.advanced.shareCsv')}
        busy={csv.busy}
        onPress={() => csv.perform(() => reports.share('csv', options))}
      />
      <Button
        className='flex-auto'
        label={t('reports.advanced.shareHtml')}
        busy={html.busy}
        onPress={() => html.perform(() => reports.share('html', options))}
      />
    </View>
  );
}
