import { useTranslation } from 'react-i18next';
import { formatFetchedAt } from '../core/market/format';
import { usePrices } from '../hooks/usePrices';
import { useStores } from '../hooks/useStores';
import { useToday } from '../hooks/useToday';
import type { PriceFault } from '../models/market';
import { Footnote } from './Card';
import { Notice } from './Notice';

export interface FreshnessProps {
  fetchedAt: string | undefined;
  fault: PriceFault | undefined;
  refresh: () => unknown;
}

/** "Prices at 14:32", or "As of 14:32" when newer ones cannot be had, and whether they are samples. */
export function usePriceStamp({
  fetchedAt,
  fault,
}: Omit<FreshnessProps, 'refresh'>): string {
  const { t } = useTranslation();
  const { kind } = useStores().services.market;
  const today = useToday();
  const time = fetchedAt && formatFetchedAt(fetchedAt, today);
  return [
    time && t(fault ? 'market.asOf' : 'market.pricesAt', { time }),
    kind === 'sample' && t('market.sample'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** When prices were fetched: a quiet line, or a banner when newer ones cannot be had. */
export function Freshness({ fetchedAt, fault, refresh }: FreshnessProps) {
  const { t } = useTranslation();
  const stamp = usePriceStamp({ fetchedAt, fault });
  if (!fault) {
    return stamp ? <Footnote>{stamp}</Footnote> : null;
  }
  return (
    <Notice
      icon={fault === 'offline' ? 'cloud-off-outline' : 'clock-outline'}
      title={[t(`market.fault.${fault}.title`), stamp]
        .filter(Boolean)
        .join(' · ')}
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
