import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listOfNames } from '../i18n/listOfNames';
import { Notice } from './Notice';

/** Warns that a figure rests on these coins' lots of unknown cost. Nothing with none. */
export function UnknownCostNotice({
  coins,
}: {
  coins: readonly { coinId: string; symbol: string }[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coinId = coins.length === 1 ? coins[0]!.coinId : undefined;
  return coins.length === 0 ? null : (
    <Notice
      title={t('simulator.unknownCost.title')}
      text={t('simulator.unknownCost.text', {
        coins: listOfNames(
          t,
          coins.map(coin => coin.symbol),
        ),
      })}
      action={{
        label: t('simulator.unknownCost.review'),
        onPress: () => navigation.navigate('Problems', { coinId }),
      }}
    />
  );
}
