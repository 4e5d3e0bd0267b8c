import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RULE_DEFAULTS, ruleCovers, stepKpiRule } from '../../domain/alert-rules.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { exactKpi } from '../support/exact-kpi.js';
import { addRule } from '../support/fixtures.js';
import { createHistory } from '../support/history.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

test('over a long history, KPI rules fire exactly when a recount of their window says so', async (t) => {
  const server = await startTestServer(t, { now: '2026-03-10T12:20:30.400Z' });
  const admin = await server.signUp();
  const { sites, surveys, posted, postOne } = await createHistory(server, admin, 700);
  const rules = [];
  for (const details of [
    { windowHours: 1, threshold: -40 },
    { windowHours: 3, threshold: 40 },
    { windowHours: 5, threshold: -45, siteId: sites[0].id },
    { windowHours: 2, threshold: -50, surveyId: surveys[0].id },
  ]) {
    const { id } = await addRule(admin, { type: 'kpi_below', ...details });
    rules.push({ ...RULE_DEFAULTS, ...details, id, states: {} });
  }

  const expected = [];
  function recount() {
    const now = server.clock.now();
    for (const rule of rules.filter(({ enabled }) => enabled)) {
      const start = new Date(now - rule.windowHours * HOUR_MS).toISOString();
      const inWindow = posted.filter((row) => row.answeredAt > start && ruleCovers(rule, row));
      for (const { id, kind } of surveys) {
        const scores = inWindow.filter(({ surveyId }) => surveyId === id).map(({ score }) => score);
        rule.states[id] = stepKpiRule(rule, rule.states[id] ?? {}, exactKpi(kind, scores), now);
        if (rule.states[id].fires) expected.push(`${rule.id} ${id} ${now}`);
      }
    }
  }

  const rounds = fc.tuple(fc.constantFrom(1, 10, 15, 30, 60, 61), fc.nat(20), fc.nat(30));
  for (const [minutes, answers, switched] of fc.sample(fc.noBias(rounds), seeded(70))) {
    server.clock.advance(minutes * 60_000);
    const rule = rules[switched];
    if (rule) {
      rule.enabled = !rule.enabled;
      await admin.change(`/alert-rules/${rule.id}`, { enabled: rule.enabled });
    }
    await server.sweepRules();
    recount();
    for (let count = 0; count < answers; count++) {
      await postOne();
      recount();
    }
  }

  const fired = (await admin.all('/alerts')).map(
    ({ ruleId, surveyId, firedAt }) => `${ruleId} ${surveyId} ${Date.parse(firedAt)}`,
  );
  assert.ok(expected.length > 15, `Only ${expected.length} alerts were due`);
  assert.deepEqual(fired.sort(), expected.sort());
});
