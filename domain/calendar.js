// A day is a YYYY-MM-DD string. Days are stepped as dates and only then placed in a zone, because
// adding 24 hours to a zoned time is wrong across a clock change.
import { range } from './range.js';

export const PERIODS = [7, 30, 90];
export const DEFAULT_PERIOD = 30;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const formatters = new Map();

function formatterFor(timeZone) {
  const key = timeZone.toLowerCase();
  if (!formatters.has(key)) {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' };
    formatters.set(key, new Intl.DateTimeFormat('en-US', { timeZone, ...fields }));
  }
  return formatters.get(key);
}

export function isTimeZone(name) {
  try {
    return Boolean(formatterFor(name));
  } catch {
    return false;
  }
}

/** `time` is epoch milliseconds or an ISO 8601 string. */
export function dayAt(time, timeZone) {
  const [month, day, year] = formatterFor(timeZone).format(new Date(time)).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

/** Days since 1970-01-01. */
export const dayNumber = (day) => Date.parse(`${day}T00:00:00Z`) / DAY_MS;

export const dayFromNumber = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const addDays = (day, count) => dayFromNumber(dayNumber(day) + count);

export const isDay = (text) =>
  /^[12]\d{3}-\d\d-\d\d$/.test(text) &&
  !Number.isNaN(dayNumber(text)) &&
  dayFromNumber(dayNumber(text)) === text;

// A query string turns an offset's unescaped plus into a space.
const INSTANT = /^(.{10})[T ](\d\d:\d\d)(?:(:\d\d)(?:[.,](\d+))?)? ?(?:Z|([+ -])(\d\d):?(\d\d)?)$/i;

/** The time that ISO 8601 text with an offset names, or NaN. */
export function parseInstant(text) {
  const [, day, minute, second = ':00', fraction = '', sign, hours = '00', minutes = '00'] =
    INSTANT.exec(text) ?? [];
  if (!isDay(day)) return NaN;
  const offset = `${sign === '-' ? '-' : '+'}${hours}:${minutes}`;
  return Date.parse(`${day}T${minute}${second}.${fraction.padEnd(3, '0').slice(0, 3)}${offset}`);
}

/** The day's first millisecond. Found by search, as some zones skip or repeat midnight. */
export function startOfDay(day, timeZone) {
  const minute = 60_000;
  let before = (dayNumber(day) - 1) * 1440;
  let within = before + 2 * 1440;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dayAt(middle * minute, timeZone) < day) before = middle;
    else within = middle;
  }
  return within * minute;
}

export const daysEnding = (lastDay, count) =>
  range(1 - count, 0).map((offset) => addDays(lastDay, offset));

const isMonday = (day) => new Date(dayNumber(day) * DAY_MS).getUTCDay() === 1;

/** Consecutive days as the points of a chart: one each, or weeks that start on Monday. */
export function groupDays(days, interval) {
  const groups = [];
  for (const day of days) {
    if (groups.length === 0 || interval === 'day' || isMonday(day)) groups.push([]);
    groups.at(-1).push(day);
  }
  return groups;
}
