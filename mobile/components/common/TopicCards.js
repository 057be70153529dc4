import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/theme.js';
import AppText from './AppText.js';
import Card from './Card.js';

/** Explanatory cards. Each topic's `title` and `text` are translated under `keyPrefix`. */
export default function TopicCards({ keyPrefix, topics }) {
  const { t } = useTranslation();
  return topics.map(({ key, icon, tone }) => (
    <Card key={key} icon={icon} tone={tone} title={t(`${keyPrefix}.${key}.title`)}>
      <AppText color={colors.secondary}>{t(`${keyPrefix}.${key}.text`)}</AppText>
    </Card>
  ));
}
