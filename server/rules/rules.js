import { ANY, RULE_DEFAULTS, thresholdProblem, whyNeverFires } from '../../domain/alert-rules.js';
import { LIMITS } from '../../domain/limits.js';
import { announceChange } from '../announcements.js';
import { keysetPage, NUMBER } from '../db/paging.js';
import { referencedName } from '../db/references.js';
import { countRows, nameOf, originOf } from '../db/rows.js';
import { newId } from '../ids.js';
import { fieldProblem, invalid, notFound, Problem } from '../problems.js';
import { forgetStates } from './states.js';

const OLDEST_FIRST = { keys: { number: NUMBER }, direction: 'asc' };
// A change to any of these asks a new question, so what the rule remembers no longer applies.
const QUESTION = ['type', 'surveyId', 'siteId', 'regionId', 'perSite', 'threshold', 'windowHours'];

const toRule = (row) => ({
  id: row.id,
  orgId: row.orgId,
  type: row.type,
  surveyId: row.surveyId ?? ANY,
  surveyName: row.surveyName,
  surveyKind: row.kind,
  siteId: row.siteId ?? ANY,
  siteName: row.siteName,
  regionId: row.regionId ?? ANY,
  regionName: row.regionName,
  perSite: row.perSite === 1,
  threshold: row.threshold,
  windowHours: row.windowHours,
  autoTicket: row.autoTicket === 1,
  groupTickets: row.groupTickets === 1,
  assign: row.assign === 1,
  priority: row.priority,
  enabled: row.enabled === 1,
});

/** A rule with the `state` that it remembers, as JSON. */
export const toRunningRule = (row) => Object.assign(toRule(row), { state: row.state });

export const selectEnabledRules = (tx) =>
  tx.select('alert_rules').selectAll().where('enabled', '=', 1);

const selectRules = (db) =>
  db
    .select('alert_rules')
    .selectAll()
    .select(originOf(db, 'alert_rules'))
    .select(nameOf(db, 'regions', 'alert_rules.regionId').as('regionName'));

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
  const covered = {};
  for (const field of ['surveyId', 'siteId', 'regionId']) {
    covered[field] = rule[field] === ANY ? null : rule[field];
    await referencedName(tx, field, covered[field]);
  }
  if (covered.siteId && covered.regionId) {
    throw invalid('regionId', 'A rule covers a site or a region, not both');
  }
  return {
    type: rule.type,
    ...covered,
    perSite: Number(rule.perSite),
    threshold: rule.threshold,
    windowHours: rule.windowHours,
    autoTicket: Number(rule.autoTicket),
    groupTickets: Number(rule.groupTickets),
    assign: Number(rule.assign),
    priority: rule.priority,
    enabled: Number(rule.enabled),
  };
}

/** Asked of the rule as saved, which has its survey's kind. A refusal undoes the write. */
function requireAbleToFire(rule) {
  const problem = whyNeverFires(rule);
  if (problem) throw invalid('threshold', problem);
  return rule;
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
  return requireAbleToFire(await getRule(tx, id));
}

export async function updateRule(tx, id, changes) {
  const row = await getRuleRow(tx, id);
  const columns = await checkedColumns(tx, { ...toRule(row), ...changes });
  const isNew = (field) => columns[field] !== row[field];
  await tx.update('alert_rules').set(columns).where('id', '=', id).execute();
  if (QUESTION.some(isNew)) await forgetStates(tx, row);
  announceChange(tx, 'rules');
  const rule = await getRule(tx, id);
  // An earlier release stored rules that can never fire. Those stay, and can be switched off.
  const isMeantToFire =
    ['type', 'surveyId', 'threshold'].some(isNew) || columns.enabled > row.enabled;
  return isMeantToFire ? requireAbleToFire(rule) : rule;
}

export async function deleteRule(tx, id) {
  await getRuleRow(tx, id);
  await tx.remove('alert_rules').where('id', '=', id).execute();
  announceChange(tx, 'rules');
}
