import { pageOf, refusal, server } from './support/fake-server';
import { system } from './support/system-notifications';
import * as Linking from 'expo-linking';
import { screen, waitFor } from 'expo-router/testing-library';
import { useSession } from '@/stores/session';
import { openAs, PATIENCE, press, see, type } from './support/screens';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const STAFF = {
  member: {
    userId: 'u_1',
    name: 'Sam Staff',
    email: 'sam@example.org',
    role: 'staff',
    pushEnabled: false,
  },
  organisation: { id: 'o_1', name: 'Harbour Hotel', timeZone: 'UTC' },
};

test('a phone asks for the server, shows a refusal, and remembers the address', async () => {
  await openAs(null, '/', { 'POST /auth/signin': refusal(401, 'Wrong email or password') });
  await type({ Email: 'sam@example.org', Password: 'a password', 'Server address': '' });
  await press('Sign in');
  await see('Server address is required');
  await type({ 'Server address': '192.168.1.5:3000' });
  await press('Sign in');
  await see('Wrong email or password');

  server.answer({
    'POST /auth/signin': { token: 'token', ...STAFF },
    'GET /me': STAFF,
    'GET /alerts': { ...pageOf([]), unreadCount: 0 },
  });
  await press('Sign in');
  await press('Settings', 'tab');
  expect(screen.queryByRole('tab', { name: 'Dashboard' })).toBeNull();
  expect(useSession.getState().serverUrl).toBe('http://192.168.1.5:3000');

  await press(/Sign out/);
  expect(
    await screen.findByDisplayValue('http://192.168.1.5:3000', {}, PATIENCE),
  ).toBeOnTheScreen();
});

test.each([
  ['/sign-up', 'Sign up', 'Organisation name is required'],
  ['/join', 'Join', 'Code is required'],
  ['/reset', 'Set password and sign in', 'Password must have 8 to 200 characters'],
])('%s checks its fields before it sends anything', async (path, action, complaint) => {
  await openAs(null, path);
  await press(action);
  expect(await see(complaint)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('signing up goes on without a time zone that the server does not know', async () => {
  await openAs(null, '/sign-up', {
    'POST /auth/signup': ({ body }) =>
      body.timeZone
        ? refusal(422, 'Unknown time zone', { timeZone: 'Unknown time zone' })
        : { token: 'token', ...STAFF },
    'GET /me': STAFF,
    'GET /alerts': { ...pageOf([]), unreadCount: 0 },
  });
  await type({
    'Your name': 'Sam',
    'Organisation name': 'Harbour Hotel',
    Email: 'sam@example.org',
    Password: 'a password',
    'Server address': '192.168.1.5:3000',
  });
  await press('Sign up');
  expect(await screen.findByRole('tab', { name: 'Settings' }, PATIENCE)).toBeOnTheScreen();
});

test('with notifications denied, Settings offers the system settings', async () => {
  system.permission = { granted: false, canAskAgain: false };
  await openAs('manager', '/settings');
  await see('Not reached at once');
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByText('Alert rules')).toBeNull();
});

test('Profile saves a new name', async () => {
  await openAs('staff', '/settings/profile', {
    'PATCH /me': ({ body }) => ({ ...STAFF.member, ...body }),
  });
  await type({ 'Your name': 'Robin Rush' });
  await press('Save');
  await waitFor(
    () => expect(server.bodiesOf('PATCH /me')).toMatchObject([{ name: 'Robin Rush' }]),
    PATIENCE,
  );
});

test('Email starts from the present one, and saves another with the password', async () => {
  await openAs('staff', '/settings/email', { 'PATCH /me': STAFF.member });
  await screen.findByDisplayValue('robin@example.org', {}, PATIENCE);
  await type({ Email: 'Sam@example.org ', 'Current password': 'a password' });
  await press('Change email');
  expect(server.bodiesOf('PATCH /me')).toEqual([
    { email: 'sam@example.org', currentPassword: 'a password' },
  ]);
});

test('the server’s reason for refusing a password goes beside its field', async () => {
  const reason = 'That is not your current password';
  await openAs('staff', '/settings/password', {
    'PATCH /me': refusal(422, 'Check the form', { currentPassword: reason }),
  });
  await type({ 'Current password': 'mistaken', 'New password': 'a fresh password' });
  await press('Change password');
  expect(await see(reason)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a fresh password')).toBeOnTheScreen();
});

test('Delete my data says what stays, asks, and shows a refusal', async () => {
  await openAs('admin', '/settings/delete-data', {
    'DELETE /me': refusal('last_admin', 'Transfer admin role first'),
  });
  await see('The text of comments that you typed');
  await screen.findByRole('button', { name: 'Delete my data', busy: false }, PATIENCE);
  await press('Delete my data');
  expect(server.bodiesOf('DELETE /me')).toEqual([]);
  await press('Delete for good');
  expect(await see('Transfer admin role first')).toBeOnTheScreen();
});
