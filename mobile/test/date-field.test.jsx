import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateField } from '@/components/ui/date-field';

test('an open calendar is not disturbed by a render, and reports to the latest listener', async () => {
  const latest = jest.fn();
  render(<DateField label="From" value={null} onChange={() => {}} />);
  fireEvent.press(await screen.findByRole('button', { name: /From/ }));
  const before = screen.getByTestId('calendar').props;

  screen.rerender(<DateField label="From" value={null} onChange={latest} />);
  const after = screen.getByTestId('calendar').props;
  expect(after.value).toBe(before.value);
  expect(after.onChange).toBe(before.onChange);

  fireEvent(screen.getByTestId('calendar'), 'change', { type: 'set' }, new Date(2026, 2, 29));
  expect(latest.mock.calls).toEqual([['2026-03-29']]);
});
