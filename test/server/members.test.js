import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addComment,
  addRule,
  addSurvey,
  addTicket,
  answer,
  createTeam,
  idsOf,
  timelineOf,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const LAST_ADMIN = /^Transfer admin role first$/;
const pathOf = ({ userId }) => `/members/${userId}`;
const namesIn = (members) => members.map(({ name }) => name);

test('members are listed by name, and searched without case or accents', async () => {
  const admin = await server.signUp({ name: 'Zoë' });
  for (const name of ['émile', 'Bob', 'alice', 'Fay']) await admin.invite('staff', name);
  assert.deepEqual(namesIn(await admin.all('/members', { limit: 2 })), [
    'alice',
    'Bob',
    'émile',
    'Fay',
    'Zoë',
  ]);
  assert.deepEqual(namesIn(await admin.all('/members', { q: 'EMIL' })), ['émile']);
  await admin.change('/me', { name: 'Aaron' });
  assert.deepEqual(namesIn(await admin.all('/members', { q: 'aaron' })), ['Aaron']);
});

test('a change of role takes effect on the next request', async () => {
  const { admin, manager } = await createTeam(server);
  expectStatus(await manager.get('/kpis'), 200);
  assert.deepEqual(await admin.change(pathOf(manager), { role: 'staff' }), {
    ...manager.member,
    role: 'staff',
  });
  expectRefusal(await manager.get('/kpis'), 403);
  await admin.change(pathOf(manager), { role: 'admin' });
  expectStatus(await manager.get('/alert-rules'), 200);
});

test('the last admin cannot be deleted, removed or demoted', async () => {
  const { admin } = await createTeam(server);
  expectRefusal(await admin.delete('/me'), 409, LAST_ADMIN);
  expectRefusal(await admin.delete(pathOf(admin)), 409, LAST_ADMIN);
  expectRefusal(await admin.patch(pathOf(admin), { role: 'manager' }), 409, LAST_ADMIN);
  assert.equal((await admin.change(pathOf(admin), { role: 'admin' })).role, 'admin');
});

const WAYS_TO_GO = {
  'delete their data': (self) => self.delete('/me'),
  'step down': (self) => self.patch(pathOf(self), { role: 'staff' }),
  'remove each other': (self, other) => self.delete(pathOf(other)),
  'demote each other': (self, other) => self.patch(pathOf(other), { role: 'staff' }),
};

for (const [way, go] of Object.entries(WAYS_TO_GO)) {
  test(`when two admins ${way} at the same moment, one stays and owns the organisation`, async () => {
    const { admin: first, manager } = await createTeam(server);
    const second = await first.invite('admin');
    const replies = await Promise.all([go(first, second), go(second, first)]);
    const refusals = replies.filter(({ status }) => status >= 300);
    assert.equal(refusals.length, 1);
    // The loser may already have lost their role or account by the time their request is read.
    assert.ok(
      [409, ...(way.endsWith('each other') ? [401, 403] : [])].includes(refusals[0].status),
    );
    const admins = (await manager.all('/members')).filter(({ role }) => role === 'admin');
    const { organisation } = await manager.read('/me');
    assert.deepEqual(
      admins.map(({ userId }) => userId),
      [organisation.ownerId],
    );
  });
}

test('ownership passes to another admin when the owner goes', async () => {
  const { admin: owner } = await createTeam(server);
  const heir = await owner.invite('admin');
  await heir.read('/me');
  expectStatus(await owner.delete('/me'), 204);
  assert.equal((await heir.read('/me')).organisation.ownerId, heir.userId);
});

