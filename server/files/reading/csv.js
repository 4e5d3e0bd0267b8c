import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { isBlank, storable } from '../../../domain/text.js';

/** @typedef {{ line: number, cells: string[], fault?: string }} Row `line` is where it starts. */

const SEPARATORS = [',', ';', '\t', '|'];
const LONGEST_ROW = 2 ** 20;
const STRAY_QUOTE = 'A quotation mark that opens a cell here is not closed at the end of that cell';

/** The ways in which the file may be split, the likeliest first. A title can mislead the guess. */
export async function dialectsOf({ chunks }, encoding) {
  const start = iconv.decode((await chunks().next()).value, encoding);
  const guessing = { delimitersToGuess: SEPARATORS, skipEmptyLines: 'greedy', preview: 1 };
  const { delimiter: guess, linebreak } = Papa.parse(start, guessing).meta;
  // Splitting at LF also reads a file that has been edited on two systems.
  const newline = linebreak === '\r' ? '\r' : '\n';
  return [...new Set([guess, ...SEPARATORS])].map((delimiter) => ({
    encoding,
    delimiter,
    newline,
  }));
}

const lineBreaksIn = (cell) =>
  cell.includes('\n') || cell.includes('\r') ? cell.match(/\r\n?|\n/g).length : 0;

/** The file's rows that are not empty, a few hundred at a time. */
export async function* batchesOf({ chunks }, { encoding, delimiter, newline }) {
  const decoder = iconv.getDecoder(encoding);
  let [unread, line] = ['', 1];

  // Papa Parse's own streams would drop its reports of stray quotation marks.
  function parse(text, goesOn) {
    const { data, errors, meta } = new Papa.Parser({ delimiter, newline }).parse(text, 0, goesOn);
    const faulty = new Set(errors.map(({ row }) => row));
    const rows = [];
    for (const [index, cells] of data.entries()) {
      if (cells.at(-1).endsWith('\r')) cells.push(cells.pop().slice(0, -1));
      if (faulty.has(index)) rows.push({ line, cells, fault: STRAY_QUOTE });
      else if (!cells.every(isBlank)) rows.push({ line, cells });
      line += cells.reduce((lines, cell) => lines + lineBreaksIn(cell), 1);
    }
    unread = text.slice(meta.cursor);
    return rows;
  }

  for await (const chunk of chunks()) {
    yield parse(unread + storable(decoder.write(chunk)), true);
    if (unread.length > LONGEST_ROW) {
      return yield [{ line, cells: [], fault: `This row never ends. ${STRAY_QUOTE}` }];
    }
  }
  yield parse(unread + storable(decoder.end() ?? ''), false);
}
