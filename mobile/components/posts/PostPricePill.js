import { useTranslation } from 'react-i18next';
import { formatHours } from '../../utils/format.js';
import Pill from '../common/Pill.js';

export default function PostPricePill({ post }) {
  const { t } = useTranslation();
  if (post.kind === 'job') {
    return (
      <Pill
        tone="gold"
        icon="time"
        label={formatHours(post.paidHours || post.owedHours || post.estHours)}
      />
    );
  }
  return (
    <Pill
      tone="gold"
      icon="pricetag"
      label={t(post.credits ? 'post.price' : 'post.free', { hours: post.credits })}
    />
  );
}
