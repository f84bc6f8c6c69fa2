import { useCallback, useEffect, useState } from 'react';
import { useStores } from '../../hooks/useStores';
import type { Offer } from '../../services/billing/types';

/** The store's price, asked for afresh each time the Paywall opens. */
export function useOffer() {
  const { billing } = useStores().services;
  const [offer, setOffer] = useState<Offer | 'asking' | 'missing'>('asking');
  const ask = useCallback(() => {
    setOffer('asking');
    billing.offer().then(setOffer, () => setOffer('missing'));
  }, [billing]);
  useEffect(ask, [ask]);
  return { offer, askAgain: ask };
}
