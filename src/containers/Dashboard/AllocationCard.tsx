import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { Card } from '../../components/Card';
import { formatPercent } from '../../core/format';
import type { Allocation } from '../../core/portfolio';
import { Text, useColors } from '../../styles';
import { colorCoins, colorExchanges, type ColoredSlice } from './sliceColors';
import { SplitBar } from './SplitBar';

const DONUT_RADIUS = 52;
const HOLE_RADIUS = 35;

function LegendEntry({
  slice,
  nameClass,
}: {
  slice: ColoredSlice;
  nameClass: string;
}) {
  const { t } = useTranslation();
  const fill = { backgroundColor: slice.color };
  return (
    <View className='max-w-full flex-row items-center gap-1.5'>
      <View className='h-2.5 w-2.5 rounded-sm' style={fill} />
      <Text size={12} numberOfLines={1} className={nameClass}>
        {slice.name ?? t('dashboard.others')}
      </Text>
      <Text size={12} font='bold'>
        {slice.percent === 0
          ? t('dashboard.tinyShare')
          : formatPercent(slice.percent, 0)}
      </Text>
    </View>
  );
}

/** The legends say all that the charts show, so screen readers skip the charts. */
function Charts({ coins, exchanges }: Allocation) {
  const colors = useColors();
  const byCoin = colorCoins(coins, colors);
  const byExchange = colorExchanges(exchanges, colors);
  return (
    <Card className='gap-3'>
      <View className='flex-row items-center gap-5'>
        <View aria-hidden>
          <PieChart
            donut
            radius={DONUT_RADIUS}
            innerRadius={HOLE_RADIUS}
            innerCircleColor={colors.surface}
            data={byCoin.map(({ fraction, color }) => ({
              value: fraction,
              color,
            }))}
          />
        </View>
        <View testID='by-coin' className='flex-1 gap-1.5'>
          {byCoin.map(slice => (
            <LegendEntry key={slice.color} slice={slice} nameClass='flex-1' />
          ))}
        </View>
      </View>
      <SplitBar slices={byExchange} />
      <View testID='by-exchange' className='flex-row flex-wrap gap-x-3 gap-y-1'>
        {byExchange.map(slice => (
          <LegendEntry key={slice.color} slice={slice} nameClass='shrink' />
        ))}
      </View>
    </Card>
  );
}

const legendOf = ({ coins, exchanges }: Allocation) =>
  JSON.stringify([coins, exchanges], ['name', 'percent']);

/** The charts are slow to draw, so they wait for a share to move by a whole percent. */
export const AllocationCard = memo(
  Charts,
  (a, b) => legendOf(a) === legendOf(b),
);
