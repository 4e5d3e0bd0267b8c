import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addComment,
  addRule,
  addSurvey,
  addTicket,
  answer,
  createTeam,
  timelineOf,
  together,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const statusesOf = (replies) => replies.map(({ status }) => status).sort();
const countsFor = (admin) =>
  Promise.all(
    ['/responses', '/alerts', '/tickets'].map(async (path) => (await admin.all(path)).length),
  );

async function surveyWithRule() {
  const admin = await server.signUp();
  await addRule(admin, { autoTicket: true });
  const survey = await addSurvey(admin);
  return { admin, survey, record: { intakeKey: survey.intakeKey, score: 2, requestId: 'once' } };
}

test('Retried submission: one response, one alert and one ticket, also across a restart', async () => {
  const { admin, record } = await surveyWithRule();
  const first = expectStatus(await server.intake(record), 201);
  assert.deepEqual(expectStatus(await server.intake(record), 200), first);
  await server.restart();
  assert.deepEqual(expectStatus(await server.intake({ ...record, score: '2' }), 200), first);
  assert.deepEqual(await countsFor(admin), [1, 1, 1]);
  assert.equal((await admin.read('/kpis')).nps.count, 1);
});

test('copies of a submission that arrive together are stored once', async () => {
  const { admin, record } = await surveyWithRule();
  const replies = await together(6, () => server.intake(record));
  assert.deepEqual(statusesOf(replies), [200, 200, 200, 200, 200, 201]);
  assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1);
  assert.deepEqual(await countsFor(admin), [1, 1, 1]);
});

test('the same id with other content is 409, but the order of fields is not content', async () => {
  const { admin, record } = await surveyWithRule();
  const sent = { ...record, answers: { a: '1', b: '2' } };
  expectStatus(await server.intake(sent), 201);
  for (const change of [{ score: 3 }, { comment: 'Cold' }, { answers: { a: '1' } }]) {
    expectRefusal(await server.intake({ ...sent, ...change }), 409);
  }
  expectStatus(await server.intake({ answers: { b: '2', a: '1' }, ...record }), 200);
  assert.deepEqual(await countsFor(admin), [1, 1, 1]);
});

test('intake ids belong to the survey, whichever key it has now', async () => {
  const { admin, survey, record } = await surveyWithRule();
  const first = expectStatus(await server.intake(record), 201);
  await answer(server, await addSurvey(admin), 2, { requestId: record.requestId });
  const { intakeKey } = (await admin.post(`/surveys/${survey.id}/rotate-key`)).body;
  assert.deepEqual(expectStatus(await server.intake({ ...record, intakeKey }), 200), first);
});

test('equal content without an id, or with a blank one, is never a duplicate', async () => {
  const { admin, survey } = await surveyWithRule();
  for (const requestId of [undefined, undefined, '', ''])
    await answer(server, survey, 2, { requestId });
  assert.deepEqual(await countsFor(admin), [4, 4, 4]);
});

test('a refused request does not use up its id, which has at most 100 characters', async () => {
  const { record } = await surveyWithRule();
  expectRefusal(await server.intake({ ...record, score: 11 }), 422);
  expectStatus(await server.intake(record), 201);
  expectStatus(await server.intake({ ...record, requestId: 'x'.repeat(100) }), 201);
  expectRefusal(await server.intake({ ...record, requestId: 'x'.repeat(101) }), 422, /requestId/);
});

test('a member’s create whose reply was lost is answered again and made once', async () => {
  const admin = await server.signUp();
  const ticket = await addTicket(admin);
  const creations = [
    ['/tickets', { title: 'Leak' }, { title: 'Flood' }],
    [`/tickets/${ticket.id}/comments`, { text: 'Done' }, { text: 'Not done' }],
    ['/sites', { name: 'Lobby' }, { name: 'Pool' }],
    ['/surveys', { name: 'Stay', kind: 'nps' }, { kind: 'csat' }],
    ['/alert-rules', { type: 'kpi_below', threshold: 0 }, { threshold: 1 }],
  ];
  for (const [path, body, change] of creations) {
    const requestId = `create ${path}`;
    const replies = await together(3, () => admin.post(path, { ...body, requestId }));
    assert.deepEqual(statusesOf(replies), [200, 200, 201], path);
    for (const reply of replies) assert.deepEqual(reply.body, replies[0].body);
    expectRefusal(await admin.post(path, { ...body, ...change, requestId }), 409);
  }
  assert.equal((await admin.all('/tickets')).length, 2);
  assert.equal((await timelineOf(admin, ticket)).length, 2);
});

test('an id belongs to one member, and to one ticket', async () => {
  const { admin, manager } = await createTeam(server);
  const [ticket, other] = await together(2, () => addTicket(admin));
  for (const member of [admin, manager])
    await addComment(member, ticket, 'Done', { requestId: 'shared' });
  expectRefusal(
    await admin.post(`/tickets/${other.id}/comments`, { text: 'Done', requestId: 'shared' }),
    409,
  );
});

for (const [outcome, status] of [
  ['changed the ticket', 'open'],
  ['changed nothing', 'resolved'],
]) {
  test(`a replayed status change that ${outcome} does not undo a later one`, async () => {
    const { admin, staff } = await createTeam(server);
    const path = `/tickets/${(await addTicket(admin, { assigneeId: staff.userId })).id}`;
    await admin.change(path, { status });
    const queued = { status: 'resolved', requestId: 'queued' };
    await staff.change(path, queued);
    const reopened = await admin.change(path, { status: 'open' });
    assert.deepEqual(await staff.change(path, queued), reopened);
  });
}

test('a replay shows staff nothing of a ticket that they have since lost', async () => {
  const { admin, staff } = await createTeam(server);
  const path = `/tickets/${(await addTicket(admin, { assigneeId: staff.userId })).id}`;
  const queued = { status: 'in_progress', requestId: 'queued' };
  await staff.change(path, queued);
  await admin.change(path, { assigneeId: null, title: 'Private now' });
  assert.doesNotMatch(JSON.stringify((await staff.patch(path, queued)).body), /Private now/);
});

test('a repeat emits nothing', async () => {
  const { admin, survey, record } = await surveyWithRule();
  const socket = await admin.listen();
  const { id } = await addTicket(admin);
  async function sendAll() {
    await server.intake(record);
    await admin.post('/tickets', { title: 'Leak', requestId: 'create' });
    await admin.post(`/tickets/${id}/comments`, { text: 'Done', requestId: 'comment' });
    await admin.patch(`/tickets/${id}`, { priority: 'low', requestId: 'change' });
    const marker = await answer(server, survey, 10);
    await socket.waitFor('response:new', (response) => response.id === marker);
    return socket.events.splice(0).map(({ name }) => name);
  }
  assert.ok((await sendAll()).length > 8);
  assert.deepEqual(await sendAll(), ['response:new']);
});
