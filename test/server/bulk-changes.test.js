import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { MOST_TOLD_SINGLY } from '../../server/tickets/bulk-news.js';
import { describeBulk, startBulkChange } from '../../server/tickets/bulk.js';
import { numbersAfter, packNumbers } from '../../server/tickets/number-set.js';
import { openMany, times } from '../support/bulk.js';
import { createNorthernTeam } from '../support/casework.js';
import { eventually } from '../support/eventually.js';
import {
  addSite,
  addTicket,
  createTeam,
  finished,
  idsOf,
  setScope,
  timelineOf,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const CLOSE = { status: 'closed' };

const post = (member, body) => member.post('/tickets/bulk', body);
const start = async (member, body) => expectStatus(await post(member, body), 202);
const changeMany = async (member, body) => finished(member, await start(member, body));
const count = async (member, body) =>
  expectStatus(await post(member, { ...body, dryRun: true }), 200);
const readAll = (member, tickets) =>
  Promise.all(tickets.map(({ id }) => member.read(`/tickets/${id}`)));
const statusesOf = async (member, tickets) =>
  (await readAll(member, tickets)).map(({ status }) => status);
const openSome = (admin, length, details) =>
  openMany(
    server,
    admin,
    times(length, () => ({ title: 'Stuck kiosk', ...details })),
  );

async function oneOfEachStatus(admin) {
  const tickets = await openSome(admin, 4);
  const moves = [[], ['in_progress'], ['resolved'], ['resolved', 'closed']];
  for (const [index, { id }] of tickets.entries()) {
    for (const status of moves[index]) await admin.change(`/tickets/${id}`, { status });
  }
  return tickets;
}

/** Starts a job whose first step comes after `meanwhile`, as a late step of a long one does. */
async function startAfter(member, body, meanwhile) {
  const orgId = member.organisation.id;
  const db = server.database.read(orgId).as(member.member);
  const task = await describeBulk(db, body);
  await meanwhile();
  return server.database.write(orgId, (tx) => startBulkChange(tx, body, task));
}

test('closing walks each ticket through the statuses between, in the manager’s name', async () => {
  const { admin, manager } = await createTeam(server);
  const tickets = await oneOfEachStatus(admin);
  const [, , wasResolved] = await readAll(admin, tickets);
  server.clock.advance(1000);
  const job = await changeMany(manager, { ids: idsOf(tickets), change: CLOSE });
  assert.deepEqual([job.kind, job.done, job.total, job.skipped], ['bulk', 4, 4, 0]);

  const walk = ['open>in_progress', 'in_progress>resolved', 'resolved>closed'];
  const closed = await readAll(admin, tickets);
  for (const [index, ticket] of closed.entries()) {
    const own = (await timelineOf(admin, ticket)).filter((e) => e.authorId === manager.userId);
    assert.deepEqual(
      own.map(({ from, to }) => `${from}>${to}`),
      walk.slice(index),
    );
    assert.ok(ticket.status === 'closed' && ticket.resolvedAt);
  }
  assert.equal(closed[2].resolvedAt, wasResolved.resolvedAt);
});

test('a ticket gets the events, and devices the news, that a single change would give', async () => {
  const { admin, manager, staff } = await createTeam(server);
  const [single, inBulk] = await openSome(admin, 2);
  const socket = await admin.listen();
  const change = { status: 'resolved', priority: 'urgent', assigneeId: staff.userId };
  await manager.change(`/tickets/${single.id}`, change);
  await changeMany(manager, { ids: [inBulk.id, inBulk.id], change });

  const told = async (ticket) =>
    (await timelineOf(staff, ticket)).map(({ id, seq, ticketId, at, ...event }) => event);
  assert.deepEqual(await told(inBulk), await told(single));
  await eventually(() => socket.heard('event:new').length === 8);
  assert.deepEqual(socket.heard('ticket:updated'), await readAll(admin, [single, inBulk]));
});

test('a ticket that cannot make the move is skipped whole, and counted', async () => {
  const admin = await server.signUp();
  const tickets = await oneOfEachStatus(admin);
  const change = { status: 'open', priority: 'urgent' };
  assert.equal((await changeMany(admin, { ids: idsOf(tickets), change })).skipped, 2);
  assert.deepEqual(
    (await readAll(admin, tickets)).map(({ status, priority }) => `${status} ${priority}`),
    ['open urgent', 'in_progress low', 'open urgent', 'closed low'],
  );
});

test('a dry run counts and changes nothing, and its mark spares tickets opened since', async () => {
  const admin = await server.signUp();
  const tickets = await openSome(admin, 2);
  const body = { filter: {}, change: CLOSE };
  const { total, throughNumber } = await count(admin, body);
  tickets.push(await addTicket(admin));
  assert.deepEqual([total, await statusesOf(admin, tickets)], [2, ['open', 'open', 'open']]);
  await changeMany(admin, { ...body, throughNumber });
  assert.deepEqual(await statusesOf(admin, tickets), ['closed', 'closed', 'open']);
});

test('a filter that matches nothing gives a job of nothing, and is then forgotten', async () => {
  const admin = await server.signUp();
  const job = await changeMany(admin, { filter: { q: 'Wombat' }, change: CLOSE });
  assert.deepEqual([job.total, job.skipped], [0, 0]);
  assert.deepEqual(await server.storage.tablesWith('Wombat'), []);
});

test('what could reach the wrong tickets is refused with its cause, and changes none', async () => {
  const { admin, staff } = await createTeam(server);
  const stranger = await server.signUp();
  const [ticket, foreign] = [await addTicket(admin), await addTicket(stranger)];
  const ids = [ticket.id];
  const mistakes = [
    [{}, /either ids or filter/],
    [{ ids, filter: {} }, /either ids or filter/],
    [{ ids: [] }, /must name a ticket/],
    [{ ids: [ticket.id, foreign.id] }, /Ticket not found/],
    [{ filter: { site: 'Lobby' } }, /no field named site/],
    [{ filter: { siteId: '' } }, /siteId is required/],
    [{ filter: { assigneeId: null } }, /assigneeId is required/],
    [{ filter: { segment: '' } }, /segment is required/],
    [{ filter: { q: ' ' } }, /q is required/],
    [{ filter: { overdue: 'true' } }, /true or false/],
    [{ ids, dryrun: true }, /no field named dryrun/],
    [{ ids, change: {} }, /must set status, priority or assigneeId/],
    [{ ids, change: { title: 'Leak' } }, /no field named title/],
    [{ ids, change: { assigneeId: stranger.userId } }, /Assignee not found/],
  ];
  for (const [body, cause] of mistakes) {
    expectRefusal(await post(admin, { change: CLOSE, ...body }), 422, cause);
  }
  expectRefusal(await post(staff, { ids, change: CLOSE }), 403);
  assert.deepEqual(await readAll(admin, [ticket]), [ticket]);
});

test('a manager with a scope reaches only what they see', async () => {
  const { admin, manager, lobby, pier } = await createNorthernTeam(server);
  const tickets = [
    await addTicket(admin, { siteId: lobby.id }),
    await addTicket(admin, { siteId: pier.id, assigneeId: manager.userId }),
    await addTicket(admin, { siteId: pier.id }),
    await addTicket(admin),
  ];
  expectRefusal(await post(manager, { ids: idsOf(tickets), change: CLOSE }), 422);
  assert.equal((await changeMany(manager, { filter: {}, change: CLOSE })).total, 2);
  assert.deepEqual(await statusesOf(admin, tickets), ['closed', 'closed', 'open', 'open']);
});

test('a repeated request gives the same job, even once its tickets are out of sight', async () => {
  const { admin, manager, pier } = await createNorthernTeam(server);
  const ticket = await addTicket(admin, { siteId: pier.id, assigneeId: manager.userId });
  const body = { ids: [ticket.id], change: { assigneeId: null }, requestId: 'once' };
  const job = await changeMany(manager, body);
  assert.deepEqual(expectStatus(await post(manager, body), 200), job);
  expectRefusal(await post(manager, { ...body, change: CLOSE }), 409);
});

test('a ticket that leaves the filter before its turn is skipped', async () => {
  const admin = await server.signUp();
  const tickets = await openSome(admin, 2);
  await changeMany(admin, { filter: {}, change: { status: 'resolved' } });
  const reopen = () => admin.change(`/tickets/${tickets[0].id}`, { status: 'open' });
  const job = await startAfter(admin, { filter: { segment: 'resolved' }, change: CLOSE }, reopen);
  assert.equal((await finished(admin, job)).skipped, 1);
  assert.deepEqual(await statusesOf(admin, tickets), ['open', 'closed']);
});

test('a job loses the tickets that its starter’s scope loses, and stops with their role', async () => {
  const { admin, manager, lobby, spa } = await createNorthernTeam(server);
  const tickets = [
    await addTicket(admin, { siteId: lobby.id }),
    await addTicket(admin, { siteId: spa.id }),
  ];
  const body = { ids: idsOf(tickets), change: CLOSE };
  const narrow = () => setScope(admin, manager, { siteIds: [lobby.id] });
  assert.equal((await finished(manager, await startAfter(manager, body, narrow))).skipped, 1);

  const socket = await admin.listen();
  const demote = () => admin.change(`/members/${manager.userId}`, { role: 'staff', scope: null });
  const { id } = await startAfter(manager, body, demote);
  await socket.waitFor('records:changed', ({ kinds }) => kinds.includes('tickets'));
  assert.match((await admin.read(`/jobs/${id}`)).message, /can no longer manage tickets/);
  assert.deepEqual(await statusesOf(admin, tickets), ['closed', 'open']);
});

test('a long job outlasts a restart, changes each ticket once and leaves later ones', async () => {
  const admin = await server.signUp();
  await openSome(admin, 4100);
  const job = await start(admin, { filter: { q: 'kiosk' }, change: { priority: 'urgent' } });
  const later = await addTicket(admin, { title: 'Stuck kiosk', priority: 'low' });
  await server.restart();
  const { total, skipped } = await finished(admin, job);
  assert.deepEqual([total, skipped], [4100, 0]);
  assert.deepEqual(await admin.all('/tickets', { priority: 'low' }), [later]);
  const events = await server.storage.query(
    `select 1 from ticket_events where "orgId" = ? and kind = 'priority'`,
    [admin.organisation.id],
  );
  assert.equal(events.length, 4100);
});

test('of a large change only assignees hear each ticket, and others at its sites are told to fetch again', async () => {
  const { admin, manager, staff, colleague, lobby } = await createNorthernTeam(server);
  const free = await openSome(admin, MOST_TOLD_SINGLY, { siteId: lobby.id });
  const held = await addTicket(admin, { siteId: lobby.id, assigneeId: colleague.userId });
  const outsider = await (await admin.invite('staff')).listen();
  const sockets = await Promise.all([manager, colleague, staff].map((member) => member.listen()));
  await changeMany(admin, { filter: {}, change: { assigneeId: staff.userId } });
  for (const socket of sockets) {
    await socket.waitFor('records:changed', ({ kinds }) => kinds.includes('tickets'));
  }
  assert.deepEqual(
    sockets.map((socket) => idsOf(socket.heard('ticket:updated')).sort()),
    [[], [held.id], idsOf([...free, held]).sort()],
  );
  assert.deepEqual(
    sockets.map((socket) => socket.heard('event:new').length),
    [0, 0, free.length + 1],
  );
  await addSite(admin, 'Annex');
  assert.deepEqual(await outsider.waitFor('records:changed'), { kinds: ['sites'] });
});

test('a packed set of numbers gives back any run of them', () => {
  const sets = fc.uniqueArray(fc.integer({ min: 1, max: 80 }), { maxLength: 60, size: 'max' });
  const runs = fc.property(sets, fc.nat(81), fc.nat(20), (set, after, wanted) => {
    const numbers = set.toSorted((a, b) => a - b);
    const expected = numbers.filter((number) => number > after).slice(0, wanted);
    assert.deepEqual(numbersAfter(packNumbers(numbers), after, wanted), expected);
  });
  fc.assert(runs, seeded(300));
});
