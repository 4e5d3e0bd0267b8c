// A list of names, one a line, as it is typed or copied from a column of a spreadsheet.
import { LIMITS } from './limits.js';
import { lengthOf, oneLine, plural, shorten } from './text.js';

const MOST_NAMES = 2000;

const LINE_END = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const ZERO_WIDTH = /[\u200b\u2060\ufeff]/g;
const BULLET = /^\s*[•◦▪]/;
// A spreadsheet quotes a cell that has a line break or a quotation mark, and doubles the mark.
const CELL = /(?:"(?<quoted>[^"]*(?:""[^"]*)*)"|(?<plain>[^\t\n]*))(?<end>[\t\n])/g;

/** Each row's filled cells, with the line on which it starts. */
function* rowsOf(text) {
  const tidy = `${text.replace(LINE_END, '\n').replace(ZERO_WIDTH, '')}\n`;
  let line = 1;
  let row = { line, cells: [] };
  for (const { 0: whole, groups } of tidy.matchAll(CELL)) {
    const cell = oneLine(groups.quoted?.replaceAll('""', '"') ?? groups.plain.replace(BULLET, ''));
    if (cell) row.cells.push(cell);
    line += whole.split('\n').length - 1;
    if (groups.end !== '\n') continue;
    if (row.cells.length > 0) yield row;
    row = { line, cells: [] };
  }
}

function faultOf([name, ...otherCells]) {
  if (otherCells.length > 0) return 'has more than one cell. Copy only the column of names';
  return lengthOf(name) > LIMITS.siteName && `has over ${plural(LIMITS.siteName, 'character')}`;
}

/** Gives `{ names }`, each `{ line, name }`, or else `{ problem }`. */
export function readPastedNames(text) {
  const names = [];
  for (const { line, cells } of rowsOf(text)) {
    const fault = faultOf(cells);
    if (fault) return { problem: `Line ${line}, “${shorten(cells[0], 24)}”, ${fault}` };
    if (names.length === MOST_NAMES) {
      return {
        problem: `Add at most ${plural(MOST_NAMES, 'name')} at once: stop before line ${line}`,
      };
    }
    names.push({ line, name: cells[0] });
  }
  return names.length > 0 ? { names } : { problem: 'Enter at least one name' };
}
