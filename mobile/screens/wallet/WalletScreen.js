import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildStatementUrl, buildWalletUrl, WALLET_SUMMARY_URL } from '../../api/walletApi.js';
import CsvExportButton from '../../components/common/CsvExportButton.js';
import EmptyState from '../../components/common/EmptyState.js';
import IconButton from '../../components/common/IconButton.js';
import PagedList from '../../components/common/PagedList.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import Screen from '../../components/common/Screen.js';
import SectionHeading from '../../components/common/SectionHeading.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import LedgerEntry from '../../components/wallet/LedgerEntry.js';
import WalletSummary from '../../components/wallet/WalletSummary.js';
import { useQuery } from '../../hooks/useQuery.js';

const DIRECTIONS = ['all', 'earned', 'spent'];

export default function WalletScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const [direction, setDirection] = useState('all');
  const summaryQuery = useQuery(WALLET_SUMMARY_URL);
  const ledger = useQuery(buildWalletUrl(direction));
  const summary = summaryQuery.data;

  const screenProps = {
    isRoot: true,
    title: t('tabs.Wallet'),
    actions: (
      <IconButton
        icon="help-circle-outline"
        label={t('howHoursWork.title')}
        onPress={() => navigation.navigate('HowHoursWork')}
      />
    ),
  };
  if (!summary) return <PlaceholderScreen query={summaryQuery} {...screenProps} />;

  const hasEntries = summary.entryCount > 0;
  const header = (
    <>
      <WalletSummary summary={summary} />
      {hasEntries && (
        <>
          <SectionHeading title={t('wallet.ledger')}>
            <CsvExportButton
              url={buildStatementUrl(i18n.language)}
              fileName={t('wallet.fileName')}
            />
          </SectionHeading>
          <SegmentedControl
            values={DIRECTIONS}
            value={direction}
            onChange={setDirection}
            getLabel={(value) => t(`wallet.directions.${value}`)}
          />
        </>
      )}
    </>
  );

  return (
    <Screen {...screenProps}>
      <PagedList
        query={ledger}
        header={header}
        empty={
          <EmptyState
            icon="wallet"
            tone="gold"
            title={t(hasEntries ? 'common.noResults' : 'wallet.empty')}
          />
        }
        renderItem={(entry, index) => (
          <LedgerEntry entry={entry} newerEntry={ledger.data.items[index - 1]} />
        )}
      />
    </Screen>
  );
}
