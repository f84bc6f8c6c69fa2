import type { Reminder } from '../../models/reminder';
import { compareText } from '../collections';

// The month and day of each yearly deadline. Backups hold these ids.
const DEADLINES = {
  advanceJun: '06-15',
  advanceSep: '09-15',
  advanceDec: '12-15',
  advanceMar: '03-15',
  taxReturn: '07-31',
} as const;

export type DeadlineId = keyof typeof DEADLINES;

const DEADLINE_IDS = Object.keys(DEADLINES) as DeadlineId[];

export const isDeadline = (id: string): id is DeadlineId =>
  DEADLINE_IDS.some(known => known === id);

export const yearAfter = (date: string): string =>
  `${Number(date.slice(0, 4)) + 1}${date.slice(4)}`;

function nextDueDate(id: DeadlineId, today: string): string {
  const thisYear = `${today.slice(0, 4)}-${DEADLINES[id]}`;
  return thisYear < today ? yearAfter(thisYear) : thisYear;
}

/** The five deadlines at their next dates, and the custom reminders, soonest first. */
export function withDeadlines(
  stored: readonly Reminder[],
  today: string,
  titleOf: (id: DeadlineId) => string,
): Reminder[] {
  const deadlines = DEADLINE_IDS.map((id): Reminder => {
    const chosen = stored.find(reminder => reminder.id === id);
    return {
      id,
      title: titleOf(id),
      dueDate: nextDueDate(id, today),
      leadDays: chosen?.leadDays ?? 7,
      enabled: chosen?.enabled ?? false,
    };
  });
  return [...deadlines, ...stored.filter(({ id }) => !isDeadline(id))].sort(
    (a, b) => compareText(a.dueDate, b.dueDate),
  );
}

/** Adds what is missing. A deadline that is off here takes the backup's choice. */
export function mergeReminders(
  present: readonly Reminder[],
  incoming: readonly Reminder[],
): Reminder[] {
  const merged = new Map(present.map(reminder => [reminder.id, reminder]));
  incoming.forEach(reminder => {
    const here = merged.get(reminder.id);
    if (!here || (isDeadline(here.id) && !here.enabled && reminder.enabled)) {
      merged.set(reminder.id, reminder);
    }
  });
  return Array.from(merged.values());
}
