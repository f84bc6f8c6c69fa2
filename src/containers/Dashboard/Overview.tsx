import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Footnote, SectionTitle } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { PriceCredit } from '../../components/PriceCredit';
import { Stack } from '../../components/Screen';
import { Select } from '../../components/Select';
import {
  HOLDING_ORDERS,
  sortHoldings,
  type HoldingOrder,
} from '../../core/portfolio';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { CoinSummary } from '../../models/summary';
import { AllocationCard } from './AllocationCard';
import { DustRow, HoldingRow, type DustRowProps } from './HoldingRow';
import { InsightsEntry } from './InsightsEntry';
import {
  PortfolioContext,
  useLivePortfolio,
  useValuation,
} from './livePortfolio';
import { Move } from './Move';
import { Summary } from './Summary';

type Entry = CoinSummary | DustRowProps;

const keyOf = (entry: Entry) =>
  'coinId' in entry ? `coin:${entry.coinId}` : 'dust';

interface OrderProps {
  order: HoldingOrder;
  onOrder: (order: HoldingOrder) => void;
}

function HoldingsTitle({ order, onOrder }: OrderProps) {
  const { t } = useTranslation();
  const { move } = useLivePortfolio();
  return (
    <View className='flex-row items-center justify-between gap-x-2 px-4'>
      <View className='pb-2'>
        <SectionTitle>{t('dashboard.holdings')}</SectionTitle>
      </View>
      {move ? (
        <Move testID='day-move' {...move} period={t('dashboard.inDay')} />
      ) : null}
      <Select
        plain
        label={t('dashboard.order.label')}
        options={HOLDING_ORDERS.map(value => ({
          value,
          label: t(`dashboard.order.${value}`),
        }))}
        value={order}
        onChange={onOrder}
      />
    </View>
  );
}

interface HoldingsProps extends OrderProps {
  coins: CoinSummary[];
  refreshPrices: () => Promise<unknown>;
}

function HoldingsList({ coins, order, onOrder, refreshPrices }: HoldingsProps) {
  const { t } = useTranslation();
  const [showsDust, setShowsDust] = useState(false);
  const dust = coins.filter(coin => coin.isDust);
  const dustRow = {
    expanded: showsDust,
    onPress: () => setShowsDust(!showsDust),
  };
  const entries: Entry[] = [
    ...coins.filter(coin => !coin.isDust),
    ...(dust.length > 0 ? [dustRow] : []),
    ...(showsDust ? dust : []),
  ];

  return (
    <CardList
      data={entries}
      keyExtractor={keyOf}
      renderRow={entry =>
        'coinId' in entry ? (
          <HoldingRow coin={entry} order={order} />
        ) : (
          <DustRow {...entry} />
        )
      }
      {...usePullToRefresh(refreshPrices)}
      ListHeaderComponent={
        <>
          <Summary />
          {entries.length > 0 ? (
            <HoldingsTitle order={order} onOrder={onOrder} />
          ) : null}
        </>
      }
      ListFooterComponent={
        <Stack>
          {entries.length === 0 ? (
            <Footnote>{t('dashboard.noHoldings')}</Footnote>
          ) : null}
          <AllocationCard />
          <InsightsEntry />
          <PriceCredit />
        </Stack>
      }
    />
  );
}

/** A price tick redraws the list only when it changes the coins' order. */
const Holdings = memo(
  HoldingsList,
  (a, b) =>
    shallow(a.coins, b.coins) &&
    a.order === b.order &&
    a.refreshPrices === b.refreshPrices,
);

/** The Dashboard of a ledger that has trades. */
export function Overview() {
  const portfolio = useValuation();
  const [order, setOrder] = useState<HoldingOrder>('value');
  return (
    <PortfolioContext value={portfolio}>
      <Holdings
        coins={sortHoldings(portfolio.holdings, order).map(
          ({ position }) => position.coin,
        )}
        order={order}
        onOrder={setOrder}
        refreshPrices={portfolio.prices.refresh}
      />
    </PortfolioContext>
  );
}
