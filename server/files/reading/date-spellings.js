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
const DAYS = [
  String.raw`(?<year>\d{4})[-/.年년] ?(?<month>\d\d?)[-/.月월] ?(?<day>\d\d?)[.日일]?`,
  String.raw`${WEEKDAY}(?<first>\d\d?)[-/.] ?(?<second>\d\d?)[-/.] ?${YEAR}(?:\.| г\.)?`,
  String.raw`(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)`,
  String.raw`${WEEKDAY}${DAY}(?: de |[-/ ])?${NAME}(?: de |,? |[-/])?${YEAR}`,
  String.raw`${WEEKDAY}${NAME}[- ]${DAY}(?:,? |-)${YEAR}`,
  String.raw`(?<year>\d{4})[-/ ]?${NAME}[-/ ]?${DAY}`,
];
const DATES = [
  ...DAYS.map((day) => String.raw`${day}(?:(?:[Tt]|,? (?:(?:at|um|à|klo|kl\.?|-) )?)(?<rest>.+))?`),
  // Unix's and Java's: Tue Mar 05 14:30:00 UTC 2024.
  String.raw`${WEEKDAY}${NAME} ${DAY} (?<rest>\d\d?:.+) (?<year>\d{4})`,
  ...DAYS.map((day) => String.raw`(?<rest>\d\d?:[\d:]+(?: ?[AaPp][Mm])?),? (?=\d)${day}`),
].map((date) => new RegExp(`^${date}$`, 'u'));

// Not just any letters, as an unknown word may mean "afternoon".
const ABBREVIATION =
  '(?!night|nacht|nuit|nat)[A-Z]{1,4}T|WIB|WITA|[MOW]ES?Z|MS[KD]|H[AN][ACEPR]|UTC';
const CLOCK = new RegExp(
  [
    String.raw`^(上午|下午|午前|午後|오전|오후)? ?`,
    String.raw`(\d\d?)(?:[:.h]?([0-5]\d)(?:[:.]?([0-5]\d)(?:[.,](\d+))?)?)?`,
    String.raw`(?: ?([AP])\.? ?M\b\.?)?`,
    String.raw` ?(Z|UTC|GMT|\((?:UTC|GMT)\))?(?: ?([-+−])([01]?\d)(?::?([0-5]\d))?)?`,
    // An abbreviation stands for several zones, so it is passed over, as is a name after an offset.
    String.raw`(?: ?\(?(?:${ABBREVIATION})\)?|(?<=[-+]\d\d:?\d\d) ?[([][\p{L} /_-]+[)\]])?$`,
  ].join(''),
  'iu',
);
const AFTERNOON = ['P', 'p', '下午', '午後', '오후'];
const UNTIDY = /[^ -~]|^ | $| {2}/;
const LONGEST = 100;
// Spreadsheets count days from the end of 1899.
const SERIAL_OF_1970 = 25_569;

function parseClock(text) {
  const found = CLOCK.exec(text);
  if (!found) return null;
  // The groups have no names, which would cost an object for every row.
  const [
    ,
    before,
    hour,
    minute,
    second = 0,
    fraction,
    half = before,
    utc,
    sign,
    hours = 0,
    minutes = 0,
  ] = found;
  if (!(minute || half) || hour > (half ? 12 : 23)) return null;
  const hourOfDay = half ? (hour % 12) + (AFTERNOON.includes(half) ? 12 : 0) : hour;
  const seconds = hourOfDay * 3600 + (minute ?? 0) * 60 + Number(second);
  const ahead = (sign === '+' ? 1 : -1) * (hours * 60 + Number(minutes));
  return {
    clock: seconds * 1000 + (fraction ? Number(fraction.padEnd(3, '0').slice(0, 3)) : 0),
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
  const text = UNTIDY.test(cell) ? oneLine(cell.normalize('NFKC')) : cell;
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
