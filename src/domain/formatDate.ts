import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns "Today", "Yesterday", "3 Mar" or, for another year, "3 Mar 2024". */
export function formatDay(isoDate: string, now = new Date()): string {
  const elapsedDayCount = differenceInCalendarDays(now, isoDate);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return format(isoDate, isSameYear(now, isoDate) ? 'd MMM' : 'd MMM yyyy');
}

export function formatTime(isoDate: string): string {
  return format(isoDate, 'HH:mm');
}

/** Returns the time for today, and the day for any other date. */
export function formatDate(isoDate: string, now = new Date()): string {
  return isSameDay(now, isoDate) ? formatTime(isoDate) : formatDay(isoDate, now);
}
