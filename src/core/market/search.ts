import Fuse from 'fuse.js';
import type { Coin } from '../../models/market';
import { onceEach } from './quotes';

const MOST_RESULTS = 30;
const FEW_RESULTS = 3;
// Typo matching is slow on Hermes, so it covers few coins and short text.
const TYPO_COINS = 150;
const TYPO_LENGTHS = { shortest: 4, longest: 16 };

/** Coins in order of preference, with their text ready to match. */
export interface CoinIndex {
  coins: readonly Coin[];
  tickers: string[];
  names: string[];
}

export const indexCoins = (coins: readonly Coin[]): CoinIndex => ({
  coins,
  tickers: coins.map(coin => coin.symbol.toLowerCase()),
  names: coins.map(coin => coin.name.toLowerCase()),
});

export interface SearchScope {
  /** The ledger's coins. */
  own: CoinIndex;
  /** By market cap. */
  ranked: CoinIndex;
  all: CoinIndex;
}

/** Whole matches, then prefixes, then substrings, each in the indexes' order. */
function matches(indexes: CoinIndex[], text: string): Coin[] {
  const whole: Coin[] = [];
  const prefix: Coin[] = [];
  const inside: Coin[] = [];
  indexes.forEach(({ coins, tickers, names }) => {
    for (let index = 0; index < coins.length; index++) {
      const inTicker = tickers[index]!.indexOf(text);
      const inName = names[index]!.indexOf(text);
      if (tickers[index] === text || names[index] === text) {
        whole.push(coins[index]!);
      } else if (inTicker === 0 || inName === 0) {
        prefix.push(coins[index]!);
      } else if (inTicker > 0 || inName > 0) {
        inside.push(coins[index]!);
      }
    }
  });
  // Twice as many as are shown, since a coin can be in two indexes.
  return whole.concat(prefix, inside).slice(0, 2 * MOST_RESULTS);
}

function typoMatches({ own, ranked }: SearchScope, text: string): Coin[] {
  if (
    text.length < TYPO_LENGTHS.shortest ||
    text.length > TYPO_LENGTHS.longest
  ) {
    return [];
  }
  const coins = own.coins.concat(ranked.coins).slice(0, TYPO_COINS);
  return new Fuse(coins, { keys: ['name'], threshold: 0.3 })
    .search(text)
    .map(({ item }) => item);
}

/** The ledger's coins come first. With no text, the largest coins follow them. */
export function searchCoins(scope: SearchScope, typed: string): Coin[] {
  const { own, ranked, all } = scope;
  const text = typed.trim().toLowerCase();
  const found = text
    ? onceEach(matches([own], text).concat(matches([ranked, all], text)))
    : own.coins.concat(ranked.coins);
  const typos = found.length < FEW_RESULTS ? typoMatches(scope, text) : [];
  return onceEach(found.concat(typos)).slice(0, MOST_RESULTS);
}

export function listedMatch(
  { ranked, all }: SearchScope,
  ticker: string,
): Coin | undefined {
  const text = ticker.trim().toLowerCase();
  const matchIn = ({ coins, tickers }: CoinIndex) =>
    coins[tickers.indexOf(text)];
  return text ? matchIn(ranked) ?? matchIn(all) : undefined;
}
