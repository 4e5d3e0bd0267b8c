import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPerson } from '../support/client.js';
import { addRegion, addSite } from '../support/fixtures.js';
import { startApp } from './support/app.js';
import {
  button,
  choose,
  field,
  fill,
  openRow,
  openSetting,
  pick,
  see,
  shownText,
  tap,
} from './support/controls.js';
import { inspectLooks } from './support/looks.js';
import { networkOf, SLOW_MS } from './support/network.js';
import { scan } from './support/qr-code.js';

test('one QR code brings a team in with its scope, until the invite is withdrawn', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  await addSite(admin, 'Leeds', { regionId: (await addRegion(admin)).id });
  await addSite(admin, 'Dover');
  const page = await open({ as: admin });
  await networkOf(page, { latency: SLOW_MS });
  await openSetting(page, 'Members');
  await tap(page, 'Invite');
  await choose(page, /^Some sites/);
  await pick(page, 'Regions', 'North');
  await fill(page, { 'Number of people': '600' });
  await tap(page, 'Create invite code');
  await see(page, 'The number of people must be a whole number from 1 to 500');
  await fill(page, { 'Number of people': '20' });
  await inspectLooks(page, 'invite');
  await button(page, 'Create invite code').dblclick();

  const link = await scan(page.getByRole('img', { name: 'QR code of the invite' }));
  const code = await shownText(page, 'invite code');
  assert.equal(link, await shownText(page, 'invite link'));
  await see(page, /It works for 20 people/);
  await inspectLooks(page, 'invite-made');
  await tap(page, 'Back');
  await see(page, 'Open invites');
  await inspectLooks(page, 'members');
  await tap(page, 'Open invites');
  await see(page, 'Staff · North');

  async function joinByLink() {
    const phone = await open();
    await phone.goto(link);
    assert.equal(await field(phone, 'Invite code').inputValue(), code);
    const { name, email, password } = newPerson('Jo');
    await fill(phone, { 'Your name': name, Email: email, Password: password });
    await tap(phone, 'Join');
    return phone;
  }
  const phone = await joinByLink();
  await openSetting(phone, 'Your sites');
  await see(phone, 'Leeds');
  await see(page, '19 uses left · From Ada Admin');
  await inspectLooks(page, 'invites');

  await tap(page, 'Withdraw Staff · North');
  await tap(page, 'Withdraw invite');
  await see(page, 'No open invites');
  const latecomer = await joinByLink();
  await see(latecomer, /^This invite code is unknown/);
  await inspectLooks(latecomer, 'join');
});

test('a departing admin, and whoever demotes one, is told that the invites end', async (t) => {
  const { server, open } = await startApp(t);
  const admin = await server.signUp();
  const leaver = await admin.invite('admin', 'Lee Leaver');
  await leaver.create('/invites', { role: 'staff' });
  const [page, theirPage] = [await open({ as: admin }), await open({ as: leaver })];
  await openSetting(theirPage, 'Delete my data');
  await see(theirPage, 'The invites and reset codes that you issued');
  await tap(theirPage, 'Back');

  await openSetting(page, 'Members');
  await button(page, 'Open invites').waitFor();
  await openRow(page, 'Lee Leaver');
  await choose(page, /^Manager/);
  await see(page, /The invites and reset codes that they issued stop working/);
  await tap(page, 'Change role');
  await see(theirPage, /^You are no longer an admin, so the invites/);
  await tap(page, 'Close');
  await button(page, 'Open invites').waitFor({ state: 'hidden' });
});
