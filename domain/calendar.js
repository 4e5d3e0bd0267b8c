// A day is a YYYY-MM-DD string. Days are stepped as dates and only then placed in a zone, because
// adding 24 hours to a zoned time is wrong across a clock change.

export const PERIODS = [7, 30, 90, 365];
export const DEFAULT_PERIOD = 30;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTE_MS = 60_000;

/**
 * Gives a function of a time (epoch milliseconds or ISO 8601) and a zone. The zone is an IANA name
 * or, where the runtime lacks that name, a number of minutes ahead of UTC.
 */
function zonedFormat(locale, fields) {
  // Making a formatter costs a hundred times more than using one.
  const formatters = new Map();
  return (time, zone) => {
    const [timeZone, ahead] = typeof zone === 'number' ? ['UTC', zone] : [zone, 0];
    const key = timeZone.toLowerCase();
    if (!formatters.has(key)) {
      formatters.set(key, new Intl.DateTimeFormat(locale, { timeZone, ...fields }));
    }
    return formatters.get(key).format(new Date(time).getTime() + ahead * MINUTE_MS);
  };
}

const americanDate = zonedFormat('en-US', { year: 'numeric', month: '2-digit', day: '2-digit' });

/** "14:05" */
export const clockAt = zonedFormat('en-GB', {
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** Whether this runtime knows the name. A phone can know fewer than the server. */
export function isTimeZone(name) {
  try {
    return Boolean(americanDate(0, String(name)));
  } catch {
    return false;
  }
}

export function dayAt(time, timeZone) {
  const [month, day, year] = americanDate(time, timeZone).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

/** How many minutes the zone is ahead of UTC at `time`, in epoch milliseconds. */
export function utcOffsetAt(time, timeZone) {
  const onTheWall = Date.parse(`${dayAt(time, timeZone)}T${clockAt(time, timeZone)}Z`);
  return onTheWall / MINUTE_MS - Math.floor(time / MINUTE_MS);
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
  let before = (dayNumber(day) - 1) * 1440;
  let within = before + 2 * 1440;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dayAt(middle * MINUTE_MS, timeZone) < day) before = middle;
    else within = middle;
  }
  return within * MINUTE_MS;
}

const STARTS_A = {
  day: () => true,
  week: (day) => new Date(dayNumber(day) * DAY_MS).getUTCDay() === 1,
  month: (day) => day.endsWith('-01'),
};
export const INTERVALS = Object.keys(STARTS_A);

/** Consecutive days as the points of a chart: one each, weeks that start on Monday, or months. */
export function groupDays(days, interval) {
  const groups = [];
  for (const day of days) {
    if (groups.length === 0 || STARTS_A[interval](day)) groups.push([]);
    groups.at(-1).push(day);
  }
  return groups;
}
