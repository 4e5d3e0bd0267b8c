// One ticket for one problem: further answers join the ticket that the first one opened.
import { linkToTickets } from '../responses/record.js';
import { applyEach } from './apply.js';
import { NONE_UNREPORTED } from './columns.js';
import { BY_RULE } from './events.js';
import { ofOpeningAlert, selectTickets } from './queries.js';

const REPEAT_REST_MS = 15 * 60_000;

/**
 * Maps each of these group keys to its newest unresolved ticket, if it has any. `pooledRegionId`, which
 * may be null, narrows them to those that were opened for a figure of that region.
 */
export async function newestInGroups(tx, keys, pooledRegionId) {
  if (keys.length === 0) return new Map();
  const pooledOver = ofOpeningAlert(tx, 'pooledRegionId');
  const newest = tx
    .select('tickets')
    .select((eb) => eb.fn.max('number').as('number'))
    .where('groupKey', 'in', [...new Set(keys)])
    .where('groupKey', 'is not', null)
    .$if(pooledRegionId !== undefined, (query) =>
      query.where(pooledOver, pooledRegionId ? '=' : 'is', pooledRegionId),
    )
    .groupBy('groupKey');
  const tickets = await selectTickets(tx).where('number', 'in', newest).execute();
  return new Map(tickets.map((ticket) => [ticket.groupKey, ticket]));
}

/** Takes `{ response, ticket }`s. A link has its response's place in time, to list them by. */
export const linkAnswers = (tx, links) =>
  linkToTickets(
    tx,
    links.map(({ response, ticket }) => ({
      responseId: response.id,
      responseAt: response.answeredAt,
      responseSeq: response.seq,
      ticketId: ticket.id,
    })),
  );

function afterJoining({ ticket, answers }, now) {
  const responseCount = ticket.responseCount + answers.length;
  const unreported = ticket.unreported + answers.length;
  // A repeat that a wrong clock dated far ahead must not silence the ticket until then.
  const isDue = ticket.repeatedAt === null || Math.abs(now - ticket.repeatedAt) >= REPEAT_REST_MS;
  if (isDue)
    return {
      reported: unreported,
      changes: { responseCount, ...NONE_UNREPORTED, repeatedAt: now },
    };
  const unreportedFrom = ticket.unreportedFrom ?? answers[0].seq;
  return { reported: 0, changes: { responseCount, unreported, unreportedFrom } };
}

/**
 * Counts each `{ ticket, answers }`'s answers in, and writes the `repeat` events that are due. Gives
 * those that had one, with the number `reported`.
 */
export async function joinTickets(tx, joins) {
  const joined = joins.map((join) => ({ ...join, ...afterJoining(join, tx.now) }));
  const withEvents = joined.map(({ ticket, changes, reported }) => ({
    ticket,
    changes,
    events: reported > 0 ? [{ kind: 'repeat', text: String(reported) }] : [],
  }));
  await applyEach(tx, withEvents, BY_RULE);
  return joined.filter(({ reported }) => reported > 0);
}

/** The changes to a ticket that loses these answers. */
export function withoutAnswers(ticket, answers) {
  const unheardOf = answers.filter(({ seq }) => seq >= (ticket.unreportedFrom ?? Infinity));
  const unreported = ticket.unreported - unheardOf.length;
  return {
    responseCount: ticket.responseCount - answers.length,
    ...(unreported > 0 ? { unreported } : NONE_UNREPORTED),
  };
}
