// Times are shown in the organisation's zone, whatever the phone's, as its figures are counted.
import { addDays, clockAt as formatTime, dayAt, HOUR_MS } from '@domain/calendar';
import dayjs from 'dayjs';

export { formatTime };

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const formatDay = (day, pattern = 'D MMM YYYY') => dayjs(day).format(pattern);

const formatDayBeside = (other, day) =>
  day.slice(0, 4) === other.slice(0, 4) ? formatDay(day, 'D MMM') : formatDay(day);

/** "3 May – 1 Jun 2025", or with both years if they differ. */
export const formatDays = ({ from, to }) =>
  from === to ? formatDay(to) : `${formatDayBeside(to, from)} – ${formatDay(to)}`;

/** "Today", "Yesterday", "3 Jan", or with its year if that is not this one. */
export function nameDay(day, timeZone) {
  const today = dayAt(Date.now(), timeZone);
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  return formatDayBeside(today, day);
}

/** "14:05" for today, and "Yesterday 14:05" or "3 Jan 14:05" before that. */
export const formatMoment = (time, timeZone) =>
  `${nameDay(dayAt(time, timeZone), timeZone)} ${formatTime(time, timeZone)}`.replace('Today ', '');

export const formatDateTime = (time, timeZone) =>
  `${formatDay(dayAt(time, timeZone))}, ${formatTime(time, timeZone)}`;

/** Whether a response waited long enough, as on a kiosk that was offline, to be worth saying. */
export const arrivedLate = ({ answeredAt, receivedAt }) =>
  Date.parse(receivedAt) - Date.parse(answeredAt) >= HOUR_MS;

/** "45 min", "3.5 h" or "12 days". */
export function formatMinutes(minutes) {
  const short = (amount) => Number(amount.toFixed(amount < 10 ? 1 : 0));
  if (minutes < 60) return `${minutes || '<1'} min`;
  return minutes < 48 * 60 ? `${short(minutes / 60)} h` : `${short(minutes / 1440)} days`;
}
