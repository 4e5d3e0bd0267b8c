import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storeMany, times } from '../support/bulk.js';
import { eventually } from '../support/eventually.js';
import { addRule, addSurvey, erase } from '../support/fixtures.js';
import { expectStatus } from '../support/http.js';
import { startServerProcess } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { ENGINE } from '../support/storage.js';

const WORDS = ['aardvark', 'bandicoot', 'capybara', 'dugong', 'echidna', 'flamingo', 'gecko'];

/** Comments of many lengths, so that rows share pages, spill over them and get moved. */
async function fill(t) {
  const server = await startTestServer(t);
  const admin = await server.signUp();
  const { intakeKey } = await addSurvey(admin);
  await addRule(admin, { autoTicket: true, threshold: 2 });
  const record = (index) => {
    const comment = `${WORDS[index % 7]} `.repeat(index % 41 ? 1 + (index % 13) : 190);
    return {
      intakeKey,
      score: index % 11,
      comment,
      answers: [['Why', comment]],
      requestId: `${index}`,
    };
  };
  await storeMany(server, admin, times(6000, record));
  return { server, admin, storage: server.storage };
}

test(
  "erased words are not in SQLite's files once the server has stopped",
  { skip: ENGINE !== 'sqlite' },
  async (t) => {
    const { server, admin, storage } = await fill(t);
    for (const q of WORDS.slice(1)) await erase(admin, { q });
    await server.stop();
    assert.deepEqual(await storage.filesWith(WORDS[0]), ['survey-feedback.db']);
    for (const word of WORDS.slice(1)) assert.deepEqual(await storage.filesWith(word), [], word);
  },
);

test('an organisation whose deletion is killed midway still leaves nothing', async (t) => {
  const { server: filled, admin, storage } = await fill(t);
  await filled.stop();
  const server = await startServerProcess(t, { storage });
  expectStatus(await server.as(admin).delete('/organisation', { password: admin.password }), 204);
  await eventually(async () => (await storage.query('select 1 from alerts limit 1')).length === 0);
  await server.kill();
  assert.ok((await storage.tablesWith(WORDS[0])).includes('responses'));

  await server.start();
  await eventually(async () => (await storage.rows('organisations')).length === 0, {
    timeout: 120_000,
  });
  assert.deepEqual(await storage.tablesWith(admin.organisation.id), []);
  for (const terms of ['response_terms', 'ticket_terms'])
    assert.deepEqual(await storage.rows(terms), []);
  await server.signUp({ email: admin.email });
  await server.kill('SIGTERM');
  for (const word of WORDS) assert.deepEqual(await storage.filesWith(word), [], word);
});
