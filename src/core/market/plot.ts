export interface TimePoint {
  /** Epoch milliseconds. */
  at: number;
  value: number;
}

/** Parts of a chart's size, from 0 to 1, from its lower left corner. */
export interface Spot {
  x: number;
  y: number;
}

export interface Plot {
  /** One for each point. */
  spots: Spot[];
  /** Few enough to draw. */
  line: Spot[];
  guide: Spot[];
}

// More would not show on a phone, and each is a view to draw.
const MOST_DRAWN = 100;
// In heights of the line's own range.
const GUIDE_GAP = { widest: 1, shortened: 0.25 };

function extent(points: readonly TimePoint[]) {
  const values = points.map(point => point.value);
  return { low: Math.min(...values), high: Math.max(...values) };
}

/** Keeps both ends, and the low and the high of each stretch. */
function thinned(spots: Spot[]): Spot[] {
  if (spots.length <= MOST_DRAWN) {
    return spots;
  }
  const stride = Math.ceil((2 * spots.length) / MOST_DRAWN);
  const kept = new Set([spots[0], spots[spots.length - 1]]);
  for (let start = 0; start < spots.length; start += stride) {
    const stretch = spots.slice(start, start + stride);
    kept.add(stretch.reduce((a, b) => (b.y < a.y ? b : a)));
    kept.add(stretch.reduce((a, b) => (b.y > a.y ? b : a)));
  }
  return spots.filter(spot => kept.has(spot));
}

/** A guide far from the line would flatten it, so it is drawn nearer, on its own side. */
function broughtNear(
  guide: readonly TimePoint[],
  points: readonly TimePoint[],
) {
  const [line, own] = [extent(points), extent(guide)];
  const span = line.high - line.low;
  const gap = Math.max(line.low - own.high, own.low - line.high);
  if (span === 0 || gap <= span * GUIDE_GAP.widest) {
    return guide;
  }
  const shift =
    (gap - span * GUIDE_GAP.shortened) * (own.high < line.low ? 1 : -1);
  return guide.map(({ at, value }) => ({ at, value: value + shift }));
}

/** Places points, oldest first, by their times. Null when they make no line. */
export function plotByTime(
  points: readonly TimePoint[],
  guide: readonly TimePoint[] = [],
): Plot | null {
  const [first, last] = [points[0], points[points.length - 1]];
  if (!first || !last || first.at === last.at) {
    return null;
  }
  const nearGuide = guide.length > 0 ? broughtNear(guide, points) : guide;
  const { low, high } = extent(points.concat(nearGuide));
  const place = ({ at, value }: TimePoint) => ({
    x: (at - first.at) / (last.at - first.at),
    y: high === low ? 0.5 : (value - low) / (high - low),
  });
  const spots = points.map(place);
  return { spots, line: thinned(spots), guide: nearGuide.map(place) };
}

/** The index of the spot nearest to this part of the width. */
export function nearestSpot(spots: readonly Spot[], x: number): number {
  const after = spots.findIndex(spot => spot.x >= x);
  if (after < 0) {
    return spots.length - 1;
  }
  const before = spots[after - 1];
  return before && x - before.x < spots[after]!.x - x ? after - 1 : after;
}
