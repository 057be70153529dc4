import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_URL } from '../../api/accountApi.js';
import { buildCommunityUrl } from '../../api/communityApi.js';
import { buildBoardUrl } from '../../api/postApi.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import IconButton from '../../components/common/IconButton.js';
import PagedList from '../../components/common/PagedList.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import Screen from '../../components/common/Screen.js';
import SectionHeading from '../../components/common/SectionHeading.js';
import BalanceHero from '../../components/home/BalanceHero.js';
import JobFilters from '../../components/home/JobFilters.js';
import OwnCommunities from '../../components/home/OwnCommunities.js';
import TaskList from '../../components/home/TaskList.js';
import UnseenActivity from '../../components/home/UnseenActivity.js';
import PostCard from '../../components/posts/PostCard.js';
import { useHome } from '../../hooks/useHome.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useCurrentUser } from '../../stores/sessionStore.js';

function NoCommunityPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card icon="people" title={t('home.noCommunityTitle')} subtitle={t('home.noCommunityText')}>
      <Button
        label={t('community.find')}

        onPress={() => navigation.navigate('Discover')}
      />
      <Button
        label={t('community.start')}

        variant="secondary"
        onPress={() => navigation.navigate('CreateCommunity')}
      />
    </Card>
  );
}

/** Reads a community's open jobs, both whole and filtered. */
function useOpenJobs(communityId) {
  const search = useSearchText();
  const [skill, setSkill] = useState();
  const allJobs = useQuery(communityId && buildBoardUrl({ communityId, kind: 'job' }));
  const query = useQuery(
    communityId && buildBoardUrl({ communityId, kind: 'job', q: search.q, skill }),
  );
  const jobs = allJobs.data?.items ?? [];
  return {
    query,
    hasJobs: jobs.length > 0,
    filterProps: { jobs, search, skill, onSkillChange: setSkill },
  };
}

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const { query: homeQuery, ...ownCommunities } = useHome();
  const communityId = ownCommunities.selectedCommunity?.id;
  const openJobs = useOpenJobs(communityId);
  const unseenActivities = useQuery(ACTIVITY_URL).data?.items.filter(({ isSeen }) => !isSeen) ?? [];
  // Prefetched, so that the selected community opens offline.
  useQuery(communityId && buildCommunityUrl(communityId));

  const screenProps = {
    isRoot: true,
    title: t('home.greeting', { name: displayName.split(' ')[0] }),
    actions: (
      <>
        <IconButton
          icon="notifications-outline"
          label={t('activity.title')}
          badgeCount={unseenActivities.length}
          onPress={() => navigation.navigate('Activity')}
        />
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </>
    ),
  };
  if (!homeQuery.data) return <PlaceholderScreen query={homeQuery} {...screenProps} />;

  const header = (
    <>
      <BalanceHero home={homeQuery.data} communityId={communityId} />
      <TaskList tasks={homeQuery.data.tasks} />
      <UnseenActivity activities={unseenActivities} />
      <OwnCommunities {...ownCommunities} />
      {communityId && <SectionHeading title={t('home.openJobs')} />}
      {openJobs.hasJobs && <JobFilters {...openJobs.filterProps} />}
    </>
  );
  const noJobsPrompt = (
    <EmptyState
      icon="hand-left"
      title={t(openJobs.hasJobs ? 'common.noResults' : 'board.empty.job')}
    />
  );

  return (
    <Screen {...screenProps}>
      <PagedList
        query={openJobs.query}
        header={header}
        empty={communityId ? noJobsPrompt : <NoCommunityPrompt />}
        renderItem={(job) => <PostCard post={job} />}
      />
    </Screen>
  );
}
