import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../common/AppText.js';

/** A label above a control, and its error, hint or counter below. */
export default function Field({ label, error, hint, counter, children }) {
  const message = error ?? hint;
  useAnnouncement(error && joinDetails(label, error));
  return (
    <View style={styles.field}>
      {label && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(message || counter) && (
        <View style={styles.footer}>
          <AppText
            role={error ? 'alert' : undefined}
            variant={error ? 'label' : 'caption'}
            color={error && colors.red}

            style={layout.fill}
          >
            {message}
          </AppText>
          {counter && <AppText variant="small">{counter}</AppText>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.sm },
});
