import { pageOf, server } from '../support/fake-server';
import '../support/system-notifications';
import { act, waitFor } from 'expo-router/testing-library';
import { useFeedFilter } from '@/stores/filters';
import { aResponse } from '../support/records';
import { openAs, PATIENCE, see } from '../support/screens';

const search = (q) => act(async () => useFeedFilter.getState().change({ q }));

test('a filter that is left and taken up again during a read misses no answer', async () => {
  const answers = [aResponse()];
  const held = [];
  let isSlow = true;
  function readFeed({ query }) {
    if (query.q) return pageOf([aResponse({ id: 'r_9', comment: 'Thin towels' })]);
    const page = pageOf([...answers]);
    return isSlow ? new Promise((resolve) => held.push(() => resolve(page))) : page;
  }
  const untilRead = () => waitFor(() => expect(held).toHaveLength(1), PATIENCE);
  const deliver = () => act(async () => held.pop()());

  await openAs('manager', '/feed', { 'GET /responses': readFeed });
  await untilRead();
  await search('towels');
  await see('Thin towels');
  // Leaving sets the first reply aside, and the list reads once more.
  await deliver();
  await untilRead();

  answers.unshift(aResponse({ id: 'r_2', seq: 2, comment: 'Lovely view' }));
  server.emit('response:new', answers[0]);
  await act(() => jest.advanceTimersByTimeAsync(500));
  await search('');
  isSlow = false;
  await deliver();
  expect(await see('Lovely view')).toBeOnTheScreen();
});
