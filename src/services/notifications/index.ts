import type { Notifications } from './types';

export const deviceNotifications: Notifications = {};
