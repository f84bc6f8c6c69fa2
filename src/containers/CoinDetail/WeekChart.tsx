import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Footnote } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { formatDate, formatInr } from '../../core/format';
import { plotByTime, type Plot } from '../../core/portfolio';
import { useChart } from '../../hooks/useChart';
import { useStores } from '../../hooks/useStores';
import { useWidth } from '../../hooks/useWidth';
import { Text, useColors } from '../../styles';

const LINE_HEIGHT = 110;
// Lifts the lowest price off the edge, where the line would be cut.
const FLOOR = 0.08;

// The library would otherwise draw an empty text under every point.
const noLabel = () => null;

const PriceLine = memo(function PriceLineOf({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, onLayout } = useWidth();
  const data = useMemo(
    () =>
      plot.points.map(({ height, gapAfter }) => ({
        value: FLOOR + height,
        spacing: gapAfter * width,
        labelComponent: noLabel,
      })),
    [plot, width],
  );
  const range = {
    low: formatInr(plot.low, { precision: 'price' }),
    high: formatInr(plot.high, { precision: 'price' }),
  };
  return (
    <View>
      <Footnote>{t('dashboard.coin.range', range)}</Footnote>
      <View
        role='img'
        aria-label={t('dashboard.coin.chartSpoken')}
        onLayout={onLayout}
        className='pointer-events-none h-[120px] overflow-hidden'>
        {width > 0 ? (
          <LineChart
            areaChart
            data={data}
            maxValue={FLOOR + 1}
            noOfSections={1}
            width={width}
            height={LINE_HEIGHT}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            color={colors['wash-ink']}
            startFillColor={colors.accent}
            endFillColor={colors.accent}
            startOpacity={0.35}
            endOpacity={0}
            hideAxesAndRules
            hideDataPoints
            disableScroll
          />
        ) : null}
      </View>
      <View className='flex-row justify-between'>
        <Text size={12} tone='muted'>
          {formatDate(plot.from)}
        </Text>
        <Text size={12} tone='muted'>
          {formatDate(plot.to)}
        </Text>
      </View>
    </View>
  );
});

export function WeekChart({ coinId }: { coinId: string }) {
  const { t } = useTranslation();
  const { points, isError, retry } = useChart(coinId);
  const isConfigured = useStores().services.market.kind !== 'none';
  const plot = useMemo(() => points && plotByTime(points), [points]);
  if (!isConfigured) {
    return null;
  }
  if (plot) {
    return <PriceLine plot={plot} />;
  }
  if (isError) {
    return (
      <Notice
        kind='info'
        text={t('dashboard.coin.noChart')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  return points ? (
    <Footnote>{t('dashboard.coin.noHistory')}</Footnote>
  ) : (
    <View
      role='progressbar'
      aria-label={t('common.loading')}
      className='h-[154px] rounded-xl bg-canvas'
    />
  );
}
