import Fuse from 'fuse.js';
import type { Coin, QuotesByCoin } from '../../models/market';
import { isUnlisted, KNOWN_COINS } from '../coins';
import { onceEach } from './quotes';

// As many as one request prices, which is how their market caps become known.
const MOST_RESULTS = 100;
const MOST_COMPARED = 500;
const FEW_RESULTS = 3;
// Typo matching is slow on Hermes, so it covers few coins and short text.
const TYPO_COINS = 150;
const TYPO_LENGTHS = { shortest: 4, longest: 16 };
// Until it has a quote, a bundled coin ranks as one of ₹1,000 crore.
const BUNDLED_CAP_INR = 1e10;

const BUNDLED: Coin[] = KNOWN_COINS.map(({ id, ticker, name }) => ({
  coinId: id,
  symbol: ticker,
  name,
}));
// People call a well-known coin by its first word too: "shiba", "terra".
const ALIASES = new Map(
  KNOWN_COINS.map(({ id, name, aliases = [] }) => [
    id,
    [...aliases, name.split(' ')[0]].map(alias => `${alias}\n`).join(''),
  ]),
);

/** So that "Binance Coin" finds the id `binancecoin`. */
const plain = (text: string) => text.toLowerCase().replace(/[ .()_-]/g, '');

/** Coins in order of preference, with their text ready to match. */
export interface CoinIndex {
  coins: readonly Coin[];
  /** A coin's ticker, name, id and aliases, each between two newlines. */
  texts: string[];
}

export const indexCoins = (coins: readonly Coin[]): CoinIndex => ({
  coins,
  texts: coins.map(({ coinId, symbol, name }) =>
    plain(
      `\n${symbol}\n${name}\n${isUnlisted(coinId) ? '' : coinId}\n${
        ALIASES.get(coinId) ?? ''
      }`,
    ),
  ),
});

/** The bundled coins and those with a quote, by market cap. */
export function rankedCoins(byCoin: QuotesByCoin): Coin[] {
  const capped = BUNDLED.filter(coin => !byCoin.get(coin.coinId)?.quote).map(
    coin => ({ coin, cap: BUNDLED_CAP_INR }),
  );
  byCoin.forEach(({ quote }) => {
    if (quote) {
      capped.push({ coin: quote, cap: quote.marketCapInr ?? 0 });
    }
  });
  return capped
    .map((each, place) => ({ ...each, place }))
    .sort((a, b) => b.cap - a.cap || a.place - b.place)
    .map(({ coin }) => coin);
}

export interface SearchScope {
  /** The ledger's coins. */
  own: CoinIndex;
  /** By market cap. */
  ranked: CoinIndex;
  all: CoinIndex;
}

/** Whole matches, prefixes and substrings, each in the index's order. */
function matches({ coins, texts }: CoinIndex, text: string): Coin[][] {
  const [prefix, whole] = [`\n${text}`, `\n${text}\n`];
  const found: Coin[][] = [[], [], []];
  for (let index = 0; index < texts.length; index++) {
    const words = texts[index]!;
    if (words.includes(text)) {
      const kind = !words.includes(prefix) ? 2 : words.includes(whole) ? 0 : 1;
      found[kind]!.push(coins[index]!);
    }
  }
  return found;
}

/** With no rank to go by, a shorter name is nearer to what was typed. */
const nearestFirst = (coins: Coin[]) =>
  coins
    .slice(0, MOST_COMPARED)
    .sort(
      (a, b) => a.name.length - b.name.length || (a.coinId < b.coinId ? -1 : 1),
    );

function exactMatches({ own, ranked, all }: SearchScope, text: string): Coin[] {
  const [ofOwn, ofRanked] = [matches(own, text), matches(ranked, text)];
  return matches(all, text).reduce<Coin[]>(
    (found, unranked, kind) =>
      found.length >= MOST_RESULTS
        ? found
        : onceEach(
            found.concat(ofOwn[kind]!, ofRanked[kind]!, nearestFirst(unranked)),
          ),
    [],
  );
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

/** Among matches of one kind the ledger's coins come first, and then the largest. */
export function searchCoins(scope: SearchScope, typed: string): Coin[] {
  const text = plain(typed.trim());
  const found = text
    ? exactMatches(scope, text)
    : scope.own.coins.concat(scope.ranked.coins);
  const typos =
    found.length < FEW_RESULTS ? typoMatches(scope, typed.trim()) : [];
  return onceEach(found.concat(typos)).slice(0, MOST_RESULTS);
}

export function listedMatch(
  { ranked, all }: SearchScope,
  ticker: string,
): Coin | undefined {
  const wanted = ticker.trim().toUpperCase();
  const hasTicker = (coin: Coin) => coin.symbol === wanted;
  return wanted
    ? ranked.coins.find(hasTicker) ?? all.coins.find(hasTicker)
    : undefined;
}
