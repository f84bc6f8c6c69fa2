import type { Decimal } from '../../core/money';
import type { ActivityStore } from '../activity';
import type { DailyPrices } from './settle';

export type FetchDaily = (
  coinId: string,
) => Promise<ReadonlyMap<string, Decimal>>;

/** These prices and those coins'. It uses the network, so never call it in a turn. */
export const withDailyPrices = (
  activity: ActivityStore,
  fetchDaily: FetchDaily,
  coinIds: readonly string[],
  known?: DailyPrices,
): Promise<DailyPrices> =>
  activity.track(async report => {
    const prices = new Map(known);
    let fetched = 0;
    await Promise.all(
      coinIds.map(async coinId => {
        report(0);
        prices.set(coinId, await fetchDaily(coinId));
        report(++fetched / coinIds.length);
      }),
    );
    return prices;
  });

export const hasAnyPrices = (daily: DailyPrices, coinIds: readonly string[]) =>
  coinIds.some(coinId => daily.get(coinId)!.size > 0);
