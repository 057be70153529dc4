import { POST_CONTENT_SCHEMAS, POST_KINDS } from '@manita/rules/posts.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createPost } from '../../api/postApi.js';
import Fact from '../../components/common/Fact.js';
import Notice from '../../components/common/Notice.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import CommunitySwitcher from '../../components/communities/CommunitySwitcher.js';
import PostFields from '../../components/composer/PostFields.js';
import FormScreen from '../../components/forms/FormScreen.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { useHome } from '../../hooks/useHome.js';
import { formatName } from '../../utils/format.js';

const COMMON_DEFAULTS = { title: '', description: '', placeText: '' };

const DEFAULTS_BY_KIND = {
  job: { estHours: 1, skills: [], startsAt: null },
  experience: { category: 'tour', startsAt: null, endsAt: null, capacity: 10, credits: 0 },
  item: { itemMode: 'offer', photos: [], credits: null },
};

function ComposerForm({ kind, communityId, invitee, template, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useAppForm({
    schema: POST_CONTENT_SCHEMAS[kind],
    defaultValues: { ...COMMON_DEFAULTS, ...DEFAULTS_BY_KIND[kind], ...template },
    draftKey: invitee ? `hire.${invitee.id}` : `post.${kind}`,
    save: (values, id) =>
      createPost({ ...values, id, kind, communityId, invitedUserId: invitee?.id }),
    onSuccess: (post) => navigation.replace('PostDetail', { postId: post.id }),
  });

  return (
    <FormScreen
      title={t(invitee ? 'jobs.askForHelp' : 'composer.title')}
      form={form}
      submitLabel={t('composer.publish')}
    >
      {children}
      <PostFields form={form} kind={kind} />
    </FormScreen>
  );
}

export default function PostComposerScreen({ route }) {
  const { t } = useTranslation();
  const { invitee, template } = route.params;
  const { communities } = useHome();
  const [kind, setKind] = useState(route.params.kind ?? 'job');
  const [communityId, setCommunityId] = useState(route.params.communityId);
  const community = communities.find(({ id }) => id === communityId);

  return (
    <ComposerForm
      key={kind}
      kind={kind}
      communityId={communityId}
      invitee={invitee}
      template={template}
    >
      {invitee ? (
        <Notice text={t('composer.inviting', { name: formatName(invitee) })} />
      ) : (
        <SegmentedControl
          values={POST_KINDS}
          value={kind}
          onChange={setKind}
          getLabel={(value) => t(`post.kinds.${value}`)}
        />
      )}
      {community && (
        <Fact icon="people-outline" text={t('composer.postingIn', { name: community.name })} />
      )}
      {!invitee && communities.length > 1 && (
        <CommunitySwitcher
          communities={communities}
          value={communityId}
          onChange={setCommunityId}
        />
      )}
    </ComposerForm>
  );
}
