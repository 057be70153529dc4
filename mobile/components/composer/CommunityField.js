import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildMemberUrl } from '../../api/memberApi.js';
import { useHome } from '../../hooks/useHome.js';
import { useQuery } from '../../hooks/useQuery.js';
import Fact from '../common/Fact.js';
import CommunitySwitcher from '../communities/CommunitySwitcher.js';

/** Names the community of a new post. With an `invitee`, offers only those shared with them. */
export default function CommunityField({ form, invitee }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'communityId' });
  const { communities } = useHome();
  const { data: inviteeProfile } = useQuery(invitee && buildMemberUrl(invitee.id));
  const choices = invitee
    ? inviteeProfile?.communities.filter(({ isShared }) => isShared)
    : communities;
  const community = communities.find(({ id }) => id === value);

  return (
    <>
      {community && (
        <Fact icon="people-outline" text={t('composer.postingIn', { name: community.name })} />
      )}
      {choices?.some(({ id }) => id !== value) && (
        <CommunitySwitcher communities={choices} value={value} onChange={onChange} />
      )}
    </>
  );
}
