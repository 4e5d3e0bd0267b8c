import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { eventually } from '../support/eventually.js';
import { addSite, addSurvey, answer, together } from '../support/fixtures.js';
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
  shownText,
  tap,
  text,
} from './support/controls.js';

async function startAsAdmin(t, prepare = () => {}) {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const made = await prepare(admin);
  const page = await open({ as: admin, permissions: ['clipboard-read', 'clipboard-write'] });
  return { server, admin, page, made };
}

const inShell = (command) =>
  promisify(execFile)('sh', ['-c', command], { env: { PATH: process.env.PATH } });

test('the request that a new survey shows stores an answer when it is run', async (t) => {
  const { server, admin, page } = await startAsAdmin(t, async (client) => {
    for (const name of ['Bar', 'O’Neill\'s "$HOME"', 'Spa']) await addSite(client, name);
  });
  await tap(page, 'Create survey');
  await tap(page, 'Save survey');
  await see(page, 'Name is required');
  await fill(page, { 'Survey name': 'Washrooms' });
  await choose(page, 'CSAT');
  await pick(page, 'Sites', 'Spa');
  await pick(page, 'Sites', 'Neill');
  await tap(page, 'Save survey');

  await see(page, 'CSAT · 2 sites');
  await pick(page, 'Site', 'Spa');
  await tap(page, 'Copy request');
  await button(page, 'Copied').waitFor();
  const request = await page.evaluate(() => navigator.clipboard.readText());
  await inShell(request);
  await inShell(request);
  const stored = await admin.all('/responses');
  assert.deepEqual(
    stored.map(({ surveyName, siteName, score }) => [surveyName, siteName, score]),
    [
      ['Washrooms', 'Spa', 5],
      ['Washrooms', 'Spa', 5],
    ],
  );

  const oldKey = await shownText(page, 'key');
  await tap(page, 'Rotate key');
  await tap(page, 'Replace key');
  await eventually(async () => (await shownText(page, 'key')) !== oldKey);
  assert.equal((await server.intake({ intakeKey: oldKey, score: 5 })).status, 422);
  await inShell(await shownText(page, 'request'));
  assert.equal((await admin.all('/responses')).length, 3);

  await tap(page, 'Edit');
  await tap(page, 'Remove Spa');
  await tap(page, 'Save survey');
  await see(page, 'CSAT · 1 site');
});

test('check 10: an archived survey’s key is refused and stores nothing', async (t) => {
  const { server, admin, page, made: survey } = await startAsAdmin(t, addSurvey);
  await openSetting(page, 'Surveys');
  await openRow(page, 'Guest stay');
  await tap(page, 'Archive survey');
  await tap(page, 'Archive');
  await button(page, 'Restore survey').waitFor();

  const refusal = await server.intake({ intakeKey: survey.intakeKey, score: 9 });
  assert.equal(refusal.status, 422);
  assert.deepEqual(await admin.all('/responses'), []);

  await tap(page, 'Back');
  await see(page, 'No surveys yet');
  await choose(page, 'Archived');
  await openRow(page, 'Guest stay');
  await tap(page, 'Restore survey');
  await button(page, 'Archive survey').waitFor();
  await answer(server, survey, 9);
});

test('sites are paged, searched on the server and renamed', async (t) => {
  const { page } = await startAsAdmin(t, async (admin) => {
    await addSurvey(admin);
    await together(160, (index) => addSite(admin, `Branch ${100 + index}`));
  });
  const scrollTo = (name) =>
    eventually(
      async () => {
        await page.mouse.move(195, 400);
        await page.mouse.wheel(0, 1500);
        return (await text(page, name).count()) > 0;
      },
      { interval: 100 },
    );

  await tap(page, 'Site: All sites');
  await see(page, 'Branch 100');
  await scrollTo('Search to find the others');
  await scrollTo('Branch 249');
  assert.equal(await text(page, 'Branch 250').count(), 0);
  await fill(page, { Search: '255' });
  await text(page, 'Branch 249').waitFor({ state: 'hidden' });
  await choose(page, 'Branch 255');
  await button(page, 'Site: Branch 255').waitFor();

  await openSetting(page, 'Sites');
  await see(page, 'Branch 100');
  await scrollTo('Branch 229');
  await fill(page, { 'Search sites': '217' });
  await text(page, 'Branch 229').waitFor({ state: 'hidden' });
  await openRow(page, 'Branch 217');
  await fill(page, { 'Site name': 'branch 100' });
  await tap(page, 'Save site');
  await see(page, 'Another site is already named “Branch 100”');
  assert.equal(await page.getByLabel('Site name').getAttribute('aria-invalid'), 'true');
  await fill(page, { 'Site name': 'Airport 217' });
  await tap(page, 'Save site');
  await see(page, 'Airport 217');
});

