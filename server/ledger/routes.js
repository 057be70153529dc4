import { correctionSchema } from '@manita/rules/jobs.js';
import { z } from 'zod';
import { createPageSchema, newestFirstPageSchema } from '../db/pagination.js';
import { languageParameter } from '../http/queryParameters.js';
import { sendCsv } from '../http/sendCsv.js';
import { correctPayment } from './corrections.js';
import { exportCommunityPayments, exportStatement } from './csvExports.js';
import { getReceipt, listCommunityPayments } from './receipts.js';
import { getWallet, getWalletSummary, MAX_ENTRY_NUMBER } from './wallet.js';

const walletQuerySchema = createPageSchema(z.int().min(1).max(MAX_ENTRY_NUMBER)).extend({
  direction: z.enum(['all', 'earned', 'spent']).optional(),
});

const csvRoute = {
  method: 'get',
  query: z.object({ language: languageParameter }),
  rateLimit: 'csvExport',
  send: sendCsv,
};

export const ledgerRoutes = [
  { method: 'get', path: '/wallet', query: walletQuerySchema, operation: getWallet },
  { method: 'get', path: '/wallet/summary', operation: getWalletSummary },
  { ...csvRoute, path: '/wallet/statement.csv', operation: exportStatement },
  { method: 'get', path: '/transactions/:transactionId', operation: getReceipt },
  {
    method: 'post',
    path: '/transactions/:transactionId/reverse',
    body: correctionSchema,
    operation: correctPayment,
  },
  {
    method: 'get',
    path: '/communities/:communityId/payments',
    query: newestFirstPageSchema,
    operation: listCommunityPayments,
  },
  {
    ...csvRoute,
    path: '/communities/:communityId/payments.csv',
    operation: exportCommunityPayments,
  },
];
