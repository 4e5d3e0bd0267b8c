import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { ERASED_WORDING } from '../../domain/responses.js';
import { storeMany, times } from '../support/bulk.js';
import {
  addComment,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  answerAll,
  createTeam,
  erase,
  finished,
  idsOf,
  timelineOf,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });

test('Test answer: an erased response leaves the feed and the KPIs, and devices are told', async () => {
  const { admin, manager, staff } = await createTeam(server);
  const survey = await addSurvey(admin);
  const kept = await answerAll(server, survey, [10, 10, 9, 5, 3]);
  const id = await answer(server, survey, 10, { requestId: 'test' });
  const sockets = [await manager.listen(), await staff.listen()];
  expectStatus(await admin.delete(`/responses/${id}`), 204);
  expectStatus(
    await server.intake({ intakeKey: survey.intakeKey, score: 10, requestId: 'test' }),
    200,
  );

  const { value, count } = (await manager.read('/kpis')).nps;
  assert.deepEqual([value, count], [20, 5]);
  assert.deepEqual(idsOf(await manager.all('/responses')), kept.reverse());
  expectRefusal(await admin.get(`/responses/${id}`), 404);
  expectRefusal(await admin.delete(`/responses/${id}`), 404);
  assert.equal((await staff.read('/me')).organisation.erasures, 1);
  for (const socket of sockets)
    await socket.waitFor('records:changed', ({ kinds }) => kinds.includes('alerts'));
  assert.deepEqual(
    sockets.map((socket) => socket.heard('records:changed').flatMap(({ kinds }) => kinds)),
    [['responses', 'alerts'], ['alerts']],
  );
});

test('its words go from every table, while its tickets stay with their timelines', async () => {
  const { admin, staff } = await createTeam(server);
  await addRule(admin, { autoTicket: true });
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 1 });
  const words = { comment: 'Ring Zebedee', answers: { Xylophone: 'Quokka', 7: 'Yes' } };
  const responseId = await answer(server, await addSurvey(admin), 1, words);
  const [automatic] = await admin.all('/tickets');
  const second = await addTicket(admin, {
    title: 'Zebedee again',
    description: 'Quokka',
    responseId,
  });
  const rewording = { title: 'Call Zebedee', description: 'Soon', assigneeId: staff.userId };
  await admin.change(`/tickets/${automatic.id}`, rewording);
  await addComment(staff, automatic, 'Called back');
  server.clock.advance(2 * HOUR_MS);
  await server.sweepRules();
  for (const { id } of await staff.all('/alerts')) await staff.post(`/alerts/${id}/read`);
  assert.deepEqual(await server.storage.tablesWith('zebedee'), [
    'alerts',
    'responses',
    'ticket_wordings',
    'tickets',
  ]);

  expectStatus(await admin.delete(`/responses/${responseId}`), 204);
  for (const word of ['Zebedee', 'Xylophone', 'Quokka'])
    assert.deepEqual(await server.storage.tablesWith(word), []);
  for (const { id } of [automatic, second]) {
    const { title, description, responseId, alertId } = await admin.read(`/tickets/${id}`);
    assert.deepEqual(
      { title, description, responseId, alertId },
      { ...ERASED_WORDING, responseId: null, alertId: null },
    );
  }
  const timeline = await timelineOf(staff, automatic);
  assert.deepEqual(
    timeline.map(({ kind }) => kind),
    ['created', 'edit', 'edit', 'assign', 'comment', 'erase'],
  );
  assert.deepEqual([timeline[4].text, timeline[5].authorId], ['Called back', admin.userId]);
  assert.deepEqual(
    (await staff.all('/alerts')).map(({ message }) => message),
    [`Ticket #1 is unresolved after 1 hour: ${ERASED_WORDING.title}`],
  );
  assert.deepEqual(await admin.all('/tickets', { q: 'zebedee' }), []);
});

test('a ticket from a bare score keeps its wording', async () => {
  const admin = await server.signUp();
  const responseId = await answer(server, await addSurvey(admin), 1);
  const ticket = await addTicket(admin, { title: 'Check the lobby', responseId });
  await admin.delete(`/responses/${responseId}`);
  assert.equal((await admin.read(`/tickets/${ticket.id}`)).title, 'Check the lobby');
  assert.equal((await timelineOf(admin, ticket)).at(-1).kind, 'erase');
  await admin.change(`/tickets/${ticket.id}`, { title: 'Mop it', seenVersion: ticket.version });
});

