import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sendJobAction } from '../../api/postApi.js';
import { formatName, formatTimeAgo, joinDetails } from '../../utils/format.js';
import MessageButton from '../chat/MessageButton.js';
import ButtonRow from '../common/ButtonRow.js';
import Card from '../common/Card.js';
import MutationButton from '../common/MutationButton.js';
import PersonRow from '../common/PersonRow.js';
import Quote from '../common/Quote.js';
import SkillPills from '../common/SkillPills.js';

const MAX_SHOWN_SKILL_COUNT = 3;

export default function ApplicantCard({ job, applicant, canChoose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { helperId, completedJobsCount, joinedAt, skills, note } = applicant;
  const record = joinDetails(
    t('member.completedJobs', { count: completedJobsCount }),
    t('jobs.joined', { timeAgo: formatTimeAgo(joinedAt) }),
  );

  return (
    <Card>
      <PersonRow person={applicant} userId={helperId} subtitle={record} />
      <SkillPills skills={skills} matchingWith={job.skills} maxCount={MAX_SHOWN_SKILL_COUNT} />
      <Quote text={note} />
      {canChoose && (
        <ButtonRow>
          <MessageButton userId={helperId} />
          <MutationButton
            label={t('jobs.choose')}
            aria-label={t('jobs.chooseName', { name: formatName(applicant) })}
            mutate={() => sendJobAction(job.id, 'choose', { helperId })}
            onSuccess={() => navigation.replace('JobProgress', { postId: job.id })}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
