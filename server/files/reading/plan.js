// Settles how a file is to be read, from the request and from what the file shows.
import { isTimeZone } from '../../../domain/calendar.js';
import { ALL_COLUMNS } from '../../../domain/inputs/files.js';
import { nameKeyOf } from '../../../domain/names.js';
import { invalid } from '../../problems.js';
import { isOwnExport } from '../own-format.js';
import { findEncoding } from './encoding.js';
import { guessColumns } from './guesses.js';
import { isHeading } from './headings.js';
import { quoted } from './rows.js';
import { parseScore } from './scores.js';
import { isDate, isNumber, openTable } from './table.js';
import { findDateOrder } from './times.js';

const FIELDS = ['score', 'answeredAt', 'comment', 'site'];
// These say where an exported response was, and are no part of it.
const NOT_ANSWERS = ['id', 'survey', 'kind', 'region'];
const MOST_FURTHER_HEADERS = 3;

function columnNamed(columns, field, name) {
  if (!name || columns.includes(name)) return name;
  const found = columns.find((column) => nameKeyOf(column) === nameKeyOf(name));
  if (found) return found;
  const some = columns.slice(0, 10).map(quoted).join(', ');
  throw invalid(
    field,
    `The file has no column ${quoted(name)} for ${field}. Its first are ${some}`,
  );
}

function chooseColumns(table, kind, query, isOwn) {
  const { columns } = table;
  const given = {};
  for (const field of FIELDS) {
    const name = isOwn && query[field] === undefined ? field : query[field];
    const column = columnNamed(columns, field, name);
    const other = column && FIELDS.find((one) => given[one] === column);
    if (other) throw invalid(field, `${quoted(column)} cannot be both ${other} and ${field}`);
    given[field] = column;
  }
  const { omit = [] } = query;
  const named = omit
    .filter((name) => name !== ALL_COLUMNS)
    .map((name) => columnNamed(columns, 'omit', name));
  const chosen = query.dryRun ? guessColumns(table, kind, given, named) : given;
  const taken = [...Object.values(chosen), ...(isOwn ? NOT_ANSWERS : [])];
  const otherColumns = columns.filter((name) => !taken.includes(name));
  const isKept = (name) => !omit.includes(ALL_COLUMNS) && !named.includes(name);
  return { chosen, otherColumns, keptColumns: otherColumns.filter(isKept) };
}

/** The rows right under the header, down to the last that is plainly a header too. */
function furtherHeadersOf({ columns, firstRows }, { score, answeredAt }) {
  let count = 0;
  for (const [index, { cells, fault }] of firstRows.slice(0, MOST_FURTHER_HEADERS).entries()) {
    const [time, given] = [answeredAt, score].map((name) => cells[columns.indexOf(name)] ?? '');
    if (fault || cells.some(isDate) || isNumber(cells[0]) || parseScore(given)) break;
    if (isHeading(cells, time, given)) count = index + 1;
  }
  return firstRows.slice(0, count);
}

/** Typeform heads its times "Submit Date (UTC)", and Qualtrics names their zone in a third row. */
function zoneNamedIn(headers) {
  const [, named] = /"timeZone":"([^"]+)"/.exec(headers) ?? [];
  if (named && isTimeZone(named)) return named;
  return named === 'Z' || /(?<![a-z])(UTC|GMT)(?! ?[-+−\w])/i.test(headers) ? 'UTC' : null;
}

/** `batches()` reads the rows under the headers, and `mapping` is as a dry run gives it. */
export async function planReading(upload, { kind }, organisation, query) {
  const encoding = await findEncoding(upload, query.encoding);
  const table = await openTable(upload, encoding.name);
  const { header, columns } = table;
  const isOwn = isOwnExport(columns);
  const { chosen, otherColumns, keptColumns } = chooseColumns(table, kind, query, isOwn);
  const headers = [header, ...furtherHeadersOf(table, chosen)];
  const batches = () => table.batchesAfter(headers.at(-1).line);

  const timeColumn = columns.indexOf(chosen.answeredAt);
  const timesIn = (rows) => rows.map(({ cells }) => cells[timeColumn] ?? '');
  async function* times() {
    for await (const rows of batches()) yield timesIn(rows);
  }
  const mapping = {
    ...chosen,
    dateOrder: query.dateOrder ?? (await findDateOrder(times())),
    timeZone: query.timeZone ?? zoneNamedIn(timesIn(headers).join()) ?? organisation.timeZone,
    encoding: encoding.name,
  };
  return { kind, isOwn, encoding, headers, columns, otherColumns, keptColumns, mapping, batches };
}
