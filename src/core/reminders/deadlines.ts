import type { Reminder } from '../../models/reminder';
import type { TaxYear } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { compareText } from '../collections';
import { instalmentDates, returnDueDate } from '../filing/dates';
import { choicesFor, rowOfYear } from '../tax/choices';

// In the order of a year's instalments, then its return. Backups hold these ids.
const DEADLINE_IDS = [
  'advanceJun',
  'advanceSep',
  'advanceDec',
  'advanceMar',
  'taxReturn',
] as const;

export type DeadlineId = (typeof DEADLINE_IDS)[number];

/** What decides the deadlines' dates. */
export interface Calendar {
  today: string;
  tables: Pick<SmallTables, 'yearChoices' | 'filedReturns'>;
}

export const isDeadline = (id: string): id is DeadlineId =>
  DEADLINE_IDS.some(known => known === id);

/** The tax year that a deadline on this date is for. */
export const yearOfDeadline = (id: DeadlineId, date: string): TaxYear =>
  Number(date.slice(0, 4)) -
  (id === 'advanceMar' || id === 'taxReturn' ? 1 : 0);

/** A deadline's next two dates. The return's follows the form, and skips a filed year. */
export function nextDueDates(
  id: DeadlineId,
  { today, tables }: Calendar,
): string[] {
  const dates: string[] = [];
  for (let year = yearOfDeadline(id, today); dates.length < 2; year++) {
    const date =
      id === 'taxReturn'
        ? returnDueDate(year, choicesFor(tables.yearChoices, year).form)
        : instalmentDates(year)[DEADLINE_IDS.indexOf(id)]!;
    if (date >= today && !rowOfYear(tables.filedReturns, year)) {
      dates.push(date);
    }
  }
  return dates;
}

/** The five deadlines at their next dates, and the custom reminders, soonest first. */
export function withDeadlines(
  stored: readonly Reminder[],
  calendar: Calendar,
  titleOf: (id: DeadlineId) => string,
): Reminder[] {
  const deadlines = DEADLINE_IDS.map((id): Reminder => {
    const chosen = stored.find(reminder => reminder.id === id);
    return {
      id,
      title: titleOf(id),
      dueDate: nextDueDates(id, calendar)[0]!,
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
