import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import type { Quota } from '../../core/entitlements';
import { useQuota } from '../../hooks/useQuota';
import type { PlanLimit, ProFeature } from '../../models/plan';
import { Icon, Text } from '../../styles';

const QUOTAS = ['imports', 'coins'] as const;

// Every feature has its row, or this does not compile.
const ROW_OF = {
  scheduleVda: 'pro.feature.scheduleVda.title',
  advancedReport: 'pro.feature.advancedReport.title',
  returnSheet: 'pro.paywall.row.filing',
  caPack: 'pro.paywall.row.filing',
  form26asQuarters: 'pro.feature.form26asQuarters.title',
  compareSales: 'pro.feature.compareSales.title',
  insights: 'pro.paywall.row.insights',
  longCharts: 'pro.paywall.row.insights',
  bulkEdit: 'pro.paywall.row.tools',
  repeatTrade: 'pro.paywall.row.tools',
  savedMappings: 'pro.paywall.row.tools',
  exportTrades: 'pro.paywall.row.tools',
  customReminders: 'pro.paywall.row.tools',
} as const satisfies Record<ProFeature, string>;

const FEATURE_ROWS = Array.from(new Set(Object.values(ROW_OF)));

const rowOf = (limit?: PlanLimit) =>
  limit && limit !== 'imports' && limit !== 'coins' ? ROW_OF[limit] : undefined;

const ROW = 'min-h-10 flex-row items-center gap-1 py-1.5 pl-4 pr-2';

/** A tick, a dash or some words. */
type Allowance = boolean | string;

function Cell({ value, isPro }: { value: Allowance; isPro?: boolean }) {
  const tone = isPro ? 'ink' : 'muted';
  return (
    <View className={clsx('items-center', isPro ? 'w-[26%]' : 'w-[19%]')}>
      {typeof value === 'string' ? (
        <Text
          size={isPro ? 14 : 12}
          font={isPro ? 'bold' : 'text'}
          tone={tone}
          className='text-center'>
          {value}
        </Text>
      ) : (
        <Icon name={value ? 'check' : 'minus'} size={20} tone={tone} />
      )}
    </View>
  );
}

interface BenefitProps {
  title: string;
  free?: Allowance;
  pro?: Allowance;
  isReason?: boolean;
}

function Benefit({ title, free = false, pro = true, isReason }: BenefitProps) {
  const { t } = useTranslation();
  const spoken = (value: Allowance) =>
    typeof value === 'string'
      ? value
      : t(value ? 'pro.paywall.included' : 'pro.paywall.notIncluded');
  return (
    <View
      accessible
      role='group'
      aria-label={t('pro.paywall.rowLabel', {
        title,
        free: spoken(free),
        pro: spoken(pro),
      })}
      className={clsx(ROW, isReason && 'bg-wash')}>
      <Text className='flex-1'>{title}</Text>
      <Cell value={free} />
      <Cell value={pro} isPro />
    </View>
  );
}

function QuotaBenefit({ quota, limit }: { quota: Quota; limit?: PlanLimit }) {
  const { t } = useTranslation();
  const { used, allowed, isFull } = useQuota(quota);
  const isReason = limit === quota;
  return (
    <Benefit
      title={t(`pro.paywall.row.${quota}`)}
      // Beside a refusal, room that is left would read as a contradiction.
      free={t(isReason && !isFull ? 'pro.usage.upTo' : 'pro.usage.short', {
        used,
        allowed,
      })}
      pro={t('pro.paywall.unlimited')}
      isReason={isReason}
    />
  );
}

/** Free beside Pro, with the row that opened the Paywall picked out. */
export function Comparison({ limit }: { limit?: PlanLimit }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View aria-hidden className={clsx(ROW, 'justify-end')}>
        <Cell value={t('pro.free')} />
        <Cell value={t('pro.name')} isPro />
      </View>
      <Benefit title={t('pro.paywall.row.tax')} free />
      {QUOTAS.map(quota => (
        <QuotaBenefit key={quota} quota={quota} limit={limit} />
      ))}
      {FEATURE_ROWS.map(row => (
        <Benefit key={row} title={t(row)} isReason={row === rowOf(limit)} />
      ))}
    </RowGroup>
  );
}
