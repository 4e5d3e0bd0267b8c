import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { digest } from '../../server/digest.js';
import { newPerson } from '../support/client.js';
import { testEnvironment } from '../support/environment.js';
import { eventually } from '../support/eventually.js';
import { answer } from '../support/fixtures.js';
import { expectStatus } from '../support/http.js';
import { launch } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { readEverything } from './upgrade/reads.js';
import { releasedStorage, stored } from './upgrade/released.js';

async function upgrade(t, storage, now = stored.now) {
  const server = await startTestServer(t, {
    storage: storage ?? (await releasedStorage(t)),
    now,
  });
  return { server, admin: server.as(stored.admin), staff: server.as(stored.staff) };
}

/** `value` less the fields that `earlier` did not have. */
function asIn(earlier, value) {
  if (Array.isArray(value)) return value.map((item, index) => asIn(earlier[index], item));
  if (earlier?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.keys(earlier).map((key) => [key, asIn(earlier[key], value[key])]),
  );
}

test('a database of 0.1.0 reads as it did, and upgrading fires and queues nothing', async (t) => {
  const { server, admin, staff } = await upgrade(t);
  await server.sweepRules();
  const replies = await readEverything(admin);
  const names = replies['/sites'].map(({ name }) => name.trim().toLowerCase());
  assert.deepEqual(names, ['floor 2', 'floor 2', 'floor 10', 'gate: east']);
  for (const one of [replies, stored.replies])
    one['/sites'].sort((a, b) => a.id.localeCompare(b.id));
  assert.deepEqual(asIn(stored.replies, replies), stored.replies);
  assert.ok(replies['/responses'].every(({ answeredAt, receivedAt }) => answeredAt === receivedAt));
  assert.equal((await staff.read('/alerts')).unreadCount, 0);
  for (const { state } of await server.storage.query(
    `select state from alert_rules where type = 'kpi_below'`,
  )) {
    assert.deepEqual(Object.keys(JSON.parse(state)), ['firing']);
  }
});

test('its passwords, keys, requests and twin names keep working, and its text is found anew', async (t) => {
  const { server, admin } = await upgrade(t);
  await server.signIn(stored.staff);
  assert.deepEqual(expectStatus(await server.intake(stored.retried), 200), stored.receipt);
  await answer(server, stored.retried, 9);
  for (const { id, name } of stored.replies['/sites']) await admin.change(`/sites/${id}`, { name });
  assert.equal((await admin.all('/responses', { q: "men's suite", inAnswers: true })).length, 6);
  assert.equal((await admin.all('/tickets', { q: "women's" })).length, 1);
});

test('its surveys each get a form, which is off until it is turned on', async (t) => {
  const { server, admin } = await upgrade(t);
  for (const { id, formCode, anonymous } of await admin.all('/surveys')) {
    assert.equal(anonymous, false);
    expectStatus(await server.get(`/f/${formCode}`), 404);
    await admin.change(`/surveys/${id}`, { form: { enabled: true } });
    expectStatus(await server.get(`/f/${formCode}`), 200);
  }
});

/** Upgrades, a month on, with each overdue ticket reopened this long after its alert. */
async function upgradeWithReopening(t, afterMs) {
  const storage = await releasedStorage(t);
  const type = 'unresolved_ticket_over';
  await storage.query(`
    insert into ticket_events ("orgId", id, seq, "ticketId", kind, source, at, "from", "to")
    select "orgId", id, -seq, "ticketId", 'status', 'app', "firedAt" + ${afterMs}, 'resolved', 'open'
    from alerts where type = '${type}'`);
  const { server, admin } = await upgrade(t, storage, stored.now + 30 * DAY_MS);
  const [{ id }] = await storage.query(`select tickets.id from tickets
    join alerts on "ticketId" = tickets.id and type = '${type}' where done = 0 order by seq`);
  return async function sweepAfter(days) {
    server.clock.advance(days * DAY_MS);
    await server.sweepRules();
    const alerts = (await admin.all('/alerts', { type })).filter(({ ticketId }) => ticketId === id);
    return { overdue: (await admin.read(`/tickets/${id}`)).overdue, alerts: alerts.length };
  };
}

