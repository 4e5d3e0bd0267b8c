import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hash } from '@node-rs/argon2';
import { addMember } from '../../server/accounts/member-rows.js';
import { newPerson } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { addSurvey, together } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const startLimited = (t, env) => startTestServer(t, { env: { RATE_LIMITS: 'on', ...env } });

// Documentation addresses, only ever named in a header of a request to the test server.
const [HERE, ELSEWHERE] = ['203.0.113.1', '203.0.113.2'];
const from = (address) => ({ headers: { 'x-forwarded-for': address } });

const signIn = (server, { email, password }, address = HERE) =>
  server.post('/auth/signin', { email, password }, from(address));
const guess = (server, { email }, address) =>
  signIn(server, { email, password: 'a wrong guess' }, address);

async function guessTwentyTimes(server, member) {
  for (let attempt = 0; attempt < 20; attempt++) expectRefusal(await guess(server, member), 401);
}

function expectLimited(reply, longestWait) {
  expectRefusal(reply, 429);
  assert.match(reply.headers['retry-after'], /^[1-9]\d*$/);
  assert.ok(Number(reply.headers['retry-after']) <= longestWait);
}

test('20 failed sign-ins lock that email at that address only', async (t) => {
  const server = await startLimited(t);
  const [victim, colleague] = await together(2, () => server.signUp());
  await guessTwentyTimes(server, victim);
  expectLimited(await signIn(server, victim), 600);
  expectLimited(await guess(server, { email: ` ${victim.email.toUpperCase()}` }), 600);
  expectStatus(await signIn(server, colleague), 200);
  expectStatus(await signIn(server, victim, ELSEWHERE), 200);
});

test('the lock lifts after 10 minutes', async (t) => {
  const server = await startLimited(t);
  const victim = await server.signUp();
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  await guessTwentyTimes(server, victim);
  t.mock.timers.tick(599_000);
  expectLimited(await signIn(server, victim), 1);
  t.mock.timers.tick(1001);
  expectStatus(await signIn(server, victim), 200);
});

test('guesses sent all at once get no more than 20 tries', async (t) => {
  const server = await startLimited(t);
  const victim = await server.signUp();
  const replies = await together(30, () => guess(server, victim));
  assert.equal(replies.filter(({ status }) => status === 401).length, 20);
  assert.equal(replies.filter(({ status }) => status === 429).length, 10);
});

test('successful sign-ins are not counted', async (t) => {
  const server = await startLimited(t);
  const admin = await server.signUp();
  for (let attempt = 0; attempt < 22; attempt++) expectStatus(await signIn(server, admin), 200);
});

const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('40 correct sign-ins at once all succeed, also with one wrong password left', async (t) => {
  const server = await startLimited(t);
  const admin = await server.signUp();
  assert.equal(countOf(await together(40, () => signIn(server, admin)), 200), 40);
  assert.equal(countOf(await together(19, () => guess(server, admin)), 401), 19);
  assert.equal(countOf(await together(5, () => signIn(server, admin)), 200), 5);
  const last = await together(5, () => guess(server, admin));
  assert.deepEqual([countOf(last, 401), countOf(last, 429)], [1, 4]);
});

test('700 people behind one address sign in at once', async (t) => {
  const server = await startLimited(t);
  const { organisation, password } = await server.signUp();
  // The cheapest hash there is, since the test is of the limit.
  const passwordHash = await hash(password, { memoryCost: 8, timeCost: 1 });
  const people = await together(700, (index) => ({ ...newPerson('Jo'), id: `u_${index}` }));
  await server.database.write(organisation.id, async (tx) => {
    for (const person of people) await addMember(tx, { ...person, passwordHash, role: 'staff' });
  });

  // Nobody is let in until everybody has arrived, or has been refused.
  let arrived = 0;
  const everybody = eventually(() => arrived >= 700, { timeout: 120_000 });
  const { memberByEmail } = server.database.lookups;
  t.mock.method(server.database.lookups, 'memberByEmail', (email) => {
    arrived++;
    return everybody.then(() => memberByEmail(email));
  });
  const replies = await together(700, (index) =>
    signIn(server, people[index]).finally(() => arrived++),
  );
  assert.equal(countOf(replies, 200), 700);
});

