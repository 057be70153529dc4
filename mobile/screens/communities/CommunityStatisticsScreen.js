import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCommunityResourceUrl } from '../../api/communityApi.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import Hero from '../../components/common/Hero.js';
import PagedList from '../../components/common/PagedList.js';
import PersonRow from '../../components/common/PersonRow.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import Screen from '../../components/common/Screen.js';
import SectionHeading from '../../components/common/SectionHeading.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import MonthlyHoursChart from '../../components/communities/MonthlyHoursChart.js';
import PostCard from '../../components/posts/PostCard.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatHours, formatSkills } from '../../utils/format.js';

const LISTS = {
  unansweredJobs: {
    buildUrl: (communityId) => buildCommunityResourceUrl(communityId, 'unanswered-jobs'),
    renderItem: (post) => <PostCard post={post} />,
  },
  newcomers: {
    buildUrl: (communityId) =>
      buildCommunityResourceUrl(communityId, 'members', { withoutExchanges: true }),
    renderItem: (member) => (
      <PersonRow isCard person={member} subtitle={formatSkills(member.skills)} />
    ),
  },
};

export default function CommunityStatisticsScreen({ route }) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const [listName, setListName] = useState('unansweredJobs');
  const query = useQuery(buildCommunityResourceUrl(communityId, 'statistics'));
  const listQuery = useQuery(LISTS[listName].buildUrl(communityId));
  if (!query.data) return <PlaceholderScreen title={t('statistics.title')} query={query} />;

  const { totalHours, memberCount, exchangeCount, hoursByMonth } = query.data;
  const figures = [
    { label: t('members.title'), value: memberCount },
    { label: t('statistics.exchanges'), value: exchangeCount },
  ];
  const header = (
    <>
      <Hero
        label={t('statistics.totalHours')}
        title={formatHours(totalHours)}
        titleVariant="display"
        figures={figures}
      />
      <Card icon="stats-chart" title={t('statistics.hoursByMonth')}>
        <MonthlyHoursChart hoursByMonth={hoursByMonth} />
      </Card>
      <SectionHeading title={t('statistics.attentionTitle')} />
      <SegmentedControl
        values={Object.keys(LISTS)}
        value={listName}
        onChange={setListName}
        getLabel={(name) => t(`statistics.lists.${name}.label`)}
      />
    </>
  );

  return (
    <Screen title={t('statistics.title')}>
      <PagedList
        query={listQuery}
        header={header}
        empty={
          <EmptyState
            icon="checkmark-circle"
            tone="teal"
            title={t(`statistics.lists.${listName}.empty`)}
          />
        }
        renderItem={LISTS[listName].renderItem}
      />
    </Screen>
  );
}
