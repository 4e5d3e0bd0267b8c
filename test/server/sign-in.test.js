import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { newPerson } from '../support/client.js';
import { together } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const trySignUp = (details) =>
  server.post('/auth/signup', { ...newPerson('Ada'), organisationName: 'Inn', ...details });

test('signing up makes the admin of a new, empty organisation', async () => {
  const admin = await server.signUp({
    name: 'Ada',
    organisationName: 'Inn',
    timeZone: 'Asia/Tokyo',
  });
  const { member, organisation } = admin;
  const now = new Date(server.clock.now()).toISOString();
  assert.deepEqual(member, {
    userId: organisation.ownerId,
    orgId: organisation.id,
    name: 'Ada',
    email: admin.email,
    role: 'admin',
    scope: null,
    pushEnabled: true,
    joinedAt: now,
  });
  assert.deepEqual(organisation, {
    id: member.orgId,
    name: 'Inn',
    timeZone: 'Asia/Tokyo',
    utcOffset: 540,
    ownerId: member.userId,
    erasures: 0,
    createdAt: now,
  });
  assert.deepEqual(await admin.read('/me'), { member, organisation });
  for (const list of ['/sites', '/surveys', '/responses', '/tickets', '/alert-rules']) {
    assert.deepEqual(await admin.read(list), { items: [], nextCursor: null }, list);
  }
});

test('the time zone is UTC unless the device names one', async () => {
  assert.equal((await server.signUp()).organisation.timeZone, 'UTC');
});

test('a refused sign-up names each field at fault', async () => {
  const { fields } = expectRefusal(
    await trySignUp({ name: ' ', email: 'ada', password: 'short' }),
    422,
  );
  assert.deepEqual(Object.keys(fields).sort(), ['email', 'name', 'password']);
});

test('passwords have 8 to 200 characters, counted in code points', async () => {
  for (const password of ['😀'.repeat(7), 'x'.repeat(201)]) {
    expectRefusal(await trySignUp({ password }), 422, /password/i);
  }
  for (const password of ['x'.repeat(8), '😀'.repeat(200)]) {
    const admin = await server.signUp({ password });
    assert.equal((await server.signIn(admin)).userId, admin.userId);
  }
});

test('emails ignore letter case and surrounding spaces', async () => {
  const admin = await server.signUp({ email: ' Grace@Example.org ' });
  const again = await server.signIn({ ...admin, email: 'GRACE@example.ORG\t' });
  assert.deepEqual([again.member, again.organisation], [admin.member, admin.organisation]);
  expectRefusal(await trySignUp({ email: 'grace@example.org' }), 409, /email/i);
});

test('simultaneous sign-ups with one email make one organisation', async () => {
  const details = { email: 'race@example.org', organisationName: 'Raced Inn' };
  const replies = await together(4, () => trySignUp(details));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409, 409, 409]);
  assert.equal(JSON.stringify(await server.storage.dump()).split('Raced Inn').length - 1, 1);
});

test('a failed sign-in does not say whether the email or the password was wrong', async () => {
  const { email, password } = await server.signUp();
  const wrongPassword = await server.post('/auth/signin', { email, password: 'not the password' });
  const wrongEmail = await server.post('/auth/signin', { email: 'nobody@example.org', password });
  assert.deepEqual(expectRefusal(wrongPassword, 401), expectRefusal(wrongEmail, 401));
});

test('passwords are stored as argon2id hashes, and tokens and reset codes never in the clear', async () => {
  const admin = await server.signUp({ password: 'a telling password' });
  const { userId } = await admin.invite('staff');
  const { code } = await admin.create(`/members/${userId}/reset-code`);
  const stored = JSON.stringify(await server.storage.dump());
  assert.ok(stored.includes('$argon2id$'));
  for (const secret of [admin.password, admin.token, code])
    assert.ok(!stored.includes(secret), secret);
});

test('signing out ends that token and no other', async () => {
  const phone = await server.signUp();
  const tablet = await server.signIn(phone);
  await phone.read('/me');
  expectStatus(await phone.post('/auth/signout'), 204);
  expectRefusal(await phone.get('/me'), 401);
  expectStatus(await tablet.get('/me'), 200);
});

test('a token expires after 90 days unused, and each use keeps it alive', async () => {
  const used = await server.signUp();
  const idle = await server.signIn(used);
  await idle.read('/me');
  server.clock.advance(89 * DAY_MS);
  expectStatus(await used.get('/me'), 200);
  server.clock.advance(DAY_MS + 1);
  expectRefusal(await idle.get('/me'), 401);
  server.clock.advance(87 * DAY_MS);
  expectStatus(await used.get('/me'), 200);
});

test('a member changes their name and notification setting', async () => {
  const admin = await server.signUp();
  const member = await admin.change('/me', { name: 'Ada L', pushEnabled: false, role: 'staff' });
  assert.deepEqual(member, { ...admin.member, name: 'Ada L', pushEnabled: false });
  assert.deepEqual((await admin.read('/me')).member, member);
});

test('changing the password needs the current one', async () => {
  const admin = await server.signUp();
  const password = 'a new password';
  for (const currentPassword of [undefined, 'not the password']) {
    const refusal = expectRefusal(
      await admin.patch('/me', { name: 'Eve', password, currentPassword }),
      422,
    );
    assert.ok(refusal.fields.currentPassword);
  }
  assert.deepEqual((await server.signIn(admin)).member, admin.member);

  await admin.change('/me', { password, currentPassword: admin.password });
  expectStatus(await admin.get('/me'), 200);
  expectRefusal(
    await server.post('/auth/signin', { email: admin.email, password: admin.password }),
    401,
  );
  await server.signIn({ email: admin.email, password });
});

test('an admin renames the organisation and changes its zone to a real one', async () => {
  const admin = await server.signUp();
  const changes = { name: 'Grand Inn', timeZone: 'Asia/Kathmandu' };
  const changed = { ...admin.organisation, ...changes, utcOffset: 345 };
  assert.deepEqual(await admin.change('/organisation', changes), changed);
  expectRefusal(await admin.patch('/organisation', { timeZone: 'Europe/Atlantis' }), 422, /zone/i);
  assert.deepEqual((await admin.read('/me')).organisation, changed);
});
