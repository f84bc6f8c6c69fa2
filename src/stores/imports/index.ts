import { headerKey, type Matching } from '../../core/import';
import type { Outcome } from '../../models/outcome';
import type { StoreContext } from '../context';
import { DONE } from '../outcome';
import { createConfirm } from './confirm';
import type { FetchDaily } from './dailyPrices';
import { carryOver, OLD_PREFERENCES_KEY } from './fromVersion1';
import { createHistoryActions } from './history';
import { createLeftOutActions } from './leftOut';
import { createPreviewActions } from './preview';

export { readLines, type ImportedLine } from './history';
export { hasItsRows, type ImportPreview } from './preview';

export function createImportStore(
  context: StoreContext,
  fetchDaily: FetchDaily,
) {
  const { services, ledger, pro } = context;
  const { pick, preview, current } = createPreviewActions(context, fetchDaily);
  return {
    pick,
    preview,
    confirm: createConfirm(context, current),
    ...createLeftOutActions(context, fetchDaily),
    ...createHistoryActions(context),

    load: () => carryOver(context),

    erase: (): Promise<Outcome> =>
      services.preferences.remove(OLD_PREFERENCES_KEY).then(() => DONE),

    saveMatching: (header: string[], matching: Matching) =>
      pro.gate('savedMappings', () =>
        ledger.change({
          put: { columnMatches: [{ id: headerKey(header), ...matching }] },
        }),
      ),
  };
}

export type ImportStore = ReturnType<typeof createImportStore>;
