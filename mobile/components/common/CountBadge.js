import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/theme.js';
import AppText from './AppText.js';

export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="small" color={colors.onNavy} maxFontSizeMultiplier={1.3}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.chip,
    backgroundColor: colors.red,
  },
});
