import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { startJob } from '../../server/jobs/jobs.js';
import { openMany, times } from '../support/bulk.js';
import { eventually } from '../support/eventually.js';
import {
  addRule,
  addSurvey,
  addTicket,
  answer,
  createTeam,
  finished,
  timelineOf,
  together,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const rowsOf = (table, { organisation }) =>
  server.storage.query(`select * from ${table} where "orgId" = ?`, [organisation.id]);

test('the many tickets of a removed member are freed by a job, each with one event', async () => {
  const { admin, staff } = await createTeam(server);
  const tickets = await openMany(
    server,
    admin,
    times(700, () => ({ title: 'Leak', assigneeId: staff.userId })),
  );
  expectStatus(await admin.delete(`/members/${staff.userId}`), 204);
  expectRefusal(await staff.get('/me'), 401);
  await server.restart();
  const [job] = await rowsOf('jobs', admin);
  assert.equal((await finished(admin, job)).total, 600);
  assert.deepEqual(await admin.all('/tickets', { assigneeId: staff.userId }), []);
  assert.equal((await rowsOf('ticket_events', admin)).length, 3 * 700);
  const { kind, to, authorId, fromName } = (await timelineOf(admin, tickets.at(-1))).at(-1);
  assert.deepEqual([kind, to, authorId, fromName], ['assign', null, admin.userId, 'Former member']);
});

test('staff mark all read without a row for each alert, and it holds when they are promoted', async () => {
  const { admin, staff } = await createTeam(server);
  const survey = await addSurvey(admin);
  await addRule(admin);
  for (const assigneeId of [staff.userId, null]) {
    await addTicket(admin, { assigneeId, responseId: await answer(server, survey, 0) });
  }
  await staff.post('/alerts/read-all');
  assert.equal((await staff.read('/alerts')).unreadCount, 0);
  assert.deepEqual(await rowsOf('alert_reads', admin), []);
  await admin.change(`/members/${staff.userId}`, { role: 'manager' });
  const { items, unreadCount } = await staff.read('/alerts');
  assert.deepEqual([items.map(({ read }) => read), unreadCount], [[false, true], 1]);
});

test('rules past the limit are refused', async () => {
  const admin = await server.signUp();
  const [first] = await together(LIMITS.rules, () => addRule(admin));
  const refused = await admin.post('/alert-rules', { type: 'kpi_below', threshold: 0 });
  assert.equal(expectRefusal(refused, 409, /at most 100/).code, 'too_many_rules');
  await admin.delete(`/alert-rules/${first.id}`);
  await addRule(admin);
});

test('KPI rules share a limited number of window lengths', async () => {
  const admin = await server.signUp();
  const over = (windowHours) => ({ type: 'kpi_below', threshold: 0, windowHours });
  const [first] = await together(LIMITS.windowLengths, (index) => addRule(admin, over(index + 1)));
  expectRefusal(await admin.post('/alert-rules', over(24)), 409, /Use one of 1, 2, 3/);
  await addRule(admin, over(2));
  await admin.change(`/alert-rules/${first.id}`, { windowHours: 24 });
});

test('a job that fails says so to whoever started it, forgets its task and holds up no other', async () => {
  const { admin, manager, staff } = await createTeam(server);
  const socket = await manager.listen();
  const broken = { kind: 'erase', total: 1, task: { secret: 'Wombat' }, startedBy: manager.userId };
  const { id } = await server.database.write(admin.organisation.id, (tx) => startJob(tx, broken));
  await eventually(async () => (await manager.read(`/jobs/${id}`)).state === 'failed');
  assert.equal((await admin.read(`/jobs/${id}`)).message, 'Something went wrong on the server');
  await socket.waitFor('records:changed', ({ kinds }) => kinds.includes('responses'));
  expectRefusal(await staff.get(`/jobs/${id}`), 404);
  assert.deepEqual(await server.storage.tablesWith('Wombat'), []);
  assert.equal(
    (await admin.change('/organisation', { timeZone: 'Asia/Tokyo' })).timeZone,
    'Asia/Tokyo',
  );
});
