import { useTranslation } from 'react-i18next';
import { buildCommunityResourceUrl } from '../../api/communityApi.js';
import EmptyState from '../../components/common/EmptyState.js';
import Notice from '../../components/common/Notice.js';
import PagedList from '../../components/common/PagedList.js';
import Screen from '../../components/common/Screen.js';
import JobCard from '../../components/jobs/JobCard.js';
import { useQuery } from '../../hooks/useQuery.js';

export default function DisputesScreen({ route }) {
  const { t } = useTranslation();
  const query = useQuery(buildCommunityResourceUrl(route.params.communityId, 'disputes'));
  return (
    <Screen title={t('disputes.title')}>
      <PagedList
        query={query}
        header={<Notice text={t('disputes.text')} />}
        empty={<EmptyState icon="checkmark-circle" tone="teal" title={t('disputes.empty')} />}
        renderItem={(job) => <JobCard job={job} />}
      />
    </Screen>
  );
}
