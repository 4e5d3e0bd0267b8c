import { SURVEY_KINDS } from '../../../domain/kpi.js';

const NO_SCORE = /^\s*(|[-–—]|#?n\/?a|nan|null)\s*$/i;
const LABEL = String.raw`\p{L}\D*`;
// A spreadsheet turns 4/5 into 4-May or 5-Apr.
const NOT_A_DATE = '(?!-(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct)$)';
const SPELLINGS = [
  // Three decimals could be a thousands separator, so they are not guessed at.
  String.raw`(?<value>[+-]?\d+(?:[.,](?!\d{3}$)\d+)?(?:[eE][+-]?\d+)?)`,
  String.raw`(?<value>\d+) ?(?:/|out of|of) ?(?<scale>\d+)(?: stars)?`,
  String.raw`(?<value>\d+)${NOT_A_DATE} ?[-–—:=(] ?${LABEL}`,
  String.raw`\(?(?<value>\d+)\)? (?:stars?|[\p{Lu}\p{Lo}]\D*)`,
  String.raw`${LABEL}(?:[-–—:=] |\()(?<value>\d+)\)?`,
].map((pattern) => new RegExp(`^${pattern}$`, 'u'));
const LONGEST = 100;

export const hasNoScore = (cell) => NO_SCORE.test(cell);

/** The number that a cell gives as a score, with the `scale` if it names one. Null if it gives none. */
export function parseScore(cell) {
  if (/^\d\d?$/.test(cell)) return { value: Number(cell) };
  if (cell.length > LONGEST) return null;
  const text = cell.normalize('NFKC').trim();
  for (const spelling of SPELLINGS) {
    const { value, scale } = spelling.exec(text)?.groups ?? {};
    if (value) return { value: Number(value.replace(',', '.')), scale: scale && Number(scale) };
  }
  return null;
}

/** Gives `{ score }`, or `{ fault }` to follow the cell's text. */
export function readScore(cell, kind) {
  const { label, minScore, maxScore } = SURVEY_KINDS[kind];
  const { value, scale = maxScore } = parseScore(cell) ?? {};
  if (Number.isInteger(value) && value >= minScore && value <= maxScore && scale === maxScore) {
    return { score: value };
  }
  const cause = scale === maxScore ? 'is not' : `is out of ${scale}, and not`;
  return { fault: `${cause} a whole number from ${minScore} to ${maxScore}, as ${label} needs` };
}
