import { useMemo, useState } from 'react';
import { coinName } from '../../core/coins';
import { compareText } from '../../core/collections';
import { yearLabel } from '../../core/calendar';
import { exchangeNames } from '../../core/fifo';
import { tradedYears, type TradeFilter } from '../../core/trades';
import type { Option } from '../../components/Choice';
import { useLedger } from '../../hooks/useStores';

const byLabel = (a: Option<string>, b: Option<string>) =>
  compareText(a.label.toLowerCase(), b.label.toLowerCase());

const ifOffered = <Value>(options: Option<Value>[], value?: Value) =>
  options.find(option => option.value === value)?.value;

/** The filter and its choices. A choice whose last trade is gone is dropped for good. */
export function useTradeFilter() {
  const books = useLedger(ledger => ledger.coins);
  const [filter, setFilter] = useState<TradeFilter>({});

  const coins = useMemo(
    () =>
      Array.from(books.values(), book => ({
        value: book.coinId,
        label: coinName(book),
      })).sort(byLabel),
    [books],
  );
  const exchanges = useMemo(() => {
    const all = Array.from(books.values());
    return Array.from(exchangeNames(books), ([value, label]) => ({
      value,
      label,
    }))
      .filter(({ value }) => all.some(book => book.firstTrades.has(value)))
      .sort(byLabel);
  }, [books]);
  const years = useMemo(
    () => tradedYears(books).map(value => ({ value, label: yearLabel(value) })),
    [books],
  );

  const offered = {
    coinId: ifOffered(coins, filter.coinId),
    exchangeKey: ifOffered(exchanges, filter.exchangeKey),
    year: ifOffered(years, filter.year),
  };
  if (
    offered.coinId !== filter.coinId ||
    offered.exchangeKey !== filter.exchangeKey ||
    offered.year !== filter.year
  ) {
    setFilter({ ...filter, ...offered });
  }
  return { filter, setFilter, coins, exchanges, years };
}
