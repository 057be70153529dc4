import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildFriendsUrl } from '../../api/memberApi.js';
import MessageButton from '../../components/chat/MessageButton.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import PersonRow from '../../components/common/PersonRow.js';
import Screen from '../../components/common/Screen.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import FriendshipButtons from '../../components/members/FriendshipButtons.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatSkills } from '../../utils/format.js';

const STATUSES = ['accepted', 'incoming', 'outgoing'];

export default function FriendsScreen({ route }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(route.params?.status ?? 'accepted');
  const query = useQuery(buildFriendsUrl(status));

  function renderFriend(friend) {
    return (
      <Card>
        <PersonRow person={friend} subtitle={formatSkills(friend.skills)} />
        {status === 'accepted' ? (
          <MessageButton userId={friend.userId} />
        ) : (
          <FriendshipButtons userId={friend.userId} friendship={status} />
        )}
      </Card>
    );
  }

  return (
    <Screen title={t('friends.title')}>
      <PagedList
        query={query}
        header={
          <SegmentedControl
            values={STATUSES}
            value={status}
            onChange={setStatus}
            getLabel={(value) => t(`friends.tabs.${value}`)}
          />
        }
        empty={<EmptyState icon="people" title={t(`friends.empty.${status}`)} />}
        renderItem={renderFriend}
      />
    </Screen>
  );
}
