import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText.js';
import Brand from '../../components/common/Brand.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import TopicCards from '../../components/common/TopicCards.js';
import { layout } from '../../styles/layout.js';

const TOPICS = [
  { key: 'rules', icon: 'heart', tone: 'teal' },
  { key: 'data', icon: 'lock-closed', tone: 'navy' },
  { key: 'credits', icon: 'ribbon', tone: 'gold' },
];

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('about.title')}>
      <Brand />
      <AppText variant="caption" style={layout.centeredText}>
        {t('about.version', { version: Constants.expoConfig.version })}
      </AppText>
      <TopicCards keyPrefix="about.topics" topics={TOPICS} />
    </ScrollScreen>
  );
}
