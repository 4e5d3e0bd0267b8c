import { allFinished } from '../db/all-finished.js';
import { countRows } from '../db/rows.js';
import { judgeKpiRule, windowReader } from './kpi-rule.js';
import { judgeOverdueRule } from './overdue-rule.js';
import { toRule } from './rules.js';
import { judgeScoreRules } from './score-rule.js';

/** The rules that time alone can fire. Each keeps a state, which its judge changes in place. */
const JUDGES = { kpi_below: judgeKpiRule, unresolved_ticket_over: judgeOverdueRule };
export const TIMED_RULE_TYPES = Object.keys(JUDGES);

export const selectEnabledRules = (tx) =>
  tx.select('alert_rules').selectAll().where('enabled', '=', 1);

export const countScoreRules = (tx) =>
  countRows(selectEnabledRules(tx).where('type', '=', 'single_score_below'));

/** `responses` have just been recorded. Rules that are judged together share `readWindow`. */
export async function judgeTimedRule(
  tx,
  row,
  state,
  responses = [],
  readWindow = windowReader(tx, [row]),
) {
  const findings = await JUDGES[row.type](tx, toRule(row), state, { responses, readWindow });
  const saved = JSON.stringify(state);
  if (saved !== row.state) {
    await tx.update('alert_rules').set({ state: saved }).where('id', '=', row.id).execute();
  }
  return findings;
}

/** The rows of the rules that may cover these intake records. */
export function loadRules(tx, inputs) {
  const siteIds = [...new Set(inputs.map(({ siteId = null }) => siteId))];
  return selectEnabledRules(tx)
    .where((eb) => eb('siteId', 'is', null).or('siteId', 'in', siteIds))
    .orderBy('number')
    .execute();
}

export function judgeScores(rows, responses) {
  const rules = rows.filter(({ type }) => !(type in JUDGES)).map(toRule);
  return responses.flatMap((response) => judgeScoreRules(rules, response));
}

export async function judgeTimedRules(tx, rows, responses) {
  const readWindow = windowReader(tx, rows, responses);
  const judge = (row) => judgeTimedRule(tx, row, JSON.parse(row.state), responses, readWindow);
  return (await allFinished(rows.filter(({ type }) => type in JUDGES).map(judge))).flat();
}
