// What follows from answers that have just been recorded.
import { coversPlace } from '../../domain/alert-rules.js';
import { responseAudience } from '../announcements.js';
import { allFinished } from '../db/all-finished.js';
import { toResponse } from '../responses/queries.js';
import { fileFindings, ticketedAnswers, withTickets } from './findings.js';
import { runWatches, watchesTouched } from './kpi-watches.js';
import { runOverdueRule } from './overdue-rule.js';
import { selectEnabledRules, toRunningRule } from './rules.js';
import { judgeScoreRules } from './score-rule.js';

const MAX_ALERTS_PER_WRITE = 320;

const ofType = (rules, type) => rules.filter((rule) => rule.type === type);

export const loadRules = async (tx) =>
  (await selectEnabledRules(tx).orderBy('number').execute()).map(toRunningRule);

/** Each score rule may raise an alert for each answer, so many rules mean several short writes. */
export const answersPerWrite = (rules) =>
  Math.ceil(MAX_ALERTS_PER_WRITE / ofType(rules, 'single_score_below').length);

async function runTimedRules(tx, rules, responses) {
  const watches = ofType(rules, 'kpi_below').flatMap((rule) => watchesTouched(rule, responses));
  const [falls, ...overdue] = await allFinished([
    runWatches(tx, watches, responses),
    ...ofType(rules, 'unresolved_ticket_over').map((rule) => runOverdueRule(tx, rule)),
  ]);
  return withTickets(tx, [...falls, ...overdue.flatMap(({ findings }) => findings)]);
}

async function runScoreRules(tx, rules, responses) {
  const scoreRules = ofType(rules, 'single_score_below');
  return withTickets(
    tx,
    responses.flatMap((response) => judgeScoreRules(scoreRules, response)),
  );
}

/** Tells people of the responses, and runs on them the rules that `loadRules` gave. */
export async function reactTo(tx, rules, responses) {
  // This comes before any read, which would wait for PostgreSQL to finish storing the responses.
  const records = responses.map(toResponse);
  const touched = rules.filter((rule) => responses.some((response) => coversPlace(rule, response)));
  const runs = [runScoreRules, runTimedRules].map((run) => run(tx, touched, responses));
  const findings = (await allFinished(runs)).flat();
  const ticketed = ticketedAnswers(findings);
  for (const record of records) {
    record.ticketId = ticketed.get(record.id)?.ticket.id ?? null;
    tx.announce('response:new', record, responseAudience(record));
  }
  await fileFindings(tx, findings);
}
