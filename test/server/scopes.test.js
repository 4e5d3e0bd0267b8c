// The contract's table of who sees what is restated here on purpose, apart from domain/sight.js.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS } from '../../domain/calendar.js';
import { exactKpi } from '../support/exact-kpi.js';
import { eventually } from '../support/eventually.js';
import {
  addRegion,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  idsOf,
  together,
} from '../support/fixtures.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T00:00:00Z' });
const admin = await server.signUp();
const regions = await together(3, (index) => addRegion(admin, `Region ${index}`));
const sites = await together(6, (index) =>
  addSite(admin, `Site ${index}`, { regionId: regions[index % 3].id }),
);
const survey = await addSurvey(admin, { siteIds: idsOf(sites) });
const members = await together(4, (index) => admin.invite(index % 2 ? 'staff' : 'manager'));
await addRule(admin, { threshold: 3, autoTicket: true });
await addRule(admin, { threshold: 6 });
await addRule(admin, { type: 'unresolved_ticket_over', threshold: 10 });
await addTicket(admin);
const sockets = new Map();
for (const member of [admin, ...members]) sockets.set(member, await member.listen());

const pick = (items, number) => items[number % items.length];
const pickId = (items, number) => pick([...idsOf(items), null], number);
const someIds = (items, bits) => idsOf(items).filter((_, index) => (bits >> index) & 1);
const ticketsOf = async (member, filter) => [
  ...(await member.all('/tickets', { ...filter, limit: 9 })),
  ...(await member.all('/tickets', { ...filter, segment: 'resolved' })),
];

async function readEverything() {
  const paths = ['sites', 'members', 'responses', 'alerts'];
  const lists = await Promise.all(paths.map(async (name) => [name, await admin.all(`/${name}`)]));
  return { ...Object.fromEntries(lists), tickets: await ticketsOf(admin) };
}

function sightOf({ userId }, everything) {
  const { role, scope } = everything.members.find((member) => member.userId === userId);
  const regionOf = (siteId) => everything.sites.find(({ id }) => id === siteId)?.regionId;
  const site = (id) =>
    !scope || scope.siteIds.includes(id) || scope.regionIds.includes(regionOf(id));
  const isManager = role === 'manager';
  const isOffered = ({ assigneeId, resolvedAt }) => scope !== null && !assigneeId && !resolvedAt;
  const ticket = (one) =>
    one.assigneeId === userId || (site(one.siteId) && (isManager || isOffered(one)));
  const ticketWith = (id) => everything.tickets.find((one) => one.id === id);
  const event = ({ ticketId }) => ticketId !== null && ticket(ticketWith(ticketId));
  const alert = (one) =>
    isManager ? site(one.siteId) || ticketWith(one.ticketId)?.assigneeId === userId : event(one);
  return {
    isManager,
    site,
    ticket,
    event,
    alert,
    response: (one) => isManager && site(one.siteId),
  };
}

const changeTicket =
  (changes) =>
  ({ tickets }, which, to) =>
    admin.patch(`/tickets/${pick(tickets, which).id}`, changes(to));

const STEPS = [
  (_, site, score) =>
    together(3, (index) =>
      answer(server, survey, (score + 4 * index) % 11, { siteId: pickId(sites, site) }),
    ),
  (_, site, score) =>
    answer(server, survey, score % 6, { siteId: pickId(sites, site), comment: 'Cold' }),
  ({ responses }, which, site) =>
    addTicket(admin, { responseId: pickId(responses, which), siteId: pickId(sites, site) }),
  changeTicket((to) => ({ siteId: pickId(sites, to) })),
  changeTicket((to) => ({ assigneeId: pick([...members, { userId: null }], to).userId })),
  changeTicket((to) => ({ status: pick(['open', 'resolved', 'in_progress'], to) })),
  ({ tickets }, which, who) => pick(members, who).post(`/tickets/${pick(tickets, which).id}/take`),
  (_, site, region) =>
    admin.change(`/sites/${pick(sites, site).id}`, { regionId: pickId(regions, region) }),
  (_, who, bits) => {
    const scope = {
      regionIds: someIds(regions, bits),
      siteIds: someIds(sites, (bits >> 3) & (bits >> 9)),
    };
    return admin.change(`/members/${pick(members, who).userId}`, {
      scope: bits % 7 ? scope : null,
    });
  },
  (_, who, role) =>
    admin.change(`/members/${pick(members, who).userId}`, {
      role: pick(['staff', 'manager'], role),
    }),
  async (_, which, fate) => {
    if (fate % 4) return;
    const { id, name } = pick(regions, which);
    await admin.delete(`/regions/${id}`);
    regions[which % regions.length] = await addRegion(admin, name);
  },
];

