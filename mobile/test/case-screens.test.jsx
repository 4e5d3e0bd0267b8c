import { pageOf, refusal, server } from './support/fake-server';
import { system } from './support/system-notifications';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { queueStorage } from '@/data/storage/queue-storage';
import { anAlert, anEvent, aResponse, aTicket } from './support/records';
import { findButton, openAs, PATIENCE, press, see } from './support/screens';

const ticketRoutes = (events = []) => ({
  'GET /tickets/t_1': aTicket(),
  'GET /tickets/t_1/events': pageOf(events),
});

test('the feed shows answers in the organisation’s time, and follows new ones', async () => {
  await openAs('manager', '/feed', { 'GET /responses': pageOf([aResponse()]) });
  await see('1 Jun 2025 00:30');
  const arrived = aResponse({ id: 'r_2', comment: 'Lovely view' });
  server.answer({ 'GET /responses': pageOf([arrived, aResponse()]) });
  server.emit('response:new', arrived);
  expect(await see('Lovely view')).toBeOnTheScreen();
});

test('a feed filter reaches the server, and an empty result says why', async () => {
  await openAs('manager', '/feed', {
    'GET /responses': ({ query }) => pageOf(query.q ? [] : [aResponse()]),
  });
  await press('Filters');
  fireEvent.changeText(screen.getByPlaceholderText('Words in the comment'), ' towels ');
  fireEvent.press(screen.getByRole('radio', { name: 'No comment' }));
  await press('Show results');
  await see(/None has all of: No comment · “towels”/);
  expect(server.requests.at(-1).query).toEqual({ hasComment: 'false', q: 'towels' });
});

test('a list that fails says so, and can be tried again', async () => {
  await openAs('manager', '/feed', { 'GET /responses': refusal(500, 'Something went wrong') });
  await see('Something went wrong');
  server.answer({ 'GET /responses': pageOf([aResponse()]) });
  await press('Try again');
  expect(await see('No soap')).toBeOnTheScreen();
});

test('a response pre-fills a ticket, and a second try after a failure is the same request', async () => {
  await openAs('manager', '/response/r_1', {
    'GET /responses/r_1': aResponse(),
    'POST /tickets': refusal(500, 'Something went wrong'),
    ...ticketRoutes(),
  });
  await see('Not very');
  await press('Create ticket');
  await screen.findByDisplayValue('No soap · Lobby (NPS 3/10)');
  await press('Create ticket');
  await see('Something went wrong');
  server.answer({ 'POST /tickets': aTicket() });
  await press('Create ticket');
  await see('Ticket #1');
  const [first, second] = server.bodiesOf('POST /tickets');
  expect(first).toMatchObject({ responseId: 'r_1', siteId: 's_1', requestId: expect.any(String) });
  expect(second).toEqual(first);
});

test('staff open their ticket from the list, and get no manager’s controls', async () => {
  const fromChat = anEvent({ source: 'chatB', authorId: null, authorName: 'Kenji' });
  await openAs('staff', '/tickets', {
    'GET /tickets': pageOf([aTicket()]),
    ...ticketRoutes([fromChat]),
  });
  await press(/^#1 .*Refill the soap/);
  await see('via Matrix · 00:30');
  expect(screen.getByText('Kenji')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resolve' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Assignee|Priority:|Edit ticket/ })).toBeNull();
});

test('an older version of a ticket never replaces a newer one', async () => {
  await openAs('manager', '/ticket/t_1', ticketRoutes());
  await findButton('Priority: High');
  server.emit('ticket:updated', aTicket({ version: 3, priority: 'urgent' }));
  server.emit('ticket:updated', aTicket({ version: 2, priority: 'low' }));
  expect(await findButton('Priority: Urgent')).toBeOnTheScreen();
});

test('a comment made offline is pending under the banner, and is sent on reconnect', async () => {
  await openAs('staff', '/ticket/t_1', ticketRoutes([anEvent()]));
  await see('On my way');
  server.reachable = false;
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Done');
  await press('Send');
  await see('Pending');
  await see(/^Offline — last updated \d\d:\d\d$/);

  const sent = anEvent({ id: 'e_2', seq: 2, text: 'Done', authorId: 'u_staff' });
  server.answer({ 'POST /tickets/t_1/comments': sent, ...ticketRoutes([sent, anEvent()]) });
  server.reachable = true;
  server.emit('connect');
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull(), PATIENCE);
  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(server.bodiesOf('POST /tickets/t_1/comments')).toHaveLength(1);
});

test('tapping an alert marks it read and opens its response', async () => {
  await openAs('manager', '/alerts', {
    'GET /alerts': { ...pageOf([anAlert()]), unreadCount: 1 },
    'POST /alerts/a_1/read': null,
    'GET /responses/r_1': aResponse(),
  });
  await press(/^Unread: NPS score/);
  await see('Detractor');
  expect(server.bodiesOf('POST /alerts/a_1/read')).toHaveLength(1);
});

test('an alert that a full device cannot mark read says so', async () => {
  await openAs('manager', '/alerts', {
    'GET /alerts': { ...pageOf([anAlert()]), unreadCount: 1 },
    'GET /responses/r_1': aResponse(),
  });
  jest.spyOn(queueStorage, 'write').mockRejectedValueOnce(new Error('Full'));
  await press(/^Unread: NPS score/);
  await press('Back');
  expect(await see(/could not be saved on your device/)).toBeOnTheScreen();
});

test('tapping a notification opens its ticket', async () => {
  await openAs('manager', '/tickets', { 'POST /alerts/a_1/read': null, ...ticketRoutes() });
  await see('No open tickets');
  system.permission = { granted: true };
  server.emit('alert:new', anAlert({ ticketId: 't_1' }));
  await waitFor(() => expect(system.shown).toHaveLength(1), PATIENCE);
  act(() => system.tap(system.shown[0]));
  expect(await see('Ticket #1')).toBeOnTheScreen();
});

test('a tap that launches the app opens its ticket over the first screen', async () => {
  const data = { link: { pathname: '/ticket/[id]', params: { id: 't_1' } } };
  system.launchTap = { notification: { request: { content: { data } } } };
  await openAs('staff', '/', ticketRoutes());
  await see('Ticket #1');
  await press('Back');
  expect(await see('Nothing is assigned to you')).toBeOnTheScreen();
});
