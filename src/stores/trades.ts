import {
  editedTrade,
  manualTrade,
  validateTrade,
  type TradeErrors,
  type TradeInput,
} from '../core/trades';
import type { Outcome } from '../models/outcome';
import type { Trade } from '../models/trade';
import type { StoreContext } from './context';

export interface Invalid {
  status: 'invalid';
  errors: TradeErrors;
}

interface SaveOptions {
  /** The trade to replace. */
  editing?: Trade;
  onStored?: () => void;
}

export function createTradeActions({
  services: { clock },
  ledger,
}: StoreContext) {
  return {
    save: (
      input: TradeInput,
      { editing, onStored }: SaveOptions = {},
    ): Promise<Outcome | Invalid> =>
      ledger.act<Outcome | Invalid>(async (_, commit) => {
        const now = clock.now();
        const { fields, errors } = validateTrade(input, now);
        if (errors) {
          return { status: 'invalid', errors };
        }
        const trade = editing
          ? editedTrade(editing, fields, now)
          : manualTrade(fields, clock.newId(), now);
        const isNewSale = !editing && trade.type === 'sell';
        return commit({ put: [trade] }, { limitCoins: !isNewSale, onStored });
      }),
  };
}
