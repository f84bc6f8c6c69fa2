import { useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../components/CardList';
import { Segmented } from '../../components/Choice';
import { SkeletonRows } from '../../components/Skeleton';
import { TradeRow } from '../../components/TradeRow';
import {
  exchangeNames,
  hasOpenLots,
  placeLots,
  type PlacedLot,
} from '../../core/fifo';
import { useLedger } from '../../hooks/useStores';
import { useWork } from '../../hooks/useWork';
import type { CoinBook } from '../../models/book';
import type { CoinSummary } from '../../models/summary';
import type { Trade } from '../../models/trade';
import { LotRow } from './LotRow';

type Entry = PlacedLot | Trade;

const isLot = (entry: Entry): entry is PlacedLot => 'lot' in entry;
const keyOf = (entry: Entry) =>
  isLot(entry) ? `${entry.lot.trade.id}:${entry.exchangeKey}` : entry.id;

/** A coin's open lots in selling order, or its trades newest first, below its children. */
export function Records({
  coin,
  book,
  children,
}: PropsWithChildren<{ coin: CoinSummary; book: CoinBook | undefined }>) {
  const { t } = useTranslation();
  const coins = useLedger(ledger => ledger.coins);

  const names = useMemo(() => exchangeNames(coins), [coins]);
  const [wantsLots, setWantsLots] = useState(true);
  const showsLots = wantsLots && hasOpenLots(coin);
  const lots = useWork(
    useCallback(
      function* () {
        return book && (yield* placeLots(book));
      },
      [book],
    ),
  );
  const trades = useMemo(() => book?.trades.slice().reverse() ?? [], [book]);
  const pairedIds = useMemo(
    () =>
      new Set(
        book?.moves.flatMap(({ sent, arrived }) => [sent.id, arrived.id]),
      ),
    [book],
  );
  const entries: Entry[] = showsLots ? lots ?? [] : trades;

  const options = [
    ...(hasOpenLots(coin)
      ? [{ value: true, label: t('dashboard.coin.lots') }]
      : []),
    { value: false, label: t('dashboard.coin.trades') },
  ];

  const renderRow = useCallback(
    (entry: Entry) =>
      isLot(entry) ? (
        <LotRow placed={entry} exchange={names.get(entry.exchangeKey)!} />
      ) : (
        <TradeRow trade={entry} isAlone={!pairedIds.has(entry.id)} />
      ),
    [names, pairedIds],
  );

  return (
    <CardList
      data={entries}
      keyExtractor={keyOf}
      renderRow={renderRow}
      ListEmptyComponent={
        <View className='px-4'>
          <SkeletonRows count={3} />
        </View>
      }
      ListHeaderComponent={
        <>
          {children}
          <View className='px-4 pb-3'>
            <Segmented
              label={t('dashboard.coin.records')}
              options={options}
              value={showsLots}
              onChange={setWantsLots}
            />
          </View>
        </>
      }
    />
  );
}
