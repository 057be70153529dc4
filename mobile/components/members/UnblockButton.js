import { useTranslation } from 'react-i18next';
import { unblockMember } from '../../api/memberApi.js';
import MutationButton from '../common/MutationButton.js';

export default function UnblockButton({ userId }) {
  const { t } = useTranslation();
  return (
    <MutationButton
      label={t('blocks.unblock')}
      variant="secondary"
      mutate={() => unblockMember(userId)}
    />
  );
}
