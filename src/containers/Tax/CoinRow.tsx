import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CoinBadge } from '../../components/CoinBadge';
import { Amount } from '../../components/Money';
import { Row } from '../../components/Row';
import { coinName } from '../../core/coins';
import { amountIn, type CoinOrder, type CoinTax } from '../../core/tax';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { counted } from '../../i18n/counted';
import type { TaxYear } from '../../models/summary';
import { Text } from '../../styles';

interface CoinRowProps {
  coin: CoinTax;
  year: TaxYear;
  order: CoinOrder;
}

/** It ends in the figure that the list is sorted by. */
export function CoinRow({ coin, year, order }: CoinRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rupeesOf } = useHideableAmounts();
  const column = order === 'name' || order === 'sales' ? 'tax' : order;
  const amount = amountIn(coin, column);
  const isOnlyLoss = column === 'tax' && amount?.isZero() && coin.losses.gt(0);
  const results = (
    [
      ['gain', coin.gains],
      ['loss', coin.losses],
      ['income', coin.receivedIncome],
      ['writtenOff', coin.writtenOff],
      ['tds', coin.tds],
    ] as const
  )
    .filter(([, figure]) => !figure.isZero())
    .map(([kind, figure]) =>
      t(`tax.coin.${kind}`, { amount: rupeesOf(figure) }),
    );
  const sales = coin.sales > 0 ? [t('tax.sales', counted(coin.sales))] : [];
  return (
    <Row
      leading={<CoinBadge coinId={coin.coinId} symbol={coin.symbol} />}
      title={coinName(coin)}
      subtitle={[...sales, ...results].slice(0, 2).join(' · ')}
      onPress={() =>
        navigation.navigate('CoinTax', { coinId: coin.coinId, year })
      }
      trailing={
        amount && (
          <>
            <Amount amount={amount} />
            <Text size={12} tone='muted'>
              {t(
                isOnlyLoss
                  ? 'tax.coin.notSetOff'
                  : `tax.coin.caption.${column}`,
              )}
            </Text>
          </>
        )
      }
    />
  );
}
