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

/** What the rules find in responses that have just been recorded. */
export async function judgeResponses(tx, responses) {
  const siteIds = [...new Set(responses.map(({ siteId }) => siteId))];
  const rows = await selectEnabledRules(tx)
    .where((eb) => eb('siteId', 'is', null).or('siteId', 'in', siteIds))
    .orderBy('number')
    .execute();
  const scoreRules = rows.filter((row) => !(row.type in JUDGES)).map(toRule);
  const findings = responses.flatMap((response) => judgeScoreRules(scoreRules, response));
  const readWindow = windowReader(tx, rows, responses);
  for (const row of rows.filter(({ type }) => type in JUDGES)) {
    findings.push(...(await judgeTimedRule(tx, row, JSON.parse(row.state), responses, readWindow)));
  }
  return findings;
}
