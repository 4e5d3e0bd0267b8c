import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS } from '../../domain/calendar.js';
import { matchesResponseFilter } from '../../domain/responses.js';
import { daysEnding } from '../support/days.js';
import { addSite, addSurvey, answer, answerAll, idsOf, together } from '../support/fixtures.js';
import { createHistory, phrases, sometimes, WORDS } from '../support/history.js';
import { expectRefusal } from '../support/http.js';
import { KEYWORD_CASES } from '../support/keyword-cases.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-24T00:00:00Z' });
const found = async (admin, filter) => idsOf(await admin.all('/responses', filter));

test('filters combine with AND, and bounds are inclusive', async () => {
  const admin = await server.signUp();
  const [lobby, pool, survey] = [
    await addSite(admin),
    await addSite(admin, 'Pool'),
    await addSurvey(admin),
  ];
  const wanted = await answerAll(server, survey, [0, 6], { siteId: lobby.id, comment: 'Cold' });
  await answer(server, survey, 7, { siteId: lobby.id, comment: 'Cold' });
  await answer(server, survey, 3, { siteId: pool.id, comment: 'Cold' });
  const silent = await answer(server, survey, 3, { siteId: lobby.id, comment: ' ' });
  assert.deepEqual(
    await found(admin, { siteId: lobby.id, minScore: 0, maxScore: 6, hasComment: true }),
    wanted.reverse(),
  );
  assert.deepEqual(await found(admin, { hasComment: false }), [silent]);
});

test('Zero is a score: the range 0 to 0 lists three rows', async () => {
  const admin = await server.signUp();
  const ids = await answerAll(server, await addSurvey(admin), [0, 0, 0, 10, 10]);
  assert.deepEqual(await found(admin, { minScore: 0, maxScore: 0 }), ids.slice(0, 3).reverse());
});

test('Ties between pages: answers of one millisecond each come once, as another arrives', async () => {
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  const ids = await answerAll(server, survey, [1, 2, 3, 4, 5]);
  const paged = await admin.all('/responses', { limit: 2 }, () => answer(server, survey, 6));
  assert.deepEqual(idsOf(paged), ids.reverse());
});

test('a row is the record that its own route gives, under the present names', async () => {
  const admin = await server.signUp();
  const [site, survey] = [await addSite(admin), await addSurvey(admin)];
  const id = await answer(server, survey, 9, { siteId: site.id, answers: { q1: 'No' } });
  await admin.change(`/sites/${site.id}`, { name: 'Foyer' });
  await admin.change(`/surveys/${survey.id}`, { name: 'Check-out' });
  const response = await admin.read(`/responses/${id}`);
  assert.deepEqual([response.siteName, response.surveyName], ['Foyer', 'Check-out']);
  assert.deepEqual(await admin.all('/responses'), [response]);
});

test('keywords', async (t) => {
  const admin = await server.signUp();
  const survey = await addSurvey(admin, { name: 'zebra' });
  for (const [kind, comment, q, matches] of KEYWORD_CASES) {
    await t.test(
      `${kind}: “${q}” ${matches ? 'finds' : 'does not find'} “${comment}”`,
      async () => {
        const id = await answer(server, survey, 5, { comment });
        assert.equal((await found(admin, { q })).includes(id), matches);
      },
    );
  }
  await t.test('only the comment is searched', async () => {
    await answer(server, survey, 5, { comment: 'Fine', answers: { zebra: 'zebra' } });
    assert.deepEqual(await found(admin, { q: 'zebra' }), []);
  });
  await t.test('a search has at most 200 characters', async () => {
    const id = await answer(server, survey, 5, { comment: '😀'.repeat(200) });
    assert.deepEqual(await found(admin, { q: '😀'.repeat(200) }), [id]);
    expectRefusal(await admin.get('/responses', { q: 'x'.repeat(201) }), 422, /200/);
  });
});

test('a clock that steps back loses no answer from a date filter', async () => {
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  for (const hours of [25, -2, 3, -3, 4]) {
    server.clock.advance(hours * HOUR_MS);
    await answer(server, survey, 9);
  }
  const everything = await admin.all('/responses');
  assert.equal(everything.length, 5);
  for (const day of ['2026-03-24', '2026-03-25']) {
    const expected = everything.filter(({ receivedAt }) => receivedAt.startsWith(day));
    assert.deepEqual(await found(admin, { from: day, to: day }), idsOf(expected));
  }
});

test('any mix of filters, paged while answers arrive, equals the plain answer', async () => {
  const timeZone = 'Europe/London';
  server.clock.set('2026-03-25T00:00:00Z');
  const admin = await server.signUp({ timeZone });
  const history = await createHistory(server, admin, 500);
  const neighbour = await createHistory(server, await server.signUp(), 100);
  for (let step = 0; step < 60; step++) {
    await Promise.all([together(5, history.postOne), neighbour.postOne()]);
    server.clock.advance(3 * HOUR_MS);
  }

  const rarely = (arbitrary) => sometimes(sometimes(arbitrary));
  const day = rarely(fc.constantFrom(...daysEnding('2026-04-03', 12)));
  const filters = fc.record({
    surveyId: rarely(fc.constantFrom(...idsOf(history.surveys))),
    siteId: rarely(fc.constantFrom(...idsOf(history.sites))),
    minScore: rarely(fc.nat(10)),
    maxScore: rarely(fc.nat(10)),
    from: day,
    to: day,
    hasComment: rarely(fc.boolean()),
    q: sometimes(phrases([...WORDS, 'oa', '所', '%', '_', 'absent'], 2)),
  });
  const matching = (filter) =>
    history.posted.filter((response) => matchesResponseFilter(response, filter, timeZone));
  let rowsSeen = 0;

  await fc.assert(
    fc.asyncProperty(filters, fc.integer({ min: 2, max: 5 }), async (filter, pages) => {
      const before = idsOf(matching(filter));
      const limit = Math.min(200, Math.ceil((before.length + 1) / pages));
      const arriving = [together(2, history.postOne)];
      const paged = await admin.all('/responses', { ...filter, limit }, () => {
        arriving.push(history.postOne(), neighbour.postOne());
      });
      await Promise.all(arriving);

      const settled = await admin.all('/responses', filter);
      assert.deepEqual(idsOf(settled).sort(), idsOf(matching(filter)).sort());
      const times = settled.map(({ receivedAt }) => receivedAt);
      assert.deepEqual(times, times.toSorted().reverse());
      // The walk is the settled list from some point on, and that point is before every older row.
      assert.deepEqual(idsOf(paged), idsOf(settled).slice(settled.length - paged.length));
      assert.deepEqual(
        before.filter((id) => !idsOf(paged).includes(id)),
        [],
      );
      rowsSeen += paged.length;
    }),
    { ...seeded(100), endOnFailure: true },
  );
  assert.ok(rowsSeen > 1000, `The filters matched only ${rowsSeen} rows`);
});
