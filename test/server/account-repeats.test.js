import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newPerson } from '../support/client.js';
import { together } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const password = 'a new password';
const sender = (send, path, body) => (changes) =>
  send(path, { ...body, password, requestId: 'lost', ...changes });

const WAYS = {
  'Sign up': async () =>
    sender(server.post, '/auth/signup', { ...newPerson('Jo'), organisationName: 'Inn' }),
  async Join(admin) {
    const { code } = await admin.create('/invites', { role: 'staff' });
    return sender(server.post, '/auth/invite', { ...newPerson('Jo'), code });
  },
  async Reset(admin) {
    const { userId } = await admin.invite('staff');
    const { code } = await admin.create(`/members/${userId}/reset-code`);
    return sender(server.post, '/auth/reset', { code });
  },
  'Change password': async (admin) =>
    sender(admin.patch, '/me', { currentPassword: admin.password }),
};

const memberOf = async ({ body }) =>
  body.token ? (await server.as(body).read('/me')).member : body;

for (const [way, prepare] of Object.entries(WAYS)) {
  test(`${way} can be repeated, only with its own requestId and password`, async () => {
    const send = await prepare(await server.signUp());
    const member = await memberOf(await send());
    const repeat = await send();
    expectStatus(repeat, 200);
    assert.deepEqual(await memberOf(repeat), member);

    expectRefusal(await send({ password: 'another password' }), 409, /first try went through/);
    for (const requestId of [undefined, 'another']) {
      expectRefusal(await send({ requestId }), way === 'Sign up' ? 409 : 422);
    }
    await server.signIn({ email: member.email, password });
  });

  test(`${way} can be repeated while the first try is still under way`, async () => {
    const send = await prepare(await server.signUp());
    const members = await together(3, () => send().then(memberOf));
    assert.ok(members[0].userId, members[0].message);
    assert.deepEqual(members.slice(1), [members[0], members[0]]);
  });
}

test('a repeat does not get round a later change of password, or a removal', async () => {
  const admin = await server.signUp();
  const send = await WAYS.Join(admin);
  const member = server.as((await send()).body);
  await member.change('/me', { currentPassword: password, password: 'a later password' });
  expectRefusal(await send(), 422);
  expectRefusal(await send({ password: 'a later password' }), 422);
  expectStatus(await admin.delete(`/members/${member.userId}`), 204);
  expectRefusal(await send(), 422);
});
