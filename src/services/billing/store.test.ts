import { startApp } from '../../../jest/app';
import { createStoreBilling } from './store';

const purchase = fields => ({
  token: 'token-1',
  productIds: ['pro'],
  state: 'purchased',
  isVerified: true,
  isSuspended: false,
  isFinished: true,
  ...fields,
});

const OFFERS = [
  { token: 'trial', isBasePlan: false, price: '₹0.00', period: 'P1W' },
  { token: 'base', isBasePlan: true, price: '₹1,499.00', period: 'P6M' },
];

function scripted(listed = []) {
  const native = {
    listed,
    start: jest.fn(async () => {}),
    getOffers: jest.fn(async () => OFFERS),
    getPurchases: jest.fn(async () => native.listed),
    buy: jest.fn(),
    finish: jest.fn(async () => {}),
    sync: jest.fn(async () => {}),
    onPurchasesChanged: listener => (native.announce = listener),
  };
  const billing = createStoreBilling(native, {
    productId: 'pro',
    manageUrl: '',
  });
  return { native, billing };
}

async function started(listed) {
  const { native, billing } = scripted(listed);
  const { pro } = await startApp({ billing });
  return { native, pro };
}

describe('what the store lists', () => {
  // Neither store lists a subscription that has stopped, and both list one in grace as active.
  test.each([
    ['active, cancelled with time left, or in grace', [{}], true, false],
    ['a delayed payment', [{ state: 'pending' }], false, true],
    [
      'on hold or paused, listed as suspended',
      [{ isSuspended: true }],
      false,
      false,
    ],
    ['in billing retry, expired or refunded, and unlisted', [], false, false],
    [
      'expired or refunded, and still unfinished',
      [{ state: 'ended' }],
      false,
      false,
    ],
    ['unverified', [{ isVerified: false }], false, false],
    ['another product', [{ productIds: ['other'] }], false, false],
    ['an unknown state', [{ state: 'unknown' }], false, false],
    ['active beside a pending one', [{ state: 'pending' }, {}], true, false],
  ])('%s', async (_, listed, isPro, isPending) => {
    const { pro } = await started(listed.map(purchase));
    expect(pro.getState()).toEqual({ isPro, isPending });
  });

  test('a change that the store announces starts and ends Pro', async () => {
    const { native, pro } = await started();
    native.listed = [purchase()];
    await native.announce();
    expect(pro.getState().isPro).toBe(true);
    native.listed = [];
    await native.announce();
    expect(pro.getState().isPro).toBe(false);
  });
});

describe('finishing', () => {
  test('only what is verified, paid and unfinished is finished', async () => {
    const { native } = await started([
      purchase({ token: 'new', isFinished: false }),
      purchase({ token: 'ended', isFinished: false, state: 'ended' }),
      purchase({ token: 'old' }),
      purchase({ token: 'unpaid', isFinished: false, state: 'pending' }),
      purchase({ token: 'forged', isFinished: false, isVerified: false }),
    ]);
    expect(native.finish.mock.calls).toEqual([['new'], ['ended']]);
  });

  test('a failure withholds nothing, and is tried again', async () => {
    const { native, billing } = scripted([purchase({ isFinished: false })]);
    native.finish.mockRejectedValueOnce(new Error('offline'));
    expect(await billing.isPro()).toBe(true);
    await billing.isPro();
    expect(native.finish).toHaveBeenCalledTimes(2);
  });
});

describe('buying', () => {
  test.each([
    ['completed', [{}], 'purchased'],
    ['completed', [{ state: 'pending' }], 'pending'],
    ['completed', [{ isVerified: false }], 'failed'],
    ['alreadyOwned', [{}], 'purchased'],
    ['alreadyOwned', [{ isSuspended: true }], 'failed'],
    ['pending', [], 'pending'],
    ['cancelled', [], 'cancelled'],
  ])('%s with %j ends as %s', async (ending, listed, outcome) => {
    const { native, pro } = await started();
    native.buy.mockImplementation(async () => {
      native.listed = listed.map(purchase);
      return ending;
    });
    expect(await pro.purchase()).toBe(outcome);
    expect(native.buy.mock.calls).toEqual([['pro', 'base']]);
    expect(pro.getState()).toEqual({
      isPro: outcome === 'purchased',
      isPending: outcome === 'pending',
    });
  });

  test('a refusal by the store is a failed purchase', async () => {
    const { native, pro } = await started();
    native.buy.mockRejectedValue(new Error('declined'));
    expect(await pro.purchase()).toBe('failed');
  });

  test('Ask to Buy stops being pending once approved', async () => {
    const { native, pro } = await started();
    native.buy.mockResolvedValue('pending');
    await pro.purchase();
    native.listed = [purchase()];
    await native.announce();
    native.listed = [];
    await native.announce();
    expect(pro.getState()).toEqual({ isPro: false, isPending: false });
  });
});

test('the offer is the base plan, as the store words it', async () => {
  const { native, billing } = scripted();
  expect(await billing.offer()).toEqual({
    price: '₹1,499.00',
    period: { unit: 'month', count: 6 },
  });
  native.getOffers.mockResolvedValue([]);
  await expect(billing.offer()).rejects.toThrow('no plan');
});

test('only Restore syncs with the store', async () => {
  const { native, pro } = await started();
  await pro.refresh();
  expect(native.sync).not.toHaveBeenCalled();
  expect(await pro.restore()).toBe('nothingToRestore');
  native.sync.mockImplementation(async () => (native.listed = [purchase()]));
  expect(await pro.restore()).toBe('restored');
  expect(pro.getState().isPro).toBe(true);
});

test('it connects once, and again only after a failure', async () => {
  const { native, billing } = scripted([purchase()]);
  native.start.mockRejectedValueOnce(new Error('no store'));
  await expect(billing.isPro()).rejects.toThrow('no store');
  expect(await billing.isPro()).toBe(true);
  await billing.offer();
  expect(native.start).toHaveBeenCalledTimes(2);
});
