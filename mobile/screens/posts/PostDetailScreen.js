import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { buildPostUrl } from '../../api/postApi.js';
import ActionBar from '../../components/common/ActionBar.js';
import Button from '../../components/common/Button.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import ExperienceDetails from '../../components/experiences/ExperienceDetails.js';
import ExperienceMainAction from '../../components/experiences/ExperienceMainAction.js';
import ItemDetails from '../../components/items/ItemDetails.js';
import ItemMainAction from '../../components/items/ItemMainAction.js';
import JobDetails from '../../components/jobs/JobDetails.js';
import JobMainAction from '../../components/jobs/JobMainAction.js';
import PostManagement from '../../components/posts/PostManagement.js';
import PostOverview from '../../components/posts/PostOverview.js';
import { useRecordQuery } from '../../hooks/useQuery.js';

const PARTS_BY_KIND = {
  job: { Details: JobDetails, MainAction: JobMainAction },
  experience: { Details: ExperienceDetails, MainAction: ExperienceMainAction },
  item: { Details: ItemDetails, MainAction: ItemMainAction },
};

function JoinToRespond({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionBar>
      <Button
        label={t('post.joinToRespond')}
        onPress={() => navigation.navigate('CommunityDetail', { communityId: post.communityId })}
      />
    </ActionBar>
  );
}

export default function PostDetailScreen({ route }) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const query = useRecordQuery(buildPostUrl(postId), postId);
  const { data: post, summary } = query;
  const title = summary ? t(`post.kinds.${summary.kind}`) : t('post.title');
  if (!post) {
    return (
      <PlaceholderScreen title={title} query={query}>
        {summary && <PostOverview post={summary} />}
      </PlaceholderScreen>
    );
  }

  const { Details, MainAction } = PARTS_BY_KIND[post.kind];
  const mustJoin = !post.viewer.isMember && post.status === 'open';
  return (
    <ScrollScreen
      title={title}
      footer={mustJoin ? <JoinToRespond post={post} /> : <MainAction post={post} />}
    >
      <PostOverview post={post} />
      <Details post={post} />
      <PostManagement post={post} />
    </ScrollScreen>
  );
}
