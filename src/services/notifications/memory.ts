import { createTaps } from './taps';
import type { Notifications, PendingNotification, Permission } from './types';

interface Phone {
  permission: Permission;
  /** What the user says when asked. */
  answer: Permission;
  pending: readonly PendingNotification[];
}

/** Keeps in `phone` what the system would keep. */
export function memoryNotifications(start: Partial<Phone> = {}) {
  const phone: Phone = {
    permission: 'unasked',
    answer: 'granted',
    pending: [],
    ...start,
  };
  const taps = createTaps();
  const notifications: Notifications = {
    permission: async () => phone.permission,
    async requestPermission() {
      if (phone.permission === 'unasked') {
        phone.permission = phone.answer;
      }
      return phone.permission;
    },
    schedule: async pending => void (phone.pending = pending),
    clear: async () => void (phone.pending = []),
    onTap: taps.listen,
    openSettings: () => Promise.reject(new Error('There are no settings')),
  };
  return { ...notifications, phone, tap: taps.report };
}
