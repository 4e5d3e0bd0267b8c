import { ANY, RULE_DEFAULTS, thresholdProblem } from '../../domain/alert-rules.js';
import { LIMITS } from '../../domain/limits.js';
import { announceChange } from '../announcements.js';
import { keysetPage, NUMBER } from '../db/paging.js';
import { referencedName } from '../db/references.js';
import { countRows, originOf } from '../db/rows.js';
import { newId } from '../ids.js';
import { fieldProblem, invalid, notFound, Problem } from '../problems.js';

const OLDEST_FIRST = { keys: { number: NUMBER }, direction: 'asc' };
// A change to any of these asks a new question, so what the rule remembers no longer applies.
const QUESTION = ['type', 'surveyId', 'siteId', 'threshold', 'windowHours'];

export const toRule = (row) => ({
  id: row.id,
  orgId: row.orgId,
  type: row.type,
  surveyId: row.surveyId ?? ANY,
  surveyName: row.surveyName,
  surveyKind: row.kind,
  siteId: row.siteId ?? ANY,
  siteName: row.siteName,
  threshold: row.threshold,
  windowHours: row.windowHours,
  autoTicket: row.autoTicket === 1,
  enabled: row.enabled === 1,
});

const selectRules = (db) =>
  db.select('alert_rules').selectAll().select(originOf(db, 'alert_rules'));

async function getRuleRow(db, id) {
  const row = await selectRules(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Rule');
  return row;
}

export const getRule = async (db, id) => toRule(await getRuleRow(db, id));

export const listRules = (db, page) => keysetPage(selectRules(db), OLDEST_FIRST, page, toRule);

/** Each length of window is read from the counts with every answer. Stored rules keep theirs. */
async function requireRoomForWindow(tx, { id, type, windowHours }) {
  if (type !== 'kpi_below') return;
  const rules = await tx
    .select('alert_rules')
    .select(['id', 'windowHours'])
    .where('type', '=', type)
    .execute();
  if (rules.some((rule) => rule.windowHours === windowHours)) return;
  const lengths = new Set(rules.filter((rule) => rule.id !== id).map((rule) => rule.windowHours));
  if (lengths.size < LIMITS.windowLengths) return;
  const limit = `KPI rules can look back over at most ${LIMITS.windowLengths} different numbers of hours`;
  const inUse = [...lengths].sort((a, b) => a - b).join(', ');
  throw fieldProblem('too_many_rules', 'windowHours', `${limit}. Use one of ${inUse}`);
}

async function checkedColumns(tx, rule) {
  const problem = thresholdProblem(rule);
  if (problem) throw invalid('threshold', problem);
  await requireRoomForWindow(tx, rule);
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
  if ((await countRows(tx.select('alert_rules'))) >= LIMITS.rules) {
    const limit = `An organisation can have at most ${LIMITS.rules} alert rules`;
    throw new Problem('too_many_rules', `${limit}. Delete one first`);
  }
  const id = newId('l');
  const columns = await checkedColumns(tx, { ...RULE_DEFAULTS, ...input });
  await tx.insert('alert_rules', [
    { id, ...columns, number: tx.next('lastRuleNumber'), state: '{}' },
  ]);
  announceChange(tx, 'rules');
  return getRule(tx, id);
}

export async function updateRule(tx, id, changes) {
  const row = await getRuleRow(tx, id);
  const columns = await checkedColumns(tx, { ...toRule(row), ...changes });
  const sameQuestion = QUESTION.every((field) => columns[field] === row[field]);
  const state = sameQuestion ? row.state : '{}';
  await tx
    .update('alert_rules')
    .set({ ...columns, state })
    .where('id', '=', id)
    .execute();
  announceChange(tx, 'rules');
  return getRule(tx, id);
}

export async function deleteRule(tx, id) {
  await getRuleRow(tx, id);
  await tx.remove('alert_rules').where('id', '=', id).execute();
  announceChange(tx, 'rules');
}
