import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS } from '../../domain/calendar.js';
import { pointsFor } from '../../domain/kpi.js';
import { ALL_SITES } from '../../server/kpis/counts.js';
import { newResponse, recordResponses } from '../../server/responses/record.js';
import { totalsOfWindow } from '../../server/rules/windows.js';
import { createHistory } from '../support/history.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const HOURS = 3;

test('a window that is moved on equals a recount, whatever happens between writes', async (t) => {
  const server = await startTestServer(t, { now: '2026-03-10T12:20:30.400Z' });
  const admin = await server.signUp();
  const { sites, surveys } = await createHistory(server, admin, 1);
  const write = (work) => server.database.write(admin.organisation.id, work);
  const stored = [];

  async function record(tx, answers) {
    const responses = answers.map(({ survey, site, score, lateMinutes }) =>
      newResponse(tx, survey, site, {
        score,
        answers: [],
        answeredAt: tx.now - lateMinutes * 60_000,
      }),
    );
    await recordResponses(tx, responses);
    return responses;
  }

  function recount(place, now) {
    const totals = new Map();
    for (const { surveyId, siteId, kind, score, answeredAt } of stored) {
      if (answeredAt > now || answeredAt <= now - HOURS * HOUR_MS) continue;
      if (place !== ALL_SITES && place !== siteId) continue;
      const { count = 0, points = 0 } = totals.get(surveyId) ?? {};
      totals.set(surveyId, { count: count + 1, points: points + pointsFor(kind, score) });
    }
    return totals;
  }

  const acts = {
    intake: (answers, places) =>
      write(async (tx) => {
        const arrivals = await record(tx, answers);
        stored.push(...arrivals);
        const window = await totalsOfWindow(tx, HOURS, places, arrivals);
        for (const place of places) assert.deepEqual(window.get(place), recount(place, tx.now));
      }),
    // As an import or another process would.
    unheard: async (answers) => stored.push(...(await write((tx) => record(tx, answers)))),
    undone(answers, places) {
      const failing = write(async (tx) => {
        await totalsOfWindow(tx, HOURS, places, await record(tx, answers));
        throw new Error('Undone');
      });
      return assert.rejects(failing, /Undone/);
    },
    erase: () => stored.length > 0 && admin.delete(`/responses/${stored.pop().id}`),
  };

  const answer = fc.record({
    survey: fc.constantFrom(...surveys),
    site: fc.constantFrom(null, ...sites),
    score: fc.integer({ min: 1, max: 5 }),
    lateMinutes: fc.constantFrom(0, 0, 0, 30, 179, 180, 181, 600),
  });
  const round = fc.record({
    minutes: fc.constantFrom(0, 0, 0, 1, 1, 1, 30, 30, 60, 60, 200, -40),
    act: fc.constantFrom(...Array(8).fill('intake'), 'unheard', ...Object.keys(acts)),
    answers: fc.array(answer, { maxLength: 6 }),
    places: fc.subarray([ALL_SITES, null, ...sites.map(({ id }) => id)]),
  });
  for (const { minutes, act, answers, places } of fc.sample(fc.noBias(round), seeded(400))) {
    server.clock.advance(minutes * 60_000);
    await acts[act](answers, places);
  }
});
