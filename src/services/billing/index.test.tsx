import { memoryPreferences } from '../preferences/memory';
import { createBilling } from '.';
import { LOCAL_BILLING_KEY } from './local';

jest.mock('../../../modules/store-billing/src/NativeStoreBilling', () => ({
  __esModule: true,
  default: { start: async () => {}, getPurchases: async () => [] },
}));

afterEach(() => (global.__DEV__ = true));

test.each([
  ['a debug build', true, {}, true],
  [
    'a debug build set to the store',
    true,
    { PRO_DEBUG_BILLING: 'store' },
    false,
  ],
  ['a release build', false, {}, false],
])('the local flag in %s', async (_, isDebug, config, isPro) => {
  const preferences = memoryPreferences();
  await preferences.write(LOCAL_BILLING_KEY, { isPro: true });
  global.__DEV__ = isDebug;
  expect(await createBilling({ config, preferences }).isPro()).toBe(isPro);
});
