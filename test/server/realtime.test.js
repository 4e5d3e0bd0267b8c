import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../domain/calendar.js';
import { changeAccess } from '../../server/accounts/members.js';
import { storeResponses } from '../../server/intake/store.js';
import {
  addComment,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  createTeam,
  idsOf,
  timelineOf,
  together,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const unauthorised = (error) => error.data.status === 401;

/**
 * Takes the names of the events that a member's socket has heard. Events keep their order, so once
 * a marker ticket has arrived, whatever was sent before it has too.
 */
async function drain(socket, member, admin) {
  const marker = await addTicket(admin, { title: 'Marker', assigneeId: member.userId });
  await socket.waitFor(
    'event:new',
    ({ ticketId, kind }) => ticketId === marker.id && kind === 'assign',
  );
  return socket.events
    .splice(0)
    .filter(({ payload }) => payload?.title !== 'Marker' && payload?.ticketId !== marker.id)
    .map(({ name }) => name)
    .filter((name) => name !== 'ticket:news'); // It has tests of its own.
}

test('a socket needs a good token, as auth or as a bearer header', async () => {
  const admin = await server.signUp();
  for (const auth of [
    {},
    { token: 'nonsense' },
    { token: 7 },
    { token: { length: 1 } },
    { token: 'a\0b' },
  ]) {
    await assert.rejects(server.connect({ auth }), unauthorised);
  }
  const socket = await server.connect({ extraHeaders: { authorization: `Bearer ${admin.token}` } });
  const ticket = await addTicket(admin);
  assert.deepEqual(await socket.waitFor('ticket:updated'), ticket);
});

test('each of the four events carries the record as its GET route gives it', async () => {
  const { admin, manager, staff } = await createTeam(server);
  const [site, survey] = [await addSite(admin), await addSurvey(admin)];
  await addRule(admin, { autoTicket: true });
  const socket = await manager.listen();
  const id = await answer(server, survey, 2, {
    siteId: site.id,
    comment: 'No soap',
    answers: { q1: 'No' },
  });
  const [ticket] = await manager.all('/tickets');
  assert.deepEqual(await socket.waitFor('response:new'), await manager.read(`/responses/${id}`));
  assert.deepEqual([await socket.waitFor('alert:new')], await manager.all('/alerts'));
  assert.deepEqual(await socket.waitFor('ticket:updated'), ticket);

  const changed = await admin.change(`/tickets/${ticket.id}`, {
    assigneeId: staff.userId,
    siteId: null,
    status: 'resolved',
  });
  assert.deepEqual(
    await socket.waitFor('ticket:updated', ({ status }) => status === 'resolved'),
    changed,
  );
  await addComment(staff, ticket, 'Refilled', { requestId: 'queued' });
  await socket.waitFor('event:new', ({ kind }) => kind === 'comment');
  assert.deepEqual(socket.heard('event:new'), await timelineOf(manager, ticket));
});

test('events come after the commit, and in the order of the feed', async () => {
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  const socket = await admin.listen();
  const lookUps = [];
  socket.socket.on('response:new', ({ id }) => lookUps.push(admin.get(`/responses/${id}`)));
  await together(6, async () => {
    for (let count = 0; count < 10; count++) await answer(server, survey, 9);
  });
  const feed = idsOf(await admin.all('/responses'));
  await socket.waitFor('response:new', ({ id }) => id === feed[0]);
  assert.deepEqual(idsOf(socket.heard('response:new')), feed.reverse());
  for (const reply of await Promise.all(lookUps)) expectStatus(reply, 200);
});

test('a refused change and one that changes nothing emit nothing', async () => {
  const admin = await server.signUp();
  const socket = await admin.listen();
  const path = `/tickets/${(await addTicket(admin)).id}`;
  assert.deepEqual(await drain(socket, admin, admin), ['ticket:updated', 'event:new']);
  expectRefusal(await admin.patch(path, { title: 'Changed', status: 'closed' }), 409);
  await admin.change(path, { priority: 'medium' });
  assert.deepEqual(await drain(socket, admin, admin), []);
});

test('admins and managers hear everything, and staff and other organisations none of it', async () => {
  const [{ admin, manager, staff }, stranger] = [await createTeam(server), await server.signUp()];
  const sockets = await Promise.all(
    [admin, manager, staff, stranger].map((member) => member.listen()),
  );
  await addRule(admin, { autoTicket: true });
  await answer(server, await addSurvey(admin), 2);
  const everything = [
    'alert:new',
    'event:new',
    'records:changed',
    'response:new',
    'ticket:updated',
  ];
  assert.deepEqual([...new Set(await drain(sockets[0], admin, admin))].sort(), everything);
  assert.deepEqual([...new Set(await drain(sockets[1], manager, admin))].sort(), everything);
  assert.deepEqual(await drain(sockets[2], staff, admin), []);
  assert.deepEqual(await drain(sockets[3], stranger, stranger), []);
});

test('staff hear of their own ticket and its alerts, and get one last update on losing it', async () => {
  const { admin, staff } = await createTeam(server);
  const socket = await staff.listen();
  const ticket = await addTicket(admin);
  const change = (changes) => admin.change(`/tickets/${ticket.id}`, changes);
  await change({ assigneeId: staff.userId });
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 1 });
  server.clock.advance(2 * HOUR_MS);
  await server.sweepRules();
  assert.deepEqual(await drain(socket, staff, admin), [
    'ticket:updated',
    'event:new',
    'ticket:updated',
    'alert:new',
  ]);

  const lost = await change({ assigneeId: admin.userId });
  await change({ priority: 'urgent' });
  await addComment(admin, ticket);
  assert.deepEqual(await socket.waitFor('ticket:updated'), lost);
  assert.deepEqual(await drain(socket, staff, admin), ['records:changed', 'ticket:updated']);
});

