import { useTranslation } from 'react-i18next';
import { sendMemberAction } from '../../api/communityApi.js';
import { formatName } from '../../utils/format.js';
import ConfirmButton from '../common/ConfirmButton.js';
import MutationButton from '../common/MutationButton.js';

const VARIANTS = { approve: 'primary', decline: 'caution', remove: 'caution' };

/** An admin's action on a member. Each one except approval first says what will happen. */
export default function MemberActionButton({
  communityId,
  member,
  actionName,
  textKey = actionName,
}) {
  const { t } = useTranslation();
  const name = formatName(member);
  const buttonProps = {
    label: t(`members.actions.${textKey}.button`),
    variant: VARIANTS[actionName] ?? 'secondary',
    mutate: () => sendMemberAction(communityId, member.userId, actionName),
  };

  if (actionName === 'approve') return <MutationButton {...buttonProps} />;
  return (
    <ConfirmButton {...buttonProps} message={t(`members.actions.${textKey}.message`, { name })} />
  );
}
