import type { LedgerChange, SmallTables } from '../../models/tables';
import type { TradeFields } from '../../models/trade';
import {
  DAY_MS,
  MINUTE_MS,
  startOfYear,
  taxYearOf,
  toEpochMs,
  toInstant,
} from '../calendar';
import { manualEvent, moveLegs, swapLegs, type EventLeg } from '../trades';

export const SAMPLE_BATCH_ID = 'sample';

/** While this holds, every trade in the ledger is part of the sample. */
export const hasSample = ({
  importBatches,
}: Partial<Pick<SmallTables, 'importBatches'>>): boolean =>
  importBatches?.some(({ id }) => id === SAMPLE_BATCH_ID) ?? false;

const BTC = { coinId: 'bitcoin', symbol: 'BTC' };
const ETH = { coinId: 'ethereum', symbol: 'ETH' };
const SOL = { coinId: 'solana', symbol: 'SOL' };
const DOGE = { coinId: 'dogecoin', symbol: 'DOGE' };
const USDT = { coinId: 'tether', symbol: 'USDT' };

/** Two lots sold in order, a loss that gives no relief, a swap, a move and a reward. */
function sampleEvents(now: string): EventLeg[][] {
  const start = toEpochMs(startOfYear(taxYearOf(now)));
  const atMinute = (ms: number) => toInstant(ms - (ms % MINUTE_MS));
  const lastYear = (day: number) => atMinute(start - (364.5 - day) * DAY_MS);
  // Spread over the year so far, so that it has sales on any day.
  const thisYear = (part: number) =>
    atMinute(start + (toEpochMs(now) - start) * part);
  const one = (
    executedAt: string,
    type: TradeFields['type'],
    coin: typeof BTC,
    quantity: string,
    priceInr: string,
    rest: Partial<TradeFields> = {},
  ): EventLeg[] => [
    {
      role: 'main',
      fields: {
        ...coin,
        executedAt,
        type,
        quantity,
        priceInr,
        exchange: 'CoinDCX',
        feeInr: '0',
        tdsInr: '0',
        ...rest,
      },
    },
  ];
  const exchange = 'WazirX';
  return [
    one(lastYear(20), 'buy', BTC, '0.02', '5400000', { feeInr: '216' }),
    one(lastYear(75), 'buy', ETH, '0.8', '190000', { exchange }),
    one(lastYear(140), 'buy', BTC, '0.02', '6200000', { feeInr: '248' }),
    one(lastYear(200), 'buy', DOGE, '3000', '28'),
    one(lastYear(260), 'sell', ETH, '0.2', '260000', {
      exchange,
      tdsInr: '520',
    }),
    one(thisYear(0.1), 'buy', USDT, '600', '88'),
    swapLegs({
      exchange: 'CoinDCX',
      executedAt: thisYear(0.25),
      given: { ...USDT, quantity: '500' },
      received: { ...SOL, quantity: '4' },
      valueInr: '45000',
      tdsInr: '450',
    }),
    moveLegs({
      ...ETH,
      exchange,
      executedAt: thisYear(0.4),
      quantity: '0.3',
      to: 'CoinDCX',
      arrived: '0.3',
    }),
    one(thisYear(0.55), 'sell', BTC, '0.03', '8400000', {
      feeInr: '504',
      tdsInr: '2515',
    }),
    one(thisYear(0.7), 'transfer_in', SOL, '0.05', '12000', {
      label: 'reward',
    }),
    one(thisYear(0.85), 'sell', DOGE, '2000', '17', { tdsInr: '340' }),
  ];
}

export function sampleChange(
  now: string,
  stamp: string,
  newId: () => string,
): LedgerChange {
  const events = sampleEvents(now);
  return {
    put: {
      trades: events.flatMap(legs => manualEvent(legs, newId, stamp)),
      importBatches: [
        {
          id: SAMPLE_BATCH_ID,
          exchangePreset: '',
          fileName: '',
          importedAt: now,
          rowCount: events.length,
          skippedCount: 0,
          status: 'active',
          isFree: true,
        },
      ],
    },
  };
}
