import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const ICONS_BY_TONE = {
  navy: 'information-circle',
  neutral: 'information-circle',
  gold: 'alert-circle',
  red: 'alert-circle',
  teal: 'checkmark-circle',
};

export default function Notice({ tone = 'navy', title, text, children, ...viewProps }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor }]} {...viewProps}>
      <Icon name={ICONS_BY_TONE[tone]} color={color} />
      <View style={styles.body}>
        {title && (
          <AppText variant="strong" color={color}>
            {title}
          </AppText>
        )}
        {text && (
          <AppText variant="caption" color={colors.text}>
            {text}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', padding: spacing.md, gap: spacing.sm, borderRadius: radii.input },
  body: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', gap: 2 },
});
