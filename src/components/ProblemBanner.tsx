import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatInr } from '../core/format';
import { useChecks } from '../hooks/useChecks';
import { useSettings } from '../hooks/useStores';
import { counted } from '../i18n/counted';
import type { CheckScope } from '../models/checks';
import { Icon, Text, Touch } from '../styles';

/** Leads to the things to check. Nothing when there are none. */
export function ProblemBanner({ coinId, year }: CheckScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHidden = useSettings(settings => settings.hideAmounts);
  const { open, atStake } = useChecks({ coinId, year });
  if (open.length === 0) {
    return null;
  }
  const count = t('checks.count', counted(open.length));
  const amount = formatInr(atStake, { precision: 'rupees' });
  return (
    <Touch
      onPress={() => navigation.navigate('Problems', { coinId, year })}
      className='flex-row items-center gap-2.5 rounded-xl bg-wash px-3 py-2.5'>
      <Icon name='alert-outline' size={20} tone='wash-ink' />
      <Text font='strong' tone='wash-ink' className='flex-1'>
        {isHidden || atStake.lt(1)
          ? count
          : t('checks.countAndStake', { things: count, amount })}
      </Text>
      <Icon name='chevron-right' size={20} tone='wash-ink' />
    </Touch>
  );
}
