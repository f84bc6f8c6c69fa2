import { useNavigation } from '@react-navigation/native';
import { Children, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProFeature } from '../models/plan';
import { Icon, Text } from '../styles';
import { Button } from './Button';
import { Card, RowGroup } from './Card';
import { Row } from './Row';

// The parts of a screen that shows a free user some of their own result.

const BENEFITS = ['filing', 'tds', 'compare', 'limits'] as const;

function usePaywall(limit: ProFeature) {
  const navigation = useNavigation();
  return () => navigation.navigate('Paywall', { limit });
}

interface LockedRowsProps {
  feature: ProFeature;
  /** What is held back, such as "23 more rows". */
  rest: string;
  detail?: string;
}

/** A card of the rows that are free to see, then what the rest is. */
export function LockedRows({
  feature,
  rest,
  detail,
  children,
}: PropsWithChildren<LockedRowsProps>) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {children}
      {Children.count(children) > 0 ? (
        <View aria-hidden className='px-4 py-4'>
          <View className='h-3 w-3/5 rounded-full bg-line' />
        </View>
      ) : null}
      <Row
        title={t('pro.withPro', { what: rest })}
        subtitle={detail}
        leading={<Icon name='lock-outline' tone='wash-ink' />}
        onPress={usePaywall(feature)}
      />
    </RowGroup>
  );
}

export function ProBenefits() {
  const { t } = useTranslation();
  return (
    <Card className='gap-3'>
      {BENEFITS.map(benefit => (
        <View key={benefit} className='flex-row items-center gap-2.5'>
          <Icon name='check' size={18} tone='wash-ink' />
          <Text className='flex-1'>{t(`pro.benefits.${benefit}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

export function UnlockButton({ feature }: { feature: ProFeature }) {
  const { t } = useTranslation();
  return <Button label={t('pro.unlock')} onPress={usePaywall(feature)} />;
}
