import { memo, useMemo, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { nearestSpot, type Plot, type Spot } from '../core/market/plot';
import { useWidth } from '../hooks/useWidth';
import { useColors } from '../styles';

const HEIGHT = 110;
// Room above the highest point, for a mark.
const HEADROOM = 10;
// Lifts the lowest point off the edge, where the line would be cut.
const FLOOR = 0.12;
// How near, as a part of the width, a finger must come for a mark to catch it.
const MARK_REACH = 0.02;

const topOf = ({ y }: Spot) => HEADROOM + (HEIGHT * (1 - y)) / (1 + FLOOR);

// The library would otherwise draw an empty text under every point.
const noLabel = () => null;

function AreaOf({ line, width }: { line: Spot[]; width: number }) {
  const colors = useColors();
  return (
    <LineChart
      areaChart
      data={line.map(({ x, y }, index) => ({
        value: FLOOR + y,
        spacing: ((line[index + 1]?.x ?? x) - x) * width,
        labelComponent: noLabel,
      }))}
      maxValue={FLOOR + 1}
      noOfSections={1}
      width={width}
      height={HEIGHT}
      initialSpacing={0}
      endSpacing={0}
      yAxisExtraHeight={HEADROOM}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      color={colors['wash-ink']}
      startFillColor={colors.accent}
      endFillColor={colors.accent}
      startOpacity={0.25}
      endOpacity={0.04}
      hideAxesAndRules
      hideDataPoints
      disableScroll
    />
  );
}

const inPixels = (line: Spot[], width: number) =>
  line
    .map(spot => `${Math.round(spot.x * width)} ${Math.round(topOf(spot))}`)
    .join();

/** It is slow to draw, so it waits for a point to move by a whole pixel. */
const Area = memo(
  AreaOf,
  (a, b) =>
    a.width === b.width &&
    (a.line === b.line ||
      inPixels(a.line, a.width) === inPixels(b.line, b.width)),
);

/** Indexes of points, marked from below by a rising triangle or from above by a falling one. */
export interface Marks {
  rising: readonly number[];
  falling: readonly number[];
}

const NO_MARKS: Marks = { rising: [], falling: [] };

interface TimeChartProps {
  plot: Plot;
  marks?: Marks;
  /** What the chart shows, for screen readers. */
  label: string;
  /** The words for the point under the finger. */
  renderReadout: (index: number) => ReactNode;
}

/** A line over time, with a dotted guide, that tells what is under a finger. */
export function TimeChart({
  plot,
  marks = NO_MARKS,
  label,
  renderReadout,
}: TimeChartProps) {
  const colors = useColors();
  const { width, onLayout } = useWidth();
  const [finger, setFinger] = useState<number>();
  const { spots, guide } = plot;

  const paths = useMemo(() => {
    const triangles = (indexes: readonly number[], down: number) =>
      indexes
        .map(index => spots[index]!)
        .map(
          spot =>
            `M${spot.x * width} ${topOf(spot) + 2 * down}l5 ${9 * down}h-10z`,
        )
        .join('');
    return {
      guide: guide
        .map(
          (spot, index) =>
            `${index === 0 ? 'M' : 'L'}${spot.x * width} ${topOf(spot)}`,
        )
        .join(''),
      rising: triangles(marks.rising, 1),
      falling: triangles(marks.falling, -1),
    };
  }, [guide, marks, spots, width]);

  function indexAt(x: number) {
    const marked = [...marks.rising, ...marks.falling].sort((a, b) => a - b);
    const mark =
      marked[
        nearestSpot(
          marked.map(index => spots[index]!),
          x,
        )
      ];
    return mark !== undefined && Math.abs(spots[mark]!.x - x) < MARK_REACH
      ? mark
      : nearestSpot(spots, x);
  }
  const index = finger === undefined ? undefined : indexAt(finger);
  const picked = index === undefined ? undefined : spots[index];
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    setFinger(nativeEvent.locationX / width);
  const lift = () => setFinger(undefined);

  return (
    <View>
      <View
        accessible
        role='img'
        aria-label={label}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderRelease={lift}
        onResponderTerminate={lift}
        className='h-[120px] select-none overflow-hidden'>
        {width > 0 ? (
          <View className='pointer-events-none absolute inset-0'>
            <Area line={plot.line} width={width} />
            <View className='absolute inset-0 z-10'>
              <Svg width={width} height={HEADROOM + HEIGHT}>
                <Path
                  d={paths.guide}
                  fill='none'
                  stroke={colors.muted}
                  strokeDasharray='3 3'
                />
                <Path
                  d={paths.rising}
                  fill={colors.gain}
                  stroke={colors.surface}
                />
                <Path
                  d={paths.falling}
                  fill={colors.loss}
                  stroke={colors.surface}
                />
                {picked ? (
                  <>
                    <Line
                      x1={picked.x * width}
                      x2={picked.x * width}
                      y1={0}
                      y2={HEADROOM + HEIGHT}
                      stroke={colors.muted}
                    />
                    <Circle
                      cx={picked.x * width}
                      cy={topOf(picked)}
                      r={4}
                      fill={colors.ink}
                    />
                  </>
                ) : null}
              </Svg>
            </View>
          </View>
        ) : null}
      </View>
      {index === undefined ? null : (
        <View className='pointer-events-none absolute inset-x-0 bottom-full items-center'>
          <View
            testID='chart-readout'
            className='items-center rounded-lg bg-ink px-3 py-1'>
            {renderReadout(index)}
          </View>
        </View>
      )}
    </View>
  );
}

/** Keeps a chart's room while there is none to draw. */
export function ChartRoom({
  loadingLabel,
  children,
}: {
  loadingLabel?: string;
  children?: ReactNode;
}) {
  return (
    <View
      role={loadingLabel ? 'progressbar' : undefined}
      aria-label={loadingLabel}
      className='min-h-[120px] grow items-center justify-center rounded-xl bg-canvas p-3'>
      {children}
    </View>
  );
}
