import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readKpis } from '../../server/kpis/figures.js';
import { addRegion, addSite, addSurvey, answer, answerAll } from '../support/fixtures.js';
import { startTestServer } from '../support/server.js';

const NOW = '2026-06-12T10:00:00Z';

/** The same handle, which runs one statement at a time, and `write` before each. */
function interruptedBy(db, write) {
  let last = Promise.resolve();
  const interrupted = (query) =>
    new Proxy(query, {
      get(_, name) {
        if (name === 'execute') return () => (last = last.then(write).then(() => query.execute()));
        if (typeof query[name] !== 'function') return query[name];
        return (...given) => {
          const result = query[name](...given);
          return result?.execute ? interrupted(result) : result;
        };
      },
    });
  const handle = { ...db, select: (...what) => interrupted(db.select(...what)) };
  return Object.assign(handle, { unscoped: handle });
}

test("answers from before its period never show in a region's KPI while they are stored", async (t) => {
  const server = await startTestServer(t, { now: NOW });
  const admin = await server.signUp();
  const [survey, { id: regionId }] = [await addSurvey(admin), await addRegion(admin)];
  const { id: siteId } = await addSite(admin, 'Lobby', { regionId });
  await addSite(admin, 'Pier', { regionId });
  await answerAll(server, survey, [10, 10, 9, 5, 3], {
    siteId,
    answeredAt: '2026-05-20T12:00:00Z',
  });

  // The period starts on 14 May, so it is read as that month less the days before.
  const db = interruptedBy(server.database.read(survey.orgId), () =>
    answer(server, survey, 0, { siteId, answeredAt: '2026-05-13T12:00:00Z' }),
  );
  for (const sums of ['unknown', 'remembered']) {
    const { nps } = await readKpis(
      db,
      admin.organisation,
      { period: 30, regionId },
      Date.parse(NOW),
    );
    assert.deepEqual([nps.value, nps.count], [20, 5], `with sums ${sums}`);
  }
});
