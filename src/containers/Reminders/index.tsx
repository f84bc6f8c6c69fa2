import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Footnote, RowGroup, SectionTitle } from '../../components/Card';
import { Confirm } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { ProTag } from '../../components/ProTag';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { featureLimit } from '../../core/entitlements';
import { isDeadline } from '../../core/reminders';
import { showToast } from '../../hooks/toast';
import { useUpgrade } from '../../hooks/useAction';
import { useIsPro, useStores } from '../../hooks/useStores';
import type { Reminder } from '../../models/reminder';
import { Icon } from '../../styles';
import { AddDialog } from './AddDialog';
import { ReminderRow } from './ReminderRow';

export default function Reminders() {
  const { t } = useTranslation();
  const { reminders: store, services } = useStores();
  const { reminders, permission } = useStore(store);
  const limit = featureLimit(useIsPro(), 'customReminders');
  const upgrade = useUpgrade();
  const [dialog, setDialog] = useState<'add' | 'denied'>();
  const close = () => setDialog(undefined);
  useEffect(() => void store.refresh(), [store]);

  function openSettings() {
    close();
    services.notifications
      .openSettings()
      .catch(() =>
        showToast({ text: t('settings.reminders.cannotOpen'), isError: true }),
      );
  }

  async function startAdding() {
    if (!limit || (await upgrade(limit))) {
      setDialog('add');
    }
  }

  const rowOf = (reminder: Reminder) => (
    <ReminderRow
      key={reminder.id}
      reminder={reminder}
      permission={permission}
      onDenied={() => setDialog('denied')}
    />
  );

  return (
    <Screen title={t('settings.reminders.title')}>
      <Body>
        {permission === 'denied' ? (
          <Notice
            icon='bell-off-outline'
            text={t('settings.reminders.denied')}
            action={{
              label: t('settings.reminders.openSettings'),
              onPress: openSettings,
            }}
          />
        ) : null}
        <SectionTitle>{t('settings.reminders.deadlines')}</SectionTitle>
        <RowGroup>
          {reminders.filter(({ id }) => isDeadline(id)).map(rowOf)}
        </RowGroup>
        <Footnote>{t('settings.reminders.when')}</Footnote>
        <SectionTitle>{t('settings.reminders.custom')}</SectionTitle>
        <RowGroup>
          {reminders.filter(({ id }) => !isDeadline(id)).map(rowOf)}
          <Row
            title={t('settings.reminders.add')}
            tag={<ProTag />}
            subtitle={t('settings.reminders.addHint')}
            leading={<Icon name='plus' />}
            onPress={startAdding}
          />
        </RowGroup>
      </Body>
      {dialog === 'add' ? <AddDialog onClose={close} /> : null}
      {dialog === 'denied' ? (
        <Confirm
          title={t('settings.reminders.deniedTitle')}
          message={t('settings.reminders.denied')}
          confirmLabel={t('settings.reminders.openSettings')}
          cancelLabel={t('settings.reminders.notNow')}
          onConfirm={openSettings}
          onClose={close}
        />
      ) : null}
    </Screen>
  );
}
