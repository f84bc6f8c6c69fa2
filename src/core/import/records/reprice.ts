import type { SourceRow, UsedRate } from '../../../models/imports';
import type { LedgerChange } from '../../../models/tables';
import type { Trade } from '../../../models/trade';
import { indiaDate } from '../../calendar';
import { compareText, entryOf } from '../../collections';
import { atLeastZero, decimal } from '../../money';
import { eachOf, type Work } from '../../work';
import { storedFill } from '../entries';
import { instantOf } from '../identity/said';
import { legsOf } from '../pricing/legs';
import { groupKey, RateGroups, type RateGroup } from '../pricing/rates';
import { typedRateId } from '../pricing/sources';

export type RatedRow = Pick<SourceRow, 'id' | 'minute' | 'rates'>;

export const monthOf = ({ minute }: Pick<SourceRow, 'minute'>): string =>
  indiaDate(instantOf(minute!)).slice(0, 7);

export function* ratesOf(rows: readonly RatedRow[]): Work<RateGroup[]> {
  const groups = new RateGroups();
  yield* eachOf(rows, row =>
    row.rates!.forEach(rate => groups.add(monthOf(row), rate.ticker, rate)),
  );
  return groups.list();
}

const isIn = (group: RateGroup, row: RatedRow, { ticker, source }: UsedRate) =>
  groupKey(monthOf(row), ticker, source) === group.key;

export const usesRate = (row: RatedRow, group: RateGroup): boolean =>
  row.rates!.some(rate => isIn(group, row, rate));

/** Nothing where the user has edited the event's prices, which then stand. */
function repriced(row: SourceRow, rates: UsedRate[], event: Trade[]) {
  const fill = storedFill(row)!;
  const before = legsOf(fill, row.rates!);
  const after = legsOf(fill, rates);
  const isAsImported =
    event.length === before.length &&
    event.every((trade, place) => trade.priceInr === before[place]!.priceInr);
  return isAsImported
    ? event.map((trade, place): Trade => {
        const moved = (charge: 'feeInr' | 'tdsInr') =>
          atLeastZero(
            decimal(trade[charge])
              .plus(after[place]![charge])
              .minus(before[place]![charge]),
          ).toFixed();
        const { priceInr, rateSource } = after[place]!;
        const charges = { feeInr: moved('feeInr'), tdsInr: moved('tdsInr') };
        return { ...trade, ...charges, priceInr, rateSource };
      })
    : undefined;
}

/** Values the rows that used a group's rates at the user's rate. */
export function* planReprice(
  rows: readonly SourceRow[],
  trades: readonly Trade[],
  group: RateGroup,
  priceInr: string,
  stamp: string,
): Work<LedgerChange> {
  const events = new Map<string | undefined, Trade[]>();
  trades.forEach(trade =>
    entryOf(events, trade.eventId, (): Trade[] => []).push(trade),
  );
  const put = { trades: [] as Trade[], sourceRows: [] as SourceRow[] };
  yield* eachOf(rows, row => {
    const rates = row.rates!.map(
      (rate): UsedRate =>
        isIn(group, row, rate) ? { ...rate, priceInr, source: 'typed' } : rate,
    );
    const inOrder = (events.get(row.eventId) ?? []).sort(
      (a, b) => a.id.length - b.id.length || compareText(a.id, b.id),
    );
    const event = repriced(row, rates, inOrder);
    if (event) {
      event.forEach(trade => put.trades.push({ ...trade, updatedAt: stamp }));
      put.sourceRows.push({ ...row, rates });
    }
  });
  const id = typedRateId(group.month, group.ticker);
  return { put: { ...put, typedRates: [{ id, priceInr }] } };
}
