// What the member can still read with no network. Everything here can be fetched again.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  keysUnder,
  parseRecord,
  readUnder,
  removeAllBut,
  removeKeys,
} from '@/data/storage/records';

// Android allows about 6 MB in all and 2 MB an entry, and a character takes up to three bytes.
export const CACHE_LIMITS = { entries: 200, characters: 1_200_000, entryCharacters: 300_000 };

const ROOT = 'cache/';
/** Raise this when a record's shape changes. Entries in another format are removed unread. */
const FORMAT = 3;
const WRITE_DELAY_MS = 500;

let prefix = null;
/** Storage key to `{ text, pinned }`, least recently saved first. */
const entries = new Map();
const changedKeys = new Set();
let writeTimer = null;

const sizeOf = (key, { text }) => key.length + text.length;

function drop(key) {
  entries.delete(key);
  changedKeys.add(key);
}

function evict() {
  const oldestFirst = [...entries].sort(([, a], [, b]) => a.pinned - b.pinned);
  let characters = oldestFirst.reduce((sum, [key, entry]) => sum + sizeOf(key, entry), 0);
  for (const [key, entry] of oldestFirst) {
    if (entries.size <= CACHE_LIMITS.entries && characters <= CACHE_LIMITS.characters) return;
    characters -= sizeOf(key, entry);
    drop(key);
  }
}

export async function flushCache() {
  clearTimeout(writeTimer);
  writeTimer = null;
  const keys = [...changedKeys];
  changedKeys.clear();
  try {
    await removeKeys(keys.filter((key) => !entries.has(key)));
    const pairs = keys.filter((key) => entries.has(key)).map((key) => [key, entries.get(key).text]);
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  } catch {
    // A full device costs offline reading only; each entry is tried again when it next changes.
  }
}

function flushSoon() {
  writeTimer ??= setTimeout(flushCache, WRITE_DELAY_MS);
}

/** Loads this owner's entries and removes everybody else's. A null owner wipes the cache. */
export async function openCache(owner) {
  const own = owner && `${ROOT}${FORMAT}/${owner}/`;
  prefix = own;
  entries.clear();
  changedKeys.clear();
  await removeAllBut(own, ROOT);
  if (!own) return;

  const stored = (await readUnder(own))
    .map(([key, text]) => ({ key, text, ...parseRecord(text) }))
    .filter(({ savedAt }) => savedAt)
    .sort((a, b) => a.savedAt - b.savedAt);
  for (const { key, text, pinned } of stored) entries.set(key, { text, pinned });
  evict();
}

/** `{ data, savedAt }`, or null. */
export function readCached(name) {
  const entry = entries.get(prefix + name);
  return entry ? JSON.parse(entry.text) : null;
}

/** Pinned entries are the last to make room for others. */
export function saveCached(name, data, { pinned = false, savedAt = Date.now() } = {}) {
  if (!prefix) return;
  const key = prefix + name;
  const text = JSON.stringify({ data, savedAt, pinned });
  drop(key);
  if (text.length <= CACHE_LIMITS.entryCharacters) entries.set(key, { text, pinned });
  evict();
  flushSoon();
}

export function forgetCached(name) {
  drop(prefix + name);
  flushSoon();
}

/** Drops every entry, including what another tab has stored. */
export async function clearCache() {
  [...entries.keys()].forEach(drop);
  for (const key of await keysUnder(ROOT)) changedKeys.add(key);
  await flushCache();
}

export const isCacheEmpty = () => entries.size === 0;

const STAMP = 'erasures';

/** Records that nothing here is from before the organisation's count of erasures reached this. */
export const stampCache = (erasures) => saveCached(STAMP, erasures, { pinned: true });

export const readCacheStamp = () => readCached(STAMP)?.data ?? 0;
