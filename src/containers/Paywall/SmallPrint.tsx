import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useStores } from '../../hooks/useStores';

export function SmallPrint() {
  const { t } = useTranslation();
  const { billing, config } = useStores().services;
  const openLink = useOpenLink();
  const links = [
    { label: t('pro.paywall.terms'), url: config.PRO_TERMS_URL },
    { label: t('pro.paywall.privacy'), url: config.PRO_PRIVACY_URL },
  ];
  return (
    <>
      {billing.isTest ? (
        <Footnote>{t('pro.paywall.testBilling')}</Footnote>
      ) : null}
      <View className='flex-row flex-wrap justify-center'>
        {links.map(({ label, url }) =>
          url ? (
            <Button
              key={label}
              kind='link'
              label={label}
              onPress={() => openLink(url)}
            />
          ) : null,
        )}
      </View>
    </>
  );
}
