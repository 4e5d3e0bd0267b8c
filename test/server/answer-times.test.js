import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../domain/calendar.js';
import { addRule, addSurvey, answer, answerAll, idsOf, repeat } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const WEDNESDAY = '2026-03-11T12:00:00.000Z';
const server = await startTestServer({ after }, { now: WEDNESDAY });
beforeEach(() => server.clock.set(WEDNESDAY));

const fromNow = (ms) => new Date(server.clock.now() + ms).toISOString();

async function setUp() {
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  const post = (details) => server.intake({ intakeKey: survey.intakeKey, score: 0, ...details });
  return { admin, survey, post };
}

test('Late upload: an answer counts and is listed on its own day, and raises no alert', async () => {
  const { admin, survey } = await setUp();
  await addRule(admin, { autoTicket: true });
  const today = await answer(server, survey, 9);
  const late = await answer(server, survey, 0, { answeredAt: '2026-03-08T19:30:00+09:00' });
  assert.deepEqual(idsOf(await admin.all('/responses', { limit: 1 })), [today, late]);
  const [found] = await admin.all('/responses', { from: '2026-03-08', to: '2026-03-08' });
  assert.deepEqual(
    [found.id, found.answeredAt, found.receivedAt],
    [late, '2026-03-08T10:30:00.000Z', WEDNESDAY],
  );
  const { points } = await admin.read('/kpis/trend', { kind: 'nps', period: 7 });
  assert.deepEqual(
    points.map(({ count }) => count),
    [0, 0, 0, 1, 0, 0, 1],
  );
  assert.deepEqual(await admin.all('/alerts'), []);

  await answer(server, survey, 0, { answeredAt: fromNow(-DAY_MS - 1) });
  const inTime = await answer(server, survey, 0, { answeredAt: fromNow(-DAY_MS) });
  assert.deepEqual(
    (await admin.all('/alerts')).map(({ responseId }) => responseId),
    [inTime],
  );
});

test('Wrong device clock: a little ahead counts as now, and far out is refused', async () => {
  const { admin, post } = await setUp();
  for (const [answeredAt, cause] of [
    ['2021-03-11T12:00:00Z', /2021-03-11.*30 days ago/],
    [fromNow(-30 * DAY_MS - 1), /30 days ago/],
    [fromNow(DAY_MS + 1), /future/],
    ...[
      '2026-03-11T11:00:00',
      '2026-03-11',
      '2026-02-30T11:00Z',
      '2026-03-11T25:00Z',
      'yesterday',
      1773230400000,
    ].map((bad) => [bad, /offset/]),
  ]) {
    assert.ok(expectRefusal(await post({ answeredAt }), 422, cause).fields.answeredAt);
  }
  const same = [
    '2026-03-11 21:00+0900',
    '2026-03-11t07:00:00.0004-05',
    '2026-03-11T13:00:00 01:00',
  ];
  for (const answeredAt of [fromNow(180_000), fromNow(DAY_MS), '', null, ...same]) {
    expectStatus(await post({ answeredAt }), 201);
  }
  assert.deepEqual(
    (await admin.all('/responses')).map((one) => one.answeredAt),
    repeat(WEDNESDAY, 7),
  );
});

test('a retry is known by its time too, however old that has become', async () => {
  const { post } = await setUp();
  const record = { requestId: 'kiosk-1', answeredAt: fromNow(-HOUR_MS) };
  const first = expectStatus(await post(record), 201);
  assert.equal(
    expectRefusal(await post({ ...record, answeredAt: WEDNESDAY }), 409).code,
    'request_reused',
  );
  server.clock.advance(40 * DAY_MS);
  assert.deepEqual(expectStatus(await post(record), 200), first);
});

test('a wrong server clock misdates only the answers that arrive while it is wrong', async () => {
  const { admin, survey } = await setUp();
  await addRule(admin, { type: 'kpi_below', threshold: 0 });
  server.clock.advance(365 * DAY_MS);
  await answerAll(server, survey, repeat(0, 5));
  server.clock.set(WEDNESDAY);
  await answerAll(server, survey, repeat(10, 20));
  assert.deepEqual((await admin.read('/kpis')).nps, {
    value: 100,
    count: 20,
    previous: null,
    change: null,
    margin: 17,
    clearChange: null,
  });

  await answerAll(server, survey, repeat(0, 21));
  const [latest, ...earlier] = await admin.all('/alerts');
  assert.match(latest.message, /41 responses/);
  assert.equal(earlier.length, 1);
});

test('the feed takes instants, both included, and searches answers when asked', async () => {
  const { admin, survey } = await setUp();
  const ids = [];
  for (const ago of [0, 1, 2, 3]) {
    const details = {
      answeredAt: fromNow(-ago),
      comment: 'Cold',
      answers: { Room: `Suite-${ago}` },
    };
    ids.push(await answer(server, survey, 9, details));
  }
  const find = async (filter) => idsOf(await admin.all('/responses', filter));
  assert.deepEqual(
    await find({ from: fromNow(-2), to: '2026-03-11T20:59:59.999+09:00' }),
    ids.slice(1, 3),
  );
  assert.deepEqual(await find({ q: 'suite-2' }), []);
  assert.deepEqual(await find({ q: 'cold SUITE–2', inAnswers: true }), [ids[2]]);
  assert.deepEqual(await find({ q: 'room', inAnswers: true }), []);
});
