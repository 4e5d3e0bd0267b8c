// Guesses which column holds what, from its header's words and its first values.
import { isBlank } from '../../../domain/text.js';
import { parseDate } from './date-spellings.js';
import {
  asWords,
  BOOKKEEPING,
  COMMENT,
  ENDING,
  isProse,
  REASON,
  RECOMMENDING,
  SATISFACTION,
  SCORE,
  SITE,
  TIME,
} from './headings.js';
import { hasNoScore, parseScore, readScore } from './scores.js';
import { isDate, isNumber } from './table.js';

const shareOf = (values, test) =>
  values.filter((value) => test(value)).length / (values.length || 1);
const isWords = (cell) => !isNumber(cell) && !isDate(cell);

/** How well a column suits each field. Under 1, it does not. */
const FITS = {
  answeredAt({ words, values }) {
    if (/birth/.test(words)) return 0;
    const named = 2 * ENDING.test(words) + TIME.test(words);
    return 4 * shareOf(values, isDate) + named * (0.5 + shareOf(values, parseDate));
  },
  score({ words, values }, kind) {
    const scores = values.filter((cell) => !hasNoScore(cell));
    const named =
      2 * (kind === 'csat' ? SATISFACTION : RECOMMENDING).test(words) + SCORE.test(words);
    const fitting = shareOf(scores, (cell) => !readScore(cell, kind).fault);
    const fit = 1.2 * fitting + 2 * named * shareOf(scores, parseScore);
    return BOOKKEEPING.test(words) ? fit / 4 : fit;
  },
  site: ({ words, values }) =>
    SITE.test(words) && !/latitude|longitude/.test(words) && !COMMENT.test(words)
      ? 20 / words.length + (new Set(values).size <= values.length / 2 && /which|where/.test(words))
      : 0,
  comment({ words, values }) {
    if (values.length > 0 && shareOf(values, isWords) < 0.5) return 0;
    const prose = (shareOf(values, isProse) * new Set(values).size) / (values.length || 1);
    return 4 * COMMENT.test(words) + 2 * REASON.test(words) + 1.5 * prose;
  },
};

function profilesOf({ columns, firstRows }) {
  // Where the header has only codes, the questions are in the rows above the first dated one.
  const start = Math.max(
    0,
    firstRows.slice(0, 4).findIndex(({ cells }) => cells.some(isDate)),
  );
  return columns.map((name, index) => {
    const cells = firstRows.map((row) => row.cells[index] ?? '');
    const question = start > 0 ? cells[0] : '';
    return {
      name,
      words: asWords([...new Set([name, question])].join(' ')),
      values: cells.slice(start).filter((cell) => !isBlank(cell)),
    };
  });
}

/** Gives each field that is undefined in `given` the column that suits it best, or null. */
export function guessColumns(table, kind, given, omitted) {
  const mapping = { ...given };
  const profiles = profilesOf(table).filter(({ name }) => !omitted.includes(name));
  for (const [field, fitOf] of Object.entries(FITS)) {
    if (mapping[field] !== undefined) continue;
    const free = profiles.filter(({ name }) => !Object.values(mapping).includes(name));
    const fits = free.map((profile) => fitOf(profile, kind));
    mapping[field] = free[fits.indexOf(Math.max(1, ...fits))]?.name ?? null;
  }
  return mapping;
}
