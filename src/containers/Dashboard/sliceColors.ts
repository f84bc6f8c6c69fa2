import { coinColor } from '../../components/CoinBadge';
import type { Slice } from '../../core/portfolio';
import { SERIES_COLORS, type Colors } from '../../styles';

export interface ColoredSlice extends Slice {
  /** None for all the smallest parts together. */
  name: string | undefined;
  color: string;
}

type NameOf = (key: string) => string | undefined;

const BEYOND_FAMILIAR_COINS = SERIES_COLORS.slice(3);

/** Each slice gets the first colour it wants that no larger one has taken. */
function colorApart(
  slices: readonly Slice[],
  colors: Colors,
  nameOf: NameOf,
  wanted: (name: string) => string[],
): ColoredSlice[] {
  const taken = new Set<string>();
  return slices.map(slice => {
    const name = slice.keys.length === 1 ? nameOf(slice.keys[0]!) : undefined;
    const color = name
      ? [...wanted(name), ...SERIES_COLORS].find(
          candidate => !taken.has(candidate),
        )!
      : colors.muted;
    taken.add(color);
    return { ...slice, name, color };
  });
}

export const colorCoins = (
  slices: readonly Slice[],
  colors: Colors,
  symbolOf: NameOf,
) => colorApart(slices, colors, symbolOf, symbol => [coinColor(symbol)]);

export const colorExchanges = (
  slices: readonly Slice[],
  colors: Colors,
  nameOf: NameOf,
) =>
  colorApart(slices, colors, nameOf, () => [
    colors.accent,
    ...BEYOND_FAMILIAR_COINS,
  ]);
