import { pageOf, refusal, server, signInAs } from './support/fake-server';
import './support/system-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { aTicket } from './support/records';
import { findButton, openAs, press, see } from './support/screens';

const offer = aTicket({ siteId: 's_1', assigneeId: null, assigneeName: null });
const FIRST_ROW = /^#1 Refill the soap/;

async function selectFirst(routes) {
  await openAs('manager', '/tickets', { 'GET /tickets': pageOf([offer]), ...routes });
  const row = await findButton(FIRST_ROW);
  await act(async () => fireEvent(row, 'longPress'));
  await see('1 selected');
}

test('staff who lose a race are told so, even with the socket down', async () => {
  await signInAs('staff', { siteIds: ['s_1'] });
  await openAs(null, '/ticket/t_1', { 'GET /tickets/t_1': offer });
  await findButton('Take it');
  expect(screen.queryByLabelText('Comment')).toBeNull();
  server.answer({
    'POST /tickets/t_1/take': refusal('ticket_taken', 'Someone else has this ticket already'),
    'GET /tickets/t_1': refusal(404, 'Ticket not found'),
  });
  await press('Take it');
  expect(await see(/^Thanks for offering/)).toBeOnTheScreen();
});

test('a long press selects, and the change that is sent is the one that was counted', async () => {
  const job = { id: 'j_1', state: 'done', done: 30, total: 30, skipped: 2 };
  await selectFirst({
    'POST /tickets/bulk': ({ body }) => (body.dryRun ? { total: 30, throughNumber: 41 } : job),
  });
  await press('Select all that match');
  await press('Resolve');
  await press('Resolve 30 tickets');
  await see(/^Resolved 28 tickets. Skipped 2 /);
  expect(server.bodiesOf('POST /tickets/bulk')[1]).toEqual({
    filter: { segment: 'open' },
    change: { status: 'resolved' },
    throughNumber: 41,
    requestId: expect.any(String),
  });
});

test('the phone’s Back key ends selecting, and stays on the list', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await selectFirst();
  const [, onBack] = listen.mock.calls.at(-1);
  expect(await act(async () => onBack())).toBe(true);
  expect(await findButton(FIRST_ROW)).toBeOnTheScreen();
});
