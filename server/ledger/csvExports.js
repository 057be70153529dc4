import { Readable } from 'node:stream';
import { FORMER_MEMBER_NAME } from '@manita/rules/profile.js';
import { requireAdmin } from '../communities/guards.js';
import { iterateItems } from '../db/pagination.js';
import { TRANSLATIONS } from '../locales/translations.js';
import { listCommunityPayments } from './receipts.js';
import { getWallet } from './wallet.js';

function getName({ displayName }, translations) {
  return displayName === FORMER_MEMBER_NAME ? translations.formerMember : displayName;
}

const CELL_READERS = {
  date: (item) => item.createdAt,
  counterpart: (item, translations) => getName(item.counterpart, translations),
  from: (item, translations) => getName(item.payer, translations),
  to: (item, translations) => getName(item.recipient, translations),
  post: (item) => item.post?.title,
  kind: (item, translations) => translations.kinds[item.kind],
  type: (item, translations) => translations.types[item.type],
  hours: (item) => item.hours,
  // Negative for a reversal, so that the column sums to the community's total.
  netHours: (item) => (item.reversesId ? -item.hours : item.hours),
  balance: (item) => item.balanceAfter,
  reason: (item) => item.reason,
  reference: (item) => item.id,
};

function buildExport({ fileName, language, columnKeys, fetchPage }) {
  const translations = TRANSLATIONS[language];
  const toRow = (item) => columnKeys.map((key) => CELL_READERS[key](item, translations));
  return {
    fileName,
    columns: columnKeys.map((key) => translations.csv[key]),
    rows: Readable.from(iterateItems(fetchPage)).map(toRow),
  };
}

export function exportStatement(context, { actorId, language }) {
  return buildExport({
    fileName: 'statement.csv',
    language,
    columnKeys: ['date', 'counterpart', 'post', 'kind', 'type', 'hours', 'balance', 'reference'],
    fetchPage: (page) => getWallet(context, { actorId, ...page }),
  });
}

export async function exportCommunityPayments(context, { actorId, communityId, language }) {
  // Checked before streaming starts, while the reply can still carry an error status.
  await requireAdmin(context, { communityId, userId: actorId });
  return buildExport({
    fileName: 'payments.csv',
    language,
    columnKeys: ['date', 'from', 'to', 'post', 'kind', 'type', 'netHours', 'reason', 'reference'],
    fetchPage: (page) => listCommunityPayments(context, { actorId, communityId, ...page }),
  });
}
