import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildOwnJobsUrl } from '../../api/postApi.js';
import ChipGroup from '../../components/common/ChipGroup.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import Screen from '../../components/common/Screen.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import JobCard from '../../components/jobs/JobCard.js';
import { useQuery } from '../../hooks/useQuery.js';

const ROLES = ['asking', 'helping'];
const PERIODS = ['current', 'past'];

export default function MyJobsScreen() {
  const { t } = useTranslation();
  const [role, setRole] = useState('asking');
  const [period, setPeriod] = useState('current');
  const query = useQuery(buildOwnJobsUrl({ role, period }));

  const header = (
    <>
      <SegmentedControl
        values={ROLES}
        value={role}
        onChange={setRole}
        getLabel={(value) => t(`myJobs.roles.${value}`)}
      />
      <ChipGroup
        options={PERIODS.map((value) => ({ value, label: t(`myJobs.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </>
  );

  return (
    <Screen title={t('jobs.myJobs')}>
      <PagedList
        query={query}
        header={header}
        empty={
          <EmptyState
            icon="hand-left"
            title={t('myJobs.emptyTitle')}
            text={t(`myJobs.emptyText.${role}`)}
          />
        }
        renderItem={(job) => <JobCard job={job} />}
      />
    </Screen>
  );
}
