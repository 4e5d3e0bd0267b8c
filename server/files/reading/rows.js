// Turns a row of a file into a response, under the limits that intake has.
import { KINDS, SURVEY_KINDS } from '../../../domain/kpi.js';
import { LIMITS } from '../../../domain/limits.js';
import { isBlank, lengthOf, oneLine, plural, shorten, storable } from '../../../domain/text.js';
import { readAnswers, unguard } from '../own-format.js';
import { hasNoScore, readScore } from './scores.js';
import { withPlainBreaks } from './table.js';
import { timeReader } from './times.js';

const LEAVE_OUT = 'Leave some columns out (omit)';

export const quoted = (text) => `“${shorten(oneLine(storable(text.slice(0, 200))), 60)}”`;

const isOver = (text, limit) => text?.length > limit && lengthOf(text) > limit;

function faultInWords({ site, comment, answers }) {
  const over = (limit) => `over ${plural(limit, 'character')}`;
  if (isOver(site, LIMITS.siteName)) return `The site ${quoted(site)} has ${over(LIMITS.siteName)}`;
  if (isOver(comment, LIMITS.comment)) return `The comment has ${over(LIMITS.comment)}`;
  if (answers.length > LIMITS.answers) {
    return `Too many answers: ${answers.length}, and a response can have ${LIMITS.answers}. ${LEAVE_OUT}`;
  }
  const all = answers.reduce((text, [question, answer]) => text + question + answer, '');
  if (!isOver(all, LIMITS.answersLength)) return null;
  return `The answers have ${over(LIMITS.answersLength)}, questions included. ${LEAVE_OUT}`;
}

function faultInCells(cells, { columns, encoding }) {
  if (cells.length > columns.length && !cells.slice(columns.length).every(isBlank)) {
    return `This row has ${cells.length} cells and the header ${columns.length}. Put text that holds the separator in quotation marks`;
  }
  if (encoding.example && cells.some((cell) => cell.includes('\ufffd'))) {
    return `Some characters here are not in the encoding ${encoding.name}. Save the file as CSV UTF-8`;
  }
  return null;
}

/** Our own export says what kind of survey each score is from. */
function faultInKind(given, kind) {
  const [theirs, ours] = [SURVEY_KINDS[given], SURVEY_KINDS[kind]];
  if (!KINDS.includes(given) || theirs.maxScore === ours.maxScore) return null;
  return `This score is ${theirs.label}, which has another scale than ${ours.label}. Export one survey at a time`;
}

function textReader({ isOwn, headers }) {
  if (isOwn) return unguard;
  const hasSpaceAfterSeparators = headers[0].cells.slice(1).every((cell) => cell.startsWith(' '));
  return hasSpaceAfterSeparators ? (cell) => withPlainBreaks(cell).trim() : withPlainBreaks;
}

/**
 * Gives a function of a row. That gives `{ response }`, with its time's `doubt`; or `{ fault }`; or
 * `{ isSkipped }`; or `{ needsOrder }`. The first and last come with the time as `written`.
 */
export function rowReader(plan, now) {
  const { kind, isOwn, columns, keptColumns, mapping } = plan;
  const indexOf = new Map(columns.map((name, index) => [name, index]));
  const [readTime, readText] = [timeReader(mapping, now), textReader(plan)];

  function answersIn(cellIn) {
    const answers = [];
    for (const name of keptColumns) {
      const cell = cellIn(name);
      if (isBlank(cell)) continue;
      if (isOwn && name === 'answers') {
        const pairs = readAnswers(cell);
        if (!pairs) return null;
        for (const pair of pairs) answers.push(pair.map(storable));
      } else answers.push([name, readText(cell)]);
    }
    // A client that copies the answers would take this one for their prototype.
    return answers.filter(([question]) => question !== '__proto__');
  }

  return ({ cells, fault = faultInCells(cells, plan) }) => {
    if (fault) return { fault };
    const cellIn = (name) => cells[indexOf.get(name)] ?? '';
    const textIn = (name) => (isBlank(cellIn(name)) ? null : readText(cellIn(name)));
    const [given, written] = [cellIn(mapping.score), cellIn(mapping.answeredAt)];
    if (hasNoScore(given)) return { isSkipped: true };

    const { score, fault: badScore } = readScore(given, kind);
    if (badScore) return { fault: `The score ${quoted(given)} ${badScore}` };
    if (isBlank(written)) return { fault: 'This row has a score but no date' };
    const { time, doubt, needsOrder, fault: badTime } = readTime(written);
    if (badTime) return { fault: `The time ${quoted(written)} ${badTime}` };
    if (needsOrder) return { needsOrder, written };
    const answers = answersIn(cellIn);
    if (!answers) return { fault: 'The answers are not the JSON that was exported' };

    const site = textIn(mapping.site)?.trim() ?? null;
    const response = { answeredAt: time, score, site, comment: textIn(mapping.comment), answers };
    const refusal = (isOwn && faultInKind(cellIn('kind'), kind)) || faultInWords(response);
    return refusal ? { fault: refusal } : { response, doubt, written };
  };
}
