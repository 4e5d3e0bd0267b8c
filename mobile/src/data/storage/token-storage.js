import * as SecureStore from 'expo-secure-store';
import { TOKEN_KEY } from '@/data/storage/records';

export const tokenStorage = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  remove: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