test('a manager hears of their own ticket once, on each of their devices', async () => {
  const { admin, manager } = await createTeam(server);
  const sockets = [await manager.listen(), await (await server.signIn(manager)).listen()];
  const { id } = await addTicket(admin, { assigneeId: manager.userId });
  await drain(await admin.listen(), admin, admin);
  for (const socket of sockets) {
    await socket.waitFor('ticket:updated', ({ title }) => title === 'Marker');
    assert.equal(socket.heard('ticket:updated').filter((ticket) => ticket.id === id).length, 1);
  }
});

test('a change of role reaches open sockets at once', async () => {
  const { admin, manager, staff } = await createTeam(server);
  const survey = await addSurvey(admin);
  const [demoted, promoted] = [await manager.listen(), await staff.listen()];
  await admin.change(`/members/${staff.userId}`, { role: 'manager' });
  await promoted.waitFor('session:changed');
  await admin.change(`/members/${manager.userId}`, { role: 'staff' });
  await answer(server, survey, 9);
  await demoted.waitFor('session:changed');
  assert.deepEqual(await drain(promoted, staff, admin), [
    'session:changed',
    'records:changed',
    'response:new',
  ]);
  assert.deepEqual(await drain(demoted, manager, admin), ['records:changed', 'session:changed']);
});

test('a demoted manager does not even hear what was committed along with the demotion', async () => {
  const { admin, manager } = await createTeam(server);
  const [{ intakeKey }, socket] = [await addSurvey(admin), await manager.listen()];
  await server.database.write(admin.organisation.id, async (tx) => {
    await changeAccess(tx, manager.userId, { role: 'staff' });
    await storeResponses(tx, [{ intakeKey, score: 9 }]);
  });
  await socket.waitFor('session:changed');
  assert.deepEqual(socket.heard('response:new'), []);
});

test('everyone is told when the organisation changes', async () => {
  const { admin, staff } = await createTeam(server);
  const socket = await staff.listen();
  await admin.change('/organisation', { timeZone: 'Asia/Tokyo' });
  assert.deepEqual(await drain(socket, staff, admin), ['session:changed']);
});

test('a removed manager hears nothing that follows the removal', async () => {
  const { admin, manager } = await createTeam(server);
  const [survey, socket] = [await addSurvey(admin), await manager.listen()];
  await admin.delete(`/members/${manager.userId}`);
  await answer(server, survey, 9);
  assert.equal(await socket.closed(), 'io server disconnect');
  assert.deepEqual(socket.heard('response:new'), []);
});

test('signing out closes that device’s socket and no other', async () => {
  const phone = await server.signUp();
  const tablet = await server.signIn(phone);
  const [closing, staying] = [await phone.listen(), await tablet.listen()];
  await phone.post('/auth/signout');
  assert.equal(await closing.closed(), 'io server disconnect');
  await assert.rejects(phone.listen(), unauthorised);
  await staying.waitFor('session:changed');
  const ticket = await addTicket(tablet);
  assert.deepEqual(await staying.waitFor('ticket:updated'), ticket);
});

test('an expired token opens no socket', async () => {
  const admin = await server.signUp();
  await admin.read('/me');
  server.clock.advance(91 * DAY_MS);
  await assert.rejects(admin.listen(), unauthorised);
});

test('Missed while away: a comment made while the socket was down is there once on refetch', async () => {
  const { admin, staff } = await createTeam(server);
  const ticket = await addTicket(admin, { assigneeId: staff.userId });
  (await staff.listen()).close();
  const comment = await addComment(admin, ticket);
  await staff.listen();
  assert.deepEqual(
    (await timelineOf(staff, ticket)).filter(({ kind }) => kind === 'comment'),
    [comment],
  );
});
