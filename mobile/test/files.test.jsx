// The phone's picker, disk and share sheet are stand-ins here, made from their documented shapes.
import { SERVER_URL } from './support/fake-server';
import './support/system-notifications';
import { getDocumentAsync } from 'expo-document-picker';
import * as disk from 'expo-file-system/legacy';
import { act } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { useFeedFilter } from '@/stores/filters';
import { openAs, press, see } from './support/screens';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  FileSystemSessionType: { FOREGROUND: 1 },
  deleteAsync: jest.fn(),
  makeDirectoryAsync: jest.fn(),
  downloadAsync: jest.fn(),
  readAsStringAsync: jest.fn(),
}));

const downloads = (status, type) =>
  disk.downloadAsync.mockImplementation(async (_url, uri) => ({
    status,
    uri,
    headers: { 'Content-Type': type },
  }));

test('an export goes to the share sheet, and a refusal does not', async () => {
  await openAs('manager', '/feed');
  await act(async () => useFeedFilter.getState().change({ maxScore: 0 }));
  await press('More actions');
  downloads(500, 'application/json');
  disk.readAsStringAsync.mockResolvedValue('{"code":"server_fault","message":"The disk broke"}');
  await press('Export as CSV');
  await see('The disk broke');
  expect(shareAsync).not.toHaveBeenCalled();

  downloads(200, 'text/csv; charset=utf-8');
  await press('Export as CSV');
  await see(/^Exported responses-/);
  const [url, uri, { headers }] = disk.downloadAsync.mock.lastCall;
  expect([url, headers]).toEqual([
    `${SERVER_URL}/responses/export?maxScore=0`,
    { authorization: 'Bearer token-manager' },
  ]);
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
});

test('a picked file is sent from the disk, unless it is too large', async () => {
  const sent = [];
  global.XMLHttpRequest = class {
    headers = {};
    open = (_method, url) => (this.url = url);
    setRequestHeader = (name, value) => (this.headers[name] = value);
    send(body) {
      sent.push([this.url, this.headers['content-type'], body]);
      Object.assign(this, {
        status: 422,
        responseText: '{"code":"invalid","message":"The file is empty"}',
      }).onload();
    }
  };
  const picks = (size) =>
    getDocumentAsync.mockResolvedValue({
      assets: [{ name: 'old.csv', uri: 'file:///old.csv', size }],
    });
  await openAs('admin', '/settings/import?surveyId=v_1', {
    'GET /surveys/v_1': { id: 'v_1', name: 'Guest stay', kind: 'nps' },
  });

  picks(201 * 2 ** 20);
  await press('Choose a file');
  await see(/larger than 200 MB/);
  picks(0);
  await press('Choose a file');
  await see('The file is empty');
  expect(sent).toEqual([
    [`${SERVER_URL}/imports?surveyId=v_1&dryRun=true`, 'text/csv', { uri: 'file:///old.csv' }],
  ]);
});
