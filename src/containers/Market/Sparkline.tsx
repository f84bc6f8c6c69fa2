import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { sparklineShape } from '../../core/market/charts';
import { directionOf } from '../../core/market/format';
import type { Window } from '../../core/market/movers';
import { useSparkline } from '../../hooks/useChart';
import { useColors } from '../../styles';

const SIZES = {
  usual: { width: 44, height: 22 },
  small: { width: 30, height: 17 },
};
const TONES = { up: 'gain', down: 'loss', flat: 'muted' } as const;

interface SparklineProps {
  coinId: string;
  window: Window;
  change: number | null;
  /** As high as a line of small text. */
  small: boolean;
}

/** Keeps its room while it waits, so that the row does not move when it comes. */
export const Sparkline = memo(function Shape({
  coinId,
  window,
  change,
  small,
}: SparklineProps) {
  const colors = useColors();
  const shape = sparklineShape(useSparkline(coinId) ?? [], window);
  const size = small ? SIZES.small : SIZES.usual;
  const { width, height } = size;
  const points = shape.map(
    (level, index) =>
      `${(index * width) / (shape.length - 1)},${
        1 + (1 - level) * (height - 2)
      }`,
  );
  return (
    <View aria-hidden style={size}>
      {shape.length > 1 ? (
        <Svg testID='sparkline' {...size}>
          <Polyline
            points={points.join(' ')}
            fill='none'
            stroke={colors[TONES[directionOf(change ?? 0)]]}
            strokeWidth={1.4}
            strokeLinejoin='round'
          />
        </Svg>
      ) : null}
    </View>
  );
});
