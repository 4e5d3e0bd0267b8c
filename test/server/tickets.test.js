import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addComment,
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

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const { admin, manager, staff } = await createTeam(server);
const lobby = await addSite(admin);

const pathOf = ({ id }) => `/tickets/${id}`;
const now = () => new Date(server.clock.now()).toISOString();
const changesTo = async (ticket) =>
  (await timelineOf(admin, ticket))
    .slice(1)
    .map(({ kind, text, from, to }) => [text ?? kind, from, to]);

test('a new ticket is open, of medium priority, and starts its timeline', async () => {
  const ticket = await addTicket(manager, { title: 'Leak', status: 'closed', number: 99 });
  assert.deepEqual(ticket, {
    ...ticket,
    orgId: admin.organisation.id,
    number: 1,
    title: 'Leak',
    description: '',
    priority: 'medium',
    status: 'open',
    assigneeId: null,
    assigneeName: null,
    siteId: null,
    siteName: null,
    responseId: null,
    alertId: null,
    createdBy: manager.userId,
    createdAt: now(),
    updatedAt: now(),
    resolvedAt: null,
  });
  assert.deepEqual(await admin.read(pathOf(ticket)), ticket);
  const events = await timelineOf(admin, ticket);
  assert.deepEqual(events, [
    {
      ...events[0],
      ticketId: ticket.id,
      kind: 'created',
      authorId: manager.userId,
      authorName: 'Mona Manager',
      source: 'app',
      at: now(),
    },
  ]);
});

test('a ticket links its assignee, site and response', async () => {
  const responseId = await answer(server, await addSurvey(admin), 2);
  const details = {
    description: 'By the lifts',
    priority: 'urgent',
    assigneeId: staff.userId,
    siteId: lobby.id,
    responseId,
  };
  const ticket = await addTicket(manager, details);
  assert.deepEqual(ticket, { ...ticket, ...details, assigneeName: 'Sam Staff', siteName: 'Lobby' });
  assert.deepEqual(await changesTo(ticket), [['assign', null, staff.userId]]);
  await addTicket(manager, { responseId });
  assert.equal((await admin.read(`/responses/${responseId}`)).ticketId, ticket.id);
});

test('title, description and comment have their limits in code points', async () => {
  const ticket = await addTicket(manager, {
    title: '😀'.repeat(120),
    description: '😀'.repeat(4000),
  });
  assert.equal((await addComment(manager, ticket, '😀'.repeat(4000))).text, '😀'.repeat(4000));
  for (const fault of [
    { title: ' ' },
    { title: 'x'.repeat(121) },
    { description: 'x'.repeat(4001) },
    { priority: 'top' },
  ]) {
    const { fields } = expectRefusal(await manager.patch(pathOf(ticket), fault), 422);
    assert.deepEqual(Object.keys(fields), Object.keys(fault));
  }
  for (const text of ['', '\0', 'x'.repeat(4001)]) {
    expectRefusal(await manager.post(`${pathOf(ticket)}/comments`, { text }), 422);
  }
});

test('each changed field writes one event, and a field at its present value none', async () => {
  const ticket = await addTicket(manager, { title: 'Leak' });
  const changes = {
    title: 'Flood',
    description: 'Deep',
    siteId: lobby.id,
    priority: 'high',
    assigneeId: staff.userId,
    status: 'in_progress',
  };
  server.clock.advance(1000);
  const changed = await manager.change(pathOf(ticket), changes);
  assert.deepEqual(changed, {
    ...changed,
    ...changes,
    updatedAt: now(),
    createdAt: ticket.createdAt,
  });
  assert.ok(changed.version > ticket.version);

  server.clock.advance(1000);
  assert.deepEqual(await manager.change(pathOf(ticket), changes), changed);
  assert.deepEqual(await manager.change(pathOf(ticket), {}), changed);
  const events = (await timelineOf(admin, ticket)).slice(1);
  assert.deepEqual(events.map(({ kind, text, to }) => [kind, text, to]).sort(), [
    ['assign', null, staff.userId],
    ['edit', 'description', 'Deep'],
    ['edit', 'siteId', lobby.id],
    ['edit', 'title', 'Flood'],
    ['priority', null, 'high'],
    ['status', null, 'in_progress'],
  ]);
});

test('the assignee, site and description can be cleared', async () => {
  const ticket = await addTicket(manager, {
    assigneeId: staff.userId,
    siteId: lobby.id,
    description: 'Deep',
  });
  const cleared = await manager.change(pathOf(ticket), {
    assigneeId: null,
    siteId: null,
    description: '',
  });
  assert.deepEqual([cleared.assigneeName, cleared.siteName, cleared.description], [null, null, '']);
});

