import type { LeadDays, Reminder } from '../../models/reminder';
import { isRecord } from '../collections';
import { isRealDate } from './schedule';

export const LEAD_DAYS: readonly LeadDays[] = [1, 3, 7];

/** A reminder from storage or a backup, or null when it is damaged. */
export function readReminder(stored: unknown): Reminder | null {
  if (!isRecord(stored)) {
    return null;
  }
  const { id, title, dueDate, enabled } = stored;
  const leadDays = LEAD_DAYS.find(days => days === stored.leadDays);
  const isWhole =
    typeof id === 'string' &&
    typeof title === 'string' &&
    typeof enabled === 'boolean' &&
    typeof dueDate === 'string' &&
    isRealDate(dueDate);
  return isWhole && leadDays ? { id, title, dueDate, leadDays, enabled } : null;
}
