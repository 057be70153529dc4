import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { buildCommunityUrl, sendCommunityAction } from '../../api/communityApi.js';
import ActionBar from '../../components/common/ActionBar.js';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import ErrorNotice from '../../components/common/ErrorNotice.js';
import Hero from '../../components/common/Hero.js';
import Notice from '../../components/common/Notice.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useBusyAction } from '../../hooks/useBusyAction.js';
import { useQuery } from '../../hooks/useQuery.js';
import { buildInvitationLink } from '../../services/invitationLinks.js';
import { platform } from '../../services/platform.js';
import { refreshActiveQueries } from '../../services/queries.js';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';

const QR_CODE_SIZE = 220;

export default function InviteScreen({ route }) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const { data: community } = useQuery(buildCommunityUrl(communityId));
  const link = buildInvitationLink(communityId);
  const sharing = useBusyAction(() =>
    platform.shareText(t('invite.message', { name: community?.name, link })),
  );

  useEffect(() => {
    // Showing the code is an invitation too. A failure only leaves a checklist step unticked.
    sendCommunityAction(communityId, 'invitations').then(refreshActiveQueries, () => {});
  }, [communityId]);

  const footer = (
    <ActionBar>
      {sharing.hasFailed && <ErrorNotice message={t('invite.shareFailed')} />}
      <Button label={t('invite.share')} icon="share-social" onPress={sharing.run} />
    </ActionBar>
  );

  return (
    <ScrollScreen title={t('invite.title')} footer={footer}>
      <Card>
        <View accessible role="img" aria-label={t('invite.qrCode')} style={styles.code}>
          <QRCode value={link} size={QR_CODE_SIZE} color={colors.navyDeep} />
        </View>
        <AppText selectable variant="caption" style={layout.centeredText}>
          {link}
        </AppText>
      </Card>
      <Hero title={community?.name ?? t('community.title')} subtitle={t('invite.text')} />
      {community?.joinMode === 'approval' && <Notice text={t('invite.needsApproval')} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center', padding: spacing.sm } });
