import { useTranslation } from 'react-i18next';
import Pill from '../common/Pill.js';
import { POST_STATUS_STYLES } from './postStyles.js';

export default function PostStatusPill({ post }) {
  const { t } = useTranslation();
  const status = post.isOverdue ? 'overdue' : post.status;
  return <Pill {...POST_STATUS_STYLES[status]} label={t(`post.statuses.${status}`)} />;
}
