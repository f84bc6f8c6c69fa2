import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Quota } from '../core/entitlements';
import { useQuota } from '../hooks/useQuota';
import { useIsPro, useLedger } from '../hooks/useStores';
import { Text } from '../styles';
import { Card } from './Card';

function Meter({ quota }: { quota: Quota }) {
  const { t } = useTranslation();
  const { used, allowed, isFull, isOver } = useQuota(quota);
  return (
    <View className='gap-1.5'>
      <Text font='strong' tone={isFull ? 'wash-ink' : 'ink'}>
        {t(`pro.usage.${quota}`, { used, allowed })}
      </Text>
      <View aria-hidden className='flex-row gap-1'>
        {Array.from({ length: allowed }, (_, slot) => (
          <View
            key={slot}
            className={clsx(
              'h-1.5 flex-1 rounded-full',
              slot < used ? 'bg-accent' : 'bg-line',
            )}
          />
        ))}
      </View>
      <Text size={12} tone='muted'>
        {t(isOver ? 'pro.usage.overHint' : `pro.usage.${quota}Hint`)}
      </Text>
    </View>
  );
}

/** A card of how much of the free tier is used. Nothing with Pro. */
export function Usage() {
  const isPro = useIsPro();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  return isPro || !isReady ? null : (
    <Card className='gap-4'>
      <Meter quota='imports' />
      <Meter quota='coins' />
    </Card>
  );
}
