import { useTranslation } from 'react-i18next';
import { deleteAccount, updateOwnProfile } from '../../api/accountApi.js';
import Card from '../../components/common/Card.js';
import ConfirmButton from '../../components/common/ConfirmButton.js';
import LanguageSwitch from '../../components/common/LanguageSwitch.js';
import ListRow from '../../components/common/ListRow.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import NotificationsSwitch from '../../components/settings/NotificationsSwitch.js';
import SignOutButton from '../../components/settings/SignOutButton.js';
import { setLanguage } from '../../services/i18n.js';
import { forgetAccount } from '../../services/session.js';
import { useCurrentUser } from '../../stores/sessionStore.js';

function changeLanguage(language) {
  setLanguage(language);
  // The device's choice stands even offline. The account's copy only guides support and new devices.
  updateOwnProfile({ language }).catch(() => {});
}

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const linkTo = (screenName) => () => navigation.navigate(screenName);

  return (
    <ScrollScreen title={t('settings.title')}>
      <Card>
        <ListRow person={user} subtitle={t('profile.editTitle')} onPress={linkTo('ProfileEdit')} />
        <ListRow icon="people" title={t('friends.title')} onPress={linkTo('Friends')} />
        <ListRow
          icon="ban"
          tone="neutral"
          title={t('blocks.title')}
          onPress={linkTo('BlockedMembers')}
        />
      </Card>
      <Card icon="language" tone="violet" title={t('settings.language')}>
        <LanguageSwitch onChange={changeLanguage} />
      </Card>
      <Card>
        <NotificationsSwitch />
        <ListRow
          icon="help-buoy"
          tone="teal"
          title={t('support.title')}
          onPress={linkTo('Support')}
        />
        <ListRow icon="time" title={t('howHoursWork.title')} onPress={linkTo('HowHoursWork')} />
        <ListRow icon="information-circle" title={t('about.title')} onPress={linkTo('About')} />
      </Card>
      <SignOutButton />
      <ConfirmButton
        label={t('settings.deleteAccount')}
        variant="caution"
        message={t('settings.deleteMessage')}
        confirmLabel={t('settings.deleteForever')}
        mutate={() => deleteAccount().then(forgetAccount)}
      />
    </ScrollScreen>
  );
}
