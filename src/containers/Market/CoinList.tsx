import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Info } from '../../components/Info';
import { Freshness, usePriceStamp } from '../../components/PriceNote';
import { PriceCredit } from '../../components/PriceCredit';
import { Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import type { Poll } from '../../hooks/usePoll';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MarketQuote } from '../../models/market';
import { Text } from '../../styles';

function NoList({ poll: { fault, refresh } }: { poll: Poll }) {
  const { t } = useTranslation();
  const cause = fault ?? 'failed';
  return (
    <EmptyState
      icon='cloud-off-outline'
      title={t(`market.fault.${cause}.title`)}
      text={t(`market.fault.${cause}.text`)}>
      {cause === 'notConfigured' ? null : (
        <Button kind='secondary' label={t('common.retry')} onPress={refresh} />
      )}
    </EmptyState>
  );
}

interface CoinListProps {
  /** Undefined until there is an answer or a cached one. */
  quotes: readonly MarketQuote[] | undefined;
  fetchedAt: string | undefined;
  poll: Poll;
  caption: ReactNode;
  about: { title: string; text: string[] };
  /** The list goes back to its top when this changes. */
  topFor?: string;
  renderRow: (quote: MarketQuote) => ReactNode;
  /** For an answer with no coin to show. */
  empty?: ReactNode;
  footer?: ReactNode;
}

const coinIdOf = (quote: MarketQuote) => quote.coinId;

/** A market list with its timestamp, its credit and its states without rows. */
export function CoinList({
  quotes,
  fetchedAt,
  poll,
  caption,
  about,
  topFor,
  renderRow,
  empty,
  footer,
}: CoinListProps) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<MarketQuote>>(null);
  useLayoutEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [topFor],
  );
  const { fault, isPending, refresh } = poll;
  const stamp = usePriceStamp({ fetchedAt, fault });
  const showsFault = fault && (quotes || isPending);
  const noRows = quotes ? (
    empty
  ) : isPending ? (
    <SkeletonRows count={8} />
  ) : (
    <NoList poll={poll} />
  );

  return (
    <CardList
      ref={list}
      data={quotes ?? []}
      keyExtractor={coinIdOf}
      renderRow={renderRow}
      {...usePullToRefresh(refresh)}
      keyboardDismissMode='on-drag'
      ListHeaderComponent={
        <View className='px-4'>
          <View className='min-h-11 flex-row items-center gap-x-2'>
            <View className='flex-1 flex-row flex-wrap items-center justify-between gap-x-2'>
              {typeof caption === 'string' ? (
                <Text size={12} font='strong' tone='muted' className='shrink'>
                  {caption}
                </Text>
              ) : (
                caption
              )}
              <Text size={12} tone='muted' className='shrink'>
                {showsFault ? null : stamp}
              </Text>
            </View>
            <Info inline {...about} />
          </View>
          {showsFault ? (
            <View className='pb-3'>
              <Freshness
                fetchedAt={fetchedAt}
                fault={fault}
                refresh={refresh}
              />
            </View>
          ) : null}
        </View>
      }
      ListEmptyComponent={<View className='px-4'>{noRows}</View>}
      ListFooterComponent={
        <Stack>
          {footer}
          {!isPending && quotes?.some(quote => quote.priceInr === null) ? (
            <Footnote>{t('market.row.unpriced')}</Footnote>
          ) : null}
          <PriceCredit />
        </Stack>
      }
    />
  );
}
