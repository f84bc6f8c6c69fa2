import notifee, { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { deviceNotifications } from '.';

const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
const pending = (id, at) => ({ id, at, title: '<b>A & B', body: 'Due' });

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', NOT_DETERMINED, 'absent', 'unasked'],
  ['ios', DENIED, 'absent', 'denied'],
  ['ios', AUTHORIZED, 'absent', 'granted'],
  ['android', DENIED, 'absent', 'unasked'],
  ['android', DENIED, 'open', 'denied'],
  ['android', AUTHORIZED, 'blocked', 'denied'],
  ['android', AUTHORIZED, 'open', 'granted'],
])(
  'on %s, status %i with the channel %s is %s',
  async (system, authorizationStatus, channel, expected) => {
    Platform.OS = system;
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.isChannelCreated.mockResolvedValue(channel !== 'absent');
    notifee.isChannelBlocked.mockResolvedValue(channel === 'blocked');
    expect(await deviceNotifications.permission()).toBe(expected);
  },
);

test.each([
  ['android', '&lt;b>A &amp; B'],
  ['ios', '<b>A & B'],
])('on %s, cancels the stale and skips the past', async (system, title) => {
  Platform.OS = system;
  notifee.getTriggerNotificationIds.mockResolvedValue(['stale', 'ahead']);
  await deviceNotifications.schedule([
    pending('past', '2001-01-01T00:00:00.000Z'),
    pending('ahead', '2999-01-01T00:00:00.000Z'),
  ]);
  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['stale']]);
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      { id: 'ahead', title, android: { pressAction: { id: 'default' } } },
      {
        timestamp: Date.UTC(2999, 0),
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ],
  ]);
});

test('on iOS, opens the app’s own page of the settings', async () => {
  Platform.OS = 'ios';
  await deviceNotifications.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
