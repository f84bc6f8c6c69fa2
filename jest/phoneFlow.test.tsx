// The whole app through the phone's files, where the browser tests take the web twins.
import {
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import App from '../App';
import { phone } from './phone';

// The price queries' timers would keep Jest running for minutes.
jest.useFakeTimers({ advanceTimers: true });

const SOON = { timeout: 20_000 };
const see = text => screen.findAllByText(text, {}, SOON);
const tap = async text => fireEventAsync.press((await see(text))[0]);
const tapIcon = async label =>
  fireEventAsync.press(await screen.findByLabelText(label, {}, SOON));

function offerFiles(...paths) {
  phone.sheets.toPick = paths.map(name => ({
    name,
    content: readFileSync(name),
  }));
}

test('a new user imports CoinDCX’s files, reads the tax and shares Schedule VDA', async () => {
  render(<App />);
  await tap('Next');
  await tap('Next');
  await tap('I understand');

  await tap('Import CSV');
  offerFiles(
    'samples/coindcx-order-history.csv',
    'samples/coindcx-insta-history.csv',
  );
  await tap('Choose files');
  await tap('Import 9 rows');
  await tap('Done');
  expect(phone.disk.files.size).toBe(0);

  await tap('Bitcoin');
  await tap('Simulate sell');
  await tap('All');
  await see('Left after tax');
  await tapIcon('Close');
  await tapIcon('Back');

  await tap('Market');
  await see('Tether');
  await tap('Trades');
  await tap('Sold 0.5 ETH');
  await see('Edit trade');
  await tapIcon('Back');

  await tap('Tax');
  await tap('See 2025-26');
  expect(screen.getByTestId('payable')).toHaveTextContent('₹33,369.80');

  await tap('Schedule VDA');
  await tap('Unlock with Pro');
  await tap(/^Get Pro for/);
  await tap('Export Schedule VDA');
  // The dialog's question, not the chip on the screen below it.
  await fireEventAsync.press((await see('Sale fees deducted')).pop());
  await tap('Share');
  await waitFor(
    () =>
      expect(phone.sheets.shared).toMatchObject([
        { name: 'schedule-vda-2025-26.csv' },
      ]),
    SOON,
  );
}, 180_000);
