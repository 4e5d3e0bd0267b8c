import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { addRule, addSite, addSurvey, answer, createTeam, together } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, openRow, openSetting, openTab, pick, see, tap } from './support/controls.js';
import { applyFilters, expectRows, listOn, rowsOf, scrollBy } from './support/lists.js';
import { networkOf, SLOW_MS } from './support/network.js';

test('open screens follow what another admin does', async (t) => {
  const { server, open } = await startApp(t);
  const ada = await server.signUp();
  const page = await open({ as: await ada.invite('admin', 'Bo Admin') });
  await networkOf(page, { latency: SLOW_MS });

  await see(page, 'No surveys yet');
  await page.waitForLoadState('networkidle');
  const survey = await addSurvey(ada);
  await button(page, /^NPS/).waitFor();

  await openSetting(page, 'Surveys');
  await openRow(page, 'Guest stay');
  await see(page, survey.intakeKey);
  const { body: rotated } = await ada.post(`/surveys/${survey.id}/rotate-key`);
  await see(page, rotated.intakeKey);
  await tap(page, 'Back');
  await tap(page, 'Back');

  await openSetting(page, 'Members');
  await see(page, 'Ada Admin');
  const jo = await ada.invite('staff', 'Jo Joiner');
  const row = page.getByRole('button').filter({ hasText: 'Jo Joiner' });
  await see(row, 'Staff');
  await ada.change(`/members/${jo.userId}`, { role: 'manager' });
  await see(row, 'Manager');
});

test('a renamed site, and alerts read on another device, change in place', async (t) => {
  const { server, open } = await startApp(t, { env: { RATE_LIMITS: 'off' } });
  const { admin, manager } = await createTeam(server);
  const [survey, site] = [await addSurvey(admin), await addSite(admin, 'Lobby')];
  await addRule(admin, { autoTicket: true });
  await together(40, (index) =>
    answer(server, survey, 2, { siteId: site.id, comment: `No ${index}` }),
  );
  const rename = (name) => admin.change(`/sites/${site.id}`, { name });
  const [page, tablet] = [await open({ as: manager }), await open({ as: manager })];

  await openTab(tablet, 'Tickets');
  await button(tablet, /^#1 /).waitFor();
  await openTab(page, 'Feed');
  await applyFilters(page, () => pick(page, 'Site', 'Lobby'));
  const feed = listOn(page, 'Responses');
  const reading = await scrollDown(feed);
  await rename('Atrium');
  await expectRows(
    feed,
    /(.*)/,
    reading.map((name) => name.replace('Lobby', 'Atrium')),
  );
  await button(page, 'Remove filter: Atrium').waitFor();
  await button(tablet, /^#1 /).getByText('Atrium').waitFor();

  for (const device of [page, tablet]) await openTab(device, 'Alerts');
  const alerts = listOn(page, 'Alerts');
  const unread = await scrollDown(alerts);
  await tap(tablet, 'Mark all read');
  await page.getByRole('tab', { name: 'Alerts', exact: true }).waitFor();
  await eventually(async () =>
    assert.ok((await rowsOf(alerts)).includes(unread[2].replace('Unread: ', ''))),
  );
});

/** Gives the rows then in view. */
async function scrollDown(list) {
  const inView = async () => {
    const rows = await rowsOf(list);
    return rows.length > 5 && rows;
  };
  await eventually(inView);
  await scrollBy(list, 1500);
  return eventually(inView);
}

test('a burst of changes costs one read after the one under way', async (t) => {
  const { server, open } = await startApp(t, { env: { RATE_LIMITS: 'off' } });
  const admin = await server.signUp();
  const survey = await addSurvey(admin);
  await Promise.all([addRule(admin), addSite(admin, 'Lobby')]);
  const page = await open({ as: admin });
  await openSetting(page, 'Sites');
  await see(page, 'Lobby');

  const reads = [];
  await page.route(
    ({ pathname, searchParams }) => pathname === '/sites' && !searchParams.has('limit'),
    async (route) => {
      const response = await route.fetch();
      const isFirst = reads.push(() => route.fulfill({ response })) === 1;
      if (!isFirst) await route.fulfill({ response });
    },
  );
  await addSite(admin, 'Branch');
  await eventually(() => reads.length === 1);
  await together(200, (index) => addSite(admin, `Branch ${index}`));
  await addSite(admin, 'Annex');
  // Events come in order, so by the time this alert is fetched, all the changes have been heard.
  const heard = page.waitForRequest(/\/alerts/);
  await answer(server, survey, 0);
  await heard;

  await reads[0]();
  await see(page, 'Annex');
  assert.equal(reads.length, 2);
});
