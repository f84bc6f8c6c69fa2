import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip, Chips } from '../../components/Choice';
import { Info } from '../../components/Info';
import { Screen } from '../../components/Screen';
import { yearLabel } from '../../core/calendar';
import { yearsToCheck } from '../../core/checks';
import { useLedger } from '../../hooks/useStores';
import type { RootParams } from '../../models/routes';
import { List } from './List';

export default function Problems() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<RootParams, 'Problems'>>();
  const { year, coinId } =
    useRoute<RouteProp<RootParams, 'Problems'>>().params ?? {};
  const coins = useLedger(ledger => ledger.coins);
  const tables = useLedger(ledger => ledger.tables);
  // A year keeps its chip when it is cleared, so that none moves under a finger.
  const [seen] = useState(() => new Set(year === undefined ? [] : [year]));
  const years = useMemo(() => {
    yearsToCheck({ coins, tables }, coinId).forEach(each => seen.add(each));
    return Array.from(seen).sort((a, b) => b - a);
  }, [coinId, coins, seen, tables]);
  const coin = coinId ? coins.get(coinId) : undefined;

  return (
    <Screen
      title={t('checks.title')}
      actions={
        <Info
          title={t('checks.title')}
          text={t('checks.about', { returnObjects: true })}
        />
      }>
      <View className='bg-surface pb-2'>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View className='flex-row gap-2 px-4'>
            {coinId ? (
              <Chip
                selected
                icon='close'
                label={coin?.symbol ?? t('checks.everyCoin')}
                spokenLabel={t('checks.everyCoin')}
                onPress={() => navigation.setParams({ coinId: undefined })}
              />
            ) : null}
            <Chips
              label={t('checks.year')}
              options={[
                ...years.map(value => ({ value, label: yearLabel(value) })),
                { value: undefined, label: t('checks.allYears') },
              ]}
              value={year}
              onChange={picked => navigation.setParams({ year: picked })}
            />
          </View>
        </ScrollView>
      </View>
      <List key={`${year}${coinId}`} year={year} coinId={coinId} />
    </Screen>
  );
}
