import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { SILENCE_LIMIT_MS } from '../../server/db/postgres/clients.js';
import { openPostgres } from '../../server/db/postgres/engine.js';
import { onCleanup } from '../support/cleanup.js';
import { eventually } from '../support/eventually.js';
import { addSurvey, answer, erase, together } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startServerProcess } from '../support/process.js';
import { createStorage, POSTGRES_ONLY } from '../support/storage.js';
import { startSilentProxy } from './support/silent-proxy.js';

const PATIENTLY = { timeout: 90_000 };

async function startBehindProxy(t) {
  const storage = await createStorage(t);
  const proxy = await startSilentProxy(t, storage.env.DATABASE_URL);
  const server = await startServerProcess(t, { storage, env: { DATABASE_URL: proxy.url } });
  const admin = await server.signUp();
  return { proxy, server, admin, survey: await addSurvey(admin) };
}

// Each waits out a time limit, so they run side by side.
describe('silent connections', { ...POSTGRES_ONLY, concurrency: true }, () => {
  test('one that holds an organisation’s lock gives a 503, and then it recovers', async (t) => {
    const { proxy, server, admin, survey } = await startBehindProxy(t);
    const post = () => server.intake({ intakeKey: survey.intakeKey, score: 9, requestId: 'one' });
    proxy.silenceNext(/commit\0/);
    assert.equal(expectRefusal(await post(), 503).code, 'unavailable');
    await eventually(async () => expectStatus(await post(), 201), PATIENTLY);
    assert.equal((await admin.all('/responses')).length, 1);
  });

  test('SIGTERM ends the process while a write waits on one', async (t) => {
    const { proxy, server, survey } = await startBehindProxy(t);
    const silenced = proxy.silenceNext(/Unheard/);
    const posted = server.intake({ intakeKey: survey.intakeKey, score: 9, comment: 'Unheard' });
    await silenced;
    process.kill(server.pid, 'SIGTERM');
    expectRefusal(await posted, 503);
    assert.equal((await server.kill(0)).code, 0);
  });

  test('SIGTERM ends the process when all are silent', async (t) => {
    const { proxy, server } = await startBehindProxy(t);
    proxy.cut();
    assert.equal((await server.kill('SIGTERM')).signal, null);
  });

  test('while all are, /ready and every request answer 503, and /health 200', async (t) => {
    const { proxy, server, admin, survey } = await startBehindProxy(t);
    await answer(server, survey, 9);
    expectStatus(await server.get('/ready'), 200);
    proxy.cut();
    const [ready, read, posts] = await Promise.all([
      server.get('/ready'),
      admin.get('/tickets'),
      together(20, () => server.intake({ intakeKey: survey.intakeKey, score: 9 })),
    ]);
    for (const reply of [ready, read, ...posts]) expectRefusal(reply, 503);
    expectStatus(await server.get('/health'), 200);
    proxy.mend();
    await eventually(() => server.read('/ready'), PATIENTLY);
    await eventually(() => answer(server, survey, 9), PATIENTLY);
  });

  test('a process hears the others again after its listening connection goes silent', async (t) => {
    const { proxy, server, admin, survey } = await startBehindProxy(t);
    const other = await startServerProcess(t, { storage: server.storage });
    const listener = await admin.listen();
    proxy.silence(/LISTEN/);
    const isHeard = () =>
      answer(other, survey, 9).then(() => listener.heard('response:new').length > 0);
    await eventually(isHeard, { ...PATIENTLY, interval: 500 });
  });

  test('jobs run again after the connection that holds their lock goes silent', async (t) => {
    const { proxy, server, admin, survey } = await startBehindProxy(t);
    const holders = `select pid from pg_locks join pg_database on database = oid
      where locktype = 'advisory' and datname = current_database()`;
    await answer(server, survey, 9);
    await erase(admin, { q: 'nowhere' });
    const before = (await server.storage.query(holders)).map(({ pid }) => pid);
    proxy.silence(/pg_try_advisory_lock/);
    const isFreed = async () =>
      (await server.storage.query(holders)).every(({ pid }) => !before.includes(pid));
    await eventually(isFreed, { ...PATIENTLY, interval: 500 });
    assert.equal((await erase(admin, { surveyId: survey.id })).done, 1);
  });

  test('a migration’s long statement is not cut off, nor a process that waits for it', async (t) => {
    const storage = await createStorage(t);
    const engine = openPostgres({ databaseUrl: storage.env.DATABASE_URL });
    onCleanup(t, engine.close);
    const waiting = `select 1 from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`;
    let starting;
    await engine.changeSchema(async (trx) => {
      starting = startServerProcess(t, { storage });
      while ((await storage.query(waiting)).length === 0)
        await sql`select pg_sleep(0.3)`.execute(trx);
      await sql`select pg_sleep(${SILENCE_LIMIT_MS / 1000 + 1})`.execute(trx);
    });
    expectStatus(await (await starting).get('/ready'), 200);
  });
});
