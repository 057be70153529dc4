import { useTranslation } from 'react-i18next';
import { buildPlacesUrl } from '../api/communityApi.js';
import { useQuery } from './useQuery.js';

/** Returns the town nearest to `position`, which may be null. */
export function useNearestPlace(position) {
  const { i18n } = useTranslation();
  const url =
    position &&
    buildPlacesUrl({ lat: position.lat, lng: position.lng, limit: 1, language: i18n.language });
  return useQuery(url).data?.items[0];
}
