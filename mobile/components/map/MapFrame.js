import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { platform } from '../../services/platform.js';
import { colors, radii, spacing } from '../../styles/theme.js';

const MAP_HEIGHT = 260;

export default function MapFrame({ children, ...mapProps }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('map.label')} style={styles.frame}>
      <platform.MapView {...mapProps} />
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: MAP_HEIGHT,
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
