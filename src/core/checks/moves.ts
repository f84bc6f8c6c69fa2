import type { FixOf } from '../../models/fixes';
import type { Trade } from '../../models/trade';
import { decimal } from '../money';
import { editedTrade, exchangeName, moveLegs, type EventLeg } from '../trades';
import { mapEach, type Work } from '../work';
import {
  justBefore,
  missingCoins,
  putting,
  type Fixing,
  type Made,
} from './fixing';

/** The transfers that take coins from an exchange to where the gap needs them. */
export function transfersFrom(
  exchange: string,
  quantity: string,
  fixing: Fixing,
): Trade[] {
  const { first, neededBy } = fixing.gap;
  const { trade } = first;
  const sent = { ...missingCoins(fixing.gap), exchange, quantity };
  const legs: EventLeg[] =
    first.kind === 'unmatched_transfer_in'
      ? [{ role: 'main', fields: { ...sent, type: 'transfer_out' } }]
      : moveLegs({ ...sent, to: trade.exchange, arrived: quantity });
  return justBefore(neededBy, legs, fixing);
}

/** Adds the out that an arrival lacks. */
export const movedFrom = (
  { exchange }: FixOf<'movedFrom'>,
  fixing: Fixing,
): Made =>
  exchange.trim()
    ? putting(
        transfersFrom(
          exchangeName(exchange),
          fixing.gap.quantity.toFixed(),
          fixing,
        ),
      )
    : { errors: { exchange: 'required' } };

/** Before each sale that took another exchange's coins, a move of just those. */
export function* movedThem(fixing: Fixing): Work<Made> {
  const { book, problems } = fixing.gap;
  const coins = missingCoins(fixing.gap);
  const moves = yield* mapEach(problems, ({ trade, quantity, takenFrom }) =>
    justBefore(
      trade,
      moveLegs({
        ...coins,
        exchange: book.firstTrades.get(takenFrom!)!.exchange,
        to: trade.exchange,
        quantity: quantity.toFixed(),
        arrived: quantity.toFixed(),
      }),
      fixing,
    ),
  );
  return { change: { put: { trades: moves.flat() } } };
}

/** Splits the out into what arrived and a fee, as a move typed in one go is. */
export function shortfallAsFee({ gap, stamp, newId }: Fixing): Made {
  const { trade: out, quantity } = gap.first;
  const arrived = decimal(out.quantity).minus(quantity).toFixed();
  const fee = editedTrade(
    { ...out, id: newId(), role: 'fee' },
    { ...missingCoins(gap), type: 'transfer_out', label: 'fee' },
    stamp,
  );
  return putting([editedTrade(out, { ...out, quantity: arrived }, stamp), fee]);
}
