import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { refusal, server, signInAs } from './support/fake-server';
import { Button, JobProgress } from '@/components/ui';
import { queryClient } from '@/data/queries/client';
import { useJob } from '@/hooks/use-job';

const aJob = (details) => ({ id: 'j_1', state: 'running', done: 0, total: 4000, ...details });
const onEnd = jest.fn();

function Counting() {
  const { job, follow, dismiss } = useJob(expect.getState().currentTestName, { onEnd });
  return (
    <>
      <Button label="Start" onPress={() => follow(aJob())} />
      <JobProgress job={job} label="Counting" doneMessage="All counted" onDismiss={dismiss} />
    </>
  );
}

const show = () =>
  render(
    <QueryClientProvider client={queryClient}>
      <Counting />
    </QueryClientProvider>,
  );

async function serverSays(answer) {
  server.answer({ 'GET /jobs/j_1': answer });
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

const expectBarAt = (now, text) =>
  expect(screen.getByRole('progressbar', { name: 'Counting' })).toHaveAccessibilityValue({
    now,
    text,
  });

beforeEach(async () => {
  onEnd.mockClear();
  await signInAs('admin');
  jest.useFakeTimers();
  server.answer({ 'GET /jobs/j_1': aJob() });
  show();
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await serverSays(aJob({ done: 1000 }));
});

afterEach(() => jest.useRealTimers());

test('a job is followed through an outage to its end, and no further', async () => {
  server.reachable = false;
  await serverSays(aJob({ done: 2000 }));
  server.reachable = true;
  await serverSays(refusal(500, 'Something went wrong on the server'));
  expectBarAt(25, '1,000 of 4,000');

  await serverSays(aJob({ state: 'done', done: 4000 }));
  expect(screen.getByText('All counted')).toBeOnTheScreen();
  expect(onEnd).toHaveBeenCalledTimes(1);

  server.requests = [];
  await act(() => queryClient.resetQueries());
  await serverSays(aJob());
  expect(server.requests).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(screen.queryByText('All counted')).toBeNull();
});

test('a job is still shown after leaving its screen, but not to the next member', async () => {
  screen.unmount();
  show();
  await serverSays(aJob({ done: 3000 }));
  expectBarAt(75, '3,000 of 4,000');

  screen.unmount();
  await signInAs('manager');
  show();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test.each([
  ['fails', aJob({ state: 'failed', message: 'The disk broke' }), /stopped. The disk broke/],
  ['the server has lost', refusal(404, 'Job not found'), /no longer knows/],
])('a job that %s says so', async (_, answer, words) => {
  await serverSays(answer);
  expect(screen.getByRole('alert')).toHaveTextContent(words);
  expect(onEnd).toHaveBeenCalledWith(expect.objectContaining({ state: 'failed' }));
});
