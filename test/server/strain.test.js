import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createQueues } from '../../server/db/queues.js';
import { overBudget } from '../../server/realtime/backlogs.js';
import { eventually } from '../support/eventually.js';
import { addSurvey, answer, repeat } from '../support/fixtures.js';
import { expectStatus } from '../support/http.js';
import { ROUTES } from '../support/route-catalogue.js';
import { call, createWorld, requestFor } from '../support/route-requests.js';
import { startTestServer } from '../support/server.js';
import { POSTGRES_ONLY } from '../support/storage.js';

const MB = 2 ** 20;

test('every route carries on after another process adds a column to every table', async (t) => {
  const server = await startTestServer(t);
  const world = await createWorld(server, 'Ours');
  async function useEveryRoute(requestId) {
    await answer(server, world, 0, { requestId });
    for (const [name, { status = 200, endsSession }] of Object.entries(ROUTES)) {
      const caller = endsSession ? await world.admin.invite('staff') : world.admin;
      expectStatus(await call(caller, await requestFor(name, world)), status, name);
    }
  }

  await useEveryRoute('before');
  for (const table of await server.storage.tables()) {
    if (/^sqlite_|_terms|^scrub_due$/.test(table)) continue; // These hold no records.
    await server.storage.query(`alter table "${table}" add column added integer`);
  }
  await useEveryRoute('after');
});

test('a column that changes its type is never a 500', POSTGRES_ONLY, async (t) => {
  const server = await startTestServer(t);
  const survey = await addSurvey(await server.signUp());
  await answer(server, survey, 9);
  await server.storage.query('alter table surveys alter column name type varchar(500)');
  const statuses = [];
  await eventually(async () => {
    statuses.push((await server.intake({ intakeKey: survey.intakeKey, score: 9 })).status);
    return statuses.at(-1) === 201;
  });
  assert.ok(!statuses.includes(500));
});

test('waiting writes fail together in an outage, and go on after any other failure', async () => {
  const { add } = createQueues((error) => error.message === 'outage');
  const failWith = (message) => () => Promise.reject(new Error(message));
  const tasks = [failWith('refused'), () => 'ran', failWith('outage'), () => 'ran', () => 'ran'];
  const outcomes = [...tasks.map((task) => add('ours', task)), add('theirs', () => 'ran')];
  assert.deepEqual(
    await Promise.all(outcomes.map((outcome) => outcome.catch(({ message }) => message))),
    ['refused', 'ran', 'outage', 'outage', 'outage', 'ran'],
  );
  assert.equal(await eventually(() => add('ours', () => 'ran')), 'ran');
});

test('sockets’ backlogs share one budget, in which an organisation’s events count once', () => {
  const backlog = (orgId, megabytes, packets = 1) => ({ orgId, bytes: megabytes * MB, packets });
  assert.deepEqual(overBudget(repeat(backlog('a', 7), 200)), []);
  assert.deepEqual(overBudget([backlog('a', 9), backlog('a', 1)]), [backlog('a', 9)]);
  assert.deepEqual(overBudget([backlog('a', 7), backlog('b', 6), backlog('c', 5)]), [
    backlog('a', 7),
  ]);
  assert.equal(overBudget(repeat(backlog('a', 4, 10_000), 200)).length, 188);
});
