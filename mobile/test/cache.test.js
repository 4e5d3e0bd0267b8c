import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  CACHE_LIMITS,
  clearCache,
  flushCache,
  openCache,
  readCached,
  saveCached,
} from '@/data/storage/cache';

const stored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

async function restart(owner = 'server/ada') {
  await flushCache();
  await openCache(owner);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await openCache('server/ada');
});
afterEach(flushCache);

test('what was saved is there after a restart', async () => {
  saveCached('feed', { rows: ['厕所'] }, { savedAt: 5 });
  await restart();
  expect(readCached('feed')).toMatchObject({ data: { rows: ['厕所'] }, savedAt: 5 });
});

test.each(['server/sam', 'elsewhere/ada', null])('opening it as %s removes it', async (owner) => {
  saveCached('feed', 'private');
  await restart(owner);
  expect(readCached('feed')).toBeNull();
  expect(await stored()).toEqual([]);
});

test('a write that was waiting does not outlive a wipe', async () => {
  saveCached('feed', 'private');
  await openCache(null);
  saveCached('late', 'private');
  await flushCache();
  expect(await stored()).toEqual([]);
});

test('the oldest entries make room, but pinned ones stay', async () => {
  saveCached('dashboard', 1, { pinned: true });
  for (let index = 0; index < 500; index += 1) saveCached(`ticket-${index}`, index);
  await restart();
  expect(await stored()).toHaveLength(CACHE_LIMITS.entries);
  expect(['dashboard', 'ticket-0', 'ticket-499'].map((name) => readCached(name)?.data)).toEqual([
    1,
    undefined,
    499,
  ]);
});

test('three-byte text stays inside what Android allows', async () => {
  for (let index = 0; index < 40; index += 1) saveCached(`page-${index}`, '厕'.repeat(250_000));
  saveCached('huge', '厕'.repeat(700_000));
  await restart();
  const sizes = (await stored()).map(([key, text]) => Buffer.byteLength(key + text));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(sizes.reduce((a, b) => a + b)).toBeLessThan(4_000_000);
  expect(readCached('page-39')).not.toBeNull();
  expect(readCached('huge')).toBeNull();
});

test('a damaged entry is skipped', async () => {
  saveCached('feed', 1);
  saveCached('tickets', 2);
  await flushCache();
  await AsyncStorage.setItem((await AsyncStorage.getAllKeys())[0], '{"data":');
  await restart();
  expect([readCached('feed'), readCached('tickets').data]).toEqual([null, 2]);
});

test('what release 0.1.0 cached, in the shapes of that time, is removed unread', async () => {
  await AsyncStorage.setItem(
    'cache/1/server/ada/["response","r_1"]',
    '{"data":{"id":"r_1","receivedAt":"2025-05-31T15:30:00.000Z"},"savedAt":5,"pinned":false}',
  );
  await restart();
  expect(readCached('["response","r_1"]')).toBeNull();
  expect(await stored()).toEqual([]);
});

test('clearing removes another tab’s entries too, and keeps what is saved meanwhile', async () => {
  saveCached('feed', 'erased words');
  await flushCache();
  const [key] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(`${key}-of-another-tab`, '{"data":"erased words","savedAt":5}');
  const clearing = clearCache();
  expect(readCached('feed')).toBeNull();
  saveCached('feed', 'fresh');
  await clearing;
  expect((await stored()).map(([, text]) => JSON.parse(text).data)).toEqual(['fresh']);
});
