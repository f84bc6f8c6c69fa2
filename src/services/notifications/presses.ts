import notifee, { EventType, type Event } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { createTaps } from './taps';

const taps = createTaps();
// Android gives one tap as an event, as the initial notification, or as both,
// and repeats the initial one for as long as the activity lives.
const reported = new Set<string>();

function report(id: string | undefined) {
  if (id !== undefined && !reported.has(id)) {
    reported.add(id);
    taps.report(id);
  }
}

async function onEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    report(detail.notification?.id);
  }
}

// As the bundle loads: Notifee drops an event that finds no handler, and
// Android may run the bundle for one with no screen at all.
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

/** iOS sends the tap that launched the app as an ordinary event. */
async function askWhatOpenedTheApp() {
  if (Platform.OS === 'android') {
    const initial = await notifee.getInitialNotification().catch(() => null);
    report(initial?.notification.id);
  }
}

export function onTap(listener: (id: string) => void): () => void {
  const stop = taps.listen(listener);
  const returns = AppState.addEventListener('change', state => {
    if (state === 'active') {
      askWhatOpenedTheApp();
    }
  });
  askWhatOpenedTheApp();
  return () => {
    stop();
    returns.remove();
  };
}
