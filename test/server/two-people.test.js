import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import {
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  createTeam,
  idsOf,
  timelineOf,
} from '../support/fixtures.js';
import { expectRefusal } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });

test('the second of two people to reword one field is told, and nothing of theirs is applied', async () => {
  const { admin, manager } = await createTeam(server);
  const { id, version: seenVersion } = await addTicket(admin);
  const path = `/tickets/${id}`;
  const first = await manager.change(path, { description: 'First', seenVersion });
  const refused = await admin.patch(path, { description: 'Second', priority: 'low', seenVersion });
  assert.equal(
    expectRefusal(refused, 409, /Mona Manager changed the description/).code,
    'wording_changed',
  );
  assert.deepEqual(await admin.read(path), first);

  await admin.change(path, { title: 'Another field', status: 'in_progress', seenVersion });
  const { version } = await manager.change(path, { description: 'Their own again', seenVersion });
  await admin.change(path, { description: 'Having read it', seenVersion: version });
  assert.equal((await manager.change(path, { description: 'Last' })).description, 'Last');
});

test('a status that was set before someone else reopened the ticket is refused', async () => {
  const { manager, staff } = await createTeam(server);
  const { id, version: seenVersion } = await addTicket(manager, { assigneeId: staff.userId });
  const path = `/tickets/${id}`;
  const resolving = { status: 'resolved', seenVersion, requestId: 'first' };
  await staff.change(path, resolving);
  const reopened = await manager.change(path, { status: 'open' });
  assert.deepEqual(await staff.change(path, resolving), reopened);
  const refused = await staff.patch(path, { ...resolving, requestId: 'second' });
  assert.equal(expectRefusal(refused, 409, /Mona Manager reopened/).code, 'ticket_reopened');
  await staff.change(path, { status: 'resolved', seenVersion: reopened.version });
});

test('staff never get words that were edited out of their ticket', async () => {
  const { admin, staff } = await createTeam(server);
  await addRule(admin, { autoTicket: true });
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 1 });
  await answer(server, await addSurvey(admin), 1, { comment: 'Ring 555-0199' });
  server.clock.advance(2 * HOUR_MS);
  await server.sweepRules();
  const [[ticket], socket] = [await admin.all('/tickets'), await staff.listen()];
  await admin.change(`/tickets/${ticket.id}`, { title: 'Call 555-0199' });
  await admin.change(`/tickets/${ticket.id}`, {
    title: 'Mend the tap',
    description: '',
    assigneeId: staff.userId,
  });
  await socket.waitFor('event:new', ({ kind }) => kind === 'assign');

  const [timeline, alerts] = [await timelineOf(staff, ticket), await staff.all('/alerts')];
  assert.doesNotMatch(JSON.stringify([timeline, alerts, socket.events]), /555-0199/);
  assert.deepEqual(
    timeline.slice(1, 4).map(({ to }) => to),
    [null, 'Mend the tap', ''],
  );
  assert.deepEqual(
    alerts.map(({ message }) => message),
    ['Ticket #1 is unresolved after 1 hour: Mend the tap', 'Mend the tap'],
  );
  assert.equal((await timelineOf(admin, ticket))[2].from, 'Call 555-0199');
});

test('every ticket made from a response can be listed', async () => {
  const admin = await server.signUp();
  const responseId = await answer(server, await addSurvey(admin), 1);
  const tickets = [await addTicket(admin, { responseId }), await addTicket(admin, { responseId })];
  await addTicket(admin);
  assert.deepEqual(idsOf(await admin.all('/tickets', { responseId })), idsOf(tickets));
  assert.equal((await admin.read(`/responses/${responseId}`)).ticketId, tickets[0].id);
});

test('records:changed reaches those who may list the records, and intake never sends it', async () => {
  const { admin, manager, staff } = await createTeam(server);
  const sockets = await Promise.all([admin, manager, staff].map((member) => member.listen()));
  const survey = await addSurvey(admin);
  await addRule(admin, { autoTicket: true });
  await answer(server, survey, 0);
  await manager.post('/alerts/read-all');
  await admin.post(`/surveys/${survey.id}/rotate-key`);
  await addSite(admin);
  for (const socket of sockets)
    await socket.waitFor('records:changed', ({ kinds }) => kinds.includes('sites'));
  assert.deepEqual(
    sockets.map((socket) => socket.heard('records:changed').flatMap(({ kinds }) => kinds)),
    [
      ['surveys', 'rules', 'surveys', 'sites'],
      ['surveys', 'alerts', 'surveys', 'sites'],
      ['sites'],
    ],
  );
});
