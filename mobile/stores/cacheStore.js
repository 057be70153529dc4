import { PAGE_LIMITS } from '@manita/rules/limits.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPersistedStore } from './createPersistedStore.js';

const MAX_ENTRY_COUNT = 150;
const WRITE_DELAY_MS = 300;

// Android cannot read an AsyncStorage value of more than 2 MB.
const MAX_STORED_CHARACTERS = 600_000;

function truncateList(data) {
  if (!(data.items?.length > PAGE_LIMITS.max)) return data;
  return { ...data, items: data.items.slice(0, PAGE_LIMITS.max), nextCursor: null };
}

/** Keeps the most recently written entries that fit in MAX_STORED_CHARACTERS. */
function selectEntriesToStore(entries) {
  const storedEntries = [];
  let remainingCharacters = MAX_STORED_CHARACTERS;
  for (const [url, data] of Object.entries(entries).reverse()) {
    const entry = [url, truncateList(data)];
    const characterCount = JSON.stringify(entry).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    storedEntries.unshift(entry);
  }
  return Object.fromEntries(storedEntries);
}

/** Serializes once after a burst of responses, not once for each. */
function createDeferredStorage() {
  let timer;
  return {
    getItem: async (name) => JSON.parse(await AsyncStorage.getItem(name)),
    setItem(name, { state, version }) {
      clearTimeout(timer);
      timer = setTimeout(() => {
        const entries = selectEntriesToStore(state.entries);
        AsyncStorage.setItem(name, JSON.stringify({ state: { entries }, version }));
      }, WRITE_DELAY_MS);
    },
    removeItem: (name) => AsyncStorage.removeItem(name),
  };
}

/** The last response and the last error of each GET, by URL. `entries` is in write order. */
export const useCacheStore = createPersistedStore(
  'cache',
  { entries: {}, errors: {} },
  { storage: createDeferredStorage() },
);

/** Stores `data` and `error` for `url`. Undefined `data` removes the entry. */
export function writeCacheEntry(url, { data, error }) {
  useCacheStore.setState(({ entries, errors: { [url]: _previousError, ...errors } }) => {
    const keptEntries = Object.entries(entries).filter(([entryUrl]) => entryUrl !== url);
    if (data) keptEntries.push([url, data]);
    return {
      entries: Object.fromEntries(keptEntries.slice(-MAX_ENTRY_COUNT)),
      errors: error ? { ...errors, [url]: error } : errors,
    };
  });
}

export function getCachedData(url) {
  return useCacheStore.getState().entries[url];
}

/** Finds a record's summary in any cached list. */
export function findCachedListItem(id) {
  return Object.values(useCacheStore.getState().entries)
    .flatMap((data) => data.items ?? [])
    .findLast((item) => item.id === id);
}
