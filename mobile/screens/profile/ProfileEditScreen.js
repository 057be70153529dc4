import { BIO_LIMITS, DISPLAY_NAME_LIMITS, profileUpdateSchema } from '@manita/rules/profile.js';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { OWN_PROFILE_URL, updateOwnProfile } from '../../api/accountApi.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import FormScreen from '../../components/forms/FormScreen.js';
import SkillsField from '../../components/forms/SkillsField.js';
import TextField from '../../components/forms/TextField.js';
import HomeLocationField from '../../components/profile/HomeLocationField.js';
import ProfilePhotoField from '../../components/profile/ProfilePhotoField.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { setQueryData } from '../../services/queries.js';
import { signOut } from '../../services/session.js';
import { setCurrentUser, useCurrentUser } from '../../stores/sessionStore.js';

const EDITABLE_FIELDS = ['displayName', 'bio', 'skills', 'photoUrl', 'homeLat', 'homeLng'];

async function saveProfile(values) {
  const profile = await updateOwnProfile(values);
  setQueryData(OWN_PROFILE_URL, profile);
  setCurrentUser(profile);
}

/** Profile Setup after the first sign-in, and Profile Edit afterwards. */
export default function ProfileEditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isSetup = route.name === 'ProfileSetup';

  const form = useAppForm({
    schema: profileUpdateSchema,
    defaultValues: pick(user, EDITABLE_FIELDS),
    draftKey: 'profile',
    save: saveProfile,
    onSuccess: isSetup ? undefined : () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t(isSetup ? 'profile.setupTitle' : 'profile.editTitle')}
      isRoot={isSetup}
      form={form}
      submitLabel={t('common.save')}
    >
      <Card>
        <ProfilePhotoField form={form} />
        <TextField
          form={form}
          name="displayName"
          label={t('profile.name')}
          limits={DISPLAY_NAME_LIMITS}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField form={form} name="bio" label={t('profile.bio')} limits={BIO_LIMITS} />
      </Card>
      <Card icon="construct" title={t('profile.skillsTitle')} subtitle={t('profile.skillsText')}>
        <SkillsField form={form} label={t('profile.skills')} />
      </Card>
      <Card icon="home" tone="teal" title={t('profile.homeTitle')} subtitle={t('profile.homeText')}>
        <HomeLocationField form={form} />
      </Card>
      {isSetup && <Button label={t('profile.otherAccount')} variant="text" onPress={signOut} />}
    </FormScreen>
  );
}
