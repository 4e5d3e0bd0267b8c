import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayAt, HOUR_MS, PERIODS } from '../../domain/calendar.js';
import { daysEnding } from '../support/days.js';
import { exactKpi } from '../support/exact-kpi.js';
import { addSite, addSurvey, answer, together } from '../support/fixtures.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const SITES = 14;
const TIME_ZONE = 'America/Los_Angeles';

// Three scores give many ties. The clock stands still, creeps, leaps over weeks and is set back.
const step = fc.record({
  hours: fc.constantFrom(0, 0, 5, 13, 24, 24, 60, 500, -30),
  answers: fc.array(fc.tuple(fc.nat(SITES - 1), fc.constantFrom(0, 7, 10)), {
    maxLength: 40,
    size: 'max',
  }),
  limit: fc.integer({ min: 2, max: SITES }),
});

function rank(sites, posted, days) {
  const rows = sites.map(({ id, name }) => {
    const own = posted.filter(({ siteId, day }) => siteId === id && days.includes(day));
    const scores = own.map(({ score }) => score);
    return { siteId: id, siteName: name, value: exactKpi('nps', scores), count: scores.length };
  });
  return rows
    .filter(({ count }) => count > 0)
    .sort((a, b) => (a.value ?? 999) - (b.value ?? 999) || a.siteName.localeCompare(b.siteName));
}

test('the site ranking equals a recount at every page size, as answers and days go by', async (t) => {
  const server = await startTestServer(t, { now: '2026-02-20T09:00:00Z' });
  const admin = await server.signUp({ timeZone: TIME_ZONE });
  const survey = await addSurvey(admin);
  const sites = await together(SITES, (index) => addSite(admin, `Site ${100 + index}`));
  const posted = [];

  async function post([index, score]) {
    const siteId = sites[index].id;
    posted.push({ siteId, score, day: dayAt(server.clock.now(), TIME_ZONE) });
    await answer(server, survey, score, { siteId });
  }

  async function expectRanking(limit) {
    for (const period of PERIODS) {
      const days = daysEnding(dayAt(server.clock.now(), TIME_ZONE), period);
      const listed = await admin.all('/kpis/sites', { kind: 'nps', period, limit });
      assert.deepEqual(listed, rank(sites, posted, days), `${period} days to ${days.at(-1)}`);
    }
  }

  for (const { hours, answers, limit } of fc.sample(step, seeded(30))) {
    server.clock.advance(hours * HOUR_MS);
    await expectRanking(SITES);
    await Promise.all(answers.map(post));
    await expectRanking(limit);
  }
});