let renamings = 0;

/** Everyone hears that regions changed, and so has heard all that came before. */
async function untilAllHaveHeard() {
  const counts = () =>
    [...sockets.values()].map(
      (socket) =>
        socket.heard('records:changed').filter(({ kinds }) => kinds[0] === 'regions').length,
    );
  for (let round = 0; round < 2; round += 1) {
    const before = counts();
    await eventually(async () => {
      await admin.change(`/regions/${regions[0].id}`, { name: `Renamed ${(renamings += 1)}` });
      return counts().every((count, index) => count > before[index]);
    });
  }
}

function expectHeard(member, before, now) {
  const [sees, saw] = [sightOf(member, now), sightOf(member, before)];
  const [all, own] = [sockets.get(admin).heard, sockets.get(member).heard];
  const earlier = ({ id }) => before.tickets.find((ticket) => ticket.id === id);
  const isTold = (ticket) => sees.ticket(ticket) || earlier(ticket)?.assigneeId === member.userId;
  const isLost = (ticket) => !isTold(ticket) && earlier(ticket) && saw.ticket(earlier(ticket));
  assert.deepEqual(own('response:new'), all('response:new').filter(sees.response));
  assert.deepEqual(own('ticket:updated'), all('ticket:updated').filter(isTold));
  assert.deepEqual(idsOf(own('ticket:gone')), idsOf(all('ticket:updated').filter(isLost)));
  assert.deepEqual(own('event:new'), all('event:new').filter(sees.event));
  assert.deepEqual(idsOf(own('alert:new')), idsOf(all('alert:new').filter(sees.alert)));
}

async function expectFigures(member, filter, responses) {
  const figureOf = (rows) => ({
    value: exactKpi(
      'nps',
      rows.map(({ score }) => score),
    ),
    count: rows.length,
  });
  const { value, count } = (await member.read('/kpis', filter)).nps;
  assert.deepEqual({ value, count }, figureOf(responses));
  const { distribution } = await member.read('/kpis/trend', { ...filter, kind: 'nps' });
  for (const bar of distribution) {
    assert.equal(bar.count, responses.filter(({ score }) => score === bar.score).length);
  }
  for (const [path, field] of [
    ['/kpis/sites', 'siteId'],
    ['/kpis/regions', 'regionId'],
  ]) {
    const ranking = await member.all(path, { ...filter, kind: 'nps' });
    const places = new Set(responses.map((response) => response[field]).filter(Boolean));
    assert.deepEqual(
      new Map(ranking.map((row) => [row[field], { value: row.value, count: row.count }])),
      new Map(
        [...places].map((id) => [id, figureOf(responses.filter((one) => one[field] === id))]),
      ),
    );
  }
}

