import type { QuoteList, TrendingList } from '../../models/market';

const idsOf = ({ quotes }: QuoteList) => quotes.map(quote => quote.coinId);

/** Places are compared with the last list that differed, so a poll wipes no arrow. */
export function nextTrending(
  before: TrendingList | null,
  list: QuoteList,
): TrendingList {
  if (!before) {
    return { ...list, previousIds: [] };
  }
  const isSame = idsOf(before).join() === idsOf(list).join();
  return { ...list, previousIds: isSame ? before.previousIds : idsOf(before) };
}

/** Places climbed; below 0 for a fall. */
export type PlaceChange = number | 'new';

export function placeChange(list: TrendingList, coinId: string): PlaceChange {
  if (list.previousIds.length === 0) {
    return 0;
  }
  const before = list.previousIds.indexOf(coinId);
  return before < 0 ? 'new' : before - idsOf(list).indexOf(coinId);
}
