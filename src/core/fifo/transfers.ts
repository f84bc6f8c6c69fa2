import type { Trade } from '../../models/trade';
import { DAY_MS, toEpochMs, toInstant } from '../calendar';
import { decimal, subtract, type Decimal } from '../money';
import { exchangeKey, OFF_EXCHANGE_KEY } from '../trades';
import type { Balances } from './balances';

const MOST_LOOKED_AHEAD = 20;

/** Moves one coin between exchanges. Call it for each transfer, in order. */
export class Transfers {
  private readonly outs: readonly Trade[];
  private nextOut = 0;
  /** What is left of each transfer out that has moved early. */
  private readonly unmoved = new Map<Trade, Decimal>();

  constructor(trades: readonly Trade[], private readonly balances: Balances) {
    this.outs = trades.filter(trade => trade.type === 'transfer_out');
  }

  /** Returns the quantity that was not held. */
  sendOut(trade: Trade, exchange: string): Decimal {
    this.nextOut++;
    const quantity = this.unmovedOf(trade);
    const excess = this.balances.take(exchange, quantity);
    this.balances.give(OFF_EXCHANGE_KEY, subtract(quantity, excess));
    return excess;
  }

  /** Returns the quantity that no transfer out explains. */
  bringIn(trade: Trade, exchange: string): Decimal {
    const quantity = decimal(trade.quantity);
    this.moveComingOuts(trade, exchange, quantity);
    const excess = this.balances.takeFrom(OFF_EXCHANGE_KEY, quantity);
    this.balances.give(exchange, quantity);
    return excess;
  }

  // Clocks differ, so the out half may be dated up to a day after the in half.
  private moveComingOuts(trade: Trade, exchange: string, needed: Decimal) {
    const latest = toInstant(toEpochMs(trade.executedAt) + DAY_MS);
    for (const out of this.outs.slice(
      this.nextOut,
      this.nextOut + MOST_LOOKED_AHEAD,
    )) {
      if (
        out.executedAt > latest ||
        this.balances.of(OFF_EXCHANGE_KEY).gte(needed)
      ) {
        return;
      }
      const source = exchangeKey(out.exchange);
      if (source !== exchange) {
        const quantity = this.unmovedOf(out);
        const rest = this.balances.takeFrom(source, quantity);
        this.balances.give(OFF_EXCHANGE_KEY, subtract(quantity, rest));
        this.unmoved.set(out, rest);
      }
    }
  }

  private unmovedOf(out: Trade): Decimal {
    return this.unmoved.get(out) ?? decimal(out.quantity);
  }
}
