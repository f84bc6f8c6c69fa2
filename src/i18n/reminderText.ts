import { formatDate } from '../core/format';
import { morningOf, type Alert, type DeadlineId } from '../core/reminders';
import { i18n } from '.';

export const deadlineTitle = (id: DeadlineId): string =>
  i18n.t(`settings.reminders.deadline.${id}`);

export const dueDateText = (dueDate: string): string =>
  formatDate(morningOf(dueDate));

export function alertText({ title, dueDate, daysLeft }: Alert) {
  const date = dueDateText(dueDate);
  return {
    title,
    body: daysLeft
      ? i18n.t('settings.reminders.dueIn', { count: daysLeft, date })
      : i18n.t('settings.reminders.dueToday', { date }),
  };
}
