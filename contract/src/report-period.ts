import { addDays } from './calendar-date.ts';

/** Problems can be reported until this many days after the later of completion and `dueDate`. */
export const REPORT_PERIOD_DAYS = 14;

/** The end of `dueDate` in UTC. */
export function getOverdueTime(dueDate: string): Date {
  return addDays(new Date(dueDate), 1);
}

export function calculateReportPeriodEnd(dueDate: string, completedAt: Date): Date {
  const startMs = Math.max(getOverdueTime(dueDate).getTime(), completedAt.getTime());
  return addDays(new Date(startMs), REPORT_PERIOD_DAYS);
}
