import { refusal, server, signInAs } from './support/fake-server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addToQueue, queueAlertRead, reloadQueue } from '@/data/queue/queue';
import { sendQueue } from '@/data/queue/send-queue';
import { endSession } from '@/data/session';
import { useQueue } from '@/stores/queue';
import { currentOwner, useSession } from '@/stores/session';
import { anEvent, aTicket } from './support/records';

const COMMENTS = 'POST /tickets/t_1/comments';

const queued = () => useQueue.getState().items.map(({ text, refusal: why }) => [text, why]);
const sent = () => server.bodiesOf(COMMENTS).map(({ text }) => text);

async function enqueue(...texts) {
  for (const text of texts) await addToQueue(aTicket(), { text });
}

beforeEach(async () => {
  await signInAs('staff');
  server.answer({ [COMMENTS]: anEvent() });
});

test('items wait in storage while offline, and go in order though the clock was put back', async () => {
  server.reachable = false;
  await enqueue('One');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  await enqueue('Two', 'Three');
  clock.mockRestore();
  await sendQueue();
  useQueue.setState({ items: [] });

  server.reachable = true;
  await sendQueue();
  expect(sent()).toEqual(['One', 'Two', 'Three']);
  expect(await reloadQueue()).toEqual([]);
});

test.each([429, 500, 503])(
  'a %i holds the queue, and the retry has the same requestId',
  async (status) => {
    server.answer({ [COMMENTS]: refusal(status, 'Not now') });
    await enqueue('One', 'Two');
    await sendQueue();
    expect(queued()).toEqual([
      ['One', null],
      ['Two', null],
    ]);

    server.answer({ [COMMENTS]: anEvent() });
    await sendQueue();
    const [failed, retried, next] = server.bodiesOf(COMMENTS);
    expect(retried).toEqual(failed);
    expect(next.requestId).not.toBe(failed.requestId);
  },
);

test('a refused item keeps its text and reason, and the rest go on', async () => {
  server.answer({
    [COMMENTS]: ({ body }) => (body.text === 'One' ? refusal(404, 'Gone') : anEvent()),
  });
  await enqueue('One', 'Two');
  await sendQueue();
  await sendQueue();
  expect(sent()).toEqual(['One', 'Two']);
  expect(queued()).toEqual([['One', 'Gone']]);
});

test('a page from a Wi-Fi sign-in neither refuses an item nor ends the session', async () => {
  global.fetch = async () => ({ status: 401, ok: false, json: async () => JSON.parse('<html>') });
  await enqueue('One');
  await sendQueue();
  expect(queued()).toEqual([['One', null]]);
  expect(useSession.getState().status).toBe('signedIn');
});

test('after a 401 the queue waits for the same member only', async () => {
  server.answer({ [COMMENTS]: refusal(401, 'Sign in again') });
  await enqueue('One');
  await sendQueue();
  expect(useSession.getState()).toMatchObject({ status: 'signedOut', expired: true });

  await signInAs('manager');
  expect(await reloadQueue()).toEqual([]);
  await endSession(currentOwner());
  await signInAs('staff');
  expect(queued()).toEqual([['One', null]]);
});

test('signing out wipes the queue, also an item that is refused a moment later', async () => {
  server.answer({
    async [COMMENTS]() {
      await endSession(currentOwner());
      return refusal(404, 'Gone');
    },
  });
  await enqueue('One', 'Two');
  await sendQueue();
  expect(await AsyncStorage.getAllKeys()).toEqual(['account']);
});

test('an item in a later release’s format is neither sent nor removed', async () => {
  const key = `queue/${currentOwner()}/later`;
  await AsyncStorage.setItem(key, JSON.stringify({ format: 3, ticketId: 't_1', text: 'Later' }));
  await sendQueue();
  expect(sent()).toEqual([]);
  expect(await AsyncStorage.getItem(key)).toContain('Later');
});

test('what release 0.1.0 queued is sent as that release would have, ahead of new items', async () => {
  const prefix = `queue/${currentOwner()}/`;
  await AsyncStorage.multiSet([
    [
      `${prefix}first`,
      '{"requestId":"first","position":1,"ticketId":"t_1","ticketNumber":1,"status":"resolved","refusal":null,"format":1}',
    ],
    [
      `${prefix}second`,
      '{"requestId":"second","position":2,"ticketId":"t_1","ticketNumber":1,"text":"Done","refusal":null,"format":1}',
    ],
  ]);
  server.answer({ 'PATCH /tickets/t_1': aTicket() });
  await addToQueue(aTicket({ version: 4 }), { status: 'open' });
  await sendQueue();
  expect(server.requests.map(({ body }) => body)).toEqual([
    { requestId: 'first', status: 'resolved' },
    { requestId: 'second', text: 'Done' },
    { requestId: expect.any(String), status: 'open', seenVersion: 4 },
  ]);
  expect(await reloadQueue()).toEqual([]);
});

test('reading an alert that has since gone leaves nothing to review', async () => {
  server.answer({ 'POST /alerts/a_1/read': refusal('not_found', 'Alert not found') });
  await queueAlertRead('a_1');
  await enqueue('One');
  await sendQueue();
  expect(sent()).toEqual(['One']);
  expect(queued()).toEqual([]);
});
