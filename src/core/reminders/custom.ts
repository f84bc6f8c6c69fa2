import type { Reminder } from '../../models/reminder';
import { isDeadline } from './deadlines';
import { isRealDate, morningOf } from './schedule';

export const MAX_CUSTOM = 50;
export const MAX_TITLE = 60;

export type CustomReminder = Pick<Reminder, 'title' | 'dueDate' | 'leadDays'>;

export interface CustomErrors {
  title?: 'noTitle' | 'longTitle' | 'tooMany';
  dueDate?: 'notAhead';
}

export function customErrors(
  { title, dueDate }: CustomReminder,
  present: readonly Reminder[],
  now: string,
): CustomErrors | null {
  const errors: CustomErrors = {};
  if (present.filter(({ id }) => !isDeadline(id)).length >= MAX_CUSTOM) {
    errors.title = 'tooMany';
  } else if (!title.trim()) {
    errors.title = 'noTitle';
  } else if (title.trim().length > MAX_TITLE) {
    errors.title = 'longTitle';
  }
  if (!isRealDate(dueDate) || morningOf(dueDate) <= now) {
    errors.dueDate = 'notAhead';
  }
  return errors.title || errors.dueDate ? errors : null;
}
