export type LeadDays = 1 | 3 | 7;

export interface Reminder {
  id: string;
  title: string;
  /** YYYY-MM-DD, in India. */
  dueDate: string;
  leadDays: LeadDays;
  enabled: boolean;
}
