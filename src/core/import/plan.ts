import type { Trade } from '../../models/trade';
import { compareText } from '../collections';
import { isAboveZero } from '../money';
import {
  dedupeHash,
  HashCounts,
  toTrade,
  UNNAMED_EXCHANGE,
  validateTrade,
} from '../trades';
import { eachOf, stage, type Work } from '../work';
import { INR } from './cells';
import { reasonOf, RowFault } from './faults';
import { findTables } from './header';
import { FEE_SUFFIX, legsOf, storable } from './legs';
import { Rates } from './rates';
import { readTable, type ReadTable } from './table';
import { inTodaysUnits, Tickers } from './tickers';
import type {
  Fill,
  ImportChoices,
  ImportPlan,
  PreviewRow,
  SourceFile,
} from './types';

export interface ImportContext {
  /** The ledger's trades. */
  stored: readonly Trade[];
  batchId: string;
  now: string;
  /** Ids that rise, since they order the trades of one instant. */
  newId: () => string;
}

const hashOf = (fill: Fill) =>
  dedupeHash({
    exchange: fill.exchange || UNNAMED_EXCHANGE,
    executedAt: fill.executedAt,
    symbol: fill.base,
    type: fill.type,
    quantity: fill.quantity.toFixed(),
    price: fill.price.toFixed(),
    quote: fill.quote,
  });

/** An export spells swaps and edited trades in rupees as they now stand, with another hash. */
function addAsExported(present: HashCounts, trade: Trade) {
  const {
    exchange,
    executedAt,
    symbol,
    type,
    quantity,
    priceInr: price,
  } = trade;
  const hash = dedupeHash({
    exchange,
    executedAt,
    symbol,
    type,
    quantity,
    price,
    quote: INR,
  });
  if (hash !== trade.dedupeHash) {
    present.add(hash);
  }
}

const needsRate = ({ fill }: PreviewRow) =>
  fill!.quote !== INR ||
  [fill!.fee, fill!.tds].some(charge => charge && charge.ticker !== INR);

/** Makes the function that turns a row's fill into checked trades. */
function tradeMaker(
  tickers: Tickers,
  rates: Rates,
  { batchId, now, newId }: ImportContext,
) {
  const rateOf = (ticker: string, fill: Fill) => rates.of(ticker, fill);
  return (fill: Fill, hash: string): Trade[] => {
    if (!isAboveZero(fill.quantity)) {
      throw new RowFault({ code: 'invalid', errors: { quantity: 'zero' } });
    }
    let eventId: string | undefined;
    return legsOf(inTodaysUnits(fill), rateOf).map(leg => {
      const { fields, errors } = validateTrade(
        {
          type: leg.type,
          coinId: tickers.coinId(leg.ticker, fill.executedAt),
          symbol: leg.ticker,
          exchange: fill.exchange,
          executedAt: fill.executedAt,
          quantity: storable(leg.quantity),
          priceInr: storable(leg.price),
          feeInr: storable(leg.fee),
          tdsInr: storable(leg.tds),
          note: fill.note,
        },
        now,
      );
      if (errors) {
        throw new RowFault({ code: 'invalid', errors });
      }
      const id = newId();
      return toTrade(fields, {
        id,
        eventId: (eventId ??= id),
        role: !leg.suffix
          ? 'main'
          : leg.suffix === FEE_SUFFIX
          ? 'fee'
          : 'other',
        source: 'import',
        importBatchId: batchId,
        dedupeHash: hash + leg.suffix,
        createdAt: now,
        updatedAt: now,
      });
    });
  };
}

/** What importing these files would do. Throws FileRefused; changes nothing. */
export function* planImport(
  files: readonly SourceFile[],
  choices: ImportChoices,
  context: ImportContext,
): Work<ImportPlan> {
  const { stored } = context;
  const found = files.flatMap(file => findTables(file, choices));
  const share = (index: number) => index / found.length / 2;
  const tables: ReadTable[] = [];
  for (const [index, table] of found.entries()) {
    tables.push(
      yield* stage(readTable(table, choices), share(index), share(index + 1)),
    );
  }
  const halfway = (work: Work<void>) => stage(work, 0.5, 0.5);

  const tickers = new Tickers(choices.links);
  yield* halfway(eachOf(stored, trade => tickers.learn(trade)));
  const rates = new Rates(tickers, choices);
  const filled = ([] as PreviewRow[]).concat(
    ...tables.map(table => table.filled),
  );
  if (filled.some(needsRate)) {
    yield* halfway(rates.learnLedger(stored));
    yield* halfway(eachOf(filled, row => rates.learnFill(row.fill!)));
  }

  const makeTrades = tradeMaker(tickers, rates, context);
  const trades: Trade[] = [];
  const symbols = new Set<string>();
  let repeats = 0;
  for (const [index, table] of tables.entries()) {
    // Files picked together may overlap, so each is matched against those before it.
    const present = new HashCounts();
    yield* stage(
      eachOf(stored.concat(trades), trade => {
        present.add(trade.dedupeHash);
        if (table.summary.preset === 'generic') {
          addAsExported(present, trade);
        }
      }),
      0.5 + share(index),
      0.5 + share(index),
    );
    const seen = new Set<string>();
    const isFirst = (key: string) => seen.size < seen.add(key).size;

    const settle = (row: PreviewRow) => {
      const fill = row.fill!;
      const hash = hashOf(fill);
      const isRepeat = !isFirst(hash);
      if (
        (fill.tradeId && !isFirst(`${hash} ${fill.tradeId}`)) ||
        present.claim(hash)
      ) {
        row.status = 'duplicate';
        return;
      }
      try {
        makeTrades(fill, hash).forEach(trade => {
          trades.push(trade);
          symbols.add(trade.symbol);
        });
        repeats += Number(isRepeat);
      } catch (thrown) {
        row.status = 'error';
        row.reason = reasonOf(thrown);
      }
    };
    yield* stage(
      eachOf(table.filled, settle),
      0.5 + share(index),
      0.5 + share(index + 1),
    );
  }

  const rows = ([] as PreviewRow[]).concat(...tables.map(table => table.rows));
  const counts = { new: 0, duplicate: 0, skipped: 0, error: 0 };
  rows.forEach(row => counts[row.status]++);
  return {
    tables: tables.map(table => table.summary),
    unreadSheets: files
      .flatMap(file => file.sheets)
      .filter(sheet => !found.some(table => table.sheet === sheet))
      .flatMap(sheet => sheet.name ?? []),
    rows,
    counts,
    repeats,
    rates: Array.from(rates.groups.values()).sort((a, b) =>
      compareText(a.key, b.key),
    ),
    newTickers: Array.from(symbols).filter(ticker => tickers.isNew(ticker)),
    trades,
  };
}
