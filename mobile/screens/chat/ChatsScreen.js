import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONVERSATIONS_URL } from '../../api/chatApi.js';
import { buildFriendsUrl } from '../../api/memberApi.js';
import AppText from '../../components/common/AppText.js';
import CountBadge from '../../components/common/CountBadge.js';
import EmptyState from '../../components/common/EmptyState.js';
import IconButton from '../../components/common/IconButton.js';
import ListRow from '../../components/common/ListRow.js';
import PagedList from '../../components/common/PagedList.js';
import Screen from '../../components/common/Screen.js';
import { useQuery } from '../../hooks/useQuery.js';
import { spacing } from '../../styles/theme.js';
import { formatDate } from '../../utils/format.js';

function ConversationRow({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: conversationId, counterpart, lastMessage, lastMessageAt, unreadCount } = conversation;
  const body = lastMessage.body || t('chat.erased');
  const preview = lastMessage.senderId === counterpart.id ? body : t('chat.ownPreview', { body });

  const trailing = (
    <View style={styles.trailing}>
      <AppText variant="small">
        {formatDate(lastMessageAt, dayjs().isSame(lastMessageAt, 'day') ? 'time' : 'day')}
      </AppText>
      <CountBadge count={unreadCount} />
    </View>
  );
  return (
    <ListRow
      isCard
      person={counterpart}
      subtitle={preview}
      subtitleLineCount={1}
      trailing={trailing}
      onPress={() => navigation.navigate('Conversation', { conversationId })}
    />
  );
}

export default function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useQuery(CONVERSATIONS_URL);
  const requestCount = useQuery(buildFriendsUrl('incoming')).data?.items.length;

  return (
    <Screen
      isRoot
      title={t('tabs.Chats')}
      actions={
        <IconButton
          icon="people-outline"
          label={t('friends.title')}
          badgeCount={requestCount}
          onPress={() =>
            navigation.navigate('Friends', { status: requestCount ? 'incoming' : 'accepted' })
          }
        />
      }
    >
      <PagedList
        query={query}
        empty={
          <EmptyState icon="chatbubbles" title={t('chat.emptyTitle')} text={t('chat.emptyText')} />
        }
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end', gap: spacing.xs } });
