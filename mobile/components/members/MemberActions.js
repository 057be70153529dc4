import { useTranslation } from 'react-i18next';
import MessageButton from '../chat/MessageButton.js';
import ButtonRow from '../common/ButtonRow.js';
import Notice from '../common/Notice.js';
import FriendshipButtons from './FriendshipButtons.js';
import UnblockButton from './UnblockButton.js';

export default function MemberActions({ member }) {
  const { t } = useTranslation();
  const { id: userId, isBlocked, canMessage, friendship } = member;

  if (isBlocked) {
    return (
      <>
        <Notice tone="neutral" text={t('blocks.notice')} />
        <UnblockButton userId={userId} />
      </>
    );
  }
  return (
    <>
      {friendship && (
        <Notice
          tone={friendship === 'accepted' ? 'teal' : 'navy'}
          text={t(`friends.notices.${friendship}`)}
        />
      )}
      <ButtonRow>
        {canMessage && <MessageButton userId={userId} />}
        <FriendshipButtons userId={userId} friendship={friendship} />
      </ButtonRow>
    </>
  );
}
