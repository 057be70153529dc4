import { POST_CONTENT_SCHEMAS } from '@manita/rules/posts.js';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { buildPostUrl, editPost } from '../../api/postApi.js';
import Notice from '../../components/common/Notice.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import PostFields from '../../components/composer/PostFields.js';
import FormScreen from '../../components/forms/FormScreen.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { useQuery } from '../../hooks/useQuery.js';

function EditPostForm({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schema = POST_CONTENT_SCHEMAS[post.kind];
  const form = useAppForm({
    schema,
    defaultValues: pick(post, Object.keys(schema.shape)),
    draftKey: `post.${post.id}`,
    savesEditsOnly: true,
    save: (values) => editPost(post.id, values),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen title={t('post.editTitle')} form={form} submitLabel={t('common.save')}>
      {post.bookedCount > 0 && <Notice text={t('validation.frozen')} />}
      <PostFields form={form} kind={post.kind} />
    </FormScreen>
  );
}

export default function EditPostScreen({ route }) {
  const { t } = useTranslation();
  const query = useQuery(buildPostUrl(route.params.postId));
  if (!query.data) return <PlaceholderScreen title={t('post.editTitle')} query={query} />;
  return <EditPostForm post={query.data} />;
}
