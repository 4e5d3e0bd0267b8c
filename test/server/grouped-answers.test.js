import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { ERASED_WORDING } from '../../domain/responses.js';
import { describeEvent } from '../../domain/ticket-events.js';
import {
  addSite,
  addSurvey,
  addTicket,
  answerAll,
  erase,
  idsOf,
  setScope,
  timelineOf,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';
import { createWashroom } from '../support/washroom.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });

const answersOf = (member, { id }) => member.all(`/tickets/${id}/responses`, { limit: 2 });

test('a ticket’s person reads its answers, newest first, with their reasons and no other answers', async () => {
  const { cleaner, complain, tickets } = await createWashroom(server);
  const ids = await complain(4, { answers: { Reasons: 'Dirty, No soap', Phone: '555 0100' } });
  const answeredAt = new Date(server.clock.now() - HOUR_MS).toISOString();
  const [late] = await complain(1, { comment: 'Flooded', answeredAt });
  const [ticket] = await tickets();
  assert.equal(ticket.title, 'Dirty, No soap · Lobby (CSAT 1/5)');
  const answers = await answersOf(cleaner, ticket);
  assert.deepEqual(idsOf(answers), [...ids.reverse(), late]);
  assert.deepEqual(answers.at(-1), { id: late, score: 1, comment: 'Flooded', answeredAt });
  assert.equal(answers[0].reasons, 'Dirty, No soap');
  assert.doesNotMatch(JSON.stringify([ticket, answers]), /555 0100/);
});

test('a ticket made by hand lists its own response, and employees’ answers are left out', async () => {
  const { admin, complain, tickets } = await createWashroom(server);
  await answerAll(server, await addSurvey(admin, { kind: 'enps' }), [0, 0], {
    comment: 'My manager',
  });
  const [employees] = await tickets();
  assert.deepEqual([employees.responseCount, await answersOf(admin, employees)], [2, []]);
  const [responseId] = await complain(2);
  assert.deepEqual(idsOf(await answersOf(admin, await addTicket(admin, { responseId }))), [
    responseId,
  ]);
  assert.deepEqual(await answersOf(admin, await addTicket(admin)), []);
});

test('after a move, answers from outside a scope are listed only for whoever has the ticket', async () => {
  const { admin, site, complain, tickets } = await createWashroom(server);
  const pool = await addSite(admin, 'Pool');
  const [ofPool, ofLobby] = [await admin.invite('manager'), await admin.invite('manager')];
  await setScope(admin, ofPool, { siteIds: [pool.id] });
  await setScope(admin, ofLobby, { siteIds: [site.id] });
  await complain(3);
  const [ticket] = await tickets();
  expectRefusal(await ofPool.get(`/tickets/${ticket.id}/responses`), 404);

  await admin.change(`/tickets/${ticket.id}`, { siteId: pool.id, title: 'Now the pool’s' });
  assert.deepEqual(await answersOf(ofPool, ticket), []);
  assert.doesNotMatch(JSON.stringify(await ofLobby.all('/alerts')), /Now the pool/);
  const fromPool = await complain(1, { siteId: pool.id });
  assert.deepEqual(idsOf(await answersOf(ofPool, ticket)), fromPool);
  await admin.change(`/tickets/${ticket.id}`, { assigneeId: ofPool.userId });
  assert.equal((await answersOf(ofPool, ticket)).length, 4);
});

test('erasing answers that joined lowers the count and what is left to report, and keeps the wording', async () => {
  const { admin, cleaner, complain, tickets } = await createWashroom(server);
  await complain(1, { comment: 'No soap' });
  await complain(3, { comment: 'Zebedee was here' });
  await complain(2);
  const [before] = await tickets();
  const socket = await cleaner.listen();
  await erase(admin, { q: 'Zebedee' });
  const [ticket] = await tickets();
  assert.deepEqual(ticket, { ...before, responseCount: 3, version: before.version + 1 });
  assert.deepEqual(await socket.waitFor('ticket:updated'), ticket);
  assert.deepEqual(await server.storage.tablesWith('Zebedee'), []);
  server.clock.advance(HOUR_MS);
  await server.sweepRules();
  assert.deepEqual((await timelineOf(cleaner, ticket)).slice(2).map(describeEvent), [
    '1 more answer came in',
    'Ada Admin erased 3 answers',
    '2 more answers came in',
  ]);
});

test('erasing the first answer takes its words from the ticket, which goes on grouping', async () => {
  const { admin, complain, tickets, alerts } = await createWashroom(server);
  const [first] = await complain(1, { comment: 'Ask Ermintrude' });
  await complain(2);
  expectStatus(await admin.delete(`/responses/${first}`), 204);
  await complain(1);
  const [ticket, ...others] = await tickets();
  assert.deepEqual(others, []);
  assert.deepEqual(ticket, { ...ticket, ...ERASED_WORDING, responseId: null, responseCount: 3 });
  assert.equal((await answersOf(admin, ticket)).length, 3);
  assert.doesNotMatch(JSON.stringify(await alerts()), /Ermintrude/);
  assert.deepEqual(await server.storage.tablesWith('Ermintrude'), []);
});
