// However sites move, scopes change and answers come or are erased, each member's figures equal a
// plain count of the answers that they may see.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, PERIODS } from '../../domain/calendar.js';
import {
  addRegion,
  addSite,
  addSurvey,
  answer,
  erase,
  idsOf,
  setScope,
  together,
} from '../support/fixtures.js';
import { createHistory } from '../support/history.js';
import { expectStatus } from '../support/http.js';
import { expectRecount } from '../support/recount.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const roundIn = ({ sites, regions, surveys }) => {
  const [site, region, survey] = [sites, regions, surveys].map((all) =>
    fc.constantFrom(...idsOf(all)),
  );
  return fc.record({
    hours: fc.constantFrom(0, 0, 9, 100, 400, -60),
    arrivals: fc.array(fc.oneof(fc.constant(0), fc.nat(29 * DAY_MS)), { minLength: 8 }),
    move: fc.tuple(fc.constantFrom(...sites), fc.option(region)),
    scope: fc.record({
      regionIds: fc.subarray(idsOf(regions)),
      siteIds: fc.subarray(idsOf(sites), { maxLength: 2 }),
    }),
    erasure: fc.option(fc.record({ siteId: site, surveyId: survey, maxScore: fc.nat(3) }), {
      freq: 2,
    }),
    zone: fc.option(fc.constantFrom('Pacific/Kiritimati', 'America/St_Johns'), { freq: 2 }),
    period: fc.constantFrom(...PERIODS, 365),
    filter: fc.oneof(
      fc.record({ regionId: region }),
      fc.record({ surveyId: survey }),
      fc.record({ regionId: region, siteId: site }),
    ),
  });
};

test('figures equal a recount through regions, scopes, moves, erasures and two years', async (t) => {
  const server = await startTestServer(t, { now: '2026-05-17T12:00:00Z' });
  const account = await server.signUp();
  const { sites, surveys, posted, postOne, postLate } = await createHistory(server, account, 1200);
  for (let step = 0; step < 150; step++) {
    server.clock.advance(117.3 * HOUR_MS);
    await together(6, postOne);
  }
  const admin = await server.signIn(account);
  const manager = await admin.invite('manager');
  const regions = [await addRegion(admin, 'North'), await addRegion(admin, 'South')];
  const world = { server, admin, sites, regions, surveys, posted };
  let timeZone = 'UTC';

  async function expectFigures({ scope, period, filter }) {
    const isCovered = ({ id, regionId }) =>
      scope.siteIds.includes(id) || scope.regionIds.includes(regionId);
    const covered = idsOf(sites.filter(isCovered));
    const seen = posted.filter(({ siteId }) => covered.includes(siteId));
    for (const view of [world, { ...world, reader: manager, posted: seen }]) {
      for (const narrowed of [{}, filter]) await expectRecount(view, timeZone, period, narrowed);
    }
  }

  for (const round of fc.sample(fc.noBias(roundIn(world)), seeded(14))) {
    const [site, regionId] = round.move;
    Object.assign(site, await admin.change(`/sites/${site.id}`, { regionId }));
    await setScope(admin, manager, round.scope);
    await expectFigures(round);

    // The same figures again, now that their sums are remembered.
    server.clock.advance(round.hours * HOUR_MS);
    await Promise.all(round.arrivals.map(postLate));
    if (round.erasure) {
      const gone = idsOf(await admin.all('/responses', round.erasure));
      await erase(admin, round.erasure);
      posted.splice(0, Infinity, ...posted.filter(({ id }) => !gone.includes(id)));
    } else if (round.zone) {
      ({ timeZone } = await admin.change('/organisation', { timeZone: round.zone }));
    }
    await expectFigures(round);
  }
});

async function regionOf(t, size) {
  const server = await startTestServer(t, { now: '2026-03-30T12:00:00Z' });
  const admin = await server.signUp();
  const [survey, { id: regionId }] = [await addSurvey(admin), await addRegion(admin)];
  const sites = await together(size, (at) => addSite(admin, `Site ${at}`, { regionId }));
  const [inside, outside] = [sites[0], await addSite(admin, 'Elsewhere')];
  const answerAt = ({ id }, answeredAt) => answer(server, survey, 9, { siteId: id, answeredAt });
  async function countsByDay() {
    const { points } = await admin.read('/kpis/trend', { kind: 'nps', regionId });
    return points.map(({ count }) => count);
  }
  return { admin, regionId, sites, inside, outside, answerAt, countsByDay };
}

test('a region loses an erased answer, though one like it has arrived elsewhere', async (t) => {
  const { admin, inside, outside, answerAt, countsByDay } = await regionOf(t, 2);
  const id = await answerAt(inside);
  assert.equal((await countsByDay()).at(-1), 1);
  expectStatus(await admin.delete(`/responses/${id}`), 204);
  await answerAt(outside);
  assert.equal((await countsByDay()).at(-1), 0);
});

test('a region’s days move with the zone, though the organisation’s count of one stays', async (t) => {
  const { admin, inside, outside, answerAt, countsByDay } = await regionOf(t, 2);
  await answerAt(outside, '2026-03-28T20:00:00Z');
  await answerAt(inside, '2026-03-29T20:00:00Z');
  assert.deepEqual((await countsByDay()).slice(-2), [1, 0]);
  await admin.change('/organisation', { timeZone: 'Asia/Tokyo' });
  assert.deepEqual((await countsByDay()).slice(-2), [0, 1]);
});

test('a large region has every day once, and its manager’s rankings hold no other site', async (t) => {
  const { admin, regionId, sites, outside, answerAt, countsByDay } = await regionOf(t, 210);
  const dayOf = (at) => new Date(Date.UTC(2026, 2, 1 + (at % 30))).toISOString();
  await Promise.all(sites.map((site, at) => answerAt(site, dayOf(at))));
  assert.deepEqual(await countsByDay(), Array(30).fill(7));

  await answerAt(outside);
  await admin.change(`/sites/${outside.id}`, { regionId: (await addRegion(admin, 'South')).id });
  const manager = await admin.invite('manager');
  await setScope(admin, manager, { regionIds: [regionId] });
  const ranked = await manager.all('/kpis/sites', { kind: 'nps' });
  assert.deepEqual(
    ranked.map(({ siteId }) => siteId),
    idsOf(sites),
  );
  assert.deepEqual(await manager.all('/kpis/regions', { kind: 'nps' }), [
    { regionId, regionName: 'North', value: 100, count: 210 },
  ]);
});
