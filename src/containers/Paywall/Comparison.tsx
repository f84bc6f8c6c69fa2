import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import type { Quota } from '../../core/entitlements';
import { useQuota } from '../../hooks/useQuota';
import type { PlanLimit } from '../../models/plan';
import { Icon, Text } from '../../styles';

const QUOTAS = ['imports', 'coins'] as const;
const REPORTS = ['scheduleVda', 'advancedReport', 'insights'] as const;
const OWN_ROWS: readonly PlanLimit[] = [...QUOTAS, ...REPORTS];

const ROW = 'min-h-11 flex-row items-center gap-1 py-2 pl-4 pr-2';

/** A tick, a dash or some words. */
type Allowance = boolean | string;

function Cell({ value, isPro }: { value: Allowance; isPro?: boolean }) {
  const tone = isPro ? 'ink' : 'muted';
  return (
    <View className={clsx('items-center', isPro ? 'w-[28%]' : 'w-[22%]')}>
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
  const { used, allowed } = useQuota(quota);
  return (
    <Benefit
      title={t(`pro.paywall.row.${quota}`)}
      free={t('pro.usage.short', { used, allowed })}
      pro={t('pro.paywall.unlimited')}
      isReason={limit === quota}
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
      {REPORTS.map(report => (
        <Benefit
          key={report}
          title={t(`pro.feature.${report}.title`)}
          isReason={limit === report}
        />
      ))}
      <Benefit
        title={t('pro.paywall.row.tools')}
        isReason={limit && !OWN_ROWS.includes(limit)}
      />
    </RowGroup>
  );
}
