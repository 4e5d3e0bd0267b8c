import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../support/client.js';
import { addSite, addSurvey } from '../support/fixtures.js';
import { addForm, pathOf } from '../support/form.js';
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
import { assertAccessible, screenshot } from './support/inspect.js';
import { scan } from './support/qr-code.js';

async function follow(page, name) {
  const [opened] = await Promise.all([page.context().waitForEvent('page'), tap(page, name)]);
  await opened.getByRole('heading').first().waitFor();
  return opened;
}

async function inspect(page, name) {
  await screenshot(page, name);
  await assertAccessible(page);
}

test('a café owner gets from sign-up to an answer, an alert and a ticket with no terminal', async (t) => {
  const { open } = await startApp(t);
  const page = await open();
  await tap(page, 'Create an organisation');
  await fill(page, {
    'Your name': 'Olive Owner',
    'Organisation name': 'Harbour Café',
    Email: 'olive@example.org',
    Password: PASSWORD,
  });
  await tap(page, 'Sign up');
  await tap(page, 'Create survey');
  await fill(page, { 'Survey name': 'Washroom' });
  await choose(page, /^CSAT/);
  await tap(page, 'Save survey');
  await see(page, /^Other phones can’t open this/);
  await inspect(page, 'survey-new-light');

  await tap(page, 'Back');
  await see(page, 'Choose what alerts you');
  await see(page, 'Invite the team');
  await inspect(page, 'first-steps-light');
  await openRow(page, 'Share the form');
  await button(page, 'Add this rule').dblclick();
  await see(page, /^Rule added/);

  const link = await scan(await follow(page, 'Print poster'));
  const guest = await page.context().browser().newPage({ javaScriptEnabled: false });
  await guest.goto(link);
  await choose(guest, '1');
  await guest.getByRole('textbox').fill('The toilet is filthy');
  await tap(guest, 'Send');
  await see(guest, 'Thank you for your feedback.');

  await page.bringToFront();
  await tap(page, 'Back');
  await tap(page, 'It’s just me');
  await page.reload();
  for (const tab of ['Feed', 'Alerts', 'Tickets']) {
    await openTab(page, tab);
    await button(page, /The toilet is filthy/).waitFor();
  }
  await openTab(page, 'Dashboard');
  await see(page, 'Harbour Café');
  assert.equal(await text(page, 'First steps').count(), 0);
  await button(page, 'Survey: All surveys').waitFor();
  await button(page, /^Site: /).waitFor({ state: 'hidden' });
});

test('a stored survey’s form is turned on, worded, shared for a site and replaced', async (t) => {
  const PUBLIC_URL = 'https://example.org/feedback';
  const { server, open } = await startApp(t, { env: { PUBLIC_URL } });
  const admin = await server.signUp();
  const [site, survey] = [await addSite(admin), await addSurvey(admin)];
  const page = await open({
    as: admin,
    colorScheme: 'dark',
    viewport: { width: 320, height: 844 },
  });
  await openRow(page, 'Share the form');
  await tap(page, 'Turn the form on');
  await pick(page, 'Form for', 'Lobby');
  const link = `${PUBLIC_URL}${pathOf(survey)}?site=${site.id}`;
  await see(page, link);
  assert.equal(await scan(page.getByRole('img', { name: 'QR code of the form' })), link);
  assert.equal(await text(page, /PUBLIC_URL/).count(), 0);
  await inspect(page, 'survey-dark');

  await openRow(page, 'Edit form');
  await pick(page, 'Language', 'Deutsch');
  await fill(page, { Reasons: [...'abcdefghi'].join('\n') });
  await tap(page, 'Save form');
  await see(page, 'A form can offer at most 8 reasons');
  await fill(page, { Reasons: 'x'.repeat(41) });
  await see(page, 'A reason can have at most 40 characters');
  await inspect(page, 'survey-wording-dark');
  await fill(page, { Reasons: 'Lärm\n\nPreis\n' });
  await admin.change(`/surveys/${survey.id}`, { form: { thanks: 'From a colleague' } });
  await tap(page, 'Save form');
  await button(page, /Edit form.*Wie wahrscheinlich/).waitFor();
  const { form } = await admin.read(`/surveys/${survey.id}`);
  assert.deepEqual([form.reasons, form.thanks], [['Lärm', 'Preis'], 'From a colleague']);

  await openRow(page, 'Replace the link');
  await tap(page, 'Replace link');
  await see(page, /^Replaced/);
  assert.notEqual(await shownText(page, 'link'), link);
  await openRow(page, 'Turn the form off');
  await tap(page, 'Turn off');
  await see(page, 'The form is off');
});

test('a stored eNPS survey offers anonymity, and a new one starts with it', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  await Promise.all([addSite(admin, 'Bar'), addSite(admin, 'Spa')]);
  await addForm(admin, { name: 'Morale', kind: 'enps' });
  const page = await open({ as: admin });
  await openSetting(page, 'Surveys');
  await openRow(page, 'Morale');
  await see(page, /^Not anonymous. Managers see each answer/);
  await text(page, 'Intake key').scrollIntoViewIfNeeded();
  await inspect(page, 'survey-employees-light');
  await tap(page, 'Make anonymous');
  await tap(page, 'Make anonymous for good');
  await see(page, /It hides who answered, not what was written/);

  await see(await follow(page, 'Open as kiosk'), 'This survey is anonymous.');
  const posters = await follow(page, 'Print posters for all sites');
  for (const name of ['Bar', 'Spa']) await see(posters, name);

  await page.bringToFront();
  await tap(page, 'Back');
  await tap(page, 'New');
  await fill(page, { 'Survey name': 'Pulse' });
  await choose(page, /^eNPS/);
  await inspect(page, 'survey-create-light');
  await tap(page, 'Save survey');
  await see(page, /It hides who answered/);
});
