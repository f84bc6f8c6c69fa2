import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { PriceCredit } from '../../components/PriceCredit';
import { Stack } from '../../components/Screen';
import type { Holding } from '../../core/portfolio';
import { usePortfolio, type LivePortfolio } from '../../hooks/usePortfolio';
import type { CoinBook } from '../../models/book';
import {
  DustRow,
  HoldingRow,
  PricesContext,
  type DustRowProps,
} from './HoldingRow';
import { Summary } from './Summary';

type Entry = CoinBook | DustRowProps;

const keyOf = (entry: Entry) =>
  'coinId' in entry ? `coin:${entry.coinId}` : 'dust';

const renderRow = (entry: Entry) =>
  'coinId' in entry ? <HoldingRow book={entry} /> : <DustRow {...entry} />;

const bookOf = (holding: Holding) => holding.book;

const Holdings = memo(function HoldingsOf({
  portfolio,
}: {
  portfolio: LivePortfolio;
}) {
  const { t } = useTranslation();

  const { holdings, dust, dustValue, prices } = portfolio;
  const [showsDust, setShowsDust] = useState(false);
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async () => {
    setRefreshing(true);
    await prices.refresh();
    setRefreshing(false);
  };

  const dustRow = {
    count: dust.length,
    value: dustValue,
    expanded: showsDust,
    onPress: () => setShowsDust(!showsDust),
  };
  const entries: Entry[] = [
    ...holdings.map(bookOf),
    ...(dust.length > 0 ? [dustRow] : []),
    ...(showsDust ? dust.map(bookOf) : []),
  ];

  return (
    <PricesContext value={prices}>
      <CardList
        data={entries}
        keyExtractor={keyOf}
        renderRow={renderRow}
        refreshing={refreshing}
        onRefresh={refresh}
        ListHeaderComponent={<Summary portfolio={portfolio} />}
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
    </PricesContext>
  );
});

/** The Dashboard of a ledger that has trades. */
export function Overview() {
  return <Holdings portfolio={usePortfolio()} />;
}
