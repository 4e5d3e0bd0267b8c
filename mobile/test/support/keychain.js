// Stands in for expo-secure-store. `failing` is 'read' or 'write' while those calls should throw.
// While `isLocked`, as on iOS, only items that were first saved for that can be read.
const mockKeychain = { values: new Map(), failing: null, isLocked: false };

jest.mock('expo-secure-store', () => {
  const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
  const access = new Map();

  function valuesTo(use, key) {
    const isWithheld =
      mockKeychain.isLocked && access.get(key) !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (mockKeychain.failing === use || isWithheld) throw new Error('The keychain is locked');
    return mockKeychain.values;
  }
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    getItemAsync: async (key) => valuesTo('read', key).get(key) ?? null,
    async setItemAsync(key, value, options) {
      if (!mockKeychain.values.has(key)) access.set(key, options?.keychainAccessible);
      valuesTo('write', key).set(key, value);
    },
    deleteItemAsync: async (key) => void mockKeychain.values.delete(key),
  };
});

beforeEach(() => {
  Object.assign(mockKeychain, { failing: null, isLocked: false });
});

export const keychain = mockKeychain;
