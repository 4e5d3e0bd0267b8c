import { formatDateTime } from '@/utils/dates';
import { throttle } from '@/utils/throttle';

test('times are the organisation’s, and midnight is 00:00', () => {
  expect(formatDateTime('2025-05-31T15:00:00Z', 'Asia/Tokyo')).toBe('1 Jun 2025, 00:00');
  expect(formatDateTime('2026-03-29T01:00:00Z', 'Europe/London')).toBe('29 Mar 2026, 02:00');
});

test('a slow job keeps running through a burst, and runs once more after it', async () => {
  jest.useFakeTimers();
  let arrived = 0;
  const seen = [];
  const run = throttle(async () => {
    seen.push(arrived);
    await new Promise((resolve) => setTimeout(resolve, 300));
  }, 500);
  while (arrived < 400) {
    arrived += 1;
    run();
    await jest.advanceTimersByTimeAsync(5);
  }
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(seen).toEqual([1, 160, 320, 400]);
});
