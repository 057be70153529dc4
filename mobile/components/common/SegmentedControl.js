import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** Switches a view. `getLabel(value)` and the optional `getCount(value)` describe each of `values`. */
export default function SegmentedControl({
  values,
  value: selectedValue,
  onChange,
  getLabel,
  getCount,
}) {
  return (
    <View role="tablist" style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? colors.onNavy : colors.secondary;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {getCount && (
              <AppText variant="strong" color={color}>
                {getCount(value)}
              </AppText>
            )}
            <AppText variant="label" color={color}>
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.navy },
});
