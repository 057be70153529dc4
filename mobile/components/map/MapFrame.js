import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { platform } from '../../services/platform.js';
import { colors, radii, spacing } from '../../styles/theme.js';

const MAX_HEIGHT = 280;

// Dragging the map does not scroll the screen, so it must leave room around it.
const MAX_WINDOW_SHARE = 0.33;

export default function MapFrame({ children, ...mapProps }) {
  const { t } = useTranslation();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_WINDOW_SHARE);
  return (
    <View role="group" aria-label={t('map.label')} style={[styles.frame, { height }]}>
      <platform.MapView {...mapProps} />
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
