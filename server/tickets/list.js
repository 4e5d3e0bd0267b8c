import { NOBODY, numberSought, priorityPositions } from '../../domain/tickets.js';
import { withEqual } from '../db/filters.js';
import { NUMBER, readCursor, toPage } from '../db/paging.js';
import { mergeRows, pathTo } from '../db/paths.js';
import { inBoth } from '../db/sight.js';
import { sitesMatching } from '../sites/scopes.js';
import { selectTickets, toTicket } from './queries.js';
import { inRange, searchFew, searchTickets } from './search.js';

/** The ticket that a search names by its number, or a response's tickets, if the filter asks so. */
async function numbersNamed(db, { q, responseId }) {
  const sought = numberSought(q) ? [numberSought(q)] : undefined;
  if (!responseId) return sought;
  const joined = db
    .select('response_tickets')
    .select('ticketId')
    .where('responseId', '=', responseId);
  const tickets = db.select('tickets').select('number');
  const found = await tickets
    .where('responseId', '=', responseId)
    .union(tickets.where('id', '=', joined))
    .execute();
  return inBoth(
    sought,
    found.map(({ number }) => number),
  );
}

/** The first `wanted` rows of the list that follow the position `after`. */
export async function findTickets(db, filter, { after = -1, wanted, select = selectTickets }) {
  const { priority, assigneeId, overdue } = filter;
  const { segment, q } = numberSought(filter.q) ? {} : filter;
  const { first = 0, last = Number.MAX_SAFE_INTEGER } = priority ? priorityPositions(priority) : {};
  const range = { after: Math.max(after, first - 1), through: last };
  const inSegment = (query) =>
    withEqual(query, { done: segment && Number(segment === 'resolved') });
  // Written out, not bound, so that the small index of each is used.
  const narrow = (query) =>
    select(db, query)
      .$if(assigneeId === NOBODY, (tickets) => tickets.where('assigneeId', 'is', null))
      .$if(overdue !== undefined, (tickets) =>
        tickets.where((eb) => eb('overdue', '=', eb.lit(Number(overdue)))),
      );
  const part = {
    siteId: await sitesMatching(db, filter),
    assigneeId: inBoth(
      assigneeId && assigneeId !== NOBODY ? [assigneeId] : undefined,
      segment === 'mine' ? [db.viewer.userId] : undefined,
    ),
  };

  const numbers = await numbersNamed(db, filter);
  const named = (number) => inSegment(db.select('tickets', part)).where('number', '=', number);
  async function firstIn(piece) {
    const path = await pathTo(db, 'tickets', piece, inSegment, (query) => inRange(query, range));
    const search = path.isGathered ? searchFew : searchTickets;
    return search(db, narrow(path.query), q, range, wanted);
  }
  const lists = numbers
    ? numbers.map((number) => searchFew(db, narrow(named(number)), q, range, 1))
    : db.parts('tickets', part).map(firstIn);
  return mergeRows(await Promise.all(lists), 'position', 'asc', wanted);
}

export async function listTickets(db, { cursor, limit, ...filter }) {
  const [after] = readCursor(cursor, [NUMBER]) ?? [];
  const rows = await findTickets(db, filter, { after, wanted: limit + 1 });
  return toPage(rows, limit, (row) => [row.position], toTicket);
}
