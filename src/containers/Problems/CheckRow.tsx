import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinBadge } from '../../components/CoinBadge';
import { Money } from '../../components/Money';
import { Row } from '../../components/Row';
import { isTradeCheck } from '../../core/checks';
import { formatQuantity } from '../../core/format';
import { decimal } from '../../core/money';
import { checkText } from '../../i18n/checksText';
import type { Check } from '../../models/checks';
import { Icon, Text, type IconName } from '../../styles';
import { leadText } from './leadText';
import { useLead } from './useLead';

export function RowIcon({ name }: { name: IconName }) {
  return (
    <View className='w-8 items-center'>
      <Icon name={name} />
    </View>
  );
}

interface CheckRowProps {
  check: Check;
  /** Asks its likeliest cause in its second line. */
  withLead?: boolean;
  onPress?: () => void;
}

export function CheckRow({ check, withLead = false, onPress }: CheckRowProps) {
  const { t } = useTranslation();
  const { lead } = useLead(check, withLead ? 'inPassing' : 'never');
  const { title, detail } = checkText(check);
  const chevron = onPress && <Icon name='chevron-right' size={20} />;
  if (!isTradeCheck(check)) {
    return (
      <Row
        leading={<RowIcon name='file-alert-outline' />}
        title={title}
        subtitle={detail}
        trailing={chevron}
        onPress={onPress}
      />
    );
  }
  const { coinId, symbol, quantity, atStake } = check;
  const coins = `${formatQuantity(decimal(quantity))} ${symbol}`;
  return (
    <Row
      leading={<CoinBadge coinId={coinId} symbol={symbol} />}
      title={title}
      subtitle={lead ? `${coins} · ${leadText(lead).brief}` : detail}
      trailing={
        atStake.isZero() ? (
          chevron
        ) : (
          <>
            <Money
              amount={atStake}
              precision={atStake.lt(1) ? 'paise' : 'rupees'}
            />
            <Text size={12} tone='muted'>
              {t('checks.atStake')}
            </Text>
          </>
        )
      }
      onPress={onPress}
    />
  );
}
