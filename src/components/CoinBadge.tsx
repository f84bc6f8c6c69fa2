import { View } from 'react-native';
import { SERIES_COLORS, Text } from '../styles';

const FAMILIAR: Record<string, number> = { BTC: 0, ETH: 1, SOL: 2, USDT: 4 };

/** The same colour for a ticker wherever it is shown. */
export function coinColor(symbol: string): string {
  const ticker = symbol.toUpperCase();
  const index =
    FAMILIAR[ticker] ??
    Array.from(ticker).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return SERIES_COLORS[index % SERIES_COLORS.length]!;
}

/** A drawn initial: fetching logos would tell a server what the user holds. */
export function CoinBadge({ symbol }: { symbol: string }) {
  const fill = { backgroundColor: coinColor(symbol) };
  return (
    <View
      aria-hidden
      className='h-8 w-8 items-center justify-center rounded-full'
      style={fill}>
      <Text font='bold' tone='white' allowFontScaling={false}>
        {Array.from(symbol.toUpperCase())[0]}
      </Text>
    </View>
  );
}
