import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { toEpochMs } from '../../core/calendar';
import { i18n } from '../../i18n';
import { onTap } from './presses';
import type { Notifications, PendingNotification, Permission } from './types';

const CHANNEL = 'reminders';

const createChannel = () =>
  notifee.createChannel({
    id: CHANNEL,
    name: i18n.t('settings.reminders.title'),
    importance: AndroidImportance.HIGH,
  });

async function permission(): Promise<Permission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAndroid = Platform.OS === 'android';
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    // Android says "denied" before it has asked. Asking makes the channel.
    return isAndroid && !(await notifee.isChannelCreated(CHANNEL))
      ? 'unasked'
      : 'denied';
  }
  return isAndroid && (await notifee.isChannelBlocked(CHANNEL))
    ? 'denied'
    : 'granted';
}

// On Android, Notifee reads a title as HTML.
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

const createTrigger = ({ id, at, title, body }: PendingNotification) =>
  notifee.createTriggerNotification(
    {
      id,
      title: asPlainText(title),
      body,
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_notification',
        // Without it, a tap does not open the app.
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: toEpochMs(at),
      // An exact alarm is dropped silently without a permission of its own.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );

export const deviceNotifications: Notifications = {
  permission,
  onTap,

  async requestPermission() {
    await createChannel();
    await notifee.requestPermission();
    return permission();
  },

  async schedule(pending) {
    const wanted = new Set(pending.map(({ id }) => id));
    for (const id of await notifee.getTriggerNotificationIds()) {
      if (!wanted.has(id)) {
        await notifee.cancelTriggerNotification(id);
      }
    }
    if (pending.length > 0) {
      await createChannel();
    }
    for (const notification of pending) {
      // Notifee throws on a time that has just gone by.
      if (toEpochMs(notification.at) > Date.now()) {
        await createTrigger(notification);
      }
    }
  },

  clear: () => notifee.cancelAllNotifications(),

  // Notifee's own call does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
};
