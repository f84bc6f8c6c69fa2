import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ChoiceProps } from '../../components/Choice';
import { Select } from '../../components/Select';
import { TRADE_GROUPS } from '../../core/trades';
import type { useTradeFilter } from './useTradeFilter';

function Filter<Value>({
  all,
  options,
  placeholder,
  ...select
}: ChoiceProps<Value | undefined> & { all: string; placeholder?: string }) {
  return (
    <Select
      {...select}
      placeholder={placeholder ?? select.label}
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
    <View className='bg-surface'>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps='handled'
        showsHorizontalScrollIndicator={false}>
        <View className='flex-row gap-x-1.5 px-4 pb-2'>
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
            placeholder={t('trades.filter.yearChip')}
            all={t('trades.filter.allYears')}
            options={years}
            value={filter.year}
            onChange={year => setFilter({ ...filter, year })}
          />
          <Filter
            label={t('common.field.type')}
            all={t('trades.filter.allTypes')}
            options={TRADE_GROUPS.map(value => ({
              value,
              label: t(`trades.filter.group.${value}`),
            }))}
            value={filter.group}
            onChange={group => setFilter({ ...filter, group })}
          />
        </View>
      </ScrollView>
    </View>
  );
}
