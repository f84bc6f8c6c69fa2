import type {
  Spec,
  StorePurchase,
} from '../../../modules/store-billing/src/NativeStoreBilling';
import type { Billing, Period } from './types';

const UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

function readPeriod(duration: string): Period {
  const [, count, letter] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  if (!letter) {
    throw new Error(`The store gave an unknown period: ${duration}`);
  }
  return { unit: UNITS[letter as keyof typeof UNITS], count: Number(count) };
}

// No date is checked: both stores keep a subscription listed through its grace period.
const grantsPro = ({ state, isSuspended }: StorePurchase) =>
  state === 'purchased' && !isSuspended;

const awaitsPayment = ({ state }: StorePurchase) => state === 'pending';

const needsFinishing = ({ state, isFinished }: StorePurchase) =>
  !isFinished && (state === 'purchased' || state === 'ended');

/** Decides what the native module's answers mean. */
export function createStoreBilling(
  native: Spec,
  { productId, manageUrl }: { productId: string; manageUrl: string },
): Billing {
  let connection: Promise<void> | undefined;
  // StoreKit reports Ask to Buy once, and never lists it.
  let awaitsApproval = false;

  function connect() {
    connection ??= native.start().catch(error => {
      connection = undefined;
      throw error;
    });
    return connection;
  }

  async function purchases() {
    await connect();
    const ours = (await native.getPurchases()).filter(
      ({ isVerified, productIds }) =>
        isVerified && productIds.includes(productId),
    );
    // Play refunds what is not acknowledged in 3 days. Every check tries again.
    ours
      .filter(needsFinishing)
      .forEach(({ token }) => native.finish(token).catch(() => {}));
    if (ours.some(grantsPro)) {
      awaitsApproval = false;
    }
    return ours;
  }

  async function basePlan() {
    await connect();
    const offers = await native.getOffers(productId);
    const plan = offers.find(({ isBasePlan }) => isBasePlan);
    if (!plan) {
      throw new Error(`The store has no plan for ${productId}`);
    }
    return plan;
  }

  const isPro = async () => (await purchases()).some(grantsPro);
  const isPending = async () =>
    (await purchases()).some(awaitsPayment) || awaitsApproval;

  return {
    isTest: false,
    manageUrl,
    isPro,
    isPending,
    async offer() {
      const { price, period } = await basePlan();
      return { price, period: readPeriod(period) };
    },
    async purchase() {
      const ending = await native.buy(productId, (await basePlan()).token);
      awaitsApproval ||= ending === 'pending';
      if (ending === 'pending' || ending === 'cancelled') {
        return ending;
      }
      if (await isPro()) {
        return 'purchased';
      }
      return (await isPending()) ? 'pending' : 'failed';
    },
    async restore() {
      await connect();
      const ending = await native.sync();
      if (await isPro()) {
        return 'restored';
      }
      return ending === 'cancelled' ? 'signInCancelled' : 'nothingToRestore';
    },
    onStatusChange: listener => void native.onPurchasesChanged(listener),
  };
}
