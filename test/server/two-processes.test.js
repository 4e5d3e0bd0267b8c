import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { newPerson } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import {
  addComment,
  addRule,
  addSurvey,
  addTicket,
  answer,
  createTeam,
  idsOf,
  together,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startServerProcess } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { createStorage, POSTGRES_ONLY } from '../support/storage.js';

const statusesOf = (replies) => replies.map(({ status }) => status).sort();

test(
  'two processes that start and migrate one PostgreSQL at the same moment',
  POSTGRES_ONLY,
  async (t) => {
    const storage = await createStorage(t);
    const servers = await together(2, () => startServerProcess(t, { storage }));
    const [first, second] = servers;
    const either = (index) => servers[index % 2];

    await t.test(
      'pass events to each other’s sockets, whole, once and in each sender’s order',
      async () => {
        const admin = await first.signUp();
        const survey = await addSurvey(admin);
        await addRule(admin, { autoTicket: true });
        const sockets = await Promise.all(servers.map((server) => server.as(admin).listen()));
        // Larger than one PostgreSQL notification can hold, even compressed.
        await answer(first, survey, 0, {
          comment: '😀'.repeat(2000),
          answers: { story: randomBytes(11_000).toString('base64') },
        });
        // The score tells which process took the answer.
        await together(40, (index) => answer(either(index), survey, 9 + (index % 2)));
        const feed = (await admin.all('/responses')).reverse();
        const comment = await addComment(second.as(admin), (await admin.all('/tickets'))[0]);
        for (const socket of sockets) {
          assert.deepEqual(
            await socket.waitFor('event:new', ({ kind }) => kind === 'comment'),
            comment,
          );
          await eventually(() => socket.heard('response:new').length >= feed.length);
          for (const score of [0, 9, 10]) {
            const scoring = (responses) => responses.filter((response) => response.score === score);
            assert.deepEqual(scoring(socket.heard('response:new')), scoring(feed));
          }
          assert.deepEqual(socket.heard('alert:new'), await admin.all('/alerts'));
        }
      },
    );

    await t.test('number tickets with no gap or repeat, and fire each rule once', async () => {
      const admin = await first.signUp();
      const survey = await addSurvey(admin);
      await addRule(admin, { autoTicket: true });
      await addRule(admin, { type: 'kpi_below', threshold: 0, autoTicket: true });
      await together(30, (index) =>
        Promise.all([answer(either(index), survey, 0), addTicket(either(index).as(admin))]),
      );
      assert.deepEqual(
        (await admin.all('/tickets')).map(({ number }) => number).sort((a, b) => a - b),
        Array.from({ length: 61 }, (_, index) => index + 1),
      );
      assert.equal((await admin.all('/alerts')).length, 31);
      assert.equal((await second.as(admin).read('/kpis')).nps.count, 30);
    });

    await t.test('store a request sent to both once', async () => {
      const { intakeKey } = await addSurvey(await first.signUp());
      const replies = await together(4, (index) =>
        either(index).intake({ intakeKey, score: 9, requestId: 'once' }),
      );
      assert.deepEqual(statusesOf(replies), [200, 200, 200, 201]);
    });

    await t.test('apply a changed rule, key or zone on the very next request', async () => {
      const admin = await first.signUp();
      const there = second.as(admin);
      const survey = await addSurvey(admin);
      await answer(second, survey, 0);
      await addRule(admin);
      await answer(second, survey, 0);
      assert.equal((await there.all('/alerts')).length, 1);
      await admin.post(`/surveys/${survey.id}/rotate-key`);
      expectRefusal(await second.intake({ intakeKey: survey.intakeKey, score: 0 }), 422);
      await admin.change('/organisation', { timeZone: 'Pacific/Kiritimati' });
      assert.equal((await there.read('/me')).organisation.timeZone, 'Pacific/Kiritimati');
    });

    await t.test('apply a demotion and a removal to the other’s requests and sockets', async () => {
      const { admin, manager } = await createTeam(first);
      const there = second.as(manager);
      const socket = await there.listen();
      expectStatus(await there.get('/kpis'), 200);
      await admin.change(`/members/${manager.userId}`, { role: 'staff' });
      expectRefusal(await there.get('/kpis'), 403);
      await answer(first, await addSurvey(admin), 9);
      await admin.delete(`/members/${manager.userId}`);
      expectRefusal(await there.get('/me'), 401);
      assert.equal(await socket.closed(), 'io server disconnect');
      assert.deepEqual(socket.heard('response:new'), []);
    });

    await t.test('let one person use an invite, and one of two admins leave', async () => {
      const admin = await first.signUp();
      const { code } = await admin.create('/invites', { role: 'admin' });
      const joins = await together(2, (index) =>
        either(index).post('/auth/invite', { code, ...newPerson('Jo') }),
      );
      assert.deepEqual(statusesOf(joins), [201, 422]);
      const joined = second.as(joins.find(({ status }) => status === 201).body);
      assert.deepEqual(
        statusesOf(await Promise.all([admin.delete('/me'), joined.delete('/me')])),
        [204, 409],
      );
    });

    await t.test('carry on when one is killed', async () => {
      const admin = second.as(await first.signUp());
      await first.kill();
      const socket = await admin.listen();
      const ticket = await addTicket(admin);
      assert.deepEqual(await socket.waitFor('ticket:updated'), ticket);
    });
  },
);

test('two servers sweeping at once fire each timed rule once', POSTGRES_ONLY, async (t) => {
  const first = await startTestServer(t, { now: '2026-03-10T12:00:00Z' });
  const second = await first.sibling();
  const admin = await first.signUp();
  const survey = await addSurvey(admin);
  await together(5, () => answer(first, survey, 0));
  const tickets = await together(5, () => addTicket(admin));
  await addRule(admin, { type: 'kpi_below', threshold: 0 });
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 4 });
  first.clock.advance(5 * HOUR_MS);
  await together(4, (index) => [first, second][index % 2].sweepRules());
  assert.deepEqual(
    (await admin.all('/alerts')).map(({ ticketId }) => ticketId).sort(),
    [null, ...idsOf(tickets)].sort(),
  );
});

test('when the server that sweeps goes, another takes over', POSTGRES_ONLY, async (t) => {
  const first = await startTestServer(t, { now: '2026-03-10T12:00:00Z' });
  const admin = await first.signUp();
  await addTicket(admin);
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 4 });
  const second = await first.sibling();
  first.clock.advance(5 * HOUR_MS);
  await first.stop();
  await eventually(async () => assert.equal((await second.as(admin).all('/alerts')).length, 1));
});
