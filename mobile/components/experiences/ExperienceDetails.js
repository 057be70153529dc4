import { UPCOMING_EXPERIENCE_STATUSES } from '@manita/rules/experiences.js';
import { useTranslation } from 'react-i18next';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import MessageButton from '../chat/MessageButton.js';
import Notice from '../common/Notice.js';

export default function ExperienceDetails({ post }) {
  const { t } = useTranslation();
  const isHost = post.authorId === useCurrentUserId();
  const isUpcoming = UPCOMING_EXPERIENCE_STATUSES.includes(post.status);
  if (!isUpcoming) return null;

  return (
    <>
      {post.viewer.bookingStatus === 'booked' && (
        <Notice tone="teal" title={t('experience.booked')} />
      )}
      {post.credits > 0 && (
        <Notice text={t(isHost ? 'experience.holdNotice' : 'experience.refundNotice')} />
      )}
      {!isHost && post.viewer.isMember && <MessageButton userId={post.authorId} />}
    </>
  );
}
