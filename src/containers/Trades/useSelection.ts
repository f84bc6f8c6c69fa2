import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { TradeFilter } from '../../core/trades';
import { useAction } from '../../hooks/useAction';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useLedger, useStores } from '../../hooks/useStores';
import type { Summaries } from '../../models/summary';

interface Ticks {
  /** Ticks hold only for the list that they were made in. */
  filter: TradeFilter;
  coins: Summaries;
  eventIds: ReadonlySet<string>;
  hasAll?: boolean;
}

const NONE: ReadonlySet<string> = new Set();

/** The picking of many events. `ticked` is undefined while none is going on. */
export function useSelection(filter: TradeFilter) {
  const { trades } = useStores();
  const { perform } = useAction();
  const isLocked = useIsLocked('bulkEdit');
  const coins = useLedger(ledger => ledger.coins);
  const [isOn, setOn] = useState(false);
  const [made, setTicks] = useState<Ticks>();
  const ticks =
    made?.filter === filter && made.coins === coins ? made : undefined;
  const eventIds = ticks?.eventIds ?? NONE;

  const stop = useCallback(() => {
    setOn(false);
    setTicks(undefined);
  }, []);
  // Were it to outlast Pro, a delete could reach the Paywall and run after it.
  if (isOn && isLocked) {
    stop();
  }

  useFocusEffect(
    useCallback(() => {
      if (isOn && Platform.OS === 'android') {
        return BackHandler.addEventListener('hardwareBackPress', () => {
          stop();
          return true;
        }).remove;
      }
    }, [isOn, stop]),
  );

  const toggle = useCallback(
    (eventId: string) => {
      const next = new Set(eventIds);
      if (!next.delete(eventId)) {
        next.add(eventId);
      }
      setTicks({ filter, coins, eventIds: next });
    },
    [coins, eventIds, filter],
  );

  return {
    ticked: isOn ? eventIds : undefined,
    hasAll: ticks?.hasAll,
    toggle,
    stop,
    start: async () =>
      setOn((await perform(trades.startSelecting))?.status === 'done'),
    tickNone: () => setTicks(undefined),
    async tickAll() {
      const all = await perform(() => trades.eventIds(filter));
      if (all?.status === 'done') {
        setTicks({ filter, coins, eventIds: all.value, hasAll: true });
      }
    },
  };
}
