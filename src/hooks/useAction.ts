import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Blocked, Failed } from '../models/outcome';
import type { PlanLimit } from '../models/plan';
import { showToast } from './toast';
import { useReportBug } from './useReportBug';
import { useStores } from './useStores';

const isBlocked = (result: { status: string }): result is Blocked =>
  result.status === 'blocked';
const isFailed = (result: { status: string }): result is Failed =>
  result.status === 'failed';

/** Opens the Paywall, and answers whether the user came back with Pro. */
export function useUpgrade(): (
  limit: PlanLimit,
  reaching?: number,
) => Promise<boolean> {
  const navigation = useNavigation();
  const { pro } = useStores();
  return useCallback(
    (limit, reaching) =>
      new Promise(resolve => {
        const stop = navigation.addListener('focus', () => {
          stop();
          resolve(pro.getState().isPro);
        });
        navigation.navigate('Paywall', { limit, reaching });
      }),
    [navigation, pro],
  );
}

/**
 * Runs a store's action for a screen. A second tap while it runs gives
 * undefined, a limit opens the Paywall and the action carries on after a
 * purchase, and a storage fault is shown.
 */
export function useAction() {
  const { t } = useTranslation();
  const upgrade = useUpgrade();
  const reportBug = useReportBug();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  const perform = useCallback(
    async <Result extends { status: string }>(
      action: () => Promise<Result>,
    ): Promise<Result | undefined> => {
      if (running.current) {
        return undefined;
      }
      running.current = true;
      setBusy(true);
      try {
        let result = await action();
        if (
          isBlocked(result) &&
          (await upgrade(result.limit, result.reaching))
        ) {
          result = await action();
        }
        if (isFailed(result)) {
          showToast({ text: t(`common.fault.${result.fault}`), isError: true });
        }
        return result;
      } catch (error) {
        reportBug(error);
        return undefined;
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [reportBug, t, upgrade],
  );

  return { perform, busy };
}
