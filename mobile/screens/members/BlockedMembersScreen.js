import { useTranslation } from 'react-i18next';
import { BLOCKS_URL } from '../../api/memberApi.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import PersonRow from '../../components/common/PersonRow.js';
import Screen from '../../components/common/Screen.js';
import UnblockButton from '../../components/members/UnblockButton.js';
import { useQuery } from '../../hooks/useQuery.js';

export default function BlockedMembersScreen() {
  const { t } = useTranslation();
  const query = useQuery(BLOCKS_URL);
  const renderMember = (member) => (
    <Card>
      <PersonRow person={member} />
      <UnblockButton userId={member.id} />
    </Card>
  );

  return (
    <Screen title={t('blocks.title')}>
      <PagedList
        query={query}
        empty={<EmptyState icon="ban" tone="neutral" title={t('blocks.empty')} />}
        renderItem={renderMember}
      />
    </Screen>
  );
}
