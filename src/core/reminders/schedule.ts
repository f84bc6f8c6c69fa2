import type { Reminder } from '../../models/reminder';
import { DAY_MS, readInstant, toEpochMs, toInstant } from '../calendar';
import {
  isDeadline,
  nextDueDates,
  yearOfDeadline,
  type Calendar,
} from './deadlines';

/** The most that Notifee keeps waiting. */
export const MAX_PENDING = 50;

export interface Alert {
  /** The same at every launch, so that scheduling it again replaces it. */
  id: string;
  at: string;
  title: string;
  dueDate: string;
  daysLeft: number;
}

/** 09:00 in India on a YYYY-MM-DD date that exists. */
export const morningOf = (date: string): string => `${date}T03:30:00.000Z`;

export const isRealDate = (date: string): boolean =>
  readInstant(morningOf(date)) !== null;

function alertsOf(
  { id, title, dueDate: next, leadDays }: Reminder,
  calendar: Calendar,
): Alert[] {
  // Notifee has no yearly repeat, and the app may stay shut for a year.
  const dueDates = isDeadline(id) ? nextDueDates(id, calendar) : [next];
  return dueDates.flatMap(dueDate =>
    [leadDays, 0].map(daysLeft => ({
      id: `${id}:${dueDate}:${daysLeft}`,
      at: toInstant(toEpochMs(morningOf(dueDate)) - daysLeft * DAY_MS),
      title,
      dueDate,
      daysLeft,
    })),
  );
}

/** What is still to be sent, soonest first: ahead of each date, and on it. */
export const upcomingAlerts = (
  reminders: readonly Reminder[],
  calendar: Calendar,
  now: string,
): Alert[] =>
  reminders
    .filter(({ enabled }) => enabled)
    .flatMap(reminder => alertsOf(reminder, calendar))
    .filter(({ at }) => at > now)
    .sort((a, b) => toEpochMs(a.at) - toEpochMs(b.at))
    .slice(0, MAX_PENDING);

/** The deadline that an alert was for; undefined for the user's own reminder. */
export function deadlineOfAlert(alertId: string) {
  const [id = '', dueDate = ''] = alertId.split(':');
  return isDeadline(id) ? { id, year: yearOfDeadline(id, dueDate) } : undefined;
}
