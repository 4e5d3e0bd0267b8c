import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../domain/calendar.js';
import { range } from '../../domain/range.js';
import { eventually } from '../support/eventually.js';
import {
  addRule,
  addSite,
  addTicket,
  answer,
  answerAll,
  repeat,
  together,
} from '../support/fixtures.js';
import { addForm, answerForm, pathOf, postForm } from '../support/form.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startServerProcess } from '../support/process.js';
import { ROUTES } from '../support/route-catalogue.js';
import { call, createWorld, requestFor } from '../support/route-requests.js';
import { startTestServer } from '../support/server.js';
import { POSTGRES_ONLY } from '../support/storage.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const valuesOf = (records, field) => records.map((record) => record[field]);
const isoNow = () => new Date(server.clock.now()).toISOString();

async function startSurvey(on = server) {
  const admin = await on.signUp();
  const survey = await addForm(admin, { kind: 'enps', anonymous: true });
  return { admin, survey, feed: () => admin.all('/responses') };
}

/** One answer from each of `count` new sites, so that none makes a group. */
async function answerApart({ admin, survey }, count, score) {
  for (const n of range(1, count)) {
    await answer(server, survey, score, { siteId: (await addSite(admin, `${score}-${n}`)).id });
  }
}

test('no route, socket event or export changes until the fifth answer', async () => {
  const world = await createWorld(server, 'Ours');
  const { admin, ids } = world;
  const survey = await admin.change(`/surveys/${ids.survey}`, {
    anonymous: true,
    form: { enabled: true },
  });
  await addRule(admin, { type: 'kpi_below', threshold: 50 });
  const socket = await admin.listen();
  const reads = Object.keys(ROUTES).filter((name) => name.startsWith('GET '));
  assert.ok(reads.includes('GET /responses/export'));
  const requests = await Promise.all(reads.map((name) => requestFor(name, world)));
  const unfiltered = requests.map(({ fields, ...request }) => ({
    ...request,
    fields: { kind: fields?.kind },
  }));
  async function everything() {
    const replies = await Promise.all([...requests, ...unfiltered].map((one) => call(admin, one)));
    return replies.map(({ status, body }) => ({ status, body }));
  }

  const [{ seq }] = (await admin.all('/responses')).sort((a, b) => b.seq - a.seq);
  const { count } = (await admin.read('/kpis')).nps;
  const before = await everything();
  const details = { siteId: ids.site, comment: 'My manager shouts at us' };
  for (const score of [0, 1, 2, 3]) {
    if (score % 2) await answer(server, survey, score, details);
    else await answerForm(server, survey, { score, ...details });
    await server.sweepRules();
    assert.deepEqual(await everything(), before);
  }
  // Events come in order, so any about those answers would have come before this one.
  await addTicket(admin);
  await socket.waitFor('ticket:updated');
  assert.equal(socket.events[0].name, 'ticket:updated');

  await answer(server, survey, 4, details);
  await eventually(() => socket.heard('response:new').length === 5);
  assert.deepEqual(valuesOf(socket.heard('response:new'), 'seq'), range(seq + 1, seq + 5));
  assert.equal((await admin.read('/kpis')).nps.count, count + 5);
  assert.equal((await admin.read('/responses/export')).match(/shouts/g).length, 5);
});

test('each site’s five are stored together, dated at that moment, under ids that no receipt gave', async () => {
  const { admin, survey, feed } = await startSurvey();
  const [{ id: siteId }, other] = [await addSite(admin), await addSite(admin, 'Kitchen')];
  await answerAll(server, survey, repeat(10, 4), { siteId: other.id });
  await answerAll(server, survey, repeat(10, 4));
  const receipts = [];
  for (const score of range(0, 5)) {
    if (score < 5) server.clock.advance(HOUR_MS);
    const details = {
      siteId,
      comment: `Said ${score}`,
      answeredAt: score % 2 ? 'noon' : '2001-01-01T00:00:00Z',
    };
    receipts.push(await answer(server, survey, score, details));
  }
  const released = (await feed()).sort((a, b) => a.score - b.score);
  assert.deepEqual(
    released.map((one) => [one.comment, one.siteId, one.anonymous, one.answeredAt, one.receivedAt]),
    range(0, 4).map((score) => [`Said ${score}`, siteId, true, isoNow(), isoNow()]),
  );
  for (const id of receipts) expectStatus(await admin.get(`/responses/${id}`), 404);
});

test('a group’s order says nothing of the order of arrival', async () => {
  const { survey, feed } = await startSurvey();
  for (let group = 0; group < 12; group += 1) await answerAll(server, survey, [0, 1, 2, 3, 4]);
  const orders = valuesOf(await feed(), 'score')
    .join('')
    .match(/.{5}/g);
  assert.ok(orders.every((order) => [...order].sort().join('') === '01234'));
  assert.ok(new Set(orders).size > 4, String(orders));
});

test('a repeat is held once, and tells nothing of what was answered, before or after', async () => {
  const { survey, feed } = await startSurvey();
  const id = await answer(server, survey, 2, { requestId: 'employee-7' });
  async function guess() {
    for (const score of [2, 9]) {
      const reply = await server.intake({
        intakeKey: survey.intakeKey,
        score,
        requestId: 'employee-7',
      });
      assert.deepEqual(expectStatus(reply, 200), { id });
    }
  }
  await guess();
  await answerAll(server, survey, repeat(7, 4));
  await guess();
  assert.deepEqual(valuesOf(await feed(), 'score').sort(), [2, 7, 7, 7, 7]);
  const logged = await server.storage.query(
    'select fingerprint from requests where "recordId" = ?',
    [id],
  );
  assert.deepEqual(logged, [{ fingerprint: '' }]);
  assert.deepEqual(await server.storage.tablesWith(id), ['requests']);
});

