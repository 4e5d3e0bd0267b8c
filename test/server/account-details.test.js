import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newPerson } from '../support/client.js';
import { createTeam, together } from '../support/fixtures.js';
import { expectRefusal } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const signUp = (details) =>
  server.post('/auth/signup', { ...newPerson('Jo'), organisationName: 'Inn', ...details });
const changeEmail = (member, email, currentPassword = member.password) =>
  member.patch('/me', { email, currentPassword });
const faultsOf = (reply, context) => Object.keys(expectRefusal(reply, 422, /./, context).fields);

test('a new email needs a well-formed domain, in any script', async () => {
  const admin = await server.signUp();
  const { code } = await admin.create('/invites', { role: 'staff' });
  const domains =
    'gmail,com gmail gmail..com .com gmail.com. gmail.com> gmail.c -x.org x-.org 1.2.3.44';
  for (const email of domains.split(' ').map((domain) => `jo@${domain}`)) {
    const replies = await Promise.all([
      signUp({ email }),
      server.post('/auth/invite', { ...newPerson('Jo'), code, email }),
      changeEmail(admin, email),
    ]);
    for (const reply of replies) assert.deepEqual(faultsOf(reply, email), ['email']);
  }
  for (const email of [
    "o'neill+x@mail.my-inn.example",
    'jo@münchen.example',
    'जो@उदाहरण.भारत',
    'jo@3.xn--p1ai',
  ]) {
    assert.equal((await changeEmail(admin, email)).body.email, email);
  }
});

test('a stored, mistyped email still signs in, and its member corrects it with their password', async () => {
  const admin = await server.signUp();
  await server.storage.query('update members set email = ? where id = ?', [
    'jo@example,org',
    admin.userId,
  ]);
  const jo = await server.signIn({ ...admin, email: 'jo@example,org' });
  assert.equal((await jo.change('/me', { name: 'Jo' })).email, jo.email);
  for (const wrong of ['', 'not the password']) {
    assert.deepEqual(faultsOf(await changeEmail(jo, 'jo@example.org', wrong)), ['currentPassword']);
  }
  assert.equal((await changeEmail(jo, ' Jo@Example.org')).body.email, 'jo@example.org');
  assert.equal((await server.signIn({ ...jo, email: 'jo@example.org' })).userId, jo.userId);
  expectRefusal(await server.post('/auth/signin', { email: jo.email, password: jo.password }), 401);
});

test('of members who take one email at once, one gets it', async () => {
  const admins = await together(3, () => server.signUp());
  const replies = await Promise.all(admins.map((admin) => changeEmail(admin, 'one@example.org')));
  assert.deepEqual(replies.map(({ body }) => body.code ?? body.email).sort(), [
    'email_taken',
    'email_taken',
    'one@example.org',
  ]);
});

test('members are found by email and by role', async () => {
  const { admin } = await createTeam(server);
  await admin.invite('staff', 'Lee', { email: 'night_porter@example.org' });
  const found = async (query) => (await admin.all('/members', query)).map(({ name }) => name);
  for (const q of ['Night_Porter@example.org', 'porter', 'lee @example']) {
    assert.deepEqual(await found({ q }), ['Lee'], q);
  }
  assert.deepEqual(await found({ role: 'staff' }), ['Lee', 'Sam Staff']);
});

test('a new time zone is UTC or a place, never an abbreviation or an offset', async () => {
  const admin = await server.signUp();
  for (const timeZone of [
    'BST',
    'ist',
    'EST',
    'CET',
    'GMT',
    'PST8PDT',
    '+01:00',
    'UTC+1',
    'Etc/GMT+5',
  ]) {
    for (const reply of [
      await signUp({ timeZone }),
      await admin.patch('/organisation', { name: 'Lost', timeZone }),
    ]) {
      assert.deepEqual(faultsOf(reply, timeZone), ['timeZone']);
    }
  }
  for (const timeZone of [
    'America/Argentina/Buenos_Aires',
    'Asia/Kolkata',
    'Asia/Calcutta',
    'UTC',
  ]) {
    assert.equal((await admin.change('/organisation', { timeZone })).timeZone, timeZone);
  }
});

test('a stored abbreviation keeps working, also when it is sent back unchanged', async () => {
  const admin = await server.signUp();
  await server.storage.query(`update organisations set "timeZone" = 'BST' where id = ?`, [
    admin.organisation.id,
  ]);
  const changes = { name: 'Quay Hotel', timeZone: 'BST' };
  assert.deepEqual(await admin.change('/organisation', changes), {
    ...admin.organisation,
    ...changes,
    utcOffset: 360,
  });
  assert.equal((await admin.read('/kpis')).nps.count, 0);
});

test('a member is found by an email with accents', async () => {
  const admin = await server.signUp();
  const { member } = await admin.invite('staff', 'Jo', { email: 'jo@müller.example' });
  assert.deepEqual(await admin.all('/members', { q: 'jo@müller' }), [member]);
});
