import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { addSurvey, answerAll, idsOf, repeat, together } from '../support/fixtures.js';
import { runCommand, startServerProcess } from '../support/process.js';
import {
  lengthenStoredAnswers,
  postLongAnswers,
  stallOnPage,
  stallOnSocket,
} from './support/stalling.js';

const heapOf = (megabytes) => ({ NODE_OPTIONS: `--max-old-space-size=${megabytes}` });

async function startWithSmallHeap(t) {
  const server = await startServerProcess(t, { env: heapOf(256) });
  const admin = await server.signUp();
  return { server, admin, survey: await addSurvey(admin) };
}

test('a stalled socket is dropped for a few long events, and one that reads is not', async (t) => {
  const { server, admin, survey } = await startWithSmallHeap(t);
  const reading = await admin.listen();
  const stalled = await stallOnSocket(t, server, admin);
  // 26 MB, as the system's own buffers take several.
  for (let posted = 200; posted <= 1600; posted += 200) {
    await postLongAnswers(server, survey, 200, 'x');
    await eventually(() => assert.equal(reading.heard('response:new').length, posted));
  }
  stalled.resume();
  await eventually(() => stalled.dropped);
  assert.ok(stalled.events < 1600);
  assert.ok(reading.socket.connected);
});

test('stalled readers of the 250 KB answers that 0.1.0 stored are dropped in turn', async (t) => {
  const { server, admin, survey } = await startWithSmallHeap(t);
  const ids = (await postLongAnswers(server, survey, 200, 'x')).flat();
  await lengthenStoredAnswers(server);
  // The system's own buffers take a few pages, so each asks for more.
  const stall = () => stallOnPage(t, server, admin, 16);
  assert.ok(await (await stall()).resume(), 'one alone is waited for');
  const readers = await together(8, stall);

  const listed = await admin.all('/responses');
  assert.deepEqual(idsOf(listed).sort(), ids.sort());
  assert.ok(listed.every(({ answers }) => answers.q.length === 250_000));
  const gotAll = await Promise.all(readers.map(({ resume }) => resume()));
  assert.ok(gotAll.includes(false));
});

test('a rebuild that has sped up on short answers reads a run of long ones in parts', async (t) => {
  const { server, survey } = await startWithSmallHeap(t);
  await together(50, () => answerAll(server, survey, repeat(9, 24)));
  await server.kill('SIGTERM');
  await lengthenStoredAnswers(server, 800);
  const { code, stderr } = await runCommand(['rebuild'], { ...server.storage.env, ...heapOf(128) });
  assert.equal(code, 0, stderr);
});
