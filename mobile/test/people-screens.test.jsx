import { pageOf, server, SERVER_URL, signInAs } from './support/fake-server';
import './support/system-notifications';
import { screen } from 'expo-router/testing-library';
import { updateAccount } from '@/data/session';
import { readCached, saveCached } from '@/data/storage/cache';
import { AT } from './support/records';
import { openAs, PATIENCE, press, see, type } from './support/screens';

test.each([
  ['is given a scope', undefined, ['s_1'], true],
  ['loses a site', ['s_1', 's_2'], ['s_1'], true],
  ['swaps a site', ['s_1'], ['s_2'], true],
  ['loses their scope, and so the offered tickets', ['s_1'], undefined, true],
  ['gains a site', ['s_1'], ['s_1', 's_2'], false],
  ['is only renamed', undefined, undefined, false],
])('what the device stores when a member %s', async (_case, before, after, isWiped) => {
  const member = await signInAs('staff', { siteIds: before });
  saveCached('ticket', 'Leak');
  await updateAccount({ member: { ...member, name: 'Renamed', siteIds: after } });
  expect(readCached('ticket') === null).toBe(isWiped);
});

test('an invite’s link opens Join with the code filled in', async () => {
  await openAs(null, '/join?code=K7M2P9QX');
  expect(await screen.findByLabelText('Invite code', {}, PATIENCE)).toHaveDisplayValue('K7M2P9QX');
});

test('an admin’s invite drops the number that was typed for another role', async () => {
  await openAs('admin', '/settings/members/invite', {
    'POST /invites': ({ body }) => ({ ...body, code: 'K7M2P9QX', expiresAt: AT }),
  });
  await type({ 'Number of people': '20' });
  await press(/^Admin/, 'radio');
  await press('Create invite code');
  await see(`${SERVER_URL}/app/join?code=K7M2P9QX`);
  expect(server.bodiesOf('POST /invites')).toEqual([{ role: 'admin', uses: 1 }]);
});

test('choosing a region’s sites sends only what changed', async () => {
  const north = { id: 'g_1', name: 'North', siteCount: 2 };
  const site = (name, regionId) => ({ id: `s_${name}`, name, regionId });
  await openAs('admin', '/settings/regions', {
    'GET /regions': pageOf([north]),
    'GET /regions/g_1': north,
    'GET /sites': pageOf([site('Dover', 'g_1'), site('Hull', null), site('Leeds', 'g_1')]),
    'PATCH /regions/g_1/sites': north,
  });
  await press(/North/);
  await press(/Choose sites/);
  await press('Dover', 'checkbox');
  await press('Hull', 'checkbox');
  await press('Save sites');
  expect(server.bodiesOf('PATCH /regions/g_1/sites')).toEqual([
    { add: ['s_Hull'], remove: ['s_Dover'] },
  ]);
});
