import { pageOf, server } from './support/fake-server';
import './support/system-notifications';
import { describeReach } from '@/utils/reach-words';
import { AT } from './support/records';
import { openAs, press, see } from './support/screens';

const LINK = { platform: 'chatB', name: '@robin:example.org' };

const aChannel = (details) => ({
  platform: 'chatB',
  regionId: null,
  channelRef: '#desk:example.org',
  postAlerts: true,
  working: true,
  joined: true,
  ...details,
});

test.each([
  [{}, [aChannel()], /^Reached at once You are mentioned in Matrix\.$/],
  [{ pushEnabled: false }, [aChannel()], /^Not reached .* off/],
  [{}, [], /^Not reached .* connect a chat channel/],
  [{}, [aChannel({ platform: 'chatA', joined: null })], /^Not reached .* Link your/],
  [{}, [aChannel({ joined: false })], /^Not reached .* Join/],
  [{}, [aChannel({ working: false })], /^Not reached .* getting through/],
  [{}, [aChannel({ joined: null })], /^Not known/],
  [{}, [aChannel({ postAlerts: false })], /but not about alerts/],
  [{}, [aChannel(), aChannel({ regionId: 'r_1', joined: false })], /some sites only/],
  [{}, [aChannel({ regionId: 'r_1' })], /some sites only/],
  [{ scope: { regionIds: ['r_1'] } }, [aChannel({ regionId: 'r_1' })], /^Reached at once/],
])('a member linked on Matrix is told the truth, case %#', (member, channels, words) => {
  const reach = describeReach({ pushEnabled: true, ...member }, { links: [LINK], channels });
  expect(`${reach.verdict} ${reach.advice}`).toMatch(words);
});

test('Settings walks staff through linking', async () => {
  await openAs('staff', '/settings', {
    'GET /me/chat-channels': pageOf([aChannel()]),
    'POST /me/chat-links/chatB': { code: 'K7M2P9QX', expiresAt: AT },
  });
  await see('Not reached at once');
  await press(/With the app closed/);
  await press('Link Matrix');
  await see('K7M2P9QX');
  server.answer({ 'GET /me/chat-links': pageOf([LINK]) });
  await see('Linked as @robin:example.org');
  expect(await see('You are mentioned in Matrix.')).toBeOnTheScreen();
});
