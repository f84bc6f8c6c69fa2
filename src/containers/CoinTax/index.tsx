import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { CoinTaxFigures } from '../../components/CoinTaxFigures';
import { EmptyState } from '../../components/EmptyState';
import { Amount } from '../../components/Money';
import { ProblemBanner } from '../../components/ProblemBanner';
import { Divider, Line } from '../../components/Row';
import { Screen, Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { yearLabel } from '../../core/calendar';
import { coinName } from '../../core/coins';
import { salesOf, type Sale } from '../../core/tax';
import { useWork } from '../../hooks/useWork';
import { useYearTax } from '../../hooks/useYearTax';
import type { Disposal } from '../../models/book';
import type { RootParams } from '../../models/routes';
import { LotRow, SaleRow } from './rows';
import { useBooks } from '../../hooks/useBooks';
import { disposalsIn } from '../../core/fifo';

export default function CoinTax() {
  const { t } = useTranslation();
  const { coinId, year } = useRoute<RouteProp<RootParams, 'CoinTax'>>().params;
  const coin = useYearTax(year).coins.find(each => each.coinId === coinId);
  const [openId, setOpenId] = useState<string>();
  const book = useBooks([coinId])?.get(coinId);
  const sales = useWork(
    useCallback(
      () => salesOf(book ? disposalsIn(book, year) : []),
      [book, year],
    ),
  );
  // Lots are rows of the list, since one sale can span thousands.
  const rows = useMemo(() => {
    const all: (Sale | Disposal)[] = sales ?? [];
    const open = sales?.find(sale => sale.trade.id === openId);
    const end = open ? all.indexOf(open) + 1 : 0;
    return all.slice(0, end).concat(open?.disposals ?? [], all.slice(end));
  }, [sales, openId]);

  return (
    <Screen
      title={[coin && coinName(coin), yearLabel(year)]
        .filter(Boolean)
        .join(' · ')}>
      <CardList
        data={rows}
        getItemType={row => ('trade' in row ? 'sale' : 'lot')}
        renderRow={row =>
          'trade' in row ? (
            <SaleRow
              sale={row}
              isOpen={row.trade.id === openId}
              onToggle={() =>
                setOpenId(row.trade.id === openId ? undefined : row.trade.id)
              }
            />
          ) : (
            <LotRow disposal={row} />
          )
        }
        ListHeaderComponent={
          coin && (
            <Stack>
              <Card>
                <CoinTaxFigures coin={coin} />
                {coin.tax ? (
                  <>
                    <Divider />
                    <Line strong label={t('tax.total.tax')}>
                      <Amount amount={coin.tax} />
                    </Line>
                  </>
                ) : null}
              </Card>
              <ProblemBanner coinId={coinId} year={year} />
              <SectionTitle>{t('tax.column.sales')}</SectionTitle>
            </Stack>
          )
        }
        ListEmptyComponent={
          sales ? (
            <EmptyState
              icon='calendar-blank-outline'
              title={t('tax.noSales', { year: yearLabel(year) })}
              text={t('reports.vda.noRowsHint')}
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
