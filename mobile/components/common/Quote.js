import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';

/** Text that a member wrote. */
export default function Quote({ text }) {
  if (!text) return null;
  return (
    <View style={styles.quote}>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.inset },
});
