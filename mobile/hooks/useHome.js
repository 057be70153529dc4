import { HOME_URL } from '../api/accountApi.js';
import { usePreferenceStore } from '../stores/preferenceStore.js';
import { useQuery } from './useQuery.js';

/** Reads `/home`, and derives the caller's communities and the one that is selected. */
export function useHome() {
  const query = useQuery(HOME_URL);
  const selectedCommunityId = usePreferenceStore((state) => state.selectedCommunityId);
  const listCommunities = (status) =>
    query.data?.communities.filter(({ membership }) => membership.status === status) ?? [];

  const communities = listCommunities('active');
  const selectedCommunity =
    communities.find(({ id }) => id === selectedCommunityId) ?? communities[0];
  return { query, communities, selectedCommunity, pendingCommunities: listCommunities('pending') };
}
