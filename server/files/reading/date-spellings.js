// Takes a written date apart. What it leaves open, such as the zone or the month, times.js settles.
import { DAY_MS } from '../../../domain/calendar.js';
import { fold } from '../../../domain/keywords.js';
import { range } from '../../../domain/range.js';
import { oneLine } from '../../../domain/text.js';

const MONTH_LANGUAGES = ['en', 'en-GB', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'da', 'nb'];
const MONTHS = new Map(
  MONTH_LANGUAGES.flatMap((language) =>
    ['long', 'short'].flatMap((month) => {
      const { format } = new Intl.DateTimeFormat(language, { month, timeZone: 'UTC' });
      return range(1, 12).map((n) => [fold(format(Date.UTC(2001, n - 1))).replace('.', ''), n]);
    }),
  ),
);

const WEEKDAY = String.raw`(?:[\p{L}-]+\.?,? )?`;
const NAME = String.raw`(?<name>\p{L}{3,})\.?`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th|er|\.)?`;
const YEAR = String.raw`(?<year>\d{4}|\d\d(?!:))`;
const DATES = [
  String.raw`(?<year>\d{4})[-/.年년] ?(?<month>\d\d?)[-/.月월] ?(?<day>\d\d?)[.日일]?`,
  String.raw`${WEEKDAY}(?<first>\d\d?)[-/.] ?(?<second>\d\d?)[-/.] ?${YEAR}(?:\.| г\.)?`,
  String.raw`(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)`,
  String.raw`${WEEKDAY}${DAY}(?: de |[-/ ])?${NAME}(?: de |,? |[-/])?${YEAR}`,
  String.raw`${WEEKDAY}${NAME}[- ]${DAY}(?:,? |-)${YEAR}`,
].map(
  (date) => new RegExp(`^${date}(?:(?:T|,? (?:(?:at|um|à|klo|kl\\.?|-) )?)(?<rest>.+))?$`, 'u'),
);

const CLOCK = new RegExp(
  [
    String.raw`^(?:(?<halfBefore>上午|下午|午前|午後|오전|오후) ?)?`,
    String.raw`(?<hour>\d\d?)[:.h]?(?<minute>[0-5]\d)`,
    String.raw`(?:[:.]?(?<second>[0-5]\d)(?:[.,](?<fraction>\d+))?)?`,
    String.raw`(?: ?(?<halfAfter>[AaPp])\.? ?[Mm]\.?)?`,
    String.raw` ?(?<utc>Z|UTC|GMT)?(?: ?(?<sign>[-+−])(?<hours>[01]?\d)(?::?(?<minutes>[0-5]\d))?)?`,
    // An abbreviation stands for several zones, so it is passed over.
    String.raw`(?: ?(?:[A-Z]{1,4}T|MES?Z|MSK|UTC)|(?<=\d{4}) \([\p{L} ]+\))?$`,
  ].join(''),
  'u',
);
const AFTERNOON = ['P', 'p', '下午', '午後', '오후'];
const LONGEST = 100;
// Spreadsheets count days from the end of 1899.
const SERIAL_OF_1970 = 25_569;

function parseClock(text) {
  const found = CLOCK.exec(text)?.groups;
  if (!found) return null;
  const { hour, minute, second = 0, fraction = '', utc, sign, hours = 0, minutes = 0 } = found;
  const half = found.halfBefore ?? found.halfAfter;
  if (hour > (half ? 12 : 23)) return null;
  const hourOfDay = half ? (hour % 12) + (AFTERNOON.includes(half) ? 12 : 0) : hour;
  const ahead = (sign === '+' ? 1 : -1) * (hours * 60 + Number(minutes));
  return {
    clock: Date.UTC(1970, 0, 1, hourOfDay, minute, second, fraction.padEnd(3, '0').slice(0, 3)),
    offset: utc || sign ? ahead : undefined,
  };
}

function parseNumber(text) {
  const since1970 = { year: '1970', month: 1, day: 1 };
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    const seconds = ((text.replace(',', '.') - SERIAL_OF_1970) * DAY_MS) / 1000;
    return { ...since1970, clock: Math.round(seconds) * 1000, counts: 'days' };
  }
  if (!/^1(\d{9}(\.\d+)?|\d{12})$/.test(text)) return null;
  const clock = Math.round(text * (text < 1e10 ? 1000 : 1));
  return { ...since1970, clock, offset: 0, counts: 'seconds' };
}

/**
 * Null unless the cell is spelt like a date. Else `year`, as written; `month` and `day`, or `first`
 * and `second` where either could be the month; `clock`, in milliseconds from the start of that day;
 * `offset`, in minutes, if it gives one; and for a bare number, what it `counts`.
 */
export function parseDate(cell) {
  if (cell.length > LONGEST) return null;
  const text = oneLine(cell.normalize('NFKC'));
  for (const date of DATES) {
    const found = date.exec(text)?.groups;
    if (!found) continue;
    const { year, name, month = name && MONTHS.get(fold(name)), day, first, second, rest } = found;
    const time = rest ? parseClock(rest) : { clock: 0 };
    if (!time || (name && !month)) return null;
    return { year, month, day, first, second, clock: time.clock, offset: time.offset };
  }
  return parseNumber(text);
}
