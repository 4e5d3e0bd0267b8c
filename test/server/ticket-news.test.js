import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addComment, addTicket, createTeam } from '../support/fixtures.js';
import { expectRefusal } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const NOW = '2026-03-02T10:00:00Z';

const said = ({ ticket, event }) => `${ticket.title}: ${event.text ?? event.kind}`;

async function startTeam(t) {
  const server = await startTestServer(t, { now: NOW });
  const team = await createTeam(server);
  const change = (member, { id }, changes) => member.change(`/tickets/${id}`, changes);
  return { server, change, ...team };
}

const newsOf = async (member, query) => (await member.read('/tickets/news', query)).items.map(said);

test('the socket and the list give the same news, to the assignee alone', async (t) => {
  const { admin, manager, staff, change } = await startTeam(t);
  const [heard, overheard] = [await staff.listen(), await admin.listen()];
  const ticket = await addTicket(manager, { title: 'Leak', assigneeId: staff.userId });
  await addComment(staff, ticket, 'My own words');
  await change(manager, ticket, { priority: 'urgent' });
  await change(staff, ticket, { status: 'resolved' });
  await change(staff, ticket, { status: 'open' });
  await change(manager, ticket, { status: 'resolved' });
  await change(manager, ticket, { status: 'open' });
  await change(staff, ticket, { status: 'resolved' });
  await addComment(manager, ticket, 'Thank you');

  const expected = ['Leak: assign', 'Leak: status', 'Leak: Thank you'];
  await heard.waitFor('ticket:news', ({ event }) => event.text === 'Thank you');
  assert.deepEqual(heard.heard('ticket:news').map(said), expected);
  const { items } = await staff.read('/tickets/news');
  assert.deepEqual(items.reverse(), heard.heard('ticket:news'));

  await overheard.waitFor('event:new', ({ text }) => text === 'Thank you');
  assert.deepEqual(overheard.heard('ticket:news'), []);
  assert.deepEqual(await newsOf(admin), []);
});

test('what happened while a ticket was somebody else’s is not news', async (t) => {
  const { admin, manager, staff, change } = await startTeam(t);
  const [given, taken] = [
    await addTicket(admin, { title: 'Given', assigneeId: staff.userId }),
    await addTicket(admin, { title: 'Taken', assigneeId: staff.userId }),
  ];
  for (const ticket of [given, taken]) await addComment(admin, ticket, 'Before');
  await change(admin, given, { assigneeId: manager.userId });
  await change(manager, taken, { assigneeId: manager.userId });
  await addComment(admin, taken, 'After');

  assert.deepEqual(await newsOf(manager), ['Taken: After', 'Given: assign']);
  assert.deepEqual(await newsOf(staff), []);
});

test('each reply says where the next should start, with a minute’s overlap', async (t) => {
  const { server, manager, staff } = await startTeam(t);
  const ticket = await addTicket(manager, { title: 'Leak', assigneeId: staff.userId });
  server.clock.advance(61_000);
  await addComment(manager, ticket, 'Just now');
  const { items, nextSince } = await staff.read('/tickets/news');
  assert.deepEqual(items.map(said), ['Leak: Just now']);

  server.clock.advance(3_600_000);
  await addComment(manager, ticket, 'Later');
  server.clock.advance(3_600_000);
  assert.deepEqual(await newsOf(staff, { since: nextSince }), ['Leak: Later', 'Leak: Just now']);
  expectRefusal(await staff.get('/tickets/news?since=yesterday'), 422);
});
