import { ERASED_WORDING } from '../../domain/responses.js';
import { applyChanges } from './apply.js';
import { selectTickets } from './queries.js';

/** Frees the tickets made from responses that are being erased, and takes out what they may quote. */
export async function unlinkResponses(tx, responses, author) {
  const hasWords = new Map(responses.map((response) => [response.id, response.hasWords]));
  const tickets = await selectTickets(tx)
    .where('responseId', 'in', [...hasWords.keys()])
    .execute();
  const quoting = tickets.filter(({ responseId }) => hasWords.get(responseId));
  const others = tickets.filter(({ responseId }) => !hasWords.get(responseId));
  await applyChanges(tx, others, { responseId: null }, author);
  await applyChanges(tx, quoting, { responseId: null, ...ERASED_WORDING }, author);
  const ids = quoting.map(({ id }) => id);
  await tx.remove('ticket_wordings').where('ticketId', 'in', ids).execute();
}
