import type { Gain, SourceRow } from '../../../models/imports';
import type { Trade } from '../../../models/trade';
import { entryOf } from '../../collections';
import { decimal, quotient, sumOf, ZERO, type Decimal } from '../../money';
import { isTransfer, validateTrade } from '../../trades';
import type { Repeat } from '../identity/match';
import { minuteOf } from '../identity/said';
import { INR } from '../reading';
import type { CoinAmount, Fill } from '../reading/types';
import { applyCharges, type Charges, type Leg } from './legs';
import type { Making } from './trades';

// What is stored stays, but gains a fee or TDS for which its own file had no column.

const PLACES = 12;

function chargesOf({ entries, rows }: Repeat): Charges {
  const fills = entries.flatMap(({ fill }) => fill ?? []);
  const summed = (amounts: CoinAmount[]): CoinAmount[] =>
    Array.from(new Set(amounts.map(({ ticker }) => ticker)), ticker => ({
      ticker,
      amount: sumOf(
        amounts.filter(each => each.ticker === ticker),
        ({ amount }) => decimal(amount),
      ).toFixed(),
    }));
  const taxed = rows.some(row => row.lacksTds) ? fills : [];
  return {
    fees: rows.some(row => row.lacksFee)
      ? summed(fills.flatMap(({ fees }) => fees))
      : [],
    tds: summed(taxed.flatMap(({ tds }) => tds ?? []))[0],
    tdsInr: summed(
      taxed.flatMap(({ tdsInr }) =>
        tdsInr ? { ticker: INR, amount: tdsInr } : [],
      ),
    )[0]?.amount,
  };
}

/** One event's part of the charges, cut so that the parts add up. */
function partOf(charges: Charges, [from, to, whole]: Decimal[]): Charges {
  const upTo = (amount: string, part: Decimal) =>
    part.eq(whole!)
      ? decimal(amount)
      : quotient(part.times(amount), whole!, PLACES);
  const cut = (amount: string) =>
    upTo(amount, to!).minus(upTo(amount, from!)).toFixed();
  const cutCoin = ({ ticker, amount }: CoinAmount) => ({
    ticker,
    amount: cut(amount),
  });
  return {
    fees: charges.fees.map(cutCoin),
    tds: charges.tds && cutCoin(charges.tds),
    tdsInr: charges.tdsInr && cut(charges.tdsInr),
  };
}

/** The event's trades with the charges that none of them has; none if they cannot bear them. */
function charged(
  event: readonly Trade[],
  charges: Charges,
  fill: Fill,
  { rates, tickers, now }: Making,
) {
  const main = event[0]!;
  const hasFee = event.some(t => t.feeInr !== '0' || t.role === 'fee');
  const hasTds = event.some(({ tdsInr }) => tdsInr !== '0');
  const legs: Leg[] = event.map(trade => ({ ...trade, ticker: trade.symbol }));
  // One report counts a withdrawal's fee in its quantity, so none is added beside it.
  const fees = charges.fees.filter(
    ({ ticker }) => !hasFee && (ticker === INR || !isTransfer(main.type)),
  );
  applyCharges(legs, { ...(hasTds ? {} : charges), fees }, ticker => {
    const used = rates.of(fill);
    return 'missing' in used ? undefined : used.find(r => r.ticker === ticker);
  });
  const trades = legs.map(({ ticker, ...leg }, index): Trade => {
    const { quantity, feeInr, tdsInr } = leg;
    return event[index]
      ? { ...event[index], quantity, feeInr, tdsInr }
      : {
          ...main,
          ...leg,
          id: `${main.id}.fee${index}`,
          symbol: ticker,
          coinId: tickers.coinId(ticker, minuteOf(main.executedAt)),
        };
  });
  return trades.every(trade => validateTrade(trade, now).fields) ? trades : [];
}

const NO_TRADE = { quantity: '0', feeInr: '0', tdsInr: '0' };

const gap = (a: string, b: string) => decimal(a).minus(b).abs().toFixed();

