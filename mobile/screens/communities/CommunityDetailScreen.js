import { canReadCommunity } from '@manita/rules/communities.js';
import { POST_KINDS } from '@manita/rules/posts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCommunityUrl } from '../../api/communityApi.js';
import { buildBoardUrl } from '../../api/postApi.js';
import ActionBar from '../../components/common/ActionBar.js';
import Button from '../../components/common/Button.js';
import EmptyState from '../../components/common/EmptyState.js';
import IconButton from '../../components/common/IconButton.js';
import PagedList from '../../components/common/PagedList.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import Screen from '../../components/common/Screen.js';
import SectionHeading from '../../components/common/SectionHeading.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import CommunityHeader from '../../components/communities/CommunityHeader.js';
import JoinButton from '../../components/communities/JoinButton.js';
import SearchBox from '../../components/forms/SearchBox.js';
import PostCard from '../../components/posts/PostCard.js';
import { POST_KIND_ICONS } from '../../components/posts/postStyles.js';
import { useQuery, useRecordQuery } from '../../hooks/useQuery.js';
import { useSearchText } from '../../hooks/useSearchText.js';

export default function CommunityDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const [kind, setKind] = useState('job');
  const search = useSearchText();
  const query = useRecordQuery(buildCommunityUrl(communityId), communityId);
  const community = query.summary;
  const isMember = community?.membership?.status === 'active';
  const canRead = canReadCommunity({ ...community, isMember });
  const board = useQuery(canRead ? buildBoardUrl({ communityId, kind, q: search.q }) : null);
  if (!community) return <PlaceholderScreen title={t('community.title')} query={query} />;

  const { postCounts, membership } = community;
  const header = (
    <>
      <CommunityHeader community={community} isMember={isMember} />
      <SectionHeading title={t('board.title')} />
      <SegmentedControl
        values={POST_KINDS}
        value={kind}
        onChange={setKind}
        getLabel={(value) => t(`board.tabs.${value}`)}
        getCount={postCounts && ((value) => postCounts[value])}
      />
      {(search.text !== '' || board.data?.items.length > 0) && (
        <SearchBox label={t('board.search')} search={search} />
      )}
    </>
  );

  const empty = canRead ? (
    <EmptyState
      icon={POST_KIND_ICONS[kind]}
      title={search.q ? t('common.noResults') : t(`board.empty.${kind}`)}
    />
  ) : (
    <EmptyState icon="lock-closed" tone="neutral" title={t('board.membersOnly')} />
  );

  const footer = (
    <ActionBar>
      {isMember ? (
        <Button
          label={t('composer.title')}
          icon="add"
          onPress={() => navigation.navigate('PostComposer', { communityId, kind })}
        />
      ) : (
        <JoinButton community={community} />
      )}
    </ActionBar>
  );

  const actions = membership?.role === 'admin' && (
    <IconButton
      icon="options-outline"
      label={t('admin.title')}
      badgeCount={community.disputeCount}
      onPress={() => navigation.navigate('CommunitySettings', { communityId })}
    />
  );

  return (
    <Screen title={t('community.title')} actions={actions} footer={footer}>
      <PagedList
        query={board}
        header={header}
        empty={empty}
        renderItem={(post) => <PostCard post={post} canRemove={membership?.role === 'admin'} />}
      />
    </Screen>
  );
}
