import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import {
  addRegion,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answer,
  createTeam,
  setScope,
} from '../support/fixtures.js';
import { startApp } from './support/app.js';
import {
  button,
  choose,
  fill,
  openRow,
  openSetting,
  openTab,
  pick,
  see,
  tap,
  text,
} from './support/controls.js';
import { openTicket } from './support/lists.js';
import { inspectLooks } from './support/looks.js';
import { networkOf, SLOW_MS, storageOf, untilStored } from './support/network.js';

test('an organisation with one site is shown nothing of regions or scopes', async (t) => {
  const { server, open } = await startApp(t);
  const { admin } = await createTeam(server);
  await addSite(admin);
  const page = await open({ as: admin });
  async function expectNone(landmark) {
    await see(page, landmark);
    await page.waitForLoadState('networkidle');
    assert.equal(await text(page, /region|Their sites|Your sites/i).count(), 0);
  }
  await openSetting(page, 'Sites');
  await expectNone('Lobby');
  await openRow(page, 'Lobby');
  await expectNone('Person in charge');
  await page.goto(`${server.url}/app/settings/members`);
  await openRow(page, 'Sam Staff');
  await expectNone('Remove member');
  await page.goto(`${server.url}/app/settings/members/invite`);
  await expectNone('Number of people');
});

test('500 pasted sites go into regions by search and by list, and one gets its person', async (t) => {
  const { server, open } = await startApp(t);
  const { admin } = await createTeam(server);
  const page = await open({ as: admin });
  const network = await networkOf(page);
  const branches = (town) => Array.from({ length: 250 }, (_, index) => `${town} ${index + 1}`);
  const counts = async () => (await admin.all('/regions')).map(({ siteCount }) => siteCount);

  await openSetting(page, 'Sites');
  await tap(page, 'New');
  await tap(page, 'Add many at once');
  await fill(page, { 'Site names': 'Leeds 1\nDover 1\tSouth' });
  await tap(page, 'Add sites');
  await see(page, /^Line 2, “Dover 1”, has more than one cell/);
  await inspectLooks(page, 'many-sites');
  await fill(page, {
    'Site names': [...branches('Leeds'), '', ...branches('Dover'), 'leeds 7'].join('\n'),
  });
  await button(page, 'Add sites').dblclick();
  await see(page, '500 sites added');
  await see(page, 'Line 502: “leeds 7” is on an earlier line too');
  await inspectLooks(page, 'many-sites-added');
  await tap(page, 'Done');

  await tap(page, 'Group into regions');
  await see(page, 'No regions yet');
  await inspectLooks(page, 'regions-empty');
  await tap(page, 'Add region');
  await fill(page, { 'Region name': 'North' });
  await tap(page, 'Save region');
  await openRow(page, 'Choose sites');
  network.setLatency(SLOW_MS);
  await see(page, 'Dover 1');
  await fill(page, { 'Search sites': 'leeds' });
  await tap(page, 'Tick all');
  await see(page, '250 to add, 0 to remove');
  await page.getByRole('checkbox', { name: 'Leeds 2', exact: true }).click();
  await see(page, '249 to add, 0 to remove');
  await inspectLooks(page, 'region-sites');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await tap(page, 'Save sites');
  await see(page, '249 sites');
  await inspectLooks(page, 'region');
  network.setLatency(0);

  await openRow(page, 'Paste a list of sites');
  await fill(page, { 'Site names': 'Leeds 2\nYork' });
  await inspectLooks(page, 'region-paste');
  await tap(page, 'Add sites');
  await see(page, '1 site moved to the region.');
  await tap(page, 'Done');
  await see(page, '251 sites');
  await addRegion(admin, 'South');
  await tap(page, 'Back');
  await see(page, 'South');
  await inspectLooks(page, 'regions');

  await tap(page, 'Back');
  await openRow(page, 'Dover 1');
  await pick(page, 'Region', 'South');
  await pick(page, 'Person in charge', 'Sam Staff');
  await inspectLooks(page, 'site');
  await tap(page, 'Save site');
  await see(page, 'South · Sam Staff');
  await inspectLooks(page, 'sites');
  assert.deepEqual(await counts(), [251, 1]);
});

test('a region that a rule uses says why it cannot be deleted yet', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const rule = await addRule(admin, { regionId: (await addRegion(admin)).id });
  const page = await open({ as: admin });
  await openSetting(page, 'Sites');
  await tap(page, 'Regions');
  await openRow(page, 'North');
  for (const outcome of [/^An alert rule uses this region/, 'No regions yet']) {
    await tap(page, 'Delete region');
    await tap(page, 'Delete');
    await see(page, outcome);
    await admin.delete(`/alert-rules/${rule.id}`);
  }
});

test('a scope that narrows wipes an open device, and an offline one when it is back', async (t) => {
  const { server, open } = await startApp(t);
  const { admin, manager } = await createTeam(server);
  const [north, survey] = [await addRegion(admin), await addSurvey(admin)];
  await addRule(admin);
  const [sites, tickets] = [{}, {}];
  for (const [name, regionId] of [['Leeds', north.id], ['Hull', north.id], ['Dover']]) {
    const { id: siteId } = (sites[name] = await addSite(admin, name, { regionId }));
    await answer(server, survey, 1, { siteId, comment: `Cold in ${name}` });
    tickets[name] = await addTicket(admin, { siteId, title: `Leak in ${name}` });
  }

  async function openAndRead() {
    const page = await open({ as: manager });
    const network = await networkOf(page);
    for (const tab of ['Feed', 'Alerts', 'Tickets']) {
      await openTab(page, tab);
      await see(page, /Dover/);
    }
    await openTicket(page, tickets.Dover);
    await untilStored(page, 'Cold in Dover', 'Leak in Dover', 'Leak in Hull');
    return { page, network };
  }
  /** Searches covered screens too. */
  const untilForgotten = (page, words) =>
    eventually(async () => {
      assert.ok(!(await storageOf(page)).includes(words), `The device stores ${words}`);
      assert.ok(!(await page.content()).includes(words), `The page has ${words}`);
    });
  const [{ page, network }, offline] = [await openAndRead(), await openAndRead()];
  network.setLatency(SLOW_MS);
  await offline.network.cut();

  const adminPage = await open({ as: admin });
  await openSetting(adminPage, 'Members');
  await openRow(adminPage, 'Mona Manager');
  await openRow(adminPage, 'Their sites');
  await choose(adminPage, /^Only some sites/);
  await tap(adminPage, 'Save their sites');
  await see(adminPage, 'Add at least one');
  await pick(adminPage, 'Regions', 'North');
  await inspectLooks(adminPage, 'member-scope');
  await tap(adminPage, 'Save their sites');
  await see(button(adminPage, /^Their sites/), 'North');
  await inspectLooks(adminPage, 'member');

  await untilForgotten(page, 'Dover');
  await tap(page, 'Back');
  await see(page, /Leak in Hull/);
  await untilStored(page, 'Leak in Hull');
  await admin.change(`/sites/${sites.Hull.id}`, { regionId: null });
  await untilForgotten(page, 'Hull');
  await see(page, /Leak in Leeds/);

  await offline.network.mend();
  for (const name of ['Dover', 'Hull']) await untilForgotten(offline.page, name);

  await setScope(admin, manager, { regionIds: [north.id], siteIds: [sites.Dover.id] });
  await see(page, /Leak in Dover/);
  await openTab(page, 'Settings');
  await see(page, 'North, Dover');
  await inspectLooks(page, 'settings-scoped');
  await openRow(page, 'Your sites');
  await see(page, 'Leeds');
  await inspectLooks(page, 'my-sites');
});
