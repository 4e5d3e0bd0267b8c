import { pageOf, server, signInAs } from './support/fake-server';
import { queryClient } from '@/data/queries/client';
import { rowsOf } from '@/data/queries/pages';
import { goneTicket, showTickets, storedTicketsQuery, ticketQuery } from '@/data/queries/tickets';
import { aTicket } from './support/records';

/** A route whose reply is overtaken by these tickets' socket events. */
const overtaken = (reply, tickets) => () => {
  showTickets(tickets);
  return reply;
};

async function versionAfter(route) {
  server.answer({ 'GET /tickets/t_1': route });
  return (await queryClient.fetchQuery(ticketQuery('t_1'))).version;
}

const at = (version, details) => aTicket({ version, ...details });

beforeEach(() => signInAs('staff'));

test('after a restore, the server’s lower version replaces the one that was known', async () => {
  expect(await versionAfter(at(9))).toBe(9);
  expect(await versionAfter(at(2))).toBe(2);
});

test('a change that overtakes a slow reply stands, also just after a restore', async () => {
  await versionAfter(at(9));
  expect(await versionAfter(overtaken(at(2), [at(4), at(3)]))).toBe(4);
  expect(await versionAfter(overtaken(at(6), [at(5)]))).toBe(6);
});

test('a slow list neither undoes a change nor brings back a ticket that has left it', async () => {
  const changed = at(2, { priority: 'urgent' });
  const resolved = at(2, { id: 't_2', status: 'resolved' });
  const stale = pageOf([at(1), at(1, { id: 't_2' })]);
  server.answer({ 'GET /tickets': overtaken(stale, [changed, resolved]) });
  const list = await queryClient.fetchInfiniteQuery(storedTicketsQuery('mine'));
  expect(rowsOf(list)).toEqual([changed]);
});

test('a ticket that has gone stays gone through a slow reply or an older event, until a newer one', async () => {
  const gone = goneTicket(at(5));
  const shown = () => queryClient.getQueryData(['ticket', 't_1']);
  server.answer({ 'GET /tickets': overtaken(pageOf([at(4)]), [gone]) });
  expect(rowsOf(await queryClient.fetchInfiniteQuery(storedTicketsQuery('mine')))).toEqual([]);
  await versionAfter(overtaken(at(4), [gone]));
  showTickets([at(4)]);
  expect(shown()).toEqual(gone);
  showTickets([at(6), gone]);
  expect(shown()).toEqual(at(6));
});
