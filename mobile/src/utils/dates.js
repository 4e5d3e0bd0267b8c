// Times are shown in the organisation's zone, whatever the phone's, as its figures are counted.
import { addDays, dayAt } from '@domain/calendar';
import dayjs from 'dayjs';

// dayjs's own zone support is a hundred times slower than a kept formatter, too slow for rows.
const clocks = new Map();

export function formatTime(time, timeZone) {
  if (!clocks.has(timeZone)) {
    const fields = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
    clocks.set(timeZone, new Intl.DateTimeFormat('en-GB', { timeZone, ...fields }));
  }
  return clocks.get(timeZone).format(new Date(time));
}

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const formatDay = (day, pattern = 'D MMM YYYY') => dayjs(day).format(pattern);

/** "Today", "Yesterday", "3 Jan", or with its year if that is not this one. */
export function nameDay(day, timeZone) {
  const today = dayAt(Date.now(), timeZone);
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  return day.slice(0, 4) === today.slice(0, 4) ? formatDay(day, 'D MMM') : formatDay(day);
}

/** "14:05" for today, and "Yesterday 14:05" or "3 Jan 14:05" before that. */
export const formatMoment = (time, timeZone) =>
  `${nameDay(dayAt(time, timeZone), timeZone)} ${formatTime(time, timeZone)}`.replace('Today ', '');

export const formatDateTime = (time, timeZone) =>
  `${formatDay(dayAt(time, timeZone))}, ${formatTime(time, timeZone)}`;
