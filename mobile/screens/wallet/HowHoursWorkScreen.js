import { useTranslation } from 'react-i18next';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import TopicCards from '../../components/common/TopicCards.js';

const TOPICS = [
  { key: 'equal', icon: 'time', tone: 'gold' },
  { key: 'floor', icon: 'trending-down', tone: 'navy' },
  { key: 'payment', icon: 'checkmark-done', tone: 'teal' },
  { key: 'overdue', icon: 'hourglass', tone: 'violet' },
  { key: 'dispute', icon: 'warning', tone: 'red' },
];

export default function HowHoursWorkScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('howHoursWork.title')}>
      <TopicCards keyPrefix="howHoursWork.topics" topics={TOPICS} />
    </ScrollScreen>
  );
}
