import { act, renderRouter, screen } from 'expo-router/testing-library';
import { queryClient } from '@/data/queries/client';
import { useConnection } from '@/stores/connection';
import { useQueue } from '@/stores/queue';
import { useSession } from '@/stores/session';
import { moveAppTo } from './app-state';

/** Leaves only what the app has stored, as when the system ends it in the background. */
export async function closeApp() {
  await moveAppTo('background');
  await act(async () => screen.unmount());
  for (const store of [useSession, useQueue, useConnection]) {
    store.setState(store.getInitialState(), true);
  }
  queryClient.clear();
}

export async function launchApp() {
  await moveAppTo('active');
  renderRouter('./app', { initialUrl: '/' });
}
