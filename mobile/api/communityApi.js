import { apiClient, buildUrl } from './apiClient.js';

export const buildPlacesUrl = (params) => buildUrl('/places', params);
export const buildNearbyUrl = (params) => buildUrl('/communities', params);
export const buildCommunityUrl = (communityId) => `/communities/${communityId}`;

/** `resource` is members, statistics, disputes, unanswered-jobs, payments or payments.csv. */
export const buildCommunityResourceUrl = (communityId, resource, params) =>
  buildUrl(`/communities/${communityId}/${resource}`, params);

export const createCommunity = (community) => apiClient.post('/communities', community);
export const updateCommunity = (communityId, changes) =>
  apiClient.patch(buildCommunityUrl(communityId), changes);

/** `actionName` is join, leave, close or invitations. */
export const sendCommunityAction = (communityId, actionName, body) =>
  apiClient.post(`/communities/${communityId}/${actionName}`, body);

export const sendMemberAction = (communityId, userId, actionName) =>
  apiClient.post(`/communities/${communityId}/members/${userId}/${actionName}`);
