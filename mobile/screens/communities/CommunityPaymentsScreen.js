import { useTranslation } from 'react-i18next';
import { buildCommunityResourceUrl } from '../../api/communityApi.js';
import CsvExportButton from '../../components/common/CsvExportButton.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import Screen from '../../components/common/Screen.js';
import TransactionRow from '../../components/wallet/TransactionRow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatHours, formatName } from '../../utils/format.js';

export default function CommunityPaymentsScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { communityId } = route.params;
  const query = useQuery(buildCommunityResourceUrl(communityId, 'payments'));
  const csvUrl = buildCommunityResourceUrl(communityId, 'payments.csv', {
    language: i18n.language,
  });

  function renderPayment(transaction) {
    const { payer, recipient, hours, reversesId } = transaction;
    const parties = t('payments.parties', {
      payer: formatName(payer),
      recipient: formatName(recipient),
    });
    return (
      <TransactionRow
        transaction={transaction}
        parties={parties}
        amount={formatHours(reversesId ? -hours : hours)}
      />
    );
  }

  return (
    <Screen title={t('payments.title')}>
      <PagedList
        query={query}
        header={
          query.data?.items.length > 0 && (
            <CsvExportButton url={csvUrl} fileName={t('payments.fileName')} />
          )
        }
        empty={<EmptyState icon="receipt" title={t('payments.empty')} />}
        renderItem={renderPayment}
      />
    </Screen>
  );
}
