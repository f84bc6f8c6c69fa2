import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { startApp } from '../../../jest/app';
import { phone } from '../../../jest/phone';
import { findButton, see, showScreens, tap } from '../../../jest/phone/screens';
import { createBilling } from '../../services/billing';
import { Checkout } from './Checkout';

const { store } = phone;
const BUY = /^Get Pro for ₹1,499\.00/;
const RESTORE = 'Restore purchase';

async function openCheckout() {
  const config = { PRO_DEBUG_BILLING: 'store' };
  const app = await startApp({ billing: createBilling({ config }) });
  await showScreens(app, { Paywall: Checkout });
  return app;
}

const expectPro = ({ pro }, isPro) =>
  waitFor(() => expect(pro.getState()).toEqual({ isPro, isPending: false }));

test('a purchase gives Pro and is finished, and a lapse ends it', async () => {
  const app = await openCheckout();
  await tap(BUY);
  await expectPro(app, true);
  expect(store.listed).toMatchObject([{ isFinished: true }]);
  store.expire();
  await act(app.resume);
  await expectPro(app, false);
});

test.each([
  ['cancelled', /^Purchase cancelled/],
  ['declined', /^The purchase did not go through/],
])('a %s purchase says so, and can be tried again', async (payment, words) => {
  const app = await openCheckout();
  store.payment = payment;
  await tap(BUY);
  await see(words);
  store.payment = 'paid';
  await tap(BUY);
  await expectPro(app, true);
});

test('a pending payment allows no second one, and becomes Pro', async () => {
  const app = await openCheckout();
  store.payment = 'delayed';
  await tap(BUY);
  await see('Payment pending');
  expect(await findButton(BUY)).toBeDisabled();
  expect(store.listed.some(({ isFinished }) => isFinished)).toBe(false);

  store.payment = 'declined';
  expect(await app.pro.purchase()).toBe('pending');
  await tap(RESTORE);
  await waitFor(async () => expect(await findButton(RESTORE)).not.toBeBusy());
  expect(store.purchasesStarted).toBe(1);
  expect(screen.getByText('Payment pending')).toBeOnTheScreen();
  expect(screen.queryByText(/^Nothing to restore/)).toBeNull();

  await act(store.confirmPayment);
  await expectPro(app, true);
});

test('Restore finds nothing, then a subscription from another phone', async () => {
  const app = await openCheckout();
  await tap(RESTORE);
  await see(/^Nothing to restore/);
  store.ownedElsewhere = true;
  await tap(RESTORE);
  await expectPro(app, true);
});

if (Platform.OS === 'ios') {
  test('closing the sign-in sheet of a Restore is no failure', async () => {
    const app = await openCheckout();
    store.cancelsSignIn = true;
    expect(await act(app.pro.restore)).toBe('signInCancelled');
    await tap(RESTORE);
    await waitFor(async () => expect(await findButton(RESTORE)).not.toBeBusy());
    expect(screen.queryByText(/could not be|Nothing to|cancelled/)).toBeNull();
  });
}
