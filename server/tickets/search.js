// Finding a page of tickets by keyword. The head of the list is scanned, which is all that a
// common word needs. For a rarer one, the search index says which tickets are worth a look.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { keywordsOf } from '../../domain/keywords.js';
import { rowsAt } from '../db/candidates.js';
import { unindexedNumber, withKeywords } from '../db/filters.js';
import { positionAtRow } from '../db/positions.js';
import { keywordTerms, textTerms } from '../db/terms.js';

// A query blocks the whole process on SQLite, so each covers a bounded number of tickets.
const FIRST_STEP = 500;
const STEP = 5000;
// With more candidates than this, a scan fills its page sooner than they could be looked up.
const MAX_CANDIDATES = 1000;

export const indexTickets = (tx, rows) =>
  tx.putTerms(
    'ticket_terms',
    rows.map(({ number, searchText }) => ({ key: number, terms: textTerms(tx.orgId, searchText) })),
  );

/** The list positions in the range that may match, in order; null if the index cannot tell. */
async function likelyPositions(db, q, { after, through }) {
  const needs = keywordTerms(db.orgId, q).map((term) => [term]);
  const numbers = await db.keysWith('ticket_terms', needs, MAX_CANDIDATES);
  if (!numbers) return null;
  const tickets = await rowsAt(
    db.unscoped.select('tickets').select(['number', 'position']),
    'number',
    numbers,
  );
  const positions = new Set(tickets.map((ticket) => ticket.position));
  return [...positions].filter((at) => at > after && at <= through).sort((a, b) => a - b);
}

export const inRange = (query, { after, through }) =>
  query.where('position', '>', after).where('position', '<=', through);

const inOrder = (query, range) => inRange(query, range).orderBy('position');

/** As `searchTickets`, for tickets that are few enough to be looked at all at once. */
export const searchFew = (_db, tickets, q, range, wanted) =>
  withKeywords(inRange(tickets, range), ['searchText'], q)
    .orderBy(unindexedNumber('position'))
    .limit(wanted)
    .execute();

/** The first `wanted` rows of `tickets` that match `q`, in `after < position <= through`. */
export async function searchTickets(db, tickets, q, { after, through }, wanted) {
  if (keywordsOf(q).length === 0)
    return inOrder(tickets, { after, through }).limit(wanted).execute();
  const matching = withKeywords(tickets, ['searchText'], q);
  const rows = [];
  for (let step = 0, from = after; from < through && rows.length < wanted; step += 1) {
    const rest = { after: from, through };
    const missing = wanted - rows.length;
    if (step > 0) await yieldToOthers();
    const positions = step === 1 && (await likelyPositions(db, q, rest));
    if (positions) return [...rows, ...(await rowsAt(matching, 'position', positions, missing))];
    const count = step === 0 ? FIRST_STEP : STEP;
    [from] = (await positionAtRow(inOrder(tickets, rest), ['position'], count)) ?? [through];
    rows.push(
      ...(await inOrder(matching, { ...rest, through: from })
        .limit(missing)
        .execute()),
    );
  }
  return rows;
}
