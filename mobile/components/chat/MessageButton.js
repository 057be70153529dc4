import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openConversation } from '../../api/chatApi.js';
import MutationButton from '../common/MutationButton.js';

export default function MessageButton({ userId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MutationButton
      label={t('chat.message')}
      icon="chatbubble-outline"
      variant="secondary"
      mutate={() => openConversation(userId)}
      onSuccess={({ id }) => navigation.navigate('Conversation', { conversationId: id })}
      {...buttonProps}
    />
  );
}
