import { useTranslation } from 'react-i18next';
import { getPostStage } from '../../utils/jobProgress.js';
import Pill from '../common/Pill.js';
import { POST_STATUS_STYLES } from './postStyles.js';

export default function PostStatusPill({ post }) {
  const { t } = useTranslation();
  const status = getPostStage(post);
  return <Pill {...POST_STATUS_STYLES[status]} label={t(`post.statuses.${status}`)} />;
}
