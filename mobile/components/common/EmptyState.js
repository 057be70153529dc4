import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import IconTile from './IconTile.js';

export default function EmptyState({ icon, tone, title, text, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.message}>
        <IconTile icon={icon} tone={tone} size={64} />
        <AppText role="heading" variant="heading" style={layout.centeredText}>
          {title}
        </AppText>
        {text && (
          <AppText color={colors.secondary} style={layout.centeredText}>
            {text}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xl, gap: spacing.md },
  message: { alignItems: 'center', gap: spacing.sm },
});
