import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAnnounce } from '../../hooks/useAnnounce';
import { useStores } from '../../hooks/useStores';
import type { PurchaseOutcome } from '../../services/billing/types';
import type { RestoreOutcome } from '../../stores/pro';
import { useOffer } from './useOffer';

type Ending = PurchaseOutcome | RestoreOutcome;

const ENDING_KINDS = {
  failed: 'error',
  unreachable: 'error',
  cancelled: 'info',
  nothingToRestore: 'info',
} as const;

const hasNotice = (ending?: Ending): ending is keyof typeof ENDING_KINDS =>
  ending !== undefined && ending in ENDING_KINDS;

function Notices({
  ending,
  isPending,
}: {
  ending?: Ending;
  isPending: boolean;
}) {
  const { t } = useTranslation();
  // A purchase's own ending says nothing about the payment that is waiting.
  const isTold = hasNotice(ending) && (!isPending || ending === 'unreachable');
  const text = isTold ? t(`pro.paywall.outcome.${ending}`) : undefined;
  const isError = isTold && ENDING_KINDS[ending] === 'error';
  // An error notice announces itself.
  useAnnounce(isError ? undefined : text);
  useAnnounce(isPending ? t('pro.status.pending') : undefined);
  return (
    <View aria-live='polite' className='gap-2'>
      {isPending ? (
        <Notice
          icon='clock-outline'
          title={t('pro.status.pending')}
          text={t('pro.status.pendingHint')}
        />
      ) : null}
      {text ? <Notice kind={isError ? 'error' : 'info'} text={text} /> : null}
    </View>
  );
}

/** The price, the two ways to Pro, and how the last try ended. */
export function Checkout() {
  const { t } = useTranslation();
  const { pro } = useStores();
  const isPending = useStore(pro, state => state.isPending);
  const { offer, askAgain } = useOffer();
  const [running, setRunning] = useState<'purchase' | 'restore'>();
  const [ending, setEnding] = useState<Ending>();

  const buttonFor = (action: 'purchase' | 'restore') => ({
    busy: running === action,
    disabled:
      (running !== undefined && running !== action) ||
      (isPending && action === 'purchase'),
    async onPress() {
      setRunning(action);
      setEnding(undefined);
      setEnding(await pro[action]());
      setRunning(undefined);
    },
  });

  return (
    <>
      <Notices ending={ending} isPending={isPending} />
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
