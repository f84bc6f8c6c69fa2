import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useStores } from '../../hooks/useStores';
import type { PurchaseOutcome } from '../../services/billing/types';
import type { RestoreOutcome } from '../../stores/pro';
import { useOffer } from './useOffer';

type Ending = PurchaseOutcome | RestoreOutcome;

function EndingNotice({ ending }: { ending?: Ending }) {
  const { t } = useTranslation();
  const isPending = useStore(useStores().pro, state => state.isPending);
  if (ending === 'failed' || ending === 'unreachable') {
    return <Notice kind='error' text={t(`pro.paywall.outcome.${ending}`)} />;
  }
  if (isPending) {
    return (
      <Notice
        icon='clock-outline'
        title={t('pro.status.pending')}
        text={t('pro.status.pendingHint')}
      />
    );
  }
  return ending === 'cancelled' || ending === 'nothingToRestore' ? (
    <Notice kind='info' text={t(`pro.paywall.outcome.${ending}`)} />
  ) : null;
}

/** The price, the two ways to Pro, and how the last try ended. */
export function Checkout() {
  const { t } = useTranslation();
  const { pro } = useStores();
  const { offer, askAgain } = useOffer();
  const [running, setRunning] = useState<'purchase' | 'restore'>();
  const [ending, setEnding] = useState<Ending>();

  const buttonFor = (action: 'purchase' | 'restore') => ({
    busy: running === action,
    disabled: running !== undefined && running !== action,
    async onPress() {
      setRunning(action);
      setEnding(undefined);
      setEnding(await pro[action]());
      setRunning(undefined);
    },
  });

  return (
    <>
      <View aria-live='polite'>
        <EndingNotice ending={ending} />
      </View>
      {offer === 'missing' ? (
        <Notice
          text={t('pro.paywall.noOffer')}
          action={{ label: t('common.retry'), onPress: askAgain }}
        />
      ) : offer === 'asking' ? (
        <Button busy label={t('pro.paywall.askingPrice')} onPress={askAgain} />
      ) : (
        <Button
          label={t('pro.paywall.buy', {
            price: offer.price,
            period: t(`pro.paywall.period.${offer.period.unit}`, {
              count: offer.period.count,
            }),
          })}
          {...buttonFor('purchase')}
        />
      )}
      <Button
        kind='secondary'
        label={t('pro.paywall.restore')}
        {...buttonFor('restore')}
      />
    </>
  );
}
