import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button.js';

/** Opens the composer for a job that invites `person`, starting from `template` if given. */
export default function HireButton({ communityId, person, template, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitee = { id: person.userId ?? person.id, displayName: person.displayName };
  return (
    <Button
      label={t('jobs.askForHelp')}
      icon="hand-left-outline"
      onPress={() => navigation.navigate('PostComposer', { communityId, invitee, template })}
      {...buttonProps}
    />
  );
}
