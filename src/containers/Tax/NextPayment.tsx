import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changedFigures, nextStep, summedFigures } from '../../core/filing';
import type { YearTax } from '../../core/tax';
import { useDues } from '../../hooks/useDues';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useToday } from '../../hooks/useToday';
import { nextStepText } from '../../i18n/filingText';
import { Icon, Text, Touch } from '../../styles';

/** The year's next date and what more to pay by it, or how its filing stands. */
export function NextPayment({ summary }: { summary: YearTax }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year } = summary;
  const dues = useDues(year);
  const today = useToday();
  const { rupeesOf } = useHideableAmounts();
  const hasFigures = summary.coins.length > 0;
  if (!dues || !(hasFigures || dues.filed || dues.payments.length > 0)) {
    return null;
  }
  const { filed } = dues;
  const hasChanged =
    filed && changedFigures(filed, summedFigures(summary)).length > 0;
  const { title, detail } = hasChanged
    ? {
        title: t('filing.filed.changed'),
        detail: t('filing.filed.changedHint'),
      }
    : nextStepText(nextStep(dues, today), dues, rupeesOf);
  const usualIcon = filed ? 'check-circle-outline' : 'calendar-clock';
  return (
    <Touch
      testID='nextPayment'
      onPress={() => navigation.navigate(filed ? 'FileYear' : 'Dues', { year })}
      className='w-full flex-row items-center gap-3 rounded-xl bg-wash px-3 py-2'>
      <Icon name={hasChanged ? 'alert-outline' : usualIcon} tone='wash-ink' />
      <View className='flex-1'>
        <Text font='bold' tone='wash-ink'>
          {title}
        </Text>
        <Text size={12} tone='wash-ink'>
          {detail}
        </Text>
      </View>
      <Icon name='chevron-right' size={20} tone='wash-ink' />
    </Touch>
  );
}
