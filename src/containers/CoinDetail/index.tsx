import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { AmountsToggle } from '../../components/AmountsToggle';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { LinkCoin } from '../../components/LinkCoin';
import { ProblemBanner } from '../../components/ProblemBanner';
import { SampleBanner } from '../../components/SampleBanner';
import { Body, Screen, Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { WatchStar } from '../../components/WatchStar';
import { coinName, isUnlisted } from '../../core/coins';
import { hasOpenLots } from '../../core/fifo';
import { averageCost } from '../../core/portfolio';
import { useBooks } from '../../hooks/useBooks';
import { usePrices } from '../../hooks/usePrices';
import { useLedger } from '../../hooks/useStores';
import type { RootParams } from '../../models/routes';
import type { Trade } from '../../models/trade';
import { HoldingCard } from './HoldingCard';
import { MarketSummary } from './MarketSummary';
import { OwnPrice } from './OwnPrice';
import { Records } from './Records';

const NO_TRADES: Trade[] = [];

export default function CoinDetail({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootParams, 'CoinDetail'>) {
  const { coinId } = params;
  const { t } = useTranslation();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  const coin = useLedger(ledger => ledger.coins.get(coinId));
  const book = useBooks([coinId])?.get(coinId);
  const { priceOf, quoteOf, ownPriceOf, isLoading } = usePrices([coinId]);
  const quote = quoteOf(coinId);
  const symbol = coin?.symbol ?? quote?.symbol ?? params.symbol ?? coinId;
  const name = quote?.name ?? params.name ?? coinName({ coinId, symbol });
  const isListed = !isUnlisted(coinId);

  const market = isListed ? (
    <MarketSummary
      coinId={coinId}
      quote={quote}
      position={{
        trades: book?.trades ?? NO_TRADES,
        averageCost: coin ? averageCost(coin) : null,
      }}
    />
  ) : null;

  return (
    <Screen
      title={name}
      actions={
        <>
          {isListed ? <WatchStar coin={{ coinId, symbol, name }} /> : null}
          {coin ? <AmountsToggle /> : null}
        </>
      }
      footer={
        <Button
          label={t('dashboard.coin.simulate')}
          onPress={() => navigation.navigate('Simulator', { coinId })}
        />
      }>
      {coin ? (
        <Records coin={coin} book={book}>
          {market}
          <Stack>
            <SampleBanner />
            <LinkCoin
              coinId={coinId}
              onLinked={listedId => navigation.setParams({ coinId: listedId })}
            />
            {hasOpenLots(coin) && !quote?.priceInr && !isLoading ? (
              <OwnPrice coin={coin} own={ownPriceOf(coinId)} />
            ) : null}
            <ProblemBanner coinId={coinId} />
            <HoldingCard coin={coin} price={priceOf(coinId)} />
          </Stack>
        </Records>
      ) : (
        <Body hero={market}>
          {isReady ? (
            <Footnote>{t('dashboard.coin.notHeld')}</Footnote>
          ) : (
            <SkeletonRows count={2} />
          )}
        </Body>
      )}
    </Screen>
  );
}
