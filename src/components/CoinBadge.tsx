import { memo, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { SERIES_COLORS, Text } from '../styles';
import { COIN_LOGOS } from './coinLogos';

const FAMILIAR: Record<string, number> = { BTC: 0, ETH: 1, SOL: 2, USDT: 4 };

/** The same colour for a ticker wherever it is shown. */
export function coinColor(symbol: string): string {
  const ticker = symbol.toUpperCase();
  const index =
    FAMILIAR[ticker] ??
    Array.from(ticker).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return SERIES_COLORS[index % SERIES_COLORS.length]!;
}

const LOGO_SIZE = 32;

const Logo = memo(function LogoOf({ svg }: { svg: string }) {
  // In a browser, two copies would share a gradient, and lose it with a hidden screen.
  const ownIds = svg.replace(/__/g, useId().replace(/\W/g, ''));
  return (
    <View aria-hidden className='h-8 w-8 overflow-hidden rounded-full'>
      <SvgXml xml={ownIds} width={LOGO_SIZE} height={LOGO_SIZE} />
    </View>
  );
});

function Initial({ symbol }: { symbol: string }) {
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

interface CoinBadgeProps {
  coinId: string;
  symbol: string;
}

/** A bundled logo or a drawn initial: fetching one would tell a server what the user holds. */
export function CoinBadge({ coinId, symbol }: CoinBadgeProps) {
  const svg = COIN_LOGOS.get(coinId);
  return svg ? <Logo svg={svg} /> : <Initial symbol={symbol} />;
}
