import { countDaysBetween } from '@toile/contract';

/** The app's text is British English, so its dates are too. Times follow the phone's clock. */
const DATE_LOCALE = 'en-GB';
const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Reads an ISO instant, or a `YYYY-MM-DD` date as local midnight so that it keeps its day. */
export function parseDate(text: string): Date {
  return new Date(text.includes('T') ? text : `${text}T00:00:00`);
}

/** The date of `instant` on the phone, as `YYYY-MM-DD`. */
export function toLocalCalendarDate(instant: Date): string {
  const offsetMs = instant.getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
  return new Date(instant.getTime() - offsetMs).toISOString().slice(0, 10);
}

/** Days from today to an instant or a calendar date; negative in the past. */
export function countDaysUntil(text: string): number {
  return countDaysBetween(toLocalCalendarDate(new Date()), toLocalCalendarDate(parseDate(text)));
}

function formatDate(text: string, month: 'short' | 'long'): string {
  const date = parseDate(text);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(DATE_LOCALE, { day: 'numeric', month, year });
}

/** "31 Jan", with the year unless it is the current one. */
export function formatShortDate(text: string): string {
  return formatDate(text, 'short');
}

/** "31 January", with the year unless it is the current one. */
export function formatLongDate(text: string): string {
  return formatDate(text, 'long');
}

/** "March 2026" */
export function formatMonthAndYear(text: string): string {
  return parseDate(text).toLocaleDateString(DATE_LOCALE, { month: 'long', year: 'numeric' });
}

/** "Mar" */
export function formatShortMonth(text: string): string {
  return parseDate(text).toLocaleDateString(DATE_LOCALE, { month: 'short' });
}

export function formatTime(text: string): string {
  return parseDate(text).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "now", "5 min", "2 h" or "3 d"; after a week, the short date. */
export function formatAge(text: string): string {
  const minutes = Math.floor((Date.now() - parseDate(text).getTime()) / MILLISECONDS_PER_MINUTE);
  if (minutes < 1) return 'now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)} h`;
  if (minutes < 7 * MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_DAY)} d`;
  return formatShortDate(text);
}
