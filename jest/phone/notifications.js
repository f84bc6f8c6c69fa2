// Notifee's native half.
const { AppRegistry, DeviceEventEmitter, Platform } = require('react-native');

const isAndroid = Platform.OS === 'android';
const STATUS = { unasked: isAndroid ? 0 : -1, denied: 0, granted: 1 };
const EVENT = 'app.notifee.notification-event';
const TYPES = { dismiss: 0, press: 1, deliver: 3 };

const headlessTasks = {};
AppRegistry.registerHeadlessTask = (name, task) => (headlessTasks[name] = task);

const notifications = {
  reset: () =>
    Object.assign(notifications, {
      permission: 'unasked',
      /** What the user says when asked. */
      answer: 'granted',
      channels: new Map(),
      waiting: new Map(),
      openedSettings: false,
      /** The notification in the Android activity's intent. */
      initial: null,
    }),
  async send(type, id, { inBackground = false } = {}) {
    const event = { type: TYPES[type], detail: { notification: { id } } };
    if (inBackground && isAndroid) {
      await headlessTasks[EVENT]()(event);
    } else {
      DeviceEventEmitter.emit(
        EVENT + (inBackground ? '-background' : ''),
        event,
      );
    }
  },
};

const settings = async () => ({
  authorizationStatus: STATUS[notifications.permission],
  android: {},
  ios: {},
});

const NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    if (notifications.permission === 'unasked') {
      notifications.permission = notifications.answer;
    }
    return settings();
  },
  async createChannel({ id }) {
    if (!notifications.channels.has(id)) {
      notifications.channels.set(id, { blocked: false });
    }
  },
  isChannelCreated: async id => notifications.channels.has(id),
  isChannelBlocked: async id =>
    notifications.channels.get(id)?.blocked ?? false,
  createTriggerNotification: async (notification, trigger) =>
    void notifications.waiting.set(notification.id, { notification, trigger }),
  getTriggerNotificationIds: async () => [...notifications.waiting.keys()],
  cancelTriggerNotification: async id => notifications.waiting.delete(id),
  cancelAllNotificationsWithIds: async ids =>
    ids.forEach(id => notifications.waiting.delete(id)),
  cancelAllNotifications: async () => notifications.waiting.clear(),
  // Asking does not use it up.
  getInitialNotification: async () =>
    notifications.initial && { notification: { id: notifications.initial } },
  openNotificationSettings: async () => (notifications.openedSettings = true),
};

module.exports = { notifications, modules: { NotifeeApiModule } };