export const isSameGain = (a: Gain, b: Gain): boolean =>
  a.tradeId === b.tradeId &&
  a.quantity === b.quantity &&
  a.feeInr === b.feeInr &&
  a.tdsInr === b.tdsInr;

/** What earlier imports added and this one has too, so that it outlasts their undo. */
function alsoBrought(
  gains: readonly Gain[],
  event: readonly Trade[],
  charges: Charges,
  batchId: string,
) {
  const hasTds = Boolean(charges.tds || charges.tdsInr);
  const isBrought = ({ tradeId, feeInr }: Gain) =>
    feeInr !== '0' || event.some(t => t.id === tradeId && t.role === 'fee')
      ? charges.fees.length > 0
      : hasTds;
  return gains
    .filter(
      gain =>
        isBrought(gain) &&
        gains.find(other => isSameGain(gain, other)) === gain &&
        !gains.some(own => own.batchId === batchId && isSameGain(gain, own)),
    )
    .map(gain => ({ ...gain, batchId }));
}

export interface Gained {
  trades: Trade[];
  /** The rows that made them, which now say what was added. */
  rows: SourceRow[];
}

export function applyGains(
  repeats: readonly Repeat[],
  held: Gained,
  making: Making,
): Gained {
  const events = new Map<string | undefined, Trade[]>();
  for (const trade of held.trades) {
    const event = entryOf(events, trade.eventId, (): Trade[] => []);
    event[trade.role === 'main' ? 'unshift' : 'push'](trade);
  }
  const makers = new Map(
    held.rows.filter(row => !row.isEcho).map(row => [row.eventId, row]),
  );
  const trades = new Map<string, Trade>();
  const rows = new Set<SourceRow>();

  for (const repeat of repeats) {
    const charges = chargesOf(repeat);
    const fill = repeat.entries.find(entry => entry.fill)!.fill!;
    const sizeOf = (row: SourceRow) => decimal(row.quantity ?? '1');
    const whole = sumOf(repeat.rows, sizeOf);
    let from = ZERO;
    for (const row of repeat.rows) {
      const part = partOf(charges, [
        from,
        (from = from.plus(sizeOf(row))),
        whole,
      ]);
      const maker = makers.get(row.eventId);
      const event = events.get(row.eventId);
      if (!maker || !event) {
        continue;
      }
      const { batchId } = repeat.file;
      const gains = alsoBrought(maker.gains ?? [], event, part, batchId);
      charged(event, part, fill, making).forEach((after, index) => {
        const before = event[index] ?? NO_TRADE;
        const gain: Gain = {
          batchId,
          tradeId: after.id,
          quantity: gap(after.quantity, before.quantity),
          feeInr: gap(after.feeInr, before.feeInr),
          tdsInr: gap(after.tdsInr, before.tdsInr),
        };
        // TDS withheld from what a swap received changes only that side's quantity.
        if (
          [gain.quantity, gain.feeInr, gain.tdsInr].some(added => added !== '0')
        ) {
          event[index] = { ...after, updatedAt: making.stamp };
          trades.set(after.id, event[index]!);
          gains.push(gain);
        }
      });
      if (gains.length > 0) {
        maker.gains = gains.concat(maker.gains ?? []);
        rows.add(maker);
      }
    }
  }
  return { trades: Array.from(trades.values()), rows: Array.from(rows) };
}

/** The trade without a gain, unless the user has since changed what it added. */
export function withoutGain(trade: Trade, gain: Gain, stamp: string): Trade {
  const stands = (charge: 'feeInr' | 'tdsInr') =>
    gain[charge] === '0' || gain[charge] === trade[charge];
  const taken = trade.type === 'buy' ? gain.quantity : `-${gain.quantity}`;
  const quantity = decimal(trade.quantity).plus(taken);
  return stands('feeInr') && stands('tdsInr') && quantity.gt(0)
    ? {
        ...trade,
        quantity: quantity.toFixed(),
        feeInr: gap(trade.feeInr, gain.feeInr),
        tdsInr: gap(trade.tdsInr, gain.tdsInr),
        updatedAt: stamp,
      }
    : trade;
}
