import {
  createLocalBilling,
  LOCAL_BILLING_KEY,
} from '../src/services/billing/local';
import { systemClock } from '../src/services/clock';
import { FIFO_ORDER } from '../src/services/database/rows';
import type { OpenSql } from '../src/services/database/sql';
import { memoryFiles } from '../src/services/files/memory';
import type { Files } from '../src/services/files/types';
import { memoryNotifications } from '../src/services/notifications/memory';
import { memoryPreferences } from '../src/services/preferences/memory';
import { sampleMarketServices } from '../src/services/prices/sample';
import type { Services } from '../src/services/types';
import { createStores } from '../src/stores';
import { done } from '../src/stores/outcome';

export interface HeadlessOptions extends Partial<Omit<Services, 'files'>> {
  openSql: OpenSql;
  isPro?: boolean;
  /** Stands in for those parts of the files in memory. */
  files?: Partial<Files>;
}

/** The app's own stores, started with no screen: for tests, reports and benchmarks. */
export async function startHeadless({
  openSql,
  isPro = false,
  files: chosenFiles,
  ...chosen
}: HeadlessOptions) {
  const { clock = systemClock, preferences = memoryPreferences() } = chosen;
  if (isPro) {
    await preferences.write(LOCAL_BILLING_KEY, { isPro });
  }
  const files = { ...memoryFiles(), ...chosenFiles };
  const stores = createStores({
    clock,
    preferences,
    files,
    config: {},
    openSql,
    billing: createLocalBilling(preferences),
    notifications: memoryNotifications(),
    market: sampleMarketServices({ clock, preferences, openSql }),
    // Its library is slow to compile for the VM, so whoever needs it passes it.
    unzip: () => Promise.reject(new Error('Started without unzip')),
    ...chosen,
  });
  await stores.start();
  return { ...stores, files };
}

export type HeadlessApp = Awaited<ReturnType<typeof startHeadless>>;

/** Every trade in FIFO order, and every coin's book. */
export async function wholeLedger({ ledger }: HeadlessApp) {
  const read = await ledger.act(async ({ database, books }) =>
    done({
      trades: await database.all('trades', { order: FIFO_ORDER }),
      books: await books(),
    }),
  );
  if (read.status !== 'done') {
    throw new Error(`The ledger could not be read: ${read.fault}`);
  }
  return read.value;
}
