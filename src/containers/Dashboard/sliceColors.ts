import { coinColor } from '../../components/CoinBadge';
import type { Slice } from '../../core/portfolio';
import { SERIES_COLORS, type Colors } from '../../styles';

export interface ColoredSlice extends Slice {
  color: string;
}

const BEYOND_FAMILIAR_COINS = SERIES_COLORS.slice(3);

/** Each slice gets the first colour it wants that no larger one has taken. */
function colorApart(
  slices: readonly Slice[],
  colors: Colors,
  wanted: (name: string) => string[],
): ColoredSlice[] {
  const taken = new Set<string>();
  return slices.map(slice => {
    const color =
      slice.name === null
        ? colors.muted
        : [...wanted(slice.name), ...SERIES_COLORS].find(
            candidate => !taken.has(candidate),
          )!;
    taken.add(color);
    return { ...slice, color };
  });
}

export const colorCoins = (slices: readonly Slice[], colors: Colors) =>
  colorApart(slices, colors, symbol => [coinColor(symbol)]);

export const colorExchanges = (slices: readonly Slice[], colors: Colors) =>
  colorApart(slices, colors, () => [colors.accent, ...BEYOND_FAMILIAR_COINS]);
