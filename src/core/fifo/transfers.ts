import type { Move } from '../../models/book';
import type { Trade } from '../../models/trade';
import { decimal, subtract, type Decimal } from '../money';
import { compareTrades, OFF_EXCHANGE_KEY } from '../trades';
import type { Account } from './account';

const LARGEST_NETWORK_FEE = decimal('0.02');

/** Whether what did not arrive is small enough to have been the network's fee. */
export const isNetworkFee = (shortfall: Decimal, sent: Decimal): boolean =>
  shortfall.lte(sent.times(LARGEST_NETWORK_FEE));

/** Takes what an out sent. What was not held anywhere opens a lot. */
function send(account: Account, out: Trade, price: string, at: string) {
  const sent = decimal(out.quantity);
  const excess = account.balances.take(account.exchangeOf(out), sent);
  if (!excess.isZero()) {
    account.openLot(out, excess, excess.times(price), true, at);
    account.flag(out, 'missing_buy_history', excess);
  }
  return sent;
}

function makeMove(account: Account, move: Move, at: string) {
  const { sent: out, arrived: arrival } = move;
  const price = arrival.priceInr === '0' ? out.priceInr : arrival.priceInr;
  const sent = send(account, out, price, at);
  const arrived = decimal(arrival.quantity);
  account.balances.give(account.exchangeOf(arrival), arrived);
  const shortfall = subtract(sent, arrived);
  if (shortfall.isZero()) {
    return;
  }
  if (isNetworkFee(shortfall, sent)) {
    account.writeOff(out, at, shortfall);
  } else {
    account.balances.give(OFF_EXCHANGE_KEY, shortfall);
    account.flag(out, 'move_shortfall', shortfall);
  }
}

export function depart(account: Account, out: Trade, move?: Move): void {
  if (!move) {
    const sent = send(account, out, out.priceInr, out.executedAt);
    account.balances.give(OFF_EXCHANGE_KEY, sent);
  } else if (account.madeEarly.includes(move)) {
    account.madeEarly = account.madeEarly.filter(made => made !== move);
  } else {
    makeMove(account, move, out.executedAt);
  }
}

/** Whether the source may still be waiting for the coins that it sends later. */
function mustWait(
  account: Account,
  out: Trade,
  trades: readonly Trade[],
  next: number,
) {
  const source = account.exchangeOf(out);
  if (account.balances.of(source).gte(out.quantity)) {
    return false;
  }
  for (let index = next; trades[index] !== out; index++) {
    const between = trades[index]!;
    const adds = between.type === 'buy' || between.type === 'transfer_in';
    if (adds && account.exchangeOf(between) === source) {
      return true;
    }
  }
  return false;
}

/** Applies the transfer in at `index`. Clocks differ, so its out may be dated later. */
export function arrive(
  account: Account,
  trades: readonly Trade[],
  index: number,
  move?: Move,
): void {
  const arrival = trades[index]!;
  if (!move) {
    const quantity = decimal(arrival.quantity);
    const excess = account.balances.takeFrom(OFF_EXCHANGE_KEY, quantity);
    account.balances.give(account.exchangeOf(arrival), quantity);
    if (!excess.isZero()) {
      account.openLot(arrival, excess, excess.times(arrival.priceInr), true);
      account.flag(arrival, 'unmatched_transfer_in', excess);
    }
  } else if (
    compareTrades(arrival, move.sent) < 0 &&
    !mustWait(account, move.sent, trades, index + 1)
  ) {
    makeMove(account, move, arrival.executedAt);
    account.madeEarly = account.madeEarly.concat(move);
  }
}
