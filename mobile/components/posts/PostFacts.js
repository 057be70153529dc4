import { useTranslation } from 'react-i18next';
import { formatSchedule } from '../../utils/format.js';
import Fact from '../common/Fact.js';

export default function PostFacts({ post }) {
  const { t } = useTranslation();
  const { category, itemMode, startsAt, endsAt, capacity, bookedCount, placeText } = post;
  return (
    <>
      {category && <Fact icon="ticket-outline" text={t(`experience.categories.${category}`)} />}
      {itemMode && <Fact icon="cube-outline" text={t(`item.modes.${itemMode}.label`)} />}
      {startsAt && <Fact icon="calendar-outline" text={formatSchedule(startsAt, endsAt)} />}
      {capacity && (
        <Fact icon="people-outline" text={t('experience.occupancy', { bookedCount, capacity })} />
      )}
      <Fact icon="location-outline" text={placeText} />
    </>
  );
}
