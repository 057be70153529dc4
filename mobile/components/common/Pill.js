import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function Pill({ label, icon, tone = 'neutral' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="small" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.button,
  },
});
