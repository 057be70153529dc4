import { useTranslation } from 'react-i18next';
import { buildCommunityUrl, sendCommunityAction } from '../../api/communityApi.js';
import Card from '../../components/common/Card.js';
import ConfirmButton from '../../components/common/ConfirmButton.js';
import CountBadge from '../../components/common/CountBadge.js';
import Hero from '../../components/common/Hero.js';
import ListRow from '../../components/common/ListRow.js';
import Notice from '../../components/common/Notice.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useQuery } from '../../hooks/useQuery.js';

export default function CommunitySettingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const query = useQuery(buildCommunityUrl(communityId));
  if (query.data?.membership?.role !== 'admin') {
    const error = query.data ? { code: 'admin_required', status: 403 } : query.error;
    return <PlaceholderScreen title={t('admin.title')} query={{ ...query, error }} />;
  }

  const { name, memberCount, pendingCount, disputeCount } = query.data;
  const linkTo = (screenName, params) => () =>
    navigation.navigate(screenName, { communityId, ...params });

  return (
    <ScrollScreen title={t('admin.title')}>
      <Hero title={name} subtitle={t('community.memberCount', { count: memberCount })} />
      <Card>
        <ListRow
          icon="person-add"
          tone="gold"
          title={t('admin.requests')}
          trailing={pendingCount > 0 && <CountBadge count={pendingCount} />}
          onPress={linkTo('Members', { status: 'pending' })}
        />
        <ListRow
          icon="warning"
          tone="red"
          title={t('disputes.title')}
          trailing={disputeCount > 0 && <CountBadge count={disputeCount} />}
          onPress={linkTo('Disputes')}
        />
        <ListRow
          icon="people"
          title={t('members.title')}
          subtitle={t('admin.membersText')}
          onPress={linkTo('Members')}
        />
      </Card>
      <Card>
        <ListRow
          icon="stats-chart"
          tone="teal"
          title={t('statistics.title')}
          onPress={linkTo('CommunityStatistics')}
        />
        <ListRow
          icon="receipt"
          tone="violet"
          title={t('payments.title')}
          subtitle={t('admin.paymentsText')}
          onPress={linkTo('CommunityPayments')}
        />
        <ListRow
          icon="create"
          title={t('admin.editDetails')}
          subtitle={t('admin.editDetailsText')}
          onPress={linkTo('EditCommunity')}
        />
      </Card>
      {memberCount === 1 ? (
        <ConfirmButton
          label={t('admin.close')}
          variant="caution"
          message={t('admin.closeMessage')}
          mutate={() => sendCommunityAction(communityId, 'close')}
          onSuccess={() => navigation.popToTop()}
        />
      ) : (
        <Notice tone="neutral" text={t('errors.community_not_empty')} />
      )}
    </ScrollScreen>
  );
}
