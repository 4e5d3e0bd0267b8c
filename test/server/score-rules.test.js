import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  answerAll,
  createTeam,
  timelineOf,
  together,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const alertedBy = async (admin) =>
  (await admin.all('/alerts')).map(({ responseId }) => responseId).reverse();

test('a rule covers any survey and site over 24 hours, enabled and without tickets, unless told', async () => {
  const admin = await server.signUp();
  const rule = await addRule(admin);
  assert.deepEqual(rule, {
    ...rule,
    type: 'single_score_below',
    threshold: 4,
    surveyId: 'any',
    siteId: 'any',
    windowHours: 24,
    autoTicket: false,
    enabled: true,
  });
  assert.deepEqual(await admin.all('/alert-rules'), [rule]);
  const changed = await admin.change(`/alert-rules/${rule.id}`, {
    windowHours: 168,
    autoTicket: true,
  });
  assert.deepEqual(await admin.change(`/alert-rules/${rule.id}`, { threshold: 6.5 }), {
    ...changed,
    threshold: 6.5,
  });
});

test('a rule that makes no sense is refused, new or changed', async () => {
  const admin = await server.signUp();
  const rule = await addRule(admin);
  for (const fault of [
    { windowHours: 0 },
    { windowHours: 169 },
    { windowHours: 1.5 },
    { type: 'other' },
    { threshold: 50 },
  ]) {
    expectRefusal(
      await admin.post('/alert-rules', { type: rule.type, threshold: 4, ...fault }),
      422,
    );
    expectRefusal(await admin.patch(`/alert-rules/${rule.id}`, fault), 422);
  }
  assert.deepEqual(await admin.all('/alert-rules'), [rule]);
});

test('it fires once for each later score strictly below it, through sweeps and restarts', async () => {
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  await answer(server, survey, 0);
  await addRule(admin);
  const [three, , zero] = await answerAll(server, survey, [3, 4, 0]);
  await server.sweepRules();
  await server.restart();
  await server.sweepRules();
  assert.deepEqual(await alertedBy(admin), [three, zero]);
  assert.deepEqual(await admin.all('/tickets'), []);
});

test('it keeps to its survey and site', async () => {
  const admin = await server.signUp();
  const [[survey, other], [site, elsewhere]] = [
    await together(2, () => addSurvey(admin)),
    await together(2, (index) => addSite(admin, `Floor ${index}`)),
  ];
  await addRule(admin, { surveyId: survey.id, siteId: site.id });
  await answer(server, other, 0, { siteId: site.id });
  await answer(server, survey, 0, { siteId: elsewhere.id });
  await answer(server, survey, 0);
  const covered = await answer(server, survey, 0, { siteId: site.id });
  assert.deepEqual(await alertedBy(admin), [covered]);
});

test('on any survey, a threshold above 5 skips CSAT', async () => {
  const admin = await server.signUp();
  await addRule(admin, { threshold: 6 });
  await answer(server, await addSurvey(admin, { kind: 'csat' }), 1);
  const employee = await answer(server, await addSurvey(admin, { kind: 'enps' }), 5);
  assert.deepEqual(await alertedBy(admin), [employee]);
});

test('a change applies from the next answer, and deleting a rule keeps its alerts', async () => {
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  const path = `/alert-rules/${(await addRule(admin)).id}`;
  const first = await answer(server, survey, 0);
  await admin.change(path, { enabled: false });
  await answer(server, survey, 0);
  await admin.change(path, { enabled: true, threshold: 9 });
  const second = await answer(server, survey, 8);
  expectStatus(await admin.delete(path), 204);
  await answer(server, survey, 0);
  assert.deepEqual(await alertedBy(admin), [first, second]);
  expectRefusal(await admin.delete(path), 404);
});

