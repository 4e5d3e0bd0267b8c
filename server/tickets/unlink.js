import { ERASED_WORDING } from '../../domain/responses.js';
import { groupBy } from '../group-by.js';
import { applyEach } from './apply.js';
import { withoutAnswers } from './groups.js';
import { selectTickets } from './queries.js';

/** An erasure is one event, whose text says whether the wording went with the response. */
function erasureFrom(ticket, first, joined) {
  const changes = {
    ...withoutAnswers(ticket, first ? [first, ...joined] : joined),
    ...(first && { responseId: null }),
    ...(first?.hasWords && ERASED_WORDING),
  };
  const wasGrouped = ticket.responseCount > 1 || !first;
  const counts = wasGrouped && {
    from: String(ticket.responseCount),
    to: String(changes.responseCount),
  };
  return {
    ticket,
    changes,
    events: [{ kind: 'erase', text: first?.hasWords ? 'wording' : null, ...counts }],
  };
}

/**
 * Frees the tickets of responses that are being erased. A ticket loses its wording only with the
 * response that it was made from, since it quotes none that joined it.
 */
export async function unlinkResponses(tx, responses, author) {
  const erased = new Map(responses.map((response) => [response.id, response]));
  const ofErased = (query) => query.where('responseId', 'in', [...erased.keys()]).execute();
  const links = await ofErased(tx.select('response_tickets').select(['responseId', 'ticketId']));
  const linksOf = groupBy(links, ({ ticketId }) => ticketId);
  const madeFrom = await ofErased(tx.select('tickets').select('id'));
  const ids = [...linksOf.keys(), ...madeFrom.map(({ id }) => id)];
  const erasures = (await selectTickets(tx).where('id', 'in', ids).execute()).map((ticket) => {
    const first = erased.get(ticket.responseId);
    const linked = (linksOf.get(ticket.id) ?? []).map(({ responseId }) => erased.get(responseId));
    return erasureFrom(
      ticket,
      first,
      linked.filter((response) => response !== first),
    );
  });
  await applyEach(tx, erasures, author);
  const reworded = erasures.filter(({ changes }) => changes.title).map(({ ticket }) => ticket.id);
  await tx.remove('ticket_wordings').where('ticketId', 'in', reworded).execute();
}
