import type { Blocked } from '../../models/outcome';
import type { PlanLimit, ProFeature } from '../../models/plan';
import type { CoinSummary, Summaries } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { hasOpenLots } from '../fifo';
import type { Range } from '../portfolio';

export { lastAnswerHolds } from './lastAnswer';
export * from './size';

const FREE_IMPORTS = 3;
const FREE_COINS = 10;

// Every gate of the free tier. Each gives the reason that it refuses, or null.

export const isHeld = (coin: CoinSummary): boolean =>
  hasOpenLots(coin) && !coin.isDust;

export const heldCoins = (coins: Summaries): number =>
  Array.from(coins.values()).filter(isHeld).length;

export const importsUsed = ({ usage }: SmallTables): number =>
  usage[0]?.used ?? 0;

export const featureLimit = (
  isPro: boolean,
  feature: ProFeature,
): PlanLimit | null => (isPro ? null : feature);

export const rangeLimit = (isPro: boolean, range: Range): PlanLimit | null =>
  range === 'week' || range === 'month'
    ? null
    : featureLimit(isPro, 'longCharts');

export const importLimit = (
  isPro: boolean,
  tables: SmallTables,
): PlanLimit | null =>
  isPro || importsUsed(tables) < FREE_IMPORTS ? null : 'imports';

/** Refuses only a change that raises the held coins to more than the limit. */
export function coinLimit(
  isPro: boolean,
  before: Summaries,
  after: Summaries,
): Blocked | null {
  const reaching = heldCoins(after);
  return !isPro && reaching > FREE_COINS && reaching > heldCoins(before)
    ? { status: 'blocked', limit: 'coins', reaching }
    : null;
}

/** False where even holding every coin of these trades would stay within the limit. */
export const mayPassCoinLimit = (
  isPro: boolean,
  coins: Summaries,
  trades: readonly { coinId: string }[],
): boolean =>
  !isPro &&
  new Set(
    [...Array.from(coins.values()).filter(isHeld), ...trades].map(
      ({ coinId }) => coinId,
    ),
  ).size > FREE_COINS;

export const FREE_ALLOWANCE = { imports: FREE_IMPORTS, coins: FREE_COINS };

/** A limit that is counted, rather than a feature that is locked. */
export type Quota = keyof typeof FREE_ALLOWANCE;

/** Imports made with Pro show as no more than the free ones; coins held show as they are. */
export const quotaUsed = (
  quota: Quota,
  { tables, coins }: { tables: SmallTables; coins: Summaries },
): number =>
  quota === 'imports'
    ? Math.min(importsUsed(tables), FREE_IMPORTS)
    : heldCoins(coins);

/** How many of its rows a locked screen shows. */
export const PREVIEW_ROWS = 3;
