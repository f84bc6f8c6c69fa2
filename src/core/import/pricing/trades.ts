import type { Trade, TradeFields } from '../../../models/trade';
import { DAY_MS, MINUTE_MS } from '../../calendar';
import { entryOf } from '../../collections';
import { dedupeHash, isTransfer, toTrade, validateTrade } from '../../trades';
import { eachOf, stage, type Work } from '../../work';
import {
  leaveOut,
  moneyOf,
  type Entry,
  type EntryFile,
  type LeftOutReason,
} from '../entries';
import { minuteOf, type SaidRow } from '../identity/said';
import { isMoney } from '../reading';
import type { Fill } from '../reading/types';
import type { Tickers } from '../tickers';
import { DOLLAR_COINS } from './dollars';
import { legsOf, type Leg } from './legs';
import { needsRates, tickersToPrice, type Rates } from './rates';

export const makesTrades = ({ state, fill, source, lead }: Entry): boolean =>
  lead ? makesTrades(lead) : state === 'open' && !source.waits && Boolean(fill);

const NO_RATES: never[] = [];

/** The tickers of the rows that are to make trades. */
export function* tickersOf(files: readonly EntryFile[]): Work<Set<string>> {
  const tickers = new Set<string>();
  for (const { entries } of files) {
    yield* eachOf(entries, entry => {
      const { fill } = entry;
      if (fill && !fill.exported?.coinId && makesTrades(entry)) {
        tickers.add(fill.base).add(fill.quote);
        fill.fees.forEach(({ ticker }) => tickers.add(ticker));
        fill.alsoGiven?.forEach(({ ticker }) => tickers.add(ticker));
      }
    });
  }
  return new Set(Array.from(tickers).filter(ticker => !isMoney(ticker)));
}

/** How many trades the rows' own sides come to, without making them. */
export function* sidesOfRows(files: readonly EntryFile[]): Work<number> {
  let sides = 0;
  for (const { entries } of files) {
    yield* eachOf(entries, entry => {
      if (makesTrades(entry)) {
        const { type, quote } = entry.fill!;
        sides += isTransfer(type) || isMoney(quote) ? 1 : 2;
      }
    });
  }
  return sides;
}

/** By coin id, the days since 1970 on which a row needs its rate. */
export function* daysToPrice(
  files: readonly EntryFile[],
  /** Duplicates whose charges may be added to what is stored. */
  charging: ReadonlySet<Entry>,
  tickers: Tickers,
): Work<Map<string, Set<number>>> {
  const days = new Map<string, Set<number>>();
  const anyDay = new Set<number>();
  for (const { entries } of files) {
    yield* eachOf(entries, entry => {
      const { fill, source } = entry;
      if (
        fill &&
        (makesTrades(entry) || charging.has(entry)) &&
        needsRates(fill)
      ) {
        const minute = source.minute ?? minuteOf(fill.time.at);
        const day = Math.floor((minute * MINUTE_MS) / DAY_MS);
        anyDay.add(day);
        for (const ticker of tickersToPrice(fill)) {
          const coinId = tickers.coinId(ticker, minute);
          entryOf(days, coinId, () => new Set<number>()).add(day);
        }
      }
    });
  }
  if (anyDay.size > 0) {
    DOLLAR_COINS.forEach(ticker => days.set(tickers.coinId(ticker, 0), anyDay));
  }
  return days;
}

export interface Making {
  tickers: Tickers;
  rates: Rates;
  now: string;
  /** With their ids, it orders the trades of one instant. */
  createdAt: (file: EntryFile) => string;
  stamp: string;
}

function checked(fill: Fill, leg: Leg, coinId: string, now: string | null) {
  return validateTrade(
    {
      type: leg.type,
      label: leg.label,
      coinId,
      symbol: leg.ticker,
      exchange: fill.exchange,
      executedAt: fill.time.at,
      quantity: leg.quantity,
      priceInr: leg.priceInr,
      feeInr: leg.feeInr,
      tdsInr: leg.tdsInr,
      note: fill.note,
    },
    now,
  );
}

function eventOf(
  { source, fill }: Entry & { fill: Fill },
  file: EntryFile,
  { tickers, rates, now, createdAt, stamp }: Making,
): Trade[] | LeftOutReason {
  const row = source as SaidRow;
  const used = needsRates(fill) ? rates.of(fill) : NO_RATES;
  if ('missing' in used) {
    return { code: 'noRate', ticker: used.missing };
  }
  const legs = legsOf(fill, used);
  const hash = dedupeHash({
    exchange: row.exchange,
    executedAt: fill.time.at,
    symbol: row.base,
    type: row.type,
    quantity: row.quantity,
    price: row.price,
    quote: row.quote,
  });
  const trades: Trade[] = [];
  for (const leg of legs) {
    if (leg.quantity === '0' || leg.quantity[0] === '-') {
      return { code: 'feeTooLarge' };
    }
    const named = leg.role === 'main' && fill.exported?.coinId;
    const coinId = named
      ? tickers.exportedCoinId(named, leg.ticker)
      : tickers.coinId(leg.ticker, row.minute);
    const { fields, errors } = checked(fill, leg, coinId, now);
    if (errors) {
      return { code: 'invalid', errors };
    }
    trades.push(
      toTrade(fields, {
        id: trades.length === 0 ? row.id : `${row.id}.${trades.length}`,
        eventId: row.id,
        role: leg.role,
        rateSource: leg.rateSource,
        source: 'import',
        importBatchId: file.batchId,
        dedupeHash: hash,
        createdAt: createdAt(file),
        updatedAt: stamp,
      }),
    );
  }
  if (used.length > 0) {
    row.rates = used;
    row.fill = moneyOf(fill);
  }
  return trades;
}

/** An exported trade comes back as it was, whatever an earlier version allowed of it. */
export function exportedFields(
  fill: Fill,
  symbol: string,
): TradeFields | undefined {
  const [leg, ...more] = legsOf(fill, NO_RATES);
  return more.length === 0 && !needsRates(fill)
    ? checked(fill, { ...leg!, ticker: symbol }, fill.exported!.coinId, null)
        .fields
    : undefined;
}

/** Makes the open rows' trades, and leaves out the rows that cannot make any. */
export function* makeTrades(
  files: readonly EntryFile[],
  making: Making,
): Work<Trade[]> {
  const trades: Trade[] = [];
  const total = files.reduce((sum, file) => sum + file.entries.length, 0);
  let done = 0;
  for (const file of files) {
    const withMain = new Set(
      file.entries
        .filter(({ exported }) => exported?.role === 'main')
        .map(entry => entry.lead ?? entry),
    );
    const make = (entry: Entry) => {
      const { exported, lead, source } = entry;
      if (!makesTrades(entry)) {
        return;
      }
      if (exported) {
        source.eventId = exported.eventId;
        const fields = exportedFields(entry.fill!, exported.symbol)!;
        fields.coinId = making.tickers.exportedCoinId(
          fields.coinId,
          fields.symbol,
        );
        trades.push(
          toTrade(fields, {
            ...exported,
            role: lead || withMain.has(entry) ? exported.role : 'main',
            importBatchId: file.batchId,
          }),
        );
        return;
      }
      const event = eventOf(entry as Entry & { fill: Fill }, file, making);
      if (Array.isArray(event)) {
        event.forEach(trade => trades.push(trade));
      } else {
        leaveOut(entry, file, event);
      }
    };
    const from = done / total;
    done += file.entries.length;
    yield* stage(eachOf(file.entries, make), from, done / total);
  }
  return trades;
}
