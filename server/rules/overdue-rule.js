import { ruleCovers } from '../../domain/alert-rules.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { atSite } from '../../domain/responses.js';
import { plural } from '../../domain/text.js';
import { inOrderAfter } from '../db/positions.js';
import { originOf } from '../db/rows.js';

const TICKETS_PER_STEP = 50;

function describeOverdue(rule, ticket) {
  const { id: ticketId, number, title, surveyId, surveyName, kind, siteId, siteName } = ticket;
  const age = plural(rule.threshold, 'hour');
  return {
    rule,
    message: `Ticket #${number}${atSite(siteName)} is unresolved after ${age}`,
    about: {
      ticketId,
      ticketTitle: title,
      assigneeId: ticket.assigneeId,
      offeredSiteId: ticket.offeredSiteId,
      surveyId,
      surveyName,
      kind,
      siteId,
      siteName,
    },
  };
}

/** Looks at the next overdue tickets after `state.checked`, and sets `state.more` if others wait. */
export async function judgeOverdueRule(tx, rule, state) {
  if (tx.now <= state.quietUntil) return [];
  const dueAfter = (createdAt) => createdAt + rule.threshold * HOUR_MS;
  const alerted = tx
    .select('alerts')
    .select('alerts.seq')
    .whereRef('alerts.ticketId', '=', 'tickets.id')
    .where('alerts.ruleId', '=', rule.id)
    .where('alerts.type', '=', rule.type)
    .limit(1);
  const unresolved = tx
    .select('tickets')
    .select([
      'id',
      'number',
      'title',
      'assigneeId',
      'offeredSiteId',
      'surveyId',
      'siteId',
      'createdAt',
    ])
    .select([alerted.as('alerted'), ...originOf(tx, 'tickets')])
    .where('done', '=', 0);
  const oldest = await inOrderAfter(unresolved, ['createdAt', 'number'], 'asc', state.checked)
    .limit(TICKETS_PER_STEP)
    .execute();

  const tickets = oldest.filter(({ createdAt }) => tx.now > dueAfter(createdAt));
  const last = tickets.at(-1);
  if (last) state.checked = [last.createdAt, last.number];
  state.more = tickets.length === TICKETS_PER_STEP;
  if (!state.more) state.quietUntil = dueAfter(oldest[tickets.length]?.createdAt ?? tx.now);
  return tickets
    .filter((ticket) => ticket.alerted === null && ruleCovers(rule, ticket))
    .map((ticket) => describeOverdue(rule, ticket));
}
