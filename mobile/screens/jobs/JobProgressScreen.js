import { getMaxClaimableHours } from '@manita/rules/jobs.js';
import { useTranslation } from 'react-i18next';
import { buildPostUrl } from '../../api/postApi.js';
import MessageButton from '../../components/chat/MessageButton.js';
import ActionBar from '../../components/common/ActionBar.js';
import Card from '../../components/common/Card.js';
import Hero from '../../components/common/Hero.js';
import ListRow from '../../components/common/ListRow.js';
import PersonRow from '../../components/common/PersonRow.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import PostFacts from '../../components/posts/PostFacts.js';
import JobTimeline from '../../components/progress/JobTimeline.js';
import { PROGRESS_ACTIONS } from '../../components/progress/progressActions.js';
import ProgressNotices from '../../components/progress/ProgressNotices.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { formatDate, formatName } from '../../utils/format.js';
import { getJobRole, getPostStage } from '../../utils/jobProgress.js';
import PostDetailScreen from '../posts/PostDetailScreen.js';

export default function JobProgressScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const userId = useCurrentUserId();
  const query = useQuery(buildPostUrl(postId));
  const job = query.data;
  if (!job) return <PlaceholderScreen title={t('progress.title')} query={query} />;
  // A reopened job has no progress to show.
  if (!job.helper) return <PostDetailScreen route={route} />;

  const role = getJobRole(job, userId);
  const stage = getPostStage(job);
  const { Main, others = [] } = PROGRESS_ACTIONS[stage][role] ?? {};
  const textOptions = {
    context: role,
    author: formatName(job.author),
    helper: formatName(job.helper),
    hours: job.paidHours ?? job.owedHours,
    maxHours: getMaxClaimableHours(job),
    date: formatDate(job.autoConfirmAt, 'dayAndTime'),
  };

  return (
    <ScrollScreen
      title={t('progress.title')}
      footer={
        Main && (
          <ActionBar>
            <Main job={job} />
          </ActionBar>
        )
      }
    >
      <Hero
        label={t(`post.statuses.${stage}`)}
        title={t(`progress.stages.${stage}.title`, textOptions)}
        subtitle={t(`progress.stages.${stage}.text`, textOptions)}
      />
      <ProgressNotices job={job} />
      <Card>
        <ListRow
          icon="hand-left"
          title={job.title}
          subtitle={job.community.name}
          onPress={() => navigation.navigate('PostDetail', { postId })}
        />
        <PostFacts post={job} />
        {role !== 'author' && (
          <PersonRow person={job.author} subtitle={t('progress.roles.author')} />
        )}
        {role !== 'helper' && (
          <PersonRow person={job.helper} subtitle={t('progress.roles.helper')} />
        )}
      </Card>
      <Card>
        <JobTimeline job={job} />
      </Card>
      {role !== 'admin' && (
        <MessageButton userId={role === 'author' ? job.helperId : job.authorId} />
      )}
      {others.map((OtherButton, index) => (
        <OtherButton key={index} job={job} />
      ))}
    </ScrollScreen>
  );
}
