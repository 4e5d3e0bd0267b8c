import { pageOf, server } from './support/fake-server';
import { system } from './support/system-notifications';
import { Platform } from 'react-native';
import { PushGateway } from '@/data/push/push-gateway';
import { hint } from '@/data/realtime/hints';
import { updateAccount } from '@/data/session';
import { useSession } from '@/stores/session';
import { moveAppTo } from './support/app-state';
import { newsOf, pass, register, titles } from './support/notifying';
import { anAlert } from './support/records';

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
  server.emit('alert:new', anAlert());
  await pass();
  expect(system.shown).toEqual([]);

  system.permission = { granted: true };
  server.emit('alert:new', anAlert({ id: 'a_2' }));
  await pass();
  expect(titles()).toEqual(['New alert']);
});

test('an alert is shown once, and a tap reports where it leads', async () => {
  await register();
  const received = jest.fn();
  const stop = PushGateway.onReceive(received);
  server.emit('alert:new', anAlert({ ticketId: 't_1' }));
  server.emit('alert:new', anAlert({ ticketId: 't_1' }));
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
    server.emit('alert:new', anAlert({ id: `a_${index}` }));
    await pass(500);
  }
  await pass();
  expect(system.shown.length).toBeGreaterThan(1);
  expect(new Set(system.shown.map(({ identifier }) => identifier)).size).toBe(1);
  expect(titles().at(-1)).toBe('50 new alerts');
});

test.each([
  [{ kind: 'assign' }, 'Ticket assigned to you', '#1 Mop the lobby'],
  [{ kind: 'status', to: 'open' }, 'Sam reopened your ticket', '#1 Mop the lobby'],
  [{ kind: 'comment', text: 'Still wet' }, '#1 Mop the lobby', 'Sam: Still wet'],
])('news of a ticket says what happened, and leads there: %j', async (event, title, body) => {
  await register();
  server.emit('ticket:news', newsOf(event));
  await pass();
  const data = { link: { params: { id: 't_1' } } };
  expect(system.shown).toMatchObject([{ content: { title, body, data } }]);
});

test.each([
  ['one ticket leads to it', 1, { id: 't_1' }],
  ['several tickets leads to their list', 2, { segment: 'mine' }],
])('a summary about %s', async (name, number, params) => {
  await register();
  server.emit('ticket:news', newsOf({ id: 'e_1', kind: 'assign' }));
  server.emit('ticket:news', newsOf({ id: 'e_2', kind: 'status' }, number));
  server.emit('ticket:news', newsOf({ id: 'e_3', kind: 'comment' }));
  await pass();
  expect(titles()).toEqual(['1 ticket assigned to you, 1 ticket reopened and 1 new comment']);
  expect(system.shown[0].content.data.link.params).toEqual(params);
});

test('only unread alerts that came while away are summarised', async () => {
  await register();
  const old = anAlert({ id: 'old' });
  server.answer({ 'GET /alerts': pageOf([old]) });
  server.emit('connect');
  await pass();
  expect(system.shown).toEqual([]);

  const missed = [4, 3, 2].map((seq) => anAlert({ id: `a_${seq}`, seq, read: seq === 3 }));
  server.answer({ 'GET /alerts': pageOf([...missed, old]) });
  for (let returns = 0; returns < 2; returns += 1) {
    server.emit('connect');
    await pass();
  }
  expect(titles()).toEqual(['2 new alerts']);
});

test('the member’s switch silences it, and signing out takes down what is showing', async () => {
  await register();
  server.emit('alert:new', anAlert());
  await pass();
  await updateAccount({ member: { ...useSession.getState().member, pushEnabled: false } });
  server.emit('alert:new', anAlert({ id: 'a_2' }));
  await pass();
  expect(system.shown).toHaveLength(1);
  await PushGateway.unregister();
  expect(system.shown).toEqual([]);
});

describe('an erasure', () => {
  beforeEach(register);

  test.each([
    ['showing', 2_000, false],
    ['waiting', 0, true],
  ])('puts a summary that quotes nothing in place of what is %s', async (state, ms, sound) => {
    server.emit('alert:new', anAlert({ message: 'Ring 0123' }));
    await pass(ms);
    for (const content of [{ sound }, { sound: false }]) {
      hint('erased');
      await pass();
      expect(system.shown).toMatchObject([{ content: { ...content, data: { link: '/alerts' } } }]);
      expect(JSON.stringify(system.shown)).not.toContain('0123');
    }
  });

  test('shows nothing where there was nothing', async () => {
    hint('erased');
    await pass();
    expect(titles()).toEqual([]);
  });
});

test('in Expo Go, which cannot make a channel, it still asks and shows', async () => {
  system.makesChannels = false;
  expect(await register()).toEqual(expect.any(String));
  expect(system.steps).toEqual(['prompt']);
  expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  server.emit('alert:new', anAlert());
  await pass();
  expect(titles()).toEqual(['New alert']);
});

describe('in the background, where no timer runs', () => {
  async function arrivesAfter(ms, name, record) {
    jest.setSystemTime(Date.now() + ms);
    server.emit(name, record);
    await new Promise(jest.requireActual('timers').setImmediate);
  }

  beforeEach(register);

  test('an alert and an assignment are each shown as they arrive', async () => {
    await moveAppTo('background');
    await arrivesAfter(0, 'alert:new', anAlert());
    await arrivesAfter(5_000, 'ticket:news', newsOf({ kind: 'assign' }));
    expect(titles()).toEqual(['New alert', 'Ticket assigned to you']);

    await moveAppTo('active');
    await pass();
    expect(system.shown.map(({ content }) => content.sound)).toEqual([true, true]);
  });

  test('a burst is one notification, which sounds once', async () => {
    await moveAppTo('background');
    for (const id of ['a_1', 'a_2', 'a_3']) await arrivesAfter(300, 'alert:new', anAlert({ id }));
    expect(titles()).toEqual(['New alert', '2 new alerts', '3 new alerts']);
    expect(new Set(system.shown.map(({ identifier }) => identifier)).size).toBe(1);
    expect(system.shown.map(({ content }) => content.sound)).toEqual([true, false, false]);
  });

  test('what was waiting as the app left the screen is shown', async () => {
    await arrivesAfter(0, 'alert:new', anAlert());
    expect(titles()).toEqual([]);
    await moveAppTo('background');
    expect(titles()).toEqual(['New alert']);
  });
});
