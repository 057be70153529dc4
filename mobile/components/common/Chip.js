import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function Chip({ label, icon, isSelected = false, ...touchableProps }) {
  const color = isSelected ? colors.onNavy : colors.navy;
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 58,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.navyTint,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
});
