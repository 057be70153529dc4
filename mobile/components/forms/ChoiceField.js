import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme.js';
import Icon from '../common/Icon.js';
import ListRow from '../common/ListRow.js';
import Touchable from '../common/Touchable.js';

/** A single choice among tiles. Each option is `{ value, icon, label, description }`. */
export default function ChoiceField({ form, name, label, options }) {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <ListRow
              icon={option.icon}
              title={option.label}
              subtitle={option.description}
              trailing={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  color={colors.navy}
                />
              }
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  tile: {
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.page },
});
