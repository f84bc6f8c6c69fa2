import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { OwnPriceDialog } from '../../components/OwnPriceDialog';
import { sortHoldings } from '../../core/portfolio';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { counted } from '../../i18n/counted';
import { listOfNames } from '../../i18n/listOfNames';
import type { CoinSummary } from '../../models/summary';
import { useLivePortfolio } from './livePortfolio';

/** Names what the totals leave out, and offers to price the costliest. */
export function UnpricedNotice() {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const { unpriced, unpricedCost, value, prices } = useLivePortfolio();
  const [pricing, setPricing] = useState<CoinSummary>();
  const coins = sortHoldings(unpriced, 'value').map(
    ({ position }) => position.coin,
  );
  const [first] = coins;
  const words = {
    ...counted(coins.length),
    coins: listOfNames(
      t,
      coins.map(coin => coin.symbol),
    ),
    cost: rupeesOf(unpricedCost),
  };
  return (
    <>
      {first && !prices.isLoading ? (
        <Notice
          kind='info'
          title={t('dashboard.unpriced.title', words)}
          text={t(
            value ? 'dashboard.unpriced.text' : 'dashboard.unpriced.all',
            words,
          )}
          action={{
            label: t('dashboard.unpriced.action', { symbol: first.symbol }),
            onPress: () => setPricing(first),
          }}
        />
      ) : null}
      {pricing ? (
        <OwnPriceDialog coin={pricing} onClose={() => setPricing(undefined)} />
      ) : null}
    </>
  );
}
