import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { eventually } from '../support/eventually.js';
import { addSurvey, addTicket, createTeam } from '../support/fixtures.js';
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
  text,
} from './support/controls.js';
import { networkOf, SLOW_MS, storageOf, untilStored } from './support/network.js';

const tabsOf = (page) =>
  page.getByRole('tab').evaluateAll((tabs) => tabs.map((tab) => tab.ariaLabel));

test('check 11: the only admin cannot delete their data, until there is another', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const page = await open({ as: admin });
  await openSetting(page, 'Delete my data');
  await see(page, 'Transfer admin role first');
  assert.equal(await button(page, 'Delete my data').count(), 0);

  await admin.invite('staff', 'Sam Staff');
  await tap(page, 'Choose another admin');
  await openRow(page, 'Sam Staff');
  await choose(page, /^Admin/);
  await see(page, 'Make this member an admin?');
  assert.equal((await admin.delete('/me')).body.code, 'last_admin');
  await tap(page, 'Make admin');
  await page.getByRole('radio', { name: /^Admin/, checked: true }).waitFor();
  await tap(page, 'Close');
  await tap(page, 'Back');
  await tap(page, 'Delete my data');
  assert.equal(await text(page, 'Transfer admin role first').count(), 0);
  await tap(page, 'Delete for good');
  await button(page, 'Sign in').waitFor();
  assert.equal((await admin.get('/me')).status, 401);
});

test('deleting the organisation leaves nothing on the device, and signs everyone out', async (t) => {
  const { server, open } = await startApp(t);
  const { admin, manager } = await createTeam(server);
  const ticket = await addTicket(admin, { assigneeId: admin.userId });
  const [page, theirPage] = await Promise.all([open({ as: admin }), open({ as: manager })]);
  const network = await networkOf(page);
  await openTab(page, 'Tickets');
  await untilStored(page, ticket.title);
  await openSetting(page, 'Delete my data');
  await tap(page, 'Delete organisation');
  async function deleteWith(password) {
    await fill(page, { 'Your password': password });
    await tap(page, 'Delete organisation');
    await see(page, /“Harbour Hotel”.* chat and backups remain/);
    await tap(page, 'Delete for good');
  }
  await deleteWith('not the password');
  await see(page, 'Password is wrong');
  network.setLatency(SLOW_MS);
  await deleteWith(admin.password);

  const traces = [ticket.title, ticket.id, admin.userId, admin.token, 'Harbour Hotel'];
  for (const device of [page, theirPage]) {
    await button(device, 'Sign in').waitFor();
    await eventually(async () => {
      const stored = await storageOf(device);
      assert.deepEqual(
        traces.filter((trace) => stored.includes(trace)),
        [],
      );
    });
  }
  await text(page, /You were signed out/).waitFor({ state: 'hidden' });
  await server.signUp({ email: admin.email });
});

test('Sign up, Change password, Join and Reset succeed when tried again after a lost reply', async (t) => {
  const { server, open } = await startApp(t);
  const { admin, staff } = await createTeam(server);
  const page = await open();
  async function sendTwice(action, path, fields) {
    await fill(page, fields);
    await page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()));
    await tap(page, action);
    await see(page, /try again$/);
    await page.unrouteAll({ behavior: 'wait' });
    await tap(page, action);
  }
  const jo = { 'Your name': 'Jo', Email: 'jo@example.org', Password: 'a first password' };
  const fresh = { 'New password': 'a fresh password' };

  await tap(page, 'Create an organisation');
  await sendTwice('Sign up', '/auth/signup', { ...jo, 'Organisation name': 'Inn' });
  await openSetting(page, 'Password');
  await see(page, /^This signs you out on your other devices/);
  await sendTwice('Change password', '/me', { 'Current password': jo.Password, ...fresh });
  await tap(page, 'Done');
  await openRow(page, 'Sign out');

  const invite = await admin.create('/invites', { role: 'staff' });
  await tap(page, 'Join with an invite code');
  await sendTwice('Join', '/auth/invite', {
    ...jo,
    Email: 'jo@example.com',
    'Invite code': invite.code,
  });
  await openSetting(page, 'Sign out');

  const reset = await admin.create(`/members/${staff.userId}/reset-code`);
  await tap(page, 'Forgot your password?');
  await sendTwice('Set password and sign in', '/auth/reset', {
    'Reset code': reset.code,
    ...fresh,
  });
  await openTab(page, 'Settings');
  await see(page, 'Sam Staff');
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

  await fill(page, { Email: admin.email.toUpperCase() });
  await text(page, /try again$/).waitFor({ state: 'hidden' });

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
  await see(adminPage, /^That reset code has been used/);
  assert.equal(await text(adminPage, code).count(), 0);
});

test('the command that the Reset screen names prints a code in a checkout', async (t) => {
  const { server, open } = await startApp(t);
  const { email } = await server.signUp();
  const page = await open();
  await tap(page, 'Forgot your password?');
  const command = (await shownText(page, 'command')).replace('EMAIL', email);
  const { stdout } = await promisify(exec)(command, {
    cwd: new URL('../..', import.meta.url),
    env: { PATH: process.env.PATH, npm_config_offline: 'true', ...server.storage.env },
  });
  const [, code] = /Reset code: (\w+)/.exec(stdout);
  assert.equal(
    (await server.post('/auth/reset', { code, password: 'a fresh password' })).status,
    200,
  );
});

test('a member changes their name, email, notifications and password, and signs out', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const page = await open({ as: admin });
  await openSetting(page, 'Profile');
  await fill(page, { 'Your name': 'Ada Renamed' });
  await tap(page, 'Save');
  await see(page, 'Ada Renamed');

  await openRow(page, 'Email');
  await fill(page, { 'Current password': admin.password, Email: 'jo@example,org' });
  await tap(page, 'Change email');
  await see(page, 'Email must look like name@example.com');
  await fill(page, { Email: 'jo@example.org' });
  await tap(page, 'Change email');
  await see(page, 'jo@example.org');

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
  await signIn(page, { email: 'jo@example.org', password: 'a fresh password' });
  await see(page, 'No surveys yet');
});
