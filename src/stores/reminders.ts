import { createStore } from 'zustand/vanilla';
import type { Outcome } from '../models/outcome';
import type { Reminder } from '../models/reminder';
import type { StoreContext } from './context';
import { DONE } from './outcome';

export function createRemindersStore(_context: StoreContext) {
  const store = createStore<{ reminders: readonly Reminder[] }>(() => ({
    reminders: [],
  }));
  const restore = async (
    reminders: readonly Reminder[],
    _mode: 'merge' | 'replace',
  ): Promise<Outcome> => {
    store.setState({ reminders });
    return DONE;
  };
  return {
    ...store,
    restore,
    load: async () => DONE,
    refresh: async () => DONE,
    erase: () => restore([], 'replace'),
  };
}

export type RemindersStore = ReturnType<typeof createRemindersStore>;
