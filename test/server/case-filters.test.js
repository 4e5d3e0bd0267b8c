import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { matchesAlertFilter } from '../../domain/alert-filter.js';
import { RULE_TYPES } from '../../domain/alert-rules.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { maySeeTicket } from '../../domain/sight.js';
import { matchesTicketFilter, PRIORITIES, SEGMENTS } from '../../domain/tickets.js';
import { createNorthernTeam } from '../support/casework.js';
import { addRule, addSurvey, addTicket, answer, idsOf } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });

const numbersIn = async (member, query) =>
  (await member.all('/tickets', query)).map(({ number }) => number);

async function makeOverdue(admin) {
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 4 });
  server.clock.advance(5 * HOUR_MS);
  await server.sweepRules();
}

/** Tickets and alerts of every kind, at every site and none. */
async function busyTeam() {
  const team = await createNorthernTeam(server);
  const { admin, manager, staff, lobby, spa, pier } = team;
  const survey = await addSurvey(admin);
  await addRule(admin, { autoTicket: true });
  await addRule(admin, { type: 'kpi_below', threshold: 0, siteId: lobby.id });
  const siteIds = [lobby.id, spa.id, pier.id, null];
  const assigneeIds = [null, staff.userId, null, manager.userId, admin.userId];
  for (let index = 0; index < 40; index += 1) {
    if (index === 22) await makeOverdue(admin);
    const comment = index % 3 ? 'No soap' : 'Cold water';
    const responseId = await answer(server, survey, 0, { comment, siteId: siteIds[index % 4] });
    const [{ id }] = await admin.all('/tickets', { responseId });
    await admin.change(`/tickets/${id}`, {
      assigneeId: assigneeIds[index % 5],
      priority: PRIORITIES[index % 3],
      status: index % 7 > 4 ? 'resolved' : 'open',
    });
  }
  return { ...team, members: [admin, manager, staff], siteIds: siteIds.filter(Boolean) };
}

/** Filters of up to three of these fields, each with one of its values. */
const filtersOf = (values) =>
  fc
    .subarray(Object.keys(values), { maxLength: 3 })
    .chain((fields) =>
      fc.record(Object.fromEntries(fields.map((name) => [name, fc.constantFrom(...values[name])]))),
    );

const forAny = (members, filters, check) =>
  fc.assert(fc.asyncProperty(fc.constantFrom(...members), filters, check), seeded(150));

test('a ticket is listed as unassigned until it is given, and overdue until it is resolved', async () => {
  const admin = await server.signUp();
  const [given, resolved] = [await addTicket(admin), await addTicket(admin)];
  await makeOverdue(admin);
  await addTicket(admin);
  assert.deepEqual(await numbersIn(admin, { overdue: true }), [1, 2]);
  await admin.change(`/tickets/${given.id}`, { assigneeId: admin.userId });
  await admin.change(`/tickets/${resolved.id}`, { status: 'resolved' });
  assert.deepEqual(await numbersIn(admin, { assigneeId: 'none' }), [3]);
  assert.deepEqual(await numbersIn(admin, { overdue: true }), [1]);
  assert.deepEqual(await numbersIn(admin, { overdue: true, segment: 'resolved' }), []);
});

test('#13 gives only that ticket, whatever the segment, to whoever may see it', async () => {
  const { admin, manager } = await createNorthernTeam(server);
  const first = await addTicket(admin);
  for (let more = 0; more < 11; more += 1) await addTicket(admin, { title: 'Same as #1' });
  await admin.change(`/tickets/${first.id}`, { status: 'resolved' });
  for (const segment of SEGMENTS) {
    for (const q of ['#1', ' #1 ', '＃１', '#01']) {
      assert.deepEqual(await numbersIn(admin, { segment, q }), [1]);
    }
  }
  for (const q of ['#13', '#0', '#99999999999', `#${'9'.repeat(30)}`]) {
    assert.deepEqual(await numbersIn(admin, { q }), []);
  }
  assert.deepEqual(await numbersIn(manager, { q: '#1' }), []);
});

