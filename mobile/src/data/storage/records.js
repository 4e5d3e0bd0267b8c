import AsyncStorage from '@react-native-async-storage/async-storage';

export const TOKEN_KEY = 'token';

export const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** `[key, text]` pairs, less any that another tab removed while they were being read. */
export const readUnder = async (prefix) =>
  (await AsyncStorage.multiGet(await keysUnder(prefix))).filter(([, text]) => text !== null);

export async function removeKeys(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Removes what is under `root`, except under the prefix `own`, if there is one. */
export const removeAllBut = async (own, root) =>
  removeKeys((await keysUnder(root)).filter((key) => !own || !key.startsWith(own)));

/** Null for a missing or damaged record, which must not keep the app from starting. */
export function parseRecord(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
