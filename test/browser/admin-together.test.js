import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addRule, addSite, addSurvey } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import { button, field, fill, openRow, openSetting, see, tap } from './support/controls.js';
import { networkOf, SLOW_MS } from './support/network.js';

test('an admin’s save leaves standing what a colleague has just changed', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const colleague = await admin.invite('admin');
  const [site, survey, rule] = await Promise.all(
    [addSite, addSurvey, addRule].map((add) => add(admin)),
  );
  const page = await open({ as: admin });

  /** Their change lands while the save is on its way, so the form cannot have heard of it. */
  async function saveAfter(action, path, theirs, mine, author = colleague) {
    await page.route(`**${path}`, async (route) => {
      if (route.request().method() === 'PATCH') await author.change(path, theirs);
      await route.fallback();
    });
    const reply = page.waitForResponse((one) => one.request().method() === 'PATCH');
    await tap(page, action);
    const saved = await (await reply).json();
    assert.deepEqual(saved, { ...saved, ...theirs, ...mine });
    await button(page, action).waitFor({ state: 'hidden' });
  }

  await openSetting(page, 'Organisation');
  await fill(page, { 'Organisation name': 'Quay Hotel' });
  await saveAfter('Save', '/organisation', { timeZone: 'Asia/Tokyo' }, { name: 'Quay Hotel' });

  await openRow(page, 'Profile');
  await saveAfter('Save', '/me', { name: 'Ada on her tablet' }, {}, admin);

  await page.goto(`${server.url}/app/settings/sites/${site.id}`);
  await saveAfter('Save site', `/sites/${site.id}`, { name: 'Foyer' }, {});

  await page.goto(`${server.url}/app/settings/surveys/edit?id=${survey.id}`);
  await fill(page, { 'Survey name': 'Stay' });
  await saveAfter('Save survey', `/surveys/${survey.id}`, { siteIds: [site.id] }, { name: 'Stay' });

  await page.goto(`${server.url}/app/settings/rules/${rule.id}`);
  await fill(page, { 'Score is below': '2' });
  const theirs = { siteId: site.id, autoTicket: true };
  await saveAfter('Save rule', `/alert-rules/${rule.id}`, theirs, { threshold: 2 });
});

test('an open form follows a colleague, and a lost save can be taken back', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const page = await open({ as: admin });
  const network = await networkOf(page, { latency: SLOW_MS });
  await openSetting(page, 'Organisation');
  await fill(page, { 'Organisation name': 'Quay Hotel' });
  await (await admin.invite('admin')).change('/organisation', { timeZone: 'Asia/Tokyo' });
  await button(page, 'Time zone: Asia/Tokyo').waitFor();
  assert.equal(await field(page, 'Organisation name').inputValue(), 'Quay Hotel');

  const lost = network.loseReply(/^PATCH/);
  await tap(page, 'Save');
  await lost;
  await see(page, 'The connection dropped and is back, try again');
  await fill(page, { 'Organisation name': 'Harbour Hotel' });
  await tap(page, 'Save');
  await button(page, 'Save').waitFor({ state: 'hidden' });
  assert.equal((await admin.read('/me')).organisation.name, 'Harbour Hotel');
});
