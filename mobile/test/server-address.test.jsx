import { server } from './support/fake-server';
import './support/system-notifications';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { serverAddress } from '@/data/api/server-address';
import { openAs, see } from './support/screens';
import { submitSignIn } from './support/sign-in-form';

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

function asReleaseBuild({ androidAllowsHttp = false } = {}) {
  global.__DEV__ = false;
  Constants.expoConfig.extra = { androidAllowsHttp };
}

const accepts = (typed) => serverAddress.safeParse(typed).success;

afterEach(() => {
  global.__DEV__ = true;
});

test.each([
  [' feedback.example.com ', 'https://feedback.example.com'],
  ['feedback.example.com:8443', 'https://feedback.example.com:8443'],
  ['feedback.example.com:3000/app/', 'https://feedback.example.com:3000'],
  ['10.example.com:3000', 'https://10.example.com:3000'],
  ['203.0.113.5:3000', 'https://203.0.113.5:3000'],
  ['172.32.0.1', 'https://172.32.0.1'],
  ['192.168.1.5:8443', 'https://192.168.1.5:8443'],
  ['192.168.1.5:3000', 'http://192.168.1.5:3000'],
  ['172.20.10.2:3000/app', 'http://172.20.10.2:3000'],
  ['[fd00::5]:3000', 'http://[fd00::5]:3000'],
  ['localhost:3000', 'http://localhost:3000'],
  ['office-pc:3000', 'http://office-pc:3000'],
  ['Front-Desk.local', 'http://Front-Desk.local'],
  ['Https://example.com/app/dashboard', 'https://example.com'],
  ['example.com/app?from=mail', 'https://example.com'],
  ['https://example.com/feedback/', 'https://example.com/feedback'],
  ['https://app.example.com', 'https://app.example.com'],
  ['two words', undefined],
  ['sam@example.com', undefined],
  ['feedback.example,com', undefined],
  ['https:/example.com', undefined],
  ['ftp://example.com', undefined],
])('%p is read as %p', (typed, address) => {
  expect(serverAddress.safeParse(typed).data).toBe(address);
});

test('a release build takes plain HTTP only where its system will', () => {
  asReleaseBuild();
  expect(accepts('192.168.1.5:3000')).toBe(Platform.OS === 'ios');
  expect(accepts('http://feedback.example.com')).toBe(false);
  asReleaseBuild({ androidAllowsHttp: true });
  expect(accepts('192.168.1.5:3000')).toBe(true);
  expect(accepts('http://feedback.example.com')).toBe(Platform.OS === 'android');
});

test('the form says why plain HTTP will not do, and a name with a port is reached by HTTPS', async () => {
  await openAs(null, '/');
  await see('Server address');
  asReleaseBuild();
  await submitSignIn('http://feedback.example.com:8443');
  await see(/can’t use plain HTTP/);
  expect(server.requests).toEqual([]);

  await submitSignIn('feedback.example.com:8443');
  await see('Nothing is assigned to you');
  const origins = new Set(server.requests.map(({ address }) => new URL(address).origin));
  expect([...origins]).toEqual(['https://feedback.example.com:8443']);
});
