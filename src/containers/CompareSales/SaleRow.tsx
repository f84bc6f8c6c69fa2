import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CoinBadge } from '../../components/CoinBadge';
import { Money } from '../../components/Money';
import { Row } from '../../components/Row';
import { formatInr, formatQuantity } from '../../core/format';
import type { Decimal } from '../../core/money';
import type { ComparedSale } from '../../core/tax/compareSales';
import { Text } from '../../styles';

const rupees = (amount: Decimal) => formatInr(amount, { precision: 'rupees' });

export function SaleRow({ sale }: { sale: ComparedSale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { coinId, symbol, quantity, price, gain } = sale;
  const held = `${formatQuantity(sale.held)} ${symbol}`;
  return (
    <Row
      leading={<CoinBadge coinId={coinId} symbol={symbol} />}
      title={t(`simulator.compare.${quantity.eq(sale.held) ? 'all' : 'part'}`, {
        quantity: formatQuantity(quantity),
        held,
      })}
      subtitle={
        sale.reaches
          ? t(`simulator.compare.${gain.isNegative() ? 'loss' : 'gain'}`, {
              tds: rupees(sale.tds),
              amount: rupees(gain),
            })
          : t('simulator.compare.short', { amount: rupees(sale.leftAfterTax) })
      }
      trailing={
        <>
          <Money amount={sale.levy} precision='rupees' />
          <Text size={12} tone='muted'>
            {t('simulator.compare.levy')}
          </Text>
        </>
      }
      onPress={() =>
        navigation.navigate('Simulator', {
          coinId,
          quantity: quantity.toFixed(),
          priceInr: price.toFixed(),
        })
      }
    />
  );
}
