// Judging a rule gives findings, `{ rule, message, about, draft }`, which become alerts.
// `draft` is the title and description of the ticket to open, if there is to be one.
import { allFinished } from '../db/all-finished.js';
import { newRisingId } from '../ids.js';
import { newTicketId, openTickets } from '../tickets/open.js';
import { toAlert } from './inbox.js';
import { judgeKpiRule } from './kpi-rule.js';
import { judgeOverdueRule } from './overdue-rule.js';
import { toRule } from './rules.js';
import { judgeScoreRules } from './score-rule.js';

/** The rules that time alone can fire. Each keeps a state, which its judge changes in place. */
const JUDGES = { kpi_below: judgeKpiRule, unresolved_ticket_over: judgeOverdueRule };
export const TIMED_RULE_TYPES = Object.keys(JUDGES);

export const selectEnabledRules = (tx) =>
  tx.select('alert_rules').selectAll().where('enabled', '=', 1);

export async function judgeTimedRule(tx, row, state, responses) {
  const findings = await JUDGES[row.type](tx, toRule(row), state, responses);
  const saved = JSON.stringify(state);
  if (saved !== row.state) {
    await tx.send(tx.update('alert_rules').set({ state: saved }).where('id', '=', row.id));
  }
  return findings;
}

/** The rows of the rules that may cover these intake records. */
export function loadRules(tx, inputs) {
  const siteIds = [...new Set(inputs.map((input) => input.siteId ?? null))];
  return selectEnabledRules(tx)
    .where((eb) => eb('siteId', 'is', null).or('siteId', 'in', siteIds))
    .orderBy('number')
    .execute();
}

/** Call this before the responses are stored, and `raiseAlerts` after. */
export async function judgeResponses(tx, rows, responses) {
  const scoreRules = rows.filter((row) => !(row.type in JUDGES)).map(toRule);
  const findings = responses.flatMap((response) => judgeScoreRules(tx, scoreRules, response));
  const timed = rows
    .filter(({ type }) => type in JUDGES)
    .map((row) => judgeTimedRule(tx, row, JSON.parse(row.state), responses));
  return findings.concat(...(await allFinished(timed)));
}

export async function raiseAlerts(tx, findings) {
  const rows = findings.map(({ rule, message, about, draft }) => ({
    id: newRisingId('a', tx.now),
    seq: tx.next('lastAlertSeq'),
    ruleId: rule.id,
    type: rule.type,
    message,
    responseId: about.responseId ?? null,
    ticketId: about.ticketId ?? (draft ? newTicketId(tx) : null),
    assigneeId: about.assigneeId ?? null,
    surveyId: about.surveyId,
    siteId: about.siteId,
    firedAt: tx.now,
  }));
  const drafts = findings.flatMap(({ about, draft }, index) => {
    if (!draft) return [];
    const { id: alertId, ticketId: id, responseId, surveyId, siteId } = rows[index];
    const links = { id, alertId, responseId, surveyId, siteId, siteName: about.siteName };
    return { ...draft, ...links, priority: 'high' };
  });
  await openTickets(tx, drafts, {});
  await tx.insert('alerts', rows);
  for (const [index, row] of rows.entries()) {
    const alert = toAlert({ ...findings[index].about, ...row, orgId: tx.orgId });
    tx.announce('alert:new', alert, [row.assigneeId]);
  }
}
