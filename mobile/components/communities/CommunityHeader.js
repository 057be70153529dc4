import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/format.js';
import Hero from '../common/Hero.js';
import ListRow from '../common/ListRow.js';
import Notice from '../common/Notice.js';
import CommunityPeople from './CommunityPeople.js';
import FounderChecklist from './FounderChecklist.js';

export default function CommunityHeader({ community, isMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    id: communityId,
    name,
    description,
    town,
    radiusKm,
    joinMode,
    membership,
    pendingCount,
  } = community;
  const label = joinDetails(
    town,
    t('format.kilometres', { km: radiusKm }),
    t(`community.joinModes.${joinMode}.label`),
  );

  return (
    <>
      <Hero label={label} title={name} subtitle={description} />
      {membership && !isMember && (
        <Notice tone="gold" text={t(`join.notices.${membership.status}`)} />
      )}
      {pendingCount > 0 && (
        <ListRow
          isCard
          icon="person-add"
          tone="gold"
          title={t('tasks.review_requests', { count: pendingCount })}
          onPress={() => navigation.navigate('Members', { communityId, status: 'pending' })}
        />
      )}
      <FounderChecklist community={community} />
      <CommunityPeople community={community} isMember={isMember} />
    </>
  );
}
