import { isCancellable, isEditable } from '@manita/rules/postStatuses.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import Button from '../common/Button.js';
import ButtonRow from '../common/ButtonRow.js';
import ReportButton from '../support/ReportButton.js';
import CancelPostButton from './CancelPostButton.js';
import RemovePostButton from './RemovePostButton.js';

/** What the author, an admin or anyone else can do about a post, besides its main action. */
export default function PostManagement({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();

  if (post.authorId === useCurrentUserId()) {
    return (
      <ButtonRow>
        {isEditable(post) && (
          <Button
            label={t('common.edit')}
            variant="secondary"
            onPress={() => navigation.navigate('EditPost', { postId: post.id })}
          />
        )}
        {isCancellable(post, now) && <CancelPostButton post={post} />}
      </ButtonRow>
    );
  }
  return (
    <>
      {post.viewer.isAdmin && !post.isRemoved && <RemovePostButton post={post} />}
      <ReportButton name={post.title} target={{ reportedPostId: post.id }} />
    </>
  );
}
