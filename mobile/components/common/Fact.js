import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function Fact({ icon, text }) {
  if (!text) return null;
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color={colors.muted} />
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
});
