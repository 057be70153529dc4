import { MEMBERSHIP_STATUSES } from '@manita/rules/communities.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCommunityResourceUrl, buildCommunityUrl } from '../../api/communityApi.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import Screen from '../../components/common/Screen.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import MemberCard from '../../components/communities/MemberCard.js';
import SearchBox from '../../components/forms/SearchBox.js';
import HireButton from '../../components/jobs/HireButton.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';

export default function MembersScreen({ route }) {
  const { t } = useTranslation();
  const userId = useCurrentUserId();
  const { communityId } = route.params;
  const { data: community } = useQuery(buildCommunityUrl(communityId));
  const viewerRole = community?.membership?.status === 'active' ? community.membership.role : null;
  const [status, setStatus] = useState(route.params.status ?? 'active');
  const search = useSearchText();
  const query = useQuery(
    buildCommunityResourceUrl(communityId, 'members', { status, q: search.q }),
  );

  const header = (
    <>
      {viewerRole === 'admin' && (
        <SegmentedControl
          values={MEMBERSHIP_STATUSES}
          value={status}
          onChange={setStatus}
          getLabel={(value) => t(`members.tabs.${value}`)}
        />
      )}
      <SearchBox label={t('members.search')} search={search} />
    </>
  );

  function renderMember(member) {
    const canHire =
      Boolean(viewerRole && search.q) && status === 'active' && member.userId !== userId;
    return (
      <MemberCard communityId={communityId} member={member} viewerRole={viewerRole}>
        {canHire && <HireButton communityId={communityId} person={member} variant="secondary" />}
      </MemberCard>
    );
  }

  const emptyTitle = search.q ? t('common.noResults') : t(`members.empty.${status}`);
  return (
    <Screen title={t('members.title')}>
      <PagedList
        query={query}
        header={header}
        empty={<EmptyState icon="people" title={emptyTitle} />}
        renderItem={renderMember}
      />
    </Screen>
  );
}
