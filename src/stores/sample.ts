import {
  hasSample,
  SAMPLE_BATCH_ID,
  sampleChange,
} from '../core/import/sample';
import type { Outcome } from '../models/outcome';
import type { LedgerChange } from '../models/tables';
import type { StoreContext } from './context';
import type { Turn } from './ledger';
import { DONE } from './outcome';

/** Join this to any commit that brings real trades. It is empty without a sample. */
export async function sampleRemoval({
  database,
  tables,
}: Turn): Promise<LedgerChange> {
  if (!hasSample(tables)) {
    return {};
  }
  const trades = await database.all('trades');
  return {
    remove: {
      trades: trades.map(({ id }) => id),
      importBatches: [SAMPLE_BATCH_ID],
    },
  };
}

export const createSampleActions = ({ services, ledger }: StoreContext) => ({
  /** Only an empty ledger takes it, so that it never mixes with real trades. */
  add: () =>
    ledger.act<Outcome<unknown>>(async ({ coins, now, stamp, commit }) =>
      coins.size > 0
        ? DONE
        : commit(sampleChange(now, stamp, services.clock.newId), {
            undoable: 'nothing',
          }),
    ),

  remove: () =>
    ledger.act<Outcome<unknown>>(async turn =>
      turn.commit(await sampleRemoval(turn), { undoable: 'nothing' }),
    ),
});
