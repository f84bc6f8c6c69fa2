import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { PriceCredit } from '../../components/PriceCredit';
import { Stack } from '../../components/Screen';
import { coinName } from '../../core/coins';
import type { Holding } from '../../core/portfolio';
import { usePortfolio } from '../../hooks/usePortfolio';
import { DustRow, HoldingRow } from './HoldingRow';
import { Summary } from './Summary';

type Entry = Holding | 'dust';

const keyOf = (entry: Entry) =>
  entry === 'dust' ? entry : `coin:${entry.book.coinId}`;

/** The Dashboard of a ledger that has trades. */
export function Overview() {
  const { t } = useTranslation();
  const portfolio = usePortfolio();
  const { holdings, dust, dustValue, prices } = portfolio;
  const [showsDust, setShowsDust] = useState(false);
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async () => {
    setRefreshing(true);
    await prices.refresh();
    setRefreshing(false);
  };

  const entries: Entry[] =
    dust.length === 0
      ? holdings
      : [...holdings, 'dust', ...(showsDust ? dust : [])];

  const renderRow = (entry: Entry) =>
    entry === 'dust' ? (
      <DustRow
        count={dust.length}
        value={dustValue}
        expanded={showsDust}
        onPress={() => setShowsDust(!showsDust)}
      />
    ) : (
      <HoldingRow
        holding={entry}
        name={prices.quoteOf(entry.book.coinId)?.name ?? coinName(entry.book)}
        awaitsPrice={prices.isLoading}
      />
    );

  return (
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
  );
}