test('it takes a score and a comment only', async () => {
  const { admin, survey } = await startSurvey();
  const record = { intakeKey: survey.intakeKey, score: 2, answers: { Shift: 'Night' } };
  expectRefusal(await server.intake(record), 422, /only a score and a comment/);
  expectStatus(await postForm(server, survey, { score: 2, reasons: 'Pay' }), 422);
  expectRefusal(
    await admin.patch(`/surveys/${survey.id}`, { form: { reasons: ['Pay'] } }),
    422,
    /anonymous/,
  );
  await answer(server, survey, 2, { answers: { Shift: '' } });
  assert.deepEqual(await server.storage.tablesWith('Shift'), []);
});

test('it can be turned on for later answers and never off, and its form says which holds', async () => {
  const admin = await server.signUp();
  const survey = await addForm(admin, { kind: 'enps', form: { reasons: ['Pay'] } });
  const early = { intakeKey: survey.intakeKey, score: 3, requestId: 'early' };
  expectStatus(await server.intake(early), 201);
  assert.match(await server.read(pathOf(survey)), /is not anonymous.*Managers see each answer/s);

  const { form } = await admin.change(`/surveys/${survey.id}`, { anonymous: true });
  assert.deepEqual(form.reasons, []);
  assert.match(await server.read(pathOf(survey)), /is anonymous.*shown as written/s);
  expectStatus(await server.intake(early), 200);
  await answer(server, survey, 9);
  assert.deepEqual(valuesOf(await admin.all('/responses'), 'anonymous'), [false]);

  const refusal = await admin.patch(`/surveys/${survey.id}`, { anonymous: false });
  assert.equal(expectRefusal(refusal, 409).code, 'stays_anonymous');
});

test('five that have each waited over 7 days are released with no site', async () => {
  const scene = await startSurvey();
  await answerApart(scene, 4, 1);
  server.clock.advance(DAY_MS);
  await answerApart(scene, 2, 2);
  server.clock.advance(7 * DAY_MS);
  await answerApart(scene, 1, 3);
  await server.sweepRules();
  assert.deepEqual(await scene.feed(), []);

  server.clock.advance(1);
  await server.restart();
  await eventually(async () => (await scene.feed()).length > 0);
  const released = await scene.feed();
  assert.deepEqual(valuesOf(released, 'score').sort(), [1, 1, 1, 1, 2, 2]);
  assert.ok(released.every(({ siteId, answeredAt }) => siteId === null && answeredAt === isoNow()));
});

test('archiving releases five with no site, and never four', async () => {
  const scene = await startSurvey();
  const archive = (archived) => scene.admin.change(`/surveys/${scene.survey.id}`, { archived });
  await answerApart(scene, 4, 1);
  await archive(true);
  assert.deepEqual(await scene.feed(), []);
  await archive(false);
  await answerApart(scene, 1, 2);
  await archive(true);
  assert.deepEqual(valuesOf(await scene.feed(), 'siteId'), repeat(null, 5));
});

test('score rules skip a group, KPI rules judge it whole, and no ticket is made from one', async () => {
  const { admin, survey, feed } = await startSurvey();
  await addRule(admin, { autoTicket: true });
  await addRule(admin, { type: 'kpi_below', threshold: 20 });
  // Each group leaves the eNPS at 20, but nearly every order of its answers dips below on the way.
  for (let group = 0; group < 6; group += 1) await answerAll(server, survey, [0, 0, 10, 10, 10]);
  assert.deepEqual(await admin.all('/alerts'), []);
  await answerAll(server, survey, repeat(0, 5));
  const alerts = await admin.all('/alerts');
  assert.deepEqual(valuesOf(alerts, 'type'), ['kpi_below']);
  assert.match(alerts[0].message, /35 responses/);

  const [{ id: responseId }] = await feed();
  expectRefusal(await admin.post('/tickets', { title: 'Who?', responseId }), 422, /anonymous/);
  assert.deepEqual(await admin.all('/tickets'), []);
});

test('held answers survive kill -9', async (t) => {
  const killed = await startServerProcess(t);
  const { survey, feed } = await startSurvey(killed);
  await answerAll(killed, survey, [0, 1, 2, 3]);
  await killed.kill('SIGKILL');
  await killed.start();
  assert.deepEqual(await feed(), []);
  await answer(killed, survey, 4);
  assert.deepEqual(valuesOf(await feed(), 'score').sort(), [0, 1, 2, 3, 4]);
});

async function expectEachOnce(servers) {
  const { survey, feed } = await startSurvey(servers[0]);
  await together(103, (n) =>
    answer(servers[n % servers.length], survey, 5, { comment: `No ${n}` }),
  );
  const [released, held] = [await feed(), await servers[0].storage.rows('held_answers')];
  assert.deepEqual([released.length, held.length], [100, 3]);
  assert.equal(new Set(valuesOf([...released, ...held], 'comment')).size, 103);
}

test('a burst is released in whole groups, each answer once', async (t) => {
  await expectEachOnce([await startTestServer(t)]);
});

test('two processes release each group once', POSTGRES_ONLY, async (t) => {
  const first = await startServerProcess(t);
  await expectEachOnce([first, await first.sibling()]);
});
