import { pageOf, server, signInAs } from './support/fake-server';
import { system } from './support/system-notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from 'expo-router/testing-library';
import { range } from '@domain/range';
import { updateAccount } from '@/data/session';
import { moveAppTo } from './support/app-state';
import { closeApp, launchApp } from './support/launch';
import { anAlert, anEvent, anOrganisation, aTicket } from './support/records';
import { findButton, openAs, PATIENCE, press, see, type } from './support/screens';

const MY_TICKET = {
  'GET /tickets': ({ query }) => pageOf(query.segment === 'resolved' ? [] : [aTicket()]),
  'GET /tickets/t_1': aTicket(),
  'GET /tickets/t_1/events': pageOf([anEvent()]),
};
const ITS_ROW = /^#1 .*Refill the soap/;

const untilAsked = (route, times = 1) =>
  waitFor(() => expect(server.bodiesOf(route).length).toBeGreaterThanOrEqual(times), PATIENCE);

async function openAndCatchUp() {
  system.permission = { granted: true };
  await openAs('staff', '/', MY_TICKET);
  await see(/Refill the soap/);
  server.emit('connect');
  await untilAsked('GET /tickets/t_1/events');
  await waitFor(
    async () => expect(await AsyncStorage.getAllKeys()).toContain('news/seen'),
    PATIENCE,
  );
}

test('a cold start with no network shows stored tickets, and unsent work outlasts another', async () => {
  await openAndCatchUp();
  await closeApp();
  server.reachable = false;
  await launchApp();
  server.emit('connect_error');
  await press(ITS_ROW);
  await see('On my way');
  await see(/^Offline/);
  await type({ Comment: 'Done' });
  await press('Send');
  await see('Pending');

  await closeApp();
  server.reachable = true;
  server.answer({ 'POST /tickets/t_1/comments': anEvent({ id: 'e_2', seq: 2, text: 'Done' }) });
  await launchApp();
  await see(/Refill the soap/);
  server.emit('connect');
  await untilAsked('POST /tickets/t_1/comments');
  expect(server.bodiesOf('POST /tickets/t_1/comments')).toMatchObject([{ text: 'Done' }]);
});

test('pages too long to store whole say offline that there is more, and lead on to it', async () => {
  // Stands for long wording, in a field that is not drawn.
  const padding = 'x'.repeat(100_000);
  const four = (make) => pageOf(range(1, 4).map((n) => ({ ...make(n), padding })));
  await openAs('staff', '/', {
    ...MY_TICKET,
    'GET /tickets': four((n) => aTicket({ id: `t_${n}`, number: n })),
    'GET /tickets/t_1/events': four((n) =>
      anEvent({ id: `e_${n}`, seq: 5 - n, text: `Note ${n}` }),
    ),
  });
  await untilAsked('GET /tickets/t_4/events');
  await closeApp();
  server.reachable = false;
  await launchApp();
  await findButton('Load more');
  await press(ITS_ROW);
  await see('Note 1');
  expect(screen.queryByText('Note 4')).toBeNull();

  server.reachable = true;
  await press('Show earlier activity');
  await see('Note 4');
  expect(server.requests.filter(({ query }) => query.cursor)).toEqual([]);
});

test('a return from the background shows what changed, and one summary', async () => {
  await openAndCatchUp();
  await moveAppTo('background');
  const alerts = [3, 2].map((seq) => anAlert({ id: `a_${seq}`, seq }));
  server.answer({
    'GET /tickets': pageOf([aTicket({ version: 2, title: 'Refill the towels' })]),
    'GET /alerts': { ...pageOf(alerts), unreadCount: 2 },
  });
  await moveAppTo('active');
  await see(/Refill the towels/);
  await screen.findByRole('tab', { name: 'Alerts, 2 unread' }, PATIENCE);
  await waitFor(
    () => expect(system.shown).toMatchObject([{ content: { title: '2 new alerts' } }]),
    PATIENCE,
  );
});

test('a tap that launches the app restores the session, opens the ticket and reads the alert', async () => {
  await openAndCatchUp();
  server.emit('alert:new', anAlert({ ticketId: 't_1' }));
  await waitFor(() => expect(system.shown).toHaveLength(1), PATIENCE);
  const request = JSON.parse(JSON.stringify(system.shown[0]));
  await closeApp();

  system.launchTap = { notification: { request } };
  server.answer({ 'POST /alerts/a_1/read': null });
  await launchApp();
  await see('Ticket #1');
  await untilAsked('POST /alerts/a_1/read');
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'Tickets' }, PATIENCE)).toBeSelected();
});

test('in a zone that the phone lacks, the app opens and keeps the organisation’s time', async () => {
  const timeZone = 'Asia/Newly_Named';
  const member = await signInAs('staff');
  // As an earlier release stored it, with no offset.
  await updateAccount({ organisation: anOrganisation({ timeZone, utcOffset: undefined }) });
  const organisation = anOrganisation({ timeZone, utcOffset: 585 });
  server.answer({ ...MY_TICKET, 'GET /me': { member, organisation } });
  await launchApp();
  await press(ITS_ROW);
  server.emit('connect');
  await see(/01:15$/);
  expect(screen.getByText(/^1 Jun( 2025)?$/)).toBeOnTheScreen();
});
