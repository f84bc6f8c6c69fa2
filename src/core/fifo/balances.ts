import { compareText } from '../collections';
import { add, isAboveZero, subtract, ZERO, type Decimal } from '../money';
import { OFF_EXCHANGE_KEY } from '../trades';

/** Where one coin is, by exchange key. Only balances above zero are kept. */
export class Balances {
  readonly held: Map<string, Decimal>;

  constructor(held?: ReadonlyMap<string, Decimal>) {
    this.held = new Map(held);
  }

  get amounts(): Decimal[] {
    const amounts: Decimal[] = [];
    this.held.forEach(balance => amounts.push(balance));
    return amounts;
  }

  of(exchange: string): Decimal {
    return this.held.get(exchange) ?? ZERO;
  }

  give(exchange: string, quantity: Decimal): void {
    if (!quantity.isZero()) {
      this.held.set(exchange, add(this.of(exchange), quantity));
    }
  }

  /** Takes what this exchange has of the quantity, and returns the shortfall. */
  takeFrom(exchange: string, quantity: Decimal): Decimal {
    const balance = this.held.get(exchange);
    if (!balance) {
      return quantity;
    }
    const left = subtract(balance, quantity);
    if (isAboveZero(left)) {
      this.held.set(exchange, left);
      return ZERO;
    }
    this.held.delete(exchange);
    return left.abs();
  }

  /**
   * Takes from this exchange, then from off exchange, then from the fullest
   * others, and returns the shortfall.
   */
  take(
    exchange: string,
    quantity: Decimal,
    onBorrow?: (lender: string, taken: Decimal) => void,
  ): Decimal {
    let shortfall = this.takeFrom(exchange, quantity);
    while (!shortfall.isZero() && this.held.size > 0) {
      const next = this.held.has(OFF_EXCHANGE_KEY)
        ? OFF_EXCHANGE_KEY
        : this.fullest();
      const rest = this.takeFrom(next, shortfall);
      if (next !== OFF_EXCHANGE_KEY) {
        onBorrow?.(next, subtract(shortfall, rest));
      }
      shortfall = rest;
    }
    return shortfall;
  }

  private fullest(): string {
    let best = '';
    let most: Decimal | undefined;
    this.held.forEach((balance, key) => {
      if (!most || (balance.comparedTo(most) || compareText(best, key)) > 0) {
        best = key;
        most = balance;
      }
    });
    return best;
  }
}
