// Several sites are read one way when they have few rows and another when they have many.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { matchesResponseFilter } from '../../domain/responses.js';
import { matchesTicketFilter } from '../../domain/tickets.js';
import { storeMany, times } from '../support/bulk.js';
import { addRule, addSite, addSurvey, idsOf, setScope, together } from '../support/fixtures.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after });
const admin = await server.signUp();
const manager = await admin.invite('manager');
const siteIds = idsOf(await together(5, (index) => addSite(admin, `Site ${index}`)));
const surveys = [await addSurvey(admin), await addSurvey(admin, { kind: 'csat' })];
await addRule(admin, { threshold: 3, autoTicket: true });
await storeMany(
  server,
  admin,
  times(6000, (index) => ({
    intakeKey: surveys[Number(index % 7 === 0)].intakeKey,
    siteId: siteIds[index % 53 ? index % 3 : 3 + Math.sign(index % 3)],
    score: index % 4 ? 1 : 5,
    comment: index % 5 === 0 && index < 2000 ? 'No soap' : null,
  })),
);
const [responses, tickets, alerts] = await Promise.all(
  ['/responses', '/tickets', '/alerts'].map((path) => admin.all(path)),
);

for (const [name, own] of Object.entries({
  'no sites': [],
  'one quiet site': siteIds.slice(4),
  'two quiet sites': siteIds.slice(3),
  'two busy sites': siteIds.slice(0, 2),
})) {
  test(`a manager of ${name} pages through exactly their rows`, async () => {
    await setScope(admin, manager, { siteIds: own });
    async function expectList(path, all, filter, matches = () => true) {
      const expected = all.filter((one) => own.includes(one.siteId) && matches(one, filter, 'UTC'));
      assert.equal(expected.length > 0, own.length > 0);
      assert.deepEqual(
        idsOf(await manager.all(path, filter)),
        idsOf(expected),
        JSON.stringify(filter),
      );
    }
    for (const filter of [
      { limit: 50 },
      { q: 'soap', limit: 20 },
      { kind: 'csat' },
      { kind: 'nps', minScore: 5, q: 'no' },
    ]) {
      await expectList('/responses', responses, filter, matchesResponseFilter);
    }
    for (const filter of [{}, { q: 'soap' }, { assigneeId: 'none', priority: 'high' }]) {
      await expectList('/tickets', tickets, filter, matchesTicketFilter);
    }
    for (const filter of [{}, { unread: true, type: 'single_score_below' }]) {
      await expectList('/alerts', alerts, filter);
    }
  });
}
