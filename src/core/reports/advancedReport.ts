import type {
  Books,
  Disposal,
  Receipt,
  TaxYear,
  WriteOff,
} from '../../models/book';
import type { CheckList } from '../../models/checks';
import type { FeeReading } from '../../models/filing';
import type { Trade } from '../../models/trade';
import { indiaDate } from '../calendar';
import { thingsToCheck } from '../checks';
import { exchangeNames, receiptsIn, tradesIn, writeOffsIn } from '../fifo';
import { duesOf, type Dues } from '../filing/dues';
import { atLeastZero, type Decimal } from '../money';
import { gainUnder } from '../tax';
import { compareTrades } from '../trades';
import { stagesOf, type Work } from '../work';
import { chargesByExchange, type ChargesByExchange } from './charges';
import { closingHoldings, type ClosingHoldings } from './closingHoldings';
import { ofAllBooks } from './periods';
import type { ReportLedger } from './reportLedger';
import { returnSheet, type ReturnSheet } from './returnSheet';

/** The return's figures, and all the working behind them. */
export interface AdvancedReport extends ReturnSheet {
  madeAt: string;
  /** Null before the flat rate. */
  dues: Dues | null;
  receipts: Receipt[];
  writeOffs: WriteOff[];
  charges: ChargesByExchange;
  holdings: ClosingHoldings;
  checks: CheckList;
  /** The year's events, and those that opened the lots it sold, at an estimated rupee rate. */
  estimatedRates: number;
  /** The events in which one coin was given for another. */
  swaps: ReadonlySet<string>;
  exchangeNames: ReadonlyMap<string, string>;
}

/** A disposal's part of the year's taxable income. */
export const taxablePart = (disposal: Disposal, reading: FeeReading): Decimal =>
  atLeastZero(gainUnder(disposal, reading));

const eventsOf = (
  trades: readonly Trade[],
  counts: (trade: Trade) => boolean,
) => new Set(trades.filter(counts).map(trade => trade.eventId));

const swapsIn = (books: Books) =>
  eventsOf(
    Array.from(books.values()).flatMap(book => book.trades),
    ({ role, type }) => role === 'other' && (type === 'buy' || type === 'sell'),
  );

const inTradeOrder = <Item extends { trade: Trade }>(items: Item[]) =>
  items.sort((a, b) => compareTrades(a.trade, b.trade));

export function* advancedReport(
  ledger: ReportLedger,
  year: TaxYear,
  now: string,
): Work<AdvancedReport> {
  const { coins, tables, books } = ledger;
  const trades = ofAllBooks(books, year, tradesIn);
  const names = exchangeNames(coins);
  const stage = stagesOf([trades.length, trades.length]);
  const sheet = yield* stage(0, returnSheet(ledger, year));
  const charges = yield* stage(1, chargesByExchange(trades, names));
  const lotsSold = sheet.schedule.rows.flatMap(
    ({ disposal }) => disposal.lot?.trade ?? [],
  );
  return {
    ...sheet,
    madeAt: now,
    dues: duesOf(coins, tables, year, indiaDate(now)),
    receipts: inTradeOrder(ofAllBooks(books, year, receiptsIn)),
    writeOffs: inTradeOrder(ofAllBooks(books, year, writeOffsIn)),
    charges,
    holdings: closingHoldings(books, year),
    checks: thingsToCheck(ledger, { year }),
    estimatedRates: eventsOf(
      trades.concat(lotsSold),
      trade => trade.rateSource === 'estimate',
    ).size,
    swaps: swapsIn(books),
    exchangeNames: names,
  };
}
