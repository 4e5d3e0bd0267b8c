import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createNorthernTeam } from '../support/casework.js';
import {
  addComment,
  addRule,
  addSurvey,
  addTicket,
  answer,
  idsOf,
  setScope,
  timelineOf,
  together,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const take = (member, { id }) => member.post(`/tickets/${id}/take`);

async function teamWithOffer() {
  const team = await createNorthernTeam(server);
  return { ...team, ticket: await addTicket(team.admin, { siteId: team.lobby.id }) };
}

test('staff with a scope list their own tickets, and the unresolved, unassigned ones at their sites', async () => {
  const { admin, staff, colleague, lobby, pier, ticket } = await teamWithOffer();
  const own = await addTicket(admin, { siteId: pier.id, assigneeId: staff.userId });
  const resolved = await addTicket(admin, { siteId: lobby.id });
  await admin.change(`/tickets/${resolved.id}`, { status: 'resolved' });
  await addTicket(admin, { siteId: lobby.id, assigneeId: colleague.userId });
  await addTicket(admin, { siteId: pier.id });
  await addTicket(admin);

  const listed = async (query) => idsOf(await staff.all('/tickets', query));
  assert.deepEqual(await listed(), [ticket.id, own.id]);
  assert.deepEqual(await listed({ assigneeId: 'none' }), [ticket.id]);
  assert.deepEqual(await listed({ segment: 'mine' }), [own.id]);
  assert.deepEqual(await listed({ segment: 'resolved' }), []);
});

test('an offered ticket can be read, but not changed or commented on until it is taken', async () => {
  const { staff, ticket } = await teamWithOffer();
  const path = `/tickets/${ticket.id}`;
  expectRefusal(await staff.patch(path, { status: 'resolved' }), 403, /Take this ticket first/);
  expectRefusal(await staff.post(`${path}/comments`, { text: 'Mine' }), 403, /Take this/);
  assert.equal((await timelineOf(staff, ticket)).length, 1);

  const taken = expectStatus(await take(staff, ticket), 200);
  assert.deepEqual(taken, await staff.read(path));
  assert.deepEqual([taken.assigneeId, taken.status], [staff.userId, 'open']);
  const { kind, authorId, from, to } = (await timelineOf(staff, ticket)).at(-1);
  assert.deepEqual([kind, authorId, from, to], ['assign', staff.userId, null, staff.userId]);
  await addComment(staff, ticket);
  await staff.change(path, { status: 'resolved' });
});

test('of several who take one ticket at once, one wins and the others get 409', async () => {
  const { admin, manager, staff, colleague, lobby } = await createNorthernTeam(server);
  const takers = [staff, colleague, manager];
  for (const ticket of await together(8, () => addTicket(admin, { siteId: lobby.id }))) {
    takers.push(takers.shift());
    const replies = await Promise.all(takers.map((member) => take(member, ticket)));
    const [won, ...lost] = replies.toSorted((a, b) => a.status - b.status);
    assert.equal(expectStatus(won, 200).assigneeId, takers[replies.indexOf(won)].userId);
    for (const reply of lost) assert.equal(expectRefusal(reply, 409).code, 'ticket_taken');
    assert.equal((await timelineOf(admin, ticket)).length, 2);
  }
});

test('taking a ticket twice, as after a lost reply, changes nothing more', async () => {
  const { staff, ticket } = await teamWithOffer();
  const [first, second] = await together(2, () => take(staff, ticket));
  assert.deepEqual(expectStatus(second, 200), expectStatus(first, 200));
  assert.equal((await timelineOf(staff, ticket)).length, 2);
});

test('outside their sites taking is 404, whether or not someone has the ticket', async () => {
  const { admin, manager, staff, pier } = await createNorthernTeam(server);
  for (const details of [{}, { siteId: pier.id }, { siteId: pier.id, assigneeId: admin.userId }]) {
    const ticket = await addTicket(admin, details);
    for (const member of [staff, manager]) expectRefusal(await take(member, ticket), 404);
  }
});

test('staff cannot take a resolved ticket, nor any without a scope or with an empty one', async () => {
  const { admin, staff, colleague, ticket } = await teamWithOffer();
  for (const scope of [null, { regionIds: [], siteIds: [] }]) {
    await setScope(admin, colleague, scope);
    expectRefusal(await take(colleague, ticket), 404);
  }
  await admin.change(`/tickets/${ticket.id}`, { status: 'resolved' });
  expectRefusal(await take(staff, ticket), 404);
});

test('a taken ticket leaves a colleague with its alerts, and comes back when it is freed', async () => {
  const { admin, staff, colleague, lobby } = await createNorthernTeam(server);
  await addRule(admin, { autoTicket: true });
  await answer(server, await addSurvey(admin), 0, { siteId: lobby.id });
  const [alert] = await colleague.all('/alerts');
  const path = `/tickets/${alert.ticketId}`;
  const socket = await colleague.listen();

  const { id, version } = expectStatus(await take(staff, { id: alert.ticketId }), 200);
  assert.deepEqual(await socket.waitFor('ticket:gone'), { id, version });
  await socket.waitFor('records:changed', ({ kinds }) => kinds.includes('alerts'));
  assert.deepEqual(await colleague.read('/alerts'), {
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
  for (const part of ['', '/events']) expectRefusal(await colleague.get(path + part), 404);

  const freed = await admin.change(path, { assigneeId: null });
  await socket.waitFor('event:new');
  assert.deepEqual(socket.heard('ticket:updated'), [freed]);
  assert.deepEqual(idsOf(await colleague.all('/alerts')), [alert.id]);
});

test('a manager with a scope creates and moves tickets only within their sites', async () => {
  const { manager, lobby, spa, pier } = await createNorthernTeam(server);
  const { id } = await addTicket(manager, { siteId: lobby.id });
  for (const siteId of [null, pier.id]) {
    const created = await manager.post('/tickets', { title: 'Leak', siteId });
    const moved = await manager.patch(`/tickets/${id}`, { siteId });
    for (const reply of [created, moved]) assert.ok(expectRefusal(reply, 422).fields.siteId);
  }
  assert.equal((await manager.change(`/tickets/${id}`, { siteId: spa.id })).siteName, 'Spa');
});
