import { pageOf, refusal, server, signInAs } from './support/fake-server';
import './support/system-notifications';
import { screen } from 'expo-router/testing-library';
import { newTimeZone } from '@domain/inputs/accounts';
import { updateAccount } from '@/data/session';
import { searchZones, zoneOptions } from '@/utils/time-zones';
import { openAs, press, see, type } from './support/screens';

const LOBBY = { id: 's_1', name: 'Lobby', archived: false };
const RULE = {
  id: 'a_1',
  type: 'kpi_below',
  threshold: 70,
  windowHours: 1,
  surveyId: 'v_1',
  surveyName: 'Washrooms',
  surveyKind: 'csat',
  siteId: 's_1',
  siteName: 'Lobby',
  regionId: 'any',
  regionName: null,
  perSite: false,
  autoTicket: true,
  groupTickets: false,
  assign: false,
  priority: 'high',
  enabled: true,
};
const CODE = { code: 'K7M2P9QX', expiresAt: '2025-06-07T15:30:00Z' };

test('a site is archived after a question', async () => {
  const routes = { 'GET /sites': pageOf([LOBBY]), 'GET /sites/s_1': LOBBY };
  await openAs('admin', '/settings/sites', routes);
  await press(/Lobby/);
  await press('Archive site');
  const archived = { ...LOBBY, archived: true };
  server.answer({ 'PATCH /sites/s_1': archived, 'GET /sites/s_1': archived });
  await press('Archive');
  await see('Restore site');
  expect(server.bodiesOf('PATCH /sites/s_1')).toMatchObject([{ archived: true }]);
});

test('a rule reads as a sentence, and changes its fields with its type', async () => {
  await openAs('admin', '/settings/rules', {
    'GET /alert-rules': pageOf([RULE]),
    'GET /alert-rules/a_1': RULE,
  });
  await press(/Alert when CSAT at Lobby is below 70 over the last 1 hour/);
  await see('Hours to look back');
  await press(/An overdue ticket/, 'radio');
  await see('Alert when a ticket at Lobby is unresolved for over 24 hours.');
  await see('Covers tickets that came from “Washrooms”.');
  expect(screen.queryByText('Hours to look back')).toBeNull();
  expect(screen.queryByText('Open a ticket')).toBeNull();
});

test('Members gives reset and invite codes, with their end in the organisation’s time', async () => {
  await openAs('admin', '/settings/members', {
    'GET /members': pageOf([
      { userId: 'u_2', name: 'Sam Staff', email: 'sam@example.org', role: 'staff' },
    ]),
    'POST /members/u_2/reset-code': { ...CODE, code: 'W4XY8HJN' },
    'POST /invites': ({ body }) => ({ ...CODE, role: body.role }),
  });
  await press(/Sam Staff/);
  await press('Issue a reset code');
  await see('W4XY8HJN');
  await press('Close');
  await press('Invite');
  await press(/^Manager/, 'radio');
  await press('Create invite code');
  await see('Manager invite code');
  await see('K7M2P9QX');
  expect(await see(/until 8 Jun 2025, 00:30/)).toBeOnTheScreen();
});

test.each([
  ['new york', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['india', 'Asia/Kolkata'],
  ['Calcutta', 'Asia/Kolkata'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['utc', 'UTC'],
])('searching the zones for %s gives %s first', (search, zone) => {
  expect(searchZones(zoneOptions(), search)[0].value).toBe(zone);
});

test('the server takes every listed zone', () => {
  expect(zoneOptions().filter(({ value }) => !newTimeZone.safeParse(value).success)).toEqual([]);
});

test('Organisation saves a name beside a zone that this phone does not know', async () => {
  const member = await signInAs('admin');
  const organisation = { id: 'o_1', name: 'Inn', timeZone: 'Mars/Olympus', utcOffset: 60 };
  await updateAccount({ organisation });
  await openAs(null, '/settings/organisation', {
    'GET /me': { member, organisation },
    'PATCH /organisation': organisation,
  });
  await see('Mars/Olympus');
  await type({ 'Organisation name': 'Quay Hotel' });
  await press('Save');
  expect(server.bodiesOf('PATCH /organisation')).toEqual([{ name: 'Quay Hotel', wait: false }]);
});

test('the only admin is offered neither another role nor their own reset code', async () => {
  const member = await signInAs('admin');
  await openAs(null, '/settings/members', { 'GET /members': pageOf([member]) });
  await press(/\(you\)/);
  await see('Transfer admin role first');
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByText('Issue a reset code')).toBeNull();
});

test('Integrations shows what waits, the last error and missing settings', async () => {
  const idle = {
    channelRef: null,
    connected: false,
    connectCode: null,
    pending: 0,
    lastError: null,
    missingSettings: [],
  };
  await openAs('admin', '/settings/integrations', {
    'GET /integrations': pageOf([
      {
        ...idle,
        platform: 'chatA',
        name: 'Mattermost',
        available: false,
        missingSettings: ['MATTERMOST_TOKEN'],
      },
      {
        ...idle,
        platform: 'chatB',
        name: 'Matrix',
        available: true,
        channelRef: '#ops:example.org',
        connected: true,
        pending: 3,
        lastError: 'Too many requests',
      },
    ]),
    'POST /integrations/chatB/test': refusal(502, 'The bot is not in the room'),
  });
  await see(/must set MATTERMOST_TOKEN/);
  await see('3 messages waiting to be sent');
  await see('Too many requests');
  await press('Send test message');
  expect(await see('The bot is not in the room')).toBeOnTheScreen();
});
