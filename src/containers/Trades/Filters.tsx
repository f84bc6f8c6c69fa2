import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChoiceProps } from '../../components/Choice';
import { Select } from '../../components/Select';
import type { useTradeFilter } from './useTradeFilter';

function Filter<Value>({
  all,
  options,
  ...select
}: ChoiceProps<Value | undefined> & { all: string }) {
  return (
    <Select
      {...select}
      options={[{ value: undefined, label: all }, ...options]}
      highlighted={select.value !== undefined}
    />
  );
}

export function Filters({
  filter,
  setFilter,
  coins,
  exchanges,
  years,
}: ReturnType<typeof useTradeFilter>) {
  const { t } = useTranslation();
  return (
    <View className='flex-row flex-wrap gap-x-1.5 bg-surface px-4 pb-2'>
      <Filter
        label={t('common.field.coinId')}
        all={t('trades.filter.allCoins')}
        options={coins}
        value={filter.coinId}
        onChange={coinId => setFilter({ ...filter, coinId })}
      />
      <Filter
        label={t('common.field.exchange')}
        all={t('trades.filter.allExchanges')}
        options={exchanges}
        value={filter.exchangeKey}
        onChange={exchangeKey => setFilter({ ...filter, exchangeKey })}
      />
      <Filter
        label={t('trades.filter.year')}
        all={t('trades.filter.allYears')}
        options={years}
        value={filter.year}
        onChange={year => setFilter({ ...filter, year })}
      />
    </View>
  );
}
