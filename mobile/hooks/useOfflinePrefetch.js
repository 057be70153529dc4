import { useEffect } from 'react';
import { CONVERSATIONS_URL } from '../api/chatApi.js';
import { buildPostUrl } from '../api/postApi.js';
import { buildWalletUrl, WALLET_SUMMARY_URL } from '../api/walletApi.js';
import { refreshQuery } from '../services/queries.js';
import { getCachedData } from '../stores/cacheStore.js';
import { useIsOffline } from '../stores/connectionStore.js';

const MAX_PREFETCHED_POST_COUNT = 10;

/** Fetches what should be readable offline without having been opened, whenever `home` shows a change. */
export function useOfflinePrefetch(home) {
  const isOffline = useIsOffline();
  const { entryCount, tasks } = home ?? {};

  useEffect(() => {
    if (isOffline || entryCount === undefined) return;
    [buildWalletUrl('all'), WALLET_SUMMARY_URL, CONVERSATIONS_URL].forEach(refreshQuery);
  }, [entryCount, isOffline]);

  useEffect(() => {
    if (isOffline || !tasks) return;
    const postTasks = tasks.filter(({ post }) => post).slice(0, MAX_PREFETCHED_POST_COUNT);
    for (const { post } of postTasks) {
      const url = buildPostUrl(post.id);
      if (getCachedData(url)?.status !== post.status) refreshQuery(url);
    }
  }, [tasks, isOffline]);
}
