import type { TickerLink } from '../../models/imports';
import type { Trade } from '../../models/trade';
import { isUnlisted } from '../coins';
import { entryOf } from '../collections';
import { currentTicker } from '../import/tickers';
import { eachOf, type Work } from '../work';
import type { Events, Pairs } from './pairs';

const tickerOf = ({ symbol }: Trade) => currentTicker(symbol.toUpperCase());

/** Gathers the coins of one side's tickers as its trades go by. */
export class TickerUses {
  readonly unlisted = new Map<string, string>();
  readonly imported = new Map<string, Set<string>>();

  readonly see = (trade: Trade): void => {
    if (isUnlisted(trade.coinId)) {
      this.unlisted.set(trade.coinId, tickerOf(trade));
    } else if (trade.source === 'import') {
      entryOf(this.imported, trade.symbol, () => new Set()).add(trade.coinId);
    }
  };
}

export interface Linking {
  uses: TickerUses;
  links: readonly TickerLink[];
}

/** What one side says of its tickers. */
function usesOf({ uses: { unlisted, imported }, links }: Linking) {
  const listed = new Map<string, string>();
  imported.forEach(([only, second], symbol) => {
    if (!second) {
      listed.set(currentTicker(symbol.toUpperCase()), only!);
    }
  });
  links.forEach(({ id, coinId }) => listed.set(currentTicker(id), coinId));
  return { unlisted, listed };
}

/** The listed coin that each unlisted one was linked to, on whichever side. */
export function* linkedCoins(
  sides: [Linking, Linking],
  [myEvents, theirEvents]: [Events, Events],
  pairs: Pairs,
): Work<Map<string, string>> {
  const uses = [usesOf(sides[0]), usesOf(sides[1])] as const;
  const isOnOneSide = (coinId: string) =>
    uses[0].unlisted.has(coinId) !== uses[1].unlisted.has(coinId);
  const linked = new Map<string, string>();
  uses.forEach(({ unlisted }, side) =>
    unlisted.forEach((ticker, coinId) => {
      const listed = uses[1 - side]!.listed.get(ticker);
      if (listed && isOnOneSide(coinId)) {
        linked.set(coinId, listed);
      }
    }),
  );

  // A trade that both sides have is surer than a ticker that they share.
  yield* eachOf(Array.from(pairs.events), ([theirs, mine]) => {
    const both = [...myEvents.get(mine)!, ...theirEvents.get(theirs)!];
    for (const trade of both.filter(({ coinId }) => isOnOneSide(coinId))) {
      const twin = both.find(
        other =>
          !isUnlisted(other.coinId) && tickerOf(other) === tickerOf(trade),
      );
      if (twin) {
        linked.set(trade.coinId, twin.coinId);
      }
    }
  });
  return linked;
}
