import { createStore } from 'zustand/vanilla';
import type { RestoreMode } from '../core/backup';
import { indiaDate } from '../core/calendar';
import {
  customErrors,
  mergeReminders,
  nextDueDates,
  readReminder,
  upcomingAlerts,
  withDeadlines,
  type CustomErrors,
  type CustomReminder,
} from '../core/reminders';
import { alertText, deadlineTitle } from '../i18n/reminderText';
import type { Outcome } from '../models/outcome';
import type { LeadDays, Reminder } from '../models/reminder';
import type { Permission } from '../services/notifications/types';
import type { StoreContext } from './context';
import type { LedgerState } from './ledger';
import { DONE, failed } from './outcome';
import { createQueue } from './queue';

const KEY = 'reminders';

type Reminders = readonly Reminder[];

type Enabled = Outcome | { status: 'denied' };
export type Added = Outcome | { status: 'invalid'; errors: CustomErrors };

interface RemindersState {
  reminders: Reminders;
  permission: Permission;
}

export function createRemindersStore({
  services: { clock, notifications, preferences },
  ledger,
  pro,
}: StoreContext) {
  const calendar = ({ tables } = ledger.getState()) => ({
    today: indiaDate(clock.now()),
    tables,
  });
  const asOfToday = (reminders: Reminders) =>
    withDeadlines(reminders, calendar(), deadlineTitle);

  const store = createStore<RemindersState>(() => ({
    reminders: asOfToday([]),
    permission: 'unasked',
  }));
  const queue = createQueue();
  const inTurn = (job: () => Promise<void>): Promise<Outcome> =>
    queue(job).then(() => DONE, failed);

  async function schedule(reminders: Reminders) {
    const permission = await notifications.permission();
    store.setState({ permission });
    const alerts =
      permission === 'granted'
        ? upcomingAlerts(reminders, calendar(), clock.now())
        : [];
    await notifications.schedule(
      alerts.map(alert => ({
        id: alert.id,
        at: alert.at,
        ...alertText(alert),
      })),
    );
  }

  function show(stored: Reminders) {
    const reminders = asOfToday(stored);
    store.setState({ reminders });
    return schedule(reminders);
  }

  /** A change is shown only once it is both scheduled and stored. */
  const change = (produce: (present: Reminders) => Reminders) =>
    inTurn(async () => {
      const present = store.getState().reminders;
      const reminders = asOfToday(produce(present));
      try {
        await schedule(reminders);
        await preferences.write(KEY, reminders);
      } catch (error) {
        await schedule(present).catch(() => {});
        throw error;
      }
      store.setState({ reminders });
    });

  const update = (id: string, patch: Partial<Reminder>) =>
    change(present =>
      present.map(each => (each.id === id ? { ...each, ...patch } : each)),
    );

  async function askPermission(): Promise<boolean> {
    const permission = await notifications.requestPermission();
    store.setState({ permission });
    return permission === 'granted';
  }

  /** Rolls passed deadlines over, and sees whether permission has changed. */
  const refresh = () => inTurn(() => show(store.getState().reminders));

  const returnDates = (state: LedgerState) =>
    nextDueDates('taxReturn', calendar(state)).join();
  ledger.subscribe((state, before) => {
    if (returnDates(state) !== returnDates(before)) {
      void refresh();
    }
  });

  return {
    ...store,
    refresh,

    load: () =>
      inTurn(async () => {
        const stored = await preferences.read(KEY);
        const items = Array.isArray(stored) ? stored : [];
        await show(items.flatMap(item => readReminder(item) ?? []));
      }),

    /** Asks for permission. Without it, the reminder stays off. */
    enable: (id: string): Promise<Enabled> =>
      askPermission()
        .then<Enabled>(granted =>
          granted ? update(id, { enabled: true }) : { status: 'denied' },
        )
        .catch(failed),

    disable: (id: string) => update(id, { enabled: false }),

    setLeadDays: (id: string, leadDays: LeadDays) => update(id, { leadDays }),

    /** Keeps the reminder even when permission is refused. */
    add: (custom: CustomReminder) =>
      pro.gate<Added>('customReminders', async () => {
        const { reminders } = store.getState();
        const errors = customErrors(custom, reminders, clock.now());
        if (errors) {
          return { status: 'invalid', errors };
        }
        const reminder = {
          ...custom,
          id: clock.newId(),
          title: custom.title.trim(),
          enabled: true,
        };
        return askPermission().then(
          () => change(present => [...present, reminder]),
          failed,
        );
      }),

    remove: (id: string) =>
      change(present => present.filter(each => each.id !== id)),

    restore: (reminders: Reminders, mode: RestoreMode) =>
      change(present =>
        mode === 'merge' ? mergeReminders(present, reminders) : reminders,
      ),

    erase: () =>
      inTurn(async () => {
        await notifications.clear();
        await preferences.remove(KEY);
        store.setState({ reminders: asOfToday([]) });
      }),
  };
}

export type RemindersStore = ReturnType<typeof createRemindersStore>;
