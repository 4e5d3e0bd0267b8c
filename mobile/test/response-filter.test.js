import { matchesResponseFilter } from '@domain/responses';
import { aResponse } from './support/records';

test('a date filter works out its days once for a run of answers, and again in another zone', () => {
  const matchesIn = (zone) =>
    matchesResponseFilter(aResponse(), { from: '2025-06-01', to: '2025-06-01' }, zone);
  const formatting = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  expect(matchesIn('Asia/Tokyo')).toBe(true);
  expect(formatting).toHaveBeenCalled();
  formatting.mockClear();
  expect(matchesIn('Asia/Tokyo')).toBe(true);
  expect(formatting).not.toHaveBeenCalled();
  expect(matchesIn('UTC')).toBe(false);
});
