import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startPostgres } from '../../scripts/postgres.js';
import { onCleanup } from '../support/cleanup.js';
import { eventually } from '../support/eventually.js';
import { addSite, addSurvey, answer } from '../support/fixtures.js';
import { expectRefusal } from '../support/http.js';
import { startServerProcess } from '../support/process.js';
import { POSTGRES_ONLY } from '../support/storage.js';
import { startWorkload } from './support/workload.js';

async function startOnOwnPostgres(t) {
  const postgres = await startPostgres();
  onCleanup(t, postgres.remove);
  const storage = { env: { DATABASE_URL: postgres.url } };
  return { postgres, server: await startServerProcess(t, { storage }) };
}

test('PostgreSQL stopping and crashing under load loses nothing', POSTGRES_ONLY, async (t) => {
  const { postgres, server } = await startOnOwnPostgres(t);
  const workload = await startWorkload(t, server);
  const { admin, survey } = workload;
  for (const mode of ['fast', 'immediate', 'fast', 'immediate']) {
    await workload.seeMore('writes', 100);
    await postgres.stop(mode);
    await workload.seeMore('unavailable', 16);
    expectRefusal(await server.intake({ intakeKey: survey.intakeKey, score: 0 }), 503);
    expectRefusal(await admin.get('/tickets'), 503);
    await assert.rejects(admin.listen(), (error) => error.data.status === 503);
    await postgres.start();
  }
  await workload.seeMore('writes', 100);
  await workload.finish();
  assert.equal(workload.counts.unreachable, 0);
});

test('events cross between processes again after a restart', POSTGRES_ONLY, async (t) => {
  const { postgres, server } = await startOnOwnPostgres(t);
  const sibling = await server.sibling();
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  await postgres.stop('immediate');
  await postgres.start();

  await eventually(() => addSite(admin));
  await eventually(async () => {
    const listener = await sibling.as(admin).listen();
    await answer(server, survey, 9);
    await eventually(() => listener.heard('response:new').length > 0, { timeout: 1000 });
  });
});
