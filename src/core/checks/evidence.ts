import type { CoinBook } from '../../models/book';
import type { OutsideCheck } from '../../models/checks';
import type { FixOf } from '../../models/fixes';
import type { ImportedFile } from '../../models/imports';
import type { CoinSummary, Summaries } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import type { Trade } from '../../models/trade';
import {
  DAY_MS,
  INDIA_OFFSET_MINUTES,
  MINUTE_MS,
  shiftInstant,
  taxYearOf,
  toEpochMs,
} from '../calendar';
import { coinName } from '../coins';
import { compareText } from '../collections';
import { replayCoin, type ReplayedBook } from '../fifo';
import { fileWithAssumedZone, ZONE_OFFSETS } from '../import';
import { decimal, roundToPaise, ZERO, type Decimal } from '../money';
import { placeIn } from '../sort';
import { compareTrades, exchangeKey, OFF_EXCHANGE_KEY } from '../trades';
import { eachOf, type Work } from '../work';
import type { Gap } from './gap';
import { thingsOutside, type CheckedLedger } from './list';

export const CONVERSION_TOLERANCE = decimal('0.02');
const USUAL_ZONES = [INDIA_OFFSET_MINUTES, 0];

const addsCoins = ({ type }: Trade) => type === 'buy' || type === 'transfer_in';

/** What an exchange held of a coin at that time, and has never let go of since. */
export function* neverSold(
  { trades, balances }: CoinBook,
  exchange: string,
  since: string,
): Work<Decimal> {
  const key = exchangeKey(exchange);
  let held = balances.get(key) ?? ZERO;
  let least = held;
  const later = trades.slice(placeIn(trades, each => each.executedAt <= since));
  yield* eachOf(later.reverse(), trade => {
    if (exchangeKey(trade.exchange) === key) {
      held = addsCoins(trade)
        ? held.minus(trade.quantity)
        : held.plus(trade.quantity);
      least = held.lt(least) ? held : least;
    }
  });
  return least;
}

export const isWorthAbout = (
  value: Decimal,
  worth: Decimal,
  tolerance = CONVERSION_TOLERANCE,
): boolean => value.minus(worth).abs().lte(worth.times(tolerance));

export const conversionFrom = (
  { coinId, symbol }: CoinSummary,
  given: Decimal,
  worth: Decimal,
  { quantity, first, neededBy }: Gap,
): FixOf<'converted'> => ({
  cause: 'converted',
  coinId,
  symbol,
  given: given.toFixed(),
  quantity: quantity.toFixed(),
  valueInr: roundToPaise(worth).toFixed(),
  exchange: first.trade.exchange,
  executedAt: neededBy.executedAt,
});

/** The other exchanges that held enough when the coins arrived, the closest fit first. */
export function* possibleSources(
  book: ReplayedBook,
  { first: { trade }, quantity }: Gap,
): Work<FixOf<'movedFrom'>[]> {
  const { trades, firstTrades } = book;
  const earlier = trades.slice(
    0,
    placeIn(trades, each => compareTrades(each, trade) < 0),
  );
  if (earlier.length === 0) {
    return [];
  }
  const { balances } = yield* replayCoin(earlier, {
    book,
    changedAt: trade.executedAt,
  });
  const here = [exchangeKey(trade.exchange), OFF_EXCHANGE_KEY];
  return Array.from(balances)
    .filter(([key, held]) => !here.includes(key) && held.gte(quantity))
    .sort(([a, ofA], [b, ofB]) => ofA.comparedTo(ofB) || compareText(a, b))
    .map(([key]) => ({
      cause: 'movedFrom',
      exchange: firstTrades.get(key)!.exchange,
    }));
}

/** The zones that would put the next day's buy, from another file, before the sale. */
export function otherZones(
  tables: SmallTables,
  { book: { trades }, first: { trade } }: Gap,
): FixOf<'zone'>[] {
  const ownFile = fileWithAssumedZone(tables, trade);
  const dayAfter = shiftInstant(trade.executedAt, DAY_MS);
  const buy = trades
    .slice(
      placeIn(trades, each => compareTrades(each, trade) <= 0),
      placeIn(trades, each => each.executedAt <= dayAfter),
    )
    .find(
      each =>
        addsCoins(each) &&
        each.source === 'import' &&
        fileWithAssumedZone(tables, each) !== ownFile,
    );
  if (!buy) {
    return [];
  }
  const minutesLate =
    (toEpochMs(buy.executedAt) - toEpochMs(trade.executedAt)) / MINUTE_MS;
  // A clock further east makes the buy earlier, and one further west the sale later.
  const zonesFor = (file: ImportedFile | undefined, eastward: 1 | -1) =>
    ZONE_OFFSETS.flatMap(offset => {
      const shift = file && (offset - file.assumedOffset!) * eastward;
      return shift && shift > minutesLate ? { file: file!, offset, shift } : [];
    });
  const zones = zonesFor(fileWithAssumedZone(tables, buy), 1)
    .concat(zonesFor(ownFile, -1))
    .sort((a, b) => a.shift - b.shift);
  const usual = zones.filter(({ offset }) => USUAL_ZONES.includes(offset));
  return (usual.length > 0 ? usual : zones.slice(0, 1)).map(
    ({ file, offset }) => ({ cause: 'zone', file, offset }),
  );
}

const namesOf = (coin: CoinSummary) =>
  [coin.symbol, coinName(coin)].map(name => name.toLowerCase());

/** The ledger's other coins with this one's name or ticker. */
export function namesakes(
  coins: Summaries,
  { book }: Gap,
): FixOf<'sameCoin'>[] {
  const names = namesOf(book);
  return Array.from(coins.values())
    .filter(
      coin =>
        coin.coinId !== book.coinId &&
        namesOf(coin).some(name => names.includes(name)),
    )
    .map(({ coinId, symbol }) => ({ cause: 'sameCoin', coinId, symbol }));
}

/** A left-out row or a missing file that may hold the missing coins. */
export function unfinishedImport(
  ledger: CheckedLedger,
  { first: { trade } }: Gap,
): OutsideCheck | undefined {
  const year = taxYearOf(trade.executedAt);
  const covers = (check: OutsideCheck) =>
    check.kind === 'missing_file' &&
    check.year <= year &&
    exchangeKey(check.exchange) === exchangeKey(trade.exchange);
  return (
    thingsOutside(ledger, year).find(
      check =>
        'symbols' in check &&
        check.symbols.includes(trade.symbol.toUpperCase()),
    ) ?? thingsOutside(ledger).find(covers)
  );
}
