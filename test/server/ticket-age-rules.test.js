import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { eventually } from '../support/eventually.js';
import {
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  answerAll,
  idsOf,
  repeat,
  together,
} from '../support/fixtures.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const addAgeRule = (admin, details) =>
  addRule(admin, { type: 'unresolved_ticket_over', threshold: 4, ...details });

const overdue = async (admin) =>
  (await admin.all('/alerts'))
    .filter(({ type }) => type === 'unresolved_ticket_over')
    .map(({ ticketId }) => ticketId)
    .sort();

async function overdueAfter(admin, milliseconds) {
  server.clock.advance(milliseconds);
  await server.sweepRules();
  return overdue(admin);
}

test('it fires once an open or in-progress ticket is strictly older than the threshold', async () => {
  const admin = await server.signUp();
  const tickets = await together(3, () => addTicket(admin));
  await admin.change(`/tickets/${tickets[1].id}`, { status: 'in_progress' });
  await admin.change(`/tickets/${tickets[2].id}`, { status: 'resolved' });
  await addAgeRule(admin);
  await addAgeRule(admin, { enabled: false });
  assert.deepEqual(await overdueAfter(admin, 4 * HOUR_MS), []);
  assert.deepEqual(await overdueAfter(admin, 1), idsOf(tickets.slice(0, 2)).sort());
  assert.match((await admin.all('/alerts'))[0].message, /#\d/);
});

test('Endless escalation: 24 hours and a restart give one alert and no new ticket', async () => {
  const admin = await server.signUp();
  await addAgeRule(admin, { autoTicket: true });
  const ticket = await addTicket(admin);
  for (let hour = 0; hour < 24; hour += 2) {
    if (hour === 12) await server.restart();
    await overdueAfter(admin, 2 * HOUR_MS);
  }
  assert.deepEqual(await overdue(admin), [ticket.id]);
  assert.deepEqual(idsOf(await admin.all('/tickets')), [ticket.id]);
});

test('Reopened late: its age starts again, so the alert comes 4 hours after reopening', async () => {
  const admin = await server.signUp();
  await addAgeRule(admin);
  const { id } = await addTicket(admin);
  await overdueAfter(admin, HOUR_MS);
  await admin.change(`/tickets/${id}`, { status: 'resolved' });
  await overdueAfter(admin, 48 * HOUR_MS);
  await admin.change(`/tickets/${id}`, { status: 'open' });
  assert.deepEqual(await overdueAfter(admin, 0), []);
  assert.deepEqual(await overdueAfter(admin, 4 * HOUR_MS), []);
  assert.deepEqual(await overdueAfter(admin, 1), [id]);
});

test('each rule fires once for a ticket, and once more each time that it is reopened', async () => {
  const admin = await server.signUp();
  for (const threshold of [0.5, 8]) await addAgeRule(admin, { threshold });
  const { id } = await addTicket(admin);
  assert.deepEqual(await overdueAfter(admin, HOUR_MS), [id]);
  await admin.change(`/tickets/${id}`, { status: 'in_progress', priority: 'urgent' });
  assert.deepEqual(await overdueAfter(admin, HOUR_MS), [id]);
  for (const status of ['resolved', 'open']) await admin.change(`/tickets/${id}`, { status });
  assert.deepEqual(await overdueAfter(admin, HOUR_MS), [id, id]);
  assert.deepEqual(await overdueAfter(admin, 10 * HOUR_MS), [id, id, id]);
  assert.deepEqual(await overdueAfter(admin, 10 * HOUR_MS), [id, id, id]);
});

test('a ticket is overdue from its alert until it is resolved, and its person hears both', async () => {
  const admin = await server.signUp();
  const staff = await admin.invite('staff');
  await together(2, () => addAgeRule(admin));
  const { id, version } = await addTicket(admin, { assigneeId: staff.userId });
  const socket = await staff.listen();
  await overdueAfter(admin, 5 * HOUR_MS);
  const marked = await socket.waitFor('ticket:updated');
  assert.deepEqual([marked.overdue, marked.version], [true, version + 1]);
  assert.deepEqual(await admin.all('/tickets', { overdue: true }), [marked]);
  assert.deepEqual(await socket.waitFor('alert:new'), (await staff.all('/alerts')).at(-1));
  for (const status of ['resolved', 'open']) {
    assert.equal((await admin.change(`/tickets/${id}`, { status })).overdue, false);
  }
});

test('a survey rule covers tickets that came from that survey', async () => {
  const admin = await server.signUp();
  const [survey, other] = await together(2, () => addSurvey(admin));
  await addAgeRule(admin, { surveyId: survey.id });
  await addRule(admin, { threshold: 1, autoTicket: true });
  await addRule(admin, { type: 'kpi_below', threshold: 0, autoTicket: true });
  const [, responseId] = await answerAll(server, survey, [0, ...repeat(5, 4)]);
  await addTicket(admin, { responseId });
  const covered = idsOf(await admin.all('/tickets')).sort();
  assert.equal(covered.length, 3);
  await answer(server, other, 0);
  await addTicket(admin);
  assert.deepEqual(await overdueAfter(admin, 5 * HOUR_MS), covered);
});

test('a site rule covers the tickets now at that site', async () => {
  const admin = await server.signUp();
  const { id: siteId } = await addSite(admin);
  await addAgeRule(admin, { siteId });
  const [here, moved] = [await addTicket(admin, { siteId }), await addTicket(admin)];
  assert.deepEqual(await overdueAfter(admin, 5 * HOUR_MS), [here.id]);
  await admin.change(`/tickets/${moved.id}`, { siteId });
  assert.deepEqual(await overdueAfter(admin, 1), [here.id, moved.id].sort());
});

test('it also runs when a response arrives', async () => {
  const admin = await server.signUp();
  const [survey, ticket] = [await addSurvey(admin), await addTicket(admin)];
  await addAgeRule(admin);
  server.clock.advance(5 * HOUR_MS);
  await answer(server, survey, 10);
  await eventually(async () => assert.deepEqual(await overdue(admin), [ticket.id]));
});

test('a long backlog is alerted in full and once, by sweeps that overlap', async () => {
  const admin = await server.signUp();
  const tickets = await together(260, () => addTicket(admin));
  await addAgeRule(admin);
  server.clock.advance(5 * HOUR_MS);
  await together(2, () => server.sweepRules());
  assert.deepEqual(await overdue(admin), idsOf(tickets).sort());
});
