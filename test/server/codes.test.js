import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { newPerson } from '../support/client.js';
import { createTeam, together } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const join = (code, details) =>
  server.post('/auth/invite', { code, ...newPerson('Jo'), ...details });
const reset = (code, password = 'a new password') => server.post('/auth/reset', { code, password });
const inviteFrom = (admin, role = 'staff') => admin.create('/invites', { role });
const resetCodeFor = (admin, { userId }) => admin.create(`/members/${userId}/reset-code`);
const retyped = (code) => ` ${code.toLowerCase()} `;

test('invite codes have 8 characters with no look-alikes', async () => {
  const admin = await server.signUp();
  const codes = (await together(40, () => inviteFrom(admin))).map(({ code }) => code);
  assert.equal(new Set(codes).size, 40);
  for (const code of codes) assert.match(code, /^[2-9A-HJ-NP-Z]{8}$/);
});

test('an invite joins its organisation in its role, once, however the code is typed', async () => {
  const admin = await server.signUp();
  const { code, role } = await inviteFrom(admin, 'manager');
  assert.equal(role, 'manager');
  const session = expectStatus(await join(retyped(code), { role: 'admin' }), 201);
  assert.equal(session.member.role, 'manager');
  assert.deepEqual(session.organisation, admin.organisation);
  assert.deepEqual((await server.as(session).read('/me')).member, session.member);
  expectRefusal(await join(code), 422, /code|invite/i);
  expectRefusal(await join('ZZZZZZZZ'), 422, /code|invite/i);
});

test('an invite stays used after its member has left', async () => {
  const { code } = await inviteFrom(await server.signUp());
  expectStatus(await server.as(expectStatus(await join(code), 201)).delete('/me'), 204);
  expectRefusal(await join(code), 422);
});

test('an invite lasts 7 days', async () => {
  const admin = await server.signUp();
  const [early, late] = await together(2, () => inviteFrom(admin));
  assert.equal(Date.parse(early.expiresAt), server.clock.now() + 7 * DAY_MS);
  server.clock.advance(7 * DAY_MS - 1);
  expectStatus(await join(early.code), 201);
  server.clock.advance(2);
  expectRefusal(await join(late.code), 422);
});

test('an email in use elsewhere is 409 and does not use up the invite', async () => {
  const [admin, stranger] = await together(2, () => server.signUp());
  const { code } = await inviteFrom(admin);
  expectRefusal(await join(code, { email: stranger.email.toUpperCase() }), 409, /email/i);
  expectStatus(await join(code), 201);
});

test('of several people using one invite at once, one gets in', async () => {
  const admin = await server.signUp();
  const { code } = await inviteFrom(admin);
  const replies = await together(4, () => join(code));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422, 422, 422]);
  assert.equal((await admin.all('/members')).length, 2);
});

test('a reset code sets a new password and ends the member’s other tokens and sockets', async () => {
  const { admin, staff } = await createTeam(server);
  const socket = await staff.listen();
  const { code } = await resetCodeFor(admin, staff);
  expectRefusal(await reset(code, 'short'), 422, /password/i);

  const session = expectStatus(await reset(retyped(code)), 200);
  assert.deepEqual([session.member, session.organisation], [staff.member, staff.organisation]);
  expectStatus(await server.as(session).get('/me'), 200);
  expectRefusal(await staff.get('/me'), 401);
  assert.equal(await socket.closed(), 'io server disconnect');
  expectRefusal(
    await server.post('/auth/signin', { email: staff.email, password: staff.password }),
    401,
  );
  await server.signIn({ email: staff.email, password: 'a new password' });
  expectStatus(await admin.get('/me'), 200);
});

test('a reset code works once, also when used twice at the same moment', async () => {
  const admin = await server.signUp();
  const { code } = await resetCodeFor(admin, await admin.invite('staff'));
  const replies = await together(3, () => reset(code));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422, 422]);
});

test('a reset code lasts 24 hours', async () => {
  const { admin, manager, staff } = await createTeam(server);
  const [early, late] = [await resetCodeFor(admin, manager), await resetCodeFor(admin, staff)];
  assert.equal(Date.parse(early.expiresAt), server.clock.now() + DAY_MS);
  server.clock.advance(DAY_MS - 1);
  expectStatus(await reset(early.code), 200);
  server.clock.advance(2);
  expectRefusal(await reset(late.code), 422);
});

test('a removed member’s reset code is worthless, and neither kind of code does the other’s job', async () => {
  const { admin, staff } = await createTeam(server);
  const { code } = await resetCodeFor(admin, staff);
  expectRefusal(await join(code), 422);
  expectRefusal(await reset((await inviteFrom(admin)).code), 422);
  expectStatus(await admin.delete(`/members/${staff.userId}`), 204);
  expectRefusal(await reset(code), 422);
});

test('codes made by an admin stop working when they are no longer one', async () => {
  const admin = await server.signUp();
  const demoted = await admin.invite('admin');
  const [invite, resetCode] = [
    await inviteFrom(demoted, 'admin'),
    await resetCodeFor(demoted, admin),
  ];
  await admin.change(`/members/${demoted.userId}`, { role: 'manager' });
  expectRefusal(await join(invite.code), 422);
  expectRefusal(await reset(resetCode.code), 422);
});

const NEW_PASSWORD_BY = {
  'a change': (member) =>
    member.change('/me', { password: 'a new password', currentPassword: member.password }),
  'a reset': async (member, admin) =>
    expectStatus(await reset((await resetCodeFor(admin, member)).code), 200),
};

for (const [way, setPassword] of Object.entries(NEW_PASSWORD_BY)) {
  test(`${way} of password ends the codes that the member issued, and nobody else’s`, async () => {
    const admin = await server.signUp();
    const robbed = await admin.invite('admin');
    const [invite, resetCode] = [
      await inviteFrom(robbed, 'admin'),
      await resetCodeFor(robbed, admin),
    ];
    const colleagues = await inviteFrom(admin);
    await setPassword(robbed, admin);
    expectRefusal(await join(invite.code), 422);
    expectRefusal(await reset(resetCode.code), 422);
    expectStatus(await join(colleagues.code), 201);
  });
}

test('nobody issues their own reset code', async () => {
  const admin = await server.signUp();
  expectRefusal(await admin.post(`/members/${admin.userId}/reset-code`), 403, /your own/);
});

test('an admin can tell whether a reset code still works', async () => {
  const { admin, staff } = await createTeam(server);
  const state = () => admin.read(`/members/${staff.userId}/reset-code`);
  for (const end of [reset, () => server.clock.advance(DAY_MS)]) {
    const { code, expiresAt } = await resetCodeFor(admin, staff);
    assert.deepEqual(await state(), { expiresAt });
    await end(code);
    assert.deepEqual(await state(), { expiresAt: null });
  }
});

test('ALLOW_SIGNUP=false refuses new organisations, while invites and sign-in work', async (t) => {
  const closed = await startTestServer(t);
  const admin = await closed.signUp();
  await closed.restart({ ALLOW_SIGNUP: 'false' });
  expectRefusal(
    await closed.post('/auth/signup', { ...newPerson('Eve'), organisationName: 'Inn' }),
    403,
  );
  const staff = await (await closed.signIn(admin)).invite('staff');
  assert.equal(staff.organisation.id, admin.organisation.id);
});