test('leaving a form asks before typed text is lost', async (t) => {
  const { admin, page } = await startAsAdmin(t);
  await tap(page, 'Create survey');
  await fill(page, { 'Survey name': 'Half typed' });
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  assert.equal(await page.getByLabel('Survey name').inputValue(), 'Half typed');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await see(page, 'No surveys yet');
  assert.deepEqual(await admin.all('/surveys'), []);
});

test('the rule editor reads as a sentence and offers only the fields of its type', async (t) => {
  const { admin, page, made } = await startAsAdmin(t, async (client) => ({
    site: await addSite(client),
    survey: await addSurvey(client, { name: 'Washrooms', kind: 'csat' }),
  }));
  const savedRule = async () => (await admin.all('/alert-rules'))[0];
  await openSetting(page, 'Alert rules');
  await see(page, /^You can have up to 100 rules/);
  await tap(page, 'Add a rule');
  await fill(page, { 'Score is below': '7' });
  await see(page, /^Covers NPS and eNPS surveys, but not CSAT/);
  await pick(page, 'Survey', 'Washrooms');
  await pick(page, 'Site', 'Lobby');
  await fill(page, { 'Score is below': '40' });
  await tap(page, 'Save rule');
  await see(page, 'The score must be from 0 to 11');
  await fill(page, { 'Score is below': '3' });
  await page.getByRole('switch', { name: 'Open a ticket' }).click();
  await see(page, 'Alert when a CSAT score at Lobby is below 3, and open a ticket.');
  assert.equal(await page.getByLabel('Hours to look back').count(), 0);
  await tap(page, 'Save rule');

  await see(page, 'Opens a ticket');
  const { surveyId, siteId, threshold, autoTicket } = await savedRule();
  assert.deepEqual(
    [surveyId, siteId, threshold, autoTicket],
    [made.survey.id, made.site.id, 3, true],
  );
  await page.getByRole('switch', { name: /^Alert when/ }).click();
  await eventually(async () => (await savedRule()).enabled === false);

  await openRow(page, 'Alert when a CSAT score at Lobby is below 3');
  await choose(page, 'An overdue ticket');
  assert.equal(await page.getByRole('switch', { name: 'Open a ticket' }).count(), 0);
  await choose(page, 'A falling KPI');
  await fill(page, { 'KPI is below': '', 'Hours to look back': '0' });
  await tap(page, 'Save rule');
  await see(page, '“KPI is below” is required');
  await see(page, '“Hours to look back” must be a whole number from 1 to 168');
  await fill(page, { 'KPI is below': '70', 'Hours to look back': '48' });
  await tap(page, 'Save rule');
  await openRow(page, 'Alert when CSAT at Lobby is below 70 over the last 48 hours');
  assert.equal((await savedRule()).enabled, false);

  await tap(page, 'Delete rule');
  await tap(page, 'Delete');
  await see(page, 'No alert rules yet');
});

test('the time zone is chosen from a list with local times, and its change shows progress', async (t) => {
  const { admin, page } = await startAsAdmin(t);
  await page.clock.setFixedTime('2026-07-01T12:00:00Z');
  await openSetting(page, 'Organisation');
  await fill(page, { 'Organisation name': 'Quay Hotel' });
  await tap(page, 'Time zone: UTC');
  await fill(page, { Search: 'BST' });
  await see(page, '13:00 now · United Kingdom');
  await fill(page, { Search: 'mumbai' });
  await choose(page, 'Asia/Kolkata');
  await page.route('**/jobs/*', (route) => route.abort());
  await tap(page, 'Save');
  await page.getByRole('progressbar', { name: 'Changing the time zone' }).waitFor();
  await page.unrouteAll();
  await see(page, /^The time zone was changed/);
  await see(page, /^It is 17:30 now/);
  await tap(page, 'Back');
  await openTab(page, 'Dashboard');
  await see(page, 'Quay Hotel');
  assert.equal((await admin.read('/me')).organisation.timeZone, 'Asia/Kolkata');
});

test('Integrations names the settings that the operator has left out', async (t) => {
  const { page } = await startAsAdmin(t);
  await openSetting(page, 'Integrations');
  await see(page, /must set MATTERMOST_URL and MATTERMOST_TOKEN/);
  await see(page, /must set MATRIX_URL and MATRIX_TOKEN/);
});