test('codes guessed all at once get no more than 300 tries', async (t) => {
  const server = await startLimited(t);
  const body = { code: 'ZZZZZZZZ', password: 'a new password' };
  const replies = await together(400, () => server.post('/auth/reset', body, from(HERE)));
  assert.deepEqual([countOf(replies, 422), countOf(replies, 429)], [300, 100]);
});

test('a reset lifts a lockout, wherever the code is entered', async (t) => {
  const server = await startLimited(t);
  const admin = await server.signUp();
  const staff = await admin.invite('staff');
  await guessTwentyTimes(server, staff);
  const { code } = await admin.create(`/members/${staff.userId}/reset-code`);
  const { password } = staff;
  expectStatus(await server.post('/auth/reset', { code, password }, from(ELSEWHERE)), 200);
  expectStatus(await signIn(server, staff), 200);
});

test('a wrong password counts wherever it is asked for', async (t) => {
  const server = await startLimited(t);
  const admin = await server.signUp();
  const currentPassword = 'a wrong guess';
  const guesses = [
    () => admin.patch('/me', { email: 'new@example.org', currentPassword }, from(HERE)),
    () => admin.patch('/me', { password: 'a new password', currentPassword }, from(HERE)),
    () => admin.delete('/organisation', { password: currentPassword }, from(HERE)),
  ];
  assert.equal(countOf(await together(21, (index) => guesses[index % 3]()), 422), 20);
  expectLimited(await signIn(server, admin), 600);
});

test('an address creates 100 organisations an hour', async (t) => {
  const server = await startLimited(t);
  const signUp = (address) =>
    server.post('/auth/signup', { ...newPerson('Jo'), organisationName: 'Inn' }, from(address));
  assert.equal(countOf(await together(105, () => signUp(HERE)), 201), 100);
  expectLimited(await signUp(HERE), 3600);
  expectStatus(await signUp(ELSEWHERE), 201);
});

test('300 failed attempts of any kind lock /auth for that address', async (t) => {
  const server = await startLimited(t);
  const admin = await server.signUp();
  const attempts = [
    () => server.post('/auth/invite', { code: 'ZZZZZZZZ', ...newPerson('Eve') }, from(HERE)),
    () => server.post('/auth/reset', { code: 'ZZZZZZZZ', password: 'a new password' }, from(HERE)),
  ];
  for (let count = 0; count < 300; count++) expectRefusal(await attempts[count % 2](), 422);
  expectLimited(await attempts[0](), 600);
  expectLimited(await signIn(server, admin), 600);
  expectStatus(await signIn(server, admin, ELSEWHERE), 200);
  expectStatus(await admin.get('/me', {}, from(HERE)), 200);
});

test('a forwarded address is believed only from a proxy in TRUST_PROXY', async (t) => {
  const server = await startLimited(t, { TRUST_PROXY: '192.0.2.7' });
  const victim = await server.signUp();
  await guessTwentyTimes(server, victim);
  expectLimited(await signIn(server, victim, ELSEWHERE), 600);
});

test('intake takes 6,000 posts a minute for each key and address', async (t) => {
  const server = await startLimited(t);
  const admin = await server.signUp();
  const [busy, quiet] = await together(2, () => addSurvey(admin));
  // Held still, so that a slow machine cannot stretch the posts over more than one minute.
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const post = ({ intakeKey }, address) => server.intake({ intakeKey, score: 9 }, from(address));
  await together(100, async () => {
    for (let count = 0; count < 60; count++) expectStatus(await post(busy, HERE), 201);
  });
  expectLimited(await post(busy, HERE), 60);
  expectStatus(await post(quiet, HERE), 201);
  expectStatus(await post(busy, ELSEWHERE), 201);
  assert.equal((await admin.read('/kpis', { surveyId: busy.id })).nps.count, 6001);
});

test('RATE_LIMITS=off lifts the limits', async (t) => {
  const server = await startLimited(t, { RATE_LIMITS: 'off' });
  const admin = await server.signUp();
  await guessTwentyTimes(server, admin);
  expectStatus(await signIn(server, admin), 200);
});
