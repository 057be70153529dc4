import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { buildNearbyUrl } from '../../api/communityApi.js';
import { useQuery } from '../../hooks/useQuery.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import CommunitySummary from './CommunitySummary.js';
import JoinButton from './JoinButton.js';

// Practically a point, so that only areas that cover it match.
const SEARCH_RADIUS_KM = 0.01;
const MAX_COMMUNITY_COUNT = 3;

export default function CoveringCommunities({ center }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useQuery(
    center && buildNearbyUrl({ ...center, radius: SEARCH_RADIUS_KM, limit: MAX_COMMUNITY_COUNT }),
  );
  if (!data?.items.length) return null;

  return (
    <>
      <Notice
        tone="gold"
        title={t('communityForm.coveringTitle')}
        text={t('communityForm.coveringText')}
      />
      {data.items.map((community) => (
        <Card key={community.id}>
          <CommunitySummary community={community} />
          <JoinButton
            community={community}
            variant="secondary"
            onSuccess={() => navigation.replace('CommunityDetail', { communityId: community.id })}
          />
        </Card>
      ))}
    </>
  );
}
