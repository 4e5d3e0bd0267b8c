// Stands in for expo-secure-store. `failing` is 'read' or 'write' while those calls should throw.
const mockKeychain = { values: new Map(), failing: null };

jest.mock('expo-secure-store', () => {
  function valuesTo(use) {
    if (mockKeychain.failing === use) throw new Error('The keychain is locked');
    return mockKeychain.values;
  }
  return {
    getItemAsync: async (key) => valuesTo('read').get(key) ?? null,
    setItemAsync: async (key, value) => void valuesTo('write').set(key, value),
    deleteItemAsync: async (key) => void mockKeychain.values.delete(key),
  };
});

beforeEach(() => {
  mockKeychain.failing = null;
});

export const keychain = mockKeychain;
