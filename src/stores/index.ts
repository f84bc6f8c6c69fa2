import type { Outcome } from '../models/outcome';
import type { Services } from '../services/types';
import { createActivityStore } from './activity';
import { createBackupActions } from './backup';
import { createFilingActions } from './filing';
import { createCheckActions } from './checks';
import { createForm26asActions } from './form26as';
import { createImportStore } from './imports';
import { createLedgerStore } from './ledger';
import { createMarketStore } from './market';
import { DONE, failed } from './outcome';
import { createProStore } from './pro';
import { createRemindersStore } from './reminders';
import { createReportActions } from './reports';
import { createSampleActions } from './sample';
import { createSettingsStore } from './settings';
import { createTradeActions } from './trades';

export function createStores(services: Services) {
  const activity = createActivityStore();
  const settings = createSettingsStore(services);
  const pro = createProStore(services);
  const ledger = createLedgerStore(
    services,
    activity,
    () => pro.getState().isPro,
  );
  const context = { services, activity, settings, pro, ledger };

  const market = createMarketStore(context);
  const imports = createImportStore(context, market.dailyPrices);
  const reminders = createRemindersStore(context);

  return {
    ...context,
    imports,
    market,
    reminders,
    sample: createSampleActions(context),
    checks: createCheckActions(context),
    trades: createTradeActions(context),
    backup: createBackupActions(context, reminders),
    filing: createFilingActions(context),
    form26as: createForm26asActions(context),
    reports: createReportActions(context),

    /** Loads what is stored. No part's failure stops another. */
    async start(onSettingsLoaded?: () => void): Promise<void> {
      const opening = ledger.open();
      await settings.load();
      onSettingsLoaded?.();
      const tasks = [
        opening,
        pro.load(),
        imports.load(),
        market.load(),
        reminders.load(),
        services.files.clearShared(),
      ];
      await Promise.all(tasks.map(task => task.catch(() => {})));
    },

    /** Catches up with what may have changed while the app was away. */
    resume: () => Promise.all([pro.refresh(), reminders.refresh()]),

    /** Erases everything but Pro and the count of imports used. */
    async eraseAll(): Promise<Outcome> {
      const steps: (() => Promise<Outcome>)[] = [
        ledger.erase,
        () => services.files.eraseSetAside().then(() => DONE),
        reminders.erase,
        imports.erase,
        market.erase,
        () => services.files.clearShared().then(() => DONE),
        settings.erase,
      ];
      for (const step of steps) {
        const outcome = await step().catch(failed);
        if (outcome.status !== 'done') {
          return outcome;
        }
      }
      return DONE;
    },
  };
}

export type Stores = ReturnType<typeof createStores>;
