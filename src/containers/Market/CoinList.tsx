import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Freshness } from '../../components/PriceNote';
import { PriceCredit } from '../../components/PriceCredit';
import { Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import type { Poll } from '../../hooks/usePoll';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MarketQuote } from '../../models/market';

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
  renderRow: (quote: MarketQuote, index: number) => ReactNode;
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
  renderRow,
  empty,
  footer,
}: CoinListProps) {
  const { t } = useTranslation();
  const noRows = quotes ? (
    empty
  ) : poll.isPending ? (
    <SkeletonRows count={8} />
  ) : (
    <NoList poll={poll} />
  );

  return (
    <CardList
      data={quotes ?? []}
      keyExtractor={coinIdOf}
      renderRow={renderRow}
      {...usePullToRefresh(poll.refresh)}
      keyboardDismissMode='on-drag'
      ListHeaderComponent={
        <View className='gap-2 px-4 py-3'>
          {caption}
          {quotes ? (
            <Freshness
              fetchedAt={fetchedAt}
              fault={poll.fault}
              refresh={poll.refresh}
            />
          ) : null}
        </View>
      }
      ListEmptyComponent={<View className='px-4'>{noRows}</View>}
      ListFooterComponent={
        <Stack>
          {footer}
          {!poll.isPending && quotes?.some(quote => quote.priceInr === null) ? (
            <Footnote>{t('market.row.unpriced')}</Footnote>
          ) : null}
          <PriceCredit />
        </Stack>
      }
    />
  );
}
