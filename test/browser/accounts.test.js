import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { addSurvey, createTeam } from '../support/fixtures.js';
import { signIn, startApp } from './support/app.js';
import {
  button,
  choose,
  fill,
  openRow,
  openSetting,
  openTab,
  see,
  shownText,
  tap,
} from './support/controls.js';

const tabsOf = (page) =>
  page.getByRole('tab').evaluateAll((tabs) => tabs.map((tab) => tab.ariaLabel));

test('check 11: the only admin cannot delete their data', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const page = await open({ as: admin });
  await openSetting(page, 'Delete my data');
  await tap(page, 'Delete my data');
  await tap(page, 'Delete for good');
  await see(page, 'Transfer admin role first');
  assert.equal((await admin.get('/me')).status, 200);
});

test('sign-in says what is wrong, and keeps what was typed', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const page = await open();
  await tap(page, 'Sign in');
  await see(page, 'Email is required');

  const wrong = { email: admin.email, password: 'not the password' };
  await fill(page, { Email: wrong.email, Password: wrong.password });
  await tap(page, 'Sign in');
  await see(page, (await server.post('/auth/signin', wrong)).body.message);

  await server.stop();
  await fill(page, { Password: admin.password });
  await tap(page, 'Sign in');
  await see(page, /^Can.t connect, try again$/);

  await server.start();
  await page.getByLabel('Password', { exact: true }).press('Enter');
  await see(page, 'No surveys yet');
});

test('a change of role changes the tabs and closes screens without a restart', async (t) => {
  const { server, open } = await startApp(t);
  const { admin, staff } = await createTeam(server);
  await addSurvey(admin);
  const [adminPage, page] = await Promise.all([open({ as: admin }), open({ as: staff })]);
  await eventually(async () =>
    assert.deepEqual(await tabsOf(page), ['Tickets', 'Alerts', 'Settings']),
  );

  await openSetting(adminPage, 'Members');
  await openRow(adminPage, 'Sam Staff');
  // The second change must not depend on the list having been fetched again after the first.
  await adminPage.route('**/members', (route) => route.abort());
  await choose(adminPage, /^Manager/);
  await openTab(page, 'Dashboard');
  await page.getByRole('button', { name: /^NPS/ }).click();
  await see(page, 'NPS trend');

  await choose(adminPage, /^Staff/);
  await eventually(async () =>
    assert.deepEqual(await tabsOf(page), ['Tickets', 'Alerts', 'Settings']),
  );
  await page.goto(`${server.url}/app/settings/members`);
  await page.getByRole('heading', { name: 'Tickets', exact: true }).waitFor();
});

test('a removed member gets a 401 and is returned to Sign in', async (t) => {
  const { server, open } = await startApp(t);
  const { admin, manager } = await createTeam(server);
  const [adminPage, page] = await Promise.all([open({ as: admin }), open({ as: manager })]);
  await openSetting(page, 'Profile');

  await openSetting(adminPage, 'Members');
  await openRow(adminPage, 'Mona Manager');
  await tap(adminPage, 'Remove member');
  await tap(adminPage, 'Remove');
  await adminPage.getByText('Mona Manager').first().waitFor({ state: 'hidden' });

  await see(page, 'You were signed out. Sign in to carry on.');
  await page.reload();
  await button(page, 'Sign in').waitFor();
});

test('an admin’s reset code sets a new password', async (t) => {
  const { server, open } = await startApp(t);
  const { admin, staff } = await createTeam(server);
  const [adminPage, page] = await Promise.all([open({ as: admin }), open()]);
  await openSetting(adminPage, 'Members');
  await openRow(adminPage, 'Sam Staff');
  await tap(adminPage, 'Issue a reset code');
  const code = await shownText(adminPage, 'reset code');

  await tap(page, 'Forgot your password?');
  await fill(page, { 'Reset code': code.toLowerCase(), 'New password': 'a fresh password' });
  await tap(page, 'Set password and sign in');
  await page.getByRole('tab', { name: 'Tickets' }).waitFor();
  await server.signIn({ email: staff.email, password: 'a fresh password' });
});

test('a member changes their name, notifications and password, and signs out', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const page = await open({ as: admin });
  await openSetting(page, 'Profile');
  await fill(page, { 'Your name': 'Ada Renamed' });
  await tap(page, 'Save');
  await see(page, 'Ada Renamed');

  await page.getByRole('switch', { name: 'Notifications' }).click();
  await eventually(async () => (await admin.read('/me')).member.pushEnabled === false);

  await openRow(page, 'Password');
  await fill(page, { 'Current password': 'not the password', 'New password': 'a fresh password' });
  await tap(page, 'Change password');
  await page.locator('[aria-label="Current password"][aria-invalid="true"]').waitFor();
  await fill(page, { 'Current password': admin.password });
  await tap(page, 'Change password');
  await tap(page, 'Done');

  await openRow(page, 'Sign out');
  await button(page, 'Sign in').waitFor();
  await signIn(page, { email: admin.email, password: 'a fresh password' });
  await see(page, 'No surveys yet');
});
