import { clockAt, startApp } from '../../jest/app';
import { LOCAL_BILLING_KEY } from '../services/billing/local';
import { memoryPreferences } from '../services/preferences/memory';

const CHECKED = '2026-01-01T00:00:00.000Z';

async function proThenOffline(now) {
  const preferences = memoryPreferences();
  await startApp({ preferences, isPro: true, clock: clockAt(CHECKED) });
  await preferences.write(LOCAL_BILLING_KEY, { unreachable: true });
  return startApp({ preferences, clock: clockAt(now) });
}

describe('when the store cannot be reached', () => {
  test.each([
    ['2026-01-31T00:00:00.000Z', true],
    ['2026-01-31T00:00:00.001Z', false],
    ['2025-12-31T00:00:00.000Z', true],
    ['2025-01-01T00:00:00.000Z', false],
  ])('at %s, Pro checked on 1 January is %s', async (now, isPro) => {
    const { pro } = await proThenOffline(now);
    expect(pro.getState().isPro).toBe(isPro);
  });

  test('failed checks do not prolong Pro, and an answer brings it back', async () => {
    const { pro, services } = await proThenOffline('2026-01-30T00:00:00.000Z');
    services.clock.instant = '2026-02-01T00:00:00.000Z';
    await pro.refresh();
    expect(pro.getState().isPro).toBe(false);
    await services.billing.script({ unreachable: false, isPro: true });
    await pro.refresh();
    expect(pro.getState().isPro).toBe(true);
  });

  test('purchase and restore say so, and take nothing away', async () => {
    const { pro } = await proThenOffline(CHECKED);
    expect(await pro.purchase()).toBe('failed');
    expect(await pro.restore()).toBe('unreachable');
    expect(pro.getState().isPro).toBe(true);
  });

  test.each([
    null,
    'yes',
    { isPro: true },
    { isPro: true, proCheckedAt: 'soon' },
  ])('a damaged last answer, %j, is not Pro', async stored => {
    const preferences = memoryPreferences();
    await preferences.write('pro', stored);
    await preferences.write(LOCAL_BILLING_KEY, { unreachable: true });
    const { pro } = await startApp({ preferences });
    expect(pro.getState().isPro).toBe(false);
  });
});

test('a lapse is noticed on return to the foreground', async () => {
  const app = await startApp({ isPro: true });
  await app.services.preferences.write(LOCAL_BILLING_KEY, { isPro: false });
  expect(app.pro.getState().isPro).toBe(true);
  await app.resume();
  expect(app.pro.getState().isPro).toBe(false);
});

test('a full disk does not withhold Pro', async () => {
  const preferences = memoryPreferences();
  await preferences.write(LOCAL_BILLING_KEY, { isPro: true });
  preferences.write = () => Promise.reject(new Error('disk full'));
  const { pro } = await startApp({ preferences });
  expect(pro.getState().isPro).toBe(true);
});
