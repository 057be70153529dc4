import { TRANSIENT_ERROR_CODES } from '@manita/rules/errors.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { refreshQuery, subscribeToQuery } from '../services/queries.js';
import { findCachedListItem, useCacheStore } from '../stores/cacheStore.js';
import { useIsOffline } from '../stores/connectionStore.js';

const RETRY_DELAY_MS = 5000;
const OFFLINE_ERROR = { code: 'offline' };

/**
 * The one way to read: returns cached `data` at once, and refreshes it while the screen is focused.
 * A null `url` reads nothing.
 */
export function useQuery(url, { refreshWhenHidden = false } = {}) {
  const isActive = useIsFocused() || refreshWhenHidden;
  const isOffline = useIsOffline();
  const data = useCacheStore((state) => state.entries[url]);
  const error = useCacheStore((state) => state.errors[url]);

  const canRefresh = Boolean(url) && isActive && !isOffline;
  useEffect(() => {
    if (canRefresh) return subscribeToQuery(url);
  }, [url, canRefresh]);

  useEffect(() => {
    const isTransient = error?.code === 'network' || TRANSIENT_ERROR_CODES.includes(error?.code);
    if (!canRefresh || !isTransient) return;
    const timer = setTimeout(() => refreshQuery(url), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [url, canRefresh, error]);

  return { url, data, error: isOffline ? OFFLINE_ERROR : error, refresh: () => refreshQuery(url) };
}

/** Reads one record. Until it arrives, `summary` is its row from a cached list, if there is one. */
export function useRecordQuery(url, id) {
  const query = useQuery(url);
  const listItem = useMemo(() => findCachedListItem(id), [id]);
  return { ...query, summary: query.data ?? (query.error?.status ? undefined : listItem) };
}
