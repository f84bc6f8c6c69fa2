import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { indiaDate } from '../../core/calendar';
import { isDeadline } from '../../core/reminders';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { dueDateText } from '../../i18n/reminderText';
import type { Reminder } from '../../models/reminder';
import type { Permission } from '../../services/notifications/types';
import { Text, useColors } from '../../styles';
import { LeadChoice } from './LeadChoice';

interface ReminderRowProps {
  reminder: Reminder;
  permission: Permission;
  onDenied: () => void;
}

// The browser's switch takes its colour when on from a prop of its own.
const WHITE_THUMB = { thumbColor: 'white', activeThumbColor: 'white' };

export function ReminderRow({
  reminder,
  permission,
  onDenied,
}: ReminderRowProps) {
  const { t } = useTranslation();
  const { reminders, services } = useStores();
  const { perform } = useAction();
  const { accent, muted } = useColors();
  const { id, title, dueDate, leadDays, enabled } = reminder;
  const date = dueDateText(dueDate);
  const hasPassed = dueDate < indiaDate(services.clock.now());
  const isOn = enabled && permission === 'granted' && !hasPassed;

  async function toggle(on: boolean) {
    const outcome = await perform(() =>
      on ? reminders.enable(id) : reminders.disable(id),
    );
    if (outcome?.status === 'denied') {
      onDenied();
    }
  }

  async function remove() {
    if ((await perform(() => reminders.remove(id)))?.status === 'done') {
      showToast({
        text: t('settings.reminders.removed'),
        action: {
          label: t('common.undo'),
          onPress: () => perform(() => reminders.restore([reminder], 'merge')),
        },
      });
    }
  }

  return (
    <View className='gap-2 px-4 py-2.5'>
      <View className='min-h-11 flex-row items-center gap-3'>
        <View className='flex-1'>
          <Text size={16} font='strong'>
            {hasPassed ? t('settings.reminders.passed', { date }) : date}
          </Text>
          <Text tone='muted'>{title}</Text>
          {permission === 'denied' && !hasPassed ? (
            <Text size={12} tone='wash-ink'>
              {t('settings.reminders.enableInSettings')}
            </Text>
          ) : null}
        </View>
        {isDeadline(id) ? null : (
          <IconButton
            icon='trash-can-outline'
            tone='muted'
            label={t('settings.reminders.remove', { title })}
            onPress={remove}
          />
        )}
        {hasPassed ? null : (
          <Switch
            aria-label={t('settings.reminders.toggle', { title, date })}
            hitSlop={12}
            trackColor={{ false: muted, true: accent }}
            {...WHITE_THUMB}
            value={isOn}
            onValueChange={toggle}
          />
        )}
      </View>
      {isOn ? (
        <LeadChoice
          label={t('settings.reminders.leadFor', { title })}
          value={leadDays}
          onChange={days => perform(() => reminders.setLeadDays(id, days))}
        />
      ) : null}
    </View>
  );
}
