import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { KNOWN_COINS } from '../core/coins';
import { CoinBadge } from './CoinBadge';
import { COIN_LOGOS } from './coinLogos';

test('every logo is of a bundled coin, and the phone’s SVG library draws it', () => {
  const known = KNOWN_COINS.map(coin => coin.id);
  const undrawn = Array.from(COIN_LOGOS.keys()).filter(coinId => {
    render(<CoinBadge coinId={coinId} symbol='X' />);
    return (
      !known.includes(coinId) || screen.UNSAFE_queryAllByType(Path).length === 0
    );
  });
  expect(undrawn).toEqual([]);
});

test('the logos are under 1 MB', () => {
  expect(Array.from(COIN_LOGOS.values()).join('').length).toBeLessThan(1e6);
});

test('a coin that only shares a ticker keeps its initial', () => {
  render(<CoinBadge coinId='custom:btc' symbol='BTC' />);
  expect(screen.getByText('B', { includeHiddenElements: true })).toBeTruthy();
});
