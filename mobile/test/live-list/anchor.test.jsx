// FlashList keeps a list's place by moving an invisible anchor, which the native scroll view
// follows. Nothing scrolls under Jest, so the anchor's movement stands for the list's.
import { pageOf, server } from '../support/fake-server';
import '../support/system-notifications';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { aResponse } from '../support/records';
import { findButton, openAs, PATIENCE, see } from '../support/screens';

/** The height that FlashList's test setup gives each row, and the header above them. */
const ROW_PX = 100;
const HEADER_PX = 900;

const answer = (seq) => aResponse({ id: `r_${seq}`, seq, comment: `Answer ${seq}` });

const scroller = () => screen.getByLabelText('Responses');

const anchor = () =>
  scroller().find(({ type, props }) => type === 'View' && props.style?.top > 9e5);

function scrollTo(y) {
  const sizes = { contentSize: { height: 4000 }, layoutMeasurement: { height: 900 } };
  fireEvent.scroll(scroller(), { nativeEvent: { contentOffset: { x: 0, y }, ...sizes } });
}

test('a list keeps one anchor, and moves it only for rows added above the reader', async () => {
  const answers = Array.from({ length: 30 }, (_, index) => answer(30 - index));
  function arrive() {
    answers.unshift(answer(answers.length + 1));
    server.emit('response:new', answers[0]);
  }
  await openAs('manager', '/feed', { 'GET /responses': () => pageOf([...answers]) });
  await see('Answer 30');
  const setting = scroller().props.maintainVisibleContentPosition;
  expect(setting).toEqual({ minIndexForVisible: 0 });
  const start = anchor().props.style.top;
  const moved = () => anchor().props.style.top - start;

  arrive();
  await see('Answer 31');
  expect(moved()).toBe(0);

  scrollTo(HEADER_PX + 5 * ROW_PX);
  arrive();
  arrive();
  await findButton('2 new');
  scrollTo(0);
  await waitFor(() => expect(moved()).toBe(2 * ROW_PX), PATIENCE);

  // FlashList ignores scrolls for a moment after it has moved the list.
  await waitFor(() => {
    scrollTo(0);
    expect(screen.queryByText('2 new')).toBeNull();
  }, PATIENCE);
  arrive();
  await see('Answer 34');
  expect(moved()).toBe(2 * ROW_PX);
  expect(scroller().props.maintainVisibleContentPosition).toBe(setting);
});
