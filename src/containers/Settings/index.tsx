import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup, SectionTitle } from '../../components/Card';
import { ProStatus } from '../../components/ProStatus';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { useLastBackup } from '../../hooks/useLastBackup';
import { useStores } from '../../hooks/useStores';
import { Icon } from '../../styles';
import { Display } from './Display';
import { EraseDialog } from './EraseDialog';

const LINKS = [
  { screen: 'Backup', icon: 'content-save-outline' },
  { screen: 'ImportHistory', icon: 'history' },
  { screen: 'Reminders', icon: 'bell-outline' },
] as const;

export default function Settings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attribution } = useStores().services.market;
  const lastBackup = useLastBackup();
  const [erasing, setErasing] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <Body>
        <SectionTitle>{t('settings.data')}</SectionTitle>
        <RowGroup>
          {LINKS.map(({ screen, icon }) => (
            <Row
              key={screen}
              title={t(`settings.${screen}`)}
              subtitle={
                screen === 'Backup' ? lastBackup : t(`settings.${screen}Hint`)
              }
              leading={<Icon name={icon} />}
              trailing={<Icon name='chevron-right' tone='muted' />}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </RowGroup>
        <ProStatus />
        <SectionTitle>{t('settings.display')}</SectionTitle>
        <Display />
        <SectionTitle>{t('settings.about')}</SectionTitle>
        <RowGroup>
          {attribution ? (
            <Row title={t('settings.prices')} subtitle={attribution} />
          ) : null}
          <Row
            title={t('settings.privacy')}
            subtitle={t('settings.privacyText')}
          />
          <Row
            title={t('settings.disclaimer')}
            subtitle={t('common.disclaimer')}
          />
        </RowGroup>
        <Button
          kind='danger'
          className='mt-2'
          label={t('settings.erase.title')}
          onPress={() => setErasing(true)}
        />
      </Body>
      {erasing ? <EraseDialog onClose={() => setErasing(false)} /> : null}
    </Screen>
  );
}
