import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE } from '../../styles/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

export default function MapPin({ marker: { count, isSelected } }) {
  const color = isSelected ? colors.text : colors.onNavy;
  return (
    <View style={[styles.pin, isSelected && styles.selected]}>
      {count > 1 ? (
        <AppText variant="strong" color={color} allowFontScaling={false}>
          {count}
        </AppText>
      ) : (
        <Icon name="people" color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.navy,
  },
  selected: { backgroundColor: colors.gold },
});
