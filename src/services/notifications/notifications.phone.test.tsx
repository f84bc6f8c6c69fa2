import { AlarmType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { deviceNotifications as service } from '.';
import { phone } from '../../../jest/phone';
import { returnToApp } from '../../../jest/phone/screens';

const { notifications: system } = phone;
const isAndroid = Platform.OS === 'android';
const pending = (id, at) => ({ id, at, title: '<b>A & B', body: 'Due' });

describe('permission', () => {
  test.each(['granted', 'denied'])('is unasked, then %s', async answer => {
    system.answer = answer;
    expect(await service.permission()).toBe('unasked');
    expect(await service.requestPermission()).toBe(answer);
    expect(await service.permission()).toBe(answer);
  });

  test('follows what the user does in the system’s settings', async () => {
    await service.requestPermission();
    if (isAndroid) {
      system.channels.get('reminders').blocked = true;
    } else {
      system.permission = 'denied';
    }
    expect(await service.permission()).toBe('denied');
    await service.openSettings();
    expect(system.openedSettings).toBe(isAndroid);
    expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });
});

test('scheduling cancels the stale and skips the past', async () => {
  await service.schedule([pending('stale', '2998-01-01T00:00:00.000Z')]);
  await service.schedule([
    pending('past', '2001-01-01T00:00:00.000Z'),
    pending('ahead', '2999-01-01T00:00:00.000Z'),
  ]);
  expect([...system.waiting.values()]).toMatchObject([
    {
      notification: isAndroid
        ? {
            id: 'ahead',
            title: '&lt;b>A &amp; B',
            android: { pressAction: { id: 'default' } },
          }
        : { id: 'ahead', title: '<b>A & B' },
      trigger: {
        timestamp: Date.UTC(2999, 0),
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    },
  ]);
  await service.clear();
  expect(system.waiting.size).toBe(0);
});

describe('a tap', () => {
  let tapped;
  let stop;
  function listen() {
    tapped = [];
    stop = service.onTap(id => tapped.push(id));
  }
  afterEach(() => stop());

  test('is reported in the app and behind it, and nothing else is', async () => {
    listen();
    await system.send('deliver', 'delivered');
    await system.send('dismiss', 'dismissed');
    await system.send('press', 'in front');
    await system.send('press', 'behind', { inBackground: true });
    expect(tapped).toEqual(['in front', 'behind']);
  });

  test('that launched the app waits for a listener, and comes once', async () => {
    system.initial = 'launch';
    await system.send('press', 'launch', { inBackground: isAndroid });
    listen();
    await returnToApp();
    expect(tapped).toEqual(['launch']);
    stop();
    listen();
    await returnToApp();
    expect(tapped).toEqual([]);
  });

  if (isAndroid) {
    test('that sends no event is found at launch, and on return', async () => {
      system.initial = 'cold';
      listen();
      await waitFor(() => expect(tapped).toEqual(['cold']));
      system.initial = 'warm';
      await returnToApp();
      await waitFor(() => expect(tapped).toEqual(['cold', 'warm']));
    });
  }
});
