import { pageOf, refusal, server, SERVER_URL } from './support/fake-server';
import './support/system-notifications';
import { execFileSync } from 'node:child_process';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { reachOf } from '@/data/api/server-address';
import { intakeRequest } from '@/utils/intake-request';
import { openAs, press, see, type } from './support/screens';

const LOBBY = { id: 's_1', name: 'Lobby', archived: false };
const SURVEY = {
  id: 'v_1',
  name: 'Washrooms',
  kind: 'csat',
  siteIds: ['s_1'],
  sites: [LOBBY],
  intakeKey: 'k_7f2a',
  formCode: 'f_1',
  form: {
    enabled: true,
    question: 'How was it?',
    commentPrompt: 'Why?',
    thanks: 'Thanks',
    language: 'en',
    reasons: [],
  },
  anonymous: false,
  archived: false,
};
const ROUTES = {
  'GET /surveys': pageOf([SURVEY]),
  'GET /surveys/v_1': SURVEY,
  'GET /sites': pageOf([LOBBY]),
};

test('the example request survives a shell, whatever its parts hold', () => {
  const hostile = `it's $(echo run) "x" \\ \`y\``;
  const command = intakeRequest({
    serverUrl: `https://host/${hostile}`,
    survey: SURVEY,
    siteId: hostile,
  });
  const words = execFileSync('sh', ['-c', `curl() { printf '%s\\0' "$@"; }; ${command}`], {
    encoding: 'utf8',
  }).split('\0');
  expect(words[0]).toBe(`https://host/${hostile}/intake`);
  expect(JSON.parse(words[4])).toEqual({
    intakeKey: 'k_7f2a',
    siteId: hostile,
    score: 5,
    comment: 'Test answer',
  });
});

test('a survey shows its key and a request for its site', async () => {
  await openAs('admin', '/settings/surveys', ROUTES);
  await press(/CSAT · 1 site/);
  await see('k_7f2a');
  expect(await see(/"siteId": "s_1"/)).toHaveTextContent(`${SERVER_URL}/intake`, { exact: false });
});

test.each([
  ['http://localhost:3000', 'device'],
  ['http://127.0.0.1:3000/f/f_1', 'device'],
  ['http://[::1]:3000', 'device'],
  ['http://192.168.1.20:3000', 'network'],
  ['http://till.local', 'network'],
  ['https://example.org/feedback', 'anyone'],
])('%s is reached by: %s', (address, reach) => expect(reachOf(address)).toBe(reach));

test('a survey leads with its QR code, and opens its poster at the public address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const address = { publicUrl: 'https://example.org' };
  await openAs('admin', '/settings/surveys/v_1', { ...ROUTES, 'GET /address': address });
  await press('Print poster');
  expect(screen.getByLabelText('QR code of the form')).toBeOnTheScreen();
  expect(openUrl).toHaveBeenCalledWith('https://example.org/f/f_1/poster');
});

test('the form’s editor sends only what changed, and keeps it when saving fails', async () => {
  const failing = { 'PATCH /surveys/v_1': refusal(503, 'The database is full') };
  await openAs('admin', '/settings/surveys/form?id=v_1', { ...ROUTES, ...failing });
  await type({ Question: '', Reasons: 'Smell\nNo soap' });
  await press('Save form');
  await see('The database is full');
  expect(screen.getByLabelText('Reasons')).toHaveDisplayValue('Smell\nNo soap');
  const [{ form }] = server.bodiesOf('PATCH /surveys/v_1');
  expect(form).toEqual({ question: null, reasons: ['Smell', 'No soap'] });
});
