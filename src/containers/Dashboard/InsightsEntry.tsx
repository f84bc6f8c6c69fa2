import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProTag } from '../../components/ProTag';
import { Icon, Text, Touch } from '../../styles';

export function InsightsEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touch
      aria-label={t('dashboard.insights')}
      onPress={() => navigation.navigate('Insights')}
      className='flex-row items-center gap-2 rounded-xl border border-line bg-surface px-4 py-3'>
      <Icon name='chart-box-outline' size={20} tone='wash-ink' />
      <Text font='bold' className='flex-1'>
        {t('dashboard.insights')}
      </Text>
      <ProTag />
      <Icon name='chevron-right' size={20} tone='muted' />
    </Touch>
  );
}
