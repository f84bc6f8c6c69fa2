import known from './known.json';

export interface KnownCoin {
  id: string;
  ticker: string;
  name: string;
  /** Former tickers of the same coin, one for one. */
  aliases?: string[];
}

/** The coins whose ids are bundled, so that they resolve offline. */
export const KNOWN_COINS: readonly KnownCoin[] = known;

const byId = new Map(KNOWN_COINS.map(coin => [coin.id, coin]));

const UNLISTED = 'custom:';

/** The id of a coin that no list has. It has no price; its tax is still right. */
export const unlistedCoinId = (ticker: string): string =>
  `${UNLISTED}${ticker.toLowerCase()}`;

export const isUnlisted = (coinId: string): boolean =>
  coinId.startsWith(UNLISTED);

/** The coin's name where it is bundled, else its ticker. */
export const coinName = ({
  coinId,
  symbol,
}: {
  coinId: string;
  symbol: string;
}): string => byId.get(coinId)?.name ?? symbol;
