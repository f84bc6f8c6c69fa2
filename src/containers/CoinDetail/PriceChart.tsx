import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '../../components/Choice';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { ChartRoom } from '../../components/TimeChart';
import { toEpochMs } from '../../core/calendar';
import { CHART_DAYS, withLatestPrice } from '../../core/market/charts';
import { formatFetchedAt } from '../../core/market/format';
import { useChart } from '../../hooks/useChart';
import { useMarket } from '../../hooks/usePoll';
import { useToday } from '../../hooks/useToday';
import type { ChartDays } from '../../models/market';
import { PriceLine, type Position } from './PriceLine';

interface PriceChartProps {
  coinId: string;
  position: Position;
}

function ChartOver({
  coinId,
  position,
  days,
}: PriceChartProps & { days: ChartDays }) {
  const { t } = useTranslation();
  const today = useToday();
  const { chart, fault, isPending, refresh } = useChart(coinId, days);
  const cached = useMarket(state => state.byCoin.get(coinId));
  const points = useMemo(() => {
    const priceInr = cached?.quote?.priceInr;
    return withLatestPrice(
      chart?.points ?? [],
      priceInr ? { at: toEpochMs(cached.fetchedAt), priceInr } : undefined,
    );
  }, [cached, chart]);

  if (chart && points.length > 1) {
    return (
      <>
        <PriceLine points={points} days={days} {...position} />
        {fault && !isPending ? (
          <Footnote>
            {t('dashboard.coin.chartAsOf', {
              time: formatFetchedAt(chart.fetchedAt, today),
            })}
          </Footnote>
        ) : null}
      </>
    );
  }
  if (isPending) {
    return <ChartRoom loadingLabel={t('common.loading')} />;
  }
  return (
    <ChartRoom>
      <Footnote>
        {t(chart ? 'dashboard.coin.noHistory' : 'dashboard.coin.noChart')}
      </Footnote>
      {fault === 'failed' ? (
        <Button kind='link' label={t('common.retry')} onPress={refresh} />
      ) : null}
    </ChartRoom>
  );
}

export function PriceChart(props: PriceChartProps) {
  const { t } = useTranslation();
  const [days, setDays] = useState<ChartDays>(7);
  return (
    <View>
      {/* As tall with no chart as with one, so that the chips stay under the thumb. */}
      <View className='min-h-[162px]'>
        <ChartOver {...props} days={days} />
      </View>
      <Chips
        compact
        label={t('dashboard.range.label')}
        options={CHART_DAYS.map(value => ({
          value,
          label: t(`dashboard.coin.days.${value}d`),
        }))}
        value={days}
        onChange={setDays}
      />
    </View>
  );
}
