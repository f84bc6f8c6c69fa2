import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOpenLink } from '../hooks/useOpenLink';
import { useStores } from '../hooks/useStores';
import { Icon } from '../styles';
import { Button } from './Button';
import { RowGroup, SectionTitle } from './Card';
import { Row } from './Row';
import { Usage } from './Usage';

const ICONS = {
  pro: 'check-decagram',
  pending: 'clock-outline',
  free: 'star-outline',
} as const;

/** Settings' Pro group, with its caption. */
export function ProStatus() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { pro, services } = useStores();
  const { isPro, isPending } = useStore(pro);
  const status = isPro ? 'pro' : isPending ? 'pending' : 'free';
  const { manageUrl } = services.billing;

  return (
    <>
      <SectionTitle>{t('pro.name')}</SectionTitle>
      <RowGroup>
        <Row
          title={t(`pro.status.${status}`)}
          subtitle={t(`pro.status.${status}Hint`)}
          leading={<Icon name={ICONS[status]} tone='wash-ink' />}
        />
        {/* Also without Pro: a subscription on hold or paused is mended there. */}
        {manageUrl ? (
          <Row
            title={t('pro.status.manage')}
            subtitle={t('pro.status.manageHint')}
            leading={<Icon name='open-in-new' tone='muted' />}
            onPress={() => openLink(manageUrl)}
          />
        ) : null}
      </RowGroup>
      <Usage />
      {isPro ? null : (
        <Button
          label={t('pro.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </>
  );
}
