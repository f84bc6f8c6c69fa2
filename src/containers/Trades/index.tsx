import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState, NoTrades } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { filterTrades } from '../../core/trades';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { Trade } from '../../models/trade';
import { Filters } from './Filters';
import { MoreDialog } from './MoreDialog';
import { Selecting } from './Selecting';
import { SwipeRow } from './SwipeRow';
import { useTradeFilter } from './useTradeFilter';
import { useLedgerRead } from '../../hooks/useLedgerRead';
import { FIFO_ORDER } from '../../services/database/rows';
import type { Turn } from '../../stores/ledger';

const everyTrade = ({ database }: Turn) =>
  database.all('trades', { order: FIFO_ORDER });

const renderRow = (trade: Trade) => <SwipeRow trade={trade} />;

export default function Trades() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trades: actions } = useStores();
  const { perform } = useAction();
  const { value: trades } = useLedgerRead(everyTrade);
  const ready = trades !== undefined;
  const filtering = useTradeFilter();
  const { filter, setFilter } = filtering;
  const [selecting, setSelecting] = useState(false);
  const [showsMore, setShowsMore] = useState(false);
  const shown = useMemo(
    () => filterTrades(trades ?? [], filter).reverse(),
    [filter, trades],
  );

  if (!ready || trades.length === 0) {
    return (
      <Screen title={t('common.tabs.Trades')} leave='tab'>
        <Body>{ready ? <NoTrades /> : <SkeletonRows />}</Body>
      </Screen>
    );
  }
  if (selecting) {
    return <Selecting trades={shown} onDone={() => setSelecting(false)} />;
  }
  return (
    <Screen
      title={t('common.tabs.Trades')}
      leave='tab'
      actions={
        <>
          {shown.length > 0 ? (
            <IconButton
              icon='dots-horizontal'
              label={t('trades.more')}
              onPress={() => setShowsMore(true)}
            />
          ) : null}
          <IconButton
            icon='plus'
            label={t('common.addTrade')}
            onPress={() => navigation.navigate('TradeForm')}
          />
        </>
      }>
      <Filters {...filtering} />
      {shown.length > 0 ? (
        <CardList
          // Another filter starts at the top.
          key={Object.values(filter).join()}
          data={shown}
          keyExtractor={trade => trade.id}
          renderRow={renderRow}
          ListHeaderComponent={
            <View className='px-4 py-2'>
              <SectionTitle>
                {t('trades.count', counted(shown.length))}
              </SectionTitle>
            </View>
          }
        />
      ) : (
        <Body>
          <EmptyState
            icon='filter-outline'
            title={t('trades.filter.noMatch')}
            text={t('trades.filter.noMatchHint')}>
            <Button
              kind='secondary'
              label={t('trades.filter.clear')}
              onPress={() => setFilter({})}
            />
          </EmptyState>
        </Body>
      )}
      {showsMore ? (
        <MoreDialog
          onSelect={() => setSelecting(true)}
          onExport={() => perform(() => actions.exportCsv(filter))}
          onClose={() => setShowsMore(false)}
        />
      ) : null}
    </Screen>
  );
}
