import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { AmountsToggle } from '../../components/AmountsToggle';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { LinkCoin } from '../../components/LinkCoin';
import { ProblemBanner } from '../../components/ProblemBanner';
import { Body, Screen, Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { coinName, isUnlisted } from '../../core/coins';
import { averageCost, valueHolding } from '../../core/portfolio';
import { usePrices } from '../../hooks/usePrices';
import { useBooks } from '../../hooks/useBooks';
import type { RootParams } from '../../models/routes';
import { HoldingCard } from './HoldingCard';
import { MarketSummary } from './MarketSummary';
import { Records } from './Records';

export default function CoinDetail({
  navigation,
  route,
}: NativeStackScreenProps<RootParams, 'CoinDetail'>) {
  const { coinId, symbol = coinId, name } = route.params;
  const { t } = useTranslation();
  const books = useBooks([coinId]);
  const isReady = books !== undefined;
  const book = books?.get(coinId);
  const { priceOf, quoteOf } = usePrices([coinId]);
  const quote = quoteOf(coinId);
  const price = priceOf(coinId);
  const market = isUnlisted(coinId) ? null : (
    <MarketSummary
      coinId={coinId}
      price={price}
      quote={quote}
      position={{
        trades: book?.trades ?? [],
        averageCost: book ? averageCost(book) : null,
      }}
    />
  );

  return (
    <Screen
      title={quote?.name ?? name ?? coinName(book ?? { coinId, symbol })}
      actions={book ? <AmountsToggle /> : null}
      footer={
        <Button
          label={t('dashboard.coin.simulate')}
          onPress={() => navigation.navigate('Simulator', { coinId })}
        />
      }>
      {book ? (
        <Records book={book}>
          {market}
          <Stack>
            <LinkCoin
              coinId={coinId}
              onLinked={listedId => navigation.setParams({ coinId: listedId })}
            />
            <ProblemBanner coinId={coinId} />
            <HoldingCard holding={valueHolding(book, price)} />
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
