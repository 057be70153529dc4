import {
  getStatusAfterJoin,
  INTRODUCTION_LIMITS,
  joinRequestSchema,
} from '@manita/rules/communities.js';
import { useTranslation } from 'react-i18next';
import { sendCommunityAction } from '../../api/communityApi.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { selectCommunity } from '../../stores/preferenceStore.js';
import AppText from '../common/AppText.js';
import MutationButton from '../common/MutationButton.js';
import SheetButton from '../common/SheetButton.js';
import SubmitButton from '../forms/SubmitButton.js';
import TextField from '../forms/TextField.js';

function JoinRequestForm({ community, onSuccess }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: joinRequestSchema,
    defaultValues: { introduction: '' },
    draftKey: `join.${community.id}`,
    save: (values) => sendCommunityAction(community.id, 'join', values),
    onSuccess,
  });

  return (
    <>
      <AppText>{t('join.requestText', { name: community.name })}</AppText>
      <TextField
        form={form}
        name="introduction"
        label={t('join.introduction')}
        limits={INTRODUCTION_LIMITS}
      />
      <SubmitButton form={form} label={t('join.sendRequest')} />
    </>
  );
}

/** Join, Request or Withdraw, whichever applies. Renders nothing for a member. */
export default function JoinButton({ community, variant, onSuccess }) {
  const { t } = useTranslation();
  const { id, membership } = community;
  if (membership?.status === 'active') return null;

  function handleSuccess() {
    selectCommunity(id);
    onSuccess?.();
  }

  if (membership?.status === 'pending') {
    return (
      <MutationButton
        label={t('join.withdraw')}
        variant="secondary"
        mutate={() => sendCommunityAction(id, 'leave')}
      />
    );
  }
  if (getStatusAfterJoin(community, membership) === 'active') {
    return (
      <MutationButton
        label={t('join.join')}
        variant={variant}
        mutate={() => sendCommunityAction(id, 'join')}
        onSuccess={handleSuccess}
      />
    );
  }
  return (
    <SheetButton
      label={t('join.request')}
      variant={variant}
      renderContent={() => <JoinRequestForm community={community} onSuccess={handleSuccess} />}
    />
  );
}
