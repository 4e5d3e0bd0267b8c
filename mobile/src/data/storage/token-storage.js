import * as SecureStore from 'expo-secure-store';
import { TOKEN_KEY } from '@/data/storage/records';

const KEY = `${TOKEN_KEY}.v2`;
// By default iOS withholds an item while the phone is locked, which is when background checks run.
const ALSO_WHEN_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const write = (token) => SecureStore.setItemAsync(KEY, token, ALSO_WHEN_LOCKED);

/** Release 0.1.0 took the default, and saving over an item does not change it. */
async function moveFirstFormat() {
  const token = await SecureStore.getItemAsync(TOKEN_KEY);
  if (!token) return null;
  await write(token);
  await SecureStore.deleteItemAsync(TOKEN_KEY);
  return token;
}

export const tokenStorage = {
  read: async () => (await SecureStore.getItemAsync(KEY)) ?? moveFirstFormat(),
  write,
  remove: () => Promise.all([TOKEN_KEY, KEY].map((key) => SecureStore.deleteItemAsync(key))),
};
