// Whatever arrives late or is erased, and whatever the clock and the zone do, every read equals a
// plain count of the answers that remain.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, PERIODS } from '../../domain/calendar.js';
import { pointsFor } from '../../domain/kpi.js';
import { matchesResponseFilter } from '../../domain/responses.js';
import { ALL_SITES } from '../../server/kpis/counts.js';
import { totalsOfWindow } from '../../server/rules/windows.js';
import { testEnvironment } from '../support/environment.js';
import { addRule, erase, finished, idsOf } from '../support/fixtures.js';
import { createHistory, WORDS } from '../support/history.js';
import { expectStatus } from '../support/http.js';
import { runCommand } from '../support/process.js';
import { expectRecount } from '../support/recount.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const ZONES = ['Pacific/Kiritimati', 'Asia/Kathmandu', 'America/St_Johns', 'Europe/London'];

const lateness = fc.oneof(
  fc.constant(0),
  fc.constantFrom(1, HOUR_MS - 1, HOUR_MS, DAY_MS, 168 * HOUR_MS, 30 * DAY_MS),
  fc.nat(3 * HOUR_MS),
  fc.nat(24 * DAY_MS),
);
const round = fc.record({
  minutes: fc.constantFrom(0, 20, -20, 90, -200, 1500, -3000, 9000),
  wrongByDays: fc.constantFrom(0, 0, 0, 40, -40),
  arrivals: fc.array(lateness, { minLength: 30, maxLength: 50 }),
  erasedOnes: fc.array(fc.nat(), { minLength: 4, maxLength: 8 }),
  erasedWord: fc.option(fc.constantFrom(...WORDS), { freq: 2 }),
  zone: fc.option(fc.constantFrom(...ZONES), { freq: 2 }),
  period: fc.constantFrom(...PERIODS),
  q: fc.constantFrom(...WORDS),
});

test('feed, KPIs, trend, ranking and rule windows equal a recount, and rebuild changes nothing', async (t) => {
  const server = await startTestServer(t, { now: '2026-03-20T12:20:30.400Z' });
  const admin = await server.signUp();
  const { sites, surveys, posted, postLate } = await createHistory(server, admin, 900);
  await addRule(admin, { autoTicket: true });
  // These move their windows on with each answer, and the last of those windows is what is checked.
  for (const windowHours of [1, 168]) {
    for (const siteId of ['any', sites[1].id])
      await addRule(admin, { type: 'kpi_below', threshold: -40, windowHours, siteId });
  }
  let timeZone = 'UTC';

  const forget = (gone) =>
    posted.splice(0, Infinity, ...posted.filter((row) => !gone.includes(row)));
  const matching = (filter) => posted.filter((row) => matchesResponseFilter(row, filter, timeZone));

  async function expectWindow(windowHours, siteId) {
    const place = siteId ?? ALL_SITES;
    const places = await server.database.write(admin.organisation.id, (tx) =>
      totalsOfWindow(tx, windowHours, [place], []),
    );
    const [from, to] = [windowHours * HOUR_MS - 1, 0].map((ago) =>
      new Date(server.clock.now() - ago).toISOString(),
    );
    for (const { id: surveyId, kind } of surveys) {
      const rows = matching({ surveyId, siteId, from, to });
      const points = rows.reduce((sum, { score }) => sum + pointsFor(kind, score), 0);
      assert.deepEqual(places.get(place).get(surveyId) ?? { count: 0, points: 0 }, {
        count: rows.length,
        points,
      });
    }
  }

  async function expectEverything({ period, q }) {
    const narrow = { surveyId: surveys[0].id, siteId: sites[0].id };
    for (const filter of [{}, narrow, { q }, { from: '2026-03-18', to: '2026-03-22' }]) {
      const expected = matching(filter)
        .reverse()
        .sort((a, b) => b.answeredAt.localeCompare(a.answeredAt));
      assert.deepEqual(idsOf(await admin.all('/responses', filter)), idsOf(expected));
    }
    for (const filter of [{}, narrow])
      await expectRecount({ server, admin, sites, posted }, timeZone, period, filter);
    for (const hours of [1, 24, 168])
      for (const siteId of [null, sites[1].id]) await expectWindow(hours, siteId);
  }

  for (const step of fc.sample(fc.noBias(round), seeded(20))) {
    server.clock.advance(step.minutes * 60_000 + step.wrongByDays * DAY_MS);
    // The recount goes on beside what follows.
    const moving =
      step.zone && (await admin.patch('/organisation', { timeZone: step.zone, wait: false }));
    for (const [index, lateByMs] of step.arrivals.entries()) {
      server.clock.advance([0, 0, 240_000, 1, -180_000, 120_000][index % 6]);
      await postLate(lateByMs);
      if (index % 4 === 0) await expectWindow(1, null);
      const one = posted[step.erasedOnes[index] % posted.length];
      if (one) expectStatus(await admin.delete(`/responses/${one.id}`), 204);
      forget([one]);
    }
    if (step.erasedWord) {
      const filter = { q: step.erasedWord, maxScore: 4 };
      assert.equal((await erase(admin, filter)).total, matching(filter).length);
      forget(matching(filter));
    }
    if (moving?.status === 202) await finished(admin, moving.body);
    timeZone = step.zone ?? timeZone;
    await expectEverything(step);
    server.clock.advance(-step.wrongByDays * DAY_MS);
  }

  async function counts() {
    const { day_counts, month_counts, hour_counts, responses } = await server.storage.dump();
    const rows = [...day_counts, ...month_counts, ...hour_counts].filter(
      ({ count }) => count !== 0,
    );
    return [...rows, ...responses].map(({ generation, ...row }) => JSON.stringify(row)).sort();
  }
  await server.stop();
  const before = await counts();
  const { code, stderr } = await runCommand(['rebuild'], testEnvironment(server.storage));
  assert.equal(code, 0, stderr);
  assert.ok(posted.length > 400);
  assert.deepEqual(await counts(), before);
  await server.start();
  await expectEverything({ period: 90, q: 'soap' });
});
