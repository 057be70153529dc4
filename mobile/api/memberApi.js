import { apiClient, buildUrl } from './apiClient.js';

export const BLOCKS_URL = '/blocks';

export const buildMemberUrl = (userId) => `/users/${userId}`;
export const buildFriendsUrl = (status) => buildUrl('/friends', { status });

/** Also accepts a request from `userId`. */
export const requestFriendship = (userId) => apiClient.post('/friends', { userId });
export const declineFriendship = (userId) => apiClient.post(`/friends/${userId}/decline`);
export const endFriendship = (userId) => apiClient.delete(`/friends/${userId}`);
export const blockMember = (userId) => apiClient.post(BLOCKS_URL, { userId });
export const unblockMember = (userId) => apiClient.delete(`${BLOCKS_URL}/${userId}`);