test('an automatic ticket is high, open and unassigned, links everything and quotes the customer', async () => {
  const admin = await server.signUp();
  const site = await addSite(admin);
  const rule = await addRule(admin, { autoTicket: true });
  const responseId = await answer(server, await addSurvey(admin), 2, {
    siteId: site.id,
    comment: 'No soap',
  });
  const [[alert], [ticket]] = [await admin.all('/alerts'), await admin.all('/tickets')];
  assert.deepEqual(alert, {
    ...alert,
    ruleId: rule.id,
    responseId,
    ticketId: ticket.id,
    firedAt: '2026-03-10T12:00:00.000Z',
    read: false,
  });
  assert.equal(alert.message, 'No soap · Lobby (NPS 2/10 on Guest stay)');
  assert.deepEqual(ticket, {
    ...ticket,
    number: 1,
    priority: 'high',
    status: 'open',
    assigneeId: null,
    createdBy: null,
    alertId: alert.id,
    responseId,
    siteId: site.id,
  });
  assert.match(ticket.description, /No soap/);
  assert.deepEqual(
    (await timelineOf(admin, ticket)).map(({ kind, authorId, authorName }) => [
      kind,
      authorId,
      authorName,
    ]),
    [['created', null, null]],
  );
});

test('a response gets at most one automatic ticket, which all its alerts link', async () => {
  const admin = await server.signUp();
  for (const autoTicket of [false, true, true, false]) await addRule(admin, { autoTicket });
  const survey = await addSurvey(admin);
  await together(10, () => answer(server, survey, 2));
  const [alerts, tickets] = [await admin.all('/alerts'), await admin.all('/tickets')];
  assert.deepEqual([alerts.length, tickets.length], [40, 10]);
  for (const { responseId, ticketId } of alerts) {
    assert.equal(ticketId, tickets.find((ticket) => ticket.responseId === responseId).id);
  }
});

test('an alert links the first ticket that somebody makes from its response', async () => {
  const admin = await server.signUp();
  await together(2, () => addRule(admin));
  const responseId = await answer(server, await addSurvey(admin), 2);
  const linked = async () => (await admin.all('/alerts')).map(({ ticketId }) => ticketId);
  assert.deepEqual(await linked(), [null, null]);
  const first = await addTicket(admin, { responseId });
  await addTicket(admin, { responseId });
  assert.deepEqual(await linked(), [first.id, first.id]);
});

test('an employee’s words reach no alert, ticket or timeline, over HTTP or the socket', async () => {
  const { admin, staff } = await createTeam(server);
  const [watcher, theirs] = [await admin.listen(), await staff.listen()];
  await addRule(admin, { autoTicket: true });
  await addRule(admin, { type: 'kpi_below', threshold: 0, autoTicket: true });
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 1 });
  const words = { comment: 'My manager is confidential', answers: { why: 'confidential too' } };
  const [responseId] = await answerAll(
    server,
    await addSurvey(admin, { kind: 'enps' }),
    [0, 0, 0, 0, 0],
    words,
  );
  await addTicket(admin, { responseId });
  const tickets = await admin.all('/tickets');
  for (const { id } of tickets) await admin.change(`/tickets/${id}`, { assigneeId: staff.userId });
  server.clock.advance(2 * 3_600_000);
  await server.sweepRules();
  const last = await addTicket(admin, { assigneeId: staff.userId });
  for (const socket of [watcher, theirs])
    await socket.waitFor('ticket:updated', ({ id }) => id === last.id);

  const alerts = await admin.all('/alerts');
  assert.equal(new Set(alerts.map(({ type }) => type)).size, 3);
  const timelines = await Promise.all(tickets.map((ticket) => timelineOf(staff, ticket)));
  const announced = watcher.events.filter(({ name }) => name !== 'response:new');
  assert.doesNotMatch(
    JSON.stringify([alerts, tickets, timelines, announced, theirs.events]),
    /confidential/,
  );
  assert.equal((await admin.read(`/responses/${responseId}`)).comment, words.comment);
  expectRefusal(await staff.get(`/responses/${responseId}`), 403);
});
