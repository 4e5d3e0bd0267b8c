import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addComment, addRule, addSurvey, addTicket, answer } from '../support/fixtures.js';
import { expectStatus } from '../support/http.js';
import { startServerProcess } from '../support/process.js';

test('the fullest log holds no token, password, key, code, email or comment', async (t) => {
  const server = await startServerProcess(t, { env: { LOG_LEVEL: 'debug' } });
  const words = 'confidential';
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  const { intakeKey } = survey;
  const invite = await admin.create('/invites', { role: 'staff' });
  const reset = (await admin.post(`/members/${admin.userId}/reset-code`)).body;
  await admin.listen();
  await addRule(admin, { autoTicket: true });
  await answer(server, survey, 1, { comment: words, answers: { q1: words } });
  await addComment(admin, await addTicket(admin, { description: words }), words);
  await admin.read('/responses', { q: words });

  // Refusals and failures are where a request's content usually reaches a log.
  await server.post('/auth/signin', { email: admin.email, password: `${words}-password` });
  await server.intake({ intakeKey, score: 99, comment: words });
  await server.request('POST', '/intake', { raw: `{"comment": ${words}, "k": "${intakeKey}"` });
  await server.get('/intake', { intakeKey, comment: words });
  await server.get('/nowhere', { token: admin.token });
  await server.connect({ auth: { token: words } }).catch(() => {});
  await server.storage.query('alter table responses rename to misplaced');
  expectStatus(await server.intake({ intakeKey, score: 1, comment: words }), 500);
  expectStatus(await admin.get('/responses', { q: words }), 500);

  const { stdout, stderr } = await server.kill('SIGTERM');
  const log = stdout + stderr;
  assert.match(log, /no such table|does not exist/, 'the failure itself is logged');
  const { token, password, email } = admin;
  for (const secret of [token, password, email, intakeKey, invite.code, reset.code, words]) {
    assert.equal(
      log.split('\n').find((line) => line.includes(secret)),
      undefined,
    );
  }
});
