import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Change } from '../../components/Money';
import { TimeChart } from '../../components/TimeChart';
import { toInstant } from '../../core/calendar';
import {
  formatDate,
  formatDateTime,
  formatInr,
  HIDDEN_RUPEES,
} from '../../core/format';
import { chartFigures } from '../../core/market/charts';
import { plotByTime } from '../../core/market/plot';
import { decimal, fromQuote, type Decimal } from '../../core/money';
import { tradesByPoint, type TradesAtPoint } from '../../core/portfolio';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { counted } from '../../i18n/counted';
import type { ChartDays, ChartPoint } from '../../models/market';
import type { Trade } from '../../models/trade';
import { Text } from '../../styles';

export interface Position {
  /** Oldest first. */
  trades: readonly Trade[];
  averageCost: Decimal | null;
}

const priceText = (price: Decimal) => formatInr(price, { precision: 'price' });

function TradesHere({ buys, sales }: TradesAtPoint) {
  const { t } = useTranslation();
  const { hidden, quantityOf } = useHideableAmounts();
  const lineFor = (side: 'bought' | 'sold', trades: Trade[]) =>
    trades[0] && (
      <Text size={12} tone='surface' className='text-center'>
        {t(`dashboard.coin.${side}`, {
          ...counted(trades.length),
          date: formatDate(trades[0].executedAt),
          quantity: quantityOf(decimal(trades[0].quantity), trades[0].symbol),
          price: hidden
            ? HIDDEN_RUPEES
            : priceText(decimal(trades[0].priceInr)),
        })}
      </Text>
    );
  return (
    <>
      {lineFor('bought', buys)}
      {lineFor('sold', sales)}
    </>
  );
}

interface PriceLineProps extends Position {
  points: readonly ChartPoint[];
  days: ChartDays;
}

/** The price over time, with the user's own buys, sales and average cost. */
export function PriceLine({
  points,
  days,
  trades,
  averageCost,
}: PriceLineProps) {
  const { t } = useTranslation();
  const { hidden } = useHideableAmounts();
  const cost = hidden ? undefined : averageCost?.toNumber();
  const plot = useMemo(
    () =>
      plotByTime(
        points.map(({ at, priceInr }) => ({ at, value: priceInr })),
        cost === undefined
          ? []
          : [points[0]!, points[points.length - 1]!].map(({ at }) => ({
              at,
              value: cost,
            })),
      ),
    [cost, points],
  );
  const marked = useMemo(() => tradesByPoint(points, trades), [points, trades]);
  const marks = useMemo(() => {
    const withSome = (side: keyof TradesAtPoint) =>
      Array.from(marked.keys()).filter(
        index => marked.get(index)![side].length > 0,
      );
    return { rising: withSome('buys'), falling: withSome('sales') };
  }, [marked]);
  if (!plot) {
    return null;
  }

  const { low, high, change } = chartFigures(points);
  const words = {
    period: t(`dashboard.coin.period.${days}d`),
    low: priceText(fromQuote(low)),
    high: priceText(fromQuote(high)),
  };
  const describe = (index: number) => {
    const { at, priceInr } = points[index]!;
    const here = marked.get(index);
    return (
      <>
        <Text size={12} font='bold' tone='surface'>
          {`${priceText(fromQuote(priceInr))} · ${formatDateTime(
            toInstant(at),
          )}`}
        </Text>
        {here ? <TradesHere {...here} /> : null}
      </>
    );
  };
  const key = (text: string, sign?: string, tone?: 'gain' | 'loss') => (
    <Text size={12} tone='muted'>
      {sign ? <Text size={12} tone={tone ?? 'muted'}>{`${sign} `}</Text> : null}
      {text}
    </Text>
  );

  return (
    <View className='gap-1'>
      <View className='flex-row flex-wrap justify-center gap-x-1'>
        <Change percent={change} />
        {key(t('dashboard.coin.range', words))}
      </View>
      <TimeChart
        plot={plot}
        marks={marks}
        label={t('dashboard.coin.chartSpoken', words)}
        renderReadout={describe}
      />
      <View
        testID='chart-key'
        className='flex-row flex-wrap justify-center gap-x-3'>
        {marks.rising.length > 0
          ? key(t('dashboard.coin.yourBuys'), '▲', 'gain')
          : null}
        {marks.falling.length > 0
          ? key(t('dashboard.coin.yourSales'), '▼', 'loss')
          : null}
        {averageCost && !hidden
          ? key(
              t('dashboard.coin.costLine', { price: priceText(averageCost) }),
              '···',
            )
          : null}
      </View>
    </View>
  );
}
