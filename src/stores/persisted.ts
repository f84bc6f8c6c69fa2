import { createStore } from 'zustand/vanilla';
import { isRecord } from '../core/collections';
import type { Done, Failed } from '../models/outcome';
import type { Preferences } from '../services/preferences/types';
import { DONE, failed } from './outcome';
import { createQueue } from './queue';

/**
 * State kept under one preference key, and shown only once it is stored.
 * `revive` must give a whole state from anything, since the key may be damaged.
 */
export function createPersisted<State extends object>(
  preferences: Preferences,
  key: string,
  revive: (stored: Record<string, unknown>) => State,
) {
  const store = createStore<State>(() => revive({}));
  const inTurn = createQueue();

  const publish = (produce: () => Promise<State>): Promise<Done | Failed> =>
    inTurn(async () => {
      store.setState(await produce(), true);
      return DONE;
    }).catch(failed);

  return {
    ...store,
    load: () =>
      publish(async () => {
        const stored = await preferences.read(key);
        return revive(isRecord(stored) ? stored : {});
      }),
    save: (patch: Partial<State> | ((state: State) => Partial<State>)) =>
      publish(async () => {
        const state = store.getState();
        const next = {
          ...state,
          ...(typeof patch === 'function' ? patch(state) : patch),
        };
        await preferences.write(key, next);
        return next;
      }),
    erase: () =>
      publish(async () => {
        await preferences.remove(key);
        return revive({});
      }),
  };
}
