import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { featureLimit } from '../core/entitlements';
import { useIsPro } from '../hooks/useStores';
import type { ProFeature } from '../models/plan';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Its children with Pro; otherwise what the feature is, and the way to it. */
export function ProGate({
  feature,
  children,
}: PropsWithChildren<{ feature: ProFeature }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const limit = featureLimit(useIsPro(), feature);
  return limit ? (
    <EmptyState
      icon='lock-outline'
      title={t(`pro.feature.${feature}.title`)}
      text={t(`pro.feature.${feature}.text`)}>
      <Button
        label={t('pro.unlock')}
        onPress={() => navigation.navigate('Paywall', { limit })}
      />
    </EmptyState>
  ) : (
    children
  );
}
