import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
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
} from './support/controls.js';

const Password = 'correct horse battery';

test('from sign-up to a resolved ticket whose timeline reads “Former member”', async (t) => {
  const { open } = await startApp(t);
  const admin = await open();
  await tap(admin, 'Create an organisation');
  await fill(admin, {
    'Your name': 'Ada Admin',
    'Organisation name': 'Harbour Hotel',
    Email: 'ada@example.org',
    Password,
  });
  await tap(admin, 'Sign up');

  await openSetting(admin, 'Sites');
  await tap(admin, 'Add site');
  await fill(admin, { 'Site name': 'Lobby' });
  await tap(admin, 'Save site');
  await see(admin, 'Lobby');
  await tap(admin, 'Back');

  await openSetting(admin, 'Surveys');
  await tap(admin, 'Create survey');
  await fill(admin, { 'Survey name': 'Guest stay' });
  await pick(admin, 'Sites', 'Lobby');
  await tap(admin, 'Save survey');
  await see(admin, 'Intake key');
  await tap(admin, 'Back');
  await tap(admin, 'Back');

  await openSetting(admin, 'Members');
  await tap(admin, 'Invite');
  async function invite(role, name, Email) {
    await choose(admin, role);
    await tap(admin, 'Create invite code');
    const code = await shownText(admin, 'invite code');
    await tap(admin, 'Invite someone else');
    const page = await open();
    await tap(page, 'Join with an invite code');
    await fill(page, { 'Invite code': code, 'Your name': name, Email, Password });
    await tap(page, 'Join');
    await openTab(page, 'Tickets');
    return page;
  }
  const manager = await invite(/^Manager/, 'Mona Manager', 'mona@example.org');
  const staff = await invite(/^Staff/, 'Sam Staff', 'sam@example.org');

  await tap(manager, 'New ticket');
  await fill(manager, { Title: 'Refill the soap' });
  await pick(manager, 'Assignee', 'Sam Staff');
  await tap(manager, 'Create ticket');

  await button(staff, /Refill the soap/).click();
  await tap(staff, 'Resolve');
  const timeline = manager.getByRole('log');
  await timeline.getByText('Sam Staff changed the status from In progress to Resolved').waitFor();
  await tap(staff, 'Back');
  await openTab(staff, 'Settings');
  await openRow(staff, 'Delete my data');
  await tap(staff, 'Delete my data');
  await tap(staff, 'Delete for good');
  await see(staff, 'Welcome back');

  await manager.reload();
  await timeline
    .getByText('Former member changed the status from In progress to Resolved')
    .waitFor();
  // The ticket is fetched apart from its timeline, and shows as it was stored until then.
  await eventually(async () => assert.equal(await manager.getByText('Sam Staff').count(), 0));
});