test('Removed assignee: unassigned with an event, socket closed, token refused', async () => {
  const { admin, staff } = await createTeam(server);
  const tickets = [];
  for (const status of ['open', 'in_progress', 'resolved']) {
    const { id } = await addTicket(admin, { assigneeId: staff.userId });
    tickets.push(await staff.change(`/tickets/${id}`, { status }));
  }
  const [theirs, watcher] = [await staff.listen(), await admin.listen()];

  expectStatus(await admin.delete(pathOf(staff)), 204);
  expectRefusal(await staff.get('/tickets'), 401);
  assert.equal(await theirs.closed(), 'io server disconnect');
  await assert.rejects(staff.listen(), (error) => error.data.status === 401);

  for (const ticket of tickets.slice(0, 2)) {
    await watcher.waitFor(
      'ticket:updated',
      ({ id, assigneeId }) => id === ticket.id && assigneeId === null,
    );
    const { kind, from, to, fromName } = (await timelineOf(admin, ticket)).at(-1);
    assert.deepEqual([kind, from, to, fromName], ['assign', staff.userId, null, 'Former member']);
  }
  assert.deepEqual(
    (await admin.all('/tickets')).map(({ assigneeId }) => assigneeId),
    [null, null],
  );
  assert.equal((await timelineOf(admin, tickets[2])).at(-1).kind, 'status');
  expectRefusal(await admin.patch(`/tickets/${tickets[0].id}`, { assigneeId: staff.userId }), 422);
});

test('a ticket assigned at the moment its assignee is removed ends up unassigned', async () => {
  const { admin, manager, staff } = await createTeam(server);
  const assign = () => manager.post('/tickets', { title: 'Leak', assigneeId: staff.userId });
  const replies = await Promise.all([
    assign(),
    assign(),
    admin.delete(pathOf(staff)),
    assign(),
    assign(),
  ]);
  assert.deepEqual(
    replies.filter(({ status }) => ![201, 204, 422].includes(status)),
    [],
  );
  assert.deepEqual(
    (await admin.all('/tickets')).filter(({ assigneeId }) => assigneeId !== null),
    [],
  );
});

test('reopening a ticket that a former member resolved leaves it unassigned', async () => {
  const { admin, staff } = await createTeam(server);
  const path = `/tickets/${(await addTicket(admin, { assigneeId: staff.userId })).id}`;
  await staff.change(path, { status: 'resolved' });
  expectStatus(await staff.delete('/me'), 204);
  assert.equal((await admin.change(path, { status: 'open' })).assigneeId, null);
});

const DEPARTURES = {
  'deleting their data': (admin, leaver) => leaver.delete('/me'),
  'being removed': (admin, leaver) => admin.delete(pathOf(leaver)),
};

for (const [departure, depart] of Object.entries(DEPARTURES)) {
  test(`after ${departure}, no table holds a member’s name or email, and their events stay`, async (t) => {
    const own = await startTestServer(t);
    const admin = await own.signUp();
    const leaver = await admin.invite('admin', 'Quillon Vantongeren', {
      email: 'xylia@example.org',
    });
    await leaver.patch('/me', { name: 'Quillon Vantongeren-Smith', requestId: 'rename' });
    await leaver.create('/invites', { role: 'staff' });
    await admin.create(`${pathOf(leaver)}/reset-code`);
    const ticket = await addTicket(leaver, { assigneeId: leaver.userId, requestId: 'theirs' });
    await addTicket(admin, { assigneeId: leaver.userId, requestId: 'for them' });
    await addComment(leaver, ticket, 'Refilled', { requestId: 'comment' });
    await addRule(leaver, { type: 'unresolved_ticket_over', threshold: 1 });
    await addRule(leaver);
    await answer(own, await addSurvey(leaver), 0);
    own.clock.advance(2 * 3_600_000);
    await own.sweepRules();
    expectStatus(await leaver.post('/alerts/read-all'), 204);
    await leaver.change(`/tickets/${ticket.id}`, { status: 'resolved', requestId: 'resolve' });
    const before = await timelineOf(admin, ticket);
    const traces = async () =>
      Object.entries(await own.storage.dump())
        .filter(([, rows]) => /quillon|vantongeren|xylia/i.test(JSON.stringify(rows)))
        .map(([table]) => table);
    assert.notDeepEqual(await traces(), []);

    expectStatus(await depart(admin, leaver), 204);
    assert.deepEqual(await traces(), []);
    const events = await timelineOf(admin, ticket);
    assert.deepEqual(idsOf(events), idsOf(before));
    assert.deepEqual([...new Set(events.map(({ authorName }) => authorName))], ['Former member']);
    assert.equal(events.find(({ kind }) => kind === 'comment').text, 'Refilled');
    expectRefusal(
      await own.post('/auth/signin', { email: leaver.email, password: leaver.password }),
      401,
    );
    assert.notEqual((await own.signUp({ email: leaver.email })).userId, leaver.userId);
  });
}
