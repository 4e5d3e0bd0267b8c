import AsyncStorage from '@react-native-async-storage/async-storage';
import { TOKEN_KEY } from '@/data/storage/records';

// A browser has no keychain, so the token lives in the origin's own storage.
export const tokenStorage = {
  read: () => AsyncStorage.getItem(TOKEN_KEY),
  write: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  remove: () => AsyncStorage.removeItem(TOKEN_KEY),
};
