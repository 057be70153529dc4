import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_URL, markActivitiesSeen } from '../../api/accountApi.js';
import EmptyState from '../../components/common/EmptyState.js';
import PagedList from '../../components/common/PagedList.js';
import Screen from '../../components/common/Screen.js';
import ActivityRow from '../../components/home/ActivityRow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { refreshQuery } from '../../services/queries.js';

export default function ActivityScreen() {
  const { t } = useTranslation();
  const query = useQuery(ACTIVITY_URL);
  const newestUnseenId = query.data?.items.find(({ isSeen }) => !isSeen)?.id;

  useEffect(() => {
    // After a failure the activities stay unseen, and the next visit tries again.
    if (newestUnseenId) {
      markActivitiesSeen(newestUnseenId).then(
        () => refreshQuery(ACTIVITY_URL),
        () => {},
      );
    }
  }, [newestUnseenId]);

  return (
    <Screen title={t('activity.title')}>
      <PagedList
        query={query}
        empty={<EmptyState icon="notifications" title={t('activity.empty')} />}
        renderItem={(activity) => <ActivityRow isCard activity={activity} />}
      />
    </Screen>
  );
}
