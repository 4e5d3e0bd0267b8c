import { pageOf, refusal, server } from './support/fake-server';
import './support/system-notifications';
import { act } from 'expo-router/testing-library';
import { useFeedFilter } from '@/stores/filters';
import { aResponse } from './support/records';
import { openAs, press, see } from './support/screens';

test('a response whose erasing went unanswered is erased by trying again', async () => {
  await openAs('admin', '/response/r_1', {
    'GET /responses/r_1': aResponse(),
    'DELETE /responses/r_1': refusal(500, 'Something went wrong'),
  });
  await see('No soap');
  await press('Erase response');
  await press('Erase for good');
  await see('Something went wrong');

  server.answer({ 'DELETE /responses/r_1': refusal('not_found', 'Response not found') });
  await press('Erase response');
  await press('Erase for good');
  expect(await see('Response erased')).toBeOnTheScreen();
});

test('erasing by filter sends its zero and its false, and says when the job fails', async () => {
  const job = { id: 'j_1', state: 'running', done: 0, total: 5900 };
  await openAs('admin', '/feed', {
    'GET /responses': pageOf([aResponse({ score: 0, comment: null })]),
    'POST /responses/erase': ({ body }) => (body.dryRun ? { total: 5900, throughSeq: 7000 } : job),
    'GET /jobs/j_1': { ...job, done: 1200 },
  });
  await act(async () => useFeedFilter.getState().change({ maxScore: 0, hasComment: false }));
  await press('More actions');
  await press('Erase matching responses');
  await see('Erase 5,900 responses?');
  await press('Erase for good');
  await see('1,200 of 5,900');
  expect(server.bodiesOf('POST /responses/erase').at(-1)).toEqual({
    filter: { maxScore: 0, hasComment: false },
    throughSeq: 7000,
    requestId: expect.any(String),
  });

  server.answer({ 'GET /jobs/j_1': { ...job, state: 'failed', message: 'The disk broke' } });
  expect(await see('Erasing responses stopped. The disk broke')).toBeOnTheScreen();
});
