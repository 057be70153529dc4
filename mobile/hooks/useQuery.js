import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { refreshQuery, subscribeToQuery } from '../services/queries.js';
import { findCachedListItem, useCacheStore } from '../stores/cacheStore.js';
import { useIsOffline } from '../stores/connectionStore.js';

const OFFLINE_ERROR = { code: 'offline' };

/**
 * The one way to read: returns cached `data` at once, and refreshes it while the screen is focused.
 * A null `url` reads nothing.
 */
export function useQuery(url) {
  const isOffline = useIsOffline();
  const data = useCacheStore((state) => state.entries[url]);
  const error = useCacheStore((state) => state.errors[url]);

  // Not `useIsFocused`, which would render both screens again on every tab switch.
  useFocusEffect(
    useCallback(() => {
      if (url && !isOffline) return subscribeToQuery(url);
    }, [url, isOffline]),
  );

  return { url, data, error: isOffline ? OFFLINE_ERROR : error, refresh: () => refreshQuery(url) };
}

/** Reads one record. Until it arrives, `summary` is its row from a cached list, if there is one. */
export function useRecordQuery(url, id) {
  const query = useQuery(url);
  const listItem = useMemo(() => findCachedListItem(id), [id]);
  return { ...query, summary: query.data ?? (query.error?.status ? undefined : listItem) };
}
