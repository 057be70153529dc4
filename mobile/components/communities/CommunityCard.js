import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors } from '../../styles/theme.js';
import Touchable from '../common/Touchable.js';
import CommunitySummary from './CommunitySummary.js';

export default function CommunityCard({ community, isHighlighted = false }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('CommunityDetail', { communityId: community.id })}
      style={[layout.card, isHighlighted && styles.highlighted]}
    >
      <CommunitySummary community={community} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ highlighted: { borderWidth: 2, borderColor: colors.gold } });
