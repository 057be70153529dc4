import { hasStarted, isRefundable } from '@manita/rules/experiences.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sendPostAction } from '../../api/postApi.js';
import { useNow } from '../../hooks/useNow.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import ActionBar from '../common/ActionBar.js';
import Button from '../common/Button.js';
import ConfirmButton from '../common/ConfirmButton.js';
import Notice from '../common/Notice.js';
import SheetButton from '../common/SheetButton.js';

function getPaymentTerms(experience, now) {
  if (experience.credits === 0) return 'free';
  return isRefundable(experience, now) ? 'refundable' : 'final';
}

export default function ExperienceMainAction({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { id: postId, credits, status } = post;

  if (post.authorId === useCurrentUserId()) {
    return (
      <ActionBar>
        <Button
          label={t('experience.guestList')}
          onPress={() => navigation.navigate('Guests', { postId })}
        />
      </ActionBar>
    );
  }
  if (status === 'cancelled' || hasStarted(post, now)) return null;

  const isBooked = post.viewer.bookingStatus === 'booked';
  const actionName = isBooked ? 'unbook' : 'book';
  const buttonProps = {
    label: t(`experience.${actionName}.button`),
    variant: isBooked ? 'caution' : 'primary',
    mutate: () => sendPostAction(postId, actionName, { expectedCredits: credits }),
  };
  const message = t(`experience.${actionName}.${getPaymentTerms(post, now)}`, { hours: credits });

  return (
    <ActionBar>
      {status === 'full' && !isBooked ? (
        <SheetButton
          label={buttonProps.label}
          renderContent={() => (
            <Notice
              role="alert"
              tone="gold"
              title={t('errors.full')}
              text={t('experience.fullText')}
            />
          )}
        />
      ) : (
        <ConfirmButton key={actionName} {...buttonProps} message={message} />
      )}
    </ActionBar>
  );
}
