import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { Footnote } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { PriceCredit } from '../../components/PriceCredit';
import { Stack } from '../../components/Screen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { CoinSummary } from '../../models/summary';
import { DustRow, HoldingRow, type DustRowProps } from './HoldingRow';
import { PortfolioContext, useValuation } from './livePortfolio';
import { Summary } from './Summary';

type Entry = CoinSummary | DustRowProps;

const keyOf = (entry: Entry) =>
  'coinId' in entry ? `coin:${entry.coinId}` : 'dust';

const renderRow = (entry: Entry) =>
  'coinId' in entry ? <HoldingRow book={entry} /> : <DustRow {...entry} />;

interface HoldingsProps {
  /** The most valuable first. */
  books: CoinSummary[];
  refreshPrices: () => Promise<unknown>;
}

function HoldingsList({ books, refreshPrices }: HoldingsProps) {
  const { t } = useTranslation();
  const [showsDust, setShowsDust] = useState(false);
  const dust = books.filter(book => book.isDust);
  const dustRow = {
    expanded: showsDust,
    onPress: () => setShowsDust(!showsDust),
  };
  const entries: Entry[] = [
    ...books.filter(book => !book.isDust),
    ...(dust.length > 0 ? [dustRow] : []),
    ...(showsDust ? dust : []),
  ];

  return (
    <CardList
      data={entries}
      keyExtractor={keyOf}
      renderRow={renderRow}
      {...usePullToRefresh(refreshPrices)}
      ListHeaderComponent={Summary}
      ListFooterComponent={
        <Stack>
          {entries.length === 0 ? (
            <Footnote>{t('dashboard.noHoldings')}</Footnote>
          ) : (
            <PriceCredit />
          )}
        </Stack>
      }
    />
  );
}

/** A price tick redraws the list only when it changes the coins' order. */
const Holdings = memo(
  HoldingsList,
  (a, b) => shallow(a.books, b.books) && a.refreshPrices === b.refreshPrices,
);

/** The Dashboard of a ledger that has trades. */
export function Overview() {
  const portfolio = useValuation();
  const { holdings, dust, prices } = portfolio;
  return (
    <PortfolioContext value={portfolio}>
      <Holdings
        books={holdings.concat(dust).map(holding => holding.book)}
        refreshPrices={prices.refresh}
      />
    </PortfolioContext>
  );
}
