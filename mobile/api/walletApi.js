import { apiClient, buildUrl } from './apiClient.js';

export const WALLET_SUMMARY_URL = '/wallet/summary';

export const buildWalletUrl = (direction) => buildUrl('/wallet', { direction });
export const buildStatementUrl = (language) => buildUrl('/wallet/statement.csv', { language });
export const buildReceiptUrl = (transactionId) => `/transactions/${transactionId}`;

export const correctPayment = (transactionId, correction) =>
  apiClient.post(`/transactions/${transactionId}/reverse`, correction);
