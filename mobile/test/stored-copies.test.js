// What the device keeps for a member of staff, with no screens, on Jest's clock.
import { pageOf, refusal, server, signInAs } from './support/fake-server';
import './support/app-state';
import { hashKey } from '@tanstack/react-query';
import { range } from '@domain/range';
import { showAsRead, newestAlertsQuery } from '@/data/queries/alerts';
import { queryClient } from '@/data/queries/client';
import { noteMounted } from '@/data/queries/erasures';
import { onHint } from '@/data/realtime/hints';
import { startSync } from '@/data/realtime/sync';
import { readCached } from '@/data/storage/cache';
import { trackRequest, useConnection } from '@/stores/connection';
import { anAlert, anOrganisation, aTicket } from './support/records';

const BROKEN = refusal(500, 'Broken');

const pass = (ms = 3_000) => jest.advanceTimersByTimeAsync(ms);
const stored = (...queryKey) => readCached(hashKey(queryKey));
const readsOf = (route) => server.bodiesOf(`GET ${route}`).length;

let member, stopSync, stops;

function listenFor(name) {
  const listener = jest.fn();
  stops.push(onHint(name, listener));
  return listener;
}

async function reconnect({ role = 'staff', erasures = 3 } = {}) {
  const account = { member: { ...member, role }, organisation: anOrganisation({ erasures }) };
  server.answer({ 'GET /me': account });
  server.emit('connect');
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers();
  member = await signInAs('staff', {}, anOrganisation({ erasures: 3 }));
  const mine = range(1, 3).map((number) => aTicket({ id: `t_${number}`, number }));
  server.answer({ 'GET /tickets': ({ query }) => pageOf(query.segment === 'mine' ? mine : []) });
  stopSync = startSync();
  stops = [() => stopSync()];
});

afterEach(async () => {
  stops.forEach((stop) => stop());
  await pass();
  jest.useRealTimers();
});

test('erasures from before signing in wipe nothing', async () => {
  const onErased = listenFor('erased');
  await reconnect();
  expect(onErased).not.toHaveBeenCalled();
});

test('after a change of role, a start with no network keeps the stored timelines', async () => {
  await reconnect();
  await reconnect({ role: 'manager' });
  await reconnect({ role: 'manager' });
  stopSync();
  server.reachable = false;
  stopSync = startSync();
  await reconnect();
  expect(stored('timeline', 't_1')).not.toBeNull();
});

test('an erasure wipes once, and what fails to be read again is retried and never stored', async () => {
  const alerts = newestAlertsQuery();
  server.answer({ 'GET /alerts': { ...pageOf([anAlert()]), unreadCount: 1 } });
  await queryClient.fetchInfiniteQuery(alerts);
  stops.push(noteMounted(hashKey(alerts.queryKey)));
  const onErased = listenFor('erased');

  server.answer({ 'GET /alerts': BROKEN });
  await reconnect({ erasures: 4 });
  await pass(20_000);
  await showAsRead('a_1');
  expect(stored('unread')).toBeNull();
  expect(stored('timeline', 't_1')).not.toBeNull();

  server.answer({ 'GET /alerts': pageOf([]) });
  await pass(20_000);
  expect(stored('unread').data.pages).toEqual([pageOf([])]);
  expect(onErased).toHaveBeenCalledTimes(1);
});

test('a timeline that keeps failing holds up no other, and only a break rereads them', async () => {
  await reconnect();
  server.requests = [];
  server.answer({ 'GET /tickets/t_2/events': BROKEN });
  const readsOfOthers = () => ['t_1', 't_3'].map((id) => readsOf(`/tickets/${id}/events`));
  await reconnect();
  await pass(60_000);
  expect(readsOfOthers()).toEqual([1, 1]);
  await reconnect();
  expect(readsOfOthers()).toEqual([2, 2]);
});

test('the wait before a retry grows until there has been a quiet spell', async () => {
  async function isRetriedSoon() {
    await trackRequest(Promise.resolve({ status: 500 }));
    await pass(3_000);
    return useConnection.getState().failedReads === 0;
  }
  expect(await isRetriedSoon()).toBe(true);
  expect(await isRetriedSoon()).toBe(false);
  await pass(120_000);
  expect(await isRetriedSoon()).toBe(true);
});
