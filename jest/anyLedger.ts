import fc from 'fast-check';
import { HOUR_MS, toInstant } from '../src/core/calendar';
import { ALL_KINDS, KINDS } from '../src/core/trades';
import { trade } from './ledger';

const amount = (least, places) =>
  fc
    .integer({ min: least, max: 3_000_000 })
    .map(units => `${units}e-${places}`);

// Around the turns of a year, a quarter and an instalment, so that moves cross them.
const TURNS = [
  '2022-03-31T18:30Z',
  '2025-03-31T18:30Z',
  '2025-06-15T18:30Z',
  '2025-06-30T18:30Z',
].map(Date.parse);

const { buy, sell, transfer_in, transfer_out } = KINDS;
const MOSTLY_PLAIN = ALL_KINDS.concat(
  ...Array(4).fill([buy, sell, transfer_in, transfer_out]),
);

export const anyTrade = ({
  kinds = MOSTLY_PLAIN,
  symbols = ['BTC', 'ETH'],
  hours = 30,
} = {}) =>
  fc
    .record({
      turn: fc.constantFrom(...TURNS),
      hour: fc.noBias(fc.integer({ min: -hours, max: hours })),
      kind: fc.noBias(fc.constantFrom(...kinds)),
      // Near enough for a network fee, a larger shortfall, and no pair.
      quantity: fc.oneof(
        fc.constantFrom('1', '0.99', '0.9', '2'),
        amount(1, 6),
      ),
      symbol: fc.constantFrom(...symbols),
      price: amount(0, 3),
      exchange: fc.constantFrom('WazirX', 'wazir x', 'CoinDCX', 'Binance'),
      feeInr: amount(0, 5),
      tdsInr: amount(0, 5),
    })
    .map(({ turn, hour, kind, quantity, symbol, price, ...fields }) =>
      trade(`2025-01-01 ${kind.type} ${quantity} ${symbol} ${price}`, {
        ...fields,
        label: kind.label,
        executedAt: toInstant(turn + hour * HOUR_MS),
      }),
    );

export const ledgerOf = (each, minLength = 1, maxLength = 60) =>
  fc.array(each, { minLength, maxLength, size: 'max' });
