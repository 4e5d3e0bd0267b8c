// Many records through the server's own code, without the cost of a request each.
import { storeResponses } from '../../server/intake/store.js';
import { newTicketId, openTickets } from '../../server/tickets/open.js';

export const times = (length, make) => Array.from({ length }, (_, index) => make(index));

export const storeMany = (server, admin, records) =>
  server.database.write(admin.organisation.id, (tx) => storeResponses(tx, records));

export const openMany = (server, admin, drafts) =>
  server.database.write(admin.organisation.id, (tx) => {
    const complete = (draft) => ({
      id: newTicketId(tx),
      description: '',
      priority: 'low',
      ...draft,
    });
    return openTickets(tx, drafts.map(complete), {});
  });
