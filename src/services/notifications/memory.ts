import type { Notifications } from './types';

export const memoryNotifications = (): Notifications => ({});
