// Filters outlast a restart. They are kept apart from the cache, which can be wiped at any time.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseRecord, removeAllBut } from '@/data/storage/records';
import { clearFilters, FILTER_STORES } from '@/stores/filters';

const ROOT = 'filters/';
/** Raise this when a filter loses a field or changes its meaning. */
const FORMAT = 1;

let prefix = null;

for (const [name, store] of Object.entries(FILTER_STORES)) {
  store.subscribe(({ filter }) => {
    // A full device costs only the filter, at the next start.
    if (prefix) AsyncStorage.setItem(prefix + name, JSON.stringify(filter)).catch(() => {});
  });
}

/** Loads this owner's filters and removes everybody else's. A null owner wipes them all. */
export async function openFilters(owner) {
  const own = owner && `${ROOT}${FORMAT}/${owner}/`;
  prefix = null;
  clearFilters();
  await removeAllBut(own, ROOT);
  if (!own) return;
  for (const [name, store] of Object.entries(FILTER_STORES)) {
    store.getState().replace(parseRecord(await AsyncStorage.getItem(own + name)));
  }
  prefix = own;
}
