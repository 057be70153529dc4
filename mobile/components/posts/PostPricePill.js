import { useTranslation } from 'react-i18next';
import { formatHours } from '../../utils/format.js';
import Pill from '../common/Pill.js';

export default function PostPricePill({ post }) {
  const { t } = useTranslation();
  const hours = post.paidHours || post.owedHours || post.estHours || post.credits;
  return <Pill tone="gold" icon="time" label={hours ? formatHours(hours) : t('post.free')} />;
}
