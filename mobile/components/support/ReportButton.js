import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button.js';

/** `target` is `{ reportedPostId }` or `{ reportedUserId }`. */
export default function ReportButton({ name, target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('support.report')}
      icon="flag-outline"
      variant="text"
      onPress={() =>
        navigation.navigate('NewTicket', { subject: t('support.reportSubject', { name }), target })
      }
    />
  );
}
