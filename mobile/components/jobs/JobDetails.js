import { getMaxClaimableHours } from '@manita/rules/jobs.js';
import { useTranslation } from 'react-i18next';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { formatName } from '../../utils/format.js';
import MessageButton from '../chat/MessageButton.js';
import Notice from '../common/Notice.js';
import SectionHeading from '../common/SectionHeading.js';
import ApplicantCard from './ApplicantCard.js';
import PaymentWarning from './PaymentWarning.js';

function Applicants({ job, isAuthor }) {
  const { t } = useTranslation();
  const emptyText = job.invitedUser
    ? t('jobs.noApplicantsInvited', { name: formatName(job.invitedUser) })
    : t('jobs.noApplicants');
  return (
    <>
      <SectionHeading title={t('jobs.applicants')} />
      {job.applicants.length === 0 && <Notice tone="neutral" text={emptyText} />}
      {job.applicants.map((applicant) => (
        <ApplicantCard
          key={applicant.helperId}
          job={job}
          applicant={applicant}
          canChoose={isAuthor}
        />
      ))}
    </>
  );
}

function ApplicationNotice({ job }) {
  const { t } = useTranslation();
  const { applicationState, isInvited } = job.viewer;
  const name = formatName(job.author);

  if (applicationState === 'applied') {
    return <Notice tone="teal" text={t('jobs.appliedNotice', { name })} />;
  }
  if (applicationState === 'declined' && job.status !== 'cancelled') {
    return <Notice tone="neutral" text={t('activity.types.job_declined', { name })} />;
  }
  return (
    isInvited &&
    !applicationState &&
    job.status === 'open' && <Notice tone="teal" text={t('activity.types.job_invited', { name })} />
  );
}

export default function JobDetails({ post: job }) {
  const { t } = useTranslation();
  const isAuthor = job.authorId === useCurrentUserId();
  const isOpen = job.status === 'open';

  return (
    <>
      <ApplicationNotice job={job} />
      {isOpen && !isAuthor && (
        <Notice text={t('jobs.payCap', { hours: getMaxClaimableHours(job) })} />
      )}
      <PaymentWarning job={job} />
      {isOpen && (isAuthor || job.applicants?.length > 0) && (
        <Applicants job={job} isAuthor={isAuthor} />
      )}
      {!isAuthor && job.viewer.isMember && <MessageButton userId={job.authorId} />}
    </>
  );
}
