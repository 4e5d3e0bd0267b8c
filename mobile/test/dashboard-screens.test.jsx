import { pageOf, refusal, server } from './support/fake-server';
import './support/system-notifications';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { DAY_MS } from '@domain/calendar';
import { runsOf } from '@/utils/chart-runs';
import { formatMinutes } from '@/utils/dates';
import { aResponse } from './support/records';
import { openAs, PATIENCE, press, see } from './support/screens';

const figures = (nps) => ({
  from: '2025-05-03',
  to: '2025-06-01',
  nps: { value: -13, count: 1208, previous: -1, change: -12, ...nps },
  csat: { value: null, count: 4, previous: null, change: null },
  enps: { value: 0, count: 5, previous: 0, change: 0 },
  kinds: ['nps', 'csat', 'enps'],
});

const points = [100, null, -100, 20].map((value, day) => ({
  date: `2025-05-0${day + 3}`,
  value,
  count: value === null ? 0 : 5,
}));

const ROUTES = {
  'GET /surveys': pageOf([{ id: 'v_1', name: 'Guest stay', kind: 'nps' }]),
  'GET /sites': pageOf([
    { id: 's_1', name: 'Lobby' },
    { id: 's_2', name: 'Spa' },
  ]),
  'GET /kpis': figures(),
  'GET /kpis/trend': {
    points,
    distribution: [
      { score: 0, count: 5 },
      { score: 10, count: 15 },
    ],
  },
  'GET /tickets/summary': { open: 3, unassigned: 2, overdue: 1 },
  'GET /kpis/sites': pageOf([{ siteId: 's_2', siteName: 'Spa', value: -40, count: 9 }]),
};

const expectQuery = (query) =>
  waitFor(() => expect(server.requests.map((sent) => sent.query)).toContainEqual(query), PATIENCE);

test('a wait is given in the unit that suits it', () => {
  expect([0, 59, 60, 210, 1500, 2880, 20_000].map(formatMinutes).join()).toBe(
    '<1 min,59 min,1 h,3.5 h,25 h,2 days,14 days',
  );
});

test('a missing value splits a line, and zero does not', () => {
  expect(runsOf([{ value: 5 }, { value: null }, { value: 0 }, { value: 7 }])).toEqual([
    [{ x: 0, y: 5 }],
    [
      { x: 2, y: 0 },
      { x: 3, y: 7 },
    ],
  ]);
});

test('a Dashboard left open moves on to the new day', async () => {
  await openAs('manager', '/', ROUTES);
  await see('3 May – 1 Jun 2025');
  server.answer({ 'GET /kpis': { ...figures(), from: '2025-05-04', to: '2025-06-02' } });
  jest.setSystemTime(Date.now() + DAY_MS);
  expect(await see('4 May – 2 Jun 2025')).toBeOnTheScreen();
});

test('cards show value, count and change, and follow a new answer', async () => {
  await openAs('manager', '/', ROUTES);
  for (const words of [
    '−13',
    '1,208 responses',
    'Down 12 points on the previous 30 days',
    '—',
    '0',
  ]) {
    expect(await see(words)).toBeOnTheScreen();
  }
  server.answer({ 'GET /kpis': figures({ count: 1209 }) });
  server.emit('response:new', aResponse());
  expect(await see('1,209 responses')).toBeOnTheScreen();
});

test('the site chosen on the Dashboard goes with a card to its trend', async () => {
  await openAs('manager', '/dashboard', ROUTES);
  await press('Site: All sites');
  fireEvent.press(await screen.findByText('Lobby', { includeHiddenElements: true }, PATIENCE));
  await press('7 days', 'radio');
  await press(/1,208 responses/);
  await see('NPS trend');
  await press('By week', 'radio');
  await expectQuery({ kind: 'nps', period: '7', interval: 'week', siteId: 's_1' });
});

test('the trend draws its charts and lists the sites', async () => {
  await openAs('manager', '/trend?kind=nps', ROUTES);
  await see('20 · 5 responses');
  await see('Promoters 75%');
  await see('Spa');
  const [line, bars] = screen.getAllByLabelText(/^(Line|Bar) chart/);
  for (const chart of [line, bars])
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  const labelsOf = (chart) => chart.findAllByType('RNSVGTSpan').map(({ props }) => props.content);
  expect(labelsOf(line)).toEqual(expect.arrayContaining(['6 May', '−100', '100']));
  expect(labelsOf(bars)).toEqual(expect.arrayContaining(['5', '15']));
});

test('a score bar opens its answers in the Feed', async () => {
  await openAs('manager', '/trend?kind=nps&siteId=s_1&siteName=Lobby', ROUTES);
  await press('Score 0: 5 responses');
  const days = { from: '2025-05-03', to: '2025-06-01' };
  await expectQuery(
    expect.objectContaining({ kind: 'nps', siteId: 's_1', minScore: '0', maxScore: '0', ...days }),
  );
});

test('ticket counts that fail to load leave the cards, and can be tried again', async () => {
  await openAs('manager', '/', { ...ROUTES, 'GET /tickets/summary': refusal(500, 'No') });
  await see('−13');
  await see('Tickets didn’t load');
  server.answer(ROUTES);
  await press(/Retry/);
  await press('Unassigned');
  await expectQuery(expect.objectContaining({ segment: 'open', assigneeId: 'none' }));
});

test('an empty organisation is led to Create survey', async () => {
  await openAs('admin', '/dashboard', { ...ROUTES, 'GET /kpis': { ...figures(), kinds: [] } });
  await see('No surveys yet');
  await press('Create survey');
  expect(await see('CSAT, scored 1 to 5')).toBeOnTheScreen();
});

test('figures that fail to load can be tried again', async () => {
  await openAs('manager', '/dashboard', {
    ...ROUTES,
    'GET /kpis': refusal(500, 'Something went wrong'),
  });
  await see('Something went wrong');
  server.answer(ROUTES);
  await press('Try again');
  expect(await see('−13')).toBeOnTheScreen();
});
