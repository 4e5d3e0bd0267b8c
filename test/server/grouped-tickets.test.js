import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { storeMany } from '../support/bulk.js';
import { eventually } from '../support/eventually.js';
import {
  addRegion,
  addRule,
  addSite,
  addSurvey,
  answerAll,
  repeat,
  timelineOf,
} from '../support/fixtures.js';
import { startTestServer } from '../support/server.js';
import { createWashroom } from '../support/washroom.js';

const REST_MS = 15 * 60_000;
const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });

const repeatsOf = async (member, ticket) =>
  (await timelineOf(member, ticket))
    .filter(({ kind }) => kind === 'repeat')
    .map(({ text }) => Number(text));

const countsOf = (tickets) => tickets.map(({ responseCount }) => responseCount);

function sweepAfter(milliseconds) {
  server.clock.advance(milliseconds);
  return server.sweepRules();
}

test('Same problem again: 30 answers make one ticket, and one more after resolving makes another', async () => {
  const { admin, cleaner, complain, tickets } = await createWashroom(server);
  await complain(30);
  const [first] = await tickets();
  assert.deepEqual(countsOf(await tickets()), [30]);
  assert.ok((await admin.all('/responses')).every(({ ticketId }) => ticketId === first.id));

  await cleaner.change(`/tickets/${first.id}`, { status: 'resolved' });
  await complain(1);
  assert.deepEqual(countsOf(await tickets()), [1]);

  await admin.change(`/tickets/${first.id}`, { status: 'open' });
  await complain(1);
  assert.deepEqual(countsOf(await tickets()), [30, 2]);
  await admin.change(`/tickets/${(await tickets())[1].id}`, { status: 'resolved' });
  await complain(1);
  assert.deepEqual(countsOf(await tickets()), [31]);
});

test('the site’s person gets the ticket at the rule’s priority, and hears what the routes give', async () => {
  const { admin, cleaner, region, complain } = await createWashroom(server, { priority: 'urgent' });
  const [socket, feed] = [await cleaner.listen(), await admin.listen()];
  const [, joined] = await complain(3, { comment: 'Blocked toilet' });
  const [ticket] = await cleaner.all('/tickets');
  assert.deepEqual(ticket, {
    ...ticket,
    title: 'Blocked toilet · Lobby (CSAT 1/5)',
    priority: 'urgent',
    assigneeName: 'Cleo Cleaner',
    regionId: region.id,
    version: 3,
  });
  assert.deepEqual(await socket.waitFor('ticket:updated', ({ version }) => version === 3), ticket);
  assert.deepEqual(socket.heard('event:new'), await timelineOf(cleaner, ticket));
  assert.deepEqual(socket.heard('alert:new'), (await cleaner.all('/alerts')).reverse());
  assert.deepEqual(
    socket.heard('alert:new').map(({ message }) => message),
    [ticket.title, `1 more answer for ticket #1: ${ticket.title}`],
  );
  assert.equal((await feed.waitFor('response:new', ({ id }) => id === joined)).ticketId, ticket.id);
});

test('without `assign`, or once the person has left, the ticket is nobody’s', async () => {
  const [plain, left] = [
    await createWashroom(server, { assign: false }),
    await createWashroom(server),
  ];
  await left.admin.delete(`/members/${left.cleaner.userId}`);
  for (const { complain, tickets } of [plain, left]) {
    await complain(1);
    assert.equal((await tickets())[0].assigneeId, null);
  }
});

test('within one write, each survey and site gets one ticket, and so do answers with no site', async () => {
  const { admin, cleaner, site, survey, tickets } = await createWashroom(server);
  const [pool, other] = [await addSite(admin, 'Pool'), await addSurvey(admin)];
  const problems = [
    [survey, site.id],
    [survey, pool.id],
    [other, site.id],
    [survey, null],
  ];
  const records = problems.map(([{ intakeKey }, siteId]) => ({ intakeKey, siteId, score: 1 }));
  await storeMany(server, admin, repeat(records, 3).flat());
  await storeMany(server, admin, records);
  assert.deepEqual(
    (await tickets()).map(({ responseCount, assigneeId }) => [responseCount, assigneeId]),
    [cleaner.userId, null, cleaner.userId, null].map((assigneeId) => [4, assigneeId]),
  );
});

test('a repeat comes at most once in 15 minutes, and the sweep reports those left over', async () => {
  const { admin, rule, complain, tickets, alerts } = await createWashroom(server);
  await complain(5);
  const [ticket] = await tickets();
  await sweepAfter(REST_MS - 1);
  await complain(1);
  assert.deepEqual(await repeatsOf(admin, ticket), [1]);
  server.clock.advance(1);
  await complain(3);
  assert.deepEqual(await repeatsOf(admin, ticket), [1, 5]);

  await admin.delete(`/alert-rules/${rule.id}`);
  const socket = await admin.listen();
  await sweepAfter(REST_MS);
  await sweepAfter(REST_MS);
  assert.deepEqual(await repeatsOf(admin, ticket), [1, 5, 2]);
  const [, ...repeats] = await alerts();
  assert.deepEqual(
    repeats.map((alert) => alert.repeat && parseInt(alert.message)),
    [1, 5, 2],
  );
  await eventually(() => assert.deepEqual(socket.heard('alert:new'), repeats.slice(-1)));
});

