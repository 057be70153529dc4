import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const persistedStores = [];

/**
 * Creates a store that is saved on the device. Changing its stored shape requires a higher `version`
 * and a `migrate` option. A migration may drop the cache, but never the outbox, drafts or settings.
 */
export function createPersistedStore(name, initialState, options) {
  const store = create(
    persist(() => initialState, {
      name: `manita.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...options,
    }),
  );
  persistedStores.push(store);
  return store;
}

export function hydrateStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
