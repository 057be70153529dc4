import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';

/** `rows` is a list of `{ label, value }`. Falsy rows are skipped. */
export default function ValueTable({ rows }) {
  return (
    <View style={styles.table}>
      {rows.filter(Boolean).map(({ label, value }) => (
        <View key={label} accessible style={layout.spread}>
          <AppText color={colors.secondary}>{label}</AppText>
          <AppText variant="strong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
});
