import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { markActivitiesSeen } from '../../api/accountApi.js';
import Card from '../common/Card.js';
import MutationButton from '../common/MutationButton.js';
import SectionHeading from '../common/SectionHeading.js';
import ActivityRow from './ActivityRow.js';

const MAX_ROW_COUNT = 3;

// "Needs you" shows these for as long as they need an answer.
const TYPES_SHOWN_AS_TASKS = [
  'job_applied',
  'job_invited',
  'job_done',
  'job_disputed',
  'join_requested',
];

/** What happened while the person was away: the latest outcome for each post. */
export default function UnseenActivity({ activities }) {
  const { t } = useTranslation();
  const outcomes = uniqBy(activities, (activity) => activity.post?.id ?? activity.id)
    .filter(({ type }) => !TYPES_SHOWN_AS_TASKS.includes(type))
    .slice(0, MAX_ROW_COUNT);
  if (outcomes.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('home.news')}>
        <MutationButton
          label={t('home.markSeen')}
          variant="text"
          mutate={() => markActivitiesSeen(activities[0].id)}
        />
      </SectionHeading>
      <Card>
        {outcomes.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </Card>
    </>
  );
}
