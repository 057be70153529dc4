import { apiClient } from './apiClient.js';

export const OWN_PROFILE_URL = '/me';
export const HOME_URL = '/home';
export const ACTIVITY_URL = '/activity';
export const TICKETS_URL = '/support';

export const createSession = (body) => apiClient.post('/auth/google', body);
export const deleteSession = (token) =>
  apiClient.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } });
export const updateOwnProfile = (changes) => apiClient.patch(OWN_PROFILE_URL, changes);
export const deleteAccount = () => apiClient.delete(OWN_PROFILE_URL);
export const markActivitiesSeen = (lastId) => apiClient.post('/activity/seen', { lastId });
export const createTicket = (ticket) => apiClient.post(TICKETS_URL, ticket);
