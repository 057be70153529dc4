import { newPostSchema, POST_KINDS } from '@manita/rules/posts.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createPost } from '../../api/postApi.js';
import Notice from '../../components/common/Notice.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import CommunityField from '../../components/composer/CommunityField.js';
import PostFields from '../../components/composer/PostFields.js';
import FormScreen from '../../components/forms/FormScreen.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { useHome } from '../../hooks/useHome.js';
import { formatName } from '../../utils/format.js';

// The fields of every kind, so that changing the kind loses nothing. The schema drops the others.
const DEFAULT_VALUES = {
  kind: 'job',
  title: '',
  description: '',
  placeText: '',
  estHours: 1,
  skills: [],
  startsAt: null,
  endsAt: null,
  category: 'tour',
  capacity: 10,
  credits: null,
  itemMode: 'offer',
  photos: [],
};

/** With an `invitee` this hires them, and a `template` is the past job that it repeats. */
export default function PostComposerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const {
    communityId,
    invitee,
    template: { id: templateId, ...templateValues } = {},
  } = route.params;
  const form = useAppForm({
    schema: newPostSchema,
    defaultValues: { ...DEFAULT_VALUES, ...templateValues, communityId },
    overrides: route.params.kind && { kind: route.params.kind },
    contextFields: ['communityId', 'kind'],
    draftKey: invitee ? `hire.${templateId ?? invitee.id}` : 'post',
    save: (values, id) => createPost({ ...values, id, invitedUserId: invitee?.id }),
    onSuccess: (post) => navigation.replace('PostDetail', { postId: post.id }),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const isOverdue = useHome().query.data?.tasks.some(({ type }) => type === 'pay_overdue');

  function changeKind(newKind) {
    form.setValues({ kind: newKind });
    form.clearErrors();
  }

  return (
    <FormScreen
      title={t(invitee ? 'jobs.askForHelp' : 'composer.title')}
      form={form}
      submitLabel={t('composer.publish')}
    >
      {invitee ? (
        <Notice text={t('composer.inviting', { name: formatName(invitee) })} />
      ) : (
        <SegmentedControl
          values={POST_KINDS}
          value={kind}
          onChange={changeKind}
          getLabel={(value) => t(`post.kinds.${value}`)}
        />
      )}
      {isOverdue && kind === 'job' && <Notice tone="red" text={t('errors.payment_overdue')} />}
      <CommunityField form={form} invitee={invitee} />
      <PostFields form={form} kind={kind} />
    </FormScreen>
  );
}
