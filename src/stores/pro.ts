import { createStore } from 'zustand/vanilla';
import { isRecord } from '../core/collections';
import { featureLimit, lastAnswerHolds } from '../core/entitlements';
import type { Blocked } from '../models/outcome';
import type { ProFeature } from '../models/plan';
import type { PurchaseOutcome, RestoreEnding } from '../services/billing/types';
import type { Services } from '../services/types';
import { blocked } from './outcome';
import { createQueue } from './queue';

const KEY = 'pro';

export interface ProState {
  isPro: boolean;
  isPending: boolean;
}

export type RestoreOutcome = RestoreEnding | 'unreachable';

const ACTIVE: ProState = { isPro: true, isPending: false };

export function createProStore({ billing, clock, preferences }: Services) {
  const store = createStore<ProState>(() => ({
    isPro: false,
    isPending: false,
  }));
  const inTurn = createQueue();
  let lastAnswer = { isPro: false, proCheckedAt: '' };

  // Shown before it is stored: a full disk must not withhold what was paid for.
  async function accept(answer: ProState) {
    lastAnswer = { isPro: answer.isPro, proCheckedAt: clock.now() };
    store.setState(answer);
    await preferences.write(KEY, lastAnswer).catch(() => {});
  }

  function showLastAnswer() {
    const { isPro, proCheckedAt } = lastAnswer;
    store.setState({
      isPro: isPro && lastAnswerHolds(proCheckedAt, clock.now()),
    });
  }

  async function recall() {
    const stored = await preferences.read(KEY);
    if (isRecord(stored) && typeof stored.proCheckedAt === 'string') {
      lastAnswer = {
        isPro: stored.isPro === true,
        proCheckedAt: stored.proCheckedAt,
      };
      showLastAnswer();
    }
  }

  async function ask(): Promise<ProState> {
    return (await billing.isPro())
      ? ACTIVE
      : { isPro: false, isPending: await billing.isPending() };
  }

  const refresh = () => inTurn(() => ask().then(accept, showLastAnswer));
  const grant = () => inTurn(() => accept(ACTIVE));

  billing.onStatusChange(refresh);

  return {
    ...store,
    refresh,

    /** Runs a Pro feature's action, or gives the limit that refuses it. */
    async gate<Result>(
      feature: ProFeature,
      action: () => Promise<Result>,
    ): Promise<Result | Blocked> {
      const limit = featureLimit(store.getState().isPro, feature);
      return limit ? blocked(limit) : action();
    },

    /** Shows the last answer at once, then asks the store. */
    async load(): Promise<void> {
      await inTurn(recall);
      await refresh();
    },

    async purchase(): Promise<PurchaseOutcome> {
      // A second payment for the same thing is never started.
      if (store.getState().isPending) {
        return 'pending';
      }
      const status = await billing.purchase().catch(() => 'failed' as const);
      // It stands even if the store cannot be asked again just now.
      store.setState({ isPending: status === 'pending' });
      await (status === 'purchased' ? grant() : refresh());
      return status;
    },

    async restore(): Promise<RestoreOutcome> {
      try {
        const ending = await billing.restore();
        await (ending === 'restored' ? grant() : refresh());
        return ending;
      } catch {
        return 'unreachable';
      }
    },
  };
}

export type ProStore = ReturnType<typeof createProStore>;
