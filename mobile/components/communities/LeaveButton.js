import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sendCommunityAction } from '../../api/communityApi.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import ConfirmButton from '../common/ConfirmButton.js';
import SheetButton from '../common/SheetButton.js';

export default function LeaveButton({ community }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: communityId, name, admins, membership, memberCount } = community;
  const buttonProps = {
    label: t('leave.button'),
    title: t('leave.title', { name }),
    variant: 'caution',
  };

  if (membership.role !== 'admin' || admins?.length !== 1) {
    return (
      <ConfirmButton
        {...buttonProps}
        message={t('leave.message')}
        mutate={() => sendCommunityAction(communityId, 'leave')}
      />
    );
  }

  const [situation, screenName] =
    memberCount > 1 ? ['lastAdmin', 'Members'] : ['onlyMember', 'CommunitySettings'];

  function renderNextStep(closeSheet) {
    function openNextStep() {
      closeSheet();
      navigation.navigate(screenName, { communityId });
    }

    return (
      <>
        <AppText>{t(`leave.${situation}.message`)}</AppText>
        <Button label={t(`leave.${situation}.button`)} onPress={openNextStep} />
      </>
    );
  }

  return <SheetButton {...buttonProps} renderContent={renderNextStep} />;
}