async function expectListed(member, everything, regionId) {
  const sees = sightOf(member, everything);
  const filter = regionId ? { regionId } : {};
  const region = everything.sites.filter((site) => !regionId || site.regionId === regionId);
  const visible = (records, isSeen) =>
    records.filter((one) => isSeen(one) && (!regionId || idsOf(region).includes(one.siteId)));
  assert.deepEqual(
    await member.all('/sites', filter),
    region.filter(({ id }) => sees.site(id)),
  );
  assert.deepEqual(await ticketsOf(member, filter), visible(everything.tickets, sees.ticket));
  assert.deepEqual(
    idsOf(await member.all('/alerts', { ...filter, limit: 30 })),
    idsOf(visible(everything.alerts, sees.alert)),
  );
  if (!sees.isManager) return;
  const responses = visible(everything.responses, sees.response);
  assert.deepEqual(await member.all('/responses', { ...filter, limit: 30 }), responses);
  assert.deepEqual(
    (await member.read(`/surveys/${survey.id}`)).siteIds,
    survey.siteIds.filter(sees.site),
  );
  await expectFigures(member, filter, responses);
}

test('each member’s lists, figures and events equal the whole, filtered in memory', async () => {
  for (const [index, { userId }] of members.entries()) {
    await admin.change(`/members/${userId}`, { scope: { regionIds: [pick(regions, index).id] } });
  }
  await untilAllHaveHeard();
  const numbers = fc.noBias(fc.array(fc.nat(2 ** 16), { minLength: 4, maxLength: 4 }));
  let [everything, lost] = [await readEverything(), 0];
  for (const [step, first, second, region] of fc.sample(numbers, seeded(120))) {
    for (const { events } of sockets.values()) events.length = 0;
    const before = everything;
    server.clock.advance(HOUR_MS);
    await pick(STEPS, step)(before, first, second);
    await untilAllHaveHeard();
    everything = await readEverything();
    for (const member of members) {
      expectHeard(member, before, everything);
      lost += sockets.get(member).heard('ticket:gone').length;
    }
    const regionId = region % 2 ? pick(regions, region).id : null;
    await Promise.all(members.map((member) => expectListed(member, everything, regionId)));
  }
  assert.ok(lost > 0 && everything.alerts.length > 30, `${lost} tickets went out of sight`);
});

test('mark all read covers what the member saw then, however their scope changes', async () => {
  const unreadOf = async (member) =>
    idsOf(await member.all('/alerts', { unread: true, limit: 20 }));
  const numbers = fc.noBias(fc.tuple(fc.nat(7), fc.nat(6), fc.boolean()));
  for (const role of ['manager', 'staff']) {
    const member = await admin.invite(role);
    const read = new Set();
    for (const [bits, site, marksAll] of fc.sample(numbers, seeded(14))) {
      const scope = bits === 7 ? null : { siteIds: someIds(sites, bits << (site % 4)) };
      await admin.change(`/members/${member.userId}`, { scope });
      await answer(server, survey, 0, { siteId: pickId(sites, site) });
      const everything = await readEverything();
      const seen = idsOf(everything.alerts.filter(sightOf(member, everything).alert));
      const unread = seen.filter((id) => !read.has(id));
      assert.deepEqual(await unreadOf(member), unread);
      assert.equal((await member.read('/alerts')).unreadCount, Math.min(unread.length, 100));
      if (!marksAll) continue;
      await member.post('/alerts/read-all');
      for (const id of seen) read.add(id);
    }
    assert.ok(read.size > 0);
  }
});

test('an overdue alert stays at its site, without the title of a ticket that has left', async () => {
  const owner = await server.signUp();
  const [here, there] = [await addSite(owner, 'Here'), await addSite(owner, 'There')];
  const manager = await owner.invite('manager');
  await owner.change(`/members/${manager.userId}`, { scope: { siteIds: [here.id] } });
  await addRule(owner, { type: 'unresolved_ticket_over', threshold: 1 });
  const { id } = await addTicket(owner, { title: 'Leak', siteId: here.id });
  server.clock.advance(2 * HOUR_MS);
  await server.sweepRules();
  const messages = async () => (await manager.all('/alerts')).map(({ message }) => message);
  assert.deepEqual(await messages(), ['Ticket #1 at Here is unresolved after 1 hour: Leak']);
  await owner.change(`/tickets/${id}`, { siteId: there.id, title: 'Secret' });
  assert.deepEqual(await messages(), ['Ticket #1 at Here is unresolved after 1 hour']);
});
