import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinBadge } from '../../components/CoinBadge';
import { CoinTaxFigures } from '../../components/CoinTaxFigures';
import { Amount } from '../../components/Money';
import { Row } from '../../components/Row';
import { coinName } from '../../core/coins';
import type { CoinTax } from '../../core/tax';
import { counted } from '../../i18n/counted';
import type { TaxYear } from '../../models/book';
import { Text, Touch } from '../../styles';

export function CoinRow({ coin, year }: { coin: CoinTax; year: TaxYear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touch
      onPress={() =>
        navigation.navigate('CoinTax', { coinId: coin.coinId, year })
      }>
      <Row
        brief
        leading={<CoinBadge coinId={coin.coinId} symbol={coin.symbol} />}
        title={coinName(coin)}
        subtitle={t('tax.sales', counted(coin.sales))}
        trailing={
          coin.tax && (
            <>
              <Amount amount={coin.tax} />
              <Text size={12} tone='muted'>
                {t('tax.taxCaption')}
              </Text>
            </>
          )
        }
      />
      <View className='px-4 pb-3'>
        <CoinTaxFigures coin={coin} />
      </View>
    </Touch>
  );
}
