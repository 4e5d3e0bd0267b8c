import { MINUTE_MS } from '../../../domain/calendar.js';
import { clocksOf } from '../zones.js';
import { parseDate } from './date-spellings.js';

const FIRST_PART = { dmy: 'day', mdy: 'month', ymd: 'year' };
// As POSIX has it, 68 is 2068 and 69 is 1969.
const LAST_SHORT_YEAR = 68;
// What spreadsheets, Unix and LimeSurvey write where they have no date.
const STAND_INS = ['1899-12-30', '1900-01-01', '1970-01-01', '1980-01-01'].map(Date.parse);

const DOUBTS = {
  days: 'is taken for a spreadsheet’s count of days since 1900',
  seconds: 'is taken for Unix time',
  shortYear: 'has a year of two digits',
  skipped: 'falls in an hour that the clocks skipped, so the file may be from another time zone',
  repeated: 'falls in an hour that the clocks went through twice',
  standIn: 'is what some tools write when they have kept no date',
};

function spanOf(times) {
  const sorted = Float64Array.from(times).sort();
  return sorted.at(-1) - sorted[0];
}

/** The order of day and month that the dates in these batches of cells show, or null. */
export async function findDateOrder(batches) {
  const [yearFirst, yearLast] = [new Set(), new Set()];
  let order = null;
  let mayLeadWithYear = true;
  for await (const cells of batches) {
    for (const cell of cells) {
      const { first, second, year } = (!/^\d{4}/.test(cell) && parseDate(cell)) || {};
      if (!first) continue;
      if (first > 12 !== second > 12) order ??= first > 12 ? 'dmy' : 'mdy';
      mayLeadWithYear &&= first.length === 2 && year.length === 2 && second <= 12 && year <= 31;
      if (order && !mayLeadWithYear) return order;
      if (!mayLeadWithYear) continue;
      yearFirst.add(Date.UTC(first, second - 1, year));
      yearLast.add(Date.UTC(year, second - 1, first));
    }
  }
  // 25/03/14 and 25/03/15 are more likely a day apart than a year.
  return spanOf(yearFirst) < spanOf(yearLast) ? null : order;
}

function inOrder({ year, month, day, first, second }, dateOrder) {
  if (!first) return [year, month, day];
  if (dateOrder === 'ymd') return [first, second, year];
  return dateOrder === 'mdy' ? [year, first, second] : [year, second, first];
}

/** The start of the day in UTC, or NaN if there is no such day. */
function startOf([written, month, day]) {
  const century = written > LAST_SHORT_YEAR ? 1900 : 2000;
  const year = Number(written) + (written.length > 2 ? 0 : century);
  const start = Date.UTC(year, month - 1, Number(day));
  const exists =
    month >= 1 && month <= 12 && day >= 1 && (day <= 28 || start < Date.UTC(year, month));
  return exists && year > 1000 && year < 3000 ? start : NaN;
}

function doubtOf({ counts, year }, shown, times) {
  if (STAND_INS.includes(shown)) return DOUBTS.standIn;
  if (times !== 1) return times === 0 ? DOUBTS.skipped : DOUBTS.repeated;
  return year.length === 2 ? DOUBTS.shortYear : DOUBTS[counts];
}

/**
 * Gives a function of a cell. That gives `{ time }`, with a `doubt` if a person should check it;
 * or `{ fault }`; or `{ needsOrder }`. A doubt or fault is worded to follow the cell's text.
 */
export function timeReader({ timeZone, dateOrder }, now) {
  const clocks = clocksOf(timeZone);
  return (cell) => {
    const date = parseDate(cell);
    if (!date) return { fault: 'is not a date that can be read. Write it as 2025-06-25 14:30' };
    const { first, second, clock, offset } = date;
    if (!dateOrder && Math.min(first, second) <= 12 && Number(first) !== Number(second)) {
      return { needsOrder: true };
    }
    const shown = startOf(inOrder(date, dateOrder)) + clock;
    if (Number.isNaN(shown)) {
      const asRead = first && dateOrder ? ` with the ${FIRST_PART[dateOrder]} first` : '';
      return { fault: `is not a real date${asRead}` };
    }
    const { time, times = 1 } =
      offset === undefined ? clocks.read(shown) : { time: shown - offset * MINUTE_MS };
    if (time > now) return { fault: `is in the future, read as ${clocks.write(time)}` };
    return { time, doubt: doubtOf(date, shown, times) };
  };
}
