import { NOTE_LIMITS } from '@manita/rules/jobs.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sendJobAction } from '../../api/postApi.js';
import { useJobForm } from '../../hooks/useJobForm.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { formatName } from '../../utils/format.js';
import ActionBar from '../common/ActionBar.js';
import Button from '../common/Button.js';
import ButtonRow from '../common/ButtonRow.js';
import MutationButton from '../common/MutationButton.js';
import SheetButton from '../common/SheetButton.js';
import SubmitButton from '../forms/SubmitButton.js';
import TextField from '../forms/TextField.js';

function AcceptWithNoteForm({ job }) {
  const { t } = useTranslation();
  const form = useJobForm(job, 'accept', { defaultValues: { note: '' } });
  return (
    <>
      <TextField
        form={form}
        name="note"
        label={t('jobs.noteFor', { name: formatName(job.author) })}
        limits={NOTE_LIMITS}
      />
      <SubmitButton form={form} label={t('jobs.accept')} />
    </>
  );
}

function ApplicationButtons({ job }) {
  const { t } = useTranslation();
  const { applicationState, isInvited } = job.viewer;
  const withdrawApplication = () => sendJobAction(job.id, 'withdraw');
  if (applicationState === 'applied') {
    return (
      <MutationButton
        label={t('jobs.withdrawOffer')}
        variant="secondary"
        mutate={withdrawApplication}
      />
    );
  }

  return (
    <>
      <ButtonRow>
        <SheetButton
          label={t('jobs.addNote')}
          variant="secondary"
          renderContent={() => <AcceptWithNoteForm job={job} />}
        />
        <MutationButton label={t('jobs.accept')} mutate={() => sendJobAction(job.id, 'accept')} />
      </ButtonRow>
      {isInvited && !applicationState && (
        <MutationButton
          label={t('jobs.declineInvitation')}
          variant="text"
          mutate={withdrawApplication}
        />
      )}
    </>
  );
}

export default function JobMainAction({ post: job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAuthor = job.authorId === useCurrentUserId();

  if (job.status === 'open' && !isAuthor) {
    return (
      <ActionBar>
        <ApplicationButtons job={job} />
      </ActionBar>
    );
  }
  if (!job.helper) return null;
  return (
    <ActionBar>
      <Button
        label={t('jobs.viewProgress')}
        onPress={() => navigation.navigate('JobProgress', { postId: job.id })}
      />
    </ActionBar>
  );
}
