import { apiClient } from './apiClient.js';

export const CONVERSATIONS_URL = '/conversations';

export const buildConversationUrl = (conversationId) => `/conversations/${conversationId}`;
export const buildMessagesUrl = (conversationId) => `/conversations/${conversationId}/messages`;

export const openConversation = (userId) => apiClient.post(CONVERSATIONS_URL, { userId });
