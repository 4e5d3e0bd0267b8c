import { pageOf, server, signInAs } from './support/fake-server';
import { system } from './support/system-notifications';
import { Platform } from 'react-native';
import { PushGateway } from '@/data/push/push-gateway';
import { hint } from '@/data/realtime/hints';
import { updateAccount } from '@/data/session';
import { anAlert, anEvent, aTicket } from './support/records';

const pass = (ms = 2_000) => jest.advanceTimersByTimeAsync(ms);
const titles = () => system.shown.map(({ content }) => content.title);

let member;

async function register() {
  await PushGateway.requestPermission();
  return PushGateway.register();
}

beforeEach(async () => {
  jest.useFakeTimers();
  member = await signInAs('manager');
});

afterEach(async () => {
  await PushGateway.unregister();
  await pass();
  jest.useRealTimers();
});

test('Android gets its channel before the prompt, and permission gives a token', async () => {
  expect(await PushGateway.getPermission()).toBe('undetermined');
  expect(await PushGateway.requestPermission()).toBe('granted');
  expect(system.steps).toEqual(Platform.OS === 'android' ? ['channel', 'prompt'] : ['prompt']);
  expect(await PushGateway.register()).toEqual(expect.any(String));
  expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('denied permission gives null and shows nothing, until it is given in the settings', async () => {
  system.allows = false;
  expect(await register()).toBeNull();
  hint('alert:new', anAlert());
  await pass();
  expect(system.shown).toEqual([]);

  system.permission = { granted: true };
  hint('alert:new', anAlert({ id: 'a_2' }));
  await pass();
  expect(titles()).toEqual(['New alert']);
});

test('an alert is shown once, and a tap reports where it leads', async () => {
  await register();
  const received = jest.fn();
  const stop = PushGateway.onReceive(received);
  hint('alert:new', anAlert({ ticketId: 't_1' }));
  hint('alert:new', anAlert({ ticketId: 't_1' }));
  await pass();
  expect(system.shown).toMatchObject([{ content: { body: 'NPS score 3/10 at Lobby' } }]);

  system.tap(system.shown[0]);
  const notice = { link: { params: { id: 't_1' } } };
  expect(received.mock.calls).toMatchObject([
    [notice, { tapped: false }],
    [notice, { tapped: true }],
  ]);
  stop();
});

test('the tap that launched the app is reported once', () => {
  system.launchTap = { notification: { request: { content: { data: { link: '/alerts' } } } } };
  const received = jest.fn();
  PushGateway.onReceive(received)();
  PushGateway.onReceive(received)();
  expect(received.mock.calls).toEqual([[{ link: '/alerts' }, { tapped: true }]]);
});

test('a burst that goes on keeps replacing one summary', async () => {
  await register();
  for (let index = 0; index < 50; index += 1) {
    hint('alert:new', anAlert({ id: `a_${index}` }));
    await pass(500);
  }
  await pass();
  expect(system.shown.length).toBeGreaterThan(1);
  expect(new Set(system.shown.map(({ identifier }) => identifier)).size).toBe(1);
  expect(titles().at(-1)).toBe('50 new alerts');
});

test('being assigned notifies, unless the member did it', async () => {
  await register();
  for (const [id, authorId] of [
    ['t_1', member.userId],
    ['t_2', 'u_other'],
  ]) {
    hint('ticket:updated', aTicket({ id, title: id, assigneeId: member.userId }));
    hint('event:new', anEvent({ ticketId: id, kind: 'assign', to: member.userId, authorId }));
  }
  await pass();
  expect(system.shown).toMatchObject([
    { content: { title: 'Ticket assigned to you', body: '#1 t_2' } },
  ]);
});

test('being assigned notifies when another ticket’s event came just before', async () => {
  await register();
  hint('event:new', anEvent({ ticketId: 't_other' }));
  hint('ticket:updated', aTicket({ id: 't_1', assigneeId: member.userId }));
  hint(
    'event:new',
    anEvent({ ticketId: 't_1', kind: 'assign', to: member.userId, authorId: 'u_other' }),
  );
  await pass();
  expect(titles()).toEqual(['Ticket assigned to you']);
});

test('only unread alerts that came while away are summarised', async () => {
  await register();
  const old = anAlert({ id: 'old' });
  server.answer({ 'GET /alerts': pageOf([old]) });
  hint('resync');
  await pass();
  expect(system.shown).toEqual([]);

  const missed = [anAlert({ id: 'a_3' }), anAlert({ id: 'a_2', read: true }), anAlert()];
  server.answer({ 'GET /alerts': pageOf([...missed, old]) });
  for (let returns = 0; returns < 2; returns += 1) {
    hint('resync');
    await pass();
  }
  expect(titles()).toEqual(['2 new alerts']);
});

test('the member’s switch silences it, and signing out takes down what is showing', async () => {
  await register();
  hint('alert:new', anAlert());
  await pass();
  await updateAccount({ member: { ...member, pushEnabled: false } });
  hint('alert:new', anAlert({ id: 'a_2' }));
  await pass();
  expect(system.shown).toHaveLength(1);
  await PushGateway.unregister();
  expect(system.shown).toEqual([]);
});
