import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, StyleSheet, View } from 'react-native';
import { Picker } from '@/components/ui/picker';

// The library decides this once, from the screen's pixels.
jest.mock('react-native-element-dropdown/src/toolkits', () => ({
  useDetectDevice: { isTablet: true },
}));

// On a phone a modal is a window of its own, so hiding the view that it hangs from leaves it readable.
const IN_MODAL = { includeHiddenElements: true };
const LONG = 'Grand Harbour Hotel and Conference Centre, Waterfront Building, Reception ';
const OPTIONS = [
  { value: 'east', label: `${LONG}East`, hint: 'Archived' },
  { value: 'west', label: `${LONG}West` },
];

function openPicker(props) {
  render(<Picker label="Site" options={OPTIONS} onSearch={() => {}} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: /^Site: / }));
}

/** The native views between an element and its modal. */
function viewsAround({ parent }) {
  if (parent.type === Modal) return [];
  return [...(typeof parent.type === 'string' ? [parent] : []), ...viewsAround(parent)];
}

afterEach(() => jest.restoreAllMocks());

test('a screen reader can reach each option, the search and the close button', () => {
  const onChange = jest.fn();
  openPicker({ value: 'east', onChange });
  for (const name of ['Search', 'Close list', `${LONG}East, Archived, selected`, `${LONG}West`]) {
    const around = viewsAround(screen.getByLabelText(name, IN_MODAL));
    expect(around.map(({ props }) => props.accessible)).not.toContain(true);
  }
  fireEvent.press(screen.getByLabelText(`${LONG}West`, IN_MODAL));
  expect(onChange).toHaveBeenCalledWith('west', expect.objectContaining(OPTIONS[1]));
  expect(screen.queryByLabelText('Close list', IN_MODAL)).toBeNull();
});

test('on a tablet the list’s place and height do not depend on a field low on the screen', () => {
  jest.spyOn(View.prototype, 'measureInWindow').mockImplementation((tell) => tell(16, 1100, 4, 4));
  openPicker();
  const panel = viewsAround(screen.getByLabelText('Close list', IN_MODAL))
    .map(({ props }) => StyleSheet.flatten(props.style))
    .find((style) => style?.maxHeight);
  expect(panel).toMatchObject({ position: 'absolute', top: 28, left: 'auto', alignSelf: 'center' });
  expect(panel.maxHeight).toBeGreaterThan(600);
});

test('long names are shown whole', () => {
  openPicker();
  expect(screen.getByText(`${LONG}West`, IN_MODAL).props.numberOfLines).toBeUndefined();
});

test('of 400 options, only those drawn have their hints worked out', () => {
  const options = Array.from({ length: 400 }, (_, value) => ({ value, label: `Zone ${value}` }));
  const hintOf = jest.fn(({ value }) => `Hint ${value}`);
  openPicker({ options, hintOf });
  expect(screen.getByText('Hint 0', IN_MODAL)).toBeOnTheScreen();
  expect(new Set(hintOf.mock.calls.flat()).size).toBeLessThan(40);
});
