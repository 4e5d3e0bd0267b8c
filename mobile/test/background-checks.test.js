import { scheduler, wakeApp } from './support/scheduler';
import { pageOf, refusal, server } from './support/fake-server';
import { system } from './support/system-notifications';
import '@/data/push/at-launch';
import { BackgroundTaskResult, BackgroundTaskStatus } from 'expo-background-task';
import { PushGateway } from '@/data/push/push-gateway';
import { endSession, restoreSession } from '@/data/session';
import { currentOwner, useSession } from '@/stores/session';
import { keychain } from './support/keychain';
import { newsOf, pass, register, titles } from './support/notifying';
import { anAlert } from './support/records';

const { Success, Failed } = BackgroundTaskResult;

let account;

/** Leaves only what the app has stored. */
function endProcess() {
  const showing = [...system.shown];
  return PushGateway.unregister().then(() => {
    system.shown = showing;
    useSession.setState(useSession.getInitialState(), true);
  });
}

// Jest's clock stands still meanwhile, so nothing here can be waiting for a timer.
const wake = () => wakeApp((result) => [result, ...titles()]);

const raise = (details) => server.answer({ 'GET /alerts': pageOf([anAlert(details)]) });

beforeEach(async () => {
  account = server.routes['GET /me'];
  await register();
  server.emit('connect');
  await pass();
});

test('checks are asked for every 15 minutes, outlast the screens, and end on signing out', async () => {
  await PushGateway.unregister();
  expect([...scheduler.tasks.values()]).toEqual([{ minimumInterval: 15 }]);
  await endSession(currentOwner());
  await PushGateway.unregister();
  expect(scheduler.tasks.size).toBe(0);
});

test('none is asked for where the system allows none', async () => {
  scheduler.tasks.clear();
  scheduler.status = BackgroundTaskStatus.Restricted;
  expect(await register()).toEqual(expect.any(String));
  expect(await PushGateway.canCheckInBackground()).toBe(false);
  expect(scheduler.tasks.size).toBe(0);
});

test('a suspended app shows what its socket missed', async () => {
  raise();
  expect(await wake()).toEqual([Success, 'New alert']);
});

test('a cold start on a locked phone shows the news, and nothing repeats it', async () => {
  await endProcess();
  keychain.isLocked = true;
  raise();
  server.answer({ 'GET /tickets/news': { items: [newsOf({ kind: 'comment' })] } });
  const summary = '1 new alert and 1 new comment';
  expect(await wake()).toEqual([Success, summary]);

  await endProcess();
  expect(await wake()).toEqual([Success, summary]);
  await register();
  server.emit('connect');
  await pass();
  expect(titles()).toEqual([summary]);
});

test('a token that 0.1.0 stored serves a locked phone once the app has been opened', async () => {
  await endProcess();
  keychain.values.clear();
  keychain.values.set('token', 'from-0.1.0');
  await restoreSession();
  await endProcess();
  keychain.isLocked = true;
  raise();
  expect(await wake()).toEqual([Success, 'New alert']);
  expect(server.requests.at(-1).authorization).toBe('Bearer from-0.1.0');
});

test('a check with no connection fails, and the next finds the news', async () => {
  await endProcess();
  raise();
  server.reachable = false;
  expect(await wake()).toEqual([Failed]);
  server.reachable = true;
  expect(await wake()).toEqual([Success, 'New alert']);
});

test('it obeys a switch that was turned off on another device', async () => {
  await endProcess();
  raise();
  server.answer({ 'GET /me': { ...account, member: { ...account.member, pushEnabled: false } } });
  expect(await wake()).toEqual([Success]);
});

describe('with a notification showing', () => {
  beforeEach(async () => {
    raise({ message: 'Ring 0123' });
    await wake();
    await endProcess();
  });

  test('an erasure since takes its words down', async () => {
    const organisation = { ...account.organisation, erasures: 1 };
    server.answer({ 'GET /me': { ...account, organisation }, 'GET /alerts': pageOf([]) });
    expect(await wake()).toEqual([Success, 'Recent activity']);
  });

  test('a member who was removed loses it, and the checks end', async () => {
    server.answer({ 'GET /me': refusal(401, 'Sign in again') });
    expect(await wake()).toEqual([Failed]);
    expect(scheduler.tasks.size).toBe(0);
  });
});
