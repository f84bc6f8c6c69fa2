import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body, Screen } from '../../components/Screen';
import { FREE_ALLOWANCE } from '../../core/entitlements';
import { showToast } from '../../hooks/toast';
import { useIsPro } from '../../hooks/useStores';
import type { PlanLimit } from '../../models/plan';
import type { RootParams } from '../../models/routes';
import { Text } from '../../styles';
import { Checkout } from './Checkout';
import { Comparison } from './Comparison';
import { SmallPrint } from './SmallPrint';

function Reason({ limit, reaching }: { limit: PlanLimit; reaching?: number }) {
  const { t } = useTranslation();
  return (
    <Text font='strong'>
      {limit === 'imports' || limit === 'coins'
        ? t(`pro.paywall.reason.${reaching ? 'reaching' : limit}`, {
            allowed: FREE_ALLOWANCE[limit],
            reaching: reaching ?? 0,
          })
        : t('pro.paywall.reason.feature', {
            title: t(`pro.feature.${limit}.title`),
            text: t(`pro.feature.${limit}.text`),
          })}
    </Text>
  );
}

export default function Paywall({
  navigation,
  route,
}: NativeStackScreenProps<RootParams, 'Paywall'>) {
  const { t } = useTranslation();
  const { limit, reaching } = route.params ?? {};
  const isPro = useIsPro();

  useEffect(() => {
    if (isPro && navigation.isFocused()) {
      showToast({ text: t('pro.status.pro') });
      navigation.goBack();
    }
  }, [isPro, navigation, t]);

  return (
    <Screen title={t('pro.upgrade')} leave='close' footer={<Checkout />}>
      <Body
        hero={
          <View className='gap-2 bg-surface px-4 pb-4'>
            {limit ? <Reason limit={limit} reaching={reaching} /> : null}
            <Text>{t('pro.paywall.flatPrice')}</Text>
            <Text size={12} tone='muted'>
              {t('pro.paywall.renews')}
            </Text>
          </View>
        }>
        <Comparison limit={limit} />
        <SmallPrint />
      </Body>
    </Screen>
  );
}
