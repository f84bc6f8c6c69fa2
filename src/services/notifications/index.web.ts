import { DAY_MS, toEpochMs } from '../../core/calendar';
import { createTaps } from './taps';
import type { Notifications, PendingNotification, Permission } from './types';

const isSupported = 'Notification' in window;
const timers = new Map<string, number>();
const taps = createTaps();
const shown: Notification[] = [];

async function permission(): Promise<Permission> {
  const state = isSupported ? Notification.permission : 'denied';
  return state === 'default' ? 'unasked' : state;
}

function showWhenDue(notification: PendingNotification) {
  const { id, at, title, body } = notification;
  const waitMs = toEpochMs(at) - Date.now();
  if (waitMs <= 0) {
    const banner = new Notification(title, { body, tag: id });
    banner.onclick = () => {
      window.focus();
      taps.report(id);
    };
    shown.push(banner);
    return;
  }
  // A timer of more than 24 days overflows and fires at once.
  const nextLookMs = Math.min(waitMs, DAY_MS);
  timers.set(
    id,
    window.setTimeout(() => showWhenDue(notification), nextLookMs),
  );
}

async function schedule(pending: readonly PendingNotification[]) {
  timers.forEach(timer => window.clearTimeout(timer));
  timers.clear();
  pending.forEach(showWhenDue);
}

/** A browser shows these only while the page is open. */
export const deviceNotifications: Notifications = {
  permission,
  schedule,
  onTap: taps.listen,
  async requestPermission() {
    if (isSupported) {
      await Notification.requestPermission();
    }
    return permission();
  },
  clear() {
    shown.splice(0).forEach(notification => notification.close());
    return schedule([]);
  },
  openSettings: () =>
    Promise.reject(new Error('A page cannot open the browser’s settings')),
};
