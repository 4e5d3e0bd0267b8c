import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { addSurvey } from '../support/fixtures.js';
import { startServerProcess } from '../support/process.js';
import { startWorkload } from './support/workload.js';

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`${signal} finishes a request under way, closes sockets and exits with 0`, async (t) => {
    const server = await startServerProcess(t);
    const admin = await server.signUp();
    const { intakeKey } = await addSurvey(admin);
    const listener = await admin.listen();

    // "100 Continue" shows that the server has begun the request, whose body is still to come.
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const agent = new Agent({ keepAlive: true });
    const slow = request(`${server.url}/intake`, { method: 'POST', headers, agent });
    const replied = once(slow, 'response');
    await once(slow, 'continue');

    const ended = server.kill(signal);
    await eventually(() => server.get('/health').then(({ status }) => status !== 200, Boolean));
    slow.end(JSON.stringify({ intakeKey, score: 9 }));
    const [reply] = await replied;
    assert.equal(reply.statusCode, 201);
    const { id } = await json(reply);
    assert.equal((await ended).code, 0);
    // The app reconnects by itself after any reason but this one, which means "signed out".
    assert.notEqual(await listener.closed(), 'io server disconnect');

    await server.start();
    assert.equal((await admin.read(`/responses/${id}`)).score, 9);
  });
}

test('restarts under load exit cleanly and lose nothing', async (t) => {
  const server = await startServerProcess(t);
  const workload = await startWorkload(t, server);
  for (let restart = 0; restart < 3; restart++) {
    await workload.seeMore('writes', 50);
    const { code, stderr } = await server.kill('SIGTERM');
    assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
    await server.start();
  }
  await workload.finish();
});
