import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '../../domain/calendar.js';
import { newPerson } from '../support/client.js';
import { addRegion, addSite, idsOf, together } from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';
import { ENGINE } from '../support/storage.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:00:00Z' });
const invite = (admin, details) => admin.create('/invites', { role: 'staff', ...details });
const joining = ({ code }, details) => ({ code, ...newPerson('Jo'), ...details });
const join = (body, through = server) => through.post('/auth/invite', body);
const usesLeft = async (admin) => (await admin.all('/invites')).map((one) => one.usesLeft);

test('an invite gives its role and scope to as many people as it has uses', async () => {
  const admin = await server.signUp();
  const north = await addRegion(admin);
  const sites = [await addSite(admin, 'Pool', { regionId: north.id }), await addSite(admin)];
  const scope = { regionIds: [north.id], siteIds: [sites[1].id] };
  const made = await invite(admin, { role: 'manager', scope, uses: 3 });
  for (const left of [[2], [1], []]) {
    const { member } = expectStatus(await join(joining(made, { scope: null })), 201);
    assert.deepEqual([member.role, member.scope], ['manager', scope]);
    assert.deepEqual(member.siteIds, idsOf(sites).sort());
    assert.deepEqual(await usesLeft(admin), left);
  }
  expectRefusal(await join(joining(made)), 422, /invite code/);
});

test('an invite that cannot be is refused beside its field', async () => {
  const [admin, stranger] = await together(2, () => server.signUp());
  const theirs = await addSite(stranger);
  for (const [details, field] of [
    ...[0, 501, 1.5, 'many'].map((uses) => [{ uses }, 'uses']),
    [{ role: 'admin', uses: 2 }, 'uses'],
    [{ role: 'admin', scope: { siteIds: [] } }, 'scope'],
    [{ scope: { siteIds: [theirs.id] } }, 'scope'],
    [{ scope: { sites: [] } }, 'scope'],
  ]) {
    const { fields } = expectRefusal(
      await admin.post('/invites', { role: 'staff', ...details }),
      422,
    );
    assert.deepEqual(Object.keys(fields), [field]);
  }
  assert.equal((await invite(admin, { uses: '500' })).usesLeft, 500);
});

test('the list has the invites that still work, newest first, and no code', async () => {
  const admin = await server.signUp();
  const socket = await admin.listen();
  const made = [];
  for (let count = 0; count < 5; count += 1) {
    made.push(await invite(admin));
    server.clock.advance(DAY_MS);
  }
  const [expired, used, withdrawn, ...working] = made;
  server.clock.advance(2 * DAY_MS);
  expectStatus(await join(joining(used)), 201);
  expectStatus(await admin.delete(`/invites/${withdrawn.id}`), 204);

  const withoutCodes = working.reverse().map(({ code, ...listed }) => listed);
  assert.deepEqual(await admin.all('/invites', { limit: 1 }), withoutCodes);
  assert.equal(withoutCodes[0].issuedByName, 'Ada Admin');
  for (const ended of [expired, used, withdrawn]) {
    expectRefusal(await join(joining(ended)), 422);
    expectRefusal(await admin.delete(`/invites/${ended.id}`), 404);
  }
  const changes = socket.heard('records:changed').filter(({ kinds }) => kinds.includes('invites'));
  assert.equal(changes.length, 7);
});

test('of people racing for the last uses, as many get in as there are uses', async () => {
  const admin = await server.signUp();
  const servers = [server, ENGINE === 'postgres' ? await server.sibling() : server];
  const made = await invite(admin, { uses: 3 });
  const replies = await together(6, (index) => join(joining(made), servers[index % 2]));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 201, 201, 422, 422, 422]);
  assert.equal((await admin.all('/members')).length, 4);
});

test('each joiner can repeat their request, at no cost in uses, also once it has ended', async () => {
  const admin = await server.signUp();
  const made = await invite(admin, { uses: 5 });
  const bodies = ['first', 'second'].map((requestId) => joining(made, { requestId }));
  const userIdOf = async (body) => (await join(body)).body.member.userId;
  const userIds = [];
  for (const body of bodies) userIds.push(...new Set(await together(3, () => userIdOf(body))));
  assert.equal(new Set(userIds).size, 2);

  const corrected = { ...bodies[0], email: 'corrected@example.org' };
  expectRefusal(await join(corrected), 409, /first try went through/);
  expectRefusal(await join({ ...bodies[0], password: 'not their password' }), 409);
  expectRefusal(await join({ ...bodies[0], requestId: 'another' }), 409, /email/);
  assert.deepEqual(await usesLeft(admin), [3]);

  expectStatus(await admin.delete(`/invites/${made.id}`), 204);
  assert.deepEqual(await Promise.all(bodies.map(userIdOf)), userIds);
});

test('a repeat does not bring back a member who was removed', async () => {
  const admin = await server.signUp();
  const body = joining(await invite(admin, { uses: 5 }), { requestId: 'lost' });
  const { member } = expectStatus(await join(body), 201);
  expectStatus(await admin.delete(`/members/${member.userId}`), 204);
  expectRefusal(await join(body), 422);
});

test('a partly used invite ends when its admin leaves', async () => {
  const admin = await server.signUp();
  const leaver = await admin.invite('admin');
  const [theirs, ours] = [await invite(leaver, { uses: 9 }), await invite(admin)];
  expectStatus(await join(joining(theirs)), 201);
  expectStatus(await leaver.delete('/me'), 204);
  expectRefusal(await join(joining(theirs)), 422);
  assert.deepEqual(idsOf(await admin.all('/invites')), [ours.id]);
});

test('an invite whose only region is deleted covers no sites', async () => {
  const admin = await server.signUp();
  const north = await addRegion(admin);
  await addSite(admin, 'Pool', { regionId: north.id });
  const made = await invite(admin, { role: 'manager', scope: { regionIds: [north.id] } });
  expectStatus(await admin.delete(`/regions/${north.id}`), 204);
  assert.deepEqual((await admin.all('/invites'))[0].scope, { regionIds: [], siteIds: [] });
  const joiner = server.as(expectStatus(await join(joining(made)), 201));
  assert.deepEqual(await joiner.all('/sites'), []);
});
