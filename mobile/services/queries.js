import { TRANSIENT_ERROR_CODES } from '@manita/rules/errors.js';
import { throttle } from 'es-toolkit';
import { apiClient } from '../api/apiClient.js';
import { getCachedData, useCacheStore, writeCacheEntry } from '../stores/cacheStore.js';
import {
  appendPage,
  getRefreshParameters,
  mergeRefreshedData,
  NEXT_PAGE_SIZE,
} from '../utils/pagedLists.js';

const LIVE_REFRESH_INTERVAL_MS = 400;
const RETRY_DELAY_MS = 5000;
const NO_ACCESS_STATUSES = [403, 404];

// Lets cached data paint before its refresh competes for the JavaScript thread.
const CACHED_PAINT_DELAY_MS = 100;

const activeSubscriptions = new Set();
const pendingRefreshes = new Map();

// A logical clock. A response is dropped when its URL was written after its request started.
let sequenceNumber = 0;
let clearedAt = 0;
const writtenAtByUrl = new Map();

function takeSequenceNumber() {
  sequenceNumber += 1;
  return sequenceNumber;
}

function writeIfCurrent(url, startedAt, result) {
  if (startedAt < (writtenAtByUrl.get(url) ?? clearedAt)) return;
  if (!result.error) writtenAtByUrl.set(url, startedAt);
  writeCacheEntry(url, result);
}

/** Stores data that a write or a socket frame returned. */
export function setQueryData(url, data) {
  writeIfCurrent(url, takeSequenceNumber(), { data });
}

function scheduleRefresh(subscription, delayMs) {
  const { url } = subscription;
  clearTimeout(subscription.timer);
  subscription.timer = setTimeout(() => {
    if (!pendingRefreshes.has(url)) refreshQuery(url);
  }, delayMs);
}

function scheduleRetry(url) {
  for (const subscription of activeSubscriptions) {
    if (subscription.url === url) scheduleRefresh(subscription, RETRY_DELAY_MS);
  }
}

async function fetchIntoCache(url) {
  const startedAt = takeSequenceNumber();
  try {
    const freshData = await apiClient.get(url, {
      params: getRefreshParameters(getCachedData(url)),
    });
    const cachedData = getCachedData(url);
    const data = mergeRefreshedData(cachedData, freshData);
    // Keeping the same object spares every subscriber a render.
    const isUnchanged = JSON.stringify(data) === JSON.stringify(cachedData);
    writeIfCurrent(url, startedAt, { data: isUnchanged ? cachedData : data });
  } catch (error) {
    const data = NO_ACCESS_STATUSES.includes(error.status) ? undefined : getCachedData(url);
    writeIfCurrent(url, startedAt, { data, error });
    if (error.code === 'network' || TRANSIENT_ERROR_CODES.includes(error.code)) scheduleRetry(url);
  }
}

/** Refetches `url`. Never rejects: a failure is stored beside the cached data. */
export function refreshQuery(url) {
  const refresh = fetchIntoCache(url).then(() => {
    if (pendingRefreshes.get(url) === refresh) pendingRefreshes.delete(url);
  });
  pendingRefreshes.set(url, refresh);
  return refresh;
}

/** Applies `update` to cached data, if there is any. */
export function updateQueryData(url, update) {
  const cachedData = getCachedData(url);
  if (cachedData) setQueryData(url, update(cachedData));
  // A response that is in flight may predate the update.
  if (pendingRefreshes.has(url)) refreshQuery(url);
}

export async function fetchNextPage(url) {
  const cursor = getCachedData(url).nextCursor;
  const page = await apiClient.get(url, { params: { cursor, limit: NEXT_PAGE_SIZE } });
  const list = getCachedData(url);
  if (list?.nextCursor === cursor) writeCacheEntry(url, { data: appendPage(list, page) });
}

/** Refreshes `url` now and after every change, until the returned function is called. */
export function subscribeToQuery(url) {
  const subscription = { url };
  activeSubscriptions.add(subscription);
  scheduleRefresh(subscription, getCachedData(url) ? CACHED_PAINT_DELAY_MS : 0);
  return () => {
    clearTimeout(subscription.timer);
    activeSubscriptions.delete(subscription);
  };
}

export function refreshActiveQueries() {
  // A screen that regains focus must not reuse a request that started before the change.
  pendingRefreshes.clear();
  const urls = new Set(Array.from(activeSubscriptions, (subscription) => subscription.url));
  return Promise.all(Array.from(urls, refreshQuery));
}

export const scheduleLiveRefresh = throttle(refreshActiveQueries, LIVE_REFRESH_INTERVAL_MS);

/** Empties the cache, and drops every response that is still in flight. */
export function clearQueries() {
  clearedAt = takeSequenceNumber();
  writtenAtByUrl.clear();
  pendingRefreshes.clear();
  for (const { timer } of activeSubscriptions) clearTimeout(timer);
  activeSubscriptions.clear();
  useCacheStore.setState({ entries: {}, errors: {} });
  useCacheStore.persist.clearStorage();
}
