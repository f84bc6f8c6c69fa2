import type { Summaries, TaxYear } from '../../models/summary';
import { coinName } from '../coins';
import { readAmount } from '../money';
import type { KindRules } from './kinds';

export const TRADE_GROUPS = [
  'buy',
  'sell',
  'swap',
  'move',
  'received',
  'given',
] as const;

/** What the form offers first, and what the list filters by. */
export type TradeGroup = (typeof TRADE_GROUPS)[number];

const GROUPS: Record<KindRules['effect'], TradeGroup> = {
  buys: 'buy',
  sells: 'sell',
  departs: 'move',
  arrives: 'move',
  receives: 'received',
  writesOff: 'given',
};

/** Of a trade that is no side of a swap. */
export const groupOf = ({ effect }: KindRules): TradeGroup => GROUPS[effect];

export interface TradeFilter {
  coinId?: string;
  exchangeKey?: string;
  year?: TaxYear;
  group?: TradeGroup;
  search?: string;
}

/** A word of a search, with the coins and the quantity that it may mean. */
export interface SearchWord {
  text: string;
  coinIds: string[];
  quantity?: string;
}

export const LONGEST_SEARCH = 60;

/** A word means the coins whose ticker, or a word of whose name, starts with it. */
export function searchWords(search: string, coins: Summaries): SearchWord[] {
  const words = search.slice(0, LONGEST_SEARCH).match(/[^\s\0]+/g) ?? [];
  return Array.from(new Set(words), text => {
    const start = ` ${text.toLowerCase()}`;
    const reading = readAmount(text);
    return {
      text,
      coinIds: Array.from(coins.values())
        .filter(coin =>
          ` ${coin.symbol} ${coinName(coin)}`.toLowerCase().includes(start),
        )
        .map(({ coinId }) => coinId),
      quantity: reading.error ? undefined : reading.amount,
    };
  });
}

/** The years that have a trade, latest first. */
export const tradedYears = (coins: Summaries): TaxYear[] =>
  Array.from(
    new Set(Array.from(coins.values()).flatMap(coin => coin.tradedYears)),
  ).sort((a, b) => b - a);
