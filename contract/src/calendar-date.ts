export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** The UTC date of `instant` as `YYYY-MM-DD`. */
export function toCalendarDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

export function addDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() + dayCount * MILLISECONDS_PER_DAY);
}

/** Whole days from `startDate` to `endDate`, both `YYYY-MM-DD`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function calculateDueDate(orderedAt: Date, leadDays: number): string {
  return toCalendarDate(addDays(orderedAt, leadDays));
}
