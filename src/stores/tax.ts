import { manualTrade } from '../core/trades';
import { mapEach } from '../core/work';
import type { Outcome } from '../models/outcome';
import type { Undo } from '../models/tables';
import type { TradeFields } from '../models/trade';
import type { StoreContext } from './context';

export function createTaxActions(context: StoreContext) {
  const {
    services: { clock },
    activity,
    ledger,
  } = context;
  return {
    /** Stores what `missingBuy` or `convert` gave, all or nothing. */
    addFixes: (fixes: readonly TradeFields[]): Promise<Outcome<Undo>> =>
      ledger.act(async ({ stamp, commit }) => {
        const trades = await activity.run(
          mapEach(fixes, fields => manualTrade(fields, clock.newId(), stamp)),
        );
        return commit({ put: { trades } });
      }),
  };
}
