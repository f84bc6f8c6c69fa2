import { useTranslation } from 'react-i18next';
import { formatFetchedAt } from '../core/market/format';
import { usePrices } from '../hooks/usePrices';
import { useStores } from '../hooks/useStores';
import type { PriceFault } from '../models/market';
import { Footnote } from './Card';
import { Notice } from './Notice';

interface FreshnessProps {
  fetchedAt: string | undefined;
  fault: PriceFault | undefined;
  refresh: () => unknown;
}

/** When prices were fetched: a quiet line, or a banner when newer ones cannot be had. */
export function Freshness({ fetchedAt, fault, refresh }: FreshnessProps) {
  const { t } = useTranslation();
  const { clock, market } = useStores().services;
  const time = fetchedAt && formatFetchedAt(fetchedAt, clock.now());
  const stamp = [
    time && t(fault ? 'market.asOf' : 'market.pricesAt', { time }),
    market.kind === 'sample' && t('market.sample'),
  ].filter(Boolean);

  if (!fault) {
    return stamp.length > 0 ? <Footnote>{stamp.join(' · ')}</Footnote> : null;
  }
  return (
    <Notice
      icon={fault === 'offline' ? 'cloud-off-outline' : 'clock-outline'}
      title={[t(`market.fault.${fault}.title`), ...stamp].join(' · ')}
      text={t(`market.fault.${fault}.text`)}
      action={
        fault === 'failed'
          ? { label: t('common.retry'), onPress: refresh }
          : undefined
      }
    />
  );
}

export function PriceNote({ coinIds }: { coinIds: readonly string[] }) {
  const { fetchedAt, fault, refresh } = usePrices(coinIds);
  return <Freshness fetchedAt={fetchedAt} fault={fault} refresh={refresh} />;
}
