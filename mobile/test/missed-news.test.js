import { pageOf, refusal, server } from './support/fake-server';
import { system } from './support/system-notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { PushGateway } from '@/data/push/push-gateway';
import { endSession } from '@/data/session';
import { openCache } from '@/data/storage/cache';
import { currentOwner } from '@/stores/session';
import { newsOf, pass, register, titles } from './support/notifying';
import { anAlert } from './support/records';

const ASSIGNED = ['Ticket assigned to you'];

const onDay = (day) => new Date(Date.UTC(2025, 5, day)).toISOString();
const alertOn = (day, seq = day) => anAlert({ id: `a_${day}`, seq, firedAt: onDay(day) });
const givenOn = (day) => newsOf({ id: `e_${day}`, kind: 'assign' });

const newsIs = (...items) => ({ 'GET /tickets/news': { items, nextSince: onDay(items.length) } });

const alertsAre = (...alerts) => ({ 'GET /alerts': pageOf(alerts) });

/** Closes the app, changes the server, and gives the titles shown on opening it again. */
async function shownOnOpening(routes) {
  await PushGateway.unregister();
  server.answer(routes);
  await register();
  server.emit('connect');
  await pass();
  return titles();
}

describe('news of my tickets', () => {
  const [first, second] = [givenOn(1), givenOn(2)];
  const askedSince = () =>
    server.requests.findLast(({ route }) => route === 'GET /tickets/news').query.since;

  beforeEach(async () => expect(await shownOnOpening(newsIs(first))).toEqual([]));

  test('is told once though replies overlap, and never from before signing in', async () => {
    expect(await shownOnOpening(newsIs(second, first))).toEqual(ASSIGNED);
    expect(askedSince()).toBe(onDay(1));
    expect(await shownOnOpening(newsIs(second, first))).toEqual([]);
    expect(askedSince()).toBe(onDay(2));
  });

  test('is not repeated after the socket brought it', async () => {
    server.emit('ticket:news', second);
    await pass();
    expect(titles()).toEqual(ASSIGNED);
    expect(await shownOnOpening(newsIs(second, first))).toEqual([]);
  });

  test('is still news after a catch-up that failed', async () => {
    expect(await shownOnOpening({ 'GET /tickets/news': refusal(500, 'Broken') })).toEqual([]);
    expect(await shownOnOpening(newsIs(second))).toEqual(ASSIGNED);
    expect(askedSince()).toBe(onDay(1));
  });

  test('goes on from where release 0.1.0 left off', async () => {
    await PushGateway.unregister();
    const seen = { alerts: [], assignments: ['e_1'], hasCaughtUp: true, caughtUpAt: onDay(9) };
    await AsyncStorage.setItem('news/seen', JSON.stringify({ owner: currentOwner(), ...seen }));
    expect(await shownOnOpening(newsIs(second, first))).toEqual(ASSIGNED);
    expect(askedSince()).toBe(onDay(9));
  });
});

describe('an erasure during a catch-up', () => {
  const erased = anAlert({ id: 'a_erased', seq: 3, message: 'Ring 0123' });

  /** Each of the next `times` requests for the account finds that there has been another. */
  function erasing(times) {
    const { member, organisation } = server.routes['GET /me'];
    let erasures = 0;
    return {
      ...alertsAre(erased, alertOn(2)),
      'GET /me'() {
        server.answer(alertsAre(alertOn(2)));
        erasures = Math.min(erasures + 1, times);
        return { member, organisation: { ...organisation, erasures } };
      },
    };
  }

  beforeEach(() => shownOnOpening(alertsAre(alertOn(1))));

  test('keeps its words out of the notification, which tells the rest', async () => {
    expect(await shownOnOpening(erasing(1))).toEqual(['New alert']);
    expect(JSON.stringify(system.shown)).not.toContain('0123');
  });

  test('that goes on leaves the news for the next catch-up', async () => {
    expect(await shownOnOpening(erasing(2))).toEqual([]);
    expect(await shownOnOpening({})).toEqual(['New alert']);
  });
});

describe('a new alert is news, and older ones are not,', () => {
  beforeEach(() => shownOnOpening(alertsAre(alertOn(20), alertOn(19))));

  test.each([
    ['a restore has turned the numbers back', alertOn(21, 3)],
    ['the newest alerts were erased', alertOn(21)],
    ['the server’s clock was put back', alertOn(10, 21)],
  ])('after %s', async (cause, alert) => {
    expect(await shownOnOpening(alertsAre(alert, alertOn(2), alertOn(1)))).toEqual(['New alert']);
  });

  test('after an erasure has wiped the cache', async () => {
    await openCache(null);
    await openCache(currentOwner());
    expect(await shownOnOpening(alertsAre(alertOn(21), alertOn(19)))).toEqual(['New alert']);
  });
});

test('signing out forgets what was seen', async () => {
  await shownOnOpening(alertsAre(alertOn(1)));
  await endSession(currentOwner());
  server.emit('alert:new', alertOn(2));
  await pass();
  expect(await AsyncStorage.getAllKeys()).toEqual(['account']);
});
