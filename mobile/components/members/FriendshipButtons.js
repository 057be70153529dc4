import { useTranslation } from 'react-i18next';
import { declineFriendship, endFriendship, requestFriendship } from '../../api/memberApi.js';
import ButtonRow from '../common/ButtonRow.js';
import ConfirmButton from '../common/ConfirmButton.js';
import MutationButton from '../common/MutationButton.js';

/** The actions for a `friendship` of null, `outgoing`, `incoming` or `accepted`. */
export default function FriendshipButtons({ userId, friendship }) {
  const { t } = useTranslation();
  const sendRequest = () => requestFriendship(userId);
  const deleteFriendship = () => endFriendship(userId);

  if (friendship === 'accepted') {
    return (
      <ConfirmButton
        label={t('friends.remove')}
        variant="secondary"
        message={t('friends.removeMessage')}
        mutate={deleteFriendship}
      />
    );
  }
  if (friendship === 'outgoing') {
    return (
      <MutationButton
        label={t('friends.cancelRequest')}
        variant="secondary"
        mutate={deleteFriendship}
      />
    );
  }
  if (friendship === 'incoming') {
    return (
      <ButtonRow>
        <MutationButton
          label={t('friends.decline')}
          variant="secondary"
          mutate={() => declineFriendship(userId)}
        />
        <MutationButton label={t('friends.accept')} mutate={sendRequest} />
      </ButtonRow>
    );
  }
  return (
    <MutationButton
      label={t('friends.add')}
      icon="person-add-outline"
      variant="secondary"
      mutate={sendRequest}
    />
  );
}
