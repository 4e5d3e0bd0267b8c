// What time alone brings about. Each step is one short write, and gives the position to go on from.
import { coversPlace } from '../../domain/alert-rules.js';
import { addAlerts } from '../alerts/store.js';
import { nextRows } from '../db/positions.js';
import { kindOf, nameOf } from '../db/rows.js';
import { selectTickets } from '../tickets/queries.js';
import { pause } from '../time.js';
import { fileFindings, joinAndReport, withTickets } from './findings.js';
import { pooledWatch, runWatches } from './kpi-watches.js';
import { runOverdueRule } from './overdue-rule.js';
import { selectEnabledRules, toRunningRule } from './rules.js';

const SWEEP_EVERY_MS = 15 * 60_000;
const ROWS_PER_STEP = 50;
const NO_SITE = { id: null, regionId: null };

async function sweepKpis(tx, rule, after) {
  if (!rule.perSite) return { findings: await runWatches(tx, [pooledWatch(rule)]) };
  const sites = tx.select('sites').select(['id', 'regionId']);
  const { rows, position } = await nextRows(sites, ['id'], {
    position: after,
    size: ROWS_PER_STEP,
  });
  const watches = (after ? rows : [NO_SITE, ...rows])
    .filter(({ id, regionId }) => coversPlace(rule, { siteId: id, regionId }))
    .map(({ id }) => ({ rule, siteId: id, arrivals: [] }));
  return { findings: await runWatches(tx, watches), position };
}

async function sweepOverdue(tx, rule, hasBegun) {
  // An old ticket may have moved to the rule's site or region.
  const { findings, more } = await runOverdueRule(tx, rule, { fromOldest: !hasBegun });
  return { findings, position: more };
}

const SWEEPS = { kpi_below: sweepKpis, unresolved_ticket_over: sweepOverdue };

async function runRule(tx, { id }, after) {
  const row = await selectEnabledRules(tx).where('id', '=', id).executeTakeFirst();
  if (!SWEEPS[row?.type]) return null;
  const { findings, position } = await SWEEPS[row.type](tx, toRunningRule(row), after);
  await fileFindings(tx, await withTickets(tx, findings));
  return position;
}

/** Tells of answers that joined a ticket too soon after its last `repeat`, even if its rule has gone. */
async function reportLeftovers(tx, _organisation, after) {
  const waiting = selectTickets(tx)
    .select([kindOf(tx, 'tickets'), nameOf(tx, 'surveys', 'tickets.surveyId').as('surveyName')])
    .where('unreportedFrom', 'is not', null);
  const { rows, position } = await nextRows(waiting, ['unreportedFrom'], {
    position: after,
    size: ROWS_PER_STEP,
  });
  const joins = rows.map(({ kind, surveyName, ...ticket }) => ({
    ticket,
    answers: [],
    survey: { kind, surveyName },
  }));
  await addAlerts(tx, await joinAndReport(tx, joins));
  return position;
}

export async function sweepRules({ database, log }, signal) {
  async function inSteps(subjects, step) {
    for (const subject of subjects) {
      try {
        for (let position, more = true; more && !signal?.aborted; more = Boolean(position)) {
          position = await database.write(subject.orgId, (tx) => step(tx, subject, position));
        }
      } catch (err) {
        if (database.isUnavailable(err)) throw err;
        log.error({ err, ruleId: subject.id }, 'Could not run an alert rule');
      }
    }
  }
  const { enabledRulesOfTypes, organisationsWithUnreportedAnswers } = database.lookups;
  await inSteps(await enabledRulesOfTypes(Object.keys(SWEEPS)), runRule);
  await inSteps(await organisationsWithUnreportedAnswers(), reportLeftovers);
}

export async function keepSweeping(services, signal) {
  while (!signal.aborted) {
    await Promise.all([sweepRules(services, signal), pause(SWEEP_EVERY_MS, signal)]);
  }
}
