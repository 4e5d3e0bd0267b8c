import { ruleCovers } from '../../domain/alert-rules.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { atSite } from '../../domain/responses.js';
import { plural } from '../../domain/text.js';
import { unindexed } from '../db/filters.js';
import { inOrderAfter, positionOf } from '../db/positions.js';
import { originOf, regionOf } from '../db/rows.js';
import { saveState } from './states.js';

const TICKETS_PER_STEP = 50;
const BY_AGE = ['unresolvedSince', 'number'];

/** @returns {Finding} */
function describeOverdue(rule, { number, unresolvedSince, alerted, ...about }) {
  const age = plural(rule.threshold, 'hour');
  return {
    rule,
    message: `Ticket #${number}${atSite(about.siteName)} is unresolved after ${age}`,
    about,
  };
}

/** `oldest` are the next unresolved tickets after `checked`. */
function judgeOverdueRule(rule, oldest, checked, now) {
  const dueAfter = (since) => since + rule.threshold * HOUR_MS;
  const due = oldest.filter(({ unresolvedSince }) => now > dueAfter(unresolvedSince));
  const more = due.length === TICKETS_PER_STEP;
  const state = {
    checked: due.length > 0 ? positionOf(due.at(-1), BY_AGE) : checked,
    quietUntil: more ? undefined : dueAfter(oldest[due.length]?.unresolvedSince ?? now),
  };
  const findings = due
    .filter((ticket) => ticket.alerted === null && ruleCovers(rule, ticket))
    .map((ticket) => describeOverdue(rule, ticket));
  return { findings, state, more };
}

function oldestUnresolved(tx, rule, checked) {
  // An alert from before the ticket was reopened does not count.
  const alerted = tx
    .select('alerts')
    .select('alerts.seq')
    .whereRef('alerts.ticketId', '=', 'tickets.id')
    .whereRef('alerts.firedAt', '>', 'tickets.unresolvedSince')
    .where('alerts.ruleId', '=', rule.id)
    .where(unindexed('alerts.type'), '=', rule.type)
    .limit(1);
  const unresolved = tx
    .select('tickets')
    .select(['id as ticketId', 'surveyId', 'siteId', ...BY_AGE])
    .select([alerted.as('alerted'), ...originOf(tx, 'tickets'), regionOf(tx, 'tickets')])
    .where('unresolvedSince', 'is not', null);
  return inOrderAfter(unresolved, BY_AGE, 'asc', checked).limit(TICKETS_PER_STEP).execute();
}

/** Looks at the next tickets that have come due. Gives the `findings`, and whether `more` wait. */
export async function runOverdueRule(tx, rule, { fromOldest = false } = {}) {
  const { checked, quietUntil } = fromOldest ? {} : JSON.parse(rule.state);
  if (tx.now <= quietUntil) return { findings: [], more: false };
  const oldest = await oldestUnresolved(tx, rule, checked);
  const { state, ...outcome } = judgeOverdueRule(rule, oldest, checked, tx.now);
  await saveState(tx, rule, state);
  return outcome;
}
