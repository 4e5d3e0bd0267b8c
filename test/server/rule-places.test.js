import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '../../domain/calendar.js';
import { storeMany } from '../support/bulk.js';
import {
  addRegion,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answerAll,
  idsOf,
  repeat,
  together,
} from '../support/fixtures.js';
import { expectRefusal, expectStatus } from '../support/http.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ after }, { now: '2026-03-10T12:20:00Z' });
const LOW_CSAT = { type: 'kpi_below', threshold: 60, windowHours: 2 };

/** Leeds and York are in the North, and Bath is in no region. */
async function threeSites() {
  const admin = await server.signUp();
  const { id: regionId } = await addRegion(admin);
  const survey = await addSurvey(admin, { name: 'Washrooms', kind: 'csat' });
  return {
    admin,
    regionId,
    survey,
    leeds: await addSite(admin, 'Leeds', { regionId }),
    york: await addSite(admin, 'York', { regionId }),
    bath: await addSite(admin, 'Bath'),
    post: (site, scores) => answerAll(server, survey, scores, { siteId: site?.id }),
    alerted: async (field) => (await admin.all('/alerts')).map((alert) => alert[field]).reverse(),
  };
}

test('a rule covers every region, pools sites, and neither groups nor assigns, unless told', async () => {
  const rule = await addRule(await server.signUp());
  const defaults = { regionId: 'any', perSite: false, groupTickets: false, assign: false };
  assert.deepEqual(rule, { ...rule, ...defaults, priority: 'high' });
});

test('a rule takes one of its organisation’s regions or a site, and keeps that region in use', async () => {
  const { admin, regionId, bath } = await threeSites();
  const path = `/alert-rules/${(await addRule(admin, { siteId: bath.id })).id}`;
  expectRefusal(await admin.patch(path, { regionId }), 422, /not both/);
  const foreign = await addRegion(await server.signUp());
  expectRefusal(await admin.patch(path, { regionId: foreign.id, siteId: 'any' }), 422, /not found/);
  assert.equal((await admin.change(path, { regionId, siteId: 'any' })).regionName, 'North');
  expectRefusal(await admin.delete(`/regions/${regionId}`), 409);
});

test('a region’s score and overdue rules cover the sites that are in it now', async () => {
  const { admin, regionId, leeds, bath, post, alerted } = await threeSites();
  await addRule(admin, { regionId });
  await addRule(admin, { type: 'unresolved_ticket_over', regionId });
  for (const site of [leeds, bath, null]) await post(site, [1]);
  await admin.change(`/sites/${leeds.id}`, { regionId: null });
  await admin.change(`/sites/${bath.id}`, { regionId });
  for (const site of [leeds, bath]) {
    await post(site, [1]);
    await addTicket(admin, { siteId: site.id });
  }
  server.clock.advance(5 * HOUR_MS);
  await server.sweepRules();
  assert.deepEqual(await alerted('siteName'), ['Leeds', 'Bath', 'Bath']);
});

test('a region’s KPI pools its own sites and no others', async () => {
  const { admin, regionId, leeds, york, bath, post, alerted } = await threeSites();
  await addRule(admin, { ...LOW_CSAT, regionId });
  await post(bath, repeat(5, 10));
  await post(leeds, [1, 1, 5]);
  await post(york, [1, 5]);
  assert.deepEqual(await alerted('message'), [
    'CSAT in North fell to 40 on Washrooms, below 60 (5 responses in the last 2 hours)',
  ]);
  assert.deepEqual(await alerted('pooledRegion'), [{ id: regionId, name: 'North' }]);
});

test('judged alone, one site’s fall is heard, where pooled it is not', async () => {
  const { admin, leeds, york, bath, post, alerted } = await threeSites();
  await addRule(admin, LOW_CSAT);
  const { id } = await addRule(admin, { ...LOW_CSAT, perSite: true });
  await post(bath, repeat(5, 30));
  await post(leeds, repeat(1, 5));
  await server.restart();
  await post(leeds, [1]);
  for (const site of [york, null]) await post(site, repeat(1, 5));
  assert.deepEqual(await alerted('siteName'), ['Leeds', 'York', null]);
  assert.match((await alerted('message'))[2], /5 responses with no site/);

  // Another threshold is another question, so it is asked afresh at each site that is in use.
  await admin.change(`/alert-rules/${id}`, { threshold: 50 });
  await admin.change(`/sites/${york.id}`, { archived: true });
  await server.sweepRules();
  assert.deepEqual((await alerted('siteName')).slice(3), [null, 'Leeds']);
  expectStatus(await admin.delete(`/alert-rules/${id}`), 204);
});

test('the sweep reaches each of many sites as good answers leave the window', async () => {
  const { admin, survey, alerted } = await threeSites();
  const sites = await together(120, (index) => addSite(admin, `Floor ${index}`));
  await addRule(admin, { ...LOW_CSAT, threshold: 50, perSite: true });
  for (const score of [5, 1]) {
    const records = sites.map(({ id }) => ({ intakeKey: survey.intakeKey, score, siteId: id }));
    await storeMany(server, admin, repeat(records, 5).flat());
    assert.deepEqual(await alerted('siteId'), []);
    server.clock.advance(1.5 * HOUR_MS);
  }
  await together(2, () => server.sweepRules());
  assert.deepEqual((await alerted('siteId')).sort(), idsOf(sites).sort());
});

test('a rule that can never fire is refused, but a stored one can be kept and switched off', async () => {
  const { admin, survey } = await threeSites();
  for (const never of [
    { type: 'kpi_below', threshold: 0, surveyId: survey.id },
    { type: 'kpi_below', threshold: -100 },
    { type: 'single_score_below', threshold: 1, surveyId: survey.id },
    { type: 'single_score_below', threshold: 0 },
  ]) {
    assert.ok(
      expectRefusal(await admin.post('/alert-rules', never), 422, /never fire/).fields.threshold,
    );
  }
  const rule = await addRule(admin, { type: 'kpi_below', threshold: 0 });
  const path = `/alert-rules/${rule.id}`;
  expectRefusal(await admin.patch(path, { surveyId: survey.id }), 422, /No CSAT is below 0/);
  assert.deepEqual(await admin.all('/alert-rules'), [rule]);

  await server.storage.query('update alert_rules set "surveyId" = ? where id = ?', [
    survey.id,
    rule.id,
  ]);
  await admin.change(path, { autoTicket: true });
  assert.equal((await admin.change(path, { threshold: 0, enabled: false })).enabled, false);
  expectRefusal(await admin.patch(path, { enabled: true }), 422, /never fire/);
});
