import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { eventually } from '../support/eventually.js';
import {
  addRule,
  addSite,
  addSurvey,
  answer,
  answerAll,
  repeat,
  together,
} from '../support/fixtures.js';
import { startTestServer } from '../support/server.js';

// Off the hour, so that every window starts part of the way through one.
const server = await startTestServer({ after }, { now: '2026-03-10T12:20:30.400Z' });

/** An organisation that wants to hear when NPS over two hours is below 0. */
async function watchedSurvey(details, on = server) {
  const admin = await on.signUp();
  const survey = await addSurvey(admin);
  const rule = await addRule(admin, {
    type: 'kpi_below',
    threshold: 0,
    windowHours: 2,
    ...details,
  });
  const fired = async () => (await admin.all('/alerts')).length;
  return {
    admin,
    survey,
    rule,
    fired,
    async firedAfterScores(scores) {
      await answerAll(on, survey, scores);
      return fired();
    },
    async firedAfterWaiting(milliseconds) {
      on.clock.advance(milliseconds);
      await on.sweepRules();
      return fired();
    },
  };
}

test('it needs five answers and a KPI strictly below the threshold', async () => {
  const { firedAfterScores } = await watchedSurvey();
  assert.equal(await firedAfterScores([0, 0, 10, 10]), 0);
  assert.equal(await firedAfterScores([7]), 0);
  assert.equal(await firedAfterScores([0]), 1);
  assert.equal(await (await watchedSurvey()).firedAfterScores(repeat(0, 4)), 0);
});

test('the alert says which KPI fell where, and can open a ticket', async () => {
  const { admin, survey, rule, firedAfterScores } = await watchedSurvey({ autoTicket: true });
  await firedAfterScores([0, 0, 7, 7, 7]);
  const [[alert], tickets] = [await admin.all('/alerts'), await admin.all('/tickets')];
  assert.deepEqual(alert, {
    ...alert,
    ruleId: rule.id,
    surveyId: survey.id,
    kind: 'nps',
    responseId: null,
    ticketId: tickets[0].id,
  });
  for (const part of [/NPS/, /[−-]40/, /Guest stay/]) assert.match(alert.message, part);
  assert.deepEqual(tickets, [
    { ...tickets[0], priority: 'high', assigneeId: null, createdBy: null, alertId: alert.id },
  ]);
});

test('it stays quiet while the KPI stays down, through windows and a restart', async () => {
  const { firedAfterScores, firedAfterWaiting } = await watchedSurvey();
  for (let hour = 0; hour < 5; hour++) {
    assert.equal(await firedAfterScores(repeat(0, 5)), 1);
    if (hour === 3) await server.restart();
    assert.equal(await firedAfterWaiting(HOUR_MS), 1);
  }
});

test('after a recovery it fires again, but only once a window has passed', async () => {
  const { firedAfterScores, firedAfterWaiting } = await watchedSurvey();
  assert.equal(await firedAfterScores(repeat(0, 5)), 1);
  await firedAfterWaiting(HOUR_MS);
  assert.equal(await firedAfterScores(repeat(10, 5)), 1);
  await server.restart();
  assert.equal(await firedAfterScores(repeat(0, 6)), 1);
  assert.equal(await firedAfterWaiting(HOUR_MS - 1), 1);
  assert.equal(await firedAfterWaiting(1), 2);
  assert.equal(await firedAfterWaiting(1), 2);
});

test('a window with too few answers is not a recovery', async () => {
  const { firedAfterScores, firedAfterWaiting } = await watchedSurvey();
  await firedAfterScores(repeat(0, 5));
  await firedAfterWaiting(5 * HOUR_MS);
  await firedAfterScores([10, 10]);
  assert.equal(await firedAfterScores(repeat(0, 5)), 1);
});

for (const windowHours of [1, 2, 25, 168]) {
  test(`a sweep fires when good answers leave a window of ${windowHours} h, and not before`, async () => {
    const { firedAfterScores, firedAfterWaiting } = await watchedSurvey({ windowHours });
    await firedAfterScores(repeat(10, 5));
    await firedAfterWaiting(60_000);
    await firedAfterScores(repeat(0, 5));
    assert.equal(await firedAfterWaiting(windowHours * HOUR_MS - 60_001), 0);
    assert.equal(await firedAfterWaiting(2), 1);
  });
}

test('rules also run at start-up', async () => {
  const { fired, firedAfterScores } = await watchedSurvey();
  await firedAfterScores(repeat(10, 5));
  server.clock.advance(HOUR_MS);
  assert.equal(await firedAfterScores(repeat(0, 5)), 0);
  await server.stop();
  server.clock.advance(1.5 * HOUR_MS);
  await server.start();
  await eventually(async () => assert.equal(await fired(), 1));
});

test('a rule on any survey watches each survey apart', async () => {
  const { admin, survey, firedAfterScores } = await watchedSurvey({ threshold: 50 });
  const [other, csat] = [await addSurvey(admin), await addSurvey(admin, { kind: 'csat' })];
  await answerAll(server, other, repeat(10, 20));
  assert.equal(await firedAfterScores(repeat(7, 5)), 1);
  await answerAll(server, csat, [5, 5, 3, 3, 3]);
  assert.deepEqual(
    (await admin.all('/alerts')).map(({ surveyId }) => surveyId),
    [csat.id, survey.id],
  );
});

test('a rule on a site counts only that site’s answers', async () => {
  const { admin, survey, rule, fired, firedAfterScores } = await watchedSurvey();
  const site = await addSite(admin);
  await admin.change(`/alert-rules/${rule.id}`, { siteId: site.id });
  assert.equal(await firedAfterScores([...repeat(0, 5), ...repeat(10, 15)]), 0);
  await answerAll(server, survey, repeat(0, 5), { siteId: site.id });
  assert.equal(await fired(), 1);
  assert.match((await admin.all('/alerts'))[0].message, /Lobby/);
});

test('an archived survey raises no alert as its good answers leave the window', async () => {
  const { admin, survey, firedAfterScores, firedAfterWaiting } = await watchedSurvey();
  await firedAfterScores(repeat(10, 5));
  await firedAfterWaiting(HOUR_MS);
  await firedAfterScores(repeat(0, 5));
  await admin.change(`/surveys/${survey.id}`, { archived: true });
  assert.equal(await firedAfterWaiting(1.5 * HOUR_MS), 0);
});

test('a disabled rule is silent, and counts earlier answers once enabled', async () => {
  const { admin, rule, firedAfterScores, firedAfterWaiting } = await watchedSurvey({
    enabled: false,
  });
  await firedAfterScores(repeat(0, 5));
  assert.equal(await firedAfterWaiting(1), 0);
  await admin.change(`/alert-rules/${rule.id}`, { enabled: true });
  assert.equal(await firedAfterWaiting(1), 1);
});

test('saving a rule without changing what it measures does not repeat its alert', async () => {
  const { admin, rule, firedAfterScores } = await watchedSurvey();
  await firedAfterScores(repeat(0, 5));
  const { type, threshold, surveyId, siteId, windowHours } = rule;
  await admin.change(`/alert-rules/${rule.id}`, {
    type,
    threshold,
    surveyId,
    siteId,
    windowHours,
    autoTicket: true,
  });
  assert.equal(await firedAfterScores([0]), 1);
});

test('a burst of answers during sweeps fires it once', async () => {
  const { survey, fired } = await watchedSurvey();
  await Promise.all([
    together(40, () => answer(server, survey, 0)),
    together(3, () => server.sweepRules()),
  ]);
  assert.equal(await fired(), 1);
});