test('a filter erases what it matched when asked, across a restart, and is then forgotten', async () => {
  const [admin, stranger] = [await server.signUp(), await server.signUp()];
  const [survey, site] = [await addSurvey(admin), await addSite(admin)];
  await addRule(admin, { autoTicket: true });
  const stuck = { intakeKey: survey.intakeKey, score: 0, siteId: site.id, comment: 'Jammed' };
  await storeMany(
    server,
    admin,
    times(1500, (index) => (index % 5 ? stuck : { ...stuck, score: 9, comment: null })),
  );
  const filter = { siteId: site.id, q: 'jammed', from: '2026-03-01' };
  assert.equal((await erase(stranger, filter)).total, 0);
  assert.deepEqual(
    expectStatus(await admin.post('/responses/erase', { filter, dryRun: true }), 200),
    { total: 1200, throughSeq: 1500 },
  );
  assert.equal((await admin.read('/kpis')).nps.count, 1500);

  const request = { filter, requestId: 'once' };
  const job = expectStatus(await admin.post('/responses/erase', request), 202);
  const since = await answer(server, survey, 9, {
    ...stuck,
    score: 9,
    answeredAt: '2026-03-02T00:00Z',
  });
  await server.restart();
  assert.equal(expectStatus(await admin.post('/responses/erase', request), 200).id, job.id);
  assert.deepEqual(await finished(admin, job), {
    id: job.id,
    kind: 'erase',
    state: 'done',
    done: 1200,
    total: 1200,
    message: null,
  });
  assert.deepEqual(idsOf(await admin.all('/responses', filter)), [since]);
  assert.equal((await admin.read('/kpis')).nps.count, 301);
  assert.deepEqual(await admin.all('/alerts'), []);
  await admin.delete(`/responses/${since}`);
  assert.deepEqual(await server.storage.tablesWith('jammed'), []);
});

test('a filter that could erase more than was meant is refused', async () => {
  const admin = await server.signUp();
  await answer(server, await addSurvey(admin), 9);
  for (const filter of [undefined, null, [], {}, { inAnswers: true }, { q: '\u200b' }]) {
    expectRefusal(await admin.post('/responses/erase', { filter }), 422);
  }
  for (const field of [
    { siteid: 's' },
    { siteId: '' },
    { siteId: null },
    { q: ' ' },
    { to: '' },
    { maxScore: '' },
    { hasComment: 'false' },
    { limit: 1 },
  ]) {
    const reply = await admin.post('/responses/erase', { filter: { minScore: 0, ...field } });
    expectRefusal(reply, 422, new RegExp(Object.keys(field)[0]));
  }
  for (const more of [{ dryrun: true }, { dryRun: 'true' }]) {
    expectRefusal(
      await admin.post('/responses/erase', { filter: { minScore: 0 }, ...more }),
      422,
      /dryrun/i,
    );
  }
  assert.equal((await admin.all('/responses')).length, 1);
});

test('what arrives between the count and the confirmation can be spared', async () => {
  const admin = await server.signUp();
  const [survey, filter] = [await addSurvey(admin), { maxScore: 6 }];
  await answer(server, survey, 0);
  const { throughSeq } = (await admin.post('/responses/erase', { filter, dryRun: true })).body;
  const since = await answer(server, survey, 0);
  await finished(admin, (await admin.post('/responses/erase', { filter, throughSeq })).body);
  assert.deepEqual(idsOf(await admin.all('/responses')), [since]);
});

test('an edit form that was open during the erasure cannot write the words back', async () => {
  const { admin, manager } = await createTeam(server);
  const responseId = await answer(server, await addSurvey(admin), 1, { comment: 'Ring me' });
  const { id, version } = await addTicket(manager, { description: 'Ring me', responseId });
  await admin.delete(`/responses/${responseId}`);
  const late = await admin.patch(`/tickets/${id}`, {
    description: 'Ring me!',
    seenVersion: version,
  });
  assert.equal(expectRefusal(late, 409, /erased/).code, 'wording_changed');
});