test('those left over on a resolved ticket are never reported, even if it is reopened', async () => {
  const { admin, complain, tickets } = await createWashroom(server);
  await complain(5);
  const [ticket] = await tickets();
  for (const status of ['resolved', 'open']) {
    await admin.change(`/tickets/${ticket.id}`, { status });
    await sweepAfter(REST_MS);
  }
  await complain(1);
  assert.deepEqual(await repeatsOf(admin, ticket), [1, 1]);
});

test('equal rules that meet on one answer share a grouped ticket, and one that does not group still alerts', async () => {
  const plain = { groupTickets: false, priority: 'urgent' };
  const { admin, cleaner, rule, complain, tickets, alerts } = await createWashroom(server, plain);
  await addRule(admin, { autoTicket: true, groupTickets: true, priority: 'urgent' });
  const ids = await complain(3);
  const [ticket, ...others] = await tickets();
  assert.deepEqual(others, []);
  assert.deepEqual(ticket, {
    ...ticket,
    priority: 'urgent',
    assigneeId: cleaner.userId,
    responseCount: 3,
  });
  const raised = await alerts();
  assert.ok(raised.every(({ ticketId }) => ticketId === ticket.id));
  assert.deepEqual(
    raised.filter(({ ruleId }) => ruleId === rule.id).map(({ responseId }) => responseId),
    ids,
  );
  assert.equal(raised.length, 5);
});

for (const [name, grave] of Object.entries({
  'more urgent': { priority: 'urgent', assign: true },
  'as urgent and assigns': { priority: 'low', assign: true },
  'only stricter': { priority: 'low', assign: false },
})) {
  test(`a mild rule's ticket does not swallow the answers of a rule that is ${name}`, async () => {
    const mild = { threshold: 4, priority: 'low', assign: false };
    const { admin, cleaner, site, survey, complain, tickets, alerts } = await createWashroom(
      server,
      mild,
    );
    const rule = await addRule(admin, {
      threshold: 2,
      autoTicket: true,
      groupTickets: true,
      ...grave,
    });
    await answerAll(server, survey, [3, 3], { siteId: site.id });
    await complain(30);
    const [first, second] = (await tickets()).sort((a, b) => a.number - b.number);
    assert.deepEqual(countsOf([first, second]), [2, 30]);
    assert.deepEqual(
      [second.priority, second.assigneeId],
      [grave.priority, grave.assign ? cleaner.userId : null],
    );
    // Both rules tell of the answer that opened it, and one repeat of the other 29.
    const raised = (await alerts()).filter(({ ticketId }) => ticketId === second.id);
    assert.deepEqual(
      raised.map(({ ruleId }) => ruleId === rule.id),
      [false, true, true],
    );
  });
}

test('an urgent rule that does not group opens its own tickets beside a mild group', async () => {
  const { admin, site, survey, tickets } = await createWashroom(server, { threshold: 4 });
  await addRule(admin, { threshold: 2, autoTicket: true, priority: 'urgent' });
  await answerAll(server, survey, [3, 3, 1, 1, 3], { siteId: site.id });
  assert.deepEqual(countsOf(await tickets()), [1, 1, 3]);
});

test('once grouping is switched on, answers join the newest of the rule’s earlier tickets', async () => {
  const { admin, rule, complain, tickets } = await createWashroom(server, { groupTickets: false });
  await complain(2);
  await admin.change(`/alert-rules/${rule.id}`, { groupTickets: true });
  await complain(2);
  assert.deepEqual(countsOf(await tickets()), [1, 3]);
});

test('a KPI that falls again joins the unresolved ticket, and keeps its alert', async () => {
  const kpi = { type: 'kpi_below', threshold: 60, windowHours: 1, perSite: true };
  const { cleaner, site, survey, complain, tickets, alerts } = await createWashroom(server, kpi);
  await complain(5);
  await answerAll(server, survey, repeat(5, 8), { siteId: site.id });
  server.clock.advance(2 * HOUR_MS);
  await complain(5);
  const [ticket, ...others] = await tickets();
  assert.deepEqual([ticket.assigneeId, ticket.responseCount, others], [cleaner.userId, 0, []]);
  const message = 'CSAT at Lobby fell to 0 on Washrooms, below 60 (5 responses in the last 1 hour)';
  assert.deepEqual(
    (await alerts()).map((alert) => [alert.ticketId, alert.message]),
    repeat([ticket.id, message], 2),
  );
});

test("a region's fall joins only a ticket that was opened for that region", async () => {
  const kpi = { type: 'kpi_below', threshold: 60 };
  const { admin, region, rule, survey, complain, tickets, alerts } = await createWashroom(
    server,
    kpi,
  );
  const south = await addRegion(admin, 'Far south');
  const pier = await addSite(admin, 'Pier', { regionId: south.id });
  await complain(5);
  await answerAll(server, survey, repeat(1, 5), { siteId: pier.id });
  for (const regionId of [region.id, south.id, 'any', region.id]) {
    await admin.change(`/alert-rules/${rule.id}`, { regionId });
    await server.sweepRules();
  }
  const [ofAll, ofFirst, ofSouth] = (await tickets()).map(({ id }) => id);
  assert.deepEqual(
    (await alerts()).map(({ ticketId }) => ticketId),
    [ofAll, ofFirst, ofSouth, ofAll, ofFirst],
  );
});
