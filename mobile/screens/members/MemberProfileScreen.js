import { useTranslation } from 'react-i18next';
import { blockMember, buildMemberUrl } from '../../api/memberApi.js';
import ActionBar from '../../components/common/ActionBar.js';
import Avatar from '../../components/common/Avatar.js';
import Button from '../../components/common/Button.js';
import ButtonRow from '../../components/common/ButtonRow.js';
import Card from '../../components/common/Card.js';
import ConfirmButton from '../../components/common/ConfirmButton.js';
import Hero from '../../components/common/Hero.js';
import ListRow from '../../components/common/ListRow.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import SectionHeading from '../../components/common/SectionHeading.js';
import SkillPills from '../../components/common/SkillPills.js';
import HireButton from '../../components/jobs/HireButton.js';
import MemberActions from '../../components/members/MemberActions.js';
import ReportButton from '../../components/support/ReportButton.js';
import { useQuery } from '../../hooks/useQuery.js';
import { usePreferenceStore } from '../../stores/preferenceStore.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { formatName, joinDetails } from '../../utils/format.js';

export default function MemberProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const isSelf = userId === useCurrentUserId();
  const selectedCommunityId = usePreferenceStore((state) => state.selectedCommunityId);
  const query = useQuery(buildMemberUrl(userId));
  const member = query.data;
  if (!member) return <PlaceholderScreen title={t('member.title')} query={query} />;

  const { bio, skills, communities, completedJobsCount, isBlocked } = member;
  const name = formatName(member);
  const isOtherMember = !isSelf && !member.isDeleted;
  const sharedCommunities = communities.filter(({ isShared }) => isShared);
  const hireCommunity =
    sharedCommunities.find(({ id }) => id === selectedCommunityId) ?? sharedCommunities[0];
  const footer = isOtherMember && !isBlocked && hireCommunity && (
    <ActionBar>
      <HireButton communityId={hireCommunity.id} person={member} />
    </ActionBar>
  );

  return (
    <ScrollScreen title={t('member.title')} footer={footer}>
      <Hero
        leading={<Avatar person={member} size={64} />}
        label={t('member.completedJobs', { count: completedJobsCount })}
        title={name}
        subtitle={bio}
      />
      {isSelf && (
        <Button
          label={t('profile.editTitle')}
          variant="secondary"
          onPress={() => navigation.navigate('ProfileEdit')}
        />
      )}
      {isOtherMember && <MemberActions member={member} />}
      {skills.length > 0 && (
        <Card icon="construct" title={t('profile.skills')}>
          <SkillPills skills={skills} />
        </Card>
      )}
      {communities.length > 0 && <SectionHeading title={t('member.communities')} />}
      {communities.map((community) => (
        <ListRow
          key={community.id}
          isCard
          icon="people"
          title={community.name}
          subtitle={joinDetails(community.town, community.role === 'admin' && t('members.admin'))}
          onPress={() => navigation.navigate('CommunityDetail', { communityId: community.id })}
        />
      ))}
      {isOtherMember && (
        <ButtonRow>
          {!isBlocked && (
            <ConfirmButton
              label={t('blocks.block')}
              icon="ban-outline"
              variant="text"
              message={t('blocks.message', { name })}
              mutate={() => blockMember(userId)}
            />
          )}
          <ReportButton name={name} target={{ reportedUserId: userId }} />
        </ButtonRow>
      )}
    </ScrollScreen>
  );
}
