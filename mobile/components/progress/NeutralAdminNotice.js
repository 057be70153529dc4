import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';

/** Says that a decision needs an admin who is not a party, and lets an admin promote one. */
export default function NeutralAdminNotice({ text, communityId, canPromote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice tone="gold" text={text}>
      {canPromote ? (
        <Button
          label={t('leave.lastAdmin.button')}
          variant="text"
          onPress={() => navigation.navigate('Members', { communityId })}
        />
      ) : (
        <Button
          label={t('support.newTicket')}
          variant="text"
          onPress={() => navigation.navigate('NewTicket')}
        />
      )}
    </Notice>
  );
}
