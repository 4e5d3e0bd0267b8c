import { pageOf, refusal, server } from './support/fake-server';
import './support/system-notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { PushGateway } from '@/data/push/push-gateway';
import { endSession } from '@/data/session';
import { openCache } from '@/data/storage/cache';
import { currentOwner } from '@/stores/session';
import { ME, pass, register, titles } from './support/notifying';
import { anAlert, anEvent, aTicket } from './support/records';

const ASSIGNED = ['Ticket assigned to you'];

const onDay = (day) => new Date(Date.UTC(2025, 5, day)).toISOString();
const alertOn = (day, seq = day) => anAlert({ id: `a_${day}`, seq, firedAt: onDay(day) });
const eventOn = (day, details) => anEvent({ id: `e_${day}`, seq: day, at: onDay(day), ...details });
const givenOn = (day, to, details) => eventOn(day, { kind: 'assign', to, ...details });

/** My one ticket, with its timeline (oldest first here) served two events a page. */
function myTicketAfter(...events) {
  const newestFirst = [...events].reverse();
  const ticket = aTicket({ assigneeId: ME, version: events.length, updatedAt: newestFirst[0].at });
  return {
    'GET /tickets': pageOf([ticket]),
    'GET /tickets/t_1/events'({ query }) {
      const end = Number(query.cursor ?? 0) + 2;
      return pageOf(newestFirst.slice(end - 2, end), end < events.length ? String(end) : null);
    },
  };
}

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

describe('a ticket that was mine', () => {
  const first = givenOn(1, ME);
  const awayAndBack = [first, givenOn(2, 'u_other'), givenOn(3, ME)];

  beforeEach(async () => expect(await shownOnOpening(myTicketAfter(first))).toEqual([]));

  test('leaves while the app is closed, and comes back while it is open', async () => {
    await shownOnOpening({ 'GET /tickets': pageOf([]) });
    server.emit('ticket:updated', aTicket({ assigneeId: ME, version: 3 }));
    server.emit('event:new', awayAndBack[2]);
    await pass();
    expect(titles()).toEqual(ASSIGNED);
    expect(await shownOnOpening(myTicketAfter(...awayAndBack))).toEqual([]);
  });

  test('leaves, comes back and is discussed, all while the app is closed', async () => {
    const routes = myTicketAfter(...awayAndBack, eventOn(4), eventOn(5));
    expect(await shownOnOpening(routes)).toEqual(ASSIGNED);
    server.requests = [];
    expect(await shownOnOpening(routes)).toEqual([]);
    expect(server.bodiesOf('GET /tickets/t_1/events')).toEqual([]);
  });

  test('is not news if it only changed, or if I took it back on another device', async () => {
    const changed = [first, eventOn(2, { kind: 'priority' })];
    expect(await shownOnOpening(myTicketAfter(...changed))).toEqual([]);
    const taken = [...changed, givenOn(3, 'u_other'), givenOn(4, ME, { authorId: ME })];
    expect(await shownOnOpening(myTicketAfter(...taken))).toEqual([]);
  });

  test('is still news after a catch-up that failed', async () => {
    const routes = myTicketAfter(...awayAndBack);
    const failing = { ...routes, 'GET /tickets/t_1/events': refusal(500, 'Broken') };
    expect(await shownOnOpening(failing)).toEqual([]);
    expect(await shownOnOpening(routes)).toEqual(ASSIGNED);
  });

  test('is news when given again after a restore, with a lower version and number', async () => {
    await shownOnOpening(myTicketAfter(...awayAndBack));
    expect(await shownOnOpening(myTicketAfter(first))).toEqual([]);
    expect(await shownOnOpening(myTicketAfter(givenOn(9, ME, { seq: 1 })))).toEqual(ASSIGNED);
  });
});

test.each([
  ['before the last catch-up is not news when it is reopened', 1, []],
  ['since the last catch-up is news', 6, ASSIGNED],
])('a ticket unknown here that was given to me %s', async (name, day, expected) => {
  server.now = onDay(5);
  await shownOnOpening({ 'GET /tickets': pageOf([]) });
  server.now = onDay(8);
  const reopened = myTicketAfter(givenOn(day, ME), eventOn(7, { kind: 'status', to: 'open' }));
  expect(await shownOnOpening(reopened)).toEqual(expected);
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
