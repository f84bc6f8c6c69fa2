import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useWidth } from '../../hooks/useWidth';
import type { ColoredSlice } from './sliceColors';

const THICKNESS = 10;

/**
 * One stacked bar, turned on its side. The library's own horizontal mode keeps
 * room for axes, so it cannot fill a card.
 */
export function SplitBar({ slices }: { slices: readonly ColoredSlice[] }) {
  const { width, onLayout } = useWidth();
  const onItsSide = {
    width: THICKNESS,
    transformOrigin: 'top left',
    transform: [{ translateX: width }, { rotate: '90deg' }],
  };
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      className='pointer-events-none h-[10px] overflow-hidden rounded-full'>
      {width > 0 ? (
        <View className='absolute' style={onItsSide}>
          <BarChart
            stackData={[
              {
                stacks: slices.map(({ fraction, color }) => ({
                  value: fraction,
                  color,
                })),
              },
            ]}
            maxValue={1}
            noOfSections={1}
            height={width}
            width={THICKNESS}
            barWidth={THICKNESS}
            initialSpacing={0}
            endSpacing={0}
            spacing={0}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        </View>
      ) : null}
    </View>
  );
}