test('a ticket reopened after its alert is not overdue, and alerts once more in time', async (t) => {
  const sweepAfter = await upgradeWithReopening(t, 1);
  assert.deepEqual(await sweepAfter(0), { overdue: false, alerts: 1 });
  assert.deepEqual(await sweepAfter(10), { overdue: true, alerts: 2 });
  assert.deepEqual(await sweepAfter(10), { overdue: true, alerts: 2 });
});

test('a ticket reopened before its alert stays overdue, and raises no second one', async (t) => {
  const sweepAfter = await upgradeWithReopening(t, -1);
  assert.deepEqual(await sweepAfter(10), { overdue: true, alerts: 1 });
});

test('once its rule groups, an answer joins a ticket that it opened', async (t) => {
  const { server, admin } = await upgrade(t);
  const tickets = await admin.all('/tickets');
  const { responseId } = tickets.find((ticket) => ticket.alertId && ticket.responseId);
  const { surveyId, siteId, score } = await admin.read(`/responses/${responseId}`);
  await admin.change(`/alert-rules/${stored.replies['/alert-rules'][0].id}`, {
    groupTickets: true,
  });
  const id = await answer(server, await admin.read(`/surveys/${surveyId}`), score, { siteId });
  assert.equal((await admin.all('/tickets', { responseId: id }))[0].responseCount, 2);
});

test('its unused invites work once and can be withdrawn, and its used ones stay used', async (t) => {
  const storage = await releasedStorage(t);
  const codes = ['AAAA2222', 'BBBB3333'];
  for (const code of codes) {
    await storage.query(
      `insert into invites ("codeHash", "orgId", role, "issuedBy", "expiresAt")
       values (?, ?, 'staff', ?, ?)`,
      [digest(code), stored.admin.organisation.id, stored.admin.userId, stored.now + 1],
    );
  }
  await storage.query('update invites set "expiresAt" = ?', [stored.now + 1]);
  const { server, admin } = await upgrade(t, storage);
  const join = (code) =>
    server.post('/auth/invite', { ...newPerson('Jo'), email: `${code}@example.org`, code });
  expectStatus(await join(codes[0]), 201);
  const [left, ...others] = await admin.all('/invites');
  assert.deepEqual([left.usesLeft, left.scope, others], [1, null, []]);
  expectStatus(await admin.delete(`/invites/${left.id}`), 204);
  for (const code of codes) expectStatus(await join(code), 422);
});

test('what it stored of a response can be erased', async (t) => {
  const { server, admin } = await upgrade(t);
  expectStatus(await admin.delete(`/responses/${stored.receipt.id}`), 204);
  assert.deepEqual(await server.storage.tablesWith('Zebedee'), []);
  await server.stop();
  assert.deepEqual(await server.storage.filesWith('ebedee'), []);
});

test('an upgrade shows progress, and comes out right however often it is killed', async (t) => {
  const copies = 100;
  const storage = await releasedStorage(t);
  await storage.query(`
    with recursive copies (n) as (select 1 union all select n + 1 from copies where n < ${copies - 1})
    insert into responses select "orgId", seq + n * 302, id || n, "surveyId", "siteId", score,
      "hasComment", "receivedAt", null, "searchText", comment, answers from responses, copies`);
  await storage.query(`update organisations set "lastResponseSeq" = "lastResponseSeq" * ${copies}`);

  const hasDone = (share) => async () =>
    (await storage.query(`select id from jobs where done > total * ${share}`)).length > 0;
  const isUpgrading = ({ stderr }) => /Upgrading tables.*\d%/.test(stderr);
  for (const isFarEnough of [isUpgrading, hasDone(0.1), hasDone(0.55)]) {
    const { child, printed, ended } = launch([], testEnvironment(storage));
    await eventually(() => isFarEnough(printed), { timeout: 120_000 }).finally(() =>
      child.kill('SIGKILL'),
    );
    assert.doesNotMatch((await ended).stdout, /Listening/);
  }

  const { admin } = await upgrade(t, storage);
  const [now, before] = [await admin.read('/kpis?period=90'), stored.replies['/kpis?period=90']];
  assert.deepEqual(asIn(before.nps, now.nps), { ...before.nps, count: before.nps.count * copies });
  assert.equal((await admin.all('/responses', { q: "men's" })).length, 6 * copies);
});
