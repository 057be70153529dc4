import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { selectCommunity } from '../../stores/preferenceStore.js';
import { joinDetails } from '../../utils/format.js';
import ListRow from '../common/ListRow.js';
import SectionHeading from '../common/SectionHeading.js';
import CommunitySwitcher from '../communities/CommunitySwitcher.js';

export default function OwnCommunities({ communities, selectedCommunity, pendingCommunities }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo =
    ({ id }) =>
    () =>
      navigation.navigate('CommunityDetail', { communityId: id });
  if (communities.length + pendingCommunities.length === 0) return null;

  return (
    <>
      <SectionHeading
        title={t('home.communities', { count: communities.length + pendingCommunities.length })}
      />
      {communities.length > 1 && (
        <CommunitySwitcher
          communities={communities}
          value={selectedCommunity.id}
          onChange={selectCommunity}
        />
      )}
      {selectedCommunity && (
        <ListRow
          isCard
          icon="people"
          title={selectedCommunity.name}
          subtitle={joinDetails(
            selectedCommunity.town,
            t('community.memberCount', { count: selectedCommunity.memberCount }),
          )}
          onPress={linkTo(selectedCommunity)}
        />
      )}
      {pendingCommunities.map((community) => (
        <ListRow
          key={community.id}
          isCard
          icon="hourglass"
          tone="gold"
          title={community.name}
          subtitle={t('home.requestPending')}
          onPress={linkTo(community)}
        />
      ))}
    </>
  );
}
