import { ANY, RULE_DEFAULTS, thresholdProblem } from '../../domain/alert-rules.js';
import { columnOf, nameOf, referencedName } from '../db/names.js';
import { keysetPage, NUMBER } from '../db/paging.js';
import { newId } from '../ids.js';
import { invalid, notFound } from '../problems.js';

const OLDEST_FIRST = { keys: { number: NUMBER }, direction: 'asc' };
// A change to any of these asks a new question, so what the rule remembers no longer applies.
const QUESTION = ['type', 'surveyId', 'siteId', 'threshold', 'windowHours'];

export const toRule = (row) => ({
  id: row.id,
  orgId: row.orgId,
  type: row.type,
  surveyId: row.surveyId ?? ANY,
  surveyName: row.surveyName,
  surveyKind: row.surveyKind,
  siteId: row.siteId ?? ANY,
  siteName: row.siteName,
  threshold: row.threshold,
  windowHours: row.windowHours,
  autoTicket: row.autoTicket === 1,
  enabled: row.enabled === 1,
});

const selectRules = (db) =>
  db
    .select('alert_rules')
    .selectAll()
    .select([
      nameOf(db, 'surveys', 'alert_rules.surveyId').as('surveyName'),
      columnOf(db, 'surveys', 'kind', 'alert_rules.surveyId').as('surveyKind'),
      nameOf(db, 'sites', 'alert_rules.siteId').as('siteName'),
    ]);

async function getRuleRow(db, id) {
  const row = await selectRules(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Rule');
  return row;
}

export const getRule = async (db, id) => toRule(await getRuleRow(db, id));

export const listRules = (db, page) => keysetPage(selectRules(db), OLDEST_FIRST, page, toRule);

async function checkedColumns(tx, rule) {
  const problem = thresholdProblem(rule);
  if (problem) throw invalid('threshold', problem);
  const [surveyId, siteId] = [rule.surveyId, rule.siteId].map((id) => (id === ANY ? null : id));
  await referencedName(tx, 'surveyId', surveyId);
  await referencedName(tx, 'siteId', siteId);
  return {
    type: rule.type,
    surveyId,
    siteId,
    threshold: rule.threshold,
    windowHours: rule.windowHours,
    autoTicket: Number(rule.autoTicket),
    enabled: Number(rule.enabled),
  };
}

export async function createRule(tx, input) {
  const id = newId('l');
  const columns = await checkedColumns(tx, { ...RULE_DEFAULTS, ...input });
  await tx.insert('alert_rules', [
    { id, ...columns, number: tx.next('lastRuleNumber'), state: '{}' },
  ]);
  return getRule(tx, id);
}

export async function updateRule(tx, id, changes) {
  const row = await getRuleRow(tx, id);
  const columns = await checkedColumns(tx, { ...toRule(row), ...changes });
  const sameQuestion = QUESTION.every((field) => columns[field] === row[field]);
  // Its running totals are dropped either way, as a rule that is off does not keep them up.
  const state = JSON.stringify(sameQuestion ? { firing: JSON.parse(row.state).firing } : {});
  await tx
    .update('alert_rules')
    .set({ ...columns, state })
    .where('id', '=', id)
    .execute();
  return getRule(tx, id);
}

export async function deleteRule(tx, id) {
  await getRuleRow(tx, id);
  await tx.remove('alert_rules').where('id', '=', id).execute();
}
