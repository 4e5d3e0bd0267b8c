import { pause } from '../time.js';
import { chooseTickets, fileFindings } from './findings.js';
import { judgeTimedRule, selectEnabledRules, TIMED_RULE_TYPES } from './judge.js';

const SWEEP_EVERY_MS = 15 * 60_000;

/** True if the rule has more tickets to look at. */
async function sweepStep(tx, ruleId, isFirst) {
  const row = await selectEnabledRules(tx)
    .where('id', '=', ruleId)
    .where('type', 'in', TIMED_RULE_TYPES)
    .executeTakeFirst();
  if (!row) return false;
  const state = JSON.parse(row.state);
  // Start from the oldest ticket, as one may have been reopened or moved to the rule's site.
  if (isFirst) Object.assign(state, { checked: undefined, quietUntil: undefined });
  await fileFindings(tx, chooseTickets(tx, await judgeTimedRule(tx, row, state)));
  return state.more;
}

export async function sweepRules({ database, log }, signal) {
  for (const { orgId, id } of await database.lookups.enabledRulesOfTypes(TIMED_RULE_TYPES)) {
    try {
      for (let step = 0, more = true; more && !signal?.aborted; step += 1) {
        more = await database.write(orgId, (tx) => sweepStep(tx, id, step === 0));
      }
    } catch (err) {
      if (database.isUnavailable(err)) throw err;
      log.error({ err, ruleId: id }, 'Could not run an alert rule');
    }
  }
}

export async function keepSweeping(services, signal) {
  while (!signal.aborted) {
    await Promise.all([sweepRules(services, signal), pause(SWEEP_EVERY_MS, signal)]);
  }
}