test('a region stands for the sites that are in it now, and another organisation’s for none', async () => {
  const { admin, north, lobby, pier } = await createNorthernTeam(server);
  const survey = await addSurvey(admin);
  await addRule(admin, { autoTicket: true });
  for (const siteId of [lobby.id, pier.id, null]) await answer(server, survey, 0, { siteId });

  async function expectSites(regionId, names) {
    for (const path of ['/tickets', '/alerts']) {
      const records = await admin.all(path, { regionId });
      assert.deepEqual(records.map(({ siteName }) => siteName).sort(), names);
    }
  }
  await expectSites(north.id, ['Lobby']);
  await admin.change(`/sites/${pier.id}`, { regionId: north.id });
  await expectSites(north.id, ['Lobby', 'Pier']);
  await admin.change(`/sites/${lobby.id}`, { regionId: null });
  await expectSites(north.id, ['Pier']);
  await expectSites((await createNorthernTeam(server)).north.id, []);
});

test('a filter’s value that means nothing is refused by name', async () => {
  const admin = await server.signUp();
  expectRefusal(await admin.get('/tickets', { overdue: 'yes' }), 422, /overdue/);
  expectRefusal(await admin.get('/alerts', { unread: '1' }), 422, /unread/);
  expectRefusal(await admin.get('/alerts', { type: 'score' }), 422, /type/);
});

test('any mix of filters lists, and counts for a bulk change, the tickets that the app would match', async () => {
  const { admin, staff, north, members, siteIds } = await busyTeam();
  const lists = ['open', 'resolved'].map((segment) => admin.all('/tickets', { segment }));
  const tickets = (await Promise.all(lists)).flat();
  const filters = filtersOf({
    segment: SEGMENTS,
    siteId: siteIds,
    regionId: [north.id],
    priority: PRIORITIES,
    assigneeId: ['none', staff.userId],
    overdue: [true, false],
    q: ['soap', '#2', '#6'],
    responseId: tickets.slice(0, 3).map(({ responseId }) => responseId),
  });
  await forAny(members, filters, async (member, filter) => {
    const viewer = (await member.read('/me')).member;
    const expected = tickets.filter(
      (ticket) => maySeeTicket(viewer, ticket) && matchesTicketFilter(ticket, filter, viewer),
    );
    assert.deepEqual(await member.all('/tickets', { ...filter, limit: 7 }), expected);
    if (member === staff) return;
    const body = { filter, change: { priority: 'low' }, dryRun: true };
    const { total } = expectStatus(await member.post('/tickets/bulk', body), 200);
    assert.equal(total, expected.length);
  });
});

test('any mix of filters lists the alerts that the app would match, and counts all that are unread', async () => {
  const { north, members, siteIds } = await busyTeam();
  for (const member of members) {
    const some = (await member.all('/alerts')).filter((_, index) => index % 3 === 0);
    for (const id of idsOf(some)) await member.post(`/alerts/${id}/read`);
  }
  const types = new Set((await members[0].all('/alerts')).map(({ type }) => type));
  assert.deepEqual(types, new Set(RULE_TYPES));
  const filters = filtersOf({
    unread: [true, false],
    type: RULE_TYPES,
    siteId: siteIds,
    regionId: [north.id],
  });
  await forAny(members, filters, async (member, filter) => {
    const alerts = await member.all('/alerts');
    assert.deepEqual(
      await member.all('/alerts', { ...filter, limit: 7 }),
      alerts.filter((alert) => matchesAlertFilter(alert, filter)),
    );
    const { unreadCount } = await member.read('/alerts', filter);
    assert.equal(unreadCount, alerts.filter(({ read }) => !read).length);
  });
});

test('after marking all read, the unread are those that came, or came into sight, since', async () => {
  const { admin, manager, staff, lobby, pier } = await createNorthernTeam(server);
  const survey = await addSurvey(admin);
  await addRule(admin, { autoTicket: true });
  await answer(server, survey, 0, { siteId: lobby.id });
  const unseen = await answer(server, survey, 0, { siteId: pier.id });
  for (const member of [admin, manager, staff]) await member.post('/alerts/read-all');
  await admin.change(`/sites/${pier.id}`, { regionId: lobby.regionId });
  const later = await answer(server, survey, 0, { siteId: lobby.id });

  const unreadOf = async (member) =>
    (await member.all('/alerts', { unread: true })).map(({ responseId }) => responseId);
  assert.deepEqual(await unreadOf(admin), [later]);
  for (const member of [manager, staff]) assert.deepEqual(await unreadOf(member), [later, unseen]);
});
