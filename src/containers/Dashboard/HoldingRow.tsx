import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinBadge } from '../../components/CoinBadge';
import { Amount, Change } from '../../components/Money';
import { Row } from '../../components/Row';
import type { Decimal } from '../../core/money';
import type { Holding } from '../../core/portfolio';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { counted } from '../../i18n/counted';
import { Icon, Text } from '../../styles';

interface HoldingRowProps {
  holding: Holding;
  name: string;
  awaitsPrice: boolean;
}

export function HoldingRow({
  holding: { book, value, unrealizedPercent },
  name,
  awaitsPrice,
}: HoldingRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quantityOf } = useHideableAmounts();
  return (
    <Row
      leading={<CoinBadge symbol={book.symbol} />}
      title={name}
      subtitle={quantityOf(book.quantity, book.symbol)}
      trailing={
        <>
          <Amount amount={value} />
          {value ? (
            <Change percent={unrealizedPercent} />
          ) : (
            <Text size={12} tone='muted'>
              {t(awaitsPrice ? 'common.loading' : 'dashboard.noPrice')}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('CoinDetail', { coinId: book.coinId })}
    />
  );
}

interface DustRowProps {
  count: number;
  value: Decimal | null;
  expanded: boolean;
  onPress: () => void;
}

export function DustRow({ count, value, expanded, onPress }: DustRowProps) {
  const { t } = useTranslation();

  return (
    <Row
      leading={
        <View className='h-8 w-8 items-center justify-center rounded-full bg-line'>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={20} />
        </View>
      }
      title={t('dashboard.dust', counted(count))}
      subtitle={t(expanded ? 'dashboard.hideDust' : 'dashboard.showDust')}
      trailing={<Amount amount={value} />}
      expanded={expanded}
      onPress={onPress}
    />
  );
}
