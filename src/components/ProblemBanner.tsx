import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatInr } from '../core/format';
import { useChecks } from '../hooks/useChecks';
import { useSettings } from '../hooks/useStores';
import { counted } from '../i18n/counted';
import type { CheckScope } from '../models/checks';
import { Icon, Text, Touch } from '../styles';
import { Button } from './Button';

/** Leads to the things to check. With none open, a year keeps the way back to those marked. */
export function ProblemBanner({ coinId, year }: CheckScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHidden = useSettings(settings => settings.hideAmounts);
  const { count, checkedCount, atStake } = useChecks({ coinId, year });
  const review = () => navigation.navigate('Problems', { coinId, year });
  if (count === 0) {
    return checkedCount > 0 && year !== undefined ? (
      <Button
        kind='link'
        label={t('checks.checked', counted(checkedCount))}
        onPress={review}
      />
    ) : null;
  }
  const things = t('checks.count', counted(count));
  const amount = formatInr(atStake, { precision: 'rupees' });
  return (
    <Touch
      onPress={review}
      className='flex-row items-center gap-2.5 rounded-xl bg-wash px-3 py-2.5'>
      <Icon name='alert-outline' size={20} tone='wash-ink' />
      <Text font='strong' tone='wash-ink' className='flex-1'>
        {isHidden || atStake.lt(1)
          ? things
          : t('checks.countAndStake', { things, amount })}
      </Text>
      <Icon name='chevron-right' size={20} tone='wash-ink' />
    </Touch>
  );
}
