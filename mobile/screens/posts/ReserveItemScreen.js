import { useTranslation } from 'react-i18next';
import { buildCommunityResourceUrl } from '../../api/communityApi.js';
import { sendPostAction } from '../../api/postApi.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import ListRow from '../../components/common/ListRow.js';
import MutationButton from '../../components/common/MutationButton.js';
import PagedList from '../../components/common/PagedList.js';
import Screen from '../../components/common/Screen.js';
import SearchBox from '../../components/forms/SearchBox.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { formatName } from '../../utils/format.js';

export default function ReserveItemScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { postId, communityId } = route.params;
  const ownId = useCurrentUserId();
  const search = useSearchText();
  const query = useQuery(
    buildCommunityResourceUrl(communityId, 'members', { status: 'active', q: search.q }),
  );

  function renderMember(member) {
    return (
      <Card>
        <ListRow person={member} />
        <MutationButton
          label={t('item.reserveShort')}
          aria-label={t('item.reserveWith', { name: formatName(member) })}
          variant="secondary"
          mutate={() => sendPostAction(postId, 'reserve', { userId: member.userId })}
          onSuccess={() => navigation.goBack()}
        />
      </Card>
    );
  }

  return (
    <Screen title={t('item.reserve')}>
      <PagedList
        query={query}
        items={query.data?.items.filter(({ userId }) => userId !== ownId)}
        header={<SearchBox label={t('members.search')} search={search} />}
        empty={<EmptyState icon="people" title={t('common.noResults')} />}
        renderItem={renderMember}
      />
    </Screen>
  );
}
