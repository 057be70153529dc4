import { PAGE_LIMITS } from '@manita/rules/limits.js';
import { uniqBy } from 'es-toolkit';

export const NEXT_PAGE_SIZE = 50;

export function getItemKey(item) {
  return String(item.id ?? item.userId);
}

/** A refresh asks for as many items as are loaded, up to the server's limit. */
export function getRefreshParameters(cachedData) {
  const itemCount = cachedData?.items?.length ?? 0;
  return itemCount > PAGE_LIMITS.default
    ? { limit: Math.min(itemCount, PAGE_LIMITS.max) }
    : undefined;
}

export function appendPage(list, page) {
  return {
    ...list,
    items: uniqBy([...list.items, ...page.items], getItemKey),
    nextCursor: page.nextCursor,
  };
}

/** Keeps the loaded items that lie beyond what one request can refresh, so the list does not jump. */
export function mergeRefreshedData(cachedData, freshData) {
  if (!(cachedData?.items?.length > PAGE_LIMITS.max) || !freshData.nextCursor) return freshData;

  const lastFreshKey = getItemKey(freshData.items.at(-1));
  const overlapIndex = cachedData.items.findIndex((item) => getItemKey(item) === lastFreshKey);
  if (overlapIndex === -1) return freshData;
  return appendPage(freshData, { ...cachedData, items: cachedData.items.slice(overlapIndex + 1) });
}