test('members’ names are looked up when read', async () => {
  const colleague = await admin.invite('manager', 'Old Name');
  const ticket = await addTicket(colleague, { assigneeId: colleague.userId });
  await colleague.change('/me', { name: 'New Name' });
  assert.equal((await admin.read(pathOf(ticket))).assigneeName, 'New Name');
  await admin.change(pathOf(ticket), { assigneeId: staff.userId });
  assert.deepEqual(
    (await timelineOf(admin, ticket)).map(({ authorName, fromName, toName }) => [
      authorName,
      fromName,
      toName,
    ]),
    [
      ['New Name', null, null],
      ['New Name', null, 'New Name'],
      ['Ada Admin', 'New Name', 'Sam Staff'],
    ],
  );
});

test('staff comment on their own ticket and move its status, and nothing more', async () => {
  const ticket = await addTicket(manager, { assigneeId: staff.userId });
  const forbidden = {
    title: 'Mine',
    description: 'x',
    priority: 'low',
    assigneeId: null,
    siteId: lobby.id,
  };
  for (const [field, value] of Object.entries(forbidden)) {
    expectRefusal(await staff.patch(pathOf(ticket), { status: 'resolved', [field]: value }), 403);
  }
  assert.deepEqual(await staff.read(pathOf(ticket)), ticket);
  await addComment(staff, ticket);
  for (const status of ['resolved', 'open', 'in_progress', 'resolved'])
    await staff.change(pathOf(ticket), { status });
  expectRefusal(await staff.patch(pathOf(ticket), { status: 'closed' }), 403);
  assert.equal((await timelineOf(staff, ticket)).at(-1).authorName, 'Sam Staff');
});

test('to staff, other people’s tickets do not exist', async () => {
  const newcomer = await admin.invite('staff');
  const own = await addTicket(manager, { assigneeId: newcomer.userId });
  for (const assigneeId of [null, staff.userId]) {
    const path = pathOf(await addTicket(manager, { assigneeId }));
    expectRefusal(await newcomer.get(path), 404);
    expectRefusal(await newcomer.get(`${path}/events`), 404);
    expectRefusal(await newcomer.patch(path, { status: 'resolved' }), 404);
    expectRefusal(await newcomer.patch(path, { assigneeId: newcomer.userId }), 404);
    expectRefusal(await newcomer.post(`${path}/comments`, { text: 'Hello' }), 404);
  }
  assert.deepEqual(idsOf(await newcomer.all('/tickets')), [own.id]);
  assert.deepEqual(await newcomer.all('/tickets', { assigneeId: staff.userId }), []);
  assert.deepEqual(await newcomer.all('/tickets', { segment: 'resolved' }), []);
});

test('two people changing different fields at once both get their way', async () => {
  const ticket = await addTicket(manager);
  await Promise.all([
    admin.change(pathOf(ticket), { priority: 'urgent' }),
    manager.change(pathOf(ticket), { status: 'in_progress' }),
  ]);
  const { priority, status } = await admin.read(pathOf(ticket));
  assert.deepEqual([priority, status], ['urgent', 'in_progress']);
});

test('of many writes to one field the last wins, and the timeline is an unbroken chain', async () => {
  const ticket = await addTicket(manager, { title: 'Start' });
  await together(12, (index) =>
    [admin, manager][index % 2].change(pathOf(ticket), { title: `Title ${index}` }),
  );
  const changes = await changesTo(ticket);
  assert.equal(changes.length, 12);
  changes.forEach(([, from], index) => assert.equal(from, changes[index - 1]?.[2] ?? 'Start'));
  assert.equal((await admin.read(pathOf(ticket))).title, changes.at(-1)[2]);
});

test('each organisation numbers from 1, with no gap for a refused ticket and no repeat', async () => {
  for (const owner of await together(2, () => server.signUp())) {
    const replies = await together(30, (index) =>
      owner.post('/tickets', { title: 'Leak', siteId: index % 3 === 0 ? 'unknown' : null }),
    );
    replies.forEach((reply, index) => expectStatus(reply, index % 3 === 0 ? 422 : 201));
    assert.deepEqual(
      (await owner.all('/tickets')).map(({ number }) => number),
      Array.from({ length: 20 }, (_, index) => index + 1),
    );
  }
});
