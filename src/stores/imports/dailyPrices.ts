import type { Decimal } from '../../core/money';
import type { DailyPrices } from './settle';

export type FetchDaily = (
  coinId: string,
) => Promise<ReadonlyMap<string, Decimal>>;

/** These prices and those coins'. It uses the network, so never call it in a turn. */
export async function withDailyPrices(
  fetchDaily: FetchDaily,
  coinIds: readonly string[],
  known?: DailyPrices,
): Promise<DailyPrices> {
  const fetched = await Promise.all(
    coinIds.map(async coinId => [coinId, await fetchDaily(coinId)] as const),
  );
  return new Map([...(known ?? []), ...fetched]);
}

export const hasAnyPrices = (daily: DailyPrices, coinIds: readonly string[]) =>
  coinIds.some(coinId => daily.get(coinId)!.size > 0);
