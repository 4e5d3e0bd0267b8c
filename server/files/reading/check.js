// Reads a whole file without storing anything, to say what importing it would do.
import { SURVEY_KINDS } from '../../../domain/kpi.js';
import { plural } from '../../../domain/text.js';
import { clocksOf } from '../zones.js';
import { quoted, rowReader } from './rows.js';

const [SAMPLE_ROWS, MOST_PROBLEMS, MOST_SITES] = [5, 20, 10_000];
const NEEDED = { score: 'the score', answeredAt: 'the date (answeredAt)' };

/** Each of these problems names the `field` of the request that would solve it. */
function problemsOfPlan({ headers: [{ line }], mapping, encoding }) {
  const problems = Object.entries(NEEDED)
    .filter(([field]) => !mapping[field])
    .map(([field, what]) => ({ line, field, message: `Choose the column that holds ${what}` }));
  if (!encoding.isDoubtful) return problems;
  const message =
    'The file is not UTF-8, and its encoding is unclear. Choose one, or save the file as CSV UTF-8';
  return [...problems, { line, field: 'encoding', message }];
}

function notesOn({ kind, headers, encoding }, scores) {
  const { label, minScore, maxScore } = SURVEY_KINDS[kind];
  const fitsFive = scores.size > 0 && [...scores].every((score) => score >= 1 && score <= 5);
  return [
    encoding.example &&
      `The file is not UTF-8. Read as ${encoding.name}, it has ${quoted(encoding.example)}. If that looks wrong, choose another encoding`,
    fitsFive &&
      maxScore > 5 &&
      `Every score is from 1 to 5, but ${label} runs from ${minScore} to ${maxScore}. Scores out of 5 belong in a CSAT survey`,
    ...headers.slice(1).map(({ line }) => `Line ${line} is read as part of the header`),
  ].filter(Boolean);
}

/** `notes` are readings that may not be what was meant. Unlike `problems`, they stop nothing. */
export async function checkFile(plan, now) {
  const { mapping, headers } = plan;
  const [sample, problems] = [[], problemsOfPlan(plan)];
  const [siteNames, scores, doubts] = [new Set(), new Set(), new Map()];
  const readRow = rowReader(plan, now);
  let [total, skipped, needsDateOrder] = [0, 0, false];

  function report(line, message, field) {
    if (problems.length < MOST_PROBLEMS) problems.push({ line, message, field });
  }

  function take(line, { response, doubt, written }) {
    const { site, score, answeredAt } = response;
    if (sample.length < SAMPLE_ROWS) sample.push({ line, ...response });
    scores.add(score);
    if (doubt && !doubts.has(doubt)) {
      const reading = clocksOf(mapping.timeZone).write(answeredAt);
      doubts.set(doubt, `Line ${line}: ${quoted(written)} ${doubt}. It is read as ${reading}`);
    }
    if (!site || siteNames.has(site) || siteNames.size > MOST_SITES) return;
    // A copy, since a slice would keep its whole chunk of the file in memory.
    siteNames.add(structuredClone(site));
    if (siteNames.size > MOST_SITES) {
      report(line, `One file can name at most ${plural(MOST_SITES, 'site')}`, 'site');
    }
  }

  const isMapped = mapping.score && mapping.answeredAt;
  for await (const rows of plan.batches()) {
    for (const row of rows) {
      const read = isMapped ? readRow(row) : {};
      if (read.isSkipped) skipped += 1;
      else total += 1;
      if (read.response) take(row.line, read);
      if (read.fault) report(row.line, read.fault);
      if (read.needsOrder && !needsDateOrder) {
        needsDateOrder = true;
        const question = `No row shows whether the day or the month comes first in ${quoted(read.written)}`;
        report(row.line, `${question}. Choose the order (dateOrder)`, 'dateOrder');
      }
    }
  }
  if (total === 0) report(headers[0].line, 'No row under the header has a score');
  const notes = [...notesOn(plan, scores), ...doubts.values()];
  return { total, skipped, sample, siteNames: [...siteNames], problems, notes, needsDateOrder };
}
