// Finds the table in a file: its header, which may stand under a title, and its columns' names.
import { isBlank } from '../../../domain/text.js';
import { invalid } from '../../problems.js';
import { batchesOf, dialectsOf } from './csv.js';
import { parseDate } from './date-spellings.js';
import { namesTime } from './headings.js';
import { parseScore } from './scores.js';

// How much of the file is looked at to find the header and to guess the columns.
const [FIRST_ROWS, FIRST_CELLS, FIRST_BATCHES] = [200, 10_000, 40];
const MAX_COLUMNS = 5000;

export function isDate(cell = '') {
  const date = parseDate(cell);
  return Boolean(date) && !date.counts;
}
export const isNumber = (cell) => /^\s*[-+]?\d[\d.,]*(e[-+]?\d+)?\s*$/i.test(cell);
const isLabel = (cell = '') => !isBlank(cell) && !isNumber(cell) && !isDate(cell);

export const withPlainBreaks = (text) =>
  text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;

async function firstRowsOf(batches) {
  const rows = [];
  let [cellCount, batchCount] = [0, 0];
  for await (const batch of batches) {
    for (const row of batch) {
      if (row.cells.length > MAX_COLUMNS) {
        throw invalid('file', `Line ${row.line} has over ${MAX_COLUMNS} columns`);
      }
      cellCount += row.cells.length;
      if (rows.push(row) === FIRST_ROWS || cellCount > FIRST_CELLS) return rows;
    }
    if (++batchCount === FIRST_BATCHES) break;
  }
  return rows;
}

/** The column with the most dates, or -1. */
function datedColumn(rows) {
  const counts = [];
  for (const { cells } of rows) {
    cells.forEach((cell, column) => (counts[column] = (counts[column] ?? 0) + isDate(cell)));
  }
  return counts.indexOf(Math.max(1, ...counts));
}

/** How like the header a row is, or 0. Each sign outweighs all those after it. */
function meritOf(cells, dated, width) {
  const overDates = cells[dated] ?? '';
  const names = cells.filter(isLabel).length + (cells[dated] === '');
  if (names < 2 || isDate(overDates)) return 0;
  const isCode = /^[a-z]+\d\w*$/i.test(overDates);
  const isSentence = cells.slice(1).every((cell) => /^( |$)/.test(cell));
  const signs = [
    isLabel(overDates),
    Math.min(names, width),
    isCode || namesTime(overDates),
    !isSentence,
  ];
  return signs.reduce((merit, sign) => merit * MAX_COLUMNS + Number(sign), 1);
}

/** Of the rows above the first answer, the first that is most like a header. */
function findHeader(rows) {
  const dated = datedColumn(rows);
  const isAnswer = ({ cells }) =>
    (dated < 0 ? cells.some(isNumber) : isDate(cells[dated])) && cells.some(parseScore);
  // A title gains nothing by having more commas than the answers.
  const width =
    Math.max(0, ...rows.filter(isAnswer).map(({ cells }) => cells.length)) || MAX_COLUMNS;
  let [header, best] = [null, 0];
  for (const row of rows) {
    if (header && isAnswer(row)) return { header, hasAnswers: true };
    const merit = meritOf(row.cells, dated, width);
    if (merit > best) [header, best] = [row, merit];
  }
  return { header };
}

/** SurveyMonkey leaves some names to a second row, which is blank under the others. */
function nameColumns(header, below = ['']) {
  const secondNames = isBlank(below[0]) && !below.some(parseDate) ? below : [];
  const headers = header.map((cell) => withPlainBreaks(cell).trim());
  const taken = new Set(headers);
  return headers.map((written, index) => {
    if (written && headers.indexOf(written) === index) return written;
    const stem = written || secondNames[index]?.trim();
    let name = stem ? `${stem} (column ${index + 1})` : `Column ${index + 1}`;
    while (taken.has(name)) name += '*';
    return name;
  });
}

function describeTable(upload, { dialect, rows, header }) {
  const firstRows = rows.filter(({ line }) => line > header.line);
  if (firstRows.length === 0) throw invalid('file', 'The file has no rows under its header');
  return {
    header,
    columns: nameColumns(header.cells, firstRows[0]?.cells),
    firstRows,
    async *batchesAfter(lastLine) {
      for await (const batch of batchesOf(upload, dialect)) {
        yield batch.filter(({ line }) => line > lastLine);
      }
    },
  };
}

export async function openTable(upload, encoding) {
  const readings = [];
  for (const dialect of await dialectsOf(upload, encoding)) {
    const rows = await firstRowsOf(batchesOf(upload, dialect));
    readings.push({ dialect, rows, ...findHeader(rows) });
    if (readings.at(-1).hasAnswers) break;
  }
  const best = readings.find((one) => one.hasAnswers) ?? readings.find((one) => one.header);
  const { line, fault } = (best ?? readings[0]).rows.find((row) => row.fault) ?? {};
  if (line <= (best?.header.line ?? Infinity)) throw invalid('file', `Line ${line}: ${fault}`);
  if (best) return describeTable(upload, best);
  throw invalid(
    'file',
    'The file has no header. It must be CSV, with a row that names the columns, such as Date,Score',
  );
}
