import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Segmented } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { ProblemBanner } from '../../components/ProblemBanner';
import { SampleBanner } from '../../components/SampleBanner';
import { Screen, Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { yearLabel } from '../../core/calendar';
import { coinName } from '../../core/coins';
import { disposalsIn, receiptsIn, writeOffsIn } from '../../core/fifo';
import { salesOf, type Sale } from '../../core/tax';
import { useBooks } from '../../hooks/useBooks';
import { useLedger } from '../../hooks/useStores';
import { useWork } from '../../hooks/useWork';
import { useYearTax } from '../../hooks/useYearTax';
import type { Disposal, Receipt, WriteOff } from '../../models/book';
import type { RootParams } from '../../models/routes';
import { Figures } from './Figures';
import { LotRow, ReceiptRow, SaleRow, WriteOffRow } from './rows';

const LISTS = ['sales', 'receipts', 'writeOffs'] as const;
type ListName = (typeof LISTS)[number];
type Item = Sale | Disposal | Receipt | WriteOff;

// Lots are rows of the list, since one sale can span thousands.
function withLotsOf(sales: readonly Sale[], openId?: string): Item[] {
  const all: readonly Item[] = sales;
  const end = sales.findIndex(sale => sale.trade.id === openId) + 1;
  return all
    .slice(0, end)
    .concat(sales[end - 1]?.disposals ?? [], all.slice(end));
}

export default function CoinTax() {
  const { t } = useTranslation();
  const { coinId, year } = useRoute<RouteProp<RootParams, 'CoinTax'>>().params;
  const { coins, choices } = useYearTax(year);
  const { reading } = choices;
  const coin = coins.find(each => each.coinId === coinId);
  const summary = useLedger(ledger => ledger.coins.get(coinId));
  const [openId, setOpenId] = useState<string>();
  const [picked, setPicked] = useState<ListName>();
  const books = useBooks([coinId]);
  const book = books?.get(coinId);
  const sales = useWork(
    useCallback(
      () => salesOf(book ? disposalsIn(book, year) : []),
      [book, year],
    ),
  );
  const lists = useMemo<Record<ListName, Item[]>>(
    () => ({
      sales: withLotsOf(sales ?? [], openId),
      receipts: book && sales ? receiptsIn(book, year) : [],
      writeOffs: book && sales ? writeOffsIn(book, year) : [],
    }),
    [book, openId, sales, year],
  );
  const filled = LISTS.filter(name => lists[name].length > 0);
  const shown = filled.find(name => name === picked) ?? filled[0] ?? 'sales';

  const renderRow = (row: Item) =>
    'disposals' in row ? (
      <SaleRow
        sale={row}
        reading={reading}
        isOpen={row.trade.id === openId}
        onToggle={() =>
          setOpenId(row.trade.id === openId ? undefined : row.trade.id)
        }
      />
    ) : 'sale' in row ? (
      <LotRow disposal={row} reading={reading} />
    ) : 'incomeInr' in row ? (
      <ReceiptRow {...row} />
    ) : (
      <WriteOffRow {...row} />
    );

  return (
    <Screen
      title={[summary && coinName(summary), yearLabel(year)]
        .filter(Boolean)
        .join(' · ')}>
      <CardList
        data={lists[shown]}
        getItemType={row => ('sale' in row ? 'lot' : shown)}
        renderRow={renderRow}
        ListHeaderComponent={
          coin && (
            <Stack>
              <SampleBanner />
              <Figures coin={coin} reading={reading} />
              <ProblemBanner coinId={coinId} year={year} />
              {filled.length > 1 ? (
                <Segmented
                  label={t('breakdown.show')}
                  options={filled.map(value => ({
                    value,
                    label: t(`breakdown.list.${value}`),
                  }))}
                  value={shown}
                  onChange={setPicked}
                />
              ) : (
                <SectionTitle>{t(`breakdown.list.${shown}`)}</SectionTitle>
              )}
            </Stack>
          )
        }
        ListEmptyComponent={
          books && sales ? (
            <EmptyState
              icon='calendar-blank-outline'
              title={t('breakdown.none', { year: yearLabel(year) })}
              text={t('breakdown.noneHint')}
            />
          ) : (
            <Stack>
              <SkeletonRows />
            </Stack>
          )
        }
      />
    </Screen>
  );
}
