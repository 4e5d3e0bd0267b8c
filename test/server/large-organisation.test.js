// Five days of a chain with 60 sites in 6 regions and 158 members, under the three ready rules.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tokenFor } from '../../bench/data/organisations.js';
import { createRandom } from '../../bench/data/random.js';
import { READY_RULES } from '../../domain/ready-rules.js';
import { addMember } from '../../server/accounts/member-rows.js';
import { newId } from '../../server/ids.js';
import { storeMany, times } from '../support/bulk.js';
import {
  addRegion,
  addRule,
  addSite,
  addSurvey,
  idsOf,
  setScope,
  together,
} from '../support/fixtures.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const [REGIONS, SITES, MANAGERS, STAFF] = [6, 60, 12, 145];
const QUARTER_HOURS = 5 * 24 * 4;

/** Members are stored directly, since hashing so many passwords would take most of the test. */
async function addMembers(server, admin, role, count, scopeOf) {
  const orgId = admin.organisation.id;
  return together(count, async (index) => {
    const id = newId('u');
    const row = {
      id,
      name: `${role} ${index}`,
      email: `${id}@example.org`,
      passwordHash: '',
      role,
    };
    await server.database.write(orgId, (tx) => addMember(tx, row));
    const member = await setScope(admin, { userId: id }, scopeOf(index));
    return server.as({ token: await tokenFor(server.database, orgId, id), member });
  });
}

async function createChain(server) {
  const admin = await server.signUp();
  const regions = await together(REGIONS, (index) => addRegion(admin, `Region ${index}`));
  const regionAt = (index) => regions[index % REGIONS].id;
  const sites = await together(SITES, (index) =>
    addSite(admin, `Site ${index}`, { regionId: regionAt(index) }),
  );
  const managers = await addMembers(server, admin, 'manager', MANAGERS, (index) => ({
    regionIds: [regionAt(index)],
  }));
  const staff = await addMembers(server, admin, 'staff', STAFF, (index) => ({
    siteIds: [sites[index % SITES].id],
  }));
  // The last three sites have no person.
  const personAt = new Map(sites.slice(0, -3).map(({ id }, index) => [id, staff[index]]));
  for (const [id, { userId }] of personAt)
    await admin.change(`/sites/${id}`, { assigneeId: userId });

  const washrooms = await addSurvey(admin, { name: 'Washrooms', kind: 'csat' });
  const pulse = await addSurvey(admin, { name: 'Staff pulse', kind: 'enps' });
  await addRule(admin, { ...READY_RULES.washroom, surveyId: washrooms.id });
  await addRule(admin, { ...READY_RULES.morale, surveyId: pulse.id });
  await addRule(admin, READY_RULES.complaint);
  return { admin, sites, managers, personAt, washrooms, pulse };
}

/**
 * One visitor in 25 complains of nothing much, and all do while a toilet is blocked. A site's person
 * takes about five hours to put things right. The first site's employees are unhappy.
 */
async function liveThrough(server, { admin, sites, personAt, washrooms, pulse }) {
  const random = createRandom(seeded().seed);
  const blocked = new Set();

  function answersAt({ id: siteId }, index) {
    if (random.chance(0.002)) blocked.add(siteId);
    const visit = () => ({
      intakeKey: washrooms.intakeKey,
      siteId,
      score: random.pick(blocked.has(siteId) || random.chance(0.04) ? [1, 2] : [3, 4, 5, 5]),
    });
    const mood = random.pick(index === 0 ? [3, 5, 6] : [8, 9, 10]);
    const employee = { intakeKey: pulse.intakeKey, siteId, score: mood };
    return [...times(random.pick([0, 1, 2]), visit), ...(random.chance(0.08) ? [employee] : [])];
  }

  for (let quarter = 0; quarter < QUARTER_HOURS; quarter += 1) {
    server.clock.advance(15 * 60_000);
    await server.sweepRules();
    const hour = new Date(server.clock.now()).getUTCHours();
    if (hour < 8 || hour >= 20) continue;
    await storeMany(server, admin, sites.flatMap(answersAt));
    for (const { id, siteId, assigneeId } of await admin.all('/tickets')) {
      if (!assigneeId || !random.chance(0.05)) continue;
      await personAt.get(siteId).change(`/tickets/${id}`, { status: 'resolved' });
      blocked.delete(siteId);
    }
  }
}

test('each ticket reaches its site’s person, and each manager gets only their region’s alerts', async (t) => {
  const server = await startTestServer(t, { now: '2026-03-09T00:00:00Z' });
  const chain = await createChain(server);
  const { admin, sites, managers, personAt, washrooms } = chain;
  const sockets = await Promise.all(managers.map((manager) => manager.listen()));
  await liveThrough(server, chain);

  const tickets = [
    ...(await admin.all('/tickets')),
    ...(await admin.all('/tickets', { segment: 'resolved' })),
  ];
  for (const { siteId, assigneeId } of tickets)
    assert.equal(assigneeId, personAt.get(siteId)?.userId ?? null);
  const complaints = await admin.all('/responses', { surveyId: washrooms.id, maxScore: 2 });
  assert.equal(
    tickets.reduce((sum, { responseCount }) => sum + responseCount, 0),
    complaints.length,
  );
  assert.ok(tickets.length < complaints.length / 2);

  const alerts = await admin.all('/alerts');
  const regionOf = new Map(sites.map(({ id, regionId }) => [id, regionId]));
  for (const [index, manager] of managers.entries()) {
    const [regionId] = manager.member.scope.regionIds;
    const theirs = idsOf(alerts.filter(({ siteId }) => regionOf.get(siteId) === regionId));
    assert.deepEqual(idsOf(await manager.all('/alerts')), theirs);
    await sockets[index].waitFor('alert:new', ({ id }) => id === theirs[0]);
    assert.deepEqual(idsOf(sockets[index].heard('alert:new')).reverse(), theirs);
  }
  const ofType = (type) => alerts.filter((alert) => alert.type === type);
  assert.deepEqual(
    ofType('kpi_below').map(({ siteId }) => siteId),
    [sites[0].id],
  );

  const counts = {
    answers: (await admin.read('/responses', { limit: 1 })).items[0].seq,
    complaints: complaints.length,
    tickets: tickets.length,
    unassigned: tickets.filter(({ assigneeId }) => !assigneeId).length,
    alerts: alerts.length,
    repeats: alerts.filter((alert) => alert.repeat).length,
    overdue: ofType('unresolved_ticket_over').length,
    alertsByRegion: sockets.slice(0, REGIONS).map((socket) => socket.heard('alert:new').length),
  };
  t.diagnostic(JSON.stringify(counts));
});
