import { pageOf, server } from './support/fake-server';
import { system } from './support/system-notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { screen, waitFor, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { moveAppTo } from './support/app-state';
import { keychain } from './support/keychain';
import { closeApp, launchApp } from './support/launch';
import { findButton, openAs, PATIENCE, press, see } from './support/screens';
import { submitSignIn } from './support/sign-in-form';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const HOME = 'Nothing is assigned to you';

const untilGone = (words) =>
  waitFor(() => expect(screen.queryAllByText(words).length).toBe(0), PATIENCE);

async function signInAfresh() {
  await openAs(null, '/');
  await submitSignIn();
  await see(HOME);
}

async function relaunch() {
  await closeApp();
  server.requests = [];
  await launchApp();
}

describe('the secure store', () => {
  test('alone holds the token, from signing in until signing out', async () => {
    await signInAfresh();
    await relaunch();
    await see(HOME);
    expect(server.requests[0].authorization).toBe('Bearer secret-token');
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain('secret-token');

    await press('Settings', 'tab');
    await press(/Sign out/);
    await findButton('Sign in');
    expect(keychain.values.size).toBe(0);
  });

  test('leads to Sign in when it cannot be read', async () => {
    await signInAfresh();
    keychain.failing = 'read';
    await relaunch();
    await submitSignIn();
    expect(await see(HOME)).toBeOnTheScreen();
  });

  test('never lends a token from before a reinstall to another server', async () => {
    keychain.values.set('token', 'from-before');
    await openAs(null, '/');
    keychain.failing = 'write';
    await submitSignIn();
    await see('The keychain is locked');
    await relaunch();
    await findButton('Sign in');
    expect(server.requests).toEqual([]);
  });
});

describe('the permission prompt', () => {
  const prompts = () => system.steps.filter((step) => step === 'prompt').length;

  test('comes on signing in, and not at later launches', async () => {
    await signInAfresh();
    expect(prompts()).toBe(1);
    await relaunch();
    await see(HOME);
    expect(prompts()).toBe(1);
  });

  test('can be refused, and Settings follows a change made in the system’s settings', async () => {
    system.allows = false;
    await signInAfresh();
    await press('Settings', 'tab');
    await see(/blocked on this device/);
    await moveAppTo('background');
    system.permission = { granted: true };
    await moveAppTo('active');
    await untilGone(/blocked on this device/);
  });
});

test('an invite code goes to the clipboard', async () => {
  const invite = { code: 'ABCD2345', role: 'staff', expiresAt: '2025-06-07T00:00:00.000Z' };
  await openAs('admin', '/settings/members/invite', { 'POST /invites': invite });
  await press('Create invite code');
  await press('Copy invite code');
  await findButton('Copied');
  expect(setStringAsync.mock.calls).toEqual([['ABCD2345']]);
});

test('a confirmation opens inside its sheet, as iOS needs, and has gone before it is acted on', async () => {
  const openModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
  const modalsAtRemoval = [];
  const sam = { userId: 'u_sam', name: 'Sam Staff', email: 'sam@example.org', role: 'staff' };
  await openAs('admin', '/settings/members', {
    'GET /members': pageOf([sam]),
    'DELETE /members/u_sam'() {
      modalsAtRemoval.push(openModals().length);
      return null;
    },
  });
  await press(/Sam Staff/);
  await press('Remove member');
  await see('Remove this member?');
  const [sheet] = openModals();
  expect(within(sheet).getByText('Remove member')).toBeOnTheScreen();
  expect(within(sheet).getByText('Remove this member?')).toBeOnTheScreen();
  await press('Cancel');
  await untilGone('Remove this member?');
  expect(modalsAtRemoval).toEqual([]);

  await press('Remove member');
  await press('Remove');
  await waitFor(() => expect(openModals().length).toBe(0), PATIENCE);
  expect(modalsAtRemoval).toEqual([1]);
});

// Android makes no native view for one that draws nothing, and a later colour then finds no radius.
test('no rounded view of the tabs or a segmented control can be flattened', async () => {
  await openAs('manager', '/tickets');
  await see('No open tickets');
  const rounded = screen.root
    .findAll(({ type, props }) => type === 'View' && /\brounded/.test(props.className))
    .map(({ props }) => props);
  const flattened = rounded.filter(
    ({ className, collapsable, accessible, style }) =>
      !/\b(bg-|border)/.test(className) &&
      collapsable !== false &&
      !accessible &&
      !style?.boxShadow,
  );
  expect(rounded.length).toBeGreaterThan(7);
  expect(flattened.map(({ className }) => className)).toEqual([]);
});
