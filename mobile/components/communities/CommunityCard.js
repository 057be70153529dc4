import { useNavigation } from '@react-navigation/native';
import { layout } from '../../styles/layout.js';
import Touchable from '../common/Touchable.js';
import CommunitySummary from './CommunitySummary.js';

export default function CommunityCard({ community, onNavigate }) {
  const navigation = useNavigation();

  function openCommunity() {
    onNavigate?.();
    navigation.navigate('CommunityDetail', { communityId: community.id });
  }

  return (
    <Touchable onPress={openCommunity} style={layout.card}>
      <CommunitySummary community={community} />
    </Touchable>
  );
}
