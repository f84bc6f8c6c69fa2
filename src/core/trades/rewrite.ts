import type { TickerLink } from '../../models/imports';
import type { LedgerChange } from '../../models/tables';
import type { Trade } from '../../models/trade';
import { decimal, quotient, readAmount, type Decimal } from '../money';
import { mapEach, type Work } from '../work';
import { editedTrade } from './create';
import { patchTrades } from './edits';
import { endOfMinute } from './typedTime';
import { validateTrade, type FieldError } from './validate';

/** Makes one coin's trades another's, and has later imports read its tickers so. */
export function* linkCoin(
  trades: readonly Trade[],
  coinId: string,
  links: readonly TickerLink[],
  stamp: string,
): Work<LedgerChange> {
  const tickers = new Set([
    ...trades.map(({ symbol }) => symbol.toUpperCase()),
    ...links.filter(link => link.coinId === trades[0]?.coinId).map(l => l.id),
  ]);
  return {
    put: {
      trades: yield* patchTrades(trades, { coinId }, stamp),
      tickerLinks: Array.from(tickers, id => ({ id, coinId })),
    },
  };
}

/** Each old coin became `ratio` of this one. */
export interface TokenChange {
  coinId: string;
  symbol: string;
  /** Above 0, as `readAmount` spells it. */
  ratio: string;
  /** Trades after this instant stay as they are. */
  at: string;
}

export type TokenChangeErrors = {
  [Field in 'oldCoin' | 'newCoin' | 'ratio' | 'at']?:
    | FieldError
    | 'noTrades'
    | 'noChange';
};

/** Checks a change of `oldCoinId` as it was typed. */
export function readTokenChange(
  oldCoinId: string,
  typed: TokenChange,
  now: string,
): { change?: TokenChange; errors?: TokenChangeErrors } {
  // The new coins, their quantity and their time follow a trade's rules.
  const { fields, errors } = validateTrade(
    {
      ...typed,
      type: 'transfer_in',
      exchange: '',
      executedAt: typed.at,
      quantity: typed.ratio,
      priceInr: '',
      feeInr: '',
      tdsInr: '',
    },
    now,
  );
  if (errors || !oldCoinId) {
    const { coinId: newCoin, quantity: ratio, executedAt: at } = errors ?? {};
    const oldCoin = oldCoinId ? undefined : 'required';
    return { errors: { oldCoin, newCoin, ratio, at } };
  }
  const { coinId, symbol, quantity: ratio, executedAt } = fields;
  return coinId === oldCoinId && ratio === '1'
    ? { errors: { newCoin: 'noChange' } }
    : { change: { coinId, symbol, ratio, at: endOfMinute(executedAt) } };
}

const PRICE_PLACES = 40;
const LAST_PLACE = decimal(`1e-${PRICE_PLACES}`);

// Rounded up, so that a cost ending in exactly half a paisa still rounds up.
function dividedPrice(price: Decimal, ratio: Decimal) {
  const nearest = quotient(price, ratio, PRICE_PLACES);
  return nearest.times(ratio).lt(price) ? nearest.plus(LAST_PLACE) : nearest;
}

/**
 * The old coin's earlier trades as the new coin's, with their dates and costs.
 * Null when the ratio would give an amount more digits than can be stored.
 */
export function* changeToken(
  trades: readonly Trade[],
  { coinId, symbol, ratio, at }: TokenChange,
  stamp: string,
): Work<Trade[] | null> {
  const times = decimal(ratio);
  let fits = true;
  const stored = (amount: Decimal) => {
    const text = amount.toFixed();
    fits &&= !readAmount(text).error;
    return text;
  };
  const rewritten = yield* mapEach(
    trades.filter(({ executedAt }) => executedAt <= at),
    trade =>
      editedTrade(
        trade,
        {
          ...trade,
          coinId,
          symbol,
          quantity: stored(decimal(trade.quantity).times(times)),
          priceInr: stored(dividedPrice(decimal(trade.priceInr), times)),
        },
        stamp,
      ),
  );
  return fits ? rewritten : null;
}
