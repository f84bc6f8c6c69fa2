import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { EmptyState, NoTrades } from '../../components/EmptyState';
import { SampleBanner } from '../../components/SampleBanner';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useLedger } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { TradeListRow } from '../../models/entry';
import { BulkActions } from './BulkActions';
import { Filters } from './Filters';
import { Menu } from './Menu';
import { MonthList } from './MonthList';
import { PairDialog, type PairQuestion } from './PairDialog';
import { SearchBar } from './SearchBar';
import { SwipeRow } from './SwipeRow';
import { TickRow } from './TickRow';
import type { OnPair } from './useRowActions';
import { useSelection } from './useSelection';
import { useTradeFilter } from './useTradeFilter';
import { useTradeList } from './useTradeList';

function NoMatch({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon='filter-outline'
      title={t('trades.filter.noMatch')}
      text={t('trades.filter.noMatchHint')}>
      <Button
        kind='secondary'
        label={t('trades.filter.clear')}
        onPress={onClear}
      />
    </EmptyState>
  );
}

function Ledger() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filtering = useTradeFilter();
  const { filter, setFilter } = filtering;
  const { list, readMore } = useTradeList(filter);
  const selection = useSelection(filter);
  const { ticked, toggle, hasAll } = selection;
  const [question, setQuestion] = useState<PairQuestion>();
  const isSearching = filter.search !== undefined;

  const onPair = useCallback<OnPair>(
    (pair, action) => setQuestion({ pair, action }),
    [],
  );
  // One list serves both, so it stays where it is when picking starts.
  const renderRow = useCallback(
    (row: TradeListRow) =>
      ticked ? (
        <TickRow row={row} ticked={ticked} onToggle={toggle} />
      ) : (
        <SwipeRow row={row} onPair={onPair} />
      ),
    [onPair, ticked, toggle],
  );

  const actions = ticked ? (
    <>
      <Button
        kind='link'
        label={t(hasAll ? 'trades.select.none' : 'trades.select.all')}
        onPress={hasAll ? selection.tickNone : selection.tickAll}
      />
      <IconButton
        icon='close'
        label={t('trades.select.stop')}
        onPress={selection.stop}
      />
    </>
  ) : (
    <>
      <Menu filter={filter} onSelect={selection.start} />
      <IconButton
        icon={isSearching ? 'magnify-close' : 'magnify'}
        label={t(`trades.filter.${isSearching ? 'stopSearch' : 'search'}`)}
        onPress={() =>
          setFilter({ ...filter, search: isSearching ? undefined : '' })
        }
      />
      <IconButton
        icon='plus'
        label={t('common.addTrade')}
        onPress={() => navigation.navigate('TradeForm')}
      />
    </>
  );

  return (
    <Screen
      title={
        ticked
          ? t('trades.select.title', counted(ticked.size))
          : t('common.tabs.Trades')
      }
      leave='tab'
      actions={actions}
      footer={
        ticked && (
          <BulkActions
            ids={ticked}
            fromKey={filter.exchangeKey}
            onDone={selection.stop}
          />
        )
      }>
      {filter.search === undefined ? null : (
        <SearchBar
          value={filter.search}
          onChange={search => setFilter({ ...filter, search })}
        />
      )}
      <Filters {...filtering} />
      <SampleBanner className='px-4 pt-4' />
      {list && list.rows.length > 0 ? (
        <MonthList
          // Another filter starts at the top.
          key={JSON.stringify(list.filter)}
          rows={list.rows}
          renderRow={renderRow}
          onNearEnd={readMore}
        />
      ) : (
        <Body>
          {list ? <NoMatch onClear={() => setFilter({})} /> : <SkeletonRows />}
        </Body>
      )}
      {question ? (
        <PairDialog {...question} onClose={() => setQuestion(undefined)} />
      ) : null}
    </Screen>
  );
}

export default function Trades() {
  const { t } = useTranslation();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  const hasTrades = useLedger(ledger => ledger.coins.size > 0);
  return hasTrades ? (
    <Ledger />
  ) : (
    <Screen title={t('common.tabs.Trades')} leave='tab'>
      <Body>{isReady ? <NoTrades /> : <SkeletonRows />}</Body>
    </Screen>
  );
}
