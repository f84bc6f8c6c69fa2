import { isCurrent, sparklineShape, withLatestPrice } from './charts';
import { nearestSpot, plotByTime } from './plot';

const points = (...pairs) => pairs.map(([at, value]) => ({ at, value }));

test('points are placed by time, and need two times', () => {
  const { spots } = plotByTime(points([1, 10], [2, 30], [5, 20]));
  expect(spots).toEqual([
    { x: 0, y: 0 },
    { x: 0.25, y: 1 },
    { x: 1, y: 0.5 },
  ]);
  expect([-1, 0.1, 0.6, 0.7, 2].map(x => nearestSpot(spots, x))).toEqual([
    0, 0, 1, 2, 2,
  ]);
  expect(plotByTime(points([1, 5], [2, 5])).spots.map(spot => spot.y)).toEqual([
    0.5, 0.5,
  ]);
  expect([plotByTime(points([1, 5])), plotByTime([])]).toEqual([null, null]);
});

test('a long line is thinned, and keeps its ends, its low and its high', () => {
  const spikes = { 50: 1, 401: 9 };
  const { line, spots } = plotByTime(
    Array.from({ length: 720 }, (_, at) => ({
      at,
      value: spikes[at] ?? 5 + (at % 2) / 10,
    })),
  );
  expect(line.length).toBeLessThanOrEqual(102);
  expect(line).toEqual(
    expect.arrayContaining([0, 50, 401, 719].map(at => spots[at])),
  );
});

test('a near guide shares the scale, and a far one does not flatten the line', () => {
  const heights = cost => {
    const plot = plotByTime(points([1, 100], [2, 110]), points([1, cost]));
    return [...plot.spots, ...plot.guide].map(spot => spot.y);
  };
  expect(heights(90)).toEqual([0.5, 1, 0]);
  expect(heights(1)).toEqual([0.2, 1, 0]);
  expect(heights(900)).toEqual([0, 0.8, 1]);
});

test('a sparkline is the last day for the short windows, else the week', () => {
  const week = Array.from({ length: 168 }, (_, hour) => Math.abs(hour - 140));
  const ends = window => {
    const shape = sparklineShape(week, window);
    return [shape[0], shape.at(-1) === 1];
  };
  expect(['1h', '24h', '7d', '30d'].map(ends)).toEqual([
    [0, true],
    [0, true],
    [1, false],
    [1, false],
  ]);
});

test('the daily series lasts until midnight in India, and other charts ten minutes', () => {
  const chart = { points: [], fetchedAt: '2026-03-10T09:00:00.000Z' };
  const at = time => `2026-03-10T${time}:00.000Z`;
  expect(
    ['18:29', '18:30'].map(time => isCurrent(chart, 365, at(time))),
  ).toEqual([true, false]);
  expect(['09:09', '09:10'].map(time => isCurrent(chart, 7, at(time)))).toEqual(
    [true, false],
  );
});

test('a chart is carried on to a later price, but not over a long gap', () => {
  const stored = [0, 100].map(at => ({ at, priceInr: 1 }));
  expect(
    [99, 104, 106].map(
      at => withLatestPrice(stored, { at, priceInr: 2 }).length,
    ),
  ).toEqual([2, 3, 2]);
});
