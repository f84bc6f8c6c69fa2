import type { Books, CoinBook } from '../../models/book';
import type { PlanLimit, ProFeature } from '../../models/plan';
import { hasOpenLots } from '../fifo';

export { lastAnswerHolds } from './lastAnswer';

const FREE_IMPORTS = 3;
const FREE_COINS = 10;

// Every gate of the free tier. Each gives the limit that refuses, or null.

export const isHeld = (book: CoinBook): boolean =>
  hasOpenLots(book) && !book.isDust;

export const heldCoins = (books: Books): number =>
  Array.from(books.values()).filter(isHeld).length;

export const featureLimit = (
  isPro: boolean,
  feature: ProFeature,
): PlanLimit | null => (isPro ? null : feature);

export const importLimit = (
  isPro: boolean,
  importsUsed: number,
): PlanLimit | null => (isPro || importsUsed < FREE_IMPORTS ? null : 'imports');

const refusesCount = (isPro: boolean, before: number, after: number) =>
  !isPro && after > before && after > FREE_COINS;

/** Refuses only a change that raises the held coins to more than the limit. */
export const coinLimit = (
  isPro: boolean,
  before: Books,
  after: Books,
): PlanLimit | null =>
  refusesCount(isPro, heldCoins(before), heldCoins(after)) ? 'coins' : null;

/** False when no change to these coins can be refused, so none need be replayed to ask. */
export function mayHitCoinLimit(
  isPro: boolean,
  before: Books,
  touched: ReadonlySet<string>,
): boolean {
  const held = heldCoins(before);
  const newcomers = Array.from(touched).filter(coinId => {
    const book = before.get(coinId);
    return !book || !isHeld(book);
  });
  return refusesCount(isPro, held, held + newcomers.length);
}

export const FREE_ALLOWANCE = { imports: FREE_IMPORTS, coins: FREE_COINS };

/** A limit that is counted, rather than a feature that is locked. */
export type Quota = keyof typeof FREE_ALLOWANCE;

/** Imports made with Pro show as no more than the free ones; coins held show as they are. */
export const quotaUsed = (
  quota: Quota,
  { importsUsed, books }: { importsUsed: number; books: Books },
): number =>
  quota === 'imports' ? Math.min(importsUsed, FREE_IMPORTS) : heldCoins(books);
