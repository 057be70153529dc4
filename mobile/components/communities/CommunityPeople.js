import { canReadCommunity } from '@manita/rules/communities.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { buildCommunityResourceUrl } from '../../api/communityApi.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatName } from '../../utils/format.js';
import Button from '../common/Button.js';
import ButtonRow from '../common/ButtonRow.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import PersonRow from '../common/PersonRow.js';
import LeaveButton from './LeaveButton.js';

const PREVIEW_COUNT = 5;

/** The members, admins and invitation of a community, and the way out of it. */
export default function CommunityPeople({ community, isMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: communityId, memberCount, admins = [] } = community;
  const canRead = canReadCommunity({ ...community, isMember });
  const members = useQuery(
    canRead ? buildCommunityResourceUrl(communityId, 'members', { limit: PREVIEW_COUNT }) : null,
  );
  const memberNames = members.data?.items.map(formatName).join(', ');

  return (
    <Card>
      <ListRow
        icon="people"
        subtitleLineCount={2}
        title={t('community.memberCount', { count: memberCount })}
        subtitle={members.data?.nextCursor ? `${memberNames}…` : memberNames}
        onPress={canRead ? () => navigation.navigate('Members', { communityId }) : undefined}
      />
      {admins.slice(0, PREVIEW_COUNT).map((admin) => (
        <PersonRow key={admin.id} person={admin} subtitle={t('members.admin')} />
      ))}
      {isMember && (
        <ButtonRow>
          <Button
            label={t('invite.button')}
            icon="share-social-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Invite', { communityId })}
          />
          <LeaveButton community={community} />
        </ButtonRow>
      )}
    </Card>
  );
}
