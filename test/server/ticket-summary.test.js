import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayAt, HOUR_MS, MINUTE_MS, PERIODS } from '../../domain/calendar.js';
import { nextStatuses } from '../../domain/tickets.js';
import { daysEnding } from '../support/days.js';
import {
  addRegion,
  addRule,
  addSite,
  addTicket,
  createTeam,
  idsOf,
  setScope,
  together,
} from '../support/fixtures.js';
import { seeded } from '../support/seeded.js';
import { startTestServer } from '../support/server.js';

const timeZone = 'Asia/Tokyo';
const NOTHING = {
  open: 0,
  unassigned: 0,
  overdue: 0,
  opened: 0,
  resolved: 0,
  medianMinutesToResolve: null,
};

async function teamAt(t, now) {
  const server = await startTestServer(t, { now });
  return { server, ...(await createTeam(server, { timeZone })) };
}

test('open tickets are counted as of now, and the rest from the period’s first local midnight', async (t) => {
  const { server, admin, staff } = await teamAt(t, '2026-03-03T23:59:00+09:00');
  const summary = () => admin.read('/tickets/summary', { period: 7 });
  const move = ({ id }, status) => admin.change(`/tickets/${id}`, { status });
  assert.deepEqual(await summary(), NOTHING);

  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 4 });
  const [early] = await together(2, () => addTicket(admin));
  server.clock.advance(MINUTE_MS);
  const quick = await addTicket(admin);
  server.clock.advance(10 * MINUTE_MS);
  for (const ticket of [early, quick]) await move(ticket, 'resolved');
  server.clock.set('2026-03-10T12:00:00+09:00');
  await move(quick, 'closed');
  await move(await addTicket(admin, { assigneeId: staff.userId }), 'in_progress');
  await server.sweepRules();
  const counts = { open: 2, unassigned: 1, overdue: 1, opened: 2, resolved: 2 };
  assert.deepEqual(await summary(), { ...counts, medianMinutesToResolve: 11 });

  await move(early, 'open');
  const reopened = { open: 3, unassigned: 2, resolved: 1, medianMinutesToResolve: 10 };
  assert.deepEqual(await summary(), { ...counts, ...reopened });
});

test('every site is listed, and an archived one while it has open tickets', async (t) => {
  const { admin } = await teamAt(t);
  const [, busy, gone] = await Promise.all(
    ['Annex', 'Busy', 'Gone'].map((name) => addSite(admin, name)),
  );
  await addTicket(admin, { siteId: busy.id });
  for (const { id } of [busy, gone]) await admin.change(`/sites/${id}`, { archived: true });
  const listed = await admin.all('/tickets/summary/sites');
  assert.deepEqual(
    listed.map(({ siteName, open }) => `${siteName} ${open}`),
    ['Busy 1', 'Annex 0'],
  );
});

function recount(tickets, days) {
  const inPeriod = (time) => time !== null && days.includes(dayAt(time, timeZone));
  const open = tickets.filter(({ status }) => ['open', 'in_progress'].includes(status));
  const waits = tickets
    .filter(({ resolvedAt }) => inPeriod(resolvedAt))
    .map(({ createdAt, resolvedAt }) => Date.parse(resolvedAt) - Date.parse(createdAt));
  let middle = waits.toSorted((a, b) => a - b);
  while (middle.length > 2) middle = middle.slice(1, -1);
  return {
    open: open.length,
    unassigned: open.filter(({ assigneeId }) => assigneeId === null).length,
    overdue: open.filter(({ overdue }) => overdue).length,
    opened: tickets.filter(({ createdAt }) => inPeriod(createdAt)).length,
    resolved: waits.length,
    medianMinutesToResolve:
      waits.length === 0 ? null : Math.round((middle[0] + middle.at(-1)) / 2 / MINUTE_MS),
  };
}

test('the summary equals a recount of the tickets that each member can list', async (t) => {
  const { server, admin, manager, staff } = await teamAt(t, '2026-03-01T03:00:00Z');
  const regions = [await addRegion(admin, 'North'), await addRegion(admin, 'South')];
  const sites = await together(5, (at) =>
    addSite(admin, `Site ${at}`, { regionId: regions[at % 2].id }),
  );
  await addRule(admin, { type: 'unresolved_ticket_over', threshold: 100 });
  const [site, region] = [sites, regions].map((all) => fc.constantFrom(...idsOf(all)));
  const placing = fc.record({
    siteId: fc.option(site),
    assigneeId: fc.constantFrom(null, manager.userId, staff.userId),
  });
  const round = fc.record({
    hours: fc.constantFrom(1, 20, 150, 700, 1500),
    opened: fc.array(placing, { minLength: 3, maxLength: 6 }),
    changes: fc.array(fc.tuple(fc.nat(), fc.nat(), placing), { minLength: 4, maxLength: 8 }),
    move: fc.tuple(site, fc.option(region)),
    scope: fc.record({
      regionIds: fc.subarray(idsOf(regions), { maxLength: 1 }),
      siteIds: fc.subarray(idsOf(sites), { maxLength: 2 }),
    }),
    period: fc.constantFrom(...PERIODS),
    filter: fc.oneof(fc.record({ regionId: region }), fc.record({ siteId: site })),
  });

  async function expectSummaries(member, period, filter) {
    const days = daysEnding(dayAt(server.clock.now(), timeZone), period);
    const lists = ['open', 'resolved'].map((segment) =>
      member.all('/tickets', { segment, ...filter }),
    );
    const listed = (await Promise.all(lists)).flat();
    const query = { period, ...filter };
    assert.deepEqual(await member.read('/tickets/summary', query), recount(listed, days));

    const rows = (await member.all('/sites', { regionId: filter.regionId }))
      .filter(({ id }) => id === (filter.siteId ?? id))
      .map(({ id, name }) => {
        const own = listed.filter(({ siteId }) => siteId === id);
        return { siteId: id, siteName: name, ...recount(own, days) };
      })
      .sort((a, b) => b.open - a.open);
    assert.deepEqual(await member.all('/tickets/summary/sites', { ...query, limit: 2 }), rows);
  }

  const tickets = [];
  for (const step of fc.sample(fc.noBias(round), seeded(24))) {
    server.clock.advance(step.hours * HOUR_MS);
    for (const details of step.opened) tickets.push(await addTicket(admin, details));
    for (const [which, how, details] of step.changes) {
      server.clock.advance(how % HOUR_MS);
      const ticket = tickets[which % tickets.length];
      const status = nextStatuses(ticket.status).at(how % 2 ? 0 : -1);
      Object.assign(ticket, await admin.change(`/tickets/${ticket.id}`, { status, ...details }));
    }
    await server.sweepRules();
    await admin.change(`/sites/${step.move[0]}`, { regionId: step.move[1] });
    await setScope(admin, manager, step.scope);
    for (const member of [admin, manager]) {
      for (const filter of [{}, step.filter]) await expectSummaries(member, step.period, filter);
    }
  }
});
